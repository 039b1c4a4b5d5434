import { useState, type ReactElement } from 'react';

import { NewPinForm } from '../../components/NewPinForm';
import { ScreenScaffold } from '../../design-system';
import { useStores } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';

export function ChangePinScreen({ navigation }: ParentScreenProps<'ChangePin'>): ReactElement {
  const { settings, confirmSave } = useStores();
  const [hadPin] = useState(() => settings.getState().settings.pinHash !== null);

  function savePin(pin: string): void {
    confirmSave('PIN saved');
    settings.getState().setPin(pin);
    navigation.goBack();
  }

  return (
    <ScreenScaffold
      title={hadPin ? 'Change PIN' : 'Set parent PIN'}
      description="Four digits keep these settings for grown-ups."
      onBack={navigation.goBack}
    >
      <NewPinForm pinLabel="New PIN" submitLabel="Save PIN" autoFocus onSubmit={savePin} />
    </ScreenScaffold>
  );
}
