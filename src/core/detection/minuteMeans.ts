import { z } from 'zod';

import { positionSchema } from '../geo/position';
import { interpolatePosition } from './smoothing';

/** Just under a minute, so that fixes a nominal 60 s apart each form their own mean. */
const WINDOW_MS = 58_000;
const RETAINED_MEAN_COUNT = 3;

export const timedPositionSchema = positionSchema.extend({ t: z.number() });

/** One mean position a minute, which makes later stages independent of the fix interval. */
export const minuteMeansSchema = z.object({
  pending: z
    .object({ startedAt: z.number(), fixCount: z.number(), mean: timedPositionSchema })
    .nullable(),
  /** Newest first. */
  completed: z.array(timedPositionSchema),
});

export type TimedPosition = z.infer<typeof timedPositionSchema>;
type MinuteMeans = z.infer<typeof minuteMeansSchema>;

/** `completed` keeps its identity unless `fix` completes a minute. */
export function updateMinuteMeans(means: MinuteMeans, fix: TimedPosition): MinuteMeans {
  const { pending, completed } = means;
  if (!pending || Math.abs(fix.t - pending.startedAt) >= WINDOW_MS) {
    return {
      pending: { startedAt: fix.t, fixCount: 1, mean: fix },
      completed: pending ? [pending.mean, ...completed].slice(0, RETAINED_MEAN_COUNT) : completed,
    };
  }
  const fixCount = pending.fixCount + 1;
  const { lat, lon } = interpolatePosition(pending.mean, fix, 1 / fixCount);
  const t = pending.mean.t + (fix.t - pending.mean.t) / fixCount;
  return { pending: { startedAt: pending.startedAt, fixCount, mean: { lat, lon, t } }, completed };
}
