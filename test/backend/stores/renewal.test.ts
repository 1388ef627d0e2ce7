import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { RefusalError } from '@core/wire/refusal';

import { expectRefusal } from '../support/expectRefusal';
import { createCrewedBoat, FUTURE_DATE, PAST_DATE, signIn } from '../support/scenarios';
import { setUpTestServer } from '../support/setUpTestServer';
import { createStatus } from '../support/wireFixtures';

const PERIOD_MS = 30 * 24 * 3_600_000;

const verifier = { verifyReceipt: jest.fn(), fetchPurchase: jest.fn() };
const server = setUpTestServer({ dependencies: { purchaseVerifiers: { google: verifier } } });
let skipper, crew, purchase;

beforeEach(async () => {
  jest.resetAllMocks();
  ({ skipper, crew } = await createCrewedBoat(server));
  purchase = { purchaseId: randomUUID(), accountId: null };
  await submitPurchase(skipper, { ...purchase, expiresAt: new Date(Date.now() + PERIOD_MS) });
});

function submitPurchase(account, verifiedPurchase) {
  verifier.verifyReceipt.mockResolvedValue(verifiedPurchase);
  return server.backend.submitPurchase(account, { store: 'google', receipt: 'token' });
}

/** Moves the stored times back, as if `duration` had passed. */
async function advanceTime(duration: string) {
  await server.database.query(
    `WITH shifted AS (UPDATE users SET premium_until = premium_until - $1::interval)
     UPDATE purchases SET expires_at = expires_at - $1::interval,
       verified_at = verified_at - $1::interval, checked_at = checked_at - $1::interval,
       unanswered_since = unanswered_since - $1::interval`,
    [duration],
  );
}

/** Starts a lookup and waits for its result, which can be saved after the response. */
async function completeLookup() {
  await server.backend.getAccount(skipper);
  const query = 'SELECT 1 FROM purchases WHERE id = $1 AND verified_at < checked_at';
  while ((await server.database.query(query, [purchase.purchaseId])).length > 0) await delay(20);
}

function putLive() {
  return server.backend.putLive(skipper, createStatus());
}

it('does not look for a renewal while the plan runs', async () => {
  await advanceTime('29 days');
  await putLive();
  expect(verifier.fetchPurchase).not.toHaveBeenCalled();
});

it('applies the write that discovers a renewal', async () => {
  await advanceTime('31 days');
  verifier.fetchPurchase.mockResolvedValue({ ...purchase, expiresAt: FUTURE_DATE });
  expect(await putLive()).toHaveProperty('isApplied', true);
});

it('reports the renewed expiry in the account', async () => {
  await advanceTime('31 days');
  verifier.fetchPurchase.mockResolvedValue({ ...purchase, expiresAt: FUTURE_DATE });
  await completeLookup();
  const { user } = await server.backend.getAccount(skipper);
  expect(user.premiumUntil).toBe(FUTURE_DATE.toISOString());
});

it('stores nothing of a write once the store confirms the lapse', async () => {
  await advanceTime('31 days');
  verifier.fetchPurchase.mockResolvedValue({ ...purchase, expiresAt: PAST_DATE });
  await completeLookup();
  await expectRefusal(putLive(), 402, 'premium_required');
  await server.setPremiumUntil(skipper.email, FUTURE_DATE);
  expect(await server.backend.getLive(crew)).toHaveProperty('state', 'idle');
});

it('ends a plan whose purchase the store no longer knows', async () => {
  await advanceTime('31 days');
  verifier.fetchPurchase.mockRejectedValue(new RefusalError('invalid_purchase'));
  await completeLookup();
  await expectRefusal(putLive(), 402, 'premium_required');
});

it('ends a refunded plan when the account is read a day later', async () => {
  await advanceTime('25 hours');
  verifier.fetchPurchase.mockResolvedValue({ ...purchase, expiresAt: PAST_DATE });
  await completeLookup();
  await expectRefusal(putLive(), 402, 'premium_required');
});

it('ends a plan whose purchase is replaced by one for another account', async () => {
  await submitPurchase(await signIn(server), {
    purchaseId: randomUUID(),
    replacedPurchaseId: purchase.purchaseId,
    accountId: null,
    expiresAt: FUTURE_DATE,
  });
  await expectRefusal(putLive(), 402, 'premium_required');
});

describe('during an outage of the store', () => {
  beforeEach(async () => {
    await advanceTime('31 days');
    verifier.fetchPurchase.mockRejectedValue(new Error('Connection refused'));
  });

  it('serves concurrent requests with one lookup', async () => {
    await Promise.all(Array.from({ length: 20 }, () => server.backend.getLive(crew)));
    expect(verifier.fetchPurchase).toHaveBeenCalledTimes(1);
  });

  it('does not repeat the lookup from another server instance', async () => {
    await server.backend.getAccount(skipper);
    await server.restart();
    await server.backend.getAccount(skipper);
    expect(verifier.fetchPurchase).toHaveBeenCalledTimes(1);
  });

  it('applies a write while the lookup is unanswered', async () => {
    let failLookup;
    verifier.fetchPurchase.mockReturnValue(
      new Promise((_resolve, reject) => (failLookup = reject)),
    );
    expect(await putLive()).toHaveProperty('isApplied', true);
    failLookup(new Error('Connection reset'));
  });

  it('keeps syncing after 47 hours', async () => {
    await putLive();
    await advanceTime('47 hours');
    expect(await server.backend.getLive(crew)).toHaveProperty('state', 'armed');
  });

  it('treats the plan as lapsed after 48 hours', async () => {
    await putLive();
    await advanceTime('48 hours');
    await expectRefusal(putLive(), 402, 'premium_required');
  });

  it('does not revive a plan whose lapse was confirmed', async () => {
    verifier.fetchPurchase.mockResolvedValueOnce({ ...purchase, expiresAt: PAST_DATE });
    await completeLookup();
    await advanceTime('1 hour');
    await expectRefusal(putLive(), 402, 'premium_required');
  });

  it('answers a new purchase with an error that the app retries', async () => {
    verifier.verifyReceipt.mockRejectedValue(new Error('Connection refused'));
    const call = server.backend.submitPurchase(skipper, { store: 'google', receipt: 'token' });
    await expect(call).rejects.toMatchObject({ name: 'TransportError', reason: 'server_error' });
  });
});
