import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const COMPACT_MAX_HEIGHT = 700;
const TABLET_MIN_SIDE = 600;

const COMPACT_METRICS = { gutter: 8, gap: 6, headerHeight: 48, stripHeight: 72, barHeight: 64 };
const PHONE_METRICS = { gutter: 16, gap: 10, headerHeight: 56, stripHeight: 112, barHeight: 88 };
const TABLET_METRICS = { gutter: 24, gap: 12, headerHeight: 64, stripHeight: 132, barHeight: 112 };

export type ScreenLayout = typeof PHONE_METRICS & {
  isCompact: boolean;
  isTablet: boolean;
  /** The safe area's width between the gutters. */
  contentWidth: number;
  /** The height between the top padding and the gap above the Quick Words bar. */
  contentHeight: number;
};

/** Sizes come from the window, not from `onLayout`, so that a board is correct in its first frame. */
export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = height < COMPACT_MAX_HEIGHT;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const regularMetrics = isTablet ? TABLET_METRICS : PHONE_METRICS;
  const metrics = isCompact ? COMPACT_METRICS : regularMetrics;
  return {
    ...metrics,
    isCompact,
    isTablet,
    contentWidth: width - insets.left - insets.right - 2 * metrics.gutter,
    // One gap each above the content, above the bar and below the bar.
    contentHeight: height - insets.top - insets.bottom - metrics.barHeight - 3 * metrics.gap,
  };
}
