import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTime, setClock, TODAY } from '../../../../test/clock';
import {
  getControl,
  getControlNames,
  getImageUris,
  getLoggedEvents,
  launchApp,
  press,
  restartApp,
  setAppState,
} from '../../../../test/renderApp';
import {
  createCustomCard,
  createInstalledServices,
  createScheduleItem,
} from '../../../../test/storedData';

const TOMORROW = '2027-03-11';

async function openSchedule(items, options = {}) {
  const schedules = { [TODAY]: items, [TOMORROW]: [createScheduleItem('Dentist')] };
  const services = await launchApp(createInstalledServices({ schedules, ...options }));
  await press('Schedule');
  return services;
}

test.each([
  ['00:00', 'Morning'],
  ['11:59', 'Morning'],
  ['12:00', 'Afternoon'],
  ['16:59', 'Afternoon'],
  ['17:00', 'Evening'],
])('at %s the current section is %s', async (time, expectedName) => {
  setClock(`${TODAY}T${time}`);
  await openSchedule([createScheduleItem('Park')]);
  expect(screen.getByLabelText(`${expectedName}, now`)).toBeVisible();
});

test('it opens scrolled to the current section', async () => {
  setClock(`${TODAY}T18:00`);
  await openSchedule([createScheduleItem('Park')]);
  fireEvent(screen.getByTestId('section-evening'), 'layout', {
    nativeEvent: { layout: { y: 640 } },
  });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 640, animated: false });
});

test('the current section follows the clock', async () => {
  setClock(`${TODAY}T11:59:30`);
  await openSchedule([createScheduleItem('Park')]);
  await advanceTime(30_000);
  expect(screen.getByLabelText('Afternoon, now')).toBeVisible();
});

test("midnight shows the next day's plan", async () => {
  setClock(`${TODAY}T23:59:30`);
  await openSchedule([createScheduleItem('Park')]);
  await advanceTime(30_000);
  expect(getControlNames(/^Done: /)).toEqual(['Done: Dentist']);
});

test("returning to the foreground on the next day shows that day's plan", async () => {
  await openSchedule([createScheduleItem('Park')]);
  setClock(`${TOMORROW}T08:00`);
  await setAppState('active');
  expect(getControlNames(/^Done: /)).toEqual(['Done: Dentist']);
});

test('an item speaks in Build Mode and is not logged', async () => {
  const services = await openSchedule([createScheduleItem('Park')], {
    settings: { buildMode: true },
  });
  await press('Park');

  expect(services.speech.spokenTexts).toEqual(['Park']);
  expect(await getLoggedEvents(services)).toEqual([]);
});

test('a tick survives a restart', async () => {
  const services = await openSchedule([createScheduleItem('Park')]);
  await press('Done: Park');
  await restartApp(services);
  await press('Schedule');
  expect(getControl('Done: Park')).toBeChecked();
});

test('a tick can be undone', async () => {
  await openSchedule([createScheduleItem('Park', 'morning', { done: true })]);
  await press('Done: Park');
  expect(getControl('Done: Park')).not.toBeChecked();
});

test('the last tick shows the finished state', async () => {
  await openSchedule([createScheduleItem('Park')]);
  expect(screen.queryByText('All done for today')).toBeNull();
  await press('Done: Park');
  expect(screen.getByText('All done for today')).toBeVisible();
});

test('an empty day has its own state', async () => {
  await openSchedule([]);
  expect(screen.getByText('Nothing planned today')).toBeVisible();
});

test("an item follows its hidden card's current label and photo", async () => {
  const card = createCustomCard('Nonna', { imageUri: 'a.jpg', hidden: true });
  const item = createScheduleItem('Grandma', 'morning', { cardId: card.id });
  const { photos } = await openSchedule([item], { customCards: [card] });
  expect(getImageUris(getControl('Nonna'))).toEqual([photos.getPhotoUri('a.jpg')]);
});
