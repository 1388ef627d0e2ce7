import { DRAG_REPEAT_DISTANCE_M, type Alarm } from '../alarms/alarm';
import type { Breach } from '../anchor/boundaries';
import {
  closeAlarm,
  findOpenAlarm,
  isResumeDue,
  openAlarm,
  resumeAlarm,
  setCauseActive,
  updateAlarm,
} from './alarmTransitions';
import { startExcursion } from './excursion';
import { isBreachConfirmed, isPositionKnown } from './watchSelectors';
import type { WatchState } from './watchState';

function shouldResumeOutside(state: WatchState, alarm: Alarm, breach: Breach): boolean {
  if (isResumeDue(state, alarm)) return true;
  if (alarm.phase === 'latched') return isBreachConfirmed(state);
  const furtherOutM = breach.excessM - state.acknowledgedExcessM;
  return alarm.phase === 'acknowledged' && furtherOutM >= DRAG_REPEAT_DISTANCE_M;
}

function evaluateOutside(state: WatchState, alarm: Alarm, breach: Breach): WatchState {
  if (!shouldResumeOutside(state, alarm, breach)) return state;
  return updateAlarm(resumeAlarm(startExcursion(state), alarm), 'drag', {
    boundary: breach.boundary,
  });
}

function evaluateInside(state: WatchState, alarm: Alarm): WatchState {
  if (alarm.phase === 'acknowledged') return closeAlarm(state, 'drag');
  if (!isResumeDue(state, alarm)) return state;
  if (!isPositionKnown(state)) return resumeAlarm(state, alarm);
  return updateAlarm(state, 'drag', { phase: 'latched', resumeAt: null });
}

export function evaluateDragAlarm(state: WatchState): WatchState {
  if (!state.settings.alertDrag) return closeAlarm(state, 'drag');

  const { breach } = state;
  const alarm = findOpenAlarm(state, 'drag');
  if (!alarm) {
    if (!breach || !isBreachConfirmed(state)) return state;
    return openAlarm(startExcursion(state), 'drag', { boundary: breach.boundary });
  }
  const next = setCauseActive(state, 'drag', breach !== null);
  return breach ? evaluateOutside(next, alarm, breach) : evaluateInside(next, alarm);
}
