import { randomUUID } from 'node:crypto';

import { TransportError } from '@ports/backend';

import { createSetup } from '../support/fixtures';
import { stallRequest } from './support/fleet';
import {
  countCalls,
  getBoatState,
  getCrewSummary,
  getQueuedOperations,
  getSound,
  getSyncState,
  getWatchState,
  pressButton,
  readStoredSession,
  setOnline,
} from './support/phoneAccess';
import { setUpFleet } from './support/setUpFleet';

const createFleet = setUpFleet();

test('a solo phone makes no request', async () => {
  const fleet = createFleet();
  const phone = await fleet.addPhone();

  phone.services.watch.arm(createSetup());
  await fleet.sendFixes(phone, 60, 40);
  phone.services.watch.stop();
  await fleet.advanceTime(5);

  expect(phone.calls).toEqual([]);
});

test('one fix a second is written once in 2 s', async () => {
  const fleet = createFleet();
  const { skipper } = await fleet.startCrewedWatch();
  skipper.calls.length = 0;

  await fleet.sendFixes(skipper, 10, 20);

  expect(countCalls(skipper, 'putLive')).toBe(10);
});

test('without fixes the status is still written every 15 s', async () => {
  const fleet = createFleet();
  const { skipper } = await fleet.startCrewedWatch();
  skipper.services.settings.update({ intervalS: 60 });
  await fleet.advanceTime(2);

  for (let period = 0; period < 4; period++) {
    skipper.calls.length = 0;
    await fleet.advanceTime(15);
    expect(countCalls(skipper, 'putLive')).toBe(1);
  }
});

test('an alarm goes through notifyCrew in the step that raises it', async () => {
  const { skipper } = await createFleet().startCrewedWatch();

  await skipper.sendFix(60);

  const { boat, deviceId } = getBoatState(skipper);
  expect(skipper.pushGateway.registeredDeviceIds).toEqual([deviceId]);
  expect(skipper.pushGateway.notifications).toMatchObject([
    { boatId: boat.id, alarmEvent: { kind: 'drag', live: { state: 'alarm' } } },
  ]);
});

test('an alarm does not wait behind stalled writes', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  Object.assign(skipper.faults, { putLive: stallRequest, putSession: stallRequest });
  for (const manualRadiusM of [21, 22, 23, 24]) skipper.services.watch.adjust({ manualRadiusM });
  await fleet.sendFixes(skipper, 10, 2);

  await fleet.sendFixes(skipper, 60, 3);

  expect(getSound(crew)).toBe('siren');
});

test('an alarm reaches the crew in the status when its own request stalls', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  skipper.faults.reportAlarm = stallRequest;

  await fleet.sendFixes(skipper, 60, 5);

  expect(getSound(crew)).toBe('siren');
});

test('the crew follow an adjustment', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();

  skipper.services.watch.adjust({ manualRadiusM: 45 });
  await fleet.advanceTime(4);

  expect(getCrewSummary(crew).snapshot.setup).toEqual(getWatchState(skipper).setup);
});

test('a restart with the clock set back continues to publish', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();

  const restarted = await fleet.restartPhone(skipper, { downtimeS: -3600 });
  restarted.services.watch.adjust({ manualRadiusM: 45 });
  await fleet.advanceTime(5);

  expect(getCrewSummary(crew).snapshot.setup.manualRadiusM).toBe(45);
});

test('a watch kept offline reaches the server after a restart', async () => {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();
  setOnline(skipper, false);
  skipper.services.watch.arm(createSetup());
  const { sessionId } = getWatchState(skipper);
  await fleet.sendFixes(skipper, 60, 3);
  pressButton(skipper, 'acknowledge');
  skipper.services.watch.stop();

  const restarted = await fleet.restartPhone(skipper);

  expect(await readStoredSession(restarted, sessionId)).toMatchObject({
    state: 'ended',
    alarmCount: 1,
    finalStatus: { distanceM: expect.closeTo(60) },
    alarms: [{ kind: 'drag', ackAt: expect.any(String) }],
  });
});

