import type { Card } from '../../app/domain/card';
import { MAX_CUSTOM_CARD_COUNT, upsertCard } from '../../app/domain/cardEditing';
import { addLocalDays, type LocalDate } from '../../app/domain/localDate';
import { MAX_PHRASE_COUNT } from '../../app/domain/phrase';
import { appendItems, MAX_SECTION_ITEM_COUNT, SCHEDULE_SECTIONS } from '../../app/domain/schedule';
import { SEED_CARDS, SEED_CATEGORIES } from '../../app/domain/seed';
import { SYMBOL_GROUPS } from '../../app/domain/symbolCatalog';
import { MAX_USAGE_EVENT_COUNT, USAGE_RETENTION_DAYS } from '../../app/domain/usageEvent';
import { generateEvents } from './generateEvents';
import type { Scenario } from './scenario';

function createCards(): readonly Card[] {
  const words = SYMBOL_GROUPS.flatMap(({ symbols }) => symbols.map(({ label }) => label));
  let cards = SEED_CARDS;
  for (let index = 0; index < MAX_CUSTOM_CARD_COUNT; index += 1) {
    const fields = {
      label: `${index < words.length ? 'My' : 'Our'} ${words[index % words.length]}`,
      speakText: '',
      categoryId: SEED_CATEGORIES[index % SEED_CATEGORIES.length]?.id ?? '',
      symbol: null,
      imageUri: `${crypto.randomUUID()}.jpg`,
    };
    cards = upsertCard(cards, crypto.randomUUID(), fields, new Date());
  }
  return cards;
}

/** Every record at its limit: 500 photo cards, 50,000 events, 100 phrases and a full year planned. */
export function createMaxRecordsScenario(today: LocalDate): Scenario {
  const cards = createCards();
  const plannedItems = SCHEDULE_SECTIONS.flatMap((section, sectionIndex) =>
    cards
      .filter((_, index) => index % 20 === sectionIndex)
      .slice(0, MAX_SECTION_ITEM_COUNT)
      .map(({ id, label }) => ({ section, cardId: id, label })),
  );
  const dayIndexes = Array.from({ length: USAGE_RETENTION_DAYS }, (_, index) => index);
  const dailyEventCounts = dayIndexes.map((index) =>
    Math.floor((MAX_USAGE_EVENT_COUNT + index) / USAGE_RETENTION_DAYS),
  );

  return {
    cards,
    phraseTexts: cards.slice(-MAX_PHRASE_COUNT).map(({ label }) => `Where is ${label}?`),
    schedules: new Map(
      dayIndexes.map((index) => [
        addLocalDays(today, -index),
        appendItems([], plannedItems, () => crypto.randomUUID()),
      ]),
    ),
    events: generateEvents(cards, dailyEventCounts, today),
  };
}
