import { ANCHOR } from '../../../test/support/fixtures';
import { SimulatedWatch } from '../../../test/support/simulatedWatch';
import { getDestination } from '../geo/geodesy';
import { isGpsJumpy } from '../watch/detectionSelectors';
import { createGpsNoise, isNoiseJumpy, updateGpsNoise } from './gpsNoise';

function measureWithoutAnchor(durationS, getDistanceM) {
  let noise = createGpsNoise();
  for (let second = 0; second < durationS; second++) {
    noise = updateGpsNoise(noise, {
      ...getDestination(ANCHOR, 45, getDistanceM(second)),
      t: second * 1000,
    });
  }
  return noise;
}

describe.each([1, 10, 60])('with a fix every %i s', (intervalS) => {
  it.each([
    ['clear', false],
    ['poor', true],
  ])('a %s sky is jumpy: %s', (sky, expected) => {
    const watch = new SimulatedWatch({ sky, settings: { intervalS } });
    watch.runMinutes(90);
    expect(isGpsJumpy(watch.state)).toBe(expected);
  });
});

it('does not mistake a drag for noise', () => {
  const watch = new SimulatedWatch();
  watch.runMinutes(30);
  watch.runMinutes(10, { dragSpeedMPerS: 0.5 });
  expect(isGpsJumpy(watch.state)).toBe(false);
});

describe('before the anchor is down', () => {
  it('is not jumpy without any fix', () => {
    expect(isNoiseJumpy(createGpsNoise())).toBe(false);
  });

  it('is not jumpy on a boat that motors at six knots', () => {
    expect(isNoiseJumpy(measureWithoutAnchor(600, (second) => 3 * second))).toBe(false);
  });

  it('is jumpy within a minute of repeated 40 m jumps', () => {
    expect(isNoiseJumpy(measureWithoutAnchor(60, (second) => (second % 15 === 3 ? 40 : 0)))).toBe(
      true,
    );
  });
});
