export type BreathingPhase = 'inhale' | 'hold' | 'exhale';

export const PHASE_DURATIONS_MS: Record<BreathingPhase, number> = {
  inhale: 4_000,
  hold: 2_000,
  exhale: 6_000,
};

export interface BreathingState {
  /** `null` when the exercise has ended. */
  phase: BreathingPhase | null;
  completedCycleCount: number;
}

export const INITIAL_BREATHING_STATE: BreathingState = { phase: 'inhale', completedCycleCount: 0 };

export function advanceBreathing(state: BreathingState, cycleCount: number): BreathingState {
  if (state.phase === 'inhale') return { ...state, phase: 'hold' };
  if (state.phase === 'hold') return { ...state, phase: 'exhale' };
  const completedCycleCount = state.completedCycleCount + 1;
  return { phase: completedCycleCount < cycleCount ? 'inhale' : null, completedCycleCount };
}
