import { del, entries, set } from 'idb-keyval';

import { decodePhoto } from '../../app/services/device/photoCodec';
import { pickPhoto } from '../../app/services/device/photoPicker';
import type { PhotoService } from '../../app/services/types';
import { photoDatabase } from './databases';

const FAILURE_NAMES = { camera: 'camera', library: 'photoLibrary' } as const;

/** Not an image, so it fails to load as a missing file does. */
const MISSING_PHOTO_URI = 'data:,';

/** Picks and encodes through the phone's adapters, and keeps the files in IndexedDB. */
export async function createBrowserPhotos(failures: ReadonlySet<string>): Promise<PhotoService> {
  const blobs = new Map(await entries<string, Blob>(photoDatabase));
  const objectUrls = new Map<string, string>();

  return {
    pickPhoto: async (source) =>
      failures.has(FAILURE_NAMES[source]) ? { status: 'denied' } : pickPhoto(source),
    getPendingPhoto: () => Promise.resolve(null),
    decodePhoto: (uri) => decodePhoto(uri),
    async storePhoto(cacheUri, fileName) {
      const blob = await (await fetch(cacheUri)).blob();
      await set(fileName, blob, photoDatabase);
      blobs.set(fileName, blob);
    },
    async deletePhoto(fileName) {
      await del(fileName, photoDatabase);
      blobs.delete(fileName);
    },
    deleteCacheFile: async (uri) => URL.revokeObjectURL(uri),
    getPhotoUri(fileName) {
      const blob = blobs.get(fileName);
      if (!blob) return MISSING_PHOTO_URI;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
  };
}
