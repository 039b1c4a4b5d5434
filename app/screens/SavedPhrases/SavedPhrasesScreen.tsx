import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhraseList } from '../../components/PhraseList';
import {
  Button,
  Dialog,
  ScreenScaffold,
  SectionTitle,
  spacing,
  TextField,
} from '../../design-system';
import { MAX_PHRASE_COUNT, type SavedPhrase } from '../../domain/phrase';
import { useMessageForm } from '../../hooks/useMessageForm';
import { usePhrasesStore, useSpeechStore } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';

export function SavedPhrasesScreen({
  navigation,
}: ParentScreenProps<'SavedPhrases'>): ReactElement {
  const { phrases, deletePhrase } = usePhrasesStore((state) => state);
  const speak = useSpeechStore((state) => state.speak);
  const { text, lengthLabel, errorMessage, setText, savePhrase } = useMessageForm();
  const [phraseToDelete, setPhraseToDelete] = useState<SavedPhrase | null>(null);

  const speakPhrase = useCallback(
    (phrase: SavedPhrase) => speak({ text: phrase.text, sourceId: phrase.id }),
    [speak],
  );

  function submitPhrase(): void {
    if (savePhrase()) setText('');
  }

  function confirmDeletion({ id }: SavedPhrase): void {
    deletePhrase(id);
    setPhraseToDelete(null);
  }

  return (
    <ScreenScaffold
      title="Saved Phrases"
      description="Your child finds these under Keyboard."
      onBack={navigation.goBack}
    >
      <TextField
        label="New phrase"
        placeholder="I need a break, please"
        hint={lengthLabel}
        value={text}
        errorMessage={errorMessage}
        onChangeText={setText}
        onSubmitEditing={submitPhrase}
        enterKeyHint="done"
      >
        <Button label="Save phrase" icon="bookmark" onPress={submitPhrase} style={styles.submit} />
      </TextField>
      {phrases.length > 0 && (
        <SectionTitle title={`${phrases.length} of ${MAX_PHRASE_COUNT} saved`} />
      )}
      <PhraseList onPress={speakPhrase} onDelete={setPhraseToDelete} />
      {phraseToDelete && (
        <Dialog
          title="Delete this phrase?"
          message={phraseToDelete.text}
          actions={[
            {
              label: 'Delete',
              variant: 'destructive',
              onPress: () => confirmDeletion(phraseToDelete),
            },
          ]}
          onDismiss={() => setPhraseToDelete(null)}
        />
      )}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: spacing.xs } });
