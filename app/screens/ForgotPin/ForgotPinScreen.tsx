import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { NewPinForm } from '../../components/NewPinForm';
import { ScreenScaffold } from '../../design-system';
import { useStores } from '../../hooks/useStores';
import type { ChildScreenProps } from '../../navigators/routes';
import { IDLE_TIMEOUT_MS } from '../../stores/parentSessionStore';
import { RecoveryChallenge } from './components/RecoveryChallenge';

export function ForgotPinScreen({ navigation }: ChildScreenProps<'ForgotPin'>): ReactElement {
  const { settings, parentSession, confirmSave } = useStores();
  const [isVerified, setIsVerified] = useState(false);

  // A solved question expires, so that a child who finds the form later cannot set a PIN.
  useEffect(() => {
    if (!isVerified) return undefined;
    const timer = setTimeout(() => setIsVerified(false), IDLE_TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setIsVerified(false);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isVerified]);

  function saveNewPin(pin: string): void {
    confirmSave('New PIN saved');
    settings.getState().setPin(pin);
    parentSession.getState().enterParentMode();
  }

  if (!isVerified) {
    return <RecoveryChallenge onBack={navigation.goBack} onSolve={() => setIsVerified(true)} />;
  }
  return (
    <ScreenScaffold
      title="Choose a new PIN"
      description="Your cards and settings stay as they are."
      onBack={navigation.goBack}
    >
      <NewPinForm pinLabel="New PIN" submitLabel="Save PIN" autoFocus onSubmit={saveNewPin} />
    </ScreenScaffold>
  );
}
