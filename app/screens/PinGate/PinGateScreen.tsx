import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  createStyleHook,
  FieldError,
  IconTile,
  LinkButton,
  ScreenScaffold,
  spacing,
  Text,
  useAnnouncement,
} from '../../design-system';
import { MAX_PIN_ATTEMPTS, registerFailedAttempt } from '../../domain/lockout';
import { PIN_LENGTH, verifyPin } from '../../domain/pin';
import { formatCount } from '../../domain/text';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useLockoutSeconds } from '../../hooks/useLockoutSeconds';
import { useSettingsStore, useStores } from '../../hooks/useStores';
import type { ChildScreenProps } from '../../navigators/routes';
import { PinPad } from './components/PinPad';

export function PinGateScreen({ navigation }: ChildScreenProps<'PinGate'>): ReactElement {
  const styles = useStyles();
  const { isCompact } = useScreenLayout();
  const { parentSession, playHaptic } = useStores();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const [digits, setDigits] = useState('');
  const [wasPinWrong, setWasPinWrong] = useState(false);
  const lockoutSeconds = useLockoutSeconds(settings.pinLockedUntil, (pinLockedUntil) =>
    updateSettings({ pinLockedUntil }),
  );
  const isLockedOut = lockoutSeconds > 0;
  const remainingTries = formatCount(MAX_PIN_ATTEMPTS - settings.failedPinCount, 'try', 'tries');
  useAnnouncement(isLockedOut ? 'Too many tries. The pad is locked for a minute.' : undefined);

  function submitPin(pin: string): void {
    if (verifyPin(pin, settings)) {
      updateSettings({ failedPinCount: 0 });
      parentSession.getState().enterParentMode();
      return;
    }
    const attempt = registerFailedAttempt(settings.failedPinCount, MAX_PIN_ATTEMPTS, Date.now());
    updateSettings({ failedPinCount: attempt.failedCount, pinLockedUntil: attempt.lockedUntil });
    playHaptic('limit');
    setDigits('');
    setWasPinWrong(attempt.lockedUntil === null);
  }

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    setDigits(pin);
    setWasPinWrong(false);
    if (pin.length === PIN_LENGTH) submitPin(pin);
  }

  return (
    <ScreenScaffold onBack={navigation.goBack}>
      <View style={styles.prompt}>
        {!isCompact && (
          <IconTile icon={isLockedOut ? 'time' : 'lock-closed'} tint="orange" size={64} />
        )}
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          isCentered
          maxFontSizeMultiplier={1.5}
        >
          {isLockedOut ? 'Too many tries' : 'Enter parent PIN'}
        </Text>
        <View style={styles.status}>
          {isLockedOut ? (
            <Text variant="rowTitle" color="errorText" isCentered>
              {`Try again in ${formatCount(lockoutSeconds, 'second')}`}
            </Text>
          ) : (
            <View
              accessible
              role="img"
              aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`}
              style={styles.dots}
            >
              {Array.from({ length: PIN_LENGTH }, (_, index) => (
                <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
              ))}
            </View>
          )}
          <FieldError message={wasPinWrong ? `Wrong PIN. ${remainingTries} left.` : undefined} />
        </View>
      </View>
      <PinPad
        isDisabled={isLockedOut}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
      <LinkButton label="Forgot PIN?" onPress={() => navigation.navigate('ForgotPin')} />
    </ScreenScaffold>
  );
}

const useStyles = createStyleHook((colors) => ({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  // Reserves the error's line, so that the pad does not move.
  status: { alignItems: 'center', gap: spacing.sm, minHeight: 46 },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  filledDot: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
