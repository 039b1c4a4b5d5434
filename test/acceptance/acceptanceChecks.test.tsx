import { screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { addLocalDays } from '../../app/domain/localDate';
import { advanceTime, TODAY } from '../clock';
import { createFakeServices } from '../fakes/services';
import { UTTERANCE_DURATION_MS } from '../fakes/speech';
import {
  getBoardLabels,
  getControl,
  getControlNames,
  getImageUris,
  getLoggedEvents,
  holdLock,
  launchApp,
  launchInParentMode,
  press,
  queryControls,
  typeText,
} from '../renderApp';
import {
  createCustomCard,
  createEvent,
  createInstalledServices,
  createScheduleItem,
  getStoredCard,
  storeEvents,
} from '../storedData';

async function createServicesWithActivity(dayOffsets) {
  const services = createInstalledServices();
  await storeEvents(
    services.storage,
    dayOffsets.map((offset) => createEvent(addLocalDays(TODAY, offset))),
  );
  return services;
}

test('acceptance check 1: a fresh install has 9 category tiles, 5 Quick Words and 129 cards', async () => {
  await launchApp(createFakeServices());
  await typeText('Set parent PIN', '4071');
  await typeText('Enter it again', '4071');
  await press('Save PIN and start');

  expect(getBoardLabels()).toHaveLength(9);
  expect(within(screen.getByLabelText('Quick Words')).getAllByRole('button')).toHaveLength(5);

  await holdLock();
  await press(...'4071', 'Manage Cards');
  const listedCards = screen
    .UNSAFE_getByType(FlatList)
    .props.data.flatMap(({ item }) => item ?? []);
  const quickWords = listedCards.filter(({ categoryId }) => categoryId === 'quick-words');
  expect(screen.getByLabelText('Search 129 cards')).toBeVisible();
  expect([listedCards.length - quickWords.length, quickWords.length]).toEqual([129, 5]);
});

test('acceptance check 2: tapping Water speaks it, pulses, and counts one tap', async () => {
  const { speech, haptics } = await launchApp();
  await press('Needs', 'Water');

  expect(speech.spokenTexts).toEqual(['Water']);
  expect(haptics.play.mock.calls).toEqual([['tap']]);

  await press('Back');
  await holdLock();
  await press('Progress Dashboard');
  expect(screen.getByLabelText('Taps today: 1')).toBeVisible();
});

test('acceptance check 3: Build Mode speaks and logs one sentence', async () => {
  const services = await launchApp(createInstalledServices({ settings: { buildMode: true } }));
  await press('Social', 'Hello', 'Back', 'People', 'Teacher', 'Back', 'Actions', 'Play');
  expect(services.speech.spokenTexts).toEqual([]);

  await press('Speak');
  await advanceTime(UTTERANCE_DURATION_MS);

  expect(services.speech.spokenTexts).toEqual(['Hello Teacher Play']);
  expect(queryControls(/remove from sentence/)).toHaveLength(0);
  expect(await getLoggedEvents(services)).toMatchObject([
    { type: 'sentence', wordCount: 3, cardIds: ['seed-hello', 'seed-teacher', 'seed-play'] },
  ]);
});

test('acceptance check 4: grid size 2 shows 4 cards per page', async () => {
  await launchApp(createInstalledServices({ settings: { gridSize: 2 } }));
  await press('Feelings');
  expect(getBoardLabels()).toEqual(['Happy', 'Sad', 'Angry', 'Scared']);

  await press('Next page');
  expect(getBoardLabels()).toEqual(['Tired', 'Sick', 'Excited', 'Calm']);
  expect(screen.getByLabelText('Page 2 of 4')).toBeVisible();
});

test('acceptance check 5: a custom photo card appears on its board and speaks', async () => {
  const { speech, photos } = await launchInParentMode(['New card', 'Choose from library']);
  await typeText('Label', 'Grandma');
  await press('People', 'Save', 'Exit parent mode', 'People', 'Next page', 'Grandma');

  const [fileName] = photos.files.keys();
  expect(getImageUris(getControl('Grandma'))).toEqual([photos.getPhotoUri(fileName)]);
  expect(speech.spokenTexts).toEqual(['Grandma']);
});

test('acceptance check 6: a denied camera explains itself and the card saves with a symbol', async () => {
  const { photos, system, storage } = await launchInParentMode(['New card']);
  photos.pickResult = { status: 'denied' };

  await press('Take photo');
  expect(screen.getByText("Tapfinch can't use the camera")).toBeVisible();
  await press('Open Settings');
  expect(system.openSettings).toHaveBeenCalledTimes(1);

  await typeText('Label', 'Grandma');
  await press('Grandma symbol', 'Save');
  expect(getStoredCard(storage, 'Grandma')).toMatchObject({ symbol: 'grandma', imageUri: null });
});

test('acceptance check 7: 5 wrong PINs disable the pad for 60 s', async () => {
  await launchApp(createInstalledServices({ pin: '4071' }));
  await holdLock();
  await press(...'9999'.repeat(5));

  await advanceTime(59_000);
  expect(getControl('4')).toBeDisabled();

  await advanceTime(1_000);
  await press(...'4071');
  expect(screen.getByText('Parent Settings')).toBeVisible();
});

test("acceptance check 8: a streak of 3 days ending yesterday becomes 4 with today's tap", async () => {
  await launchInParentMode(['Progress Dashboard'], await createServicesWithActivity([-3, -2, -1]));
  expect(screen.getByLabelText('Current streak: 3')).toBeVisible();

  await press('Back', 'Exit parent mode', 'More');
  await holdLock();
  await press('Progress Dashboard');
  expect(screen.getByLabelText('Current streak: 4')).toBeVisible();
});

test('acceptance check 9: planned items appear in their sections and can be ticked', async () => {
  await launchInParentMode(['Schedule Editor', /^Add item, Morning/, 'Wake Up', 'Add 1 item']);
  await press(/^Add item, Afternoon/, 'Places', 'School', 'Add 1 item');
  await press('Back', 'Exit parent mode', 'Schedule');

  expect(within(screen.getByTestId('section-morning')).getByText('Wake Up')).toBeVisible();
  expect(within(screen.getByTestId('section-afternoon')).getByText('School')).toBeVisible();

  await press('Done: Wake Up', 'Done: School');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('acceptance check 10: sharing opens the share sheet with totals, streak and top cards', async () => {
  const services = await createServicesWithActivity([-6, -5, -4, -3, -2, -1, 0]);
  await launchInParentMode(['Progress Dashboard', 'Share report', 'Share'], services);

  const [[, text]] = services.sharing.shareTextFile.mock.calls;
  expect(text.split('\n')).toEqual(
    expect.arrayContaining(['Taps: 7', 'Current streak: 7 days', '1. Water: 7']),
  );
});

// e2e/screenStates.e2e.ts repeats this check in Chromium, for every state of every screen.
test('acceptance check 11: every screen works without a network call or an error', async () => {
  const networkCall = jest.fn();
  Object.assign(global, {
    fetch: networkCall,
    XMLHttpRequest: networkCall,
    WebSocket: networkCall,
  });
  const consoleError = jest.spyOn(console, 'error');

  await launchApp(createFakeServices());
  await press(
    'Skip for now',
    'Needs',
    'Water',
    'Back',
    'Calm Down',
    'Back',
    'Schedule',
    'Back',
    'Keyboard',
    'Back',
  );
  await holdLock();
  await press(
    'Manage Cards',
    'Reorder: Feelings',
    'Back',
    'New card',
    'Pick a symbol',
    'Back',
    'Back',
    'Back',
  );
  await press(
    'Schedule Editor',
    /^Add item, Evening/,
    'Back',
    'Back',
    'Progress Dashboard',
    'Share report',
    'Back',
    'Back',
  );
  await press(
    'Saved Phrases',
    'Back',
    'Voice',
    'Back',
    'Getting started',
    'Back',
    'Privacy and credits',
    'Back',
    'Set a PIN',
  );
  await typeText('New PIN', '4071');
  await typeText('Enter it again', '4071');
  await press('Save PIN', 'Exit parent mode');
  await holdLock();
  await press('Forgot PIN?');

  expect(networkCall).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
});

test('acceptance check 12: deleting a scheduled card keeps the label and removes the file', async () => {
  const card = createCustomCard('Grandma', { imageUri: 'grandma.jpg' });
  const services = createInstalledServices({
    customCards: [card],
    schedules: { [TODAY]: [createScheduleItem('Grandma', 'morning', { cardId: card.id })] },
  });
  await launchInParentMode(
    ['Manage Cards', 'People', 'Edit Grandma', 'Delete card', 'Delete'],
    services,
  );
  await press('Back', 'Exit parent mode', 'Schedule');

  expect(getControlNames(/Grandma/)).toEqual(['Grandma', 'Done: Grandma']);
  expect(getImageUris(getControl('Grandma'))).toEqual([]);
  expect(services.photos.files.size).toBe(0);
});
