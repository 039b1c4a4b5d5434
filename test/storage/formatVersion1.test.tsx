import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import storedValues from '../fixtures/formatVersion1.json';
import {
  getBoardLabels,
  getControl,
  getControlNames,
  getImageUris,
  holdLock,
  launchApp,
  press,
} from '../renderApp';

// Every later release must pass these tests with this fixture unchanged.

const FIXTURE_PIN = '7316';

function launchWithFixture() {
  const services = createFakeServices();
  services.storage.values = new Map(Object.entries(storedValues));
  return launchApp(services);
}

async function openParentMode() {
  const services = await launchWithFixture();
  await holdLock();
  await press(...FIXTURE_PIN);
  return services;
}

test('no record is treated as corrupt', async () => {
  const { storage } = await openParentMode();
  await press('Save', 'Progress Dashboard');

  const recordKeys = Object.keys(storedValues).filter(
    (key) => !/^(activeDate|recovery)\//.test(key),
  );
  expect(storage.readKeys).toEqual(expect.arrayContaining(recordKeys));
  expect(storage.getKeys('recovery/')).toEqual(['recovery/phrases/1804000000000']);
});

test('edited, hidden and reordered seed cards open', async () => {
  await launchWithFixture();
  await press('Feelings');
  expect(getBoardLabels().slice(0, 3)).toEqual(['Glad', 'Scared', 'Angry']);
});

test('a custom card opens with its photo', async () => {
  await launchWithFixture();
  await press('People');
  expect(getImageUris(getControl('Zoë 🌻'))).toEqual([
    expect.stringContaining('c4e2f7a1-58b3-4d69-b0a7-913d5f6e8c20.jpg'),
  ]);
});

test('the spoken text and the voice settings open', async () => {
  const { speech } = await launchWithFixture();
  await press('People', 'Zoë 🌻');
  expect(speech.utterances).toMatchObject([
    { text: 'I want Zoë', rate: 0.8, voiceId: 'voice.daniel' },
  ]);
});

test('the failure count and the lockout open', async () => {
  await launchWithFixture();
  await holdLock();
  await press(...'0000');
  expect(screen.getByText('Wrong PIN. 2 tries left.')).toBeVisible();

  await press('Forgot PIN?');
  expect(screen.getByText('Try again in 30 seconds')).toBeVisible();
});

test('the schedule opens', async () => {
  await launchWithFixture();
  await press('Schedule');
  expect(getControlNames(/^Done: /)).toEqual(['Done: Wake Up', 'Done: Zoë 🌻', 'Done: Story time']);
  expect(getControl('Done: Wake Up')).toBeChecked();
});

test('the saved phrases open', async () => {
  const { storage } = await launchWithFixture();
  await press('Keyboard', 'Can I play too?');
  expect(storage.getRecord('phrases')).toMatchObject([{ useCount: 5 }]);
});

test('the PIN and the draft open', async () => {
  await openParentMode();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Library');
});

test('every type of usage event and the streak open', async () => {
  await openParentMode();
  await press('Save', 'Progress Dashboard');
  expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual(
    expect.arrayContaining([
      'Current streak: 2',
      'Water: 1',
      'Quick Words: 1',
      'Sentences built: 1, 2 cards on average',
      'Typed messages: 1',
      'Saved phrases spoken: 1',
      'Calm sessions: 1',
    ]),
  );
});
