import * as fc from 'fast-check';

import { getBearingDeg, getDestination, getDistanceM, normalizeLongitude } from './geodesy';

test('one degree of latitude is 111,195 m', () => {
  expect(getDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(111_194.93, 1);
});

test('distance takes the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.9999 }, { lat: 0, lon: -179.9999 })).toBeCloseTo(22.24, 1);
});

test.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])('the bearing from 0,0 to %j is %d', (position, expectedDeg) => {
  expect(getBearingDeg({ lat: 0, lon: 0 }, position)).toBeCloseTo(expectedDeg);
});

test('a destination lies at the requested distance and bearing, anywhere up to 80° latitude', () => {
  const origin = fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const distance = fc.integer({ min: 1, max: 500 });
  const property = fc.property(origin, fc.nat(359), distance, (from, bearingDeg, distanceM) => {
    const to = getDestination(from, bearingDeg, distanceM);
    expect(Math.abs(getDistanceM(from, to) - distanceM)).toBeLessThan(0.1);
    expect(Math.abs(normalizeLongitude(getBearingDeg(from, to) - bearingDeg))).toBeLessThan(0.1);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
