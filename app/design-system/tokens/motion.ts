import type { ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export const durations = { fast: 120, standard: 240 } as const;

interface Motion {
  /** If `true`, animate only opacity. */
  isReduced: boolean;
  pressedStyle: ViewStyle;
}

const FULL_MOTION: Motion = { isReduced: false, pressedStyle: { transform: [{ scale: 0.97 }] } };
const REDUCED_MOTION: Motion = { isReduced: true, pressedStyle: { opacity: 0.7 } };

/** The app's only check of the system's reduced-motion setting. */
export function useMotionPreference(): Motion {
  return useReducedMotion() ? REDUCED_MOTION : FULL_MOTION;
}
