import { z } from 'zod/v3';

export const GRID_SIZES = [2, 3, 4] as const;
export const VOICE_RATE_RANGE = { min: 0.5, max: 1.5 } as const;
export const CALM_CYCLE_RANGE = { min: 1, max: 10 } as const;

export const settingsSchema = z.object({
  gridSize: z.union([z.literal(2), z.literal(3), z.literal(4)]),
  buildMode: z.boolean(),
  haptics: z.boolean(),
  voiceRate: z.number().min(VOICE_RATE_RANGE.min).max(VOICE_RATE_RANGE.max),
  voiceId: z.string().nullable(),
  pinHash: z.string().nullable(),
  pinSalt: z.string(),
  failedPinCount: z.number().int().min(0),
  pinLockedUntil: z.string().datetime().nullable(),
  /** The same two counters for the "Forgot PIN?" question. */
  failedRecoveryCount: z.number().int().min(0),
  recoveryLockedUntil: z.string().datetime().nullable(),
  calmCycles: z.number().int().min(CALM_CYCLE_RANGE.min).max(CALM_CYCLE_RANGE.max),
  onboardingDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type GridSize = (typeof GRID_SIZES)[number];

export const DEFAULT_SETTINGS: Settings = {
  gridSize: 3,
  buildMode: false,
  haptics: true,
  voiceRate: 1,
  voiceId: null,
  pinHash: null,
  pinSalt: '',
  failedPinCount: 0,
  pinLockedUntil: null,
  failedRecoveryCount: 0,
  recoveryLockedUntil: null,
  calmCycles: 5,
  onboardingDone: false,
};
