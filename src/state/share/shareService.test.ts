import { listShareEntries } from '@core/share/shareList';

import { FUTURE_DATE, PAST_DATE, signIn } from '../../../test/backend/support/scenarios';
import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

const EMAIL = 'skipper@example.com';
const POSITION_MESSAGE = "Tern is anchored at 50°00.000'N 004°00.000'W.";
/** Longer than any retry delay. */
const RETRY_TIME_S = 40;

let app;

beforeEach(async () => {
  app = await startTestApp();
  const { account, watch } = app.services;
  await account.requestCode(EMAIL);
  await account.signIn(EMAIL, app.server.readCode(EMAIL));
  await app.server.setPremiumUntil(EMAIL, FUTURE_DATE);
  await account.refreshAccount();
  watch.arm(createSetup());
  await app.sendFix(10);
});

function setOnline(isOnline: boolean) {
  app.phone.conditions.setState({ isOnline });
}

function getEntries() {
  const { share, syncQueue } = app.services;
  return listShareEntries(share.list.store.getState(), syncQueue.store.getState().operations);
}

async function createLink() {
  app.services.share.createLink('Tern');
  await app.advanceTime(6);
  return getEntries()[0];
}

async function reconnect() {
  setOnline(true);
  await app.advanceTime(RETRY_TIME_S);
}

async function listServerLinks() {
  return app.server.backend.listShares(await signIn(app.server, EMAIL));
}

test('the first share creates the boat and starts sync', async () => {
  await createLink();
  expect(app.services.account.store.getState().boat.name).toBe('Tern');
  expect(app.services.sync.store.getState().status).toBe('live');
});

test('the share sheet gets the name, the position and the link', async () => {
  const { url } = await createLink();
  expect(app.getOutputs().sharedText).toBe(`${POSITION_MESSAGE}\nFollow the anchor watch: ${url}`);
});

test('an earlier link is not sent with the position of the current anchor', async () => {
  const link = await createLink();
  app.services.watch.stop();
  app.services.watch.arm(createSetup());
  await app.services.share.sendLink(link);
  expect(app.getOutputs().sharedText).toBe(`See where Tern anchored: ${link.url}`);
});

test('a failure of the share sheet is reported', async () => {
  jest.spyOn(app.services.ports.sharing, 'shareText').mockRejectedValue(new Error('No activity'));
  await createLink();
  expect(app.services.share.store.getState().errorMessage).toContain('couldn’t be shared');
});

describe.each([
  ['without a boat', async () => {}],
  ['with a boat', () => app.services.boat.saveBoat({ name: 'Tern' })],
])('%s', (_name, prepareAccount) => {
  beforeEach(async () => {
    await prepareAccount();
    setOnline(false);
  });

  test('repeated offline attempts queue one link', async () => {
    await createLink();
    await createLink();
    expect(getEntries()).toMatchObject([{ status: 'queued' }]);
  });

  test('a late link joins the list without opening the share sheet', async () => {
    await createLink();
    await reconnect();
    expect(getEntries()).toMatchObject([{ status: 'active' }]);
    expect(app.getOutputs().sharedText).toBeNull();
  });

  test('a queued link survives a restart', async () => {
    const { id } = await createLink();
    app = await app.restartApp();
    await reconnect();
    expect(getEntries()).toMatchObject([{ id, status: 'active' }]);
  });

  test('a cancelled link is never made', async () => {
    app.services.share.revokeLink((await createLink()).id);
    await reconnect();
    expect(await listServerLinks()).toEqual([]);
  });

  test('a refusal discards the link and gives the reason', async () => {
    await app.server.setPremiumUntil(EMAIL, PAST_DATE);
    setOnline(true);
    await createLink();
    expect(getEntries()).toEqual([]);
    expect(app.services.share.store.getState().errorMessage).toContain('Premium');
  });
});

test('a first share is discarded if the watch ends before the boat exists', async () => {
  setOnline(false);
  await createLink();
  app.services.watch.stop();
  await reconnect();
  expect(getEntries()).toEqual([]);
});

test.each([
  ['revocation', ({ id }) => app.services.share.revokeLink(id)],
  ['deletion', ({ sessionId }) => app.services.history.deleteSession(sessionId)],
])('an offline %s is pending until the server has it', async (_name, removeLink) => {
  const link = await createLink();
  app.services.watch.stop();
  setOnline(false);
  await removeLink(link);
  await app.advanceTime(RETRY_TIME_S);
  expect(getEntries()).toMatchObject([{ status: 'revoking' }]);

  await reconnect();
  expect(getEntries()).toEqual([]);
  expect(await listServerLinks()).toEqual([]);
});

test('links are known after a restart without asking the server', async () => {
  const link = await createLink();
  app = await app.restartApp();
  expect(getEntries()).toEqual([link]);
});

test('a refresh finds a link made on another phone', async () => {
  const { sessionId } = await createLink();
  await app.server.backend.createShare(await signIn(app.server, EMAIL), { sessionId });
  await app.services.share.list.refreshLinks();
  expect(getEntries()).toHaveLength(2);
});

test('a slow refresh does not hide a link made in the meantime', async () => {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  jest.spyOn(app.services.ports.backend, 'listShares').mockReturnValueOnce(response);
  const refresh = app.services.share.list.refreshLinks();
  const link = await createLink();
  respond([]);
  await refresh;
  expect(getEntries()).toEqual([link]);
});

test('signing out removes the links from the phone', async () => {
  const { token } = await createLink();
  await app.services.account.signOut();
  await app.advanceTime(1);
  expect(getEntries()).toEqual([]);
  expect(await app.storage.getItem('shareList')).not.toContain(token);
});
