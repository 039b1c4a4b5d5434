import { Gesture, type TapGesture } from 'react-native-gesture-handler';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A touch that moves less than this is a press; one that moves further is a swipe. */
export const MAX_PRESS_DISTANCE = 40;
/** A longer touch is a resting hand, so lifting it does not activate the control. */
const MAX_PRESS_DURATION_MS = 10_000;

interface PressState {
  listener: (() => void) | null;
  hasActivated: boolean;
}

export interface TolerantPress {
  gesture: TapGesture;
  isPressedStore: StoreApi<boolean>;
  /** `null` disables the press. */
  setListener(onPress: (() => void) | null): void;
}

/** One control's tap gesture. It calls its listener at most once per touch. */
export function createTolerantPress(): TolerantPress {
  const isPressedStore = createStore<boolean>(() => false);
  // An object, because the Worklets Babel plugin copies `let` variables into gesture callbacks.
  const state: PressState = { listener: null, hasActivated: false };

  function activateOnce(): void {
    if (state.hasActivated) return;
    state.hasActivated = true;
    state.listener?.();
  }

  function resetTouch(isPressed: boolean): void {
    state.hasActivated = false;
    isPressedStore.setState(isPressed && state.listener !== null);
  }

  const gesture = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => resetTouch(true))
    .onStart(activateOnce)
    // iOS counts a second finger on the same control as a second tap, so `onStart` never runs.
    .onTouchesUp(({ numberOfTouches, changedTouches }) => {
      if (numberOfTouches + changedTouches.length > 1) activateOnce();
    })
    .onFinalize(() => resetTouch(false));

  return {
    gesture,
    isPressedStore,
    setListener(onPress) {
      state.listener = onPress;
    },
  };
}
