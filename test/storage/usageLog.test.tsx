import { addLocalDays } from '../../app/domain/localDate';
import { CLEANUP_DELAY_MS } from '../../app/stores/lifecycle';
import { advanceTime, TODAY } from '../clock';
import {
  getBoardLabels,
  getLoggedEvents,
  launchApp,
  launchInParentMode,
  press,
  setAppState,
} from '../renderApp';
import {
  createCustomCard,
  createEvent,
  createFullLog,
  createInstalledServices,
  createNumberedList,
  getStoredEvents,
  storeEvents,
} from '../storedData';

async function launchWithEvents(events) {
  const services = createInstalledServices();
  await storeEvents(services.storage, events);
  return launchApp(services);
}

test('the board opens without reading the log', async () => {
  const { storage } = await launchWithEvents(createFullLog(TODAY));
  expect(getBoardLabels()).toHaveLength(9);
  expect(storage.readKeys.filter((key) => key.startsWith('usage/'))).toEqual([]);
});

test('a tap writes at most 32 KB with a full log of the longest sentences', async () => {
  const cardIds = Array(20).fill('0f8fad5b-d9cb-469f-a165-70867728950e');
  const sentence = createEvent(TODAY, { type: 'sentence', wordCount: 20, cardIds });
  const services = await launchWithEvents([
    ...createFullLog('2027-03-09'),
    ...Array(57).fill(sentence),
  ]);

  await press('Yes');
  await getLoggedEvents(services);

  const writtenText = services.storage.writes.map(({ value }) => value).join('');
  expect(writtenText).toContain('seed-yes');
  expect(Buffer.byteLength(writtenText)).toBeLessThanOrEqual(32_000);
});

test('the 50,001st event removes the oldest chunk', async () => {
  const services = await launchWithEvents(createFullLog(TODAY));
  await press('Yes');
  const events = await getLoggedEvents(services);

  expect(events).toHaveLength(49_801);
  expect(events[0].localDate).toBe(addLocalDays(TODAY, -248));
});

test('events older than 365 days are pruned after launch', async () => {
  const { storage } = await launchWithEvents(
    [-366, -365].map((offset) => createEvent(addLocalDays(TODAY, offset))),
  );
  await advanceTime(CLEANUP_DELAY_MS);
  expect(getStoredEvents(storage)).toMatchObject([{ localDate: addLocalDays(TODAY, -365) }]);
});

test('buffered events are stored on background', async () => {
  const { storage } = await launchApp();
  await press('Yes');
  await setAppState('background');
  expect(getStoredEvents(storage)).toHaveLength(1);
});

test("a new launch appends to the day's events", async () => {
  const services = await launchWithEvents([createEvent(TODAY)]);
  await press('Yes');
  expect(await getLoggedEvents(services)).toMatchObject([{ type: 'card' }, { type: 'quick' }]);
});

test('an unreadable last chunk is not overwritten', async () => {
  const services = await launchWithEvents([createEvent(TODAY)]);
  services.storage.shouldFailRead = (key) => key.startsWith('usage/');
  await press('Yes');
  expect((await getLoggedEvents(services))[0]).toMatchObject({ cardId: 'seed-water' });
});

test('events wait in memory while the keys cannot be listed', async () => {
  const services = await launchWithEvents([createEvent(TODAY)]);
  services.storage.shouldFailRead = (key) => key === '*';
  await press('Yes');
  await getLoggedEvents(services);

  services.storage.shouldFailRead = () => false;
  await press('No');

  expect((await getLoggedEvents(services)).map(({ cardId }) => cardId)).toEqual([
    'seed-water',
    'seed-yes',
    'seed-no',
  ]);
});

test('500 cards with the longest texts stay under 1 MB', async () => {
  const longestFields = {
    speakText: '😀'.repeat(120),
    imageUri: `${'a'.repeat(36)}.jpg`,
    label: '😀'.repeat(40),
  };
  const customCards = createNumberedList(500, (label) =>
    createCustomCard(label.padEnd(36), longestFields),
  );
  const { storage } = await launchInParentMode(
    ['Manage Cards', 'Show Happy'],
    createInstalledServices({ customCards }),
  );
  expect(Buffer.byteLength(storage.writes.find(({ key }) => key === 'cards').value)).toBeLessThan(
    1_000_000,
  );
});
