import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { getDestination } from '../geo/geodesy';
import { getChartPalette } from './chartPalette';
import { createChartShapes } from './chartShapes';

const VIEWPORT = { center: ANCHOR, metresPerPoint: 0.25, width: 400, height: 400 };
const BOAT = { position: getDestination(ANCHOR, 90, 15), accuracyM: 5 };

function createShapes(sceneOverrides = {}, { units = 'metric', viewport = VIEWPORT } = {}) {
  const scene = { setup: createSetup(), boat: BOAT, track: [], nowMs: 0, ...sceneOverrides };
  return createChartShapes(scene, viewport, {
    palette: getChartPalette('day'),
    units,
    accuracyThresholdM: 20,
  });
}

function findShape(shapes, id) {
  return shapes.find((shape) => shape.id === id);
}

test.each([
  ['swing-circle', 20],
  ['buffer-ring', 25],
  ['margin-ring', 28],
  ['scope-ring-3', 23.75],
  ['scope-ring-5', 34.27],
  ['scope-ring-7', 44.48],
  ['accuracy-halo', 5],
])('%s has a radius of %d m', (id, expectedRadiusM) => {
  const { r } = findShape(createShapes({ marginM: 3 }), id);
  expect(r * VIEWPORT.metresPerPoint).toBeCloseTo(expectedRadiusM);
});

test('the bow points at the anchor', () => {
  expect(findShape(createShapes(), 'boat').transform).toBe(
    'translate(260 200) scale(1) rotate(270)',
  );
});

test('a stale boat is labelled and not drawn as a current one', () => {
  const shapes = createShapes({ boat: { ...BOAT, isStale: true } });
  expect(findShape(shapes, 'boat')).toBeUndefined();
  expect(findShape(shapes, 'stale-label').text).toBe('Last seen');
});

test('an anchor without a setup has no circle', () => {
  const shapes = createShapes({ setup: null, anchor: ANCHOR });
  expect(findShape(shapes, 'anchor')).toBeDefined();
  expect(findShape(shapes, 'swing-circle')).toBeUndefined();
});

test('the sector shades the unsafe arc, from the exempt radius to the limit', () => {
  const setup = createSetup({ sector: { fromDeg: 0, toDeg: 90 } });
  expect(findShape(createShapes({ setup }), 'sector').d).toBe(
    'M300 200A100 100 0 1 1 200 100L200 160A40 40 0 1 0 240 200Z',
  );
});

test('a sector that spans the full circle shades nothing', () => {
  const setup = createSetup({ sector: { fromDeg: 40, toDeg: 40 } });
  expect(findShape(createShapes({ setup }), 'sector')).toBeUndefined();
});

test('a keep-out area stays in one piece across the antimeridian', () => {
  const anchor = { lat: -17, lon: 180 };
  const area = [270, 0, 90].map((bearingDeg) => getDestination(anchor, bearingDeg, 10));
  const scene = { setup: createSetup({ anchor, keepOut: [area] }), boat: null };
  const shapes = createShapes(scene, { viewport: { ...VIEWPORT, center: anchor } });
  expect(findShape(shapes, 'keep-out-0').d).toBe('M160 200L200 160L240 200Z');
});

test.each([
  ['metric', '20 m'],
  ['imperial', '50 ft'],
])('the scale bar is a round %s length', (units, expectedText) => {
  expect(findShape(createShapes({}, { units }), 'scale-label').text).toBe(expectedText);
});

test('a thumbnail has no text', () => {
  const keepOut = [[270, 0, 90].map((bearingDeg) => getDestination(ANCHOR, bearingDeg, 10))];
  const viewport = { ...VIEWPORT, metresPerPoint: 1, width: 64, height: 64 };
  const shapes = createShapes({ setup: createSetup({ keepOut }) }, { viewport });
  expect(shapes.filter(({ kind }) => kind === 'text')).toEqual([]);
});

test('every shape has its own id', () => {
  const markers = ['alarm', 'phone', 'suggested_anchor'].map((kind) => ({
    id: kind,
    kind,
    position: ANCHOR,
  }));
  const ids = createShapes({ markers }).map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
});
