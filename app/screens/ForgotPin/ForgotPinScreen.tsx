import { useState, type ReactElement } from 'react';

import { NewPinForm } from '../../components/NewPinForm';
import { ScreenScaffold } from '../../design-system';
import { useStores } from '../../hooks/useStores';
import type { ChildScreenProps } from '../../navigators/routes';
import { RecoveryChallenge } from './components/RecoveryChallenge';

export function ForgotPinScreen({ navigation }: ChildScreenProps<'ForgotPin'>): ReactElement {
  const { settings, parentSession, confirmSave } = useStores();
  const [isVerified, setIsVerified] = useState(false);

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
