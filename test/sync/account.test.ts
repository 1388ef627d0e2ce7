import { RefusalError } from '@core/wire/refusal';
import { createHttpBackend } from '@data/backend/httpBackend';
import { TransportError } from '@ports/backend';
import { describeRequestError } from '@state/account/requestErrors';

import { startTestApp } from '../support/testApp';
import { stallRequest } from './support/fleet';
import { getBoatState, getSound, getSyncState, getUser, setOnline } from './support/phoneAccess';
import { setUpFleet } from './support/setUpFleet';

const createFleet = setUpFleet();

test('the user and boat are known after an offline restart', async () => {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();
  skipper.faults.getAccount = stallRequest;

  const restarted = await fleet.restartPhone(skipper);

  expect(getUser(restarted).email).toBe(fleet.email);
  expect(getBoatState(restarted)).toMatchObject({ role: 'primary', boat: { name: 'Tern' } });
});

test('the token is stored only in the keychain', async () => {
  const skipper = await createFleet().addSkipper();

  const token = skipper.secrets.items.get('accountToken');

  expect(token).toEqual(expect.any(String));
  expect([...skipper.storage.items.values()].join()).not.toContain(token);
});

test('a 401 signs out and leaves the local watch running', async () => {
  const fleet = createFleet();
  const { skipper } = await fleet.startCrewedWatch();
  await fleet.server.backend.signOut({ token: skipper.secrets.items.get('accountToken') });

  await fleet.sendFixes(skipper, 60, 3);

  expect(getUser(skipper)).toBeNull();
  expect(skipper.secrets.items.size).toBe(0);
  expect(getSyncState(skipper).status).toBe('signed_out');
  expect(getSound(skipper)).toBe('siren');
});

test.each(['aborted', 'network', 'server_error', 'foreign_response'] as const)(
  'a transport failure (%s) does not sign out',
  async (reason) => {
    const skipper = await createFleet().addSkipper();
    skipper.faults.getAccount = () => Promise.reject(new TransportError(reason));

    await expect(skipper.services.account.refreshAccount()).rejects.toThrow(TransportError);

    expect(getUser(skipper)).not.toBeNull();
  },
);

test('the 401 for a wrong code does not sign out', async () => {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();

  const signIn = skipper.services.account.signIn(fleet.email, '000000');

  await expect(signIn).rejects.toMatchObject({ code: 'wrong_code' });
  expect(getUser(skipper)).not.toBeNull();
});

test('a late 401 for an earlier token does not sign out', async () => {
  const fleet = createFleet();
  const phone = await fleet.addOwnerPhone();
  let sendLate;
  phone.faults.getAccount = (send) => new Promise((resolve) => (sendLate = resolve)).then(send);
  const refresh = phone.services.account.refreshAccount();
  delete phone.faults.getAccount;
  await phone.services.account.signOut();
  await fleet.signIn(phone);

  sendLate();

  await expect(refresh).rejects.toMatchObject({ code: 'unauthorized' });
  expect(getUser(phone)).not.toBeNull();
});

test('a stalled request times out on ticks alone', async () => {
  const fleet = createFleet();
  const phone = await fleet.addPhone();
  phone.faults.requestCode = stallRequest;

  const message = phone.services.account.requestCode(fleet.email).catch(describeRequestError);
  await fleet.advanceTime(20);

  expect(await message).toMatch(/can’t be reached/);
});

test('a build without a server address says that the server can’t be reached', async () => {
  const { services } = await startTestApp({ portOverrides: { backend: createHttpBackend('') } });

  const message = await services.account.requestCode('a@example.com').catch(describeRequestError);

  expect(message).toMatch(/can’t be reached/);
});

test('an offline sign-out clears the token at once and revokes it on reconnecting', async () => {
  const fleet = createFleet();
  const phone = await fleet.addOwnerPhone();
  const token = phone.secrets.items.get('accountToken');
  setOnline(phone, false);

  await phone.services.account.signOut();
  expect(phone.secrets.items.has('accountToken')).toBe(false);
  setOnline(phone, true);
  await fleet.advanceTime(15);

  await expect(fleet.server.backend.getAccount({ token })).rejects.toThrow(RefusalError);
});

describe('with a failing keychain', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  test('a failed read keeps the user signed in, and is retried', async () => {
    const fleet = createFleet();
    const { skipper } = await fleet.startCrewedWatch();
    skipper.secrets.failsReads = true;
    const restarted = await fleet.restartPhone(skipper);
    await fleet.sendFixes(restarted, 10, 20);
    expect(getUser(restarted)).not.toBeNull();
    expect(getSyncState(restarted).status).toBe('offline');

    skipper.secrets.failsReads = false;
    await fleet.sendFixes(restarted, 10, 20);

    expect(getSyncState(restarted).status).toBe('live');
  });

  test('a read that never settles is retried', async () => {
    const fleet = createFleet();
    const { skipper } = await fleet.startCrewedWatch();
    jest.spyOn(skipper.secrets, 'getItem').mockImplementationOnce(stallRequest as never);

    const restarted = await fleet.restartPhone(skipper);
    await fleet.sendFixes(restarted, 10, 20);

    expect(getSyncState(restarted).status).toBe('live');
  });

  test('a failed write is retried', async () => {
    const fleet = createFleet();
    const phone = await fleet.addPhone();
    phone.secrets.failsWrites = true;
    await fleet.signIn(phone);

    phone.secrets.failsWrites = false;
    await fleet.advanceTime(5);

    expect(phone.secrets.items.has('accountToken')).toBe(true);
  });

  test('stalled reads of the keychain and the sync documents do not delay the watch', async () => {
    const fleet = createFleet();
    const { skipper } = await fleet.startCrewedWatch();
    const readItem = skipper.storage.getItem.bind(skipper.storage);
    skipper.secrets.getItem = stallRequest as never;
    skipper.storage.getItem = (key) =>
      ['identity', 'crew', 'syncQueue'].includes(key) ? (stallRequest() as never) : readItem(key);

    const restarted = await fleet.restartPhone(skipper, { isForeground: false });
    await fleet.sendFixes(restarted, 60);

    expect(getSound(restarted)).toBe('siren');
  });
});
