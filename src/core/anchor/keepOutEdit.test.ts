import * as fc from 'fast-check';

import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { getDestination, getDistanceM } from '../geo/geodesy';
import { MAX_KEEP_OUT_VERTEX_COUNT } from './anchorSetup';
import {
  createKeepOutEdit,
  getEditedArea,
  getInsertionPoints,
  insertVertex,
  moveVertex,
  removeSelectedVertex,
} from './keepOutEdit';
import { applyZoneEdit, findZoneError } from './zoneEdit';
import { describeKeepOutArea } from './zoneText';

const BOAT = getDestination(ANCHOR, 180, 20);
const EDIT = createKeepOutEdit(createSetup(), 0, BOAT);
const [FIRST, SECOND, THIRD, FOURTH] = EDIT.vertices;

test('a first area is valid wherever the boat and the anchor lie', () => {
  const anchors = fc.constantFrom(ANCHOR, { lat: -16.8, lon: 180 }, { lat: 78, lon: 0 });
  const property = fc.property(
    anchors,
    fc.nat(359),
    fc.nat(25),
    (anchor, bearingDeg, distanceM) => {
      const boat = getDestination(anchor, bearingDeg, distanceM);
      const edit = createKeepOutEdit(createSetup({ anchor }), 0, boat);
      expect(findZoneError(edit, anchor, boat)).toBeNull();
    },
  );
  fc.assert(property, { seed: 1 });
});

test('new areas start away from the boat and from each other', () => {
  const { vertices } = createKeepOutEdit(createSetup({ keepOut: [EDIT.vertices] }), 1, BOAT);

  expect(describeKeepOutArea(EDIT.vertices, ANCHOR)).toBe('N of the anchor');
  expect(describeKeepOutArea(vertices, ANCHOR)).toBe('E of the anchor');
});

test('moving a vertex leaves the others unchanged', () => {
  expect(moveVertex(EDIT, 1, ANCHOR).vertices).toEqual([FIRST, ANCHOR, THIRD, FOURTH]);
});

test('the last insertion point bisects the closing edge', () => {
  const { index, position } = getInsertionPoints(EDIT).at(-1);

  expect(insertVertex(EDIT, index, position).vertices).toEqual([...EDIT.vertices, position]);
  expect(getDistanceM(position, FIRST)).toBeCloseTo(getDistanceM(FOURTH, FIRST) / 2);
});

test('a dragged midpoint is part of the edited area', () => {
  const edit = { ...EDIT, pendingVertex: { index: 1, position: ANCHOR } };

  expect(getEditedArea(edit)).toEqual([FIRST, ANCHOR, SECOND, THIRD, FOURTH]);
});

test('an area with the maximum vertex count has no insertion points', () => {
  const vertices = Array(MAX_KEEP_OUT_VERTEX_COUNT).fill(FIRST);

  expect(getInsertionPoints({ ...EDIT, vertices })).toEqual([]);
});

test('the selected vertex is removed', () => {
  const { vertices } = removeSelectedVertex({ ...EDIT, selectedIndex: 2 });

  expect(vertices).toEqual([FIRST, SECOND, FOURTH]);
});

test('a triangle keeps its vertices', () => {
  const triangle = { ...EDIT, vertices: [FIRST, SECOND, THIRD], selectedIndex: 0 };

  expect(removeSelectedVertex(triangle)).toBe(triangle);
});

test('an area that contains the boat is refused', () => {
  const boat = getDestination(ANCHOR, 0, 20);

  expect(findZoneError(EDIT, ANCHOR, boat)).toContain('The boat is inside this area');
});

test('an edit replaces only the area at its index', () => {
  const triangle = [FIRST, SECOND, THIRD];

  const { keepOut } = applyZoneEdit({ sector: null, keepOut: [triangle, triangle] }, EDIT);

  expect(keepOut).toEqual([EDIT.vertices, triangle]);
});
