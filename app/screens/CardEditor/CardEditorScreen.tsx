import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Button, Dialog, ScreenScaffold } from '../../design-system';
import { isAtCustomCardLimit, MAX_CUSTOM_CARD_COUNT } from '../../domain/cardEditing';
import { useCardDraftStore, useCardsStore } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';
import { hasUnsavedChanges } from '../../stores/cardDraftStore';
import { CardForm } from './components/CardForm';

/** Shows the open draft, and leaves the stack when that draft is closed. */
export function CardEditorScreen({
  navigation,
}: ParentScreenProps<'CardEditor'>): ReactElement | null {
  const { draft, isOpen, closeDraft } = useCardDraftStore((state) => state);
  const isChanged = useCardDraftStore(hasUnsavedChanges);
  const isAtLimit = useCardsStore(({ cards }) => isAtCustomCardLimit(cards));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  usePreventRemove(isChanged, () => setIsConfirmingDiscard(true));
  useEffect(() => {
    if (!isOpen) navigation.goBack();
  }, [isOpen, navigation]);

  if (!draft) return null;

  if (isOpen && draft.isNew && isAtLimit && !isChanged) {
    return (
      <ScreenScaffold title="New card" onBack={navigation.goBack}>
        <EmptyState
          title={`You have ${MAX_CUSTOM_CARD_COUNT} of your own cards`}
          message="That's as many as Tapfinch can hold. Delete one that you no longer use to make room."
        >
          <Button
            label="Manage Cards"
            icon="images"
            onPress={() => navigation.popTo('ManageCards')}
          />
        </EmptyState>
      </ScreenScaffold>
    );
  }

  return (
    <>
      <CardForm
        key={draft.cardId}
        draft={draft}
        onBack={navigation.goBack}
        onPickSymbol={() => navigation.navigate('SymbolPicker')}
      />
      {isConfirmingDiscard && isOpen && (
        <Dialog
          title="Discard your changes?"
          message="This card hasn't been saved yet."
          actions={[{ label: 'Discard', variant: 'destructive', onPress: closeDraft }]}
          dismissLabel="Keep editing"
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
