import {
  DRAG_REPEAT_DISTANCE_M,
  REPEAT_DELAY_MS,
  SNOOZE_DURATION_MS,
  type Alarm,
} from '../alarms/alarm';
import type { Alert } from '../alarms/alert';
import { exceedsFixError, findBreach } from '../anchor/boundaries';
import type { AlarmAction } from '../watch/watchEvent';
import type { WatchSnapshot } from '../watch/watchSnapshot';
import { getAlertRing } from './crewAlerts';
import { getCrewSnapshot, getLinkLossCause, isSameRing } from './crewSelectors';
import type { CrewState, RingRepeat, RingResponse } from './crewState';

/** Two consecutive statuses of the boat. `nowMs` is the crew phone's time. */
interface StatusChange {
  previous: WatchSnapshot;
  next: WatchSnapshot;
  nowMs: number;
}

function getExcessM(snapshot: WatchSnapshot | null): number {
  if (!snapshot?.fix) return 0;
  return findBreach(snapshot.setup, snapshot.fix)?.excessM ?? 0;
}

export function createResponse(
  state: CrewState,
  alert: Alert,
  actionType: AlarmAction['type'],
): RingResponse {
  const { nowMs } = state.clock;
  const response = { ...getAlertRing(alert), resumeAt: null, repeat: null };
  if (actionType === 'silence') return { ...response, resumeAt: nowMs + SNOOZE_DURATION_MS };

  const repeatDelayMs = REPEAT_DELAY_MS[alert.kind];
  if (repeatDelayMs === undefined) return response;
  const dueAt = alert.isCauseActive ? nowMs + repeatDelayMs : null;
  return { ...response, repeat: { dueAt, excessM: getExcessM(getCrewSnapshot(state)) } };
}

/** The alarm of `response`, or the GPS lost into which its Stale has escalated. */
function findCoveredAlarm(response: RingResponse, { previous, next }: StatusChange) {
  const isRespondedTo = (alarm: Alarm) => isSameRing(response, getAlertRing(alarm));
  const previousAlarm = previous.alarms.find(isRespondedTo);
  const isSameOutage = previousAlarm?.kind === 'stale' && previous.fix?.t === next.fix?.t;
  const isEscalation = ({ kind, phase }: Alarm) =>
    isSameOutage && kind === 'gps_lost' && phase === previousAlarm.phase;
  return next.alarms.find(isRespondedTo) ?? next.alarms.find(isEscalation);
}

/** The drag rule, applied to the fixes that reach this phone. */
function isBreachConfirmed({ previous, next }: StatusChange): boolean {
  if (!next.fix) return false;
  const wasOutside = previous.alarms.some((alarm) => alarm.kind === 'drag' && alarm.isCauseActive);
  const isSecondFix = wasOutside && previous.fix?.t !== next.fix.t;
  return isSecondFix || exceedsFixError(getExcessM(next), next.fix.accuracyM);
}

function isRepeatDue({ dueAt, excessM }: RingRepeat, alarm: Alarm, change: StatusChange): boolean {
  const isDrag = alarm.kind === 'drag';
  if (dueAt === null) return !isDrag || isBreachConfirmed(change);
  const isFurtherOut = isDrag && getExcessM(change.next) - excessM >= DRAG_REPEAT_DISTANCE_M;
  return isFurtherOut || change.nowMs >= dueAt;
}

/** Returns null when `response` has expired. */
function updateResponse(response: RingResponse, change: StatusChange): RingResponse | null {
  const alarm = findCoveredAlarm(response, change);
  if (!alarm) return response;
  const { repeat } = response;
  const current = { ...response, ...getAlertRing(alarm) };
  if (!repeat || alarm.phase !== 'sounding') return current;
  if (!alarm.isCauseActive) return { ...current, repeat: { ...repeat, dueAt: null } };
  return isRepeatDue(repeat, alarm, change) ? null : current;
}

/**
 * The responses that remain after a new view. An unattended primary sounds one ring indefinitely,
 * so this phone expires its own acknowledgements by the rules that the primary applies to its own.
 */
export function updateResponses(previousState: CrewState, state: CrewState): RingResponse[] {
  const previous = getCrewSnapshot(previousState);
  const next = getCrewSnapshot(state);
  if (!previous || !next || getLinkLossCause(state)) return state.responses;
  const change = { previous, next, nowMs: state.clock.nowMs };
  return state.responses.flatMap((response) => updateResponse(response, change) ?? []);
}
