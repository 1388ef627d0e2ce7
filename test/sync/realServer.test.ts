import { FUTURE_DATE, PAST_DATE } from '../backend/support/scenarios';
import { setUpTestServer } from '../backend/support/setUpTestServer';
import {
  countCalls,
  getAlerts,
  getCrewSummary,
  getQueuedOperations,
  getReminderTitles,
  getSound,
  getSyncState,
  getWatchState,
  pressButton,
  readStoredSession,
  recordSirenStarts,
  setForeground,
  setOnline,
  waitUntil,
} from './support/phoneAccess';
import { setUpFleet } from './support/setUpFleet';

const server = setUpTestServer();
const createFleet = setUpFleet(server);

const TEN_MINUTES_MS = 600_000;

function recordLinkLossCauses({ services }) {
  const causes = new Set();
  services.crew.store.subscribe(({ linkLossCause }) => causes.add(linkLossCause));
  return causes;
}

test('a push rings the crew phone without a tick or a poll', async () => {
  const { skipper, crew } = await createFleet().startCrewedWatch({
    crewOptions: { hasPush: true },
  });

  await skipper.sendFix(60);
  await waitUntil(() => getSound(crew));

  expect(getAlerts(crew)).toMatchObject([{ source: 'crew', kind: 'drag' }]);
});

test('an alarm that arrives by push and by poll rings once', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch({ crewOptions: { hasPush: true } });
  const sirenStarts = recordSirenStarts(crew);
  await skipper.sendFix(60);
  await waitUntil(() => getSound(crew));

  pressButton(crew, 'acknowledge');
  await fleet.sendFixes(skipper, 60, 10);

  expect(sirenStarts).toEqual(['siren']);
});

test('check 9: with the WebSocket down, the crew phone rings within 5 s', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();

  await fleet.sendFixes(skipper, 60, 3);

  expect(getSound(crew)).toBe('siren');
});

test('a dead primary makes the crew phone sound', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch({ crewOptions: { hasPush: true } });
  setForeground(crew, false);

  fleet.killPhone(skipper);
  await fleet.advanceTime(90);

  expect(getSound(crew)).toBe('knock');
  expect(getCrewSummary(crew)).toMatchObject({
    linkLossCause: 'boat_quiet',
    snapshot: { status: 'stale' },
  });
});

test('a 60 s interval never shows "link lost"', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  const causes = recordLinkLossCauses(crew);
  skipper.services.settings.update({ intervalS: 60 });

  for (let fixIndex = 0; fixIndex < 2; fixIndex++) {
    await fleet.advanceTime(62);
    await fleet.sendFixes(skipper, 10);
  }

  expect([...causes]).toEqual([null]);
});

test.each([
  ['skipperOptions', TEN_MINUTES_MS],
  ['skipperOptions', -TEN_MINUTES_MS],
  ['crewOptions', TEN_MINUTES_MS],
  ['crewOptions', -TEN_MINUTES_MS],
])('%s with a clock %d ms out never shows "link lost"', async (phoneOptions, offsetMs) => {
  const fleet = createFleet();
  const wallMs = Date.now();
  const { skipper, crew } = await fleet.startCrewedWatch({
    skipperOptions: { wallMs },
    crewOptions: { wallMs },
    [phoneOptions]: { wallMs: wallMs + offsetMs },
  });
  const causes = recordLinkLossCauses(crew);

  await fleet.sendFixes(skipper, 10, 20);

  expect([...causes]).toEqual([null]);
  expect(getCrewSummary(crew).snapshot.status).toBe('armed');
});

test('an alarm raised offline arrives once on reconnecting', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch({ crewOptions: { hasPush: true } });
  const sirenStarts = recordSirenStarts(crew);
  setOnline(skipper, false);
  await fleet.sendFixes(skipper, 60, 20);
  expect(getSyncState(skipper).status).toBe('offline');

  setOnline(skipper, true);
  await fleet.sendFixes(skipper, 60, 5);
  pressButton(crew, 'acknowledge');
  await fleet.sendFixes(skipper, 60, 30);

  expect(sirenStarts).toEqual(['siren']);
  expect(getSound(crew)).toBeNull();
  const { alarms } = await readStoredSession(skipper, getWatchState(skipper).sessionId);
  expect(alarms).toMatchObject([{ kind: 'drag' }]);
});

test.each([
  ['a restart of the server', () => server.restart()],
  [
    'the loss of the database connections',
    () =>
      server.database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid()`,
      ),
  ],
])('%s during an alarm loses nothing', async (_name, disruptServer) => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch({ crewOptions: { hasPush: true } });
  const sirenStarts = recordSirenStarts(crew);

  await Promise.all([disruptServer(), skipper.sendFix(60)]);
  await fleet.sendFixes(skipper, 60, 20);

  expect(sirenStarts).toEqual(['siren']);
  expect(getQueuedOperations(skipper)).toEqual([]);
  const session = await readStoredSession(skipper, getWatchState(skipper).sessionId);
  expect(session).toMatchObject({ alarmCount: 1, alarms: [{ kind: 'drag' }] });
});

test('a write that the server refuses for good does not block the queue', async () => {
  const fleet = createFleet();
  const { skipper } = await fleet.startCrewedWatch();
  const { sessionId } = getWatchState(skipper);

  skipper.services.syncQueue.enqueue({ type: 'createShare', sessionId, shareId: 'not-a-uuid' });
  skipper.services.watch.stop();
  await fleet.waitForRequests();

  expect(getQueuedOperations(skipper)).toEqual([]);
  expect(await readStoredSession(skipper, sessionId)).toMatchObject({
    state: 'ended',
    maxDistanceM: expect.closeTo(10),
    finalStatus: { distanceM: expect.closeTo(10) },
  });
});

describe('a lapse in mid-watch', () => {
  async function startLapsedWatch() {
    const fleet = createFleet();
    const { skipper, crew } = await fleet.startCrewedWatch({ crewOptions: { hasPush: true } });
    setForeground(skipper, false);
    await server.setPremiumUntil(fleet.email, PAST_DATE);
    await fleet.sendFixes(skipper, 10, 4);
    return { fleet, skipper, crew };
  }

  test('tells skipper and crew', async () => {
    const { skipper, crew } = await startLapsedWatch();

    expect(getSyncState(skipper).status).toBe('lapsed');
    expect(getReminderTitles(skipper)).toEqual(['Premium has lapsed']);
    expect(getReminderTitles(crew)).toEqual(['The skipper’s Premium has lapsed']);
  });

  test('stops sync and leaves the local alarm working', async () => {
    const { fleet, skipper, crew } = await startLapsedWatch();
    skipper.calls.length = 0;

    await fleet.sendFixes(skipper, 60, 35);

    expect([skipper, crew].map(getSound)).toEqual(['siren', null]);
    expect(countCalls(skipper, 'putLive') + countCalls(skipper, 'reportAlarm')).toBe(0);
  });

  test('still lets the watch be ended on the server', async () => {
    const { fleet, skipper } = await startLapsedWatch();
    const { sessionId } = getWatchState(skipper);

    skipper.services.watch.stop();
    await fleet.waitForRequests();

    expect((await readStoredSession(skipper, sessionId)).state).toBe('ended');
  });

  test('resumes by itself on renewal', async () => {
    const { fleet, skipper, crew } = await startLapsedWatch();

    await server.setPremiumUntil(fleet.email, FUTURE_DATE);
    await fleet.sendFixes(skipper, 60, 35);

    expect(getSyncState(skipper).status).toBe('live');
    expect(getSound(crew)).toBe('siren');
    expect(getCrewSummary(crew).notice).toBeNull();
  });
});
