import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { symbolImages } from '../assets/symbolImages';

/** Decorative: the enclosing control or text supplies the accessible name. */
export function SymbolImage({ name, size }: { name: string; size: number }): ReactElement {
  return (
    <Image
      source={symbolImages[name]?.()}
      // Without it a reused view shows the previous symbol until the new one is decoded.
      recyclingKey={name}
      cachePolicy="memory"
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
