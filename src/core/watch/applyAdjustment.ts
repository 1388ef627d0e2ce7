import type { AnchorSetup } from '../anchor/anchorSetup';
import { findBreach } from '../anchor/boundaries';
import { getDistanceM } from '../geo/geodesy';
import { closeAlarm } from './alarmTransitions';
import type { WatchState } from './watchState';

/** Replaces the setup and judges the last accepted fix against it. */
export function applyAdjustment(state: WatchState, setup: AnchorSetup): WatchState {
  const { acceptedFix } = state;
  if (!acceptedFix) return { ...state, setup };

  const breach = findBreach(setup, acceptedFix);
  const next: WatchState = {
    ...state,
    setup,
    acceptedFix: { ...acceptedFix, distanceM: getDistanceM(setup.anchor, acceptedFix) },
    breach,
    consecutiveBreachCount: breach ? Math.max(1, state.consecutiveBreachCount) : 0,
    acknowledgedExcessM: Math.min(state.acknowledgedExcessM, breach?.excessM ?? 0),
  };
  if (breach) return next;
  // Redrawing the zone around the boat is a deliberate response, so it acknowledges the alarm.
  return closeAlarm(next, 'drag', { ackAt: state.clock.nowMs, isCauseActive: false });
}
