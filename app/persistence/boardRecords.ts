import { cardSchema, categorySchema, type Card, type Category } from '../domain/card';
import { SEED_CARDS, SEED_CATEGORIES } from '../domain/seed';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import { STORAGE_KEYS } from './keys';
import { parseList } from './parseList';
import type { LoadResult, ParsedRecord, RecordStorage } from './recordStorage';

/** The only records that are read before the board opens. */
export interface BoardRecords {
  settings: Settings;
  categories: readonly Category[];
  cards: readonly Card[];
  /** `true` if `settings` or `cards` holds defaults because the stored value was unreadable. */
  hasReadError: boolean;
}

/** Damaged settings imply an earlier launch, so the board opens instead of First Launch. */
const FALLBACK_SETTINGS: Settings = { ...DEFAULT_SETTINGS, onboardingDone: true };

function parseSettings(data: unknown): ParsedRecord<Settings> {
  const result = settingsSchema.safeParse(data);
  if (result.success) return { value: result.data, isIntact: true };

  const invalidFields = new Set(result.error.issues.map(({ path }) => path[0]));
  const entries = typeof data === 'object' && data !== null ? Object.entries(data) : [];
  const validEntries = entries.filter(([field]) => !invalidFields.has(field));
  const value = settingsSchema.parse({ ...FALLBACK_SETTINGS, ...Object.fromEntries(validEntries) });
  return { value, isIntact: false };
}

/** Seed records cannot be deleted, so one that is absent from `result` is restored from `seeds`. */
function addMissingSeeds<Item extends { id: string }>(
  result: LoadResult<Item[]>,
  seeds: readonly Item[],
): readonly Item[] {
  if (result.status !== 'loaded') return seeds;
  const storedIds = new Set(result.value.map(({ id }) => id));
  return [...result.value, ...seeds.filter(({ id }) => !storedIds.has(id))];
}

export async function loadBoardRecords(records: RecordStorage): Promise<BoardRecords> {
  const [settings, categories, cards] = await Promise.all([
    records.load(STORAGE_KEYS.settings, parseSettings),
    records.load(STORAGE_KEYS.categories, (data) => parseList(data, categorySchema)),
    records.load(STORAGE_KEYS.cards, (data) => parseList(data, cardSchema)),
  ]);
  return {
    settings: settings.status === 'loaded' ? settings.value : DEFAULT_SETTINGS,
    categories: [...addMissingSeeds(categories, SEED_CATEGORIES)].sort(
      (first, second) => first.order - second.order,
    ),
    cards: addMissingSeeds(cards, SEED_CARDS),
    hasReadError: settings.status === 'unreadable' || cards.status === 'unreadable',
  };
}
