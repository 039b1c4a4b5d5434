import { memo, type ReactElement } from 'react';

import { CardThumbnail } from '../../../components/CardThumbnail';
import { Button, ListGroupItem, ListRow, Toggle } from '../../../design-system';
import { QUICK_WORDS_CATEGORY_ID, type Card } from '../../../domain/card';
import { setCardsHidden } from '../../../domain/cardEditing';
import { useCardsStore } from '../../../hooks/useStores';

function getSubtitle(card: Card): string | undefined {
  if (card.categoryId === QUICK_WORDS_CATEGORY_ID) return 'Always shown';
  if (card.hidden) return 'Hidden';
  if (card.speakText !== null) return `Says "${card.speakText}"`;
  return card.isSeed ? undefined : 'Your card';
}

interface CardRowProps {
  card: Card;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (card: Card) => void;
}

export const CardRow = memo(function CardRow(props: CardRowProps): ReactElement {
  const { card, isFirst, isLast, onEdit } = props;
  const updateCards = useCardsStore((state) => state.updateCards);
  const controls = (
    <>
      <Toggle
        label={`Show ${card.label}`}
        isOn={!card.hidden}
        onChange={(isOn) => updateCards((cards) => setCardsHidden(cards, [card.id], !isOn))}
      />
      <Button
        label={`Edit ${card.label}`}
        icon="pencil"
        size="icon"
        variant="onSurface"
        onPress={() => onEdit(card)}
      />
    </>
  );
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={card.label}
        subtitle={getSubtitle(card)}
        leading={<CardThumbnail card={card} isDimmed={card.hidden} />}
        actions={card.categoryId !== QUICK_WORDS_CATEGORY_ID && controls}
      />
    </ListGroupItem>
  );
});
