import type { Alarm } from '../alarms/alarm';
import {
  closeAlarm,
  findOpenAlarm,
  isResumeDue,
  openAlarm,
  resumeAlarm,
  setCauseActive,
} from './alarmTransitions';
import { isDriftSuspected } from './detectionSelectors';
import type { WatchState } from './watchState';

/** No new warning follows a warning or a drag alarm within this time: the crew already knows. */
const COOLDOWN_MS = 30 * 60_000;

function isInCooldown(state: WatchState, alarm: Alarm | undefined): boolean {
  return !!alarm && state.clock.nowMs - (alarm.ackAt ?? alarm.firedAt) < COOLDOWN_MS;
}

function shouldOpenWarning(state: WatchState): boolean {
  const { detection, acceptedFix, breach, alarms } = state;
  const isDrifting = detection.driftDetectedAt === acceptedFix?.t;
  if (!isDrifting || breach) return false;
  return !isInCooldown(state, alarms.drag_warning) && !isInCooldown(state, alarms.drag);
}

/** Maintains the early warning. An open drag alarm supersedes it. */
export function evaluateDragWarning(state: WatchState): WatchState {
  if (!state.settings.alertDragWarning || findOpenAlarm(state, 'drag')) {
    return closeAlarm(state, 'drag_warning');
  }
  const isCauseActive = isDriftSuspected(state);
  const alarm = findOpenAlarm(state, 'drag_warning');
  if (!alarm) {
    return isCauseActive && shouldOpenWarning(state) ? openAlarm(state, 'drag_warning') : state;
  }
  const next = setCauseActive(state, 'drag_warning', isCauseActive);
  if (!isResumeDue(next, alarm)) return next;
  return isCauseActive ? resumeAlarm(next, alarm) : closeAlarm(next, 'drag_warning');
}
