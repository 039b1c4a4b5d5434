import type { PhotoEncodeOptions, PhotoFormat, PhotoService, PickedPhoto } from './types';

const MAX_PHOTO_SIDE = 512;
const JPEG_QUALITY = 0.7;
const FILE_EXTENSIONS: Record<PhotoFormat, string> = { jpeg: 'jpg', png: 'png' };

export type PhotoImportResult =
  { status: 'imported'; fileName: string } | { status: 'unreadable' } | { status: 'notStored' };

/** JPEG has no alpha channel, so a transparent source could turn black in it. */
function selectFormat({ mimeType, uri }: PickedPhoto): PhotoFormat {
  return /[/.](png|webp|gif)$/i.test(mimeType ?? uri) ? 'png' : 'jpeg';
}

/** Constrains only the longer side, and never enlarges. */
function selectResize(width: number, height: number): PhotoEncodeOptions['resize'] {
  if (Math.max(width, height) <= MAX_PHOTO_SIDE) return null;
  return width >= height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE };
}

async function encodePhoto(
  photos: PhotoService,
  uri: string,
  format: PhotoFormat,
): Promise<string> {
  const decodedPhoto = await photos.decodePhoto(uri);
  try {
    const resize = selectResize(decodedPhoto.width, decodedPhoto.height);
    return await decodedPhoto.encode({ resize, format, quality: JPEG_QUALITY });
  } finally {
    decodedPhoto.release();
  }
}

/**
 * Stores `photo` as `baseName` plus an extension, and deletes the cache files.
 * It always re-encodes, which converts HEIC and removes metadata such as GPS tags.
 */
export async function importPhoto(
  photos: PhotoService,
  photo: PickedPhoto,
  baseName: string,
): Promise<PhotoImportResult> {
  const format = selectFormat(photo);
  const fileName = `${baseName}.${FILE_EXTENSIONS[format]}`;
  let encodedUri: string | null = null;
  try {
    encodedUri = await encodePhoto(photos, photo.uri, format);
    await photos.storePhoto(encodedUri, fileName);
    return { status: 'imported', fileName };
  } catch {
    return { status: encodedUri === null ? 'unreadable' : 'notStored' };
  } finally {
    const cacheUris = encodedUri === null ? [photo.uri] : [photo.uri, encodedUri];
    await Promise.allSettled(cacheUris.map((uri) => photos.deleteCacheFile(uri)));
  }
}
