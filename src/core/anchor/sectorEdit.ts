import { getBearingDeg, getDestination, normalizeBearing } from '../geo/geodesy';
import type { Position } from '../geo/position';
import { parseBearing } from '../units/numberInput';
import type { AnchorSetup, Sector } from './anchorSetup';
import { getSwingCircle } from './swingCircle';

const DEFAULT_WIDTH_DEG = 180;

export type SectorEdge = keyof Sector;

export const SECTOR_EDGES: readonly SectorEdge[] = ['fromDeg', 'toDeg'];

export interface SectorEdit {
  kind: 'sector';
  /** The last valid content of `bearingTexts`, which the chart draws while a field has an error. */
  sector: Sector;
  bearingTexts: Record<SectorEdge, string>;
  isEdited: boolean;
}

function getWholeBearingDeg(anchor: Position, position: Position): number {
  return normalizeBearing(Math.round(getBearingDeg(anchor, position)));
}

function createDefaultSector(anchor: Position, boat: Position | null): Sector {
  const boatBearingDeg = getWholeBearingDeg(anchor, boat ?? anchor);
  return {
    fromDeg: normalizeBearing(boatBearingDeg - DEFAULT_WIDTH_DEG / 2),
    toDeg: normalizeBearing(boatBearingDeg + DEFAULT_WIDTH_DEG / 2),
  };
}

/** Edits the sector of `setup`, or a new one that is centred on `boat`. */
export function createSectorEdit(setup: AnchorSetup, boat: Position | null): SectorEdit {
  const sector = setup.sector ?? createDefaultSector(setup.anchor, boat);
  const bearingTexts = { fromDeg: String(sector.fromDeg), toDeg: String(sector.toDeg) };
  return { kind: 'sector', sector, bearingTexts, isEdited: false };
}

export function setEdgeText(edit: SectorEdit, edge: SectorEdge, text: string): SectorEdit {
  return {
    ...edit,
    sector: { ...edit.sector, [edge]: parseBearing(text).value ?? edit.sector[edge] },
    bearingTexts: { ...edit.bearingTexts, [edge]: text },
    isEdited: true,
  };
}

/** Rotates `edge` about `anchor` until it points at `position`. */
export function rotateEdge(
  edit: SectorEdit,
  edge: SectorEdge,
  anchor: Position,
  position: Position,
): SectorEdit {
  return setEdgeText(edit, edge, String(getWholeBearingDeg(anchor, position)));
}

/** Where `edge` intersects the alarm limit. */
export function getEdgePosition(edit: SectorEdit, edge: SectorEdge, setup: AnchorSetup): Position {
  return getDestination(setup.anchor, edit.sector[edge], getSwingCircle(setup).limitM);
}
