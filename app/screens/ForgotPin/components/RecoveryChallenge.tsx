import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import {
  Button,
  radii,
  ScreenScaffold,
  spacing,
  Text,
  TextField,
  tints,
} from '../../../design-system';
import { MAX_RECOVERY_ATTEMPTS, registerFailedAttempt } from '../../../domain/lockout';
import { extractDigits } from '../../../domain/pin';
import {
  createRecoveryQuestion,
  isCorrectAnswer,
  RECOVERY_QUESTION_BYTE_COUNT,
  type RecoveryQuestion,
} from '../../../domain/recoveryQuestion';
import { formatCount } from '../../../domain/text';
import { useLockoutSeconds } from '../../../hooks/useLockoutSeconds';
import { useSettingsStore, useStores } from '../../../hooks/useStores';

interface RecoveryChallengeProps {
  onBack: () => void;
  onSolve: () => void;
}

export function RecoveryChallenge({ onBack, onSolve }: RecoveryChallengeProps): ReactElement {
  const { random } = useStores().services;
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const createQuestion = (previousQuestion?: RecoveryQuestion): RecoveryQuestion =>
    createRecoveryQuestion(random.getBytes(RECOVERY_QUESTION_BYTE_COUNT), previousQuestion);

  const [question, setQuestion] = useState(() => createQuestion());
  const [answer, setAnswer] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const lockoutSeconds = useLockoutSeconds(settings.recoveryLockedUntil, (recoveryLockedUntil) =>
    updateSettings({ recoveryLockedUntil }),
  );

  function rejectAnswer(): void {
    const { failedCount, lockedUntil } = registerFailedAttempt(
      settings.failedRecoveryCount,
      MAX_RECOVERY_ATTEMPTS,
      Date.now(),
    );
    updateSettings({ failedRecoveryCount: failedCount, recoveryLockedUntil: lockedUntil });
    const remainingTries = formatCount(MAX_RECOVERY_ATTEMPTS - failedCount, 'try', 'tries');
    setErrorMessage(
      lockedUntil ? undefined : `Not quite. Here's a new one. ${remainingTries} left.`,
    );
    setQuestion(createQuestion(question));
    setAnswer('');
  }

  function submitAnswer(): void {
    if (answer === '') setErrorMessage('Type the answer first.');
    else if (isCorrectAnswer(question, answer)) onSolve();
    else rejectAnswer();
  }

  if (lockoutSeconds > 0) {
    return (
      <ScreenScaffold title="Forgot PIN?" onBack={onBack}>
        <EmptyState
          symbol="wait"
          title="Too many tries"
          message={`Try again in ${formatCount(lockoutSeconds, 'second')}`}
        />
      </ScreenScaffold>
    );
  }

  const questionText = question.join(' × ');
  return (
    <ScreenScaffold
      title="Forgot PIN?"
      description="Answer this to choose a new PIN. A calculator is fine, and nothing is deleted."
      onBack={onBack}
    >
      <View style={styles.question} aria-hidden>
        <Text variant="display" color="onTint" isCentered maxFontSizeMultiplier={1.5}>
          {questionText}
        </Text>
      </View>
      <TextField
        label={`What is ${questionText}?`}
        value={answer}
        onChangeText={(text) => setAnswer(extractDigits(text))}
        onSubmitEditing={submitAnswer}
        inputMode="numeric"
        errorMessage={errorMessage}
      >
        <Button label="Continue" onPress={submitAnswer} style={styles.submit} />
      </TextField>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: tints.orange },
  submit: { marginTop: spacing.sm },
});
