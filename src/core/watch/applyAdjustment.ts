import type { AnchorSetup } from '../anchor/anchorSetup';
import { adjustDetection } from '../detection/detection';
import { getDistanceM } from '../geo/geodesy';
import { closeAlarm } from './alarmTransitions';
import { judgeFix } from './judgeFix';
import type { WatchState } from './watchState';

/** Replaces the setup and judges the last accepted fix against it. */
export function applyAdjustment(state: WatchState, setup: AnchorSetup): WatchState {
  const { acceptedFix, settings } = state;
  if (!acceptedFix) return { ...state, setup };

  const detection = adjustDetection(state.detection, acceptedFix, state.setup, setup);
  const breach = judgeFix(acceptedFix, { setup, settings, detection });
  let next: WatchState = {
    ...state,
    setup,
    detection,
    acceptedFix: { ...acceptedFix, distanceM: getDistanceM(setup.anchor, acceptedFix) },
    breach,
    consecutiveBreachCount: breach ? Math.max(1, state.consecutiveBreachCount) : 0,
    acknowledgedExcessM: Math.min(state.acknowledgedExcessM, breach?.excessM ?? 0),
  };
  // Redrawing the zone around the boat is a deliberate response, so it acknowledges the alarms.
  const acknowledgement = { ackAt: state.clock.nowMs, isCauseActive: false };
  if (!detection.swing) next = closeAlarm(next, 'drag_warning', acknowledgement);
  return breach ? next : closeAlarm(next, 'drag', acknowledgement);
}
