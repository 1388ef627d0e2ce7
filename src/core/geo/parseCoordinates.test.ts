import * as fc from 'fast-check';

import { formatPosition } from '../units/angle';
import { getDistanceM } from './geodesy';
import { parseCoordinates } from './parseCoordinates';

function expectPosition(text, lat, lon) {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
}

test.each([
  '50.152, -5.025',
  '50.152,-5.025',
  '50.152-5.025',
  '  50.152   -5.025 ',
  '(50.152, -5.025)',
  '50.152 −5.025',
  '50,152 -5,025',
  '50,152, -5,025',
  '50,152; -5,025',
  '50.152° N, 5.025° W',
  'n50.152 w5.025',
  "50°09.120'N 005°01.500'W",
  '50°09,120’N 005°01,500’W',
  '50 09.120 N 5 01.500 W',
  '50 9.12n 5 1.5w',
  '50 09.120 north 5 01.500 west',
  'N 50° 09.120 W 005° 01.500',
  '50-09.12N 005-01.50W',
  '50 09.120 -5 01.500',
  '50 09,120 -5 01,500',
  '50°09\'07.2"N 5°01\'30.0"W',
  '50°09′07,2″N 5°01′30″W',
  '50 09 07.2 N 5 01 30 W',
])('reads %j', (text) => {
  expectPosition(text, 50.152, -5.025);
});

test.each([
  ["33°51.000'S 151°15.000'E", -33.85, 151.25],
  ['33 51.000 south 151 15.000 east', -33.85, 151.25],
  ['50, -4', 50, -4],
  ['50 -4', 50, -4],
  ['50, 4', 50, 4],
  ['50N 4W', 50, -4],
  ['N50 W4', 50, -4],
  ['50.5, -4', 50.5, -4],
  ['50, -4.5', 50, -4.5],
  ['0, 0', 0, 0],
  ['5009N 00530W', 50.15, -5.5],
  ['50.15, -5.02', 50.15, -5.02],
  ['50 48.600 -0 00.300', 50.81, -0.005],
  ['-0 00.300 6 31.200', -0.005, 6.52],
  ['50 09.000 -5 01.500', 50.15, -5.025],
  ['50.0000, -4.0003', 50, -4.0003],
  ['0.000, 0.000', 0, 0],
  ['16 48.000 S 179 59.994 W', -16.8, -179.9999],
  ["16°48.000'S 180°00.000'E", -16.8, 180],
  ['16 48.180 S 180 00.000 W', -16.803, -180],
  ['16 48 00 S 180 00 00 E', -16.8, 180],
  ['-16.8, 180.0', -16.8, 180],
  ['-16.8, 180', -16.8, 180],
  ['-16,8 -180,0', -16.8, -180],
])('reads %j as %d, %d', expectPosition);

test.each([
  '',
  'the cove',
  '50.152',
  '50,152',
  '50 09',
  '50 09.120 N',
  '95.152, -5.025',
  '50.152, -185.025',
  '50.152, 180.025',
  '16 48.000 S 180 00.100 E',
  '50 69.120 N 5 01.500 W',
  '50.152 N 5.025',
  '5'.repeat(10_000),
])('rejects case %#', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -85e6, max: 85e6 }).map((microdegrees) => microdegrees / 1e6),
  lon: fc.integer({ min: -179.9999e6, max: 179.9999e6 }).map((microdegrees) => microdegrees / 1e6),
});

test('reads back every position that the app displays', () => {
  const property = fc.property(positionArbitrary, (position) => {
    expect(getDistanceM(parseCoordinates(formatPosition(position)), position)).toBeLessThan(1.5);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('reads every position in decimal degrees with decimal commas', () => {
  const property = fc.property(positionArbitrary, ({ lat, lon }) => {
    expectPosition(`${lat.toFixed(6)} ${lon.toFixed(6)}`.replaceAll('.', ','), lat, lon);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
