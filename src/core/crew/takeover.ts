import { getDistanceM } from '../geo/geodesy';
import type { Position } from '../geo/position';
import type { LiveView } from '../wire/live';
import { getRunningView } from './crewSelectors';

/** A boat's length plus the error of two phones' fixes. */
const NEAR_BOAT_DISTANCE_M = 50;

export interface Takeover {
  /** From this phone to the boat's last position. Null while this phone has no fix. */
  distanceM: number | null;
  isNearBoat: boolean;
}

/** Returns null when the boat has no running watch to take over. */
export function assessTakeover(view: LiveView | null, position: Position | null): Takeover | null {
  const running = getRunningView(view);
  if (!running) return null;
  const boat = { lat: running.lat ?? running.anchorLat, lon: running.lon ?? running.anchorLon };
  const distanceM = position && getDistanceM(position, boat);
  return { distanceM, isNearBoat: distanceM !== null && distanceM <= NEAR_BOAT_DISTANCE_M };
}
