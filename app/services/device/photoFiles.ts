import { Directory, File, Paths } from 'expo-file-system';

const PHOTO_DIRECTORY_NAME = 'photos';

function getPhotoFile(fileName: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export async function storePhoto(cacheUri: string, fileName: string): Promise<void> {
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
  await new File(cacheUri).copy(getPhotoFile(fileName));
}

export async function deletePhoto(fileName: string): Promise<void> {
  deleteIfExists(getPhotoFile(fileName));
}

export async function deleteCacheFile(uri: string): Promise<void> {
  deleteIfExists(new File(uri));
}

export function getPhotoUri(fileName: string): string {
  return getPhotoFile(fileName).uri;
}
