import type { Alarm } from '../alarms/alarm';
import { exceedsFixError, findBreach } from '../anchor/boundaries';
import { getStaleTimeoutMs } from '../settings/settings';
import {
  closeAlarm,
  findOpenAlarm,
  isResumeDue,
  openAlarm,
  resumeAlarm,
  setCauseActive,
} from './alarmTransitions';
import { isPositionKnown, isPositionStale } from './watchSelectors';
import type { WatchState } from './watchState';

/** Minimum time between an acknowledgement and a repeat caused by a low-accuracy fix. */
const POOR_FIX_REPEAT_MS = 120_000;

type GpsFault = 'stale' | 'gps_lost';

function detectGpsFault(state: WatchState): GpsFault | null {
  const { gps, clock, settings } = state;
  if (!gps.isProviderOn) return 'gps_lost';
  if (clock.nowMs < gps.graceUntil) return null;
  if (clock.nowMs - gps.lastFixAt >= 2 * getStaleTimeoutMs(settings)) return 'gps_lost';
  return isPositionStale(state) ? 'stale' : null;
}

/** Whether a rejected fix that arrived after the acknowledgement is outside despite its error. */
function isPoorFixRepeatDue(state: WatchState, { phase, ackAt }: Alarm): boolean {
  const { latestFix, acceptedFix, clock, gps } = state;
  if (phase !== 'acknowledged' || ackAt === null) return false;
  if (clock.nowMs - ackAt < POOR_FIX_REPEAT_MS || gps.lastFixAt <= ackAt) return false;
  if (!latestFix || latestFix.t === acceptedFix?.t) return false;
  const excessM = findBreach(state.setup, latestFix)?.excessM ?? 0;
  return exceedsFixError(excessM, latestFix.accuracyM);
}

/** Stale and the GPS lost that follows are one episode, so the phase and deadline carry over. */
function escalateToGpsLost(state: WatchState, { phase, ackAt, resumeAt }: Alarm): WatchState {
  const ringCount = phase === 'sounding' ? 1 : 0;
  return openAlarm(closeAlarm(state, 'stale'), 'gps_lost', { phase, ackAt, resumeAt, ringCount });
}

function evaluateOngoingFault(state: WatchState, alarm: Alarm): WatchState {
  const fault = detectGpsFault(state) ?? alarm.kind;
  if (isResumeDue(state, alarm) || isPoorFixRepeatDue(state, alarm)) {
    if (fault === alarm.kind) return resumeAlarm(state, alarm);
    return openAlarm(closeAlarm(state, alarm.kind), fault);
  }
  return alarm.kind === 'stale' && fault === 'gps_lost' ? escalateToGpsLost(state, alarm) : state;
}

/** Maintains the `stale` and `gps_lost` alarms, of which at most one is open. */
export function evaluateGpsAlarm(state: WatchState): WatchState {
  const alarm = findOpenAlarm(state, 'gps_lost') ?? findOpenAlarm(state, 'stale');
  if (!state.settings.alertGps) return alarm ? closeAlarm(state, alarm.kind) : state;
  if (!alarm) {
    const fault = detectGpsFault(state);
    return fault ? openAlarm(state, fault) : state;
  }

  const hasRecovered = isPositionKnown(state);
  const next = setCauseActive(state, alarm.kind, !hasRecovered);
  if (!hasRecovered) return evaluateOngoingFault(next, alarm);
  const isFinished = alarm.phase === 'acknowledged' || isResumeDue(next, alarm);
  return isFinished ? closeAlarm(next, alarm.kind) : next;
}
