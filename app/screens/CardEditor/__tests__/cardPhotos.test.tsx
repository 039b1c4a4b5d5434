import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import {
  getControl,
  holdLock,
  launchInParentMode,
  press,
  restartApp,
  typeText,
} from '../../../../test/renderApp';
import {
  createCustomCard,
  createInstalledServices,
  getStoredCard,
} from '../../../../test/storedData';
import { WRITE_RETRY_DELAY_MS } from '../../../persistence/writeQueue';
import { IDLE_TIMEOUT_MS } from '../../../stores/parentSessionStore';

async function choosePhoto(image, mimeType = 'image/jpeg') {
  const services = await launchInParentMode(['New card']);
  const { photos } = services;
  photos.pickResult = { status: 'picked', photo: photos.addCacheFile(image, mimeType) };
  await typeText('Label', 'Grandma');
  await press('Choose from library');
  return services;
}

function editPhotoCard() {
  const customCards = [createCustomCard('Grandma', { imageUri: 'old.jpg' })];
  return launchInParentMode(
    ['Manage Cards', 'People', 'Edit Grandma'],
    createInstalledServices({ customCards }),
  );
}

function pickAfterDelay(photos, delayMs) {
  const result = { status: 'picked', photo: photos.addCacheFile({ width: 800, height: 600 }) };
  photos.pickResult = new Promise((resolve) => setTimeout(() => resolve(result), delayMs));
}

test.each([
  [4032, 3024, 512, 384],
  [3024, 4032, 384, 512],
  [300, 200, 300, 200],
])('%i×%i is stored as %i×%i', async (width, height, expectedWidth, expectedHeight) => {
  const { photos } = await choosePhoto({ width, height });
  expect([...photos.files.values()]).toMatchObject([
    { width: expectedWidth, height: expectedHeight },
  ]);
});

test('HEIC is stored as JPEG at quality 0.7', async () => {
  const { photos } = await choosePhoto({ width: 300, height: 200 }, 'image/heic');
  expect([...photos.files]).toMatchObject([
    [expect.stringMatching(/\.jpg$/), { format: 'jpeg', quality: 0.7 }],
  ]);
});

test.each(['image/png', 'image/webp', 'image/gif'])('%s is stored as PNG', async (mimeType) => {
  const { photos } = await choosePhoto({ width: 300, height: 200 }, mimeType);
  expect([...photos.files]).toMatchObject([[expect.stringMatching(/\.png$/), { format: 'png' }]]);
});

test('an import leaves no cache files', async () => {
  const { photos } = await choosePhoto({ width: 800, height: 600 });
  expect(photos.cacheFiles.size).toBe(0);
});

test('an unreadable file is explained, with the form intact', async () => {
  await choosePhoto(null);
  expect(screen.getByText("Couldn't read that photo")).toBeVisible();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Grandma');
});

test('a full disk is explained', async () => {
  const { photos } = await launchInParentMode(['New card']);
  photos.isDiskFull = true;
  await press('Take photo');
  expect(screen.getByText("Couldn't save that photo")).toBeVisible();
});

test.each([
  ['Take photo', 'unavailable', "Couldn't open the camera"],
  ['Choose from library', 'denied', "Tapfinch can't use your photos"],
])('"%s" with the result "%s" shows "%s"', async (controlName, status, expectedText) => {
  const { photos } = await launchInParentMode(['New card']);
  photos.pickResult = { status };
  await press(controlName);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a canceled picker keeps the current photo', async () => {
  const { photos, storage } = await editPhotoCard();
  photos.pickResult = { status: 'canceled' };
  await press('Take photo', 'Save');
  expect(getStoredCard(storage, 'Grandma').imageUri).toBe('old.jpg');
});

test('Save is disabled while a photo is being added', async () => {
  const { photos } = await launchInParentMode(['New card']);
  pickAfterDelay(photos, 1_000);
  await press('Take photo');

  expect(screen.getByLabelText('Adding photo…')).toBeVisible();
  expect(getControl('Save')).toBeDisabled();
});

test('replacing a photo deletes the old file', async () => {
  const { photos, storage } = await editPhotoCard();
  await press('Take photo', 'Save');
  expect([...photos.files.keys()]).toEqual([getStoredCard(storage, 'Grandma').imageUri]);
  expect(photos.files.has('old.jpg')).toBe(false);
});

test('removing a photo deletes its file on Save', async () => {
  const { photos } = await editPhotoCard();
  await press('Remove photo', 'Save');
  expect(photos.files.size).toBe(0);
});

test('discarding a replacement keeps only the old file', async () => {
  const { photos } = await editPhotoCard();
  await press('Take photo', 'Take photo', 'Back', 'Discard');
  expect([...photos.files.keys()]).toEqual(['old.jpg']);
});

test("the old photo is still there if the record's write fails", async () => {
  const { photos, storage } = await editPhotoCard();
  storage.shouldFailWrite = (key) => key === 'cards';
  await press('Take photo', 'Save');
  await advanceTime(2 * WRITE_RETRY_DELAY_MS);

  expect(getStoredCard(storage, 'Grandma').imageUri).toBe('old.jpg');
  expect(photos.files.has('old.jpg')).toBe(true);
});

test('a photo that arrives after its draft was discarded is deleted', async () => {
  const { photos } = await launchInParentMode(['New card']);
  pickAfterDelay(photos, 1_000);
  await press('Take photo', 'Back', 'Discard');
  await advanceTime(1_000);
  expect(photos.files.size).toBe(0);
});

test('a photo that arrives after auto-lock joins the draft', async () => {
  const { photos } = await launchInParentMode(['New card']);
  pickAfterDelay(photos, IDLE_TIMEOUT_MS + 1_000);
  await press('Take photo');
  await advanceTime(IDLE_TIMEOUT_MS + 1_000);
  await holdLock();
  expect(getControl('Remove photo')).toBeVisible();
});

test('a photo taken while the app was killed joins the draft', async () => {
  const services = await launchInParentMode(['New card']);
  const { photos } = services;
  photos.pickResult = new Promise(() => undefined);
  await press('Take photo');

  photos.pendingPhoto = photos.addCacheFile({ width: 800, height: 600 });
  await restartApp(services);
  await holdLock();

  expect(getControl('Remove photo')).toBeVisible();
});
