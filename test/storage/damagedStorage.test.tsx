import { screen } from '@testing-library/react-native';

import { CLEANUP_DELAY_MS } from '../../app/stores/lifecycle';
import { advanceTime } from '../clock';
import { createFakeServices } from '../fakes/services';
import { getBoardLabels, holdLock, launchApp, press, restartApp, typeText } from '../renderApp';
import { createCustomCard, createInstalledServices } from '../storedData';

const GRANDMA = createCustomCard('Grandma', { imageUri: 'grandma.jpg' });

function createFamilyServices() {
  return createInstalledServices({ pin: '4071', customCards: [GRANDMA], phrases: ['Hello there'] });
}

async function launchWithUnreadableKey(unreadableKey) {
  const services = createFamilyServices();
  services.storage.shouldFailRead = (key) => key === unreadableKey;
  return launchApp(services);
}

test('cards that failed to read are intact at the next launch, after other saves', async () => {
  const services = await launchWithUnreadableKey('cards');
  await press('Needs', 'Water', 'Back', 'Keyboard', 'Hello there');
  await advanceTime(CLEANUP_DELAY_MS);

  services.storage.shouldFailRead = () => false;
  await restartApp(services);
  await press('People');

  expect(getBoardLabels()[0]).toBe('Grandma');
  expect(services.photos.files.has('grandma.jpg')).toBe(true);
});

describe.each(['settings', 'cards'])('while "%s" is unreadable', (key) => {
  test('the board opens and speaks', async () => {
    const { speech } = await launchWithUnreadableKey(key);
    await press('Needs', 'Water');
    expect(speech.spokenTexts).toEqual(['Water']);
  });

  test('the lock leads to advice instead of parent mode', async () => {
    await launchWithUnreadableKey(key);
    await holdLock();
    expect(screen.getByText("Couldn't load your data")).toBeVisible();
  });
});

test('missing settings after a read error are not taken for a fresh install', async () => {
  const services = createFakeServices();
  services.storage.shouldFailRead = (key) => key === 'cards';
  await launchApp(services);
  expect(getBoardLabels()).toHaveLength(9);
});

test('unreadable phrases are not overwritten by a new phrase', async () => {
  const { storage } = await launchWithUnreadableKey('phrases');
  await press('Keyboard');
  await typeText('Type something to say', 'New phrase');
  await press('Save phrase');

  expect(screen.getByText("Couldn't save")).toBeVisible();
  expect(storage.getRecord('phrases')).toMatchObject([{ text: 'Hello there' }]);
});

test('one invalid card among many leaves the others', async () => {
  const services = createInstalledServices({ customCards: [{ id: 7, label: null }, GRANDMA] });
  await launchApp(services);
  await press('People');
  expect(getBoardLabels().slice(0, 2)).toEqual(['Grandma', 'Me']);
});

test('corrupt text is copied to a recovery key before the key is rewritten', async () => {
  const services = createFamilyServices();
  services.storage.values.set('cards', '{"version":1,"data":[{"id"');
  const { storage } = await launchApp(services);

  expect(storage.writes).toMatchObject([
    { key: expect.stringMatching(/^recovery\/cards\//), value: '{"version":1,"data":[{"id"' },
    { key: 'cards' },
  ]);
});

test('corrupt cards fall back to the seed cards', async () => {
  const services = createFamilyServices();
  services.storage.values.set('cards', 'not JSON');
  await launchApp(services);
  await press('Needs');
  expect(getBoardLabels()).toContain('Water');
});

test('corrupt text is left alone if the recovery copy cannot be written', async () => {
  const services = createFamilyServices();
  services.storage.values.set('cards', 'not JSON');
  services.storage.shouldFailWrite = (key) => key.startsWith('recovery/');
  const { storage } = await launchApp(services);
  expect(storage.values.get('cards')).toBe('not JSON');
});

test('one invalid setting keeps the PIN', async () => {
  const services = createInstalledServices({ pin: '4071', settings: { gridSize: 9 } });
  await launchApp(services);
  await holdLock();
  expect(screen.getByText('Enter parent PIN')).toBeVisible();
});

test('a record from a newer format version is never rewritten', async () => {
  const services = createFamilyServices();
  services.storage.values.set('cards', '{"version":2,"data":{}}');
  const { storage } = await launchApp(services);
  await advanceTime(CLEANUP_DELAY_MS);
  expect(storage.writes).toEqual([]);
});
