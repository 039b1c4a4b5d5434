import type { Card } from '../domain/card';
import type { ScheduleItem } from '../domain/schedule';
import { useCardsStore } from './useStores';

type ItemContent = Pick<Card, 'id' | 'label' | 'speakText' | 'symbol' | 'imageUri'> & {
  categoryId: string | null;
};

/** Returns the item's card, hidden or not, or the item's own label if it has no card. */
export function useScheduleItemContent({ id, cardId, label }: ScheduleItem): ItemContent {
  const card = useCardsStore(({ cards }) => cards.find((candidate) => candidate.id === cardId));
  return card ?? { id, label, speakText: null, symbol: null, imageUri: null, categoryId: null };
}
