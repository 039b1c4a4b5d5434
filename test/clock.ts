import { act } from '@testing-library/react-native';

export const DEFAULT_TIME_ZONE = 'America/New_York';
export const TODAY = '2027-03-10';

export function setTimeZone(timeZone) {
  global.setProcessTimeZone(timeZone);
}

/** Sets the clock to a local time such as `2027-03-10T09:00`, without running timers. */
export function setClock(localDateTime) {
  jest.setSystemTime(new Date(localDateTime));
}

/** Runs the timers that are due within `durationMs`, and every promise that they resolve. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
