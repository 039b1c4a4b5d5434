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
  stop(): void;
  restart(): void;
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
    if (state.phase === null) return undefined;
    playHaptic('breath');
    const timer = setTimeout(
      () => setState(advanceBreathing(state, cycleCount)),
      PHASE_DURATIONS_MS[state.phase],
    );
    return () => clearTimeout(timer);
  }, [state, cycleCount, playHaptic]);

  useEffect(() => {
    if (!isRunning) return undefined;
    services.system.setKeepAwake(true);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setState(endExercise);
    });
    return () => {
      subscription.remove();
      services.system.setKeepAwake(false);
    };
  }, [isRunning, services]);

  return {
    ...state,
    stop: () => setState(endExercise),
    restart: () => setState(INITIAL_BREATHING_STATE),
  };
}
