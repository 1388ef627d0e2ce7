import { normalizeLongitude, toDegrees, toRadians } from '@core/geo/geodesy';
import type { Offset } from '@core/geo/position';
import { clamp } from '@core/math/clamp';

import type { Random } from './random';

/** In a calm the chain's weight holds the boat at this fraction of the rode's reach. */
const CALM_REACH_RATIO = 0.55;
const STRETCH_TIME_CONSTANT_S = 45;
const WALKING_SPEED_M_PER_S = 0.7;
const MAX_SWING_SPEED_M_PER_S = 0.2;
/** The boat rides up to its anchor and falls back by this fraction of its distance. */
const SURGE_RATIO = 0.03;
const SURGE_TIME_CONSTANT_S = 12;
/** Gusts widen the yaw by this multiple of their strength. */
const GUST_YAW_GAIN = 3;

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
  /** Distance from the anchor to the phone, without surge. */
  distanceM: number;
  /** Follows `BoatConditions.phoneAftM` at walking speed. */
  phoneAftM: number;
  /** Bearing from the anchor to the boat, without yaw. */
  meanBearingDeg: number;
  yawPhaseRad: number;
  windVeerDeg: number;
  gustStrength: number;
  surgeRatio: number;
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
    phoneAftM: conditions.phoneAftM,
    meanBearingDeg: conditions.downwindDeg,
    yawPhaseRad: 0,
    windVeerDeg: 0,
    gustStrength: 0,
    surgeRatio: 0,
    position: anchor,
  };
}

function stepDistance(boat: BoatState, conditions: BoatConditions, gustStrength: number) {
  const tension = clamp(conditions.windStrength + gustStrength, 0, 1);
  const reachRatio = CALM_REACH_RATIO + (1 - CALM_REACH_RATIO) * tension;
  const targetDistanceM = conditions.reachM * reachRatio + boat.phoneAftM;
  const stretchM = (targetDistanceM - boat.distanceM) / STRETCH_TIME_CONSTANT_S;
  const walkedM = clamp(
    conditions.phoneAftM - boat.phoneAftM,
    -WALKING_SPEED_M_PER_S,
    WALKING_SPEED_M_PER_S,
  );
  return { distanceM: boat.distanceM + stretchM + walkedM, phoneAftM: boat.phoneAftM + walkedM };
}

/** Advances the boat by one second. */
export function stepBoat(boat: BoatState, conditions: BoatConditions, random: Random): BoatState {
  const windVeerDeg = random.nextCorrelated(boat.windVeerDeg, 14, 1500);
  const gustStrength = random.nextCorrelated(boat.gustStrength, 0.1, 120);
  const surgeRatio = random.nextCorrelated(boat.surgeRatio, SURGE_RATIO, SURGE_TIME_CONSTANT_S);

  const { distanceM, phoneAftM } = stepDistance(boat, conditions, gustStrength);

  const turnDeg = normalizeLongitude(conditions.downwindDeg + windVeerDeg - boat.meanBearingDeg);
  const maxTurnDeg = toDegrees(MAX_SWING_SPEED_M_PER_S / Math.max(distanceM, 1));
  const meanBearingDeg = boat.meanBearingDeg + maxTurnDeg * Math.tanh(turnDeg / 30);

  const yawRateRad = ((2 * Math.PI) / conditions.yawPeriodS) * (1 + random.nextGaussian());
  const yawPhaseRad = boat.yawPhaseRad + yawRateRad;
  const yawAmplitudeDeg = conditions.yawAmplitudeDeg * (1 + GUST_YAW_GAIN * gustStrength);
  const bearingDeg = meanBearingDeg + yawAmplitudeDeg * Math.sin(yawPhaseRad);

  const anchor = translateOffset(boat.anchor, meanBearingDeg, conditions.dragSpeedMPerS);
  const position = translateOffset(anchor, bearingDeg, distanceM * (1 + surgeRatio));
  return {
    anchor,
    distanceM,
    phoneAftM,
    meanBearingDeg,
    yawPhaseRad,
    windVeerDeg,
    gustStrength,
    surgeRatio,
    position,
  };
}
