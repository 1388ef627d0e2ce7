import { randomUUID } from 'node:crypto';

import { PREMIUM_PRODUCT_ID } from '@core/wire/purchase';

import { expectRefusal } from '../support/expectRefusal';
import { createDevPurchase, FUTURE_DATE, PAST_DATE } from '../support/scenarios';
import { decodeJwtPayload, setUpStoreMock } from './storeMock';

const ACCOUNT_ID = randomUUID();
const PURCHASE_PATH =
  '/androidpublisher/v3/applications/app.ridinglight/purchases/subscriptionsv2/tokens/purchase-token';

const mock = setUpStoreMock();

function setSubscription(state: string, expiryTime = FUTURE_DATE, fields = {}) {
  const body = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId: PREMIUM_PRODUCT_ID, expiryTime }],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: ACCOUNT_ID },
    ...fields,
  };
  mock.responses.set(PURCHASE_PATH, { body });
}

function verifyReceipt(receipt = 'purchase-token', options = {}) {
  return mock.createVerifiers(options).google.verifyReceipt(receipt);
}

beforeEach(() => {
  mock.responses.set('/token', { body: { access_token: 'access-token', expires_in: 3600 } });
  setSubscription('ACTIVE');
});

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'reads the account and the expiry in the state %s',
  async (state) => {
    setSubscription(state);
    expect(await verifyReceipt()).toEqual({
      purchaseId: 'purchase-token',
      accountId: ACCOUNT_ID,
      expiresAt: FUTURE_DATE,
    });
  },
);

it('authenticates with the configured service account', async () => {
  await verifyReceipt();
  const [tokenRequest, purchaseRequest] = mock.requests;
  const assertion = new URLSearchParams(tokenRequest.body).get('assertion')!;
  expect(decodeJwtPayload(assertion)).toHaveProperty('iss', 'server@example.com');
  expect(purchaseRequest.authorization).toBe('Bearer access-token');
});

it.each(['EXPIRED', 'ON_HOLD', 'PAUSED'])('ends a subscription in the state %s', async (state) => {
  setSubscription(state);
  expect((await verifyReceipt()).expiresAt.getTime()).toBeLessThanOrEqual(Date.now());
});

it('extends an active subscription whose renewal is still being charged', async () => {
  setSubscription('ACTIVE', PAST_DATE);
  expect((await verifyReceipt()).expiresAt.getTime()).toBeGreaterThan(Date.now());
});

it('reads a subscription that was bought outside the app', async () => {
  setSubscription('ACTIVE', FUTURE_DATE, { externalAccountIdentifiers: undefined });
  expect(await verifyReceipt()).toHaveProperty('accountId', null);
});

it('names the purchase that a subscription replaces', async () => {
  setSubscription('ACTIVE', FUTURE_DATE, { linkedPurchaseToken: 'earlier-token' });
  expect(await verifyReceipt()).toHaveProperty('replacedPurchaseId', 'earlier-token');
});

it.each([
  ['a pending payment', 'PENDING', {}],
  ['a test purchase', 'ACTIVE', { testPurchase: {} }],
  ['another product', 'ACTIVE', { lineItems: [{ productId: 'other', expiryTime: FUTURE_DATE }] }],
])('refuses %s', (_name, state, fields) => {
  setSubscription(state, FUTURE_DATE, fields);
  return expectRefusal(verifyReceipt(), 422, 'invalid_purchase');
});

it('accepts a test purchase when those are enabled', async () => {
  setSubscription('ACTIVE', FUTURE_DATE, { testPurchase: {} });
  const purchase = await verifyReceipt('purchase-token', { acceptsTestPurchases: true });
  expect(purchase).toHaveProperty('expiresAt', FUTURE_DATE);
});

it.each([
  ['of the settable plan', createDevPurchase().receipt],
  ['that is a valid token with a URL fragment', 'purchase-token#copy'],
])('refuses a receipt %s', (_name, receipt) =>
  expectRefusal(verifyReceipt(receipt), 422, 'invalid_purchase'),
);

it.each([401, 403, 503])('does not take HTTP %i for an invalid purchase', async (status) => {
  mock.responses.set(PURCHASE_PATH, { status, body: {} });
  await expect(verifyReceipt()).rejects.toHaveProperty('code', status);
});

it('does not take a rejected service account for an invalid purchase', async () => {
  mock.responses.set('/token', { status: 400, body: { error: 'invalid_grant' } });
  await expect(verifyReceipt()).rejects.toThrow('invalid_grant');
});
