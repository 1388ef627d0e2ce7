import type { AnchorSetup } from '../anchor/anchorSetup';
import { resetSwing } from '../detection/detection';
import { getDistanceM } from '../geo/geodesy';
import { closeAlarm } from './alarmTransitions';
import { judgeFix } from './judgeFix';
import type { WatchState } from './watchState';

function hasSwingChanged(previous: AnchorSetup, next: AnchorSetup): boolean {
  return previous.rodeM !== next.rodeM || getDistanceM(previous.anchor, next.anchor) > 0;
}

/** Replaces the setup and judges the last accepted fix against it. */
export function applyAdjustment(state: WatchState, setup: AnchorSetup): WatchState {
  const { acceptedFix, settings } = state;
  if (!acceptedFix) return { ...state, setup };

  const detection = hasSwingChanged(state.setup, setup)
    ? resetSwing(state.detection)
    : state.detection;
  const breach = judgeFix(acceptedFix, { setup, settings, detection });
  const next: WatchState = {
    ...state,
    setup,
    detection,
    acceptedFix: { ...acceptedFix, distanceM: getDistanceM(setup.anchor, acceptedFix) },
    breach,
    consecutiveBreachCount: breach ? Math.max(1, state.consecutiveBreachCount) : 0,
    acknowledgedExcessM: Math.min(state.acknowledgedExcessM, breach?.excessM ?? 0),
  };
  if (breach) return next;
  // Redrawing the zone around the boat is a deliberate response, so it acknowledges the alarm.
  return closeAlarm(next, 'drag', { ackAt: state.clock.nowMs, isCauseActive: false });
}
