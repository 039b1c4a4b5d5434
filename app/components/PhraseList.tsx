import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconTile,
  ListGroup,
  LoadingState,
  radii,
  sizes,
  spacing,
  Text,
  TolerantTouchable,
  Touchable,
} from '../design-system';
import type { SavedPhrase } from '../domain/phrase';
import { useDeferredTail } from '../hooks/useDeferredTail';
import { usePhrasesStore } from '../hooks/useStores';
import { EmptyState } from './EmptyState';
import { SpeakingOutline } from './SpeakingOutline';
import { UnreadableState } from './UnreadableState';

interface PhraseActions {
  onPress: (phrase: SavedPhrase) => void;
  /** Parent mode only. Adds a delete button and a long-press action to each row. */
  onDelete?: (phrase: SavedPhrase) => void;
}

const PhraseRow = memo(function PhraseRow(
  props: PhraseActions & { phrase: SavedPhrase },
): ReactElement {
  const { phrase, onPress, onDelete } = props;
  const rowProps = { label: phrase.text, onPress: () => onPress(phrase), style: styles.phrase };
  const content = (
    <>
      <IconTile icon="volume-high" tint="blue" />
      <Text variant="rowTitle" style={styles.text}>
        {phrase.text}
      </Text>
      <SpeakingOutline sourceId={phrase.id} borderRadius={radii.card} />
    </>
  );

  if (!onDelete) return <TolerantTouchable {...rowProps}>{content}</TolerantTouchable>;
  return (
    <View style={styles.editableRow}>
      <Touchable {...rowProps} onLongPress={() => onDelete(phrase)}>
        {content}
      </Touchable>
      <Button
        label={`Delete ${phrase.text}`}
        icon="trash"
        size="icon"
        variant="onSurface"
        onPress={() => onDelete(phrase)}
      />
    </View>
  );
});

/** Memoized, because its screens render on each keystroke. Both actions must be stable. */
export const PhraseList = memo(function PhraseList(actions: PhraseActions): ReactElement {
  const status = usePhrasesStore((state) => state.status);
  const phrases = useDeferredTail(usePhrasesStore((state) => state.phrases));
  if (status === 'loading') return <LoadingState label="Loading phrases" />;
  if (status === 'unreadable') return <UnreadableState subject="saved phrases" />;
  if (phrases.length === 0) {
    return (
      <EmptyState
        isSmall
        tint="blue"
        title="No saved phrases yet"
        message="Type something and save it, to say it again with one tap."
      />
    );
  }
  return (
    <ListGroup>
      {phrases.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} {...actions} />
      ))}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  editableRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  phrase: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
