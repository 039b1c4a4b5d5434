import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticPattern, HapticsService } from '../types';

const IMPACT_STYLES: Record<HapticPattern, ImpactFeedbackStyle> = {
  tap: ImpactFeedbackStyle.Medium,
  limit: ImpactFeedbackStyle.Light,
  breath: ImpactFeedbackStyle.Soft,
};

function playPattern(pattern: HapticPattern): void {
  // Rejects on some devices without a vibration motor.
  impactAsync(IMPACT_STYLES[pattern]).catch(() => undefined);
}

export const deviceHaptics: HapticsService = { play: playPattern };
