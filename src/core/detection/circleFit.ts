import type { Offset } from '../geo/position';
import { getMinorDeviation } from './covariance';

const ITERATION_COUNT = 6;

export interface WeightedPoint extends Offset {
  weight: number;
}

export interface CircleFit {
  centre: Offset;
  radiusM: number;
  /** Root mean square distance of the points from the circle. */
  residualM: number;
  /** Root mean square distance of the points from the straight line that fits them best. */
  lineResidualM: number;
  /** Length of the mean unit vector from the centre: 1 for one bearing, 0 for a full circle. */
  bearingConcentration: number;
}

interface PlaneSample {
  x: number;
  y: number;
  z: number;
  weight: number;
}

export function getSeparationM(from: Offset, to: Offset): number {
  return Math.sqrt((to.eastM - from.eastM) ** 2 + (to.northM - from.northM) ** 2);
}

function getWeightedMean<Item extends { weight: number }>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  const totalWeight = items.reduce((sum, item) => sum + item.weight, 0);
  return items.reduce((sum, item) => sum + item.weight * getValue(item), 0) / totalWeight;
}

function getMoments(samples: Omit<PlaneSample, 'z'>[]) {
  const meanX = getWeightedMean(samples, ({ x }) => x);
  const meanY = getWeightedMean(samples, ({ y }) => y);
  const xx = getWeightedMean(samples, ({ x }) => (x - meanX) ** 2);
  const yy = getWeightedMean(samples, ({ y }) => (y - meanY) ** 2);
  const xy = getWeightedMean(samples, ({ x, y }) => (x - meanX) * (y - meanY));
  return { meanX, meanY, xx, yy, xy };
}

/** Weighted least-squares slopes of z along x and y. Not finite when the samples are collinear. */
function fitSlopes(samples: PlaneSample[]): Offset {
  const { meanX, meanY, xx, yy, xy } = getMoments(samples);
  const xz = getWeightedMean(samples, ({ x, z }) => (x - meanX) * z);
  const yz = getWeightedMean(samples, ({ y, z }) => (y - meanY) * z);
  const determinant = xx * yy - xy * xy;
  return { eastM: (xz * yy - yz * xy) / determinant, northM: (yz * xx - xz * xy) / determinant };
}

/** Kåsa's algebraic fit. On a noisy arc it is biased towards the arc, so it is only a start. */
function estimateCentre(points: WeightedPoint[]): Offset {
  return fitSlopes(
    points.map(({ eastM: x, northM: y, weight }) => ({ x, y, z: (x * x + y * y) / 2, weight })),
  );
}

/** Each point's unit vector (x, y) and distance (z) from `centre`. */
function toPolarSamples(points: WeightedPoint[], centre: Offset): PlaneSample[] {
  return points.map((point) => {
    const distanceM = getSeparationM(centre, point);
    const x = (point.eastM - centre.eastM) / distanceM;
    const y = (point.northM - centre.northM) / distanceM;
    return { x, y, z: distanceM, weight: point.weight };
  });
}

/** One Gauss-Newton step on the points' distances from the circle. */
function refineCentre(points: WeightedPoint[], centre: Offset): Offset {
  const step = fitSlopes(toPolarSamples(points, centre));
  return { eastM: centre.eastM + step.eastM, northM: centre.northM + step.northM };
}

function getLineResidualM(points: WeightedPoint[]): number {
  const samples = points.map(({ eastM: x, northM: y, weight }) => ({ x, y, weight }));
  return getMinorDeviation(getMoments(samples));
}

/** The best circle around a given `centre`. */
export function fitRadius(points: WeightedPoint[], centre: Offset) {
  const samples = toPolarSamples(points, centre);
  const radiusM = getWeightedMean(samples, ({ z }) => z);
  return { radiusM, residualM: Math.sqrt(getWeightedMean(samples, ({ z }) => (z - radiusM) ** 2)) };
}

/** Geometric least-squares circle, or null when the points do not determine one. */
export function fitCircle(points: WeightedPoint[]): CircleFit | null {
  let centre = estimateCentre(points);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    centre = refineCentre(points, centre);
  }
  const { radiusM, residualM } = fitRadius(points, centre);
  if (!Number.isFinite(radiusM)) return null;
  const { meanX, meanY } = getMoments(toPolarSamples(points, centre));
  return {
    centre,
    radiusM,
    residualM,
    lineResidualM: getLineResidualM(points),
    bearingConcentration: Math.hypot(meanX, meanY),
  };
}
