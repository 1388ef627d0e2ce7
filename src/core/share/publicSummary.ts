import { getAlarmTitle } from '../alarms/alarmAlerts';
import { isFixCurrent } from '../chart/watchBoat';
import type { WatchSnapshot } from '../watch/watchSnapshot';
import { LINK_LOST_AGE_MS, type LiveStatus } from '../wire/live';
import { restoreWatchSnapshot } from '../wire/liveMapping';

/** Applies whatever stale timeout the skipper has set. It exceeds the longest GPS interval. */
const MAX_FIX_AGE_MS = 90_000;

export type PublicState =
  'starting' | 'armed' | 'warning' | 'alarm' | 'stale' | 'link_lost' | 'ended';

/** What the public page may say about a watch. */
export interface PublicSummary {
  state: PublicState;
  explanation: string;
  snapshot: WatchSnapshot;
  isPositionCurrent: boolean;
}

const EXPLANATIONS: Record<Exclude<PublicState, 'alarm'>, string> = {
  starting: 'The watch has started and is waiting for a good GPS position.',
  armed: 'The watch is on, and all is quiet.',
  warning: 'The anchor may be dragging. The boat has moved in a way that a swing doesn’t explain.',
  stale: 'The boat has no accurate GPS position. It may have moved since it was last seen.',
  link_lost: 'The boat has gone quiet. It may have no signal, and it may have moved since.',
  ended: 'This watch has ended. The boat may have moved on since it was last seen.',
};

function getState(snapshot: WatchSnapshot, ageMs: number): PublicState {
  const { status, alarms, fix, fixAgeMs } = snapshot;
  if (status === 'ended' || status === 'alarm') return status;
  if (ageMs >= LINK_LOST_AGE_MS) return 'link_lost';
  if (status !== 'armed') return status;
  if (!fix || fixAgeMs >= MAX_FIX_AGE_MS) return 'stale';
  return alarms.some(({ kind }) => kind === 'drag_warning') ? 'warning' : 'armed';
}

function explainAlarm({ alarms }: WatchSnapshot, isPositionCurrent: boolean): string {
  if (!isPositionCurrent) return 'The drag alarm was raised, and where the boat is now is unknown.';
  const dragAlarm = alarms.find(({ kind }) => kind === 'drag');
  if (!dragAlarm) return 'The boat has left its safe area.';
  return dragAlarm.isCauseActive
    ? `${getAlarmTitle(dragAlarm)}.`
    : 'The boat left its safe area and is back inside.';
}

function explainState(state: PublicState, snapshot: WatchSnapshot, isPositionCurrent: boolean) {
  if (state === 'alarm') return explainAlarm(snapshot, isPositionCurrent);
  if (state === 'armed' && snapshot.isDragAlertOff) {
    return 'The position is live, but the skipper has switched the drag alarm off.';
  }
  return EXPLANATIONS[state];
}

/** Summarizes `status` as it stands `ageMs` after it reached the server. */
export function createPublicSummary(status: LiveStatus, ageMs: number): PublicSummary {
  const snapshot = restoreWatchSnapshot(status, ageMs);
  const state = getState(snapshot, ageMs);
  const isPositionCurrent =
    snapshot.fix !== null &&
    ageMs < getExpiryAgeMs(status) &&
    isFixCurrent(snapshot, MAX_FIX_AGE_MS);
  const explanation = explainState(state, snapshot, isPositionCurrent);
  return { state, explanation, snapshot, isPositionCurrent };
}

/** The age of `status` from which its position is no longer current. */
export function getExpiryAgeMs({ fixAgeMs = 0 }: LiveStatus): number {
  return Math.min(LINK_LOST_AGE_MS, Math.ceil(MAX_FIX_AGE_MS - fixAgeMs));
}
