import { startTestApp } from '../support/testApp';
import { createSetup } from '../support/fixtures';
import { stallRequest } from './support/fleet';
import {
  getAlerts,
  getCrewSummary,
  getSound,
  getWatchState,
  pressButton,
  recordSirenStarts,
  setOnline,
} from './support/phoneAccess';
import { setUpFleet } from './support/setUpFleet';

const createFleet = setUpFleet();

async function startSoundingAlarm() {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  await fleet.sendFixes(skipper, 60, 3);
  return { fleet, skipper, crew };
}

test('a crew phone shows the skipper’s circle and position', async () => {
  const { skipper, crew } = await createFleet().startCrewedWatch();

  expect(getCrewSummary(crew).snapshot).toMatchObject({
    status: 'armed',
    setup: getWatchState(skipper).setup,
    fix: { distanceM: expect.closeTo(10) },
  });
});

test('the live track of a crew phone follows the boat until the watch ends', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  await fleet.sendFixes(skipper, 12, 30);
  expect(crew.services.liveTrack.store.getState().fixes).toHaveLength(4);

  skipper.services.watch.stop();
  await fleet.advanceTime(2);

  expect(crew.services.liveTrack.store.getState().fixes).toEqual([]);
});

test('the live track shows a local watch in place of the boat’s', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();

  crew.services.watch.arm(createSetup());
  await fleet.sendFixes(skipper, 12, 20);

  expect(crew.services.liveTrack.store.getState().fixes).toEqual([]);
});

test.each(['silence', 'acknowledge'] as const)('the skipper’s %s quiets the crew', async (type) => {
  const { fleet, skipper, crew } = await startSoundingAlarm();
  expect(getSound(crew)).toBe('siren');

  pressButton(skipper, type);
  await fleet.sendFixes(skipper, 60, 2);

  expect(getSound(crew)).toBeNull();
});

test('a crew acknowledgement quiets that phone only', async () => {
  const { fleet, skipper, crew } = await startSoundingAlarm();
  const otherCrew = await fleet.addCrew(skipper, { name: 'Aft cabin' });

  pressButton(crew, 'acknowledge');
  await fleet.sendFixes(skipper, 60, 5);

  expect([skipper, crew, otherCrew].map(getSound)).toEqual(['siren', null, 'siren']);
});

test('the skipper sees an acknowledgement that was made offline', async () => {
  const { fleet, skipper, crew } = await startSoundingAlarm();
  setOnline(crew, false);
  pressButton(crew, 'acknowledge');
  await fleet.sendFixes(skipper, 60, 5);

  setOnline(crew, true);
  await fleet.sendFixes(skipper, 60, 8);

  expect(getCrewSummary(skipper).acknowledgements).toMatchObject([{ deviceName: 'Forepeak' }]);
});

test('the next ring of an acknowledged alarm sounds on the crew phone', async () => {
  const { fleet, skipper, crew } = await startSoundingAlarm();
  pressButton(crew, 'acknowledge');
  pressButton(skipper, 'silence');

  await fleet.sendFixes(skipper, 60, 62);

  expect(getSound(crew)).toBe('siren');
});

test('a crew acknowledgement survives a restart', async () => {
  const { fleet, skipper, crew } = await startSoundingAlarm();
  pressButton(crew, 'acknowledge');

  const restarted = await fleet.restartPhone(crew);
  await fleet.sendFixes(skipper, 60, 5);

  expect(getCrewSummary(restarted).snapshot.status).toBe('alarm');
  expect(getAlerts(restarted)).toEqual([]);
});

test('a crew snooze survives a restart, and ends after 60 s', async () => {
  const { fleet, skipper, crew } = await startSoundingAlarm();
  pressButton(crew, 'silence');
  await fleet.sendFixes(skipper, 60, 20);

  const restarted = await fleet.restartPhone(crew);
  await fleet.sendFixes(skipper, 60, 39);
  expect(getSound(restarted)).toBeNull();
  await fleet.sendFixes(skipper, 60, 1);

  expect(getSound(restarted)).toBe('siren');
});

test('a sounding alarm resumes after a restart without a screen or a network', async () => {
  const { fleet, crew } = await startSoundingAlarm();
  crew.faults.getLive = stallRequest;

  const restarted = await fleet.restartPhone(crew, { downtimeS: 5, isForeground: false });

  expect(getSound(restarted)).toBe('siren');
});

test('a restart without a screen neither cancels the watchdog nor stops location', async () => {
  const fleet = createFleet();
  const { crew } = await fleet.startCrewedWatch();
  fleet.killPhone(crew);
  const { storage, secrets, server } = crew;
  const readItem = storage.getItem.bind(storage);
  storage.getItem = async (key) => {
    if (key === 'crew') await new Promise((resolve) => setImmediate(resolve));
    return readItem(key);
  };
  const watchdog = { schedule: jest.fn(), cancel: jest.fn() };
  const location = { ...crew.services.ports.location, setRequest: jest.fn() };

  await startTestApp({
    storage,
    secrets,
    server,
    isForeground: false,
    portOverrides: { watchdog, location },
  });

  expect(watchdog.cancel).not.toHaveBeenCalled();
  expect(watchdog.schedule).toHaveBeenCalled();
  expect(location.setRequest.mock.calls).toMatchObject([[{ mode: 'crew' }]]);
});

test('an alarm that is over when the crew phone reconnects does not ring', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  const sirenStarts = recordSirenStarts(crew);
  setOnline(crew, false);
  await fleet.sendFixes(skipper, 60, 3);
  pressButton(skipper, 'acknowledge');

  setOnline(crew, true);
  await fleet.sendFixes(skipper, 10, 10);

  expect(sirenStarts).toEqual([]);
});

test('an offline crew phone sounds, names its own side, and stops when the link returns', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  setOnline(crew, false);
  await fleet.sendFixes(skipper, 10, 90);
  expect(crew.getOutputs().notification.body).toMatch(/This phone is offline/);

  setOnline(crew, true);
  await fleet.sendFixes(skipper, 10, 2);

  expect(getAlerts(crew)).toEqual([]);
});

test('a roll call rings as a test and reports each phone', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  const sleeper = await fleet.addCrew(skipper, { name: 'Aft cabin' });
  (await fleet.addCrew(skipper, { name: 'Saloon' })).services.crew.goOffWatch();

  await skipper.services.members.startRollCall();
  await fleet.sendFixes(skipper, 10, 10);
  expect(getAlerts(crew)).toMatchObject([{ source: 'crew', kind: 'test', phase: 'sounding' }]);
  expect(getAlerts(skipper)).toEqual([]);
  pressButton(crew, 'acknowledge');
  await fleet.sendFixes(skipper, 10, 50);

  expect(skipper.services.members.store.getState().rollCall.members).toMatchObject([
    { name: 'Forepeak', outcome: 'answered' },
    { name: 'Aft cabin', outcome: 'no_answer' },
    { name: 'Saloon', outcome: 'unreachable' },
  ]);
  expect(getSound(sleeper)).toBeNull();
});
