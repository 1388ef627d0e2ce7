import { WatchDriver } from '../../../test/support/watchDriver';

function getRings(...readings) {
  const watch = new WatchDriver();
  for (const [pct, isCharging] of readings) {
    watch.sendBattery(pct, isCharging);
    watch.dispatch({ type: 'acknowledge' });
  }
  return watch.rings;
}

test('each level rings once, at its threshold', () => {
  const rings = getRings([21], [20], [18], [11], [10], [9]);
  expect(rings).toEqual(['battery_low@2', 'battery_critical@5']);
});

test('a level with floating-point error is rounded before the comparison', () => {
  expect(getRings([20.0000003])).toEqual(['battery_low@1']);
});

test('a first reading below both thresholds rings only critical', () => {
  expect(getRings([8], [7])).toEqual(['battery_critical@1']);
});

test.each([null, -1])('an unknown level of %p does not ring', (pct) => {
  expect(getRings([pct])).toEqual([]);
});

test('a low level that rises on charge does not ring', () => {
  expect(getRings([8, true], [9, true])).toEqual([]);
});

test('a level that falls on charge rings', () => {
  expect(getRings([21, true], [20, true])).toEqual(['battery_low@2']);
});

test('unplugging the charger enables the alarm again', () => {
  expect(getRings([19], [19, true], [19])).toEqual(['battery_low@1', 'battery_low@3']);
});

test.each([
  [false, ['battery_low@1', 'battery_low@61']],
  [true, ['battery_low@1']],
])('after Silence, isCharging=%p gives %j', (isCharging, expectedRings) => {
  const watch = new WatchDriver();
  watch.sendBattery(19);
  watch.dispatch({ type: 'silence' });
  watch.sendBattery(19, isCharging);
  watch.sendFixes(70, 0);
  expect(watch.rings).toEqual(expectedRings);
});
