import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomService } from '../types';

export const deviceRandom: RandomService = {
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => randomUUID(),
};
