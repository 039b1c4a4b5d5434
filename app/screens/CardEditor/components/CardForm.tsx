import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CategoryPicker } from '../../../components/CategoryChips';
import { Button, ScreenScaffold, spacing, Text } from '../../../design-system';
import { cardTextSchema, type CardDraft, type CardText } from '../../../domain/cardDraft';
import { useCardDraftStore, useCardsStore, useStores } from '../../../hooks/useStores';
import { CardTextFields } from './CardTextFields';
import { DeleteOrResetAction } from './DeleteOrResetAction';
import { PhotoErrorNotice } from './PhotoErrorNotice';
import { PicturePanel } from './PicturePanel';

interface CardFormProps {
  draft: CardDraft;
  onBack: () => void;
  onPickSymbol: () => void;
}

export function CardForm({ draft, onBack, onPickSymbol }: CardFormProps): ReactElement {
  const { cardId, isNew, fields } = draft;
  const { isPhotoPending, updateFields, commitDraft, closeDraft, openNewDraft } = useCardDraftStore(
    (state) => state,
  );
  const { confirmSave } = useStores();
  const savedCard = useCardsStore(({ cards }) => cards.find(({ id }) => id === cardId));
  const categoryName = useCardsStore(
    ({ categories }) => categories.find(({ id }) => id === fields.categoryId)?.name,
  );
  const { control, handleSubmit } = useForm<CardText>({
    resolver: zodResolver(cardTextSchema),
    defaultValues: { label: fields.label, speakText: fields.speakText },
    mode: 'onChange',
  });

  function saveCard(onSaved: () => void): void {
    void handleSubmit(() => {
      Keyboard.dismiss();
      confirmSave(isNew ? `Card added to ${categoryName}` : 'Card saved');
      commitDraft();
      onSaved();
    })();
  }

  return (
    <ScreenScaffold
      title={isNew ? 'New card' : 'Edit card'}
      onBack={onBack}
      footer={
        <View style={styles.footer}>
          {isNew && (
            <Button
              label="Save and add another"
              variant="secondary"
              isDisabled={isPhotoPending}
              onPress={() => saveCard(() => openNewDraft({ categoryId: fields.categoryId }))}
              style={styles.secondaryAction}
            />
          )}
          <Button
            label="Save"
            isDisabled={isPhotoPending}
            onPress={() => saveCard(closeDraft)}
            style={styles.primaryAction}
          />
        </View>
      }
    >
      <PicturePanel fields={fields} onPickSymbol={onPickSymbol} />
      <PhotoErrorNotice />
      <CardTextFields control={control} fields={fields} />
      {!savedCard?.isSeed && (
        <View style={styles.categoryField}>
          <Text variant="label" aria-hidden>
            Category
          </Text>
          <CategoryPicker
            selectedId={fields.categoryId}
            onSelect={(categoryId) => updateFields({ categoryId })}
          />
        </View>
      )}
      {!isNew && savedCard && <DeleteOrResetAction card={savedCard} />}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
  primaryAction: { flexGrow: 3 },
  categoryField: { gap: 6 },
});
