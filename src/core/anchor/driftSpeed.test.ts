import { formatDriftSpeed } from './driftSpeed';

test.each([
  [0.5144, 'metric', '1.0 kn'],
  [0.2, 'imperial', '0.4 kn'],
  [0.05, 'metric', '3 m/min'],
  [0.05, 'imperial', '10 ft/min'],
  [0.005, 'metric', '0.3 m/min'],
])('%d m/s in %s units reads %s', (speedMPerS, units, expected) => {
  expect(formatDriftSpeed(speedMPerS, units)).toBe(expected);
});
