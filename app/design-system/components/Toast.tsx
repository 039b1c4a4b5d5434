import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '../themes/ColorProvider';
import { radii, spacing } from '../tokens/dimensions';
import { Text } from './Text';

type Toast = { message: string } | null;

const ToastContext = createContext<Toast>(null);

/** Announces each new `toast` and shows it in every `ToastOutlet`. */
export function ToastProvider(props: { toast: Toast; children: ReactNode }): ReactElement {
  const { toast, children } = props;
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  return <ToastContext value={toast}>{children}</ToastContext>;
}

/** Overlays its parent, a header row, so that the toast covers no card. It takes no touches. */
export function ToastOutlet({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const toast = use(ToastContext);
  if (!toast) return null;
  return (
    <View style={[styles.outlet, style]}>
      <View style={styles.toast}>
        <Text variant="label" color="onInverse" isCentered maxFontSizeMultiplier={1.2}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  outlet: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: '100%',
    pointerEvents: 'none',
  },
  toast: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    borderRadius: radii.input,
    backgroundColor: colors.inverseBackground,
  },
}));
