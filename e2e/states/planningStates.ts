import { enterParentMode, fillField, holdLock, openPreview, press } from '../support/preview';
import { fromBoard, fromSettings, stallStorageReads, type ScreenState } from './screenState';

const EDITOR = 'Schedule Editor';
const DASHBOARD = 'Progress Dashboard';
const ADD_MORNING_ITEM = /^Add item, Morning/;
const TEN_DAYS_MS = 10 * 86_400_000;

export const PLANNING_STATES: ScreenState[] = [
  {
    name: 'schedule-editor',
    isPrimary: true,
    expectedText: 'Wake Up',
    open: fromSettings([EDITOR]),
  },
  {
    name: 'schedule-editor-empty',
    expectedText: 'Tomorrow',
    open: fromSettings([EDITOR, 'Next day']),
  },
  {
    name: 'schedule-editor-date',
    expectedText: 'Choose a day',
    open: fromSettings([EDITOR, 'Today']),
  },
  {
    name: 'schedule-editor-undo',
    expectedText: 'Removed Breakfast',
    open: fromSettings([EDITOR, 'Remove Breakfast']),
  },
  {
    name: 'schedule-editor-copy',
    expectedText: /already has 7 items/,
    open: fromSettings([EDITOR, 'Copy to next day', 'Previous day', 'Copy to next day']),
  },
  {
    name: 'schedule-editor-full',
    expectedText: 'Morning is full',
    async open(page) {
      await fromSettings([EDITOR], 'scenario=maxRecords')(page);
      await page
        .getByLabel(/^Remove /)
        .nth(89)
        .waitFor();
      await page.getByText('Morning is full').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'schedule-editor-copy-over-limit',
    expectedText: /can only be replaced/,
    open: fromSettings([EDITOR, 'Previous day', 'Copy to next day'], 'scenario=maxRecords'),
  },
  {
    name: 'schedule-picker',
    isPrimary: true,
    expectedText: 'Add 2 items',
    open: fromSettings([EDITOR, ADD_MORNING_ITEM, 'Get Dressed', 'Brush Teeth']),
  },
  {
    name: 'schedule-picker-typed',
    expectedText: 'Use "Bus"',
    async open(page) {
      await fromSettings([EDITOR, ADD_MORNING_ITEM])(page);
      await fillField(page, /^Search/, 'Bus');
    },
  },
  {
    name: 'saved-phrases',
    isPrimary: true,
    expectedText: '3 of 100 saved',
    open: fromSettings(['Saved Phrases']),
  },
  {
    name: 'saved-phrases-delete',
    expectedText: 'Delete this phrase?',
    open: fromSettings(['Saved Phrases', 'Delete Can I play too?']),
  },
  { name: 'progress', isPrimary: true, expectedText: 'Top cards', open: fromSettings([DASHBOARD]) },
  {
    name: 'progress-30-days',
    isPrimary: true,
    expectedText: 'In these 30 days',
    open: fromSettings([DASHBOARD, '30 days']),
  },
  {
    name: 'progress-details',
    isPrimary: true,
    expectedText: 'Sentences built',
    async open(page) {
      await fromSettings([DASHBOARD])(page);
      await page.getByText('Sentences built').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'progress-empty',
    expectedText: 'No activity yet',
    async open(page) {
      await fromBoard(['Skip for now'], '')(page);
      await holdLock(page);
      await press(page, DASHBOARD);
    },
  },
  {
    name: 'progress-empty-range',
    expectedText: 'Nothing in the last 7 days',
    async open(page) {
      await openPreview(page);
      await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + TEN_DAYS_MS);
      await enterParentMode(page);
      await press(page, DASHBOARD);
    },
  },
  {
    name: 'progress-loading',
    expectedText: 'Counting taps',
    async open(page) {
      await fromSettings([])(page);
      await stallStorageReads(page);
      await press(page, DASHBOARD);
    },
  },
  {
    name: 'report',
    isPrimary: true,
    expectedText: /Tapfinch progress report/,
    open: fromSettings([DASHBOARD, 'Share report']),
  },
  {
    name: 'report-sharing-unavailable',
    expectedText: /Sharing isn't available/,
    open: fromSettings([DASHBOARD, 'Share report', 'Share'], 'scenario=sample&failures=sharing'),
  },
];
