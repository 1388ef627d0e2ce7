import type { Clock } from '@ports/time';

/** A smaller difference between the two clocks is rounding. */
const MIN_SLEEP_MS = 100;

/**
 * `performance.now` stops while the CPU sleeps, on both platforms, which would delay every deadline
 * and keep an old fix fresh. Time that only the wall clock saw therefore counts as elapsed. Setting
 * the clock forward has the same effect.
 */
export function createClock(): Clock {
  let previousOffsetMs = Date.now() - performance.now();
  let totalSleepMs = 0;

  return {
    read() {
      const wallMs = Date.now();
      const awakeMs = performance.now();
      const offsetMs = wallMs - awakeMs;
      const sleepMs = offsetMs - previousOffsetMs;
      if (sleepMs >= MIN_SLEEP_MS) totalSleepMs += sleepMs;
      previousOffsetMs = offsetMs;
      return { wallMs, monotonicMs: Math.round(awakeMs + totalSleepMs) };
    },
  };
}
