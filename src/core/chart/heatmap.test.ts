import fc from 'fast-check';

import { ANCHOR } from '../../../test/support/fixtures';
import { applyOffset } from '../geo/geodesy';
import { projectPosition } from './camera';
import { getChartPalette } from './chartPalette';
import { binFixes, createHeatmapShapes, getHeatmapLegend } from './heatmap';

const PROPERTY_OPTIONS = { seed: 1 };
const VIEWPORT = { center: ANCHOR, metresPerPoint: 1, width: 0, height: 0 };
const PALETTE = getChartPalette('day');

function createFix({ eastM = 0, northM = 0, accuracyM }) {
  return { ...applyOffset(ANCHOR, { eastM, northM }), t: 0, accuracyM };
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
  const shapes = createHeatmapShapes(binFixes([createFix({ accuracyM })], VIEWPORT), PALETTE);
  expect(shapes.map(({ fill }) => fill)).toEqual([PALETTE.heat[colorIndex]]);
});

test('a cell has the colour of its mean accuracy', () => {
  const cells = binFixes([createFix({ accuracyM: 2 }), createFix({ accuracyM: 14 })], VIEWPORT);
  expect(createHeatmapShapes(cells, PALETTE).map(({ fill }) => fill)).toEqual([PALETTE.heat[1]]);
});

test('a fix lands in a cell within 8 points of it', () => {
  fc.assert(
    fc.property(fixArbitrary, (fix) => {
      const [cell] = binFixes([fix], VIEWPORT).values();
      const { x, y } = projectPosition(VIEWPORT, fix);
      expect(Math.hypot(cell.x - x, cell.y - y)).toBeLessThan(8);
    }),
    PROPERTY_OPTIONS,
  );
});

test('binning in two steps equals binning at once', () => {
  fc.assert(
    fc.property(fc.array(fixArbitrary), fc.array(fixArbitrary), (olderFixes, recentFixes) => {
      const cells = binFixes(recentFixes, VIEWPORT, binFixes(olderFixes, VIEWPORT));
      expect(cells).toEqual(binFixes([...olderFixes, ...recentFixes], VIEWPORT));
    }),
    PROPERTY_OPTIONS,
  );
});

test('binning leaves the initial cells unchanged', () => {
  const fixes = [createFix({ accuracyM: 4 })];
  const initialCells = binFixes(fixes, VIEWPORT);
  binFixes(fixes, VIEWPORT, initialCells);
  expect(initialCells).toEqual(binFixes(fixes, VIEWPORT));
});

test("the legend is in the user's units", () => {
  const labels = getHeatmapLegend(PALETTE, 'imperial').map(({ label }) => label);
  expect(labels).toEqual(['≤16', '≤33', '≤66', '>66 ft']);
});
