import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, TODAY } from '../../../../test/clock';
import { UTTERANCE_DURATION_MS } from '../../../../test/fakes/speech';
import {
  completeGesture,
  failGesture,
  getBoardLabels,
  getControl,
  getImageUris,
  getLoggedEvents,
  launchApp,
  launchInParentMode,
  press,
  restartApp,
  typeText,
} from '../../../../test/renderApp';
import { createCustomCard, createInstalledServices } from '../../../../test/storedData';
import { computeCardLayout } from '../../../components/cardLayout';
import { SEED_CARDS } from '../../../domain/seed';
import { CLEANUP_DELAY_MS } from '../../../stores/lifecycle';

// Each render of a card calls `computeCardLayout` once, so the spy counts card renders.
jest.mock('../../../components/cardLayout', () => ({
  computeCardLayout: jest.fn(
    jest.requireActual('../../../components/cardLayout').computeCardLayout,
  ),
}));

function swipe(translationX) {
  return completeGesture(screen.getByTestId('board-grid'), { translationX });
}

test('every seed card speaks its label', async () => {
  const { speech } = await launchApp(createInstalledServices({ settings: { gridSize: 4 } }));
  for (const categoryName of getBoardLabels()) {
    await press(categoryName);
    await press(...getBoardLabels(), 'Back');
  }
  await press('More', 'All Done', 'Stop', 'Yes', 'No');

  expect(speech.spokenTexts).toHaveLength(134);
  expect(speech.spokenTexts).toEqual(SEED_CARDS.map(({ label }) => label));
});

test('a card speaks its spoken text instead of its label', async () => {
  const customCards = [createCustomCard('Nonna', { speakText: 'I want Nonna' })];
  const { speech } = await launchApp(createInstalledServices({ customCards }));
  await press('People', 'Nonna');
  expect(speech.spokenTexts).toEqual(['I want Nonna']);
});

test('a card is marked only while it is spoken', async () => {
  await launchApp();
  await press('Needs', 'Water');
  expect(within(getControl('Water')).getByTestId('speaking-outline')).toBeVisible();

  await advanceTime(UTTERANCE_DURATION_MS);
  expect(screen.queryByTestId('speaking-outline')).toBeNull();
});

test('a tap re-renders no other card', async () => {
  await launchApp();
  await press('Needs', 'Help');
  computeCardLayout.mockClear();

  await press('Water');
  await advanceTime(CLEANUP_DELAY_MS);

  expect(computeCardLayout.mock.calls.filter(([label]) => label !== 'Water')).toEqual([]);
});

test('a screen reader can activate a card', async () => {
  const { speech } = await launchApp();
  await press('Needs');
  fireEvent(getControl('Water'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(speech.spokenTexts).toEqual(['Water']);
});

test('a press that fails as a gesture speaks nothing', async () => {
  const { speech } = await launchApp();
  await press('Needs');
  failGesture(getControl('Water'));
  expect(speech.spokenTexts).toEqual([]);
});

test('haptics that are off do not pulse', async () => {
  const { haptics } = await launchApp(createInstalledServices({ settings: { haptics: false } }));
  await press('More');
  expect(haptics.play).not.toHaveBeenCalled();
});

test('a Quick Word is logged as a quick event', async () => {
  const services = await launchApp();
  await press('Stop');
  expect(await getLoggedEvents(services)).toMatchObject([
    { type: 'quick', cardId: 'seed-stop', localDate: TODAY },
  ]);
});

test.each(['Needs', 'Calm Down', 'Schedule', 'Keyboard', 'Parent settings'])(
  'the same Quick Words bar stays mounted after opening %s',
  async (controlName) => {
    await launchApp(createInstalledServices({ pin: '4071' }));
    const bar = screen.getByLabelText('Quick Words');
    await press(controlName);
    expect(screen.getByLabelText('Quick Words') === bar).toBe(true);
  },
);

test('a swipe to the left shows the next page', async () => {
  await launchApp();
  await press('Feelings');
  await swipe(-120);
  expect(getBoardLabels()).toEqual(['Worried', 'Frustrated', 'Silly', 'Bored']);
});

test('a swipe past the first page stays on it', async () => {
  await launchApp();
  await press('Feelings');
  await swipe(120);
  expect(screen.getByLabelText('Page 1 of 2')).toBeVisible();
});

test('a category always opens on its first page', async () => {
  await launchApp();
  await press('Feelings', 'Next page', 'Back', 'Needs');
  expect(getBoardLabels()[0]).toBe('I Want');
});

test('Back returns to the Home page that the category is on', async () => {
  await launchApp(createInstalledServices({ settings: { gridSize: 2 } }));
  await press('Next page', 'People', 'Back');
  expect(getBoardLabels()).toContain('People');
});

test('a card whose photo file is missing shows its symbol', async () => {
  const customCards = [createCustomCard('Grandma', { imageUri: 'a.jpg', symbol: 'grandma' })];
  await launchApp(createInstalledServices({ customCards }));
  await press('People');

  const photo = getControl('Grandma').findByProps({ recyclingKey: 'a.jpg' });
  act(() => photo.props.onError());

  expect(getControl('Grandma').findAllByProps({ recyclingKey: 'a.jpg' })).toHaveLength(0);
  expect(getControl('Grandma').findByProps({ name: 'grandma' })).toBeDefined();
});

test('photos still show after the document directory changes', async () => {
  const services = await launchInParentMode(['New card', 'Take photo']);
  await typeText('Label', 'Grandma');
  await press('Save');

  services.photos.documentDirectory = 'file:///container-2/photos/';
  await restartApp(services);
  await press('People', 'Next page');

  const [fileName] = services.photos.files.keys();
  expect(getImageUris(getControl('Grandma'))).toEqual([`file:///container-2/photos/${fileName}`]);
});

test.each([
  ['émile', 'É'],
  ['👨‍👩‍👧 Family', '👨‍👩‍👧'],
])('the card "%s" without a picture shows %s', async (label, firstCharacter) => {
  await launchApp(createInstalledServices({ customCards: [createCustomCard(label)] }));
  await press('People');
  expect(screen.getByText(firstCharacter, { includeHiddenElements: true })).toBeOnTheScreen();
});
