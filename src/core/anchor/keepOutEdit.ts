import { getBearingDeg, getDestination, getDistanceM } from '../geo/geodesy';
import type { Position } from '../geo/position';
import {
  MAX_KEEP_OUT_VERTEX_COUNT,
  MIN_KEEP_OUT_VERTEX_COUNT,
  type AnchorSetup,
  type KeepOutArea,
} from './anchorSetup';
import { getAreaCenter } from './keepOutShape';
import { getSwingCircle } from './swingCircle';

const CANDIDATE_BEARINGS_DEG = [0, 90, 180, 270, 45, 135, 225, 315];
const SQUARE_VERTEX_BEARINGS_DEG = [315, 45, 135, 225];
/** Relative to the alarm limit. At this size the handles do not overlap on a small phone. */
const DEFAULT_CENTER_DISTANCE_RATIO = 0.82;
const DEFAULT_HALF_DIAGONAL_RATIO = 0.58;

export interface KeepOutEdit {
  kind: 'keep_out';
  /** Index into the setup's `keepOut`. For a new area it equals the length of that list. */
  areaIndex: number;
  vertices: KeepOutArea;
  selectedIndex: number | null;
  /** A midpoint that is being dragged. It is inserted at `index` when the drag ends. */
  pendingVertex: { index: number; position: Position } | null;
  isEdited: boolean;
}

/** A square across the alarm limit, on the side furthest from `boat` and the other areas. */
function createDefaultArea(setup: AnchorSetup, boat: Position | null): KeepOutArea {
  const { limitM } = getSwingCircle(setup);
  const areaCenters = setup.keepOut.map((area) => getAreaCenter(area, setup.anchor));
  const obstacles = [boat ?? setup.anchor, ...areaCenters];
  const getClearanceM = (position: Position) =>
    Math.round(Math.min(...obstacles.map((obstacle) => getDistanceM(obstacle, position))));
  const center = CANDIDATE_BEARINGS_DEG.map((bearingDeg) =>
    getDestination(setup.anchor, bearingDeg, limitM * DEFAULT_CENTER_DISTANCE_RATIO),
  ).reduce((best, candidate) =>
    getClearanceM(candidate) > getClearanceM(best) ? candidate : best,
  );
  return SQUARE_VERTEX_BEARINGS_DEG.map((bearingDeg) =>
    getDestination(center, bearingDeg, limitM * DEFAULT_HALF_DIAGONAL_RATIO),
  );
}

/** Edits the area at `areaIndex`, or a new one if `setup` has none at that index. */
export function createKeepOutEdit(
  setup: AnchorSetup,
  areaIndex: number,
  boat: Position | null,
): KeepOutEdit {
  return {
    kind: 'keep_out',
    areaIndex,
    vertices: setup.keepOut[areaIndex] ?? createDefaultArea(setup, boat),
    selectedIndex: null,
    pendingVertex: null,
    isEdited: false,
  };
}

export function moveVertex(edit: KeepOutEdit, index: number, position: Position): KeepOutEdit {
  const vertices = [...edit.vertices];
  vertices[index] = position;
  return { ...edit, vertices, selectedIndex: index, isEdited: true };
}

export function insertVertex(edit: KeepOutEdit, index: number, position: Position): KeepOutEdit {
  const vertices = [...edit.vertices.slice(0, index), position, ...edit.vertices.slice(index)];
  return { ...edit, vertices, selectedIndex: index, pendingVertex: null, isEdited: true };
}

export function canRemoveVertex({ vertices, selectedIndex }: KeepOutEdit): boolean {
  return selectedIndex !== null && vertices.length > MIN_KEEP_OUT_VERTEX_COUNT;
}

export function removeSelectedVertex(edit: KeepOutEdit): KeepOutEdit {
  if (!canRemoveVertex(edit)) return edit;
  const vertices = edit.vertices.filter((_, index) => index !== edit.selectedIndex);
  return { ...edit, vertices, selectedIndex: null, isEdited: true };
}

/** The polygon as it stands, including `pendingVertex`. */
export function getEditedArea(edit: KeepOutEdit): KeepOutArea {
  if (!edit.pendingVertex) return edit.vertices;
  return insertVertex(edit, edit.pendingVertex.index, edit.pendingVertex.position).vertices;
}

/** The middle of each edge, with the index that a vertex inserted there would have. */
export function getInsertionPoints({ vertices, pendingVertex }: KeepOutEdit) {
  if (vertices.length >= MAX_KEEP_OUT_VERTEX_COUNT) return [];
  return vertices.map((start, startIndex) => {
    const index = startIndex + 1;
    if (pendingVertex?.index === index) return pendingVertex;
    const end = vertices[index % vertices.length] ?? start;
    const position = getDestination(start, getBearingDeg(start, end), getDistanceM(start, end) / 2);
    return { index, position };
  });
}
