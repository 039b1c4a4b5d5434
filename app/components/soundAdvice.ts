import { Platform } from 'react-native';

/** Tells the parent where the device's voices are installed. */
export const VOICE_INSTALL_ADVICE =
  Platform.OS === 'ios'
    ? 'To download a voice, open Settings and go to Accessibility, then Spoken Content (or Read & Speak), then Voices.'
    : 'To install a voice, open Settings, search for "Text-to-speech", choose an engine and install English. Then restart this device.';

export const NO_SOUND_ADVICE = `Turn the volume up, and check that no headphones or Bluetooth speaker is connected. ${VOICE_INSTALL_ADVICE}`;
