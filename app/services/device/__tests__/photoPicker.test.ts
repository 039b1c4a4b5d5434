import * as ImagePicker from 'expo-image-picker';

import { getPendingPhoto, pickPhoto } from '../photoPicker';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);

const PHOTO = { uri: 'file:///cache/picked.heic', mimeType: 'image/heic' };
const PICKED_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ ...PHOTO, width: 0, height: 0 }],
};

function setCameraPermission(granted: boolean): void {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
    status: granted ? GRANTED : DENIED,
    canAskAgain: true,
    expires: 'never',
  });
}

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  setCameraPermission(true);
  picker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

describe('pickPhoto', () => {
  test.each(['camera', 'library'] as const)('returns the photo from the %s', async (source) => {
    expect(await pickPhoto(source)).toEqual({ status: 'picked', photo: PHOTO });
  });

  test('offers only images', async () => {
    await pickPhoto('library');

    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  });

  test('requests no permission for the library', async () => {
    await pickPhoto('library');

    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports a cancellation', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhoto('library')).toEqual({ status: 'canceled' });
  });

  test('reports a denied camera permission without opening the camera', async () => {
    setCameraPermission(false);

    expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['ERR_MISSING_CAMERA_PERMISSION', 'denied'],
    ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
  ])('maps the camera error %s to %s', async (code, status) => {
    picker.launchCameraAsync.mockRejectedValue(createCodedError(code));

    expect(await pickPhoto('camera')).toEqual({ status });
  });

  test.each([
    ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
    ['ERR_FAILED_TO_READ_IMAGE', 'unreadable'],
    ['ERR_FAILED_TO_READ_FILE', 'unreadable'],
    ['ERR_INVALID_MEDIA_TYPE', 'unreadable'],
    ['ERR_MISSING_CURRENT_VIEW_CONTROLLER', 'unavailable'],
  ])('maps the library error %s to %s', async (code, status) => {
    picker.launchImageLibraryAsync.mockRejectedValue(createCodedError(code));

    expect(await pickPhoto('library')).toEqual({ status });
  });
});

describe('getPendingPhoto', () => {
  test('returns the pending photo', async () => {
    picker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await getPendingPhoto()).toEqual(PHOTO);
  });

  test.each([
    ['no result', null],
    ['an error result', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }],
  ])('returns null for %s', async (_description, result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await getPendingPhoto()).toBeNull();
  });
});
