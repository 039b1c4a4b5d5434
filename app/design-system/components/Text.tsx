import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../themes/ColorProvider';
import type { ColorRole } from '../themes/colors';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '../tokens/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });
