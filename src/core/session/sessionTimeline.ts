import { anchorSetupSchema, type AnchorSetup } from '../anchor/anchorSetup';
import { getDistanceM } from '../geo/geodesy';
import { SETTING_RANGES } from '../settings/settings';
import type { Fix } from '../watch/fix';
import type { Gap } from '../watch/watchState';
import type { LoggedAlarm, SessionEvent, SetupEvent } from './sessionEvents';
import type { SessionSummary } from './sessionSummary';

const MIN_GAP_MS = SETTING_RANGES.staleTimeoutS.min * 1000;

/** A session's log without its repetitions. Each list ascends in time. */
export interface SessionTimeline {
  initialSetup: AnchorSetup;
  adjustments: SetupEvent[];
  /** `ackAt` is the first acknowledgement. */
  alarms: LoggedAlarm[];
  /** No two overlap. */
  gaps: Gap[];
}

/** Parsing puts the keys in one order. */
function serializeSetup(setup: AnchorSetup): string {
  return JSON.stringify(anchorSetupSchema.parse(setup));
}

function mergeSetups(events: SetupEvent[]): SetupEvent[] {
  const sortedEvents = [...events].sort((first, second) => first.appliedAt - second.appliedAt);
  const texts = sortedEvents.map(({ setup }) => serializeSetup(setup));
  return sortedEvents.filter((_, index) => texts[index] !== texts[index - 1]);
}

function mergeAlarms(events: LoggedAlarm[]): LoggedAlarm[] {
  const alarmsById = new Map<string, LoggedAlarm>();
  for (const event of events) {
    const other = alarmsById.get(event.id) ?? event;
    const { ackAt } = (event.ackAt ?? Infinity) < (other.ackAt ?? Infinity) ? event : other;
    alarmsById.set(event.id, { ...other, ackAt, fix: other.fix ?? event.fix });
  }
  return [...alarmsById.values()].sort((first, second) => first.firedAt - second.firedAt);
}

/** Each gap keeps only the part that no gap with an earlier end covers. */
function mergeGaps(gaps: Gap[]): Gap[] {
  const mergedGaps: Gap[] = [];
  for (const gap of [...gaps].sort((first, second) => first.endedAt - second.endedAt)) {
    const { cause, endedAt } = gap;
    const startedAt = Math.max(gap.startedAt, mergedGaps.at(-1)?.endedAt ?? -Infinity);
    if (endedAt - startedAt >= MIN_GAP_MS) mergedGaps.push({ cause, startedAt, endedAt });
  }
  return mergedGaps;
}

/** `summary.setup` applies throughout when `events` has lost every setup. */
export function createSessionTimeline(
  summary: Pick<SessionSummary, 'setup' | 'openGap'>,
  events: SessionEvent[],
): SessionTimeline {
  const [firstSetup, ...adjustments] = mergeSetups(
    events.filter((event) => event.type === 'setup'),
  );
  const gaps = events.filter((event) => event.type === 'gap');
  return {
    initialSetup: firstSetup?.setup ?? summary.setup,
    adjustments,
    alarms: mergeAlarms(events.filter((event) => event.type === 'alarm')),
    gaps: mergeGaps(summary.openGap ? [...gaps, summary.openGap] : gaps),
  };
}

export function getSetupAt(timeline: SessionTimeline, timeMs: number): AnchorSetup {
  const adjustment = timeline.adjustments.findLast(({ appliedAt }) => appliedAt <= timeMs);
  return adjustment?.setup ?? timeline.initialSetup;
}

/** Distance from where the anchor was at the time of `fix`. */
export function getAnchorDistanceM(timeline: SessionTimeline, fix: Fix): number {
  return getDistanceM(getSetupAt(timeline, fix.t).anchor, fix);
}
