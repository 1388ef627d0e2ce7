import { z } from 'zod';

const MAX_FUTURE_SKEW_MS = 60_000;
const REBASE_FIX_COUNT = 3;

export const fixTimelineSchema = z.object({
  /** Provider timestamp minus watch time. */
  offsetMs: z.number(),
  /** Provider timestamp of the newest usable fix. */
  newestTimestamp: z.number().nullable(),
  /** Consecutive fixes that disagree with `offsetMs` but advance in step with their arrival. */
  skewedRun: z
    .object({ fixCount: z.number(), timestamp: z.number(), arrivedAt: z.number() })
    .nullable(),
});

type FixTimeline = z.infer<typeof fixTimelineSchema>;

interface FixArrival {
  timestamp: number;
  arrivedAt: number;
}

interface TimestampResult {
  timeline: FixTimeline;
  /** `delayed` is usable but older than the stale timeout. */
  freshness: 'fresh' | 'delayed' | 'unusable';
}

export function createFixTimeline(newestTimestamp: number | null = null): FixTimeline {
  return { offsetMs: 0, newestTimestamp, skewedRun: null };
}

/** False for a batch, whose timestamps advance while the arrival time does not. */
function isInStep(previous: FixArrival, current: FixArrival): boolean {
  const timestampDeltaMs = current.timestamp - previous.timestamp;
  const arrivalDeltaMs = current.arrivedAt - previous.arrivedAt;
  return Math.abs(timestampDeltaMs - arrivalDeltaMs) < timestampDeltaMs / 2;
}

/** Classifies a fix by its timestamp, and rebases when the provider's clock proves to differ. */
export function classifyTimestamp(
  timeline: FixTimeline,
  arrival: FixArrival,
  staleTimeoutMs: number,
): TimestampResult {
  const { offsetMs, newestTimestamp, skewedRun } = timeline;
  const { timestamp, arrivedAt } = arrival;
  // Android's two feeds can deliver the same fix twice. A duplicate must not reset `skewedRun`.
  if (timestamp === newestTimestamp || timestamp === skewedRun?.timestamp) {
    return { timeline, freshness: 'unusable' };
  }

  const ageMs = arrivedAt - (timestamp - offsetMs);
  const isInOrder = newestTimestamp === null || timestamp > newestTimestamp;
  const isUsable = isInOrder && ageMs >= -MAX_FUTURE_SKEW_MS;
  if (isUsable && ageMs <= staleTimeoutMs) {
    return { timeline: { ...createFixTimeline(timestamp), offsetMs }, freshness: 'fresh' };
  }

  const fixCount = skewedRun && isInStep(skewedRun, arrival) ? skewedRun.fixCount + 1 : 1;
  if (fixCount >= REBASE_FIX_COUNT) {
    const rebasedTimeline = { ...createFixTimeline(timestamp), offsetMs: timestamp - arrivedAt };
    return { timeline: rebasedTimeline, freshness: 'fresh' };
  }
  return {
    timeline: {
      offsetMs,
      newestTimestamp: isUsable ? timestamp : newestTimestamp,
      skewedRun: { fixCount, timestamp, arrivedAt },
    },
    freshness: isUsable ? 'delayed' : 'unusable',
  };
}
