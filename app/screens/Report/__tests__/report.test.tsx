import { screen } from '@testing-library/react-native';

import { advanceTime, TODAY } from '../../../../test/clock';
import { launchApp, launchInParentMode, press } from '../../../../test/renderApp';
import { createEvent, createInstalledServices, storeEvents } from '../../../../test/storedData';
import { CLEANUP_DELAY_MS } from '../../../stores/lifecycle';

async function openReport(rangeName = '7 days') {
  const services = createInstalledServices();
  const cardIds = ['seed-i-want', 'seed-water'];
  await storeEvents(services.storage, [
    createEvent('2027-03-09'),
    createEvent(TODAY),
    createEvent(TODAY, { type: 'quick', cardId: 'seed-yes', categoryId: 'quick-words' }),
    createEvent(TODAY, { type: 'sentence', wordCount: 2, cardIds }),
    createEvent(TODAY, { type: 'calm' }),
  ]);
  return launchInParentMode(['Progress Dashboard', rangeName, 'Share report'], services);
}

test('the preview is exactly the shared text', async () => {
  const { sharing } = await openReport();
  await press('Share');
  const [[, sharedText]] = sharing.shareTextFile.mock.calls;
  expect(screen.getByTestId('report-preview')).toHaveTextContent(sharedText, {
    normalizer: (text) => text,
  });
});

test.each([
  'Mar 4, 2027 to Mar 10, 2027 (7 days)',
  'Taps: 3',
  'Sentences built: 1 (2 cards on average)',
  'Calm sessions: 1',
  'Current streak: 2 days',
  '1. Water: 2',
  'Needs: 2 (67%)',
  'Quick Words: 1 (33%)',
])('the report has the line "%s"', async (expectedLine) => {
  const { sharing } = await openReport();
  await press('Share');
  expect(sharing.shareTextFile.mock.calls[0][1].split('\n')).toContain(expectedLine);
});

test('the file name carries the dates of the chosen range', async () => {
  const { sharing } = await openReport('30 days');
  await press('Share');
  expect(sharing.shareTextFile.mock.calls[0][0]).toBe(
    'tapfinch-report-2027-02-09-to-2027-03-10.txt',
  );
});

test('a second press does not open a second share sheet', async () => {
  const { sharing } = await openReport();
  sharing.shareTextFile.mockReturnValue(new Promise(() => undefined));
  await press('Share', 'Share');
  expect(sharing.shareTextFile).toHaveBeenCalledTimes(1);
});

test('unavailable sharing keeps the preview and shows a toast', async () => {
  const { sharing } = await openReport();
  sharing.isAvailable.mockResolvedValue(false);
  await press('Share');

  expect(screen.getByText("Sharing isn't available on this device")).toBeVisible();
  expect(screen.getByTestId('report-preview')).toBeVisible();
});

test('failed sharing shows a toast', async () => {
  const { sharing } = await openReport();
  sharing.shareTextFile.mockRejectedValue(new Error('Simulated share failure.'));
  await press('Share');
  expect(screen.getByText("Couldn't share the report")).toBeVisible();
});

test('shared files are deleted once after launch', async () => {
  const { sharing } = await launchApp();
  await advanceTime(CLEANUP_DELAY_MS);
  expect(sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
