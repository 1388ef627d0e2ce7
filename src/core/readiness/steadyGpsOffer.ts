import { getMotion, isDragAlarmLikelyJump, isGpsJumpy } from '../watch/detectionSelectors';
import { getWatchStatus } from '../watch/watchSelectors';
import type { WatchState } from '../watch/watchState';

export const STEADY_GPS_TRADE_OFF = 'Steady GPS cuts false alarms, but a real drag rings later.';

export interface SteadyGpsOffer {
  /** The drag alarm that looked like a GPS jump. Null when the reason is jumpy GPS in general. */
  alarmId: string | null;
}

/**
 * Steady GPS delays the alarm, so it is never offered while the boat may be dragging.
 * After `declinedOffer`, only another alarm that looked like a jump renews the offer.
 */
export function findSteadyGpsOffer(
  state: WatchState,
  declinedOffer: SteadyGpsOffer | null,
): SteadyGpsOffer | null {
  const isAtRest = getWatchStatus(state) === 'armed' && getMotion(state) !== 'moving';
  if (state.settings.steadyGps || !isAtRest) return null;
  const alarmId = state.alarms.drag?.id;
  if (alarmId && alarmId !== declinedOffer?.alarmId && isDragAlarmLikelyJump(state)) {
    return { alarmId };
  }
  return !declinedOffer && isGpsJumpy(state) ? { alarmId: null } : null;
}
