import { addSwingFix, createSwingHistory, getProjectedDistancesM } from './swingHistory';

/** Three minutes of steady movement away from the anchor. */
function createMovingHistory(velocityMPerS, intervalS = 2) {
  let history = createSwingHistory({ t: 0, distanceM: 50 });
  for (let elapsedS = intervalS; elapsedS <= 180; elapsedS += intervalS) {
    history = addSwingFix(history, {
      t: elapsedS * 1000,
      distanceM: 50 + velocityMPerS * elapsedS,
    });
  }
  return history;
}

function getLookAheadM(history, noiseLevel = 0) {
  return getProjectedDistancesM(history, noiseLevel).fast - history.smoothedDistancesM.fast;
}

it.each([1, 10, 60])('looks 20 s ahead with a fix every %i s', (intervalS) => {
  expect(getLookAheadM(createMovingHistory(0.2, intervalS))).toBeCloseTo(4, 1);
});

it('looks no further ahead than 6.5 m', () => {
  expect(getLookAheadM(createMovingHistory(0.7))).toBeCloseTo(6.5);
});

it('does not project movement towards the anchor', () => {
  expect(getLookAheadM(createMovingHistory(-0.2))).toBe(0);
});

it('does not look ahead with poor reception', () => {
  expect(getLookAheadM(createMovingHistory(0.2), 1)).toBe(0);
});

it('keeps the velocity when two fixes share a timestamp', () => {
  const history = createMovingHistory(0.2);
  const next = addSwingFix(history, { t: history.t, distanceM: 0 });
  expect(next.radialVelocityMPerS).toBe(history.radialVelocityMPerS);
});

it('finds a step that is split between two fixes 10 s apart', () => {
  const fixes = [20, 25, 30].map((distanceM, index) => ({ t: index * 10_100, distanceM }));
  const history = fixes.reduce(addSwingFix, createSwingHistory(fixes[0]));
  expect(history.steppedAt).toBe(fixes[2].t);
});
