import { TransportError } from '@ports/backend';

import type { SettableBilling } from '../../../dev/billing/settableBilling';
import { FUTURE_DATE } from '../../../test/backend/support/scenarios';
import { startTestApp } from '../../../test/support/testApp';

const EMAIL = 'skipper@example.com';

let app, billing: SettableBilling;

async function signIn(email: string) {
  await app.services.account.requestCode(email);
  await app.services.account.signIn(email, app.server.readCode(email));
}

/** The store account is the same after the restart. */
async function restartApp(downtimeS = 0) {
  const storeState = billing.state.getState();
  app = await app.restartApp(downtimeS, { isForeground: false });
  billing = app.services.ports.billing;
  billing.state.setState(storeState);
}

function rejectSubmissions() {
  return jest
    .spyOn(app.server.backend, 'submitPurchase')
    .mockRejectedValue(new TransportError('server_error'));
}

function getPremiumState() {
  return app.services.premium.store.getState();
}

function getFinishedCount() {
  return billing.state.getState().finishedTransactionIds.length;
}

beforeEach(async () => {
  app = await startTestApp({ wallMs: Date.now() });
  billing = app.services.ports.billing;
  await signIn(EMAIL);
});

it('grants premium and finishes the transaction once the server accepts it', async () => {
  expect(await app.services.premium.purchase()).toBe('confirmed');
  expect(getPremiumState().isPremium).toBe(true);
  expect(getFinishedCount()).toBe(1);
});

it.each(['cancelled', 'pending', 'failed'] as const)(
  'grants nothing for a %s payment',
  async (outcome) => {
    billing.state.setState({ nextOutcome: outcome });
    expect(await app.services.premium.purchase()).toBe(outcome);
    expect(getPremiumState().isPremium).toBe(false);
  },
);

it('starts no payment while the server is unreachable', async () => {
  jest.spyOn(app.server.backend, 'getAccount').mockRejectedValue(new TransportError('network'));
  expect(await app.services.premium.purchase()).toBe('offline');
  expect(billing.readPlan().active).toBe(false);
});

it('starts no payment that the server has no credentials to verify', async () => {
  const { account } = app.services.identity.store.getState();
  jest
    .spyOn(app.server.backend, 'getAccount')
    .mockResolvedValue({ ...account, acceptedStores: [] });
  expect(await app.services.premium.purchase()).toBe('offline');
  expect(billing.readPlan().active).toBe(false);
});

it('starts no payment for an account that subscribed on another phone', async () => {
  await app.server.setPremiumUntil(EMAIL, FUTURE_DATE);
  expect(await app.services.premium.purchase()).toBe('confirmed');
  expect(billing.readPlan().active).toBe(false);
});

it('grants premium when a pending payment is approved', async () => {
  billing.state.setState({ nextOutcome: 'pending' });
  await app.services.premium.purchase();
  billing.activatePlan();
  await app.advanceTime(1);
  expect(getPremiumState().isPremium).toBe(true);
});

it('submits an accepted purchase only once', async () => {
  const submitPurchase = jest.spyOn(app.server.backend, 'submitPurchase');
  await app.services.premium.purchase();
  await app.advanceTime(180);
  expect(submitPurchase).toHaveBeenCalledTimes(1);
});

it('retries a failed finish of the transaction', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(billing, 'finishTransaction').mockRejectedValueOnce(new Error('Store disconnected'));
  await app.services.premium.purchase();
  await app.advanceTime(5);
  expect(getFinishedCount()).toBe(1);
});

describe('a purchase that the server has not accepted', () => {
  let submitPurchase;

  beforeEach(async () => {
    submitPurchase = rejectSubmissions();
    await app.services.premium.purchase();
  });

  it('stays unfinished and grants nothing', async () => {
    await app.advanceTime(60);
    expect(getPremiumState()).toEqual({ isPremium: false, isAwaitingServer: true });
    expect(getFinishedCount()).toBe(0);
  });

  it('is submitted again in the background, without the store', async () => {
    app.phone.conditions.setState({ isForeground: false });
    jest.spyOn(billing, 'getPlan').mockRejectedValue(new Error('Store disconnected'));
    submitPurchase.mockRestore();
    await app.advanceTime(5);
    expect(getPremiumState()).toEqual({ isPremium: true, isAwaitingServer: false });
  });

  it('is submitted again after a restart', async () => {
    submitPurchase.mockRestore();
    await restartApp();
    app.phone.conditions.setState({ isForeground: true });
    await app.advanceTime(1);
    expect(getPremiumState().isPremium).toBe(true);
  });

  it('stays under the rate limit of the server', async () => {
    await app.advanceTime(900);
    expect(submitPurchase.mock.calls.length).toBeLessThan(15);
  });
});

describe('restore', () => {
  it('finds nothing without a subscription', async () => {
    expect(await app.services.premium.restore()).toBe('not_found');
  });

  it('reports an unreachable store', async () => {
    billing.state.setState({ isReachable: false });
    expect(await app.services.premium.restore()).toBe('unreachable');
  });

  it('refuses the subscription of another account', async () => {
    await app.services.premium.purchase();
    await app.services.account.signOut();
    await signIn('other@example.com');
    expect(await app.services.premium.restore()).toBe('in_use');
    expect(getPremiumState()).toEqual({ isPremium: false, isAwaitingServer: false });
  });
});

describe('a running plan', () => {
  beforeEach(() => app.services.premium.purchase());

  it('holds offline and across a restart until it lapses', async () => {
    await restartApp(Math.floor((billing.readPlan().until! - app.time.wallMs) / 1000) - 10);
    app.phone.conditions.setState({ isOnline: false, isForeground: true });
    await app.advanceTime(9);
    expect(getPremiumState().isPremium).toBe(true);
    await app.advanceTime(2);
    expect(getPremiumState().isPremium).toBe(false);
  });

  it('ends when the store reports its end', async () => {
    billing.lapsePlan();
    await app.advanceTime(1);
    expect(getPremiumState().isPremium).toBe(false);
  });

  it('ends on this phone at sign-out', async () => {
    await app.services.account.signOut();
    expect(getPremiumState().isPremium).toBe(false);
  });
});
