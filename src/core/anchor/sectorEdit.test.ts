import * as fc from 'fast-check';

import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { getDestination } from '../geo/geodesy';
import { createSectorEdit, getEdgePosition, rotateEdge, setEdgeText } from './sectorEdit';
import { findZoneError } from './zoneEdit';

const BOAT = getDestination(ANCHOR, 180, 20);
const EDIT = createSectorEdit(createSetup(), BOAT);

test('a new sector is the half circle around the boat', () => {
  expect(EDIT.sector).toEqual({ fromDeg: 90, toDeg: 270 });
});

test('a new sector is valid wherever the boat lies', () => {
  const property = fc.property(fc.nat(359), fc.nat(25), (bearingDeg, distanceM) => {
    const boat = getDestination(ANCHOR, bearingDeg, distanceM);
    expect(findZoneError(createSectorEdit(createSetup(), boat), ANCHOR, boat)).toBeNull();
  });
  fc.assert(property, { seed: 1 });
});

test('an existing sector is edited as it stands', () => {
  const sector = { fromDeg: 100, toDeg: 200 };

  expect(createSectorEdit(createSetup({ sector }), BOAT).sector).toEqual(sector);
});

test.each(['45', '045°', ' 45,0 '])('reads the bearing %j', (text) => {
  expect(setEdgeText(EDIT, 'fromDeg', text).sector).toEqual({ fromDeg: 45, toDeg: 270 });
});

test('an invalid bearing leaves the last valid sector to draw', () => {
  expect(setEdgeText(EDIT, 'toDeg', '400').sector).toEqual(EDIT.sector);
});

test('rotating an edge updates its field in whole degrees', () => {
  const edit = rotateEdge(EDIT, 'toDeg', ANCHOR, getDestination(ANCHOR, 359.8, 12));

  expect(edit.bearingTexts).toEqual({ fromDeg: '90', toDeg: '0' });
});

test('an edge ends on the alarm limit', () => {
  expect(getEdgePosition(EDIT, 'fromDeg', createSetup())).toEqual(getDestination(ANCHOR, 90, 25));
});

test.each([
  ['', 'Check the bearings'],
  ['400', 'Check the bearings'],
  ['90', 'must differ'],
  ['120', 'The boat is outside this sector'],
])('an end bearing of %j is refused with %j', (text, message) => {
  expect(findZoneError(setEdgeText(EDIT, 'toDeg', text), ANCHOR, BOAT)).toContain(message);
});

test('a boat over its anchor is inside any sector', () => {
  const boat = getDestination(ANCHOR, 300, 3);

  expect(findZoneError(setEdgeText(EDIT, 'toDeg', '120'), ANCHOR, boat)).toBeNull();
});
