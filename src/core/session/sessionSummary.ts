import { z } from 'zod';

import { anchorSetupSchema } from '../anchor/anchorSetup';
import { getStaleTimeoutMs } from '../settings/settings';
import { gapSchema, type Gap, type WatchState } from '../watch/watchState';

export const sessionSummarySchema = z.object({
  startedAt: z.number(),
  /** The end of the watch, or the time of the latest save when it has not ended. */
  recordedUntil: z.number(),
  hasEnded: z.boolean(),
  /** The latest setup, without the keep-out areas, which are too large to save every minute. */
  setup: anchorSetupSchema,
  maxDistanceM: z.number(),
  alarmCount: z.number(),
  /** The GPS outage in progress at `recordedUntil`. */
  openGap: gapSchema.nullable(),
});

export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** `interrupted` is a watch that was neither stopped nor resumed. */
type SessionStatus = 'running' | 'ended' | 'interrupted';

/** The period from the last accepted fix to `endedAt`, if it reaches the stale timeout. */
export function findGpsGap({ gps, settings }: WatchState, endedAt: number): Gap | null {
  const startedAt = gps.lastAcceptedAt;
  if (endedAt - startedAt < getStaleTimeoutMs(settings)) return null;
  return { cause: 'no_gps', startedAt, endedAt };
}

export function createSessionSummary(state: WatchState): SessionSummary {
  return {
    startedAt: state.startedAt,
    recordedUntil: state.clock.nowMs,
    hasEnded: state.endedAt !== null,
    setup: { ...state.setup, keepOut: [] },
    maxDistanceM: state.maxDistanceM,
    alarmCount: state.alarmCount,
    openGap: findGpsGap(state, state.clock.nowMs),
  };
}

export function getSessionStatus(summary: SessionSummary, isRunning: boolean): SessionStatus {
  if (isRunning) return 'running';
  return summary.hasEnded ? 'ended' : 'interrupted';
}

export function getSessionDurationMs({ startedAt, recordedUntil }: SessionSummary): number {
  return recordedUntil - startedAt;
}
