import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, createStyleHook, spacing, Text } from '../../../design-system';
import { useScreenLayout } from '../../../hooks/useScreenLayout';

export const PAGE_CONTROLS_HEIGHT = 48;
const MAX_DOT_COUNT = 7;

interface PageControlsProps {
  pageIndex: number;
  pageCount: number;
  /** `false` where the header has room only for the arrows. */
  showsPosition: boolean;
  onTurnPage: (offset: number) => void;
}

export function PageControls(props: PageControlsProps): ReactElement {
  const { pageIndex, pageCount, showsPosition, onTurnPage } = props;
  const styles = useStyles();
  const { isCompact } = useScreenLayout();
  const arrowProps = {
    size: 'icon',
    variant: 'secondary',
    isTolerant: true,
    style: !isCompact && styles.wideArrow,
  } as const;

  return (
    <View style={styles.controls}>
      <Button
        {...arrowProps}
        label="Previous page"
        icon="chevron-back"
        isDisabled={pageIndex === 0}
        onPress={() => onTurnPage(-1)}
      />
      {showsPosition && (
        <View
          accessible
          role="img"
          aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
          style={styles.position}
        >
          {isCompact || pageCount > MAX_DOT_COUNT ? (
            <Text variant={isCompact ? 'caption' : 'rowTitle'} allowFontScaling={false}>
              {`${pageIndex + 1} / ${pageCount}`}
            </Text>
          ) : (
            Array.from({ length: pageCount }, (_, index) => (
              <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
            ))
          )}
        </View>
      )}
      <Button
        {...arrowProps}
        label="Next page"
        icon="chevron-forward"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onTurnPage(1)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    height: PAGE_CONTROLS_HEIGHT,
  },
  wideArrow: { width: 88 },
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 40,
  },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.controlBorder },
  currentDot: { width: 24, backgroundColor: colors.textPrimary },
}));
