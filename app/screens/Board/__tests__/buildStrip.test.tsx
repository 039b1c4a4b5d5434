import { advanceTime } from '../../../../test/clock';
import { UTTERANCE_DURATION_MS } from '../../../../test/fakes/speech';
import {
  getControlNames,
  getLoggedEvents,
  holdLock,
  launchApp,
  press,
  queryControls,
} from '../../../../test/renderApp';
import { createCustomCard, createInstalledServices } from '../../../../test/storedData';

async function buildSentence(...labels) {
  const services = await launchApp(createInstalledServices({ settings: { buildMode: true } }));
  await press('Needs', ...labels);
  return services;
}

function getStripLabels() {
  return getControlNames(/remove from sentence/).map((name) => name.split(',')[0]);
}

test('the strip is absent while Build Mode is off', async () => {
  await launchApp();
  expect(queryControls('Speak')).toHaveLength(0);
});

test.each([
  ['I Want, remove from sentence', ['Water']],
  ['Remove last card', ['I Want']],
  ['Clear', []],
])('"%s" leaves %j', async (controlName, expectedLabels) => {
  await buildSentence('I Want', 'Water');
  await press(controlName);
  expect(getStripLabels()).toEqual(expectedLabels);
});

test('the 21st card gives a light buzz and no change', async () => {
  const { haptics } = await buildSentence(...Array(20).fill('Water'));
  await press('Help');

  expect(haptics.play).toHaveBeenLastCalledWith('limit');
  expect(getStripLabels()).toEqual(Array(20).fill('Water'));
});

test('a Quick Word speaks at once and leaves the strip as it is', async () => {
  const { speech } = await buildSentence('Water');
  await press('Stop');

  expect(speech.spokenTexts).toEqual(['Stop']);
  expect(getStripLabels()).toEqual(['Water']);
});

test('a sentence that a Quick Word interrupts stays in the strip', async () => {
  await buildSentence('Water', 'Speak', 'Stop');
  await advanceTime(UTTERANCE_DURATION_MS);
  expect(getStripLabels()).toEqual(['Water']);
});

test('a card added during the sentence stays in the strip', async () => {
  await buildSentence('I Want', 'Water', 'Speak', 'Water');
  await advanceTime(UTTERANCE_DURATION_MS);
  expect(getStripLabels()).toEqual(['Water']);
});

test('the strip is kept if speech fails', async () => {
  const { speech } = await buildSentence('Water');
  speech.behavior = 'reportError';
  await press('Speak');
  await advanceTime(UTTERANCE_DURATION_MS);
  expect(getStripLabels()).toEqual(['Water']);
});

test('Speak works again after speech failed', async () => {
  const { speech } = await buildSentence('Water');
  speech.behavior = 'throw';
  await press('Speak');
  speech.behavior = 'speak';
  await press('Speak');
  expect(speech.spokenTexts).toEqual(['Water']);
});

test('Speak pressed twice logs one sentence event', async () => {
  const services = await buildSentence('Water', 'Speak', 'Speak');
  expect(await getLoggedEvents(services)).toMatchObject([{ type: 'sentence' }]);
});

test('a sentence whose end is never reported is eventually cleared', async () => {
  const { speech } = await buildSentence('Water');
  speech.behavior = 'neverEnd';
  await press('Speak');
  await advanceTime(10_000);
  expect(getStripLabels()).toEqual([]);
});

test('a deleted card leaves the strip', async () => {
  const customCards = [createCustomCard('Grandma')];
  await launchApp(createInstalledServices({ settings: { buildMode: true }, customCards }));
  await press('People', 'Grandma', 'Mom', 'Back');
  await holdLock();
  await press(
    'Manage Cards',
    'People',
    'Edit Grandma',
    'Delete card',
    'Delete',
    'Back',
    'Exit parent mode',
  );
  expect(getStripLabels()).toEqual(['Mom']);
});
