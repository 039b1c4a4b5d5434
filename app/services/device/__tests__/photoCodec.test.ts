import { decodePhoto } from '../photoCodec';

const mockManipulate = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (source: unknown) => mockManipulate(source) },
}));

const SOURCE_URI = 'file:///cache/picked.heic';
const ENCODED_URI = 'file:///cache/encoded.jpg';
const JPEG_OPTIONS = { resize: null, format: 'jpeg', quality: 0.7 } as const;

const decodedImage = { width: 4032, height: 3024, release: jest.fn() };
const decodeContext = { renderAsync: jest.fn(), release: jest.fn() };
const outputImage = { saveAsync: jest.fn(), release: jest.fn() };
const encodeContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  mockManipulate.mockReturnValueOnce(decodeContext).mockReturnValueOnce(encodeContext);
  decodeContext.renderAsync.mockResolvedValue(decodedImage);
  encodeContext.renderAsync.mockResolvedValue(outputImage);
  outputImage.saveAsync.mockResolvedValue({ uri: ENCODED_URI });
});

test('measures the decoded image', async () => {
  expect(await decodePhoto(SOURCE_URI)).toMatchObject({ width: 4032, height: 3024 });
});

test('encodes the decoded image without reading the file again', async () => {
  const photo = await decodePhoto(SOURCE_URI);

  await photo.encode(JPEG_OPTIONS);

  expect(mockManipulate.mock.calls).toEqual([[SOURCE_URI], [decodedImage]]);
});

test('constrains only the given side', async () => {
  const photo = await decodePhoto(SOURCE_URI);

  await photo.encode({ ...JPEG_OPTIONS, resize: { width: 512 } });

  expect(encodeContext.resize).toHaveBeenCalledWith({ width: 512 });
});

test('keeps the size when resize is null', async () => {
  const photo = await decodePhoto(SOURCE_URI);

  await photo.encode(JPEG_OPTIONS);

  expect(encodeContext.resize).not.toHaveBeenCalled();
});

test.each(['jpeg', 'png'] as const)('saves as %s at the given quality', async (format) => {
  const photo = await decodePhoto(SOURCE_URI);

  const uri = await photo.encode({ ...JPEG_OPTIONS, format });

  expect(outputImage.saveAsync).toHaveBeenCalledWith({ format, compress: 0.7 });
  expect(uri).toBe(ENCODED_URI);
});

test('releases the intermediate objects when saving fails', async () => {
  outputImage.saveAsync.mockRejectedValue(new Error('Disk full'));
  const photo = await decodePhoto(SOURCE_URI);

  await expect(photo.encode(JPEG_OPTIONS)).rejects.toThrow('Disk full');

  expect(decodeContext.release).toHaveBeenCalled();
  expect(encodeContext.release).toHaveBeenCalled();
  expect(outputImage.release).toHaveBeenCalled();
});

test('release frees the decoded image', async () => {
  const photo = await decodePhoto(SOURCE_URI);

  photo.release();

  expect(decodedImage.release).toHaveBeenCalled();
});
