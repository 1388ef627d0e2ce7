import { kinks } from '@turf/kinks';

import { applyOffset, getOffset } from '../geo/geodesy';
import { createPlanarPolygon } from '../geo/polygon';
import type { Offset, Position } from '../geo/position';
import type { KeepOutArea } from './anchorSetup';

/** A boat would cross a narrower area between two fixes. */
const MIN_MEAN_WIDTH_M = 1;

export type ShapeDefect = 'no_area' | 'self_intersection';

/** The mean of the vertices. `origin` is any position near `area`. */
export function getAreaCenter(area: KeepOutArea, origin: Position): Position {
  const offsets = area.map((vertex) => getOffset(origin, vertex));
  return applyOffset(origin, {
    eastM: offsets.reduce((sum, { eastM }) => sum + eastM, 0) / area.length,
    northM: offsets.reduce((sum, { northM }) => sum + northM, 0) / area.length,
  });
}

/** Sums the triangles that each edge forms with the origin (the shoelace formula). */
function measurePolygon(vertices: Offset[]) {
  let perimeterM = 0;
  let signedAreaM2 = 0;
  let unsignedAreaM2 = 0;
  vertices.forEach((end, index) => {
    const start = vertices.at(index - 1) ?? end;
    const triangleAreaM2 = (start.eastM * end.northM - end.eastM * start.northM) / 2;
    perimeterM += Math.hypot(end.eastM - start.eastM, end.northM - start.northM);
    signedAreaM2 += triangleAreaM2;
    unsignedAreaM2 += Math.abs(triangleAreaM2);
  });
  return { perimeterM, signedAreaM2, unsignedAreaM2 };
}

export function findShapeDefect(area: KeepOutArea): ShapeDefect | null {
  const vertices = area.map((vertex) => getOffset(area[0] ?? vertex, vertex));
  const { perimeterM, signedAreaM2, unsignedAreaM2 } = measurePolygon(vertices);
  const minAreaM2 = (MIN_MEAN_WIDTH_M * perimeterM) / 2;
  // The order matters: collinear edges intersect, and a symmetric figure of eight has no signed area.
  if (unsignedAreaM2 <= minAreaM2) return 'no_area';
  if (kinks(createPlanarPolygon(vertices)).features.length > 0) return 'self_intersection';
  return Math.abs(signedAreaM2) <= minAreaM2 ? 'no_area' : null;
}
