import { Platform } from 'react-native';

import type { Services } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { deviceHaptics } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { decodePhoto } from './photoCodec';
import { deleteCacheFile, deletePhoto, getPhotoUri, storePhoto } from './photoFiles';
import { getPendingPhoto, pickPhoto } from './photoPicker';
import { deviceRandom } from './random';
import { deviceSharing } from './sharing';
import { deviceSpeech } from './speech';
import { deviceStorage } from './storage';
import { deviceSystem } from './system';

export function createDeviceServices(): Services {
  return {
    storage: deviceStorage,
    speech: deviceSpeech,
    haptics: deviceHaptics,
    photos: {
      pickPhoto,
      getPendingPhoto,
      decodePhoto,
      storePhoto,
      deletePhoto,
      deleteCacheFile,
      getPhotoUri,
    },
    sharing: deviceSharing,
    random: deviceRandom,
    system: deviceSystem,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
