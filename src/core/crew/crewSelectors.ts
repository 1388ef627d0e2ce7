import type { WatchSnapshot } from '../watch/watchSnapshot';
import { LINK_LOST_AGE_MS, type Acknowledgement, type LiveView, type Ring } from '../wire/live';
import { restoreWatchSnapshot } from '../wire/liveMapping';
import type { CrewState } from './crewState';

/** With no view for this long, the fault lies between this phone and the server. */
const SERVER_CONTACT_TIMEOUT_MS = 20_000;

type RunningView = Extract<LiveView, { sessionId: string }>;
export type LinkLossCause = 'boat_quiet' | 'phone_offline';

export function hasOpenSession(view: LiveView | null): view is RunningView {
  return view !== null && view.state !== 'idle' && view.state !== 'ended';
}

/** `view`, if a primary is responsible for an open session in it. */
export function getRunningView(view: LiveView | null): RunningView | null {
  return hasOpenSession(view) && view.primaryDeviceId !== null ? view : null;
}

/** The running watch of another phone. */
export function getFollowedView(state: CrewState): RunningView | null {
  return state.isOwnWatch ? null : getRunningView(state.view);
}

export function getTimeSinceViewMs(state: CrewState): number {
  return state.clock.nowMs - state.viewReceivedAt;
}

/** The server's measurement plus the time elapsed here, so no two clocks are compared. */
export function getStatusAgeMs(state: CrewState): number | null {
  const view = getFollowedView(state);
  return view && view.ageMs + getTimeSinceViewMs(state);
}

export function getCrewSnapshot(state: CrewState): WatchSnapshot | null {
  const view = getFollowedView(state);
  return view && restoreWatchSnapshot(view, getStatusAgeMs(state) ?? 0);
}

export function getLinkLossCause(state: CrewState): LinkLossCause | null {
  if ((getStatusAgeMs(state) ?? 0) < LINK_LOST_AGE_MS) return null;
  return getTimeSinceViewMs(state) >= SERVER_CONTACT_TIMEOUT_MS ? 'phone_offline' : 'boat_quiet';
}

export function isSameRing(first: Ring, second: Ring): boolean {
  return first.alarmId === second.alarmId && first.ringCount === second.ringCount;
}

/** Who has acknowledged the current ring of each open alarm. */
export function getAlarmAcknowledgements({ view }: CrewState): Acknowledgement[] {
  if (!hasOpenSession(view)) return [];
  return view.acknowledgements.filter((acknowledgement) =>
    view.alarms?.some(({ id, ringCount }) =>
      isSameRing(acknowledgement, { alarmId: id, ringCount }),
    ),
  );
}
