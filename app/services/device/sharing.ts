import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { SharingService } from '../types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function shareTextFile(fileName: string, text: string): Promise<void> {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}

async function deleteSharedFiles(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const deviceSharing: SharingService = {
  isAvailable: () => Sharing.isAvailableAsync(),
  shareTextFile,
  deleteSharedFiles,
};
