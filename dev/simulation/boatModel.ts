import { normalizeLongitude, toDegrees, toRadians } from '@core/geo/geodesy';
import type { Offset } from '@core/geo/position';

import type { Random } from './random';

/** In a calm the chain's weight holds the boat at this fraction of the rode's reach. */
const CALM_REACH_RATIO = 0.55;
const STRETCH_TIME_CONSTANT_S = 45;
const MAX_SWING_SPEED_M_PER_S = 0.2;

export interface BoatConditions {
  /** Horizontal reach of the taut rode. */
  reachM: number;
  /** Distance from the bow to the phone. */
  phoneAftM: number;
  /** Bearing from the anchor to where the wind pushes the boat. */
  downwindDeg: number;
  /** 0 is a calm and 1 pulls the rode taut. */
  windStrength: number;
  yawAmplitudeDeg: number;
  yawPeriodS: number;
  dragSpeedMPerS: number;
}

export const DEFAULT_CONDITIONS: BoatConditions = {
  reachM: 24,
  phoneAftM: 5,
  downwindDeg: 60,
  windStrength: 0.6,
  yawAmplitudeDeg: 12,
  yawPeriodS: 170,
  dragSpeedMPerS: 0,
};

export interface BoatState {
  anchor: Offset;
  /** Distance from the anchor to the phone. */
  distanceM: number;
  /** Bearing from the anchor to the boat, without yaw. */
  meanBearingDeg: number;
  yawPhaseRad: number;
  windVeerDeg: number;
  gustStrength: number;
  position: Offset;
}

function translateOffset(origin: Offset, bearingDeg: number, distanceM: number): Offset {
  return {
    eastM: origin.eastM + distanceM * Math.sin(toRadians(bearingDeg)),
    northM: origin.northM + distanceM * Math.cos(toRadians(bearingDeg)),
  };
}

/** A boat directly above its anchor, about to fall back. */
export function createBoatState(anchor: Offset, conditions: BoatConditions): BoatState {
  return {
    anchor,
    distanceM: 0,
    meanBearingDeg: conditions.downwindDeg,
    yawPhaseRad: 0,
    windVeerDeg: 0,
    gustStrength: 0,
    position: anchor,
  };
}

/** Advances the boat by one second. */
export function stepBoat(boat: BoatState, conditions: BoatConditions, random: Random): BoatState {
  const windVeerDeg = random.nextCorrelated(boat.windVeerDeg, 14, 1500);
  const gustStrength = random.nextCorrelated(boat.gustStrength, 0.1, 120);

  const tension = Math.min(1, Math.max(0, conditions.windStrength + gustStrength));
  const reachRatio = CALM_REACH_RATIO + (1 - CALM_REACH_RATIO) * tension;
  const targetDistanceM = conditions.reachM * reachRatio + conditions.phoneAftM;
  const distanceM = boat.distanceM + (targetDistanceM - boat.distanceM) / STRETCH_TIME_CONSTANT_S;

  const turnDeg = normalizeLongitude(conditions.downwindDeg + windVeerDeg - boat.meanBearingDeg);
  const maxTurnDeg = toDegrees(MAX_SWING_SPEED_M_PER_S / Math.max(distanceM, 1));
  const meanBearingDeg = boat.meanBearingDeg + maxTurnDeg * Math.tanh(turnDeg / 30);

  const yawRateRad = ((2 * Math.PI) / conditions.yawPeriodS) * (1 + random.nextGaussian());
  const yawPhaseRad = boat.yawPhaseRad + yawRateRad;
  const bearingDeg = meanBearingDeg + conditions.yawAmplitudeDeg * Math.sin(yawPhaseRad);

  const anchor = translateOffset(boat.anchor, meanBearingDeg, conditions.dragSpeedMPerS);
  const position = translateOffset(anchor, bearingDeg, distanceM);
  return { anchor, distanceM, meanBearingDeg, yawPhaseRad, windVeerDeg, gustStrength, position };
}
