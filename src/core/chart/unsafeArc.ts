import type { AnchorSetup } from '../anchor/anchorSetup';
import { getSectorWidthDeg, SECTOR_EXEMPT_RADIUS_M } from '../anchor/boundaries';
import { getSwingCircle } from '../anchor/swingCircle';

/** Runs clockwise from `fromDeg` for `widthDeg`. */
export interface Arc {
  fromDeg: number;
  widthDeg: number;
}

/** The part of the circle in which the safe sector raises the alarm, or null if there is none. */
export function findUnsafeArc(setup: AnchorSetup): Arc | null {
  if (!setup.sector || getSwingCircle(setup).limitM <= SECTOR_EXEMPT_RADIUS_M) return null;
  const widthDeg = 360 - getSectorWidthDeg(setup.sector);
  return widthDeg === 0 ? null : { fromDeg: setup.sector.toDeg, widthDeg };
}
