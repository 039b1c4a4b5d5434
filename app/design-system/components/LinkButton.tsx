import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../tokens/dimensions';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  /** Appended to the accessible name where `label` alone is ambiguous. */
  subject?: string;
  onPress: () => void;
  /** `inline` is smaller and start-aligned, for rows and section headers. */
  variant?: 'standalone' | 'inline';
  color?: 'link' | 'errorText';
}

export function LinkButton({
  label,
  subject,
  onPress,
  variant = 'standalone',
  color = 'link',
}: LinkButtonProps): ReactElement {
  const isInline = variant === 'inline';
  return (
    <Touchable
      label={subject ? `${label}: ${subject}` : label}
      onPress={onPress}
      style={[styles.target, { alignSelf: isInline ? 'flex-start' : 'center' }]}
    >
      <Text
        variant={isInline ? 'label' : 'rowTitle'}
        color={color}
        isCentered={!isInline}
        style={!isInline && styles.underline}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  underline: { textDecorationLine: 'underline' },
});
