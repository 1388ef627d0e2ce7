import * as fc from 'fast-check';

import { SimulatedWatch } from '../../../test/support/simulatedWatch';
import { WatchDriver } from '../../../test/support/watchDriver';
import { detectionSchema } from './detection';

it.each(['clear', 'poor'])('learns and rings the same across restarts under a %s sky', (sky) => {
  const [restarted, continuous] = [true, false].map((shouldRestart) => {
    const watch = new SimulatedWatch({ sky, settings: { steadyGps: sky === 'poor' } });
    for (let minute = 0; minute < 120; minute++) {
      watch.runMinutes(1, { dragSpeedMPerS: minute < 90 ? 0 : 0.03 });
      if (shouldRestart) watch.restartProcess();
    }
    return watch;
  });
  expect(restarted.getRingKinds()).toEqual(['drag_warning', 'drag']);
  expect(restarted.rings).toEqual(continuous.rings);
  expect(restarted.state.detection).toEqual(continuous.state.detection);
});

it('stays under 3.2 kB of JSON over two days of swinging', () => {
  const watch = new SimulatedWatch({ sky: 'poor', settings: { intervalS: 30 } });
  watch.veerWind(48 * 60);
  expect(JSON.stringify(watch.state.detection).length).toBeLessThan(3200);
});

it.each([
  { lat: 0, lon: 0 },
  { lat: -17, lon: 180 },
  { lat: 78, lon: 15 },
])('keeps quiet through a full swing at %j', (anchor) => {
  const watch = new WatchDriver({ setup: { anchor }, settings: { steadyGps: true } });
  for (let bearingDeg = 0; bearingDeg < 400; bearingDeg++) watch.sendFixes(7, 22, { bearingDeg });
  expect(watch.rings).toEqual([]);
});

it('can be stored and read back after any sequence of fixes', () => {
  const leg = fc.record({
    gapS: fc.nat(4000),
    fixCount: fc.nat(5),
    distanceM: fc.oneof(fc.constant(0), fc.nat(40), fc.nat(50_000)),
    bearingDeg: fc.nat(359),
  });
  fc.assert(
    fc.property(fc.array(leg, { minLength: 40, maxLength: 80 }), (legs) => {
      const watch = new WatchDriver({ setup: { anchor: { lat: -17, lon: 180 } } });
      for (const { gapS, fixCount, distanceM, bearingDeg } of legs) {
        watch.skipTime(gapS);
        watch.sendFixes(fixCount, distanceM, { bearingDeg });
      }
      const { detection } = watch.state;
      expect(detectionSchema.parse(JSON.parse(JSON.stringify(detection)))).toEqual(detection);
    }),
    { seed: 1, numRuns: 50 },
  );
});
