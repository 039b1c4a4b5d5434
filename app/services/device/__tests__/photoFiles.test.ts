// jest-expo backs expo-file-system with an in-memory file system.
import { Directory, File, Paths } from 'expo-file-system';

import { deleteCacheFile, deletePhoto, getPhotoUri, storePhoto } from '../photoFiles';

function createCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName);
  file.create();
  file.write(`contents of ${fileName}`);
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('storePhoto copies the file into the photos directory', async () => {
  await storePhoto(createCacheFile('source.jpg').uri, 'stored.jpg');

  const storedFile = new File(Paths.document, 'photos', 'stored.jpg');
  expect(await storedFile.text()).toBe('contents of source.jpg');
});

test('storePhoto keeps the photos stored before', async () => {
  await storePhoto(createCacheFile('first.jpg').uri, 'first.jpg');

  await storePhoto(createCacheFile('second.jpg').uri, 'second.jpg');

  expect(new File(getPhotoUri('first.jpg')).exists).toBe(true);
});

test('getPhotoUri follows the document directory when its path changes', () => {
  const getDocumentDirectory = jest.spyOn(Paths, 'document', 'get');

  getDocumentDirectory.mockReturnValue(new Directory('file:///container-1/Documents'));
  expect(getPhotoUri('photo.jpg')).toBe('file:///container-1/Documents/photos/photo.jpg');

  getDocumentDirectory.mockReturnValue(new Directory('file:///container-2/Documents'));
  expect(getPhotoUri('photo.jpg')).toBe('file:///container-2/Documents/photos/photo.jpg');
});

test('deletePhoto deletes the file', async () => {
  await storePhoto(createCacheFile('deleted.jpg').uri, 'deleted.jpg');

  await deletePhoto('deleted.jpg');

  expect(new File(getPhotoUri('deleted.jpg')).exists).toBe(false);
});

test('deletePhoto resolves when the file is missing', async () => {
  await expect(deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

test('deleteCacheFile deletes the file', async () => {
  const file = createCacheFile('draft.jpg');

  await deleteCacheFile(file.uri);

  expect(file.exists).toBe(false);
});

test('deleteCacheFile resolves when the file is missing', async () => {
  await expect(deleteCacheFile(new File(Paths.cache, 'missing.jpg').uri)).resolves.toBeUndefined();
});
