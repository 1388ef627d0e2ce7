import type { AnchorSetup } from '@core/anchor/anchorSetup';
import {
  getInsertionPoints,
  insertVertex,
  moveVertex,
  type KeepOutEdit,
} from '@core/anchor/keepOutEdit';
import {
  getEdgePosition,
  rotateEdge,
  SECTOR_EDGES,
  type SectorEdit,
} from '@core/anchor/sectorEdit';
import type { ZoneEdit } from '@core/anchor/zoneEdit';

import type { ChartHandle } from '../chart/Chart';

const EDGE_LABELS = { fromDeg: 'Start of the sector', toDeg: 'End of the sector' };

type ChangeHandler = (edit: ZoneEdit) => void;

function createEdgeHandles(
  edit: SectorEdit,
  setup: AnchorSetup,
  onChange: ChangeHandler,
): ChartHandle[] {
  return SECTOR_EDGES.map((edge) => ({
    id: edge,
    kind: 'vertex',
    label: EDGE_LABELS[edge],
    position: getEdgePosition(edit, edge, setup),
    onDrag: (position) => onChange(rotateEdge(edit, edge, setup.anchor, position)),
  }));
}

function createMidpointHandles(edit: KeepOutEdit, onChange: ChangeHandler): ChartHandle[] {
  return getInsertionPoints(edit).map(({ index, position: midpoint }) => ({
    id: `midpoint-${index}`,
    kind: 'midpoint',
    label: `Add a corner after corner ${index}`,
    position: midpoint,
    onPress: () => onChange(insertVertex(edit, index, midpoint)),
    onDrag: (position) => onChange({ ...edit, pendingVertex: { index, position } }),
    onDragEnd: (position) => onChange(insertVertex(edit, index, position)),
  }));
}

function createVertexHandles(edit: KeepOutEdit, onChange: ChangeHandler): ChartHandle[] {
  return edit.vertices.map((vertex, index) => ({
    id: `vertex-${index}`,
    kind: 'vertex',
    label: `Corner ${index + 1}`,
    position: vertex,
    isSelected: index === edit.selectedIndex,
    onPress: () => onChange({ ...edit, selectedIndex: index }),
    onDrag: (position) => onChange(moveVertex(edit, index, position)),
  }));
}

/** Vertices come last, so that they receive the touch where they overlap a midpoint. */
export function createZoneHandles(
  edit: ZoneEdit,
  setup: AnchorSetup,
  onChange: ChangeHandler,
): ChartHandle[] {
  if (edit.kind === 'sector') return createEdgeHandles(edit, setup, onChange);
  return [...createMidpointHandles(edit, onChange), ...createVertexHandles(edit, onChange)];
}
