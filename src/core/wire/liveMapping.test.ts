import * as fc from 'fast-check';

import { createStatus } from '../../../test/backend/support/wireFixtures';
import { ANCHOR } from '../../../test/support/fixtures';
import { WatchDriver } from '../../../test/support/watchDriver';
import { createAlarmAlerts } from '../alarms/alarmAlerts';
import { getSwingCircle } from '../anchor/swingCircle';
import { getDestination } from '../geo/geodesy';
import { createWatchSnapshot } from '../watch/watchSnapshot';
import { liveStatusSchema } from './live';
import { createLiveStatus, restoreWatchSnapshot } from './liveMapping';

const ZONES = {
  sector: { fromDeg: 270, toDeg: 90 },
  keepOut: [[0, 30, 60].map((bearingDeg) => getDestination(ANCHOR, bearingDeg, 18))],
};

/** The status as a reader gets it: serialized and validated. */
function transmitStatus({ state }) {
  const status = createLiveStatus(createWatchSnapshot(state), 1);
  return liveStatusSchema.parse(JSON.parse(JSON.stringify(status)));
}

function createWatchAt(distanceM) {
  const watch = new WatchDriver();
  watch.sendFixes(2, distanceM);
  return watch;
}

it('restores every snapshot of a random watch exactly', () => {
  const step = fc.oneof(
    fc.tuple(fc.nat(60), fc.nat(359), fc.integer({ min: 1, max: 50 })).map(
      ([distanceM, bearingDeg, accuracyM]) =>
        (watch) =>
          watch.sendFixes(2, distanceM, { bearingDeg, accuracyM }),
    ),
    fc.nat(90).map((seconds) => (watch) => watch.advanceTime(seconds)),
    fc.option(fc.nat(100)).map((pct) => (watch) => watch.sendBattery(pct)),
    fc
      .constantFrom('silence', 'acknowledge', 'stop')
      .map((type) => (watch) => watch.dispatch({ type })),
  );
  const property = fc.property(
    fc.array(step, { minLength: 5 }),
    fc.boolean(),
    (steps, steadyGps) => {
      const watch = new WatchDriver({ setup: ZONES, settings: { steadyGps } });
      for (const applyStep of steps) {
        applyStep(watch);
        expect(restoreWatchSnapshot(transmitStatus(watch), 0)).toEqual(
          createWatchSnapshot(watch.state),
        );
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

it('writes the circle into the flat fields', () => {
  expect(transmitStatus(createWatchAt(10))).toMatchObject({
    anchorLat: ANCHOR.lat,
    anchorLon: ANCHOR.lon,
    radiusM: 20,
    bufferM: 5,
  });
});

it('does not call a watch armed before its first fix', () => {
  expect(transmitStatus(new WatchDriver())).toMatchObject({ state: 'stale', lat: null });
});

it('adds the age of the status to the age of the fix', () => {
  const watch = createWatchAt(10);
  watch.advanceTime(3);
  expect(restoreWatchSnapshot(transmitStatus(watch), 4000).fixAgeMs).toBe(7000);
});

it('shortens a snooze by the age of the status', () => {
  const watch = createWatchAt(31);
  watch.dispatch({ type: 'silence' });
  const snapshot = restoreWatchSnapshot(transmitStatus(watch), 15_000);
  expect(createAlarmAlerts(snapshot, 'metric')).toMatchObject([{ snoozeRemainingMs: 45_000 }]);
});

it.each([
  [10, 59_999, 'armed'],
  [10, 60_000, 'stale'],
  [31, 60_000, 'alarm'],
])('shows a status at %i m that is %i ms old as %s', (distanceM, ageMs, expectedStatus) => {
  const status = transmitStatus(createWatchAt(distanceM));
  expect(restoreWatchSnapshot(status, ageMs).status).toBe(expectedStatus);
});

it('restores circle and position from the required fields alone', () => {
  const status = createStatus();
  const { setup, fix } = restoreWatchSnapshot(status, 0);
  expect(getSwingCircle(setup)).toEqual({ radiusM: 20, bufferM: 5, limitM: 25 });
  expect(fix).toMatchObject({ lat: status.lat, lon: status.lon, distanceM: 12 });
});
