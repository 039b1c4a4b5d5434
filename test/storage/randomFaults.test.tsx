import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { WRITE_RETRY_DELAY_MS } from '../../app/persistence/writeQueue';
import { advanceTime, TODAY } from '../clock';
import {
  getBoardLabels,
  holdLock,
  launchApp,
  press,
  queryControls,
  restartApp,
  typeText,
} from '../renderApp';
import {
  createCustomCard,
  createInstalledServices,
  createScheduleItem,
  getStoredEvents,
} from '../storedData';

const READ_KEYS = [
  'settings',
  'categories',
  'cards',
  'cardDraft',
  'phrases',
  'schedule',
  'usage',
  '*',
];
const DELETABLE_LABEL = 'Deletable';

async function withParentMode(action) {
  await holdLock();
  if (screen.queryByText("Couldn't load your data")) return press('Back');
  // A draft that a restart interrupted reopens; the parent saves it, or discards it if it is blank.
  if (queryControls('Save').length > 0) await press('Save');
  if (queryControls('Save').length > 0) await press('Back', 'Discard');
  await action();
  return press('Exit parent mode');
}

/** Each action starts and ends on the Home Board. `name` is unique within the run. */
const ACTIONS = {
  tapCard: () => press('Needs', 'Water', 'Back'),
  async savePhrase(name) {
    await press('Keyboard');
    await typeText('Type something to say', name);
    await press('Save phrase', 'Back');
  },
  addPhotoCard: (name) =>
    withParentMode(async () => {
      await press('New card', 'Take photo');
      await typeText('Label', name);
      await press('Save');
    }),
  replacePhoto: () =>
    withParentMode(() =>
      press('Manage Cards', 'People', 'Edit Grandma', 'Take photo', 'Save', 'Back'),
    ),
  deleteCard: () =>
    withParentMode(async () => {
      await press('Manage Cards', 'People');
      const editName = `Edit ${DELETABLE_LABEL}`;
      if (queryControls(editName).length > 0) await press(editName, 'Delete card', 'Delete');
      await press('Back');
    }),
  planItem: () =>
    withParentMode(async () => {
      await press('Schedule Editor');
      const addName = /^Add item, Morning/;
      if (queryControls(addName).length > 0) await press(addName, 'Wake Up', 'Add 1 item');
      await press('Back');
    }),
  changeSetting: () => withParentMode(() => press('Haptics')),
};

const launches = fc.array(
  fc.record({
    failingReadKeys: fc.subarray(READ_KEYS, { maxLength: 2 }),
    failingWriteIndexes: fc.uniqueArray(fc.nat(8), { maxLength: 3 }),
    /** The process exits after this many writes: no later write or file change takes effect. */
    writeCountBeforeExit: fc.option(fc.nat(8), { nil: Infinity, freq: 3 }),
    actionNames: fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { minLength: 1, maxLength: 3 }),
  }),
  { minLength: 2, maxLength: 4 },
);

function injectFaults(
  { storage, photos },
  { failingReadKeys, failingWriteIndexes, writeCountBeforeExit },
) {
  let writeCount = 0;
  const hasProcessExited = () => writeCount > writeCountBeforeExit;
  storage.shouldFailRead = (key) => failingReadKeys.includes(key.split('/')[0]);
  storage.shouldFailWrite = () => failingWriteIndexes.includes(writeCount++) || hasProcessExited();
  photos.deletePhoto = async (fileName) => {
    if (!hasProcessExited()) photos.files.delete(fileName);
  };
}

/** The identities of everything stored that no action is meant to remove. */
function listSavedItems(storage) {
  const cards = storage.getRecord('cards').filter(({ label }) => label !== DELETABLE_LABEL);
  const records = [
    ...cards,
    ...storage.getRecord('phrases'),
    ...storage.getRecord(`schedule/${TODAY}`),
  ];
  return [
    ...records.map(({ id }) => id),
    ...getStoredEvents(storage).map(({ timestamp }, index) => `event ${index} at ${timestamp}`),
    ...storage.getKeys('activeDate/'),
    `calmCycles ${storage.getRecord('settings').calmCycles}`,
  ];
}

function listMissingPhotos({ storage, photos }) {
  return storage
    .getRecord('cards')
    .filter(({ imageUri }) => imageUri && !photos.files.has(imageUri));
}

test(
  'whatever was saved survives random faults and restarts, and the board always opens',
  () =>
    fc.assert(
      fc.asyncProperty(launches, async (faultyLaunches) => {
        const services = createInstalledServices({
          settings: { calmCycles: 7 },
          customCards: ['Grandma', DELETABLE_LABEL].map((label) =>
            createCustomCard(label, { imageUri: `${label}.jpg` }),
          ),
          phrases: ['Hello there'],
          schedules: { [TODAY]: [createScheduleItem('Park')] },
        });
        await launchApp(services);

        for (const [launchIndex, launch] of faultyLaunches.entries()) {
          injectFaults(services, launch);
          await restartApp(services);
          expect(getBoardLabels()).toHaveLength(9);

          for (const [actionIndex, actionName] of launch.actionNames.entries()) {
            const savedItems = listSavedItems(services.storage);
            await ACTIONS[actionName](`Word ${launchIndex}-${actionIndex}`);
            await advanceTime(WRITE_RETRY_DELAY_MS);

            expect(listSavedItems(services.storage)).toEqual(expect.arrayContaining(savedItems));
            expect(listMissingPhotos(services)).toEqual([]);
          }
        }
        screen.unmount();
      }),
      { numRuns: 25 },
    ),
  300_000,
);
