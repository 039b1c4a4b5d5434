import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../tokens/dimensions';
import { FieldError } from './FieldError';
import { useRevealOnFocus } from './FormScrollView';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useInputBorder } from './useInputBorder';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  /** Shown at the end of the label row, such as a character count. */
  hint?: string;
  errorMessage?: string;
  /** Shown below the input, and kept visible with it while the keyboard is open. */
  children?: ReactNode;
}

export function TextField({
  hint,
  errorMessage,
  children,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const border = useInputBorder(isFocused, errorMessage !== undefined);
  const revealProps = useRevealOnFocus(isFocused);
  return (
    <View style={styles.field} {...revealProps}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label} aria-hidden>
          {inputProps.label}
        </Text>
        {hint && (
          <Text variant="secondary" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <TextInput
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, border]}
      />
      <FieldError message={errorMessage} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  input: { minHeight: sizes.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
