import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, setClock, TODAY } from '../../../../test/clock';
import {
  getControl,
  getControlNames,
  launchInParentMode,
  press,
  queryControls,
  typeText,
} from '../../../../test/renderApp';
import {
  createInstalledServices,
  createNumberedList,
  createScheduleItem,
} from '../../../../test/storedData';

const TOMORROW = '2027-03-11';
const ADD_MORNING_ITEM = /^Add item, Morning/;
const [PARK, POOL, ZOO] = ['Park', 'Pool', 'Zoo'].map((label) => createScheduleItem(label));

function openEditor(schedules = {}) {
  return launchInParentMode(['Schedule Editor'], createInstalledServices({ schedules }));
}

function getItemLabels() {
  return getControlNames(/^Remove /).map((name) => name.replace('Remove ', ''));
}

function createItems(count) {
  return createNumberedList(count, (label) => createScheduleItem(label));
}

test('cards and a typed label are added in one visit, in the order chosen', async () => {
  await openEditor();
  await press(ADD_MORNING_ITEM, 'Breakfast');
  await typeText(/^Search/, '  See   Zoë ');
  await press('Use "See Zoë"');
  await typeText(/^Search/, 'BUS');
  await press('Bus', 'Add 3 items');
  expect(getItemLabels()).toEqual(['Breakfast', 'See Zoë', 'Bus']);
});

test('a typed label over 40 characters is explained', async () => {
  await openEditor();
  await press(ADD_MORNING_ITEM);
  await typeText(/^Search/, 'a'.repeat(41));

  expect(screen.getByText('Keep the label to 40 characters.')).toBeVisible();
  expect(queryControls(/^Use /)).toHaveLength(0);
});

test('the picker refuses a 31st item with a message', async () => {
  await openEditor({ [TODAY]: createItems(29) });
  await press(ADD_MORNING_ITEM, 'Breakfast', 'Wake Up');

  expect(screen.getByText('Morning can hold 30 items')).toBeVisible();
  expect(getControl('Wake Up')).not.toBeChecked();
});

test('a section with 30 items says that it is full', async () => {
  await openEditor({ [TODAY]: createItems(30) });
  expect(screen.getByText('Morning is full')).toBeVisible();
  expect(queryControls(ADD_MORNING_ITEM)).toHaveLength(0);
});

test('an item can be moved', async () => {
  await openEditor({ [TODAY]: [PARK, POOL, ZOO] });
  await press('Move Zoo up');
  expect(getItemLabels()).toEqual(['Park', 'Zoo', 'Pool']);
});

test('undo restores a deleted item at its index', async () => {
  await openEditor({ [TODAY]: [PARK, POOL, ZOO] });
  await press('Remove Pool');
  expect(getItemLabels()).toEqual(['Park', 'Zoo']);

  await press('Undo');
  expect(getItemLabels()).toEqual(['Park', 'Pool', 'Zoo']);
});

test.each(['Move Zoo up', 'Next day'])('"%s" disables undo', async (controlName) => {
  await openEditor({ [TODAY]: [PARK, POOL, ZOO] });
  await press('Remove Pool', controlName);
  expect(queryControls('Undo')).toHaveLength(0);
});

test('the date picker opens another day', async () => {
  await openEditor({ '2027-04-02': [ZOO] });
  await press('Today');
  fireEvent(screen.getByTestId('date-picker'), 'select', new Date('2027-04-02T23:30'));
  await advanceTime();
  if (Platform.OS === 'ios') await press('Done');
  expect(getItemLabels()).toEqual(['Zoo']);
});

test('a copy has new ids and no ticks', async () => {
  const { storage } = await openEditor({ [TODAY]: [{ ...PARK, done: true }] });
  await press('Copy to next day');

  const [copiedItem] = storage.getRecord(`schedule/${TOMORROW}`);
  expect(copiedItem).toMatchObject({ label: 'Park', done: false });
  expect(copiedItem.id).not.toBe(PARK.id);
});

test.each([
  ["a month's end", '2027-02-28T23:30', '2027-03-01'],
  ['the start of daylight saving', '2027-03-13T23:30', '2027-03-14'],
  ['the end of daylight saving', '2027-11-07T00:30', '2027-11-08'],
])('a copy across %s is stored under the next date', async (_description, now, expectedDate) => {
  setClock(now);
  const { storage } = await openEditor({ [now.slice(0, 10)]: [PARK] });
  await press('Copy to next day');
  expect(storage.getRecord(`schedule/${expectedDate}`)).toMatchObject([{ label: 'Park' }]);
});

test.each([
  ['Add to them', ['Zoo', 'Park', 'Pool']],
  ['Replace them', ['Park', 'Pool']],
  ['Cancel', ['Zoo']],
])('"%s" leaves %j on a day that has items', async (choice, expectedLabels) => {
  const { storage } = await openEditor({ [TODAY]: [PARK, POOL], [TOMORROW]: [ZOO] });
  await press('Copy to next day', choice);
  expect(storage.getRecord(`schedule/${TOMORROW}`).map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});

test('a copy that would pass the limit cannot be added', async () => {
  await openEditor({ [TODAY]: [PARK, POOL], [TOMORROW]: createItems(29) });
  await press('Copy to next day');

  expect(screen.getByText(/more than 30 items/)).toBeVisible();
  expect(queryControls('Add to them')).toHaveLength(0);
});

test('a copy does not overwrite an unreadable day', async () => {
  const { storage } = await openEditor({ [TODAY]: [PARK], [TOMORROW]: [ZOO] });
  storage.shouldFailRead = (key) => key === `schedule/${TOMORROW}`;
  await press('Copy to next day');

  expect(screen.getByText("Couldn't load the next day")).toBeVisible();
  expect(storage.getRecord(`schedule/${TOMORROW}`)).toEqual([ZOO]);
});
