import { ANCHOR } from '../../../test/support/fixtures';
import { SimulatedWatch } from '../../../test/support/simulatedWatch';
import { getDestination, getDistanceM } from '../geo/geodesy';
import { getAnchorEstimate } from '../watch/detectionSelectors';

const LATE_PIN = getDestination(ANCHOR, 60, 20);

function createLateWatch(swingDeg, intervalS = 10) {
  const watch = new SimulatedWatch({ setup: { anchor: LATE_PIN }, settings: { intervalS } });
  watch.veerWind(swingDeg);
  watch.runMinutes(120);
  return watch;
}

function collectEstimates(watch, minutes, changes) {
  return Array.from({ length: minutes }, () => {
    watch.runMinutes(1, changes);
    return getAnchorEstimate(watch.state);
  }).filter(Boolean);
}

it.each([1, 10, 60])(
  'finds the anchor to 2 m from a late pin, with a fix every %i s',
  (intervalS) => {
    const estimate = getAnchorEstimate(createLateWatch(200, intervalS).state);
    expect(getDistanceM(ANCHOR, estimate)).toBeLessThan(2);
  },
);

it('never moves the pin itself', () => {
  expect(createLateWatch(200).state.setup.anchor).toEqual(LATE_PIN);
});

it('withdraws the offer once it is accepted', () => {
  const watch = createLateWatch(200);
  watch.adjustSetup({ anchor: getAnchorEstimate(watch.state) });
  expect(collectEstimates(watch, 60)).toEqual([]);
});

it('keeps the offer when the circle is widened', () => {
  const watch = createLateWatch(200);
  watch.adjustSetup({ manualRadiusM: 60 });
  expect(getAnchorEstimate(watch.state)).not.toBeNull();
});

it('offers nothing on a short arc', () => {
  expect(collectEstimates(createLateWatch(30), 240)).toEqual([]);
});

it('offers nothing when the pin is right', () => {
  const watch = new SimulatedWatch();
  watch.veerWind(200);
  expect(collectEstimates(watch, 60)).toEqual([]);
});

describe.each([0.005, 0.03, 0.15])('in a drag at %f m/s', (dragSpeedMPerS) => {
  it.each([30, 200])('offers nothing after a swing of %i°', (swingDeg) => {
    const watch = new SimulatedWatch();
    watch.veerWind(swingDeg);
    expect(collectEstimates(watch, 240, { dragSpeedMPerS })).toEqual([]);
  });

  it('does not let a standing offer follow the anchor', () => {
    const watch = createLateWatch(200);
    const estimates = collectEstimates(watch, 240, { dragSpeedMPerS });
    expect(estimates.filter((estimate) => getDistanceM(ANCHOR, estimate) > 6)).toEqual([]);
    expect(getAnchorEstimate(watch.state)).toBeNull();
  });
});
