import { getSyncState, getWatchState, setOnline } from './support/phoneAccess';
import { setUpFleet } from './support/setUpFleet';

const createFleet = setUpFleet();

let fleet, skipper, token;

/** Lists the links through another phone of the same account. */
async function listActiveLinks() {
  const { services } = await fleet.addOwnerPhone();
  return services.api.callAsAccount((backend, call) => backend.listShares(call));
}

function revokeLink() {
  const { share } = skipper.services;
  share.revokeLink(share.list.store.getState().links[0].id);
}

beforeEach(async () => {
  fleet = createFleet();
  ({ skipper } = await fleet.startCrewedWatch());
  token = skipper.secrets.items.get('accountToken');
  skipper.services.share.createLink('Tern');
  await fleet.waitForRequests();
  setOnline(skipper, false);
});

test('an offline sign-out revokes its token after a restart', async () => {
  await skipper.services.account.signOut();

  await fleet.restartPhone(skipper);
  await fleet.advanceTime(1);

  await expect(fleet.server.backend.getAccount({ token })).rejects.toMatchObject({ status: 401 });
});

test('a delivered sign-out leaves nothing in the keychain', async () => {
  await skipper.services.account.signOut();

  setOnline(skipper, true);
  await fleet.advanceTime(15);

  expect(skipper.secrets.items.size).toBe(0);
});

test('the token of a pending sign-out is stored only in the keychain', async () => {
  await skipper.services.account.signOut();
  await fleet.advanceTime(1);

  expect([...skipper.storage.items.values()].join()).not.toContain(token);
});

test('a revocation that was pending at sign-out takes effect without another sign-in', async () => {
  revokeLink();
  await skipper.services.account.signOut();

  await fleet.restartPhone(skipper);
  await fleet.advanceTime(1);

  expect(await listActiveLinks()).toEqual([]);
});

test('a revocation that was pending at sign-out survives a change of account', async () => {
  const { account } = skipper.services;
  revokeLink();
  await account.signOut();
  await fleet.waitForRequests();

  setOnline(skipper, true);
  await account.requestCode('other@example.com');
  await account.signIn('other@example.com', fleet.server.readCode('other@example.com'));
  await fleet.advanceTime(15);

  expect(await listActiveLinks()).toEqual([]);
});

test('a deletion that was pending at sign-out stays pending until it is delivered', async () => {
  const { sessionId } = getWatchState(skipper);
  skipper.services.watch.stop();
  await skipper.services.history.deleteSession(sessionId);
  await skipper.services.account.signOut();
  await fleet.advanceTime(1);
  expect(getSyncState(skipper).pendingDeletionIds).toEqual([sessionId]);

  setOnline(skipper, true);
  await fleet.advanceTime(15);

  expect(getSyncState(skipper).pendingDeletionIds).toEqual([]);
  expect(await listActiveLinks()).toEqual([]);
});
