import { ANCHOR } from '../../../test/support/fixtures';
import { applyOffset } from '../geo/geodesy';
import { getChartPalette } from './chartPalette';
import { createTrackCache, createTrackShapes } from './trackShapes';

const VIEWPORT = { center: ANCHOR, metresPerPoint: 1, width: 0, height: 0 };

function createFix(eastM, { ageS = 0, accuracyM = 5 } = {}) {
  return { ...applyOffset(ANCHOR, { eastM, northM: 0 }), t: -ageS * 1000, accuracyM };
}

function createShapes(fixes) {
  return createTrackShapes(
    createTrackCache(VIEWPORT, 20).getValues(fixes),
    0,
    getChartPalette('day'),
  );
}

test('a poor fix is left out of the line', () => {
  const shapes = createShapes([createFix(0), createFix(300, { accuracyM: 50 }), createFix(10)]);
  expect(shapes.map(({ d }) => d)).toEqual(['M0 0L10 0']);
});

test('an older part is fainter and joins the newer part', () => {
  const [older, newer] = createShapes([
    createFix(0, { ageS: 200 }),
    createFix(10, { ageS: 190 }),
    createFix(20, { ageS: 170 }),
  ]);
  expect([older.d, newer.d]).toEqual(['M0 0L10 0', 'M10 0L20 0']);
  expect(older.strokeOpacity).toBeLessThan(newer.strokeOpacity);
});

test('movement too small to see adds no segment', () => {
  const shapes = createShapes([0, 0.5, 1, 1.5, 3].map((eastM) => createFix(eastM)));
  expect(shapes.map(({ d }) => d)).toEqual(['M0 0L3 0']);
});

test("a day's track takes five paths", () => {
  const fixes = Array.from({ length: 8640 }, (_, index) =>
    createFix(30 * Math.sin(index), { ageS: (8640 - index) * 10 }),
  );
  expect(createShapes(fixes)).toHaveLength(5);
});
