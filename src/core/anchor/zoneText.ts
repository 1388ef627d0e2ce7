import { getBearingDeg } from '../geo/geodesy';
import type { Position } from '../geo/position';
import { formatBearing, getCompassPoint } from '../units/angle';
import type { KeepOutArea, Sector } from './anchorSetup';
import { getAreaCenter } from './keepOutShape';
import type { Zones } from './zoneEdit';

export function describeSector({ fromDeg, toDeg }: Sector): string {
  return `${formatBearing(fromDeg)} to ${formatBearing(toDeg)}`;
}

export function describeKeepOutArea(area: KeepOutArea, anchor: Position): string {
  return `${getCompassPoint(getBearingDeg(anchor, getAreaCenter(area, anchor)))} of the anchor`;
}

/** Null when there are no zones. */
export function describeZones({ sector, keepOut }: Zones): string | null {
  if (keepOut.length === 0) return sector && 'Safe sector';
  const areas = keepOut.length === 1 ? '1 keep-out area' : `${keepOut.length} keep-out areas`;
  return sector ? `Safe sector, ${areas}` : areas;
}
