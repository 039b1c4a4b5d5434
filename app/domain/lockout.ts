export const LOCKOUT_DURATION_MS = 60_000;
export const MAX_PIN_ATTEMPTS = 5;
export const MAX_RECOVERY_ATTEMPTS = 3;

export interface AttemptState {
  failedCount: number;
  /** An ISO timestamp. */
  lockedUntil: string | null;
}

/** The failure that reaches `maxAttempts` starts a lockout and resets the count. */
export function registerFailedAttempt(
  failedCount: number,
  maxAttempts: number,
  nowMs: number,
): AttemptState {
  if (failedCount + 1 < maxAttempts) return { failedCount: failedCount + 1, lockedUntil: null };
  return { failedCount: 0, lockedUntil: new Date(nowMs + LOCKOUT_DURATION_MS).toISOString() };
}

/** The result is from 0 to `maxRemainingMs`, even if the clock was set back. */
export function getRemainingLockoutMs(
  lockedUntil: string | null,
  nowMs: number,
  maxRemainingMs = LOCKOUT_DURATION_MS,
): number {
  if (lockedUntil === null) return 0;
  return Math.max(0, Math.min(Date.parse(lockedUntil) - nowMs, maxRemainingMs));
}
