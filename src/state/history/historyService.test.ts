import { getDestination } from '@core/geo/geodesy';
import { getAnchorDistanceM } from '@core/session/sessionTimeline';

import { ANCHOR, createSetup, START_TIME_MS } from '../../../test/support/fixtures';
import { createGap, getTimeAt } from '../../../test/support/sessionFixtures';
import { startTestApp } from '../../../test/support/testApp';

let app;
let sessionId;

beforeEach(async () => {
  app = await startTestApp();
  app.services.watch.arm(createSetup());
  sessionId = app.services.watch.store.getState().state.sessionId;
});

const readSession = () => app.services.history.readSession(sessionId);

async function holdPosition(distanceM, durationS) {
  for (let second = 0; second < durationS; second++) await app.sendFix(distanceM);
}

test('a stopped watch is stored with its times and thinned track', async () => {
  await holdPosition(10, 35);
  app.services.watch.stop();
  await app.advanceTime(1);
  app = await app.restartApp();

  const { summary, overview } = await readSession();

  expect(summary).toMatchObject({
    startedAt: START_TIME_MS,
    recordedUntil: getTimeAt(35),
    hasEnded: true,
  });
  expect(overview.map(({ t }) => t)).toEqual([1, 10, 20, 30].map(getTimeAt));
});

test('the greatest distance includes a fix that thinning dropped', async () => {
  for (const distanceM of [10, 22, 10]) await app.sendFix(distanceM);

  expect((await readSession()).summary.maxDistanceM).toBeCloseTo(22);
});

test('a poor fix is kept in the track as not accepted', async () => {
  await app.sendFix(40, { accuracyM: 50 });

  expect((await readSession()).overview).toMatchObject([{ accuracyM: 50, isAccepted: false }]);
});

test('an alarm is logged once, with its first acknowledgement', async () => {
  await holdPosition(30, 5);
  app.services.inputs.dispatch({ type: 'acknowledge' });
  await holdPosition(30, 125);
  app.services.inputs.dispatch({ type: 'acknowledge' });
  await app.advanceTime(1);
  app = await app.restartApp();

  expect((await readSession()).timeline.alarms).toMatchObject([
    {
      kind: 'drag',
      boundary: 'circle',
      firedAt: getTimeAt(2),
      ackAt: getTimeAt(5),
      distanceM: expect.closeTo(30),
    },
  ]);
});

test('moving the anchor leaves earlier distances as they were', async () => {
  await holdPosition(10, 15);
  app.services.watch.adjust({ anchor: getDestination(ANCHOR, 0, 6) });
  await holdPosition(10, 10);

  const { timeline, overview } = await readSession();

  expect(overview.map((fix) => Math.round(getAnchorDistanceM(timeline, fix)))).toEqual([10, 10, 4]);
});

test('a restart is not logged as an adjustment', async () => {
  await holdPosition(10, 5);
  app = await app.restartApp(5);

  expect((await readSession()).timeline.adjustments).toEqual([]);
});

describe('gaps', () => {
  beforeEach(async () => {
    await app.sendFix(10);
  });

  test('a GPS outage is a gap', async () => {
    await app.advanceTime(100);
    await app.sendFix(10);

    expect((await readSession()).timeline.gaps).toEqual([createGap('no_gps', 1, 102)]);
  });

  test('a GPS outage in progress is a gap', async () => {
    await app.advanceTime(100);

    expect((await readSession()).timeline.gaps).toEqual([createGap('no_gps', 1, 101)]);
  });

  test('downtime is a gap from the last save', async () => {
    await holdPosition(10, 59);
    app = await app.restartApp(600);

    expect((await readSession()).timeline.gaps).toEqual([createGap('app_stopped', 60, 660)]);
  });

  test('downtime in the middle of a GPS outage splits it', async () => {
    await app.advanceTime(120);
    app = await app.restartApp(600);
    await app.advanceTime(59);
    await app.sendFix(10);

    expect((await readSession()).timeline.gaps).toEqual([
      createGap('no_gps', 1, 121),
      createGap('app_stopped', 121, 721),
      createGap('no_gps', 721, 781),
    ]);
  });
});

test('a watch that was never resumed is neither running nor ended', async () => {
  await holdPosition(10, 65);
  app.storage.items.delete('watch');
  app = await app.restartApp(600);

  expect((await readSession()).summary).toMatchObject({
    hasEnded: false,
    recordedUntil: getTimeAt(60),
  });
});

test('a session recorded on a full store is saved once there is space', async () => {
  app.storage.failsWrites = true;
  await holdPosition(30, 125);
  app.services.watch.stop();
  const expectedSession = await readSession();

  app.storage.failsWrites = false;
  await app.advanceTime(10);
  app = await app.restartApp();

  expect(expectedSession.overview).toHaveLength(13);
  expect(await readSession()).toEqual(expectedSession);
});

test('the running session is not deleted', async () => {
  expect(await app.services.history.deleteSession(sessionId)).toBe(false);
  expect(await readSession()).not.toBeNull();
});

test('a deletion is announced with the session id', async () => {
  const listener = jest.fn();
  app.services.history.subscribeToDeletions(listener);
  app.services.watch.stop();

  await app.services.history.deleteSession(sessionId);

  expect(listener.mock.calls).toEqual([[sessionId]]);
});

test('notes written during the watch survive its later saves', async () => {
  await app.services.history.saveNotes(sessionId, { name: ' Cove ', note: 'Mud' });
  await holdPosition(10, 65);
  app = await app.restartApp();

  expect((await readSession()).notes).toEqual({ name: 'Cove', note: 'Mud' });
});
