import { randomBytes, randomUUID } from 'node:crypto';
import { View } from 'react-native';

import { FakePhotos } from './photos';
import { FakeSpeech } from './speech';
import { FakeStorage } from './storage';

function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** The services of a device on which the app has never run. */
export function createFakeServices() {
  return {
    storage: new FakeStorage(),
    speech: new FakeSpeech(),
    photos: new FakePhotos(),
    haptics: { play: jest.fn() },
    sharing: {
      isAvailable: jest.fn(async () => true),
      shareTextFile: jest.fn(async (_fileName, _text) => undefined),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    random: {
      getBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      createUuid: randomUUID,
    },
    system: {
      appVersion: '9.8.7',
      openSettings: jest.fn(async () => undefined),
      setKeepAwake: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    DatePicker: FakeDatePicker,
  };
}
