import { describeLimit, getGapTitle } from '@core/session/sessionLog';
import type { ReplayFrame } from '@core/session/sessionReplay';
import { formatDistance, type UnitSystem } from '@core/units/length';

export interface DisplayedFrame extends ReplayFrame {
  /** Whether the position is outside the safe area although no drag alarm rang. */
  isUnalarmed: boolean;
}

/** The words for one moment of a replay, on screen and for screen readers. */
export function describeFrame(frame: DisplayedFrame, units: UnitSystem) {
  const { fix, gap, setup, isOutside, isUnalarmed } = frame;
  if (gap) return { reading: 'Not watched', detail: getGapTitle(gap) };
  const limit = describeLimit(setup, units);
  if (!fix) return { reading: 'No position', detail: limit };
  const reading = formatDistance(fix.distanceM, units);
  if (!isOutside) return { reading, detail: limit };
  return { reading, detail: isUnalarmed ? 'Outside, no alarm' : 'Outside' };
}
