import * as fc from 'fast-check';

import { toLocalDate } from '../../app/domain/localDate';
import { getRangeStart, summarizeProgress } from '../../app/domain/progress';
import { SEED_CARDS, SEED_CATEGORIES } from '../../app/domain/seed';
import { createRecordStorage } from '../../app/persistence/recordStorage';
import { createUsageLog } from '../../app/persistence/usageLog';
import { setTimeZone } from '../clock';
import { FakeStorage } from '../fakes/storage';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
/** The following 40 days hold a daylight-saving change in New York, London and Lord Howe. */
const START_MS = Date.parse('2027-03-01T00:00Z');

const histories = fc.record({
  dayCount: fc.constantFrom(7, 30),
  idleHours: fc.nat(60),
  steps: fc.array(
    fc.record({
      elapsedHours: fc.nat(40),
      type: fc.constantFrom('card', 'quick', 'sentence', 'typed', 'phrase', 'calm'),
      card: fc.constantFrom(...SEED_CARDS.slice(10, 18)),
    }),
    { maxLength: 60, size: 'max' },
  ),
});

/** The reference: days since the epoch in `timeZone`, without date-fns or the process time zone. */
function getDayNumber(timeZone) {
  return Date.parse(new Date().toLocaleDateString('en-CA', { timeZone })) / DAY_MS;
}

function countConsecutiveDays(activeDays, lastDay) {
  let dayCount = 0;
  while (activeDays.includes(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}

async function replayHistory({ dayCount, idleHours, steps }, timeZone) {
  jest.setSystemTime(START_MS);
  const usageLog = createUsageLog(createRecordStorage(new FakeStorage(), jest.fn()));
  const referenceEvents = steps.map(({ elapsedHours, type, card }) => {
    jest.setSystemTime(Date.now() + elapsedHours * HOUR_MS);
    if (type === 'card' || type === 'quick')
      usageLog.record({ type, cardId: card.id, categoryId: card.categoryId });
    else usageLog.record({ type, cardIds: type === 'sentence' ? [card.id] : [] });
    return { type, card, day: getDayNumber(timeZone) };
  });

  jest.setSystemTime(Date.now() + idleHours * HOUR_MS);
  const today = toLocalDate(new Date());
  const summary = summarizeProgress({
    today,
    dayCount,
    events: await usageLog.readEvents(getRangeStart(today, dayCount), today),
    activeDates: await usageLog.readActiveDates(),
    cards: SEED_CARDS,
    categories: SEED_CATEGORIES,
  });
  return { summary, referenceEvents, lastDay: getDayNumber(timeZone) };
}

describe.each(['America/New_York', 'Europe/London', 'Australia/Lord_Howe'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('streaks equal the reference', () =>
    fc.assert(
      fc.asyncProperty(histories, async (history) => {
        const { summary, referenceEvents, lastDay } = await replayHistory(history, timeZone);
        const activeDays = referenceEvents
          .filter(({ type }) => type !== 'calm')
          .map(({ day }) => day);
        expect(summary).toMatchObject({
          currentStreak: countConsecutiveDays(
            activeDays,
            activeDays.includes(lastDay) ? lastDay : lastDay - 1,
          ),
          longestStreak: Math.max(
            0,
            ...activeDays.map((day) => countConsecutiveDays(activeDays, day)),
          ),
        });
      }),
      { numRuns: 40 },
    ));

  test('totals equal the reference', () =>
    fc.assert(
      fc.asyncProperty(histories, async (history) => {
        const { summary, referenceEvents, lastDay } = await replayHistory(history, timeZone);
        const firstDay = lastDay - history.dayCount + 1;
        const getEvents = (...types) =>
          referenceEvents.filter(({ day, type }) => day >= firstDay && types.includes(type));
        const taps = getEvents('card', 'quick');
        const sumCounts = (totals) => totals.reduce((sum, { count }) => sum + count, 0);

        expect(summary).toMatchObject({
          tapCount: taps.length,
          days: Array.from({ length: history.dayCount }, (_, index) => ({
            tapCount: taps.filter(({ day }) => day === firstDay + index).length,
          })),
          sentenceCount: getEvents('sentence').length,
          typedCount: getEvents('typed').length,
          phraseCount: getEvents('phrase').length,
          calmCount: getEvents('calm').length,
          distinctCardCount: new Set(getEvents('card', 'quick', 'sentence').map(({ card }) => card))
            .size,
        });
        expect([summary.topCards, summary.categoryTotals].map(sumCounts)).toEqual([
          taps.length,
          taps.length,
        ]);
      }),
      { numRuns: 40 },
    ));
});
