import { formatBearing, formatPosition, getCompassPoint } from './angle';
import { formatDistance, formatRadius, keepUnitsWithValues } from './length';
import { formatDuration } from './time';

test.each([
  [34.27, 'metric', '34.5 m'],
  [20, 'metric', '20 m'],
  [34.27, 'imperial', '112 ft'],
])('formatRadius(%d, %s) is %s', (radiusM, units, expected) => {
  expect(formatRadius(radiusM, units)).toBe(expected);
});

test.each([
  [12.4, 'metric', '12 m'],
  [30.48, 'imperial', '100 ft'],
  [3704, 'metric', '2.0 NM'],
])('formatDistance(%d, %s) is %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [45, '045°T', 'NE'],
  [359.6, '000°T', 'N'],
])('a bearing of %d reads %s, %s', (bearingDeg, expectedText, expectedPoint) => {
  expect(formatBearing(bearingDeg)).toBe(expectedText);
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});

test.each([
  [{ lat: 50.152, lon: -5.025 }, "50°09.120'N 005°01.500'W"],
  [{ lat: -16.9999999, lon: 179.5 }, "17°00.000'S 179°30.000'E"],
])('formatPosition(%j) is %s', (position, expected) => {
  expect(formatPosition(position)).toBe(expected);
});

test.each([
  [45_000, '45 s'],
  [720_000, '12 min'],
  [25_500_000, '7 h 5 min'],
  [180_000_000, '2 d 2 h'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('keepUnitsWithValues replaces only the space before a unit of length', () => {
  expect(keepUnitsWithValues('81 ft in 2 min')).toBe('81\u00a0ft in 2 min');
});
