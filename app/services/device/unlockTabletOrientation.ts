import * as ScreenOrientation from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

/** Android's `sw600dp` resource qualifier. */
const TABLET_MIN_WIDTH = 600;

/**
 * Lets an Android tablet rotate. The manifest has one orientation for all devices, which is
 * portrait. iOS needs no call, because Info.plist lists the iPad's orientations separately.
 */
export async function unlockTabletOrientation(): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  if (Platform.OS === 'android' && Math.min(width, height) >= TABLET_MIN_WIDTH) {
    await ScreenOrientation.unlockAsync();
  }
}
