import { z } from 'zod';

import { getBearingDeg, getDistanceM, normalizeBearing, toRadians } from '../geo/geodesy';
import { getPenetrationM } from '../geo/polygon';
import type { Position } from '../geo/position';
import type { AnchorSetup, Sector } from './anchorSetup';
import { getSwingCircle } from './swingCircle';

/** The sector does not apply within this distance of the anchor, where GPS error sets the bearing. */
export const SECTOR_EXEMPT_RADIUS_M = 10;

export const boundarySchema = z.enum(['circle', 'sector', 'keep_out']);

export const breachSchema = z.object({
  boundary: boundarySchema,
  /** Distance past the boundary. Always positive. */
  excessM: z.number(),
});

export type Boundary = z.infer<typeof boundarySchema>;
export type Breach = z.infer<typeof breachSchema>;

/** Clockwise extent in (0, 360]. Equal bearings mean the full circle. */
export function getSectorWidthDeg({ fromDeg, toDeg }: Sector): number {
  return normalizeBearing(toDeg - fromDeg) || 360;
}

/** Distance by which `position` is outside `sector`. Zero or negative when it is not outside. */
export function getSectorExcessM(sector: Sector, anchor: Position, position: Position): number {
  const distanceM = getDistanceM(anchor, position);
  const clockwiseDeg = normalizeBearing(getBearingDeg(anchor, position) - sector.fromDeg);
  const outsideDeg = Math.min(clockwiseDeg - getSectorWidthDeg(sector), 360 - clockwiseDeg);
  if (outsideDeg <= 0) return 0;
  const edgeDistanceM = distanceM * Math.sin(toRadians(Math.min(outsideDeg, 90)));
  return Math.min(edgeDistanceM, distanceM - SECTOR_EXEMPT_RADIUS_M);
}

/** The boundary that `position` is furthest past, or null when it is inside the safe zone. */
export function findBreach(setup: AnchorSetup, position: Position): Breach | null {
  const distanceM = getDistanceM(setup.anchor, position);
  let worst: Breach = { boundary: 'circle', excessM: distanceM - getSwingCircle(setup).limitM };

  if (setup.sector) {
    const excessM = getSectorExcessM(setup.sector, setup.anchor, position);
    if (excessM > worst.excessM) worst = { boundary: 'sector', excessM };
  }
  for (const area of setup.keepOut) {
    const excessM = getPenetrationM(area, position);
    if (excessM > worst.excessM) worst = { boundary: 'keep_out', excessM };
  }
  return worst.excessM > 0 ? worst : null;
}

/** Whether one fix is so far past a boundary that its reported accuracy cannot explain it. */
export function exceedsFixError(excessM: number, accuracyM: number): boolean {
  return excessM > 2 * accuracyM;
}
