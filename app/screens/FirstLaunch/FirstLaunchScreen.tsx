import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOCK_HINT } from '../../components/lockHint';
import { NewPinForm } from '../../components/NewPinForm';
import { NO_SOUND_ADVICE } from '../../components/soundAdvice';
import {
  FormScrollView,
  Icon,
  LinkButton,
  Notice,
  spacing,
  Text,
  ToastOutlet,
} from '../../design-system';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useStores } from '../../hooks/useStores';
import { MAX_FIRST_LAUNCH_WIDTH, SoundCheck } from './components/SoundCheck';

export function FirstLaunchScreen(): ReactElement {
  const { completeFirstLaunch, toast } = useStores();
  const { isCompact } = useScreenLayout();
  const [hasSpeechFailed, setHasSpeechFailed] = useState(false);

  function openBoard(pin: string | null): void {
    toast.getState().showToast(LOCK_HINT);
    completeFirstLaunch(pin);
  }

  return (
    <>
      <FormScrollView contentStyle={styles.content}>
        <SoundCheck onResult={(isAudible) => setHasSpeechFailed(!isAudible)} />
        {hasSpeechFailed && (
          <Notice icon="volume-mute" title="No sound?" message={NO_SOUND_ADVICE} />
        )}
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} maxFontSizeMultiplier={1.5}>
          {"Welcome! Your child's cards are ready."}
        </Text>
        <NewPinForm pinLabel="Set parent PIN" submitLabel="Save PIN and start" onSubmit={openBoard}>
          <LinkButton label="Skip for now" onPress={() => openBoard(null)} />
        </NewPinForm>
        <View style={styles.privacyLine}>
          <Icon name="shield-checkmark" size={16} color="textSecondary" />
          <Text variant="secondary" color="textSecondary" style={styles.privacyText}>
            No account. Everything stays on this device.
          </Text>
        </View>
      </FormScrollView>
      <ToastOutlet style={styles.toast} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_FIRST_LAUNCH_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  privacyLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
  toast: { top: spacing.xl, left: spacing.xxl, right: spacing.xxl, minHeight: 56 },
});
