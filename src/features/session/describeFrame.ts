import { describeLimit, getGapTitle } from '@core/session/sessionLog';
import type { ReplayFrame } from '@core/session/sessionReplay';
import { formatDistance, type UnitSystem } from '@core/units/length';

/** The words for one moment of a replay, on screen and for screen readers. */
export function describeFrame({ fix, gap, setup, isOutside }: ReplayFrame, units: UnitSystem) {
  if (gap) return { reading: 'Not watched', detail: getGapTitle(gap) };
  const limit = describeLimit(setup, units);
  if (!fix) return { reading: 'No position', detail: limit };
  return { reading: formatDistance(fix.distanceM, units), detail: isOutside ? 'Outside' : limit };
}
