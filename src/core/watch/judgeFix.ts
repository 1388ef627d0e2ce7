import { findBreach, type Breach } from '../anchor/boundaries';
import { findSteadyBreach } from '../detection/steadyFilter';
import type { Position } from '../geo/position';
import type { WatchState } from './watchState';

type JudgementContext = Pick<WatchState, 'setup' | 'settings' | 'detection'>;

/** Judges the newest accepted fix: as it is by default, or filtered when Steady GPS is on. */
export function judgeFix(
  fix: Position,
  { setup, settings, detection }: JudgementContext,
): Breach | null {
  return settings.steadyGps && detection.steadyFilter
    ? findSteadyBreach(detection.steadyFilter, setup)
    : findBreach(setup, fix);
}
