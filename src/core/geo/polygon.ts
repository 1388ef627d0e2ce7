import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { clamp } from '../math/clamp';
import { getOffset } from './geodesy';
import type { Offset, Position } from './position';

/** Builds a planar GeoJSON polygon. Offsets in metres are continuous across the antimeridian. */
export function createPlanarPolygon(vertices: Offset[]) {
  const closedRing = [...vertices, ...vertices.slice(0, 1)];
  return {
    type: 'Polygon' as const,
    coordinates: [closedRing.map(({ eastM, northM }) => [eastM, northM])],
  };
}

function getOriginToSegmentM(start: Offset, end: Offset): number {
  const eastDelta = end.eastM - start.eastM;
  const northDelta = end.northM - start.northM;
  const lengthSquared = eastDelta ** 2 + northDelta ** 2;
  if (lengthSquared === 0) return Math.hypot(start.eastM, start.northM);
  const projection = -(start.eastM * eastDelta + start.northM * northDelta) / lengthSquared;
  const fraction = clamp(projection, 0, 1);
  return Math.hypot(start.eastM + fraction * eastDelta, start.northM + fraction * northDelta);
}

/** Distance from `position` to the nearest edge when it is inside `polygon`, otherwise zero. */
export function getPenetrationM(polygon: Position[], position: Position): number {
  const vertices = polygon.map((vertex) => getOffset(position, vertex));
  if (!booleanPointInPolygon([0, 0], createPlanarPolygon(vertices))) return 0;
  const edgeDistancesM = vertices.map((vertex, index) =>
    getOriginToSegmentM(vertices.at(index - 1) ?? vertex, vertex),
  );
  return Math.min(...edgeDistancesM);
}
