import appConfig from '../app.json';
import type { Services } from '../app/services/types';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { createBrowserPhotos } from './standIns/photos';
import { createBrowserSharing } from './standIns/sharing';
import { createBrowserSpeech } from './standIns/speech';
import { createBrowserStorage } from './standIns/storage';

/** `failures` holds the names from the `?failures=` parameter. */
export async function createBrowserServices(failures: ReadonlySet<string>): Promise<Services> {
  return {
    storage: createBrowserStorage(failures),
    speech: createBrowserSpeech(failures),
    photos: await createBrowserPhotos(failures),
    sharing: createBrowserSharing(failures),
    haptics: { play: () => undefined },
    random: {
      getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createUuid: () => crypto.randomUUID(),
    },
    system: {
      appVersion: appConfig.expo.version,
      openSettings: () => Promise.reject(new Error('The preview has no system settings.')),
      setKeepAwake: () => undefined,
      hideSplashScreen: () => undefined,
    },
    DatePicker: BrowserDatePicker,
  };
}
