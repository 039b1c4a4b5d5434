import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { StorageService } from '../types';

export const deviceStorage: StorageService = {
  // RNCAsyncStorage.mm removes such a key from its manifest, which the next write then saves.
  dropsUnreadableKeys: Platform.OS === 'ios',
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
