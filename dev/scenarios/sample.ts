import type { Card } from '../../app/domain/card';
import { setCardsHidden, upsertCard } from '../../app/domain/cardEditing';
import type { LocalDate } from '../../app/domain/localDate';
import { appendItems, type ScheduleSection } from '../../app/domain/schedule';
import { getSeedCardId, SEED_CARDS } from '../../app/domain/seed';
import { generateEvents } from './generateEvents';
import type { Scenario } from './scenario';

const FAVORITE_SYMBOLS = 'water more play mom cookie happy i-want all-done help yes'.split(' ');

const DAILY_EVENT_COUNTS = [
  6, 9, 0, 12, 15, 11, 0, 0, 18, 22, 14, 26, 31, 19, 24, 35, 28, 33, 21, 38, 0, 29, 34, 22, 37, 0,
  31, 63, 44, 49,
];

const PLANNED_SYMBOLS: [ScheduleSection, string[]][] = [
  ['morning', ['wake-up', 'breakfast']],
  ['afternoon', ['school', 'playground']],
  ['evening', ['dinner', 'bath', 'bedtime']],
];
const DONE_ITEM_COUNT = 3;

function getSeedCards(symbols: readonly string[]): Card[] {
  return symbols.flatMap((name) => SEED_CARDS.filter(({ symbol }) => symbol === name));
}

/** A month of one family's use. */
export function createSampleScenario(today: LocalDate): Scenario {
  const grandma = {
    label: 'Grandma',
    speakText: '',
    categoryId: 'people',
    symbol: 'grandma',
    imageUri: null,
  };
  const cards = upsertCard(SEED_CARDS, crypto.randomUUID(), grandma, new Date());
  const plannedItems = PLANNED_SYMBOLS.flatMap(([section, symbols]) =>
    getSeedCards(symbols).map(({ id, label }) => ({ section, cardId: id, label })),
  );
  const items = appendItems([], plannedItems, () => crypto.randomUUID()).map((item, index) => ({
    ...item,
    done: index < DONE_ITEM_COUNT,
  }));
  const cardsByFrequency = [
    ...getSeedCards(FAVORITE_SYMBOLS),
    ...cards.filter((_, index) => index % 7 === 0),
  ];

  return {
    cards: setCardsHidden(cards, [getSeedCardId('sister')], true),
    phraseTexts: ['I need a break, please', 'I use this app to talk', 'Can I play too?'],
    schedules: new Map([[today, items]]),
    events: generateEvents(cardsByFrequency, DAILY_EVENT_COUNTS, today),
  };
}
