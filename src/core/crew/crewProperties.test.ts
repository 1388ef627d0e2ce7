import * as fc from 'fast-check';

import { createAlarm, CrewDriver } from '../../../test/support/crewDriver';

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 200 };

const stepArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('push' as const),
    revision: fc.integer({ min: 1, max: 12 }),
    ageMs: fc.constantFrom(0, 30_000, 100_000),
  }),
  fc.record({ type: fc.constantFrom('wait', 'restart'), seconds: fc.nat(100) }),
  fc.record({ type: fc.constantFrom('silence', 'acknowledge') }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

/** Three consecutive revisions carry the same ring. */
const getRingCount = (revision: number) => Math.ceil(revision / 3);

function applyStep(crew: CrewDriver, step: Step) {
  if (step.type === 'push') {
    const { revision, ageMs } = step;
    crew.receiveView({
      revision,
      ageMs,
      alarms: [createAlarm({ ringCount: getRingCount(revision) })],
    });
  } else if (step.type === 'wait') crew.advanceTime(step.seconds);
  else if (step.type === 'restart') crew.restartProcess(step.seconds);
  else crew.dispatch({ type: step.type });
}

function getSoundingRingCount(crew: CrewDriver) {
  return crew.getSoundingAlerts().find(({ kind }) => kind === 'drag')?.ringCount;
}

test('an acknowledged ring stays quiet for 2 minutes, however views repeat or reorder', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const crew = new CrewDriver();
    const ackTimesByRingCount = new Map<number, number>();
    for (const step of steps) {
      const ringCount = getSoundingRingCount(crew);
      if (step.type === 'acknowledge' && ringCount) {
        ackTimesByRingCount.set(ringCount, crew.state.clock.nowMs);
      }
      applyStep(crew, step);
      const ackAt = ackTimesByRingCount.get(getSoundingRingCount(crew)) ?? -Infinity;
      expect(crew.state.clock.nowMs - ackAt).toBeGreaterThanOrEqual(120_000);
    }
  });

  fc.assert(property, RUN_OPTIONS);
});

test('a new ring sounds at once, whatever came before', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const crew = new CrewDriver();
    for (const step of steps) applyStep(crew, step);

    applyStep(crew, { type: 'push', revision: 13, ageMs: 0 });

    expect(getSoundingRingCount(crew)).toBe(getRingCount(13));
  });

  fc.assert(property, RUN_OPTIONS);
});

test('the boat never looks armed 60 s after the latest view', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const crew = new CrewDriver();
    let timeSinceViewS = 0;
    for (const step of steps) {
      applyStep(crew, step);
      if (step.type === 'push') timeSinceViewS = 0;
      if ('seconds' in step) timeSinceViewS += step.seconds;
      if (timeSinceViewS >= 60) expect(crew.getSummary().snapshot?.status).not.toBe('armed');
    }
  });

  fc.assert(property, RUN_OPTIONS);
});
