import { ANCHOR } from '../../../test/support/fixtures';
import { SimulatedWatch } from '../../../test/support/simulatedWatch';
import { WatchDriver } from '../../../test/support/watchDriver';
import { applyOffset } from '../geo/geodesy';
import { getSteadyMarginM } from '../watch/detectionSelectors';

/** Steady GPS after two hours under `sky`, with the boat then held 25 m north of the anchor. */
function createSteadyWatch(sky) {
  const watch = new SimulatedWatch({ sky, settings: { steadyGps: true } });
  watch.runMinutes(120, { downwindDeg: 0 });
  watch.sendFixes(180, 25);
  expect(watch.rings).toEqual([]);
  return watch;
}

/** Drags north at one knot and returns the distance at which the drag alarm rings. */
function dragUntilAlarm(watch) {
  let distanceM = 25;
  while (!watch.state.alarms.drag && distanceM < 200) watch.sendFixes(1, (distanceM += 0.5));
  return distanceM;
}

it.each([1, 2, 3])('keeps quiet through poor reception that rings by default (seed %i)', (seed) => {
  const [steady, plain] = [true, false].map((steadyGps) => {
    const watch = new SimulatedWatch({ seed, sky: 'poor', settings: { steadyGps } });
    watch.runMinutes(8 * 60);
    return watch;
  });
  expect(plain.getRingKinds()).toContain('drag');
  expect(steady.rings).toEqual([]);
});

it('has no margin while it is off', () => {
  expect(getSteadyMarginM(new WatchDriver().state)).toBeNull();
});

it('follows the scatter with its margin', () => {
  expect(getSteadyMarginM(createSteadyWatch('clear').state)).toBe(0);
  expect(getSteadyMarginM(createSteadyWatch('poor').state)).toBeGreaterThan(10);
});

it('rings within 3 m of the limit in a fast drag under a clear sky', () => {
  expect(dragUntilAlarm(createSteadyWatch('clear'))).toBeLessThan(39.3 + 3);
});

it('rings within 40 m of the limit in a fast drag with poor reception', () => {
  expect(dragUntilAlarm(createSteadyWatch('poor'))).toBeLessThan(39.3 + 40);
});

it('rings for a keep-out area that is narrower than the margin', () => {
  const watch = createSteadyWatch('poor');
  const corners = [
    [-20, 30],
    [20, 30],
    [20, 34],
    [-20, 34],
  ];
  watch.adjustSetup({
    keepOut: [corners.map(([eastM, northM]) => applyOffset(ANCHOR, { eastM, northM }))],
  });
  dragUntilAlarm(watch);
  expect(watch.state.alarms.drag.boundary).toBe('keep_out');
});

it('rings within a minute of leaving the safe sector', () => {
  const watch = createSteadyWatch('poor');
  watch.adjustSetup({ sector: { fromDeg: 340, toDeg: 20 } });
  watch.sendFixes(60, 25, { bearingDeg: 35 });
  expect(watch.state.alarms.drag.boundary).toBe('sector');
});

it('rings for a boat that stays outside the limit but within the margin', () => {
  const watch = createSteadyWatch('poor');
  watch.sendFixes(12 * 60, 42);
  expect(watch.getRingKinds()).toContain('drag');
});

it('ignores a jump of 300 m that lasts five seconds', () => {
  const watch = createSteadyWatch('clear');
  watch.sendFixes(5, 325);
  watch.sendFixes(300, 25);
  expect(watch.rings).toEqual([]);
});

it('closes the alarm when the anchor is re-set at the boat', () => {
  const watch = createSteadyWatch('poor');
  watch.sendFixes(30, 300);
  const { lat, lon } = watch.state.acceptedFix;
  watch.adjustSetup({ anchor: { lat, lon } });
  watch.sendFixes(5, 0);
  expect(watch.state.alarms.drag.phase).toBe('closed');
});
