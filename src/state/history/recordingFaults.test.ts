import * as fc from 'fast-check';

import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

const MAX_LOSS_MS = 60_000;
const WRITE_RETRY_INTERVAL_S = 10;

/** One process: it runs with a full store, then with a working one, and is then killed. */
const processArbitrary = fc.record({
  fullStoreS: fc.integer({ min: 0, max: 90 }),
  workingStoreS: fc.integer({ min: WRITE_RETRY_INTERVAL_S, max: 130 }),
  distanceM: fc.constantFrom(10, 40),
  downtimeS: fc.integer({ min: 0, max: 300 }),
});

const getIntervalIndex = (timeMs) => Math.floor(timeMs / 10_000);

async function runFaultyWatch(processes) {
  let app = await startTestApp();
  app.services.watch.arm(createSetup());
  const durableFixTimes = [];
  for (const { fullStoreS, workingStoreS, distanceM, downtimeS } of processes) {
    const fixTimes = [];
    for (let second = 0; second < fullStoreS + workingStoreS; second++) {
      app.storage.failsWrites = second < fullStoreS;
      await app.sendFix(distanceM);
      fixTimes.push(app.time.wallMs);
    }
    durableFixTimes.push(...fixTimes.filter((timeMs) => timeMs < app.time.wallMs - MAX_LOSS_MS));
    app = await app.restartApp(downtimeS);
  }
  const { sessionId, alarmCount } = app.services.watch.store.getState().state;
  return {
    session: await app.services.history.readSession(sessionId),
    durableFixTimes,
    alarmCount,
  };
}

function assertForFaultyWatches(assertResult) {
  const processesArbitrary = fc.array(processArbitrary, { minLength: 1, maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(processesArbitrary, async (processes) => {
      assertResult(await runFaultyWatch(processes));
    }),
    { seed: 1, numRuns: 25 },
  );
}

test('kills and failed writes lose at most the last minute before each kill', () =>
  assertForFaultyWatches(({ session, durableFixTimes }) => {
    const storedIntervals = new Set(session.overview.map(({ t }) => getIntervalIndex(t)));
    const lostTimes = durableFixTimes.filter((t) => !storedIntervals.has(getIntervalIndex(t)));
    expect(lostTimes).toEqual([]);
  }));

test('kills and failed writes neither lose nor repeat an alarm', () =>
  assertForFaultyWatches(({ session, alarmCount }) => {
    expect(session.timeline.alarms).toHaveLength(alarmCount);
  }));
