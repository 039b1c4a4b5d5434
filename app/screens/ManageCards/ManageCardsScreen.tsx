import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { CategoryFilter } from '../../components/CategoryChips';
import { EmptyState } from '../../components/EmptyState';
import { createGroupRows, type GroupedRow } from '../../components/groupedRows';
import { Button, ListScaffold, SearchBox } from '../../design-system';
import { getCategoryCards, QUICK_WORDS_CATEGORY_ID, type Card } from '../../domain/card';
import { excludeQuickWords, searchCards } from '../../domain/cardEditing';
import { collapseWhitespace } from '../../domain/text';
import { useCardsStore, useStores } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';
import { CardGroupHeader, type CardGroup } from './components/CardGroupHeader';
import { CardRow } from './components/CardRow';

type Row = GroupedRow<CardGroup, Card>;

const QUICK_WORDS_GROUP = { id: QUICK_WORDS_CATEGORY_ID, name: 'Quick Words' };

export function ManageCardsScreen({ navigation }: ParentScreenProps<'ManageCards'>): ReactElement {
  const { openNewDraft, openCardDraft } = useStores().cardDraft.getState();
  const cards = useCardsStore((state) => state.cards);
  const categories = useCardsStore((state) => state.categories);
  const [typedQuery, setTypedQuery] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const query = collapseWhitespace(useDeferredValue(typedQuery));

  const rows = useMemo(() => {
    const matchingCards = searchCards(cards, query);
    return [...categories, QUICK_WORDS_GROUP]
      .filter(({ id }) => categoryId === null || id === categoryId)
      .flatMap(({ id, name }): Row[] => {
        const groupCards = getCategoryCards(matchingCards, id);
        const group = { id, name, cards: groupCards, isSearchResult: query !== '' };
        return createGroupRows(id, group, groupCards);
      });
  }, [cards, categories, categoryId, query]);

  function createCard(label: string): void {
    openNewDraft({ label, categoryId: categoryId ?? undefined });
    navigation.navigate('CardEditor');
  }

  const editCard = useCallback(
    (card: Card) => {
      openCardDraft(card);
      navigation.navigate('CardEditor');
    },
    [navigation, openCardDraft],
  );

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'item') {
      return (
        <CardRow card={row.item} isFirst={row.isFirst} isLast={row.isLast} onEdit={editCard} />
      );
    }
    return (
      <CardGroupHeader
        group={row.group}
        onReorder={() => navigation.navigate('ReorderCards', { categoryId: row.group.id })}
      />
    );
  }

  const hasRows = rows.length > 0;
  return (
    <ListScaffold
      title="Manage Cards"
      onBack={navigation.goBack}
      footer={
        <Button
          label={hasRows ? 'New card' : `Create "${query}"`}
          icon="add"
          onPress={() => createCard(hasRows ? '' : query)}
        />
      }
      list={{
        data: rows,
        renderItem: renderRow,
        ListEmptyComponent: (
          <EmptyState
            isSmall
            title={categoryId === null ? 'No cards found' : 'No cards found in this category'}
            message="You can make this card yourself, with a photo or a symbol."
          />
        ),
      }}
    >
      <SearchBox
        label={`Search ${excludeQuickWords(cards).length} cards`}
        query={typedQuery}
        onChangeQuery={setTypedQuery}
      />
      <CategoryFilter selectedId={categoryId} onSelect={setCategoryId} />
    </ListScaffold>
  );
}
