import { screen, within } from '@testing-library/react-native';

import { setClock, setTimeZone, TODAY } from '../../../../test/clock';
import {
  getControlNames,
  holdLock,
  launchApp,
  launchInParentMode,
  press,
} from '../../../../test/renderApp';
import {
  createCustomCard,
  createEvent,
  createFullLog,
  createInstalledServices,
  storeEvents,
} from '../../../../test/storedData';
import { addLocalDays } from '../../../domain/localDate';
import { SEED_CARDS } from '../../../domain/seed';

async function openDashboard(events, options = {}) {
  const services = createInstalledServices(options);
  await storeEvents(services.storage, events);
  return launchInParentMode(['Progress Dashboard'], services);
}

function getRanking(title) {
  return within(screen.getByTestId(title))
    .getAllByRole('group')
    .map(({ props }) => props['aria-label']);
}

function createSentence(...symbols) {
  const cardIds = symbols.map((symbol) => `seed-${symbol}`);
  return createEvent(TODAY, { type: 'sentence', wordCount: cardIds.length, cardIds });
}

const QUICK_WORD_TAP = createEvent(TODAY, {
  type: 'quick',
  cardId: 'seed-yes',
  categoryId: 'quick-words',
});

test('an empty log shows "No activity yet"', async () => {
  await openDashboard([]);
  expect(screen.getByText('No activity yet')).toBeVisible();
});

test('a range without activity has its own state', async () => {
  await openDashboard([createEvent(addLocalDays(TODAY, -7))]);
  expect(screen.getByText('Nothing in the last 7 days')).toBeVisible();
});

test('the 30-day range includes older days', async () => {
  await openDashboard([-30, -29, -7].map((offset) => createEvent(addLocalDays(TODAY, offset))));
  await press('30 days');
  expect(getRanking('Top cards')).toEqual(['Water: 2']);
});

test('a screen reader gets the value of every day, including empty days', async () => {
  await openDashboard([createEvent('2027-03-09'), createEvent(TODAY), QUICK_WORD_TAP]);
  expect(getControlNames(/^\w{3}, Mar/).slice(-3)).toEqual([
    'Mon, Mar 8: 0 taps',
    'Tue, Mar 9: 1 tap',
    'Wed, Mar 10: 2 taps',
  ]);
});

test('a touch on a bar shows its date and count', async () => {
  await openDashboard([createEvent('2027-03-09')]);
  await press('Tue, Mar 9: 1 tap');
  expect(screen.getByText('Tue, Mar 9: 1 tap')).toBeVisible();
});

test('Quick Words are a category row of their own', async () => {
  await openDashboard([createEvent(TODAY), QUICK_WORD_TAP, QUICK_WORD_TAP]);
  expect(getRanking('Taps by category')).toEqual(['Quick Words: 2', 'Needs: 1']);
});

test('at most 10 top cards are shown', async () => {
  await openDashboard(SEED_CARDS.slice(0, 12).map(({ id }) => createEvent(TODAY, { cardId: id })));
  expect(getRanking('Top cards')).toHaveLength(10);
});

test('a child who uses only Build Mode has no taps, but has sentences and cards', async () => {
  await openDashboard([
    createSentence('i-want', 'water'),
    createSentence('i-want', 'more', 'play'),
  ]);

  expect(screen.getByLabelText('Taps today: 0')).toBeVisible();
  expect(screen.getByLabelText('Sentences built: 2, 2.5 cards on average')).toBeVisible();
  expect(screen.getByLabelText(/^Different cards used: 4/)).toBeVisible();
});

test.each([
  ['typed', 'Typed messages: 1'],
  ['phrase', 'Saved phrases spoken: 1'],
  ['calm', 'Calm sessions: 1'],
])('a %s event shows "%s"', async (type, expectedLabel) => {
  await openDashboard([createEvent(TODAY, { type })]);
  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test('a calm session does not start a streak', async () => {
  await launchApp();
  await press('Calm Down', 'Back');
  await holdLock();
  await press('Progress Dashboard');
  expect(screen.getByLabelText('Current streak: 0')).toBeVisible();
});

test('a renamed card shows its current label', async () => {
  const customCards = [createCustomCard('Nonna', { id: 'custom-Grandma' })];
  await openDashboard([createEvent(TODAY, { cardId: 'custom-Grandma' })], { customCards });
  expect(getRanking('Top cards')).toEqual(['Nonna: 1']);
});

test("a deleted card's taps stay under a readable name", async () => {
  await openDashboard([createEvent(TODAY, { cardId: 'custom-removed' })]);
  expect(getRanking('Top cards')).toEqual(['Deleted card: 1']);
});

test('pruning does not shorten a streak', async () => {
  await openDashboard(
    Array.from({ length: 400 }, (_, index) => createEvent(addLocalDays(TODAY, index - 399))),
  );
  expect(screen.getByLabelText('Current streak: 400')).toBeVisible();
});

test('a tap keeps its local date after travel across the date line', async () => {
  setClock(`${TODAY}T20:00`);
  await launchApp();
  await press('Yes');
  setTimeZone('Pacific/Auckland');
  await holdLock();
  await press('Progress Dashboard');
  expect(getControlNames(/: 1 tap$/)).toEqual(['Wed, Mar 10: 1 tap']);
});

test('with a full log, only the chunks of the range are read', async () => {
  const { storage } = await openDashboard(createFullLog(TODAY));
  const readDates = storage.readKeys
    .filter((key) => key.startsWith('usage/'))
    .map((key) => key.slice(-10));
  expect([...new Set(readDates)].sort()).toEqual(
    [-6, -5, -4, -3, -2, -1, 0].map((offset) => addLocalDays(TODAY, offset)),
  );
});

test('slow storage shows a loading state', async () => {
  const { storage } = await launchInParentMode();
  storage.latency = new Promise(() => undefined);
  await press('Progress Dashboard');
  expect(screen.getByLabelText('Counting taps')).toBeVisible();
});

test('an unreadable chunk shows an error instead of a low total', async () => {
  const { storage } = await openDashboard([createEvent('2027-03-01'), createEvent(TODAY)]);
  storage.shouldFailRead = (key) => key.endsWith('2027-03-01');
  await press('30 days');
  expect(screen.getByText("Couldn't load the activity")).toBeVisible();
});
