import { fillField, getControl, holdLock, openPreview, press } from '../support/preview';
import { fromBoard, fromSettings, simulateKeyboard, type ScreenState } from './screenState';

const BUILD_MODE = ['Build Mode', 'Exit parent mode'];
const MESSAGE_FIELD = 'Type something to say';

export const BOARD_STATES: ScreenState[] = [
  { name: 'home', isPrimary: true, expectedText: 'Feelings', open: fromBoard([]) },
  {
    name: 'home-first-visit',
    expectedText: /Hold for 2 seconds/,
    open: fromBoard(['Skip for now'], ''),
  },
  {
    name: 'home-lock-held',
    expectedText: 'Feelings',
    async open(page) {
      await openPreview(page);
      await getControl(page, 'Parent settings').hover();
      await page.mouse.down();
      await page.waitForTimeout(400);
    },
  },
  {
    name: 'category',
    isPrimary: true,
    expectedText: 'Toilet',
    open: fromBoard(['Needs', 'Water']),
  },
  { name: 'category-last-page', expectedText: 'Bored', open: fromBoard(['Feelings', 'Next page']) },
  {
    name: 'category-photos',
    expectedText: '3 / 8',
    open: fromBoard(['People', 'Next page', 'Next page'], 'scenario=maxRecords'),
  },
  {
    name: 'category-empty',
    isPrimary: true,
    expectedText: 'No cards yet',
    open: fromSettings(['Manage Cards', 'Hide all: Feelings', 'Back', ...BUILD_MODE, 'Feelings']),
  },
  {
    name: 'build-mode',
    isPrimary: true,
    expectedText: 'Look',
    open: fromSettings([
      ...BUILD_MODE,
      'Social',
      'Hello',
      'Back',
      'People',
      'Teacher',
      'Back',
      'Actions',
      'Play',
    ]),
  },
  {
    name: 'speech-failure',
    expectedText: 'Speech unavailable',
    open: fromBoard(['Needs', 'Water'], 'scenario=sample&failures=speech'),
  },
  {
    name: 'save-failure',
    expectedText: "Couldn't save",
    open: fromBoard(['Needs', 'Water'], 'scenario=sample&failures=storageWrite'),
  },
  {
    name: 'load-error',
    isPrimary: true,
    expectedText: "Couldn't load your data",
    async open(page) {
      await openPreview(page, 'failures=storageRead');
      await holdLock(page);
    },
  },
  {
    name: 'crash',
    isPrimary: true,
    logsError: true,
    expectedText: 'Something went wrong',
    async open(page) {
      await openPreview(page, 'scenario=maxRecords');
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('Simulated render error.');
        };
      });
      await press(page, 'People', 'Next page');
    },
  },
];

export const TOOL_STATES: ScreenState[] = [
  { name: 'calm-inhale', expectedText: 'Breathe in', open: fromBoard(['Calm Down']) },
  { name: 'calm-hold', expectedText: 'Hold', open: fromBoard(['Calm Down']) },
  {
    name: 'calm-exhale',
    isPrimary: true,
    expectedText: 'Breathe out',
    open: fromBoard(['Calm Down']),
  },
  {
    name: 'calm-finished',
    expectedText: 'Again',
    async open(page) {
      await fromBoard(['Calm Down'])(page);
      await page.getByRole('button', { name: 'Stop' }).first().click();
    },
  },
  { name: 'schedule', isPrimary: true, expectedText: 'Playground', open: fromBoard(['Schedule']) },
  {
    name: 'schedule-empty',
    expectedText: 'Nothing planned today',
    open: fromBoard(['Skip for now', 'Schedule'], ''),
  },
  {
    name: 'schedule-finished',
    expectedText: 'All done for today',
    open: fromBoard([
      'Schedule',
      'Done: Playground',
      'Done: Dinner',
      'Done: Bath',
      'Done: Bedtime',
    ]),
  },
  {
    name: 'schedule-unreadable',
    expectedText: "Couldn't load today's plan",
    open: fromBoard(['Schedule'], 'failures=storageRead'),
  },
  {
    name: 'keyboard',
    isPrimary: true,
    expectedText: '34 / 200',
    async open(page) {
      await fromBoard(['Keyboard'])(page);
      await fillField(page, MESSAGE_FIELD, 'Can we go to the park after lunch?');
    },
  },
  {
    name: 'keyboard-empty',
    expectedText: 'No saved phrases yet',
    open: fromBoard(['Skip for now', 'Keyboard'], ''),
  },
  {
    name: 'keyboard-open',
    expectedText: '14 / 200',
    async open(page) {
      await fromBoard(['Keyboard'])(page);
      await fillField(page, MESSAGE_FIELD, 'I want to play');
      await simulateKeyboard(page);
    },
  },
  {
    name: 'keyboard-too-long',
    expectedText: 'Keep it to 200 characters.',
    async open(page) {
      await fromBoard(['Keyboard'])(page);
      await fillField(page, MESSAGE_FIELD, 'This is a long story. '.repeat(10));
    },
  },
  {
    name: 'keyboard-already-saved',
    expectedText: 'Already saved',
    async open(page) {
      await fromBoard(['Keyboard'])(page);
      await fillField(page, MESSAGE_FIELD, 'can i play too?');
      await press(page, 'Save phrase');
    },
  },
  {
    name: 'keyboard-phrase-limit',
    expectedText: /100 phrases is the limit/,
    async open(page) {
      await fromBoard(['Keyboard'], 'scenario=maxRecords')(page);
      await fillField(page, MESSAGE_FIELD, 'One more');
      await press(page, 'Save phrase');
    },
  },
];