test('retries back off', async () => {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();
  skipper.faults.revokeShare = () => Promise.reject(new TransportError('server_error'));

  skipper.services.syncQueue.enqueue({ type: 'revokeShare', shareId: randomUUID() });
  await fleet.advanceTime(60);

  // At 0, 2, 6, 14, 30 and 60 s.
  expect(countCalls(skipper, 'revokeShare')).toBe(6);
});

test('a share is created after the session’s row, and its outcome is reported', async () => {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();
  const outcomes = [];
  skipper.services.syncQueue.subscribeToOutcomes((outcome) => outcomes.push(outcome));
  skipper.faults.putSession = stallRequest;
  skipper.services.watch.arm(createSetup());
  delete skipper.faults.putSession;
  const share = { sessionId: getWatchState(skipper).sessionId, shareId: randomUUID() };

  skipper.services.syncQueue.enqueue({ type: 'createShare', ...share });
  await fleet.sendFixes(skipper, 10, 15);

  expect(outcomes).toMatchObject([
    { operation: { type: 'putSession' }, refusal: null },
    { operation: { type: 'createShare' }, shareLink: { id: share.shareId } },
  ]);
});

test('a link that is revoked while its creation is in flight is not reported as created', async () => {
  const fleet = createFleet();
  const { skipper } = await fleet.startCrewedWatch();
  const { syncQueue } = skipper.services;
  const outcomeTypes = [];
  syncQueue.subscribeToOutcomes(({ operation }) => outcomeTypes.push(operation.type));
  const shareId = randomUUID();

  syncQueue.enqueue({ type: 'createShare', sessionId: getWatchState(skipper).sessionId, shareId });
  syncQueue.enqueue({ type: 'revokeShare', shareId });
  await fleet.waitForRequests();

  expect(outcomeTypes).toEqual(['revokeShare']);
});

test('a deletion made offline is pending until the server has it', async () => {
  const fleet = createFleet();
  const { skipper } = await fleet.startCrewedWatch();
  const { sessionId } = getWatchState(skipper);
  setOnline(skipper, false);
  skipper.services.watch.stop();

  await skipper.services.history.deleteSession(sessionId);
  await fleet.advanceTime(5);
  expect(getSyncState(skipper).pendingDeletionIds).toEqual([sessionId]);
  setOnline(skipper, true);
  await fleet.advanceTime(5);

  expect(getSyncState(skipper).pendingDeletionIds).toEqual([]);
  await expect(readStoredSession(skipper, sessionId)).rejects.toMatchObject({ status: 410 });
});

test('a deletion made while signed out is sent after the next sign-in', async () => {
  const fleet = createFleet();
  const { skipper } = await fleet.startCrewedWatch();
  const { sessionId } = getWatchState(skipper);
  await skipper.services.account.signOut();
  skipper.services.watch.stop();
  await skipper.services.history.deleteSession(sessionId);

  await fleet.signIn(skipper);

  await expect(readStoredSession(skipper, sessionId)).rejects.toMatchObject({ status: 410 });
});

test('one account’s queued writes are not sent to another account', async () => {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();
  const { account } = skipper.services;
  skipper.faults.putSession = stallRequest;
  skipper.services.watch.arm(createSetup());
  await account.signOut();

  await account.requestCode('other@example.com');
  await account.signIn('other@example.com', fleet.server.readCode('other@example.com'));

  expect(getQueuedOperations(skipper)).toEqual([]);
});

test('a watch that a locked primary lost in a restart wakes the crew', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  skipper.storage.items.delete('watch');

  await fleet.restartPhone(skipper, { isForeground: false });
  await fleet.advanceTime(90);

  expect(getSound(crew)).toBe('knock');
});

test('a watch that the primary lost is ended for the crew once its app is opened', async () => {
  const fleet = createFleet();
  const { skipper, crew } = await fleet.startCrewedWatch();
  skipper.storage.items.delete('watch');

  await fleet.restartPhone(skipper);
  await fleet.advanceTime(15);

  expect(getCrewSummary(crew).notice.reason).toBe('watch_ended');
});
