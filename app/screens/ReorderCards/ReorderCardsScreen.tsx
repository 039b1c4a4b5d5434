import type { ReactElement } from 'react';

import { CardThumbnail } from '../../components/CardThumbnail';
import { ReorderButtons } from '../../components/ReorderButtons';
import { LinkButton, ListGroupItem, ListRow, ListScaffold, Text } from '../../design-system';
import { getCategoryCards, type Card } from '../../domain/card';
import { moveCard } from '../../domain/cardEditing';
import { useCardsStore, useSettingsStore, useToastStore } from '../../hooks/useStores';
import type { ParentScreenProps } from '../../navigators/routes';

export function ReorderCardsScreen(props: ParentScreenProps<'ReorderCards'>): ReactElement {
  const { categoryId } = props.route.params;
  const { cards: allCards, categories, updateCards } = useCardsStore((state) => state);
  const showToast = useToastStore((state) => state.showToast);
  const pageSize = useSettingsStore(({ settings }) => settings.gridSize ** 2);
  const cards = getCategoryCards(allCards, categoryId);
  const visibleCards = cards.filter(({ hidden }) => !hidden);

  function moveCardToIndex(fromIndex: number, toIndex: number): void {
    updateCards((currentCards) => moveCard(currentCards, categoryId, fromIndex, toIndex));
  }

  function renderSubtitle(card: Card, index: number): ReactElement | string {
    if (card.hidden) return 'Hidden';
    const pageNumber = Math.floor(visibleCards.indexOf(card) / pageSize) + 1;
    if (pageNumber === 1) return 'Page 1';

    function moveToFirstPage(): void {
      showToast(`${card.label} is now first`);
      moveCardToIndex(index, 0);
    }

    return (
      <>
        <Text variant="secondary" color="textSecondary">{`Page ${pageNumber}`}</Text>
        <LinkButton
          label="Move to first page"
          subject={card.label}
          variant="inline"
          onPress={moveToFirstPage}
        />
      </>
    );
  }

  function renderCard({ item: card, index }: { item: Card; index: number }): ReactElement {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === cards.length - 1}>
        <ListRow
          title={card.label}
          subtitle={renderSubtitle(card, index)}
          leading={<CardThumbnail card={card} isDimmed={card.hidden} />}
          trailing={
            <ReorderButtons
              label={card.label}
              index={index}
              itemCount={cards.length}
              onMove={moveCardToIndex}
            />
          }
        />
      </ListGroupItem>
    );
  }

  return (
    <ListScaffold
      title={`Reorder ${categories.find(({ id }) => id === categoryId)?.name ?? 'cards'}`}
      description="Children remember where a card is, so move only what you need to."
      onBack={props.navigation.goBack}
      list={{ data: cards, renderItem: renderCard }}
    />
  );
}
