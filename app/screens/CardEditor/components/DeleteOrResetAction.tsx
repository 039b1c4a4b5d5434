import { useState, type ReactElement } from 'react';

import { Dialog, LinkButton } from '../../../design-system';
import type { Card } from '../../../domain/card';
import { areFieldsEqual, getCardFields } from '../../../domain/cardDraft';
import { upsertCard } from '../../../domain/cardEditing';
import { SEED_CARDS } from '../../../domain/seed';
import { useStores } from '../../../hooks/useStores';

interface ConfirmedActionProps {
  label: string;
  question: string;
  consequence: string;
  confirmLabel: string;
  resultMessage: string;
  update: (cards: readonly Card[]) => readonly Card[];
}

/** Asks first, then applies `update` and closes the editor. */
function ConfirmedAction(props: ConfirmedActionProps): ReactElement {
  const { cards, cardDraft, confirmSave } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  function applyUpdate(): void {
    setIsConfirming(false);
    confirmSave(props.resultMessage);
    cards.getState().updateCards(props.update);
    cardDraft.getState().closeDraft();
  }

  return (
    <>
      <LinkButton label={props.label} color="errorText" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={props.question}
          message={props.consequence}
          actions={[{ label: props.confirmLabel, variant: 'destructive', onPress: applyUpdate }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** A custom card can be deleted. A seed card can only be reset, once it has been edited. */
export function DeleteOrResetAction({ card }: { card: Card }): ReactElement | null {
  if (!card.isSeed) {
    return (
      <ConfirmedAction
        label="Delete card"
        question={`Delete "${card.label}"?`}
        consequence={`${card.imageUri ? 'The card and its photo' : 'The card'} will be gone for good. To keep it for later, hide it instead.`}
        confirmLabel="Delete"
        resultMessage="Card deleted"
        update={(cards) => cards.filter(({ id }) => id !== card.id)}
      />
    );
  }

  const original = SEED_CARDS.find(({ id }) => id === card.id);
  if (!original || areFieldsEqual(getCardFields(card), getCardFields(original))) return null;
  return (
    <ConfirmedAction
      label="Reset to original"
      question={`Reset to "${original.label}"?`}
      consequence="Your label, spoken text and picture will be replaced by the original ones."
      confirmLabel="Reset"
      resultMessage="Card reset"
      update={(cards) => upsertCard(cards, card.id, getCardFields(original), new Date())}
    />
  );
}
