import { findBreach } from '../anchor/boundaries';
import { getSwingCircle } from '../anchor/swingCircle';
import type { Session } from './session';
import type { ReplayFix } from './sessionReplay';
import { getSetupAt } from './sessionTimeline';

/** A run of fixes outside the safe area. `endedAt` is infinite if no fix inside follows it. */
interface TrackExcursion {
  startedAt: number;
  endedAt: number;
}

function listExcursions({ timeline }: Session, fixes: ReplayFix[]): TrackExcursion[] {
  const excursions: TrackExcursion[] = [];
  let startedAt: number | null = null;
  for (const fix of fixes) {
    if (findBreach(getSetupAt(timeline, fix.t), fix)) {
      startedAt ??= fix.t;
    } else if (startedAt !== null) {
      excursions.push({ startedAt, endedAt: fix.t });
      startedAt = null;
    }
  }
  if (startedAt !== null) excursions.push({ startedAt, endedAt: Infinity });
  return excursions;
}

/** The excursions during which no drag alarm fired or awaited acknowledgement. */
export function listUnalarmedExcursions(session: Session, fixes: ReplayFix[]): TrackExcursion[] {
  const dragAlarms = session.timeline.alarms.filter(({ kind }) => kind === 'drag');
  return listExcursions(session, fixes).filter(({ startedAt, endedAt }) =>
    dragAlarms.every(({ firedAt, ackAt }) => firedAt > endedAt || (ackAt ?? Infinity) < startedAt),
  );
}

/** The maximum comes from every fix, so it can pass the limit although the thinned track does not. */
export function hasUnalarmedMaximum({ summary, timeline }: Session): boolean {
  if (timeline.alarms.some(({ kind }) => kind === 'drag')) return false;
  const setups = [timeline.initialSetup, ...timeline.adjustments.map(({ setup }) => setup)];
  return setups.every((setup) => summary.maxDistanceM > getSwingCircle(setup).limitM);
}

export function isDuringExcursion(excursions: TrackExcursion[], timeMs: number): boolean {
  return excursions.some(({ startedAt, endedAt }) => startedAt <= timeMs && timeMs < endedAt);
}
