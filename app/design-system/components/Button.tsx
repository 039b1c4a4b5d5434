import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../themes/ColorProvider';
import type { ColorRole } from '../themes/colors';
import { radii, sizes, spacing } from '../tokens/dimensions';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TolerantTouchable } from './TolerantTouchable';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', content: 'textPrimary' },
  onSurface: { fill: 'controlBackground', content: 'textPrimary' },
  onTint: { fill: 'controlOnTint', content: 'onTint' },
  destructive: { fill: 'errorText', content: 'onError' },
} satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  /** The visible label and the accessible name. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  /** `icon` is a round button that shows only `icon`. */
  size?: 'large' | 'small' | 'icon';
  isDisabled?: boolean;
  /** For child screens: uses `TolerantTouchable`, and limits text scaling to fit a fixed layout. */
  isTolerant?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled,
  isTolerant = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANT_COLORS[variant];
  const Container = isTolerant ? TolerantTouchable : Touchable;
  return (
    <Container
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, styles[size], { backgroundColor: colors[fill] }, style]}
    >
      {icon && <Icon name={icon} size={size === 'small' ? 18 : 22} color={content} />}
      {size !== 'icon' && (
        <Text
          variant={size === 'large' ? 'rowTitle' : 'label'}
          color={content}
          isCentered={size === 'large'}
          style={styles.label}
          {...(isTolerant && { maxFontSizeMultiplier: 1.2 })}
        >
          {label}
        </Text>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  icon: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
