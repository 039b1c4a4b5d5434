import {
  getBoardLabels,
  getControlNames,
  launchInParentMode,
  press,
} from '../../../../test/renderApp';

test.each([
  ['Move Sad up', ['Sad', 'Happy', 'Angry', 'Scared']],
  ['Move Sad down', ['Happy', 'Angry', 'Sad', 'Scared']],
  ['Move to first page: Excited', ['Excited', 'Happy', 'Sad', 'Angry']],
])('"%s" makes the first page %j', async (controlName, expectedLabels) => {
  await launchInParentMode(['2 × 2', 'Manage Cards', 'Reorder: Feelings', controlName]);
  await press('Back', 'Back', 'Exit parent mode', 'Feelings');
  expect(getBoardLabels()).toEqual(expectedLabels);
});

test('hidden cards do not count toward the page number', async () => {
  await launchInParentMode(['2 × 2', 'Manage Cards', 'Show Happy', 'Reorder: Feelings']);
  expect(getControlNames(/^Move to first page/)[0]).toBe('Move to first page: Sick');
});
