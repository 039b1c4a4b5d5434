import type { ReactElement } from 'react';

import { ListSectionTitle } from '../../../components/ListSectionTitle';
import { LinkButton } from '../../../design-system';
import { QUICK_WORDS_CATEGORY_ID, type Card } from '../../../domain/card';
import { setCardsHidden } from '../../../domain/cardEditing';
import { useCardsStore } from '../../../hooks/useStores';

export interface CardGroup {
  id: string;
  name: string;
  cards: readonly Card[];
  /** If `true`, `cards` is only a part of the category, so whole-category actions are omitted. */
  isSearchResult: boolean;
}

interface CardGroupHeaderProps {
  group: CardGroup;
  onReorder: () => void;
}

export function CardGroupHeader({ group, onReorder }: CardGroupHeaderProps): ReactElement {
  const { id, name, cards, isSearchResult } = group;
  const updateCards = useCardsStore((state) => state.updateCards);
  if (isSearchResult || id === QUICK_WORDS_CATEGORY_ID) return <ListSectionTitle title={name} />;

  const shownCount = cards.filter(({ hidden }) => !hidden).length;

  function setAllHidden(hidden: boolean): void {
    const cardIds = cards.map((card) => card.id);
    updateCards((allCards) => setCardsHidden(allCards, cardIds, hidden));
  }

  const linkProps = { variant: 'inline', subject: name } as const;
  return (
    <ListSectionTitle
      title={name}
      detail={`${shownCount} of ${cards.length} shown`}
      actions={
        <>
          {shownCount < cards.length && (
            <LinkButton {...linkProps} label="Show all" onPress={() => setAllHidden(false)} />
          )}
          {shownCount > 0 && (
            <LinkButton {...linkProps} label="Hide all" onPress={() => setAllHidden(true)} />
          )}
          <LinkButton {...linkProps} label="Reorder" onPress={onReorder} />
        </>
      }
    />
  );
}
