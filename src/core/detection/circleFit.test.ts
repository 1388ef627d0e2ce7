import * as fc from 'fast-check';

import { fitCircle } from './circleFit';

it('recovers any circle from a third of its circumference', () => {
  const coordinate = fc.integer({ min: -200, max: 200 });
  const radius = fc.integer({ min: 5, max: 300 });
  fc.assert(
    fc.property(coordinate, coordinate, radius, fc.nat(6), (eastM, northM, radiusM, startRad) => {
      const points = [0, 0.5, 1, 1.5, 2].map((angleRad, index) => ({
        eastM: eastM + radiusM * Math.sin(startRad + angleRad),
        northM: northM + radiusM * Math.cos(startRad + angleRad),
        weight: index + 1,
      }));
      expect(fitCircle(points)).toMatchObject({
        centre: { eastM: expect.closeTo(eastM), northM: expect.closeTo(northM) },
        radiusM: expect.closeTo(radiusM),
      });
    }),
    { seed: 1 },
  );
});

it.each([0, 1, 5])('finds no circle through %i points on a line', (length) => {
  const points = Array.from({ length }, (_, eastM) => ({ eastM, northM: 0, weight: 1 }));
  expect(fitCircle(points)).toBeNull();
});
