import * as fc from 'fast-check';

import { DEFAULT_TIME_ZONE, setClock, setTimeZone, TODAY } from './clock';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.requireActual('react-native-reanimated').setUpTests();

fc.configureGlobal({ seed: 20270110 });

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useFakeTimers();
  setClock(`${TODAY}T09:00`);
});

afterEach(() => {
  jest.clearAllTimers();
});
