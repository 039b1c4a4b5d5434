import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyAndReschedule(): void {
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, MINUTE_MS - (Date.now() % MINUTE_MS));
    onTick();
  }

  notifyAndReschedule();
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns `select(now)`, re-evaluated at the start of each minute and on foreground. */
export function useClockValue<Value extends string>(select: (now: Date) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}
