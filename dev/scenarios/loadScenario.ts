import { clear, setMany } from 'idb-keyval';

import { toLocalDate, type LocalDate } from '../../app/domain/localDate';
import { createPinCredentials, PIN_SALT_BYTE_COUNT } from '../../app/domain/pin';
import { SEED_CATEGORIES } from '../../app/domain/seed';
import { DEFAULT_SETTINGS } from '../../app/domain/settings';
import { STORAGE_KEY_PREFIXES, STORAGE_KEYS } from '../../app/persistence/keys';
import { createRecordStorage } from '../../app/persistence/recordStorage';
import { openUsageChunkList } from '../../app/persistence/usageChunkList';
import { photoDatabase, recordDatabase } from '../standIns/databases';
import { createBrowserStorage } from '../standIns/storage';
import { TEST_PIN } from '../testPin';
import { drawPhoto } from './drawPhoto';
import { createMaxRecordsScenario } from './maxRecords';
import { createSampleScenario } from './sample';
import type { Scenario } from './scenario';

const SCENARIOS: Readonly<Record<string, (today: LocalDate) => Scenario>> = {
  sample: createSampleScenario,
  maxRecords: createMaxRecordsScenario,
};

async function storeRecords({ cards, phraseTexts, schedules, events }: Scenario): Promise<void> {
  const records = createRecordStorage(createBrowserStorage(new Set()), () => {
    throw new Error('IndexedDB rejected a scenario record.');
  });
  const credentials = createPinCredentials(TEST_PIN, new Uint8Array(PIN_SALT_BYTE_COUNT));
  const createdAt = new Date().toISOString();
  const phrases = phraseTexts.map((text) => ({
    id: crypto.randomUUID(),
    text,
    createdAt,
    useCount: 0,
  }));

  (await openUsageChunkList(records)).append(events);
  for (const date of new Set(events.map(({ localDate }) => localDate))) {
    records.save(`${STORAGE_KEY_PREFIXES.activeDate}${date}`, true);
  }
  schedules.forEach((items, date) =>
    records.save(`${STORAGE_KEY_PREFIXES.schedule}${date}`, items),
  );
  records.save(STORAGE_KEYS.phrases, phrases);
  records.save(STORAGE_KEYS.categories, SEED_CATEGORIES);
  records.save(STORAGE_KEYS.cards, cards);
  records.save(STORAGE_KEYS.settings, {
    ...DEFAULT_SETTINGS,
    ...credentials,
    onboardingDone: true,
  });
  await Promise.all((await records.listKeys('')).map(records.waitUntilStored));
}

async function storePhotos({ cards }: Scenario): Promise<void> {
  const photos: [fileName: string, blob: Blob][] = [];
  for (const { imageUri } of cards) {
    if (imageUri !== null) photos.push([imageUri, await drawPhoto(photos.length)]);
  }
  await setMany(photos, photoDatabase);
}

/** Replaces everything that the preview has stored with the scenario `name`. */
export async function loadScenario(name: string): Promise<void> {
  const createScenario = SCENARIOS[name];
  if (!createScenario) {
    throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(' or ')}.`);
  }
  const scenario = createScenario(toLocalDate(new Date()));
  await Promise.all([clear(recordDatabase), clear(photoDatabase)]);
  await Promise.all([storeRecords(scenario), storePhotos(scenario)]);
}
