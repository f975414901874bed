export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const ATTEMPTS_PER_LOCKOUT = 5;
const LOCKOUT_DURATION_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;

export type AttemptState = { failedAttempts: number; lockedUntil: string | null };
export const NO_FAILED_ATTEMPTS: AttemptState = { failedAttempts: 0, lockedUntil: null };

/** Both readings are in milliseconds. */
export type ClockReading = { wallTime: number; monotonicTime: number };

export function getRemainingLockoutMs({ lockedUntil }: AttemptState, now: number): number {
  return lockedUntil === null ? 0 : Math.max(0, Date.parse(lockedUntil) - now);
}

function getLockoutEnd(now: number): string {
  return new Date(now + LOCKOUT_DURATION_MS).toISOString();
}

/** Shortens a lockout that a backward clock change has lengthened. Otherwise returns `state` itself. */
export function clampLockout(state: AttemptState, now: number): AttemptState {
  if (getRemainingLockoutMs(state, now) <= LOCKOUT_DURATION_MS) return state;
  return { failedAttempts: state.failedAttempts, lockedUntil: getLockoutEnd(now) };
}

export function addFailedAttempt(state: AttemptState, now: number): AttemptState {
  const failedAttempts = state.failedAttempts + 1;
  return {
    failedAttempts,
    lockedUntil: failedAttempts % ATTEMPTS_PER_LOCKOUT === 0 ? getLockoutEnd(now) : null,
  };
}

/** Neither clock is enough alone: the monotonic clock stops during sleep, and the wall clock can be set. */
export function shouldLockOnResume(backgroundedAt: ClockReading, resumedAt: ClockReading): boolean {
  const wallElapsed = resumedAt.wallTime - backgroundedAt.wallTime;
  const monotonicElapsed = resumedAt.monotonicTime - backgroundedAt.monotonicTime;
  return wallElapsed < 0 || Math.max(wallElapsed, monotonicElapsed) >= BACKGROUND_TIMEOUT_MS;
}
