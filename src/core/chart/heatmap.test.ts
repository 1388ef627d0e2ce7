import * as fc from 'fast-check';

import { ANCHOR } from '../../../test/support/fixtures';
import { applyOffset } from '../geo/geodesy';
import { projectPosition } from './camera';
import { getChartPalette } from './chartPalette';
import { createHeatmapCache, createHeatmapShapes, getHeatmapLegend } from './heatmap';

const PROPERTY_OPTIONS = { seed: 1 };
const VIEWPORT = { center: ANCHOR, metresPerPoint: 1, width: 0, height: 0 };
const PALETTE = getChartPalette('day');

function createFix({ eastM = 0, northM = 0, t = 0, accuracyM }) {
  return { ...applyOffset(ANCHOR, { eastM, northM }), t, accuracyM };
}

function binFixes(fixes) {
  return createHeatmapCache(VIEWPORT).getValues(fixes);
}

const offsetArbitrary = fc.integer({ min: -40, max: 40 });
const fixArbitrary = fc
  .record({
    eastM: offsetArbitrary,
    northM: offsetArbitrary,
    accuracyM: fc.integer({ min: 1, max: 80 }),
  })
  .map(createFix);

test.each([
  [5, 0],
  [5.1, 1],
  [20, 2],
  [50, 3],
])('an accuracy of %d m has colour %d', (accuracyM, colorIndex) => {
  const shapes = createHeatmapShapes(binFixes([createFix({ accuracyM })]), PALETTE);
  expect(shapes.map(({ fill }) => fill)).toEqual([PALETTE.heat[colorIndex]]);
});

test('a cell has the colour of its mean accuracy', () => {
  const cells = binFixes([createFix({ accuracyM: 2 }), createFix({ accuracyM: 14 })]);
  expect(createHeatmapShapes(cells, PALETTE).map(({ fill }) => fill)).toEqual([PALETTE.heat[1]]);
});

test('a fix lands in a cell within 8 points of it', () => {
  fc.assert(
    fc.property(fixArbitrary, (fix) => {
      const [cell] = binFixes([fix])[0].values();
      const { x, y } = projectPosition(VIEWPORT, fix);
      expect(Math.hypot(cell.x - x, cell.y - y)).toBeLessThan(8);
    }),
    PROPERTY_OPTIONS,
  );
});

test('merging the cells of different hours leaves the cached cells unchanged', () => {
  const fixes = [createFix({ accuracyM: 2 }), createFix({ accuracyM: 14, t: 7_200_000 })];
  const chunks = binFixes(fixes);
  expect(createHeatmapShapes(chunks, PALETTE).map(({ fill }) => fill)).toEqual([PALETTE.heat[1]]);
  expect(chunks).toEqual(binFixes(fixes));
});

test("the legend is in the user's units", () => {
  const labels = getHeatmapLegend(PALETTE, 'imperial').map(({ label }) => label);
  expect(labels).toEqual(['≤16', '≤33', '≤66', '>66 ft']);
});
