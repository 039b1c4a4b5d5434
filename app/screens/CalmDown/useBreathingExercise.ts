import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  advanceBreathing,
  INITIAL_BREATHING_STATE,
  PHASE_DURATIONS_MS,
  type BreathingState,
} from '../../domain/breathing';
import { useStores } from '../../hooks/useStores';

interface BreathingExercise extends BreathingState {
  stopExercise(): void;
  restartExercise(): void;
}

function endExercise(state: BreathingState): BreathingState {
  return { ...state, phase: null };
}

/** Starts on mount. Unmounting, or the app leaving the foreground, stops it. */
export function useBreathingExercise(cycleCount: number): BreathingExercise {
  const { playHaptic, services } = useStores();
  const [state, setState] = useState(INITIAL_BREATHING_STATE);
  const isRunning = state.phase !== null;

  useEffect(() => {
    if (!isRunning) return undefined;
    let phaseTimer: ReturnType<typeof setTimeout> | undefined;

    // Each timer starts the next, so a slow render does not lengthen a phase.
    function runPhase(phaseState: BreathingState): void {
      if (phaseState.phase === null) return;
      playHaptic('breath');
      phaseTimer = setTimeout(() => {
        const nextState = advanceBreathing(phaseState, cycleCount);
        setState(nextState);
        runPhase(nextState);
      }, PHASE_DURATIONS_MS[phaseState.phase]);
    }

    runPhase(INITIAL_BREATHING_STATE);
    services.system.setKeepAwake(true);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setState(endExercise);
    });
    return () => {
      clearTimeout(phaseTimer);
      subscription.remove();
      services.system.setKeepAwake(false);
    };
  }, [isRunning, cycleCount, playHaptic, services]);

  return {
    ...state,
    stopExercise: () => setState(endExercise),
    restartExercise: () => setState(INITIAL_BREATHING_STATE),
  };
}
