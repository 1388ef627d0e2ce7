import type { Alarm } from '../alarms/alarm';
import type { AnchorSetup } from '../anchor/anchorSetup';
import { getDriftSpeedMPerS, getMotion, getSteadyMarginM, type Motion } from './detectionSelectors';
import { getFixAgeMs, getOpenAlarms, getWatchStatus, type WatchStatus } from './watchSelectors';
import type { WatchFix, WatchState } from './watchState';

/** What screens show of a watch, whether it runs on this phone or on the boat's primary. */
export interface WatchSnapshot {
  sessionId: string;
  /** Watch time of the phone that runs the watch. */
  nowMs: number;
  status: WatchStatus;
  setup: AnchorSetup;
  /** The newest accepted fix. */
  fix: WatchFix | null;
  fixAgeMs: number;
  /** Accuracy of the newest fix, which is worse than `fix.accuracyM` while fixes are rejected. */
  accuracyM: number | null;
  batteryPct: number | null;
  /** Open alarms in descending priority. */
  alarms: Alarm[];
  /** With the primary's drag alert off, no phone rings for a drag. */
  isDragAlertOff?: boolean;
  motion?: Motion;
  /** Speed away from the anchor. Null unless `motion` is `moving` and the speed can be measured. */
  driftSpeedMPerS?: number | null;
  /** Distance that Steady GPS adds to the circle's limit. Null while it is off. */
  steadyMarginM?: number | null;
}

export function createWatchSnapshot(state: WatchState): WatchSnapshot {
  return {
    sessionId: state.sessionId,
    nowMs: state.clock.nowMs,
    status: getWatchStatus(state),
    setup: state.setup,
    fix: state.acceptedFix,
    fixAgeMs: getFixAgeMs(state),
    accuracyM: state.latestFix?.accuracyM ?? null,
    batteryPct: state.battery.pct,
    alarms: getOpenAlarms(state),
    isDragAlertOff: !state.settings.alertDrag,
    motion: getMotion(state),
    driftSpeedMPerS: getDriftSpeedMPerS(state),
    steadyMarginM: getSteadyMarginM(state),
  };
}
