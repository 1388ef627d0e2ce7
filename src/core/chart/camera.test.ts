import * as fc from 'fast-check';

import { getDestination, getDistanceM } from '../geo/geodesy';
import { getMapZoom, panCamera, projectPosition, unprojectPoint, zoomCamera } from './camera';

const PROPERTY_OPTIONS = { seed: 1 };
const VIEWPORT = { center: { lat: 50, lon: -4 }, metresPerPoint: 0.5, width: 400, height: 800 };

const viewportArbitrary = fc
  .record({
    center: fc.record({
      lat: fc.integer({ min: -78, max: 78 }),
      lon: fc.constantFrom(-180, -179.9999, -4, 0, 179.9999),
    }),
    metresPerPoint: fc.double({ min: 0.1, max: 0.6, noNaN: true }),
  })
  .map((camera) => ({ ...VIEWPORT, ...camera }));
const pointArbitrary = fc.record({ x: fc.nat(400), y: fc.nat(800) });

test('north is up and east is to the right', () => {
  const point = projectPosition(VIEWPORT, getDestination(VIEWPORT.center, 45, 50 * Math.SQRT2));
  expect(point).toEqual({ x: expect.closeTo(300), y: expect.closeTo(300) });
});

test('projecting an unprojected point returns that point', () => {
  fc.assert(
    fc.property(viewportArbitrary, pointArbitrary, (viewport, { x, y }) => {
      const point = projectPosition(viewport, unprojectPoint(viewport, { x, y }));
      expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    }),
    PROPERTY_OPTIONS,
  );
});

test('screen distances are to scale at high latitudes and across the antimeridian', () => {
  fc.assert(
    fc.property(viewportArbitrary, pointArbitrary, pointArbitrary, (viewport, from, to) => {
      const distanceM = getDistanceM(unprojectPoint(viewport, from), unprojectPoint(viewport, to));
      const expectedM = Math.hypot(to.x - from.x, to.y - from.y) * viewport.metresPerPoint;
      expect(distanceM).toBeCloseTo(expectedM, 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a pan moves the content with the finger', () => {
  const viewport = { ...VIEWPORT, ...panCamera(VIEWPORT, { x: 30, y: -20 }) };
  expect(projectPosition(viewport, VIEWPORT.center)).toEqual({
    x: expect.closeTo(230),
    y: expect.closeTo(380),
  });
});

test('a pan stops short of the pole', () => {
  expect(panCamera(VIEWPORT, { x: 0, y: 1e8 }).center.lat).toBe(85);
});

test('a zoom keeps the position under its focus', () => {
  fc.assert(
    fc.property(viewportArbitrary, pointArbitrary, (viewport, focus) => {
      const zoomedViewport = { ...viewport, ...zoomCamera(viewport, 2, focus) };
      const point = projectPosition(zoomedViewport, unprojectPoint(viewport, focus));
      expect(point).toEqual({ x: expect.closeTo(focus.x, 1), y: expect.closeTo(focus.y, 1) });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [1e9, 0.03],
  [1e-9, 200],
])('a zoom by %d stops at %d metres per point', (factor, expectedScale) => {
  expect(zoomCamera(VIEWPORT, factor, { x: 0, y: 0 }).metresPerPoint).toBe(expectedScale);
});

// 512-point Web Mercator tiles span 78,271.517 m per point at zoom 0 on the equator.
test.each([
  [0, 78_271.517 / 2 ** 17],
  [60, 78_271.517 / 2 ** 18],
])('the map zoom matches Web Mercator at latitude %d', (lat, metresPerPoint) => {
  expect(getMapZoom({ center: { lat, lon: 0 }, metresPerPoint })).toBeCloseTo(17);
});
