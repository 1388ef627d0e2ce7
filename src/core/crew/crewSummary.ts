import type { DeviceCheck, DeviceCheckResults } from '../readiness/deviceChecks';
import type { WatchSnapshot } from '../watch/watchSnapshot';
import type { Acknowledgement } from '../wire/live';
import type { Presence } from '../wire/member';
import type { CrewNotice } from './crewNotice';
import {
  getAlarmAcknowledgements,
  getCrewSnapshot,
  getLinkLossCause,
  getStatusAgeMs,
  type LinkLossCause,
} from './crewSelectors';
import type { CrewState } from './crewState';
import { findWakeBlockingCheck, getOwnWakeState } from './wakeState';

/** What screens show of the boat that this phone follows. */
export interface CrewSummary {
  /** The watch that another phone keeps. Null when there is none, and on the primary. */
  snapshot: WatchSnapshot | null;
  /** Time since the primary wrote `snapshot`. */
  statusAgeMs: number | null;
  /** Null while the link holds. */
  linkLossCause: LinkLossCause | null;
  /** Who has acknowledged the open alarms. Also set on the primary. */
  acknowledgements: Acknowledgement[];
  wakeState: Presence['wakeState'];
  /** The reason for a `wakeState` of `not_permitted`. */
  blockingCheck: DeviceCheck | null;
  isOffWatch: boolean;
  isLapsed: boolean;
  notice: CrewNotice | null;
}

export function summarizeCrew(state: CrewState, results: DeviceCheckResults | null): CrewSummary {
  return {
    snapshot: getCrewSnapshot(state),
    statusAgeMs: getStatusAgeMs(state),
    linkLossCause: getLinkLossCause(state),
    acknowledgements: getAlarmAcknowledgements(state),
    wakeState: getOwnWakeState(state, results),
    blockingCheck: results && findWakeBlockingCheck(results),
    isOffWatch: state.isOffWatch,
    isLapsed: state.isLapsed,
    notice: state.notice,
  };
}
