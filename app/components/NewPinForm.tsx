import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button, spacing, useRevealOnFocus } from '../design-system';
import { newPinSchema, PIN_LENGTH, type NewPinValues } from '../domain/pin';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { PinField } from './PinField';

interface NewPinFormProps {
  pinLabel: string;
  submitLabel: string;
  autoFocus?: boolean;
  onSubmit: (pin: string) => void;
  /** Secondary actions, below the submit button. */
  children?: ReactNode;
}

/** Fills a phone's remaining height. While the keyboard is open, the whole form scrolls into view. */
export function NewPinForm(props: NewPinFormProps): ReactElement {
  const { pinLabel, submitLabel, autoFocus, onSubmit, children } = props;
  const { isTablet } = useScreenLayout();
  const pinInputRef = useRef<TextInput>(null);
  const confirmationInputRef = useRef<TextInput>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const revealProps = useRevealOnFocus(hasFocus);

  const { control, handleSubmit, trigger, clearErrors } = useForm<NewPinValues>({
    resolver: zodResolver(newPinSchema),
    defaultValues: { pin: '', confirmation: '' },
    reValidateMode: 'onSubmit',
  });
  const pin = useController({ control, name: 'pin' });
  const confirmation = useController({ control, name: 'confirmation' });

  function changePin(digits: string): void {
    clearErrors();
    pin.field.onChange(digits);
    confirmation.field.onChange('');
    if (digits.length === PIN_LENGTH) confirmationInputRef.current?.focus();
  }

  async function changeConfirmation(digits: string): Promise<void> {
    clearErrors();
    confirmation.field.onChange(digits);
    if (digits.length < PIN_LENGTH) return;
    if (await trigger()) {
      confirmationInputRef.current?.blur();
      return;
    }
    // The digits are masked, so the parent cannot tell which field has the mistake.
    pin.field.onChange('');
    confirmation.field.onChange('');
    pinInputRef.current?.focus();
  }

  return (
    <View style={[styles.form, !isTablet && styles.fill]} {...revealProps}>
      <PinField
        ref={pinInputRef}
        label={pinLabel}
        digits={pin.field.value}
        errorMessage={pin.fieldState.error?.message}
        autoFocus={autoFocus}
        onChangeDigits={changePin}
        onFocusChange={setHasFocus}
      />
      <PinField
        ref={confirmationInputRef}
        label="Enter it again"
        digits={confirmation.field.value}
        errorMessage={pin.fieldState.error ? undefined : confirmation.fieldState.error?.message}
        onChangeDigits={changeConfirmation}
        onFocusChange={setHasFocus}
      />
      <View style={styles.actions}>
        <Button label={submitLabel} onPress={handleSubmit((values) => onSubmit(values.pin))} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  fill: { flexGrow: 1 },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
});
