import { useEffect, useEffectEvent, useState } from 'react';

import { getRemainingLockoutMs, LOCKOUT_DURATION_MS } from '../domain/lockout';

const CHECK_INTERVAL_MS = 250;

/**
 * Counts down to `lockedUntil`, and returns 0 when there is no lockout.
 * `onChange` receives `null` when the lockout ends, and an earlier deadline if the clock is set back.
 */
export function useLockoutSeconds(
  lockedUntil: string | null,
  onChange: (lockedUntil: string | null) => void,
): number {
  const getSeconds = (): number => Math.ceil(getRemainingLockoutMs(lockedUntil, Date.now()) / 1000);
  const [seconds, setSeconds] = useState(getSeconds);

  const updateCountdown = useEffectEvent((deadline: string, remainingMs: number) => {
    const wasClockSetBack = Date.parse(deadline) - Date.now() > remainingMs + 1000;
    if (remainingMs === 0) onChange(null);
    else if (wasClockSetBack) onChange(new Date(Date.now() + remainingMs).toISOString());
    setSeconds(Math.ceil(remainingMs / 1000));
  });

  useEffect(() => {
    if (lockedUntil === null) return undefined;
    let maxRemainingMs = LOCKOUT_DURATION_MS;
    const checkDeadline = (): void => {
      const remainingMs = getRemainingLockoutMs(lockedUntil, Date.now(), maxRemainingMs);
      maxRemainingMs = remainingMs - CHECK_INTERVAL_MS;
      updateCountdown(lockedUntil, remainingMs);
    };
    checkDeadline();
    const interval = setInterval(checkDeadline, CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [lockedUntil]);

  return lockedUntil === null ? 0 : seconds;
}
