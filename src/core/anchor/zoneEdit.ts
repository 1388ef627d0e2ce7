import { getPenetrationM } from '../geo/polygon';
import type { Position } from '../geo/position';
import { parseBearing } from '../units/numberInput';
import type { SetupValues } from './anchorSetup';
import { getSectorExcessM, getSectorWidthDeg } from './boundaries';
import { getEditedArea, type KeepOutEdit } from './keepOutEdit';
import { findShapeDefect, type ShapeDefect } from './keepOutShape';
import type { SectorEdit } from './sectorEdit';

/** An unconfirmed change to one zone of an anchor draft. */
export type ZoneEdit = SectorEdit | KeepOutEdit;

export type Zones = Pick<SetupValues, 'sector' | 'keepOut'>;

const DEFECT_MESSAGES: Record<ShapeDefect, string> = {
  no_area: 'This shape has no area. Drag its corners apart.',
  self_intersection: 'The outline crosses itself. Move or remove a corner.',
};

export function hasZones({ sector, keepOut }: Zones): boolean {
  return sector !== null || keepOut.length > 0;
}

export function applyZoneEdit({ sector, keepOut }: Zones, edit: ZoneEdit): Zones {
  if (edit.kind === 'sector') return { sector: edit.sector, keepOut };
  const areas = [...keepOut];
  areas[edit.areaIndex] = getEditedArea(edit);
  return { sector, keepOut: areas };
}

function findSectorError(edit: SectorEdit, anchor: Position, boat: Position | null): string | null {
  if (Object.values(edit.bearingTexts).some((text) => parseBearing(text).error !== undefined)) {
    return 'Check the bearings.';
  }
  if (getSectorWidthDeg(edit.sector) === 360) return 'The two bearings must differ.';
  if (boat && getSectorExcessM(edit.sector, anchor, boat) > 0) {
    return 'The boat is outside this sector, so the alarm would ring.';
  }
  return null;
}

function findKeepOutError(edit: KeepOutEdit, boat: Position | null): string | null {
  const area = getEditedArea(edit);
  const defect = findShapeDefect(area);
  if (defect) return DEFECT_MESSAGES[defect];
  if (boat && getPenetrationM(area, boat) > 0) {
    return 'The boat is inside this area, so the alarm would ring.';
  }
  return null;
}

/** The reason for refusing `edit`, or null. `boat` is null if its position is unknown. */
export function findZoneError(
  edit: ZoneEdit,
  anchor: Position,
  boat: Position | null,
): string | null {
  return edit.kind === 'sector'
    ? findSectorError(edit, anchor, boat)
    : findKeepOutError(edit, boat);
}
