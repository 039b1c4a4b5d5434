export const LOCK_HINT = 'Hold for 2 seconds for parent settings';
