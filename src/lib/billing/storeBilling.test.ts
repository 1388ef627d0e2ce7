import { setImmediate as flushPromises } from 'node:timers/promises';

import { PREMIUM_PRODUCT_ID } from '@core/wire/purchase';

import { createExpoIap, createStorePurchase } from '../../../test/phone/model/expoIap';
import { createStoreBilling } from './storeBilling';

jest.mock('expo-iap', () => ({}));

const ACCOUNT_ID = '6f1d2c3b-4a59-4e68-9d7c-0b1a2c3d4e5f';
const TRANSACTION = { id: 'transaction-1', receipt: 'receipt-1' };
const FUTURE_MS = Date.UTC(2100, 0);

function setUpBilling(platform: 'android' | 'ios' = 'android', overrides = {}) {
  const { module, store } = createExpoIap(platform);
  Object.assign(jest.requireMock('expo-iap'), module, overrides);
  return { billing: createStoreBilling(), store };
}

async function openPaymentSheet(platform?: 'android' | 'ios') {
  const { billing, store } = setUpBilling(platform);
  const result = billing.purchase(ACCOUNT_ID);
  await flushPromises();
  return { billing, store, result };
}

it('does not connect before the first call', () => {
  const { billing, store } = setUpBilling();
  billing.subscribe(() => {});
  expect(store.isConnected).toBe(false);
});

it.each(['android', 'ios'] as const)(
  'reads the recurring price and period on %s',
  async (platform) => {
    const offer = await setUpBilling(platform).billing.getOffer();
    expect(offer).toEqual({ price: '24,99 €', periodUnit: 'month', periodCount: 6 });
  },
);

it('fails when the store does not list the product', async () => {
  const { billing, store } = setUpBilling();
  store.products = [];
  await expect(billing.getOffer()).rejects.toHaveProperty('reason', 'failed');
});

it('connects again after the connection is lost', async () => {
  const { billing, store } = setUpBilling();
  await billing.getPlan();
  store.isConnected = false;
  await expect(billing.getPlan()).rejects.toHaveProperty('reason', 'unreachable');
  expect(await billing.getPlan()).toHaveProperty('active', false);
});

it('requests the base plan for the account', async () => {
  const { store } = await openPaymentSheet();
  expect(store.requests[0].request).toMatchObject({
    apple: { appAccountToken: ACCOUNT_ID },
    google: {
      obfuscatedAccountId: ACCOUNT_ID,
      subscriptionOffers: [{ sku: PREMIUM_PRODUCT_ID, offerToken: 'base-token' }],
    },
  });
});

it('resolves a purchase from the listener and leaves it unfinished', async () => {
  const { store, result } = await openPaymentSheet();
  store.emitPurchase(createStorePurchase());
  expect(await result).toEqual({ active: true, until: null, transaction: TRANSACTION });
  expect(store.finishedPurchaseIds).toEqual([]);
});

it('resolves a purchase that reaches no listener', async () => {
  const { billing } = setUpBilling('ios', { requestPurchase: async () => createStorePurchase() });
  expect(await billing.purchase(ACCOUNT_ID)).toHaveProperty('transaction', TRANSACTION);
});

it('does not take an expired transaction for the outcome of the open sheet', async () => {
  const { store, result } = await openPaymentSheet('ios');
  store.emitPurchase(createStorePurchase({ id: 'expired', expirationDateIOS: 1 }));
  store.emitPurchase(createStorePurchase({ expirationDateIOS: FUTURE_MS }));
  expect(await result).toEqual({ active: true, until: FUTURE_MS, transaction: TRANSACTION });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'unreachable'],
  ['billing-unavailable', 'failed'],
] as const)('reports the error %s as %s', async (code, reason) => {
  const { store, result } = await openPaymentSheet();
  store.emitError(code);
  await expect(result).rejects.toHaveProperty('reason', reason);
});

it('reports a pending payment to subscribers once it completes', async () => {
  const { billing, store, result } = await openPaymentSheet();
  const listener = jest.fn();
  billing.subscribe(listener);
  store.emitPurchase(createStorePurchase({ purchaseState: 'pending' }));
  await expect(result).rejects.toHaveProperty('reason', 'pending');
  store.emitPurchase(createStorePurchase());
  expect(listener.mock.calls).toEqual([[{ active: true, until: null, transaction: TRANSACTION }]]);
});

it('returns an owned subscription without opening the sheet', async () => {
  const { billing, store } = setUpBilling();
  store.ownedPurchases = [createStorePurchase()];
  expect(await billing.purchase(ACCOUNT_ID)).toHaveProperty('active', true);
  expect(store.requests).toEqual([]);
});

it.each([
  ['pending', { purchaseState: 'pending' }],
  ['revoked', { expirationDateIOS: FUTURE_MS, revocationDateIOS: 1 }],
  ['for another product', { productId: 'other' }],
] as const)('does not restore a purchase that is %s', async (_name, fields) => {
  const { billing, store } = setUpBilling();
  store.ownedPurchases = [createStorePurchase(fields)];
  expect(await billing.restore()).toHaveProperty('active', false);
});

it('finishes a transaction from before a restart', async () => {
  const { billing, store } = setUpBilling();
  store.ownedPurchases = [createStorePurchase()];
  await billing.finishTransaction(TRANSACTION);
  expect(store.finishedPurchaseIds).toEqual([TRANSACTION.id]);
});

it('does not acknowledge a Google purchase twice', async () => {
  const { billing, store } = setUpBilling();
  store.ownedPurchases = [createStorePurchase({ isAcknowledgedAndroid: true })];
  await billing.finishTransaction(TRANSACTION);
  expect(store.finishedPurchaseIds).toEqual([]);
});
