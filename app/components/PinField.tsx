import { useState, type ReactElement, type Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';

import {
  createStyleHook,
  FieldError,
  sizes,
  Text,
  TextInput,
  useInputBorder,
} from '../design-system';
import { extractDigits, PIN_LENGTH } from '../domain/pin';

interface DigitBoxProps {
  isFilled: boolean;
  isActive: boolean;
  hasError: boolean;
}

function DigitBox({ isFilled, isActive, hasError }: DigitBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, useInputBorder(isActive, hasError)]}>
      {isFilled && <View style={styles.dot} />}
    </View>
  );
}

interface PinFieldProps {
  label: string;
  digits: string;
  errorMessage: string | undefined;
  autoFocus?: boolean;
  onChangeDigits: (digits: string) => void;
  onFocusChange: (isFocused: boolean) => void;
  ref: Ref<NativeTextInput>;
}

/** One input, drawn as a box per digit. */
export function PinField(props: PinFieldProps): ReactElement {
  const { label, digits, errorMessage, autoFocus, onChangeDigits, onFocusChange, ref } = props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(digits.length, PIN_LENGTH - 1);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={styles.boxes}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            isFilled={index < digits.length}
            isActive={isFocused && index === activeIndex}
            hasError={errorMessage !== undefined}
          />
        ))}
        <TextInput
          ref={ref}
          label={label}
          value={digits}
          onChangeText={(text) => onChangeDigits(extractDigits(text).slice(0, PIN_LENGTH))}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          secureTextEntry
          caretHidden
          contextMenuHidden
          importantForAutofill="no"
          style={styles.input}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  boxes: { flexDirection: 'row', gap: 10 },
  box: { flex: 1, height: sizes.button, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 14, height: 14, borderRadius: 7, backgroundColor: colors.textPrimary },
  // iOS neither hit-tests nor reads a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.background },
}));
