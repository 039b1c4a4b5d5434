import { addLocalDays } from '../app/domain/localDate';
import { createPinCredentials } from '../app/domain/pin';
import { SEED_CARDS, SEED_CATEGORIES } from '../app/domain/seed';
import { DEFAULT_SETTINGS } from '../app/domain/settings';
import { createRecordStorage } from '../app/persistence/recordStorage';
import { decodeEvent, parseChunkKey } from '../app/persistence/usageChunk';
import { openUsageChunkList } from '../app/persistence/usageChunkList';
import { createFakeServices } from './fakes/services';

/** The services of a device on which First Launch was completed. */
export function createInstalledServices({
  pin = null,
  settings = {},
  customCards = [],
  phrases = [],
  schedules = {},
} = {}) {
  const services = createFakeServices();
  const { storage, photos } = services;
  const credentials = pin && createPinCredentials(pin, services.random.getBytes(16));
  storage.setRecord('settings', {
    ...DEFAULT_SETTINGS,
    ...credentials,
    onboardingDone: true,
    ...settings,
  });
  storage.setRecord('categories', SEED_CATEGORIES);
  storage.setRecord('cards', [...SEED_CARDS, ...customCards]);
  storage.setRecord(
    'phrases',
    phrases.map((text) => ({ id: `phrase-${text}`, text, createdAt: '2027-01-01', useCount: 0 })),
  );
  for (const [date, items] of Object.entries(schedules)) {
    storage.setRecord(
      `schedule/${date}`,
      items.map((item, order) => ({ ...item, order })),
    );
  }
  for (const { imageUri } of customCards) {
    if (imageUri) photos.files.set(imageUri, { width: 512, height: 384 });
  }
  return services;
}

/** A card that comes first on the People board. */
export function createCustomCard(label, fields = {}) {
  return {
    ...SEED_CARDS[0],
    id: `custom-${label}`,
    categoryId: 'people',
    label,
    symbol: null,
    isSeed: false,
    order: -1,
    ...fields,
  };
}

export function createScheduleItem(label, section = 'morning', fields = {}) {
  return { id: `item-${label}`, section, cardId: null, label, order: 0, done: false, ...fields };
}

export function createNumberedList(count, createItem) {
  return Array.from({ length: count }, (_, index) => createItem(`Item ${index + 1}`, index));
}

/** Defaults to a tap on Water. */
export function createEvent(localDate, fields = {}) {
  const tap = { type: 'card', cardId: 'seed-water', categoryId: 'needs', wordCount: 1 };
  const details = fields.type ? { cardId: null, categoryId: null, wordCount: 0 } : tap;
  return { timestamp: Date.parse(localDate), localDate, cardIds: [], ...details, ...fields };
}

/** 50,000 taps, spread evenly over the 250 days that end on `lastDate`. */
export function createFullLog(lastDate) {
  return Array.from({ length: 250 }, (_, index) =>
    createEvent(addLocalDays(lastDate, index - 249)),
  ).flatMap((event) => Array(200).fill(event));
}

export async function storeEvents(storage, events) {
  const records = createRecordStorage(storage, jest.fn());
  (await openUsageChunkList(records)).append(events);
  await jest.advanceTimersByTimeAsync(0);
  for (const { type, localDate } of events) {
    if (type !== 'calm') storage.setRecord(`activeDate/${localDate}`, true);
  }
  storage.writes = [];
}

export function getStoredEvents(storage) {
  return storage
    .getKeys('usage/')
    .flatMap((key) =>
      storage.getRecord(key).map((tuple) => decodeEvent(tuple, parseChunkKey(key).localDate)),
    );
}

export function getStoredCard(storage, label) {
  return storage.getRecord('cards').find((card) => card.label === label);
}
