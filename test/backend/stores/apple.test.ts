import { randomUUID } from 'node:crypto';

import { APIError, Status } from '@apple/app-store-server-library';

import { APP_IDENTIFIER, PREMIUM_PRODUCT_ID } from '@core/wire/purchase';

import { expectRefusal } from '../support/expectRefusal';
import { createDevPurchase, FUTURE_DATE, PAST_DATE } from '../support/scenarios';
import { createAppleSigner } from './appleSigner';
import { decodeJwtPayload, setUpStoreMock } from './storeMock';

const STATUS_PATH = '/inApps/v1/subscriptions/1000';
const TRANSACTION = {
  originalTransactionId: '1000',
  bundleId: APP_IDENTIFIER,
  productId: PREMIUM_PRODUCT_ID,
  environment: 'Production',
  appAccountToken: randomUUID(),
  expiresDate: FUTURE_DATE.getTime(),
};

const mock = setUpStoreMock();

function signTransaction(fields = {}) {
  return mock.appleSigner.signPayload({ ...TRANSACTION, ...fields });
}

function setStatus(status: Status, transactionFields = {}, renewalFields = {}) {
  const item = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: signTransaction(transactionFields),
    signedRenewalInfo: mock.appleSigner.signPayload({
      environment: 'Production',
      ...renewalFields,
    }),
  };
  mock.responses.set(STATUS_PATH, { body: { data: [{ lastTransactions: [item] }] } });
}

function verifyReceipt(receipt = signTransaction(), options = {}) {
  return mock.createVerifiers(options).apple.verifyReceipt(receipt);
}

beforeEach(() => setStatus(Status.ACTIVE));

it('reads the account and the expiry of an active subscription', async () => {
  expect(await verifyReceipt()).toEqual({
    purchaseId: 'Production/1000',
    accountId: TRANSACTION.appAccountToken,
    expiresAt: FUTURE_DATE,
  });
});

it('authenticates as the configured issuer', async () => {
  await verifyReceipt();
  const claims = decodeJwtPayload(mock.requests[0].authorization!);
  expect(claims).toMatchObject({ iss: 'issuer-id', bid: APP_IDENTIFIER });
});

it('finds the renewal of an expired receipt', async () => {
  const receipt = signTransaction({ expiresDate: PAST_DATE.getTime() });
  expect(await verifyReceipt(receipt)).toHaveProperty('expiresAt', FUTURE_DATE);
});

it('ends a purchase that was refunded after its receipt was signed', async () => {
  setStatus(Status.REVOKED, { revocationDate: PAST_DATE.getTime() });
  expect(await verifyReceipt()).toHaveProperty('expiresAt', PAST_DATE);
});

it.each(['EXPIRED', 'BILLING_RETRY'])('ends a subscription in the status %s', async (name) => {
  setStatus(Status[name], { expiresDate: PAST_DATE.getTime() });
  expect(await verifyReceipt()).toHaveProperty('expiresAt', PAST_DATE);
});

it('extends a subscription to the end of its billing grace period', async () => {
  setStatus(
    Status.BILLING_GRACE_PERIOD,
    { expiresDate: PAST_DATE.getTime() },
    { gracePeriodExpiresDate: FUTURE_DATE.getTime() },
  );
  expect(await verifyReceipt()).toHaveProperty('expiresAt', FUTURE_DATE);
});

function createAlteredReceipt() {
  const [header, , signature] = signTransaction({ originalTransactionId: '999' }).split('.');
  return [header, signTransaction().split('.')[1], signature].join('.');
}

it.each([
  ['of the settable plan', () => createDevPurchase().receipt],
  ['signed under another root', () => createAppleSigner().signPayload(TRANSACTION)],
  ['altered after signing', createAlteredReceipt],
  ['of another app', () => signTransaction({ bundleId: 'com.example.other' })],
  ['from the sandbox', () => signTransaction({ environment: 'Sandbox' })],
  ['from Xcode', () => signTransaction({ environment: 'Xcode' })],
])('refuses a receipt %s without asking the store', async (_name, createReceipt) => {
  await expectRefusal(verifyReceipt(createReceipt()), 422, 'invalid_purchase');
  expect(mock.requests).toEqual([]);
});

it('accepts a sandbox receipt when test purchases are enabled', async () => {
  setStatus(Status.ACTIVE, { environment: 'Sandbox' });
  const receipt = signTransaction({ environment: 'Sandbox' });
  const purchase = await verifyReceipt(receipt, { acceptsTestPurchases: true });
  expect(purchase).toHaveProperty('purchaseId', 'Sandbox/1000');
});

it('refuses a stored sandbox purchase once test purchases are disabled', () =>
  expectRefusal(
    mock.createVerifiers().apple.fetchPurchase('Sandbox/1000'),
    422,
    'invalid_purchase',
  ));

it('refuses a subscription to another product', () => {
  setStatus(Status.ACTIVE, { productId: 'other' });
  return expectRefusal(verifyReceipt(), 422, 'invalid_purchase');
});

it('refuses a transaction that the store does not know', () => {
  const body = { errorCode: APIError.TRANSACTION_ID_NOT_FOUND };
  mock.responses.set(STATUS_PATH, { status: 404, body });
  return expectRefusal(verifyReceipt(), 422, 'invalid_purchase');
});

it.each([401, 429, 500])('does not take HTTP %i for an invalid purchase', async (status) => {
  mock.responses.set(STATUS_PATH, { status, body: {} });
  await expect(verifyReceipt()).rejects.toHaveProperty('httpStatusCode', status);
});
