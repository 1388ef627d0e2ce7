import { z } from 'zod';

/** Both device clocks, read at the same instant. */
export interface ClockReading {
  /** Epoch milliseconds. Can jump in either direction. */
  wallMs: number;
  /** Never decreases within one process. Its origin changes on restart. */
  monotonicMs: number;
}

export const watchClockSchema = z.object({
  /** Watch time: the wall time at arming plus elapsed time. All deadlines and records use it. */
  nowMs: z.number(),
  wallMs: z.number(),
  monotonicMs: z.number(),
});

export type WatchClock = z.infer<typeof watchClockSchema>;

export function createWatchClock(reading: ClockReading): WatchClock {
  return { nowMs: reading.wallMs, ...reading };
}

export function advanceClock(clock: WatchClock, { wallMs, monotonicMs }: ClockReading): WatchClock {
  const elapsedMs = Math.max(0, monotonicMs - clock.monotonicMs);
  return { nowMs: clock.nowMs + elapsedMs, wallMs, monotonicMs };
}

/** Only the wall clock spans a process restart, so it measures the downtime. */
export function resumeClock(clock: WatchClock, { wallMs, monotonicMs }: ClockReading): WatchClock {
  const downtimeMs = Math.max(0, wallMs - clock.wallMs);
  return { nowMs: clock.nowMs + downtimeMs, wallMs, monotonicMs };
}
