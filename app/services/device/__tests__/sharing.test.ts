// jest-expo backs expo-file-system with an in-memory file system.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const reportFile = new File(Paths.cache, 'shared', 'report.txt');

afterEach(() => deviceSharing.deleteSharedFiles());

test('shares a cache file as plain text', async () => {
  await deviceSharing.shareTextFile('report.txt', '12 taps');

  expect(shareAsync).toHaveBeenCalledWith(reportFile.uri, {
    mimeType: 'text/plain',
    UTI: 'public.plain-text',
  });
});

test('keeps the file after the share sheet closes', async () => {
  await deviceSharing.shareTextFile('report.txt', '12 taps');

  expect(await reportFile.text()).toBe('12 taps');
});

test('overwrites a file of the same name', async () => {
  await deviceSharing.shareTextFile('report.txt', '12 taps');

  await deviceSharing.shareTextFile('report.txt', '3 taps');

  expect(await reportFile.text()).toBe('3 taps');
});

test('deleteSharedFiles deletes the shared files', async () => {
  await deviceSharing.shareTextFile('report.txt', '12 taps');

  await deviceSharing.deleteSharedFiles();

  expect(reportFile.exists).toBe(false);
});

test('deleteSharedFiles resolves when nothing was shared', async () => {
  await expect(deviceSharing.deleteSharedFiles()).resolves.toBeUndefined();
});
