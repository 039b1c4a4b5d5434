import type { SharingService } from '../../app/services/types';

/** Downloads the file instead of opening a share sheet. */
export function createBrowserSharing(failures: ReadonlySet<string>): SharingService {
  return {
    isAvailable: () => Promise.resolve(!failures.has('sharing')),
    async shareTextFile(fileName, text) {
      const link = document.createElement('a');
      link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
      link.download = fileName;
      link.click();
    },
    deleteSharedFiles: () => Promise.resolve(),
  };
}
