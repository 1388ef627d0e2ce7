import { readFileSync } from 'node:fs';

import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';

import { idSchema } from '@core/wire/fields';
import { APP_IDENTIFIER, PREMIUM_PRODUCT_ID } from '@core/wire/purchase';

import type { AppleConfig } from '../config';
import { getEntitlementEnd } from './entitlement';
import { refusePurchase, type PurchaseVerifier } from './purchaseVerifier';

/** A receipt only names the purchase. Its state comes from Apple over TLS, so OCSP adds nothing. */
const ENABLE_ONLINE_CHECKS = false;

const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

async function fetchLastTransaction(client: AppStoreServerAPIClient, transactionId: string) {
  const { data = [] } = await client.getAllSubscriptionStatuses(transactionId).catch((error) => {
    const isUnknown =
      error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError);
    if (isUnknown) refusePurchase();
    throw error;
  });
  const items = data.flatMap(({ lastTransactions = [] }) => lastTransactions);
  return items.find((item) => item.originalTransactionId === transactionId) ?? refusePurchase();
}

async function decodeLastTransaction(decoder: SignedDataVerifier, item: LastTransactionsItem) {
  const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = item;
  const transaction = await decoder.verifyAndDecodeTransaction(signedTransactionInfo);
  if (transaction.productId !== PREMIUM_PRODUCT_ID) refusePurchase();

  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  const isEntitled = (status === Status.ACTIVE || isInGracePeriod) && !transaction.revocationDate;
  const expiryMs = isInGracePeriod
    ? (await decoder.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate
    : transaction.expiresDate;
  return {
    accountId: idSchema.safeParse(transaction.appAccountToken).data ?? null,
    expiresAt: getEntitlementEnd(isEntitled, transaction.revocationDate ?? expiryMs ?? 0),
  };
}

/** A purchase id is `<environment>/<original transaction id>`. */
export function createAppleVerifier(
  { issuerId, keyId, privateKeyFile, appId, rootCertificateFiles }: AppleConfig,
  acceptsTestPurchases: boolean,
  ApiClient: typeof AppStoreServerAPIClient,
): PurchaseVerifier {
  const privateKey = readFileSync(privateKeyFile, 'utf8');
  const roots = rootCertificateFiles.map((file) => readFileSync(file));
  // The library skips the signature check in its other two environments.
  const names = [Environment.PRODUCTION, ...(acceptsTestPurchases ? [Environment.SANDBOX] : [])];
  const environments = names.map((name) => ({
    name,
    client: new ApiClient(privateKey, keyId, issuerId, APP_IDENTIFIER, name),
    decoder: new SignedDataVerifier(roots, ENABLE_ONLINE_CHECKS, name, APP_IDENTIFIER, appId),
  }));

  async function fetchPurchase(purchaseId: string) {
    const [environmentName, transactionId = ''] = purchaseId.split('/');
    const { client, decoder } =
      environments.find(({ name }) => name === environmentName) ?? refusePurchase();
    const item = await fetchLastTransaction(client, transactionId);
    return { purchaseId, ...(await decodeLastTransaction(decoder, item)) };
  }

  async function verifyReceipt(receipt: string) {
    const { environment, originalTransactionId } = await Promise.any(
      environments.map(({ decoder }) => decoder.verifyAndDecodeTransaction(receipt)),
    ).catch(refusePurchase);
    return fetchPurchase(`${environment}/${originalTransactionId}`);
  }

  return { verifyReceipt, fetchPurchase };
}
