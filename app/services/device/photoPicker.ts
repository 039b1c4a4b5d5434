import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickResult, PhotoSource, PickedPhoto } from '../types';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

const PERMISSION_ERROR_CODES = [
  // iOS
  'ERR_MISSING_CAMERA_PERMISSION',
  // Android. Up to Android 9 the camera launcher also requests WRITE_EXTERNAL_STORAGE.
  'ERR_USER_REJECTED_PERMISSIONS',
];

/** Matches the codes that both platforms raise when reading or copying the selected file. */
const FILE_ERROR_CODE_PATTERN = /^ERR_(FAILED_TO_|INVALID_MEDIA_TYPE)/;

function getFailureResult(error: unknown): PhotoPickResult {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  if (PERMISSION_ERROR_CODES.includes(code)) {
    return { status: 'denied' };
  }
  return { status: FILE_ERROR_CODE_PATTERN.test(code) ? 'unreadable' : 'unavailable' };
}

function getPickedPhoto(result: ImagePicker.ImagePickerResult): PickedPhoto | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType ?? null } : null;
}

async function launchPicker(source: PhotoSource): Promise<PhotoPickResult> {
  const result =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  const photo = getPickedPhoto(result);
  return photo ? { status: 'picked', photo } : { status: 'canceled' };
}

export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  try {
    // The system library picker runs outside the app and needs no permission.
    if (source === 'camera') {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) {
        return { status: 'denied' };
      }
    }
    return await launchPicker(source);
  } catch (error) {
    return getFailureResult(error);
  }
}

export async function getPendingPhoto(): Promise<PickedPhoto | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? getPickedPhoto(result) : null;
}
