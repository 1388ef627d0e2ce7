import type { Offset, Position } from './position';

export const EARTH_RADIUS_M = 6_371_000;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Wraps an angle into [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Wraps an angle into [-180, 180). */
export function normalizeLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing in degrees true. */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

/** Equirectangular projection around `origin`. Valid within a few kilometres of it. */
export function getOffset(origin: Position, position: Position): Offset {
  const lonDelta = normalizeLongitude(position.lon - origin.lon);
  return {
    eastM: toRadians(lonDelta) * EARTH_RADIUS_M * Math.cos(toRadians(origin.lat)),
    northM: toRadians(position.lat - origin.lat) * EARTH_RADIUS_M,
  };
}

/** Inverse of `getOffset`. */
export function applyOffset(origin: Position, offset: Offset): Position {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(origin.lat));
  return {
    lat: origin.lat + toDegrees(offset.northM / EARTH_RADIUS_M),
    lon: normalizeLongitude(origin.lon + toDegrees(offset.eastM / parallelRadiusM)),
  };
}

/** The position `distanceM` from `origin` along `bearingDeg`. Valid within a few kilometres. */
export function getDestination(origin: Position, bearingDeg: number, distanceM: number): Position {
  return applyOffset(origin, {
    eastM: distanceM * Math.sin(toRadians(bearingDeg)),
    northM: distanceM * Math.cos(toRadians(bearingDeg)),
  });
}
