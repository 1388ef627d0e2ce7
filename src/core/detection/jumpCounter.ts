import { z } from 'zod';

import { getDistanceM } from '../geo/geodesy';
import { timedPositionSchema, type TimedPosition } from './minuteMeans';
import { getElapsedS } from './smoothing';

/** A jump exceeds what the boat can have covered by this distance. */
const JUMP_DISTANCE_M = 10;
/** A receiver spreads one jump over several fixes, so each is compared with one up to this old. */
const REFERENCE_INTERVAL_S = 10;
const COUNT_TIME_CONSTANT_S = 600;

export const jumpCounterSchema = z.object({
  referenceFix: timedPositionSchema.nullable(),
  /** Each jump adds 1, which decays over `COUNT_TIME_CONSTANT_S`. */
  count: z.number(),
});

type JumpCounter = z.infer<typeof jumpCounterSchema>;

export function updateJumpCounter(
  counter: JumpCounter,
  fix: TimedPosition,
  maxSpeedMPerS: number,
): JumpCounter {
  const { referenceFix, count } = counter;
  if (!referenceFix || fix.t < referenceFix.t) return { referenceFix: fix, count };
  const elapsedS = getElapsedS(referenceFix, fix);
  const isJump = getDistanceM(referenceFix, fix) > JUMP_DISTANCE_M + maxSpeedMPerS * elapsedS;
  if (!isJump && elapsedS < REFERENCE_INTERVAL_S) return counter;
  const decayedCount = count * Math.exp(-elapsedS / COUNT_TIME_CONSTANT_S);
  return { referenceFix: fix, count: decayedCount + (isJump ? 1 : 0) };
}
