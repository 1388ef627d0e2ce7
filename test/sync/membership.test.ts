import { TransportError } from '@ports/backend';

import { createSkipper, PAST_DATE } from '../backend/support/scenarios';
import { createSetup } from '../support/fixtures';
import { stallRequest } from './support/fleet';
import { getBoatState, getCrewSummary, getSound, setForeground } from './support/phoneAccess';
import { setUpFleet } from './support/setUpFleet';

const createFleet = setUpFleet();

const STOPPED_OUTPUTS = { locationRequest: null, watchdog: null, isBackgroundTickEnabled: false };

function getUnwakeableStates({ services }) {
  return services.members.store.getState().unwakeableMembers.map(({ wakeState }) => wakeState);
}

test('a locked crew phone runs location and a watchdog during the boat’s watch', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();

  setForeground(crew, false);
  await fleet.sendFixes(skipper, 10, 120);

  expect(crew.getOutputs().locationRequest.mode).toBe('crew');
  expect(crew.getOutputs().watchdog.dueAt).toBeGreaterThan(crew.time.wallMs);
  expect(getUnwakeableStates(skipper)).toEqual([]);
});

test.each([
  ['the watch ends', 'watch_ended', ({ skipper }) => skipper.services.watch.stop()],
  ['the primary signs out', 'primary_left', ({ skipper }) => skipper.services.account.signOut()],
  [
    'premium lapses',
    'premium_lapsed',
    ({ fleet }) => fleet.server.setPremiumUntil(fleet.email, PAST_DATE),
  ],
  [
    'it is removed',
    'removed',
    ({ skipper, crew }) => skipper.services.members.removeMember(getBoatState(crew).deviceId),
  ],
  ['the boat is deleted', 'boat_deleted', ({ skipper }) => skipper.services.boat.deleteBoat()],
  [
    'the account is deleted',
    'boat_deleted',
    ({ skipper }) => skipper.services.account.deleteAccount(),
  ],
])('a locked crew phone is told and stops when %s', async (_name, reason, endWatch) => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  setForeground(crew, false);

  await endWatch({ fleet, skipper, crew });
  await fleet.advanceTime(4);

  expect(getCrewSummary(crew)).toMatchObject({
    snapshot: null,
    notice: { reason, boatName: 'Tern' },
  });
  expect(crew.getOutputs().reminders).toMatchObject([{ body: expect.stringContaining('Tern') }]);
  expect(crew.getOutputs()).toMatchObject(STOPPED_OUTPUTS);
});

test('a notice survives a restart', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  await skipper.services.boat.deleteBoat();
  await fleet.advanceTime(2);

  const restarted = await fleet.restartPhone(crew);

  expect(getCrewSummary(restarted).notice.reason).toBe('boat_deleted');
});

test('leaving ends the crew watch without a notice', async () => {
  const fleet = createFleet();
  const { crew } = await fleet.startCrewedWatch();

  await crew.services.boat.leaveBoat();
  await fleet.advanceTime(2);

  expect(getCrewSummary(crew)).toMatchObject({ snapshot: null, notice: null });
  expect(getBoatState(crew)).toMatchObject({ role: 'solo', boat: null });
  expect(crew.getOutputs().watchdog).toBeNull();
  expect(crew.secrets.items.size).toBe(0);
});

test('a phone that was locked before arming cannot be woken until its app is opened', async () => {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();
  const crew = await fleet.addCrew(skipper);
  setForeground(crew, false);
  skipper.services.watch.arm(createSetup());
  await fleet.sendFixes(skipper, 10, 5);
  expect(getUnwakeableStates(skipper)).toEqual(['off_watch']);
  expect(crew.getOutputs()).toMatchObject(STOPPED_OUTPUTS);

  setForeground(crew, true);
  await fleet.sendFixes(skipper, 10, 5);

  expect(getUnwakeableStates(skipper)).toEqual([]);
});

test('a phone that has gone off watch stays quiet until its app is opened', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  crew.services.crew.goOffWatch();
  await fleet.sendFixes(skipper, 60, 5);
  expect(getSound(crew)).toBeNull();
  setForeground(crew, false);
  expect(crew.getOutputs()).toMatchObject(STOPPED_OUTPUTS);

  setForeground(crew, true);

  expect(getSound(crew)).toBe('siren');
});

test('a permission withdrawn while locked is reported', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  setForeground(crew, false);

  crew.phone.setChecks({ backgroundLocation: false });
  await fleet.sendFixes(skipper, 10, 40);

  expect(getUnwakeableStates(skipper)).toEqual(['not_permitted']);
  expect(getCrewSummary(crew).blockingCheck).toBe('backgroundLocation');
});

test('a dead crew phone becomes unreachable', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();

  fleet.killPhone(crew);
  await fleet.sendFixes(skipper, 10, 100);

  expect(getUnwakeableStates(skipper)).toEqual(['unreachable']);
});

test('a join that is repeated after a lost response adds one member', async () => {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();
  const { joinCode } = getBoatState(skipper).boat;
  const crew = await fleet.addPhone();
  crew.faults.joinBoat = (send) => send().then(() => Promise.reject(new TransportError('network')));
  await expect(crew.services.boat.joinBoat(joinCode)).rejects.toThrow(TransportError);
  delete crew.faults.joinBoat;

  await crew.services.boat.joinBoat(joinCode);
  await skipper.services.members.refreshMembers();

  expect(skipper.services.members.store.getState().members).toHaveLength(2);
});

test('the crew learn a new boat name', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();

  await skipper.services.boat.saveBoat({ name: 'Petrel' });
  await fleet.advanceTime(2);

  expect(getBoatState(crew).boat.name).toBe('Petrel');
});

test('a primary that joins another boat still rings its own crew', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  await skipper.services.boat.joinBoat((await createSkipper(fleet.server, 'Petrel')).joinCode);
  skipper.faults.putLive = stallRequest;

  await fleet.sendFixes(skipper, 60, 3);

  expect([skipper, crew].map(getSound)).toEqual(['siren', 'siren']);
});
