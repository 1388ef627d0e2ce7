import { readFileSync } from 'node:fs';

import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { idSchema } from '@core/wire/fields';
import { APP_IDENTIFIER, PREMIUM_PRODUCT_ID } from '@core/wire/purchase';

import { STORE_TIMEOUT_MS } from './callStore';
import { getEntitlementEnd } from './entitlement';
import { refusePurchase, type PurchaseVerifier, type VerifiedPurchase } from './purchaseVerifier';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TOKENS_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_IDENTIFIER}/purchases/subscriptionsv2/tokens`;

/** The responses to a purchase token that is malformed, unknown or long expired. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
const ENTITLED_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }).array(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: idSchema })
    .nullable()
    .catch(null),
});

function readServiceAccount(file: string) {
  const text = readFileSync(file, 'utf8');
  try {
    return serviceAccountSchema.parse(JSON.parse(text));
  } catch {
    // The parser's own message would quote the file, which holds a private key.
    throw new Error(`${file} is not the JSON key of a Google service account.`);
  }
}

function convertSubscription(
  purchaseId: string,
  subscription: z.infer<typeof subscriptionSchema>,
): VerifiedPurchase {
  const { subscriptionState: state, lineItems, externalAccountIdentifiers } = subscription;
  const expiryTime = lineItems.find((item) => item.productId === PREMIUM_PRODUCT_ID)?.expiryTime;
  if (!expiryTime || state === 'SUBSCRIPTION_STATE_PENDING') refusePurchase();
  return {
    purchaseId,
    replacedPurchaseId: subscription.linkedPurchaseToken,
    accountId: externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    // A cancelled subscription only stops renewing. It runs to the end of the paid period.
    expiresAt:
      state === 'SUBSCRIPTION_STATE_CANCELED'
        ? expiryTime
        : getEntitlementEnd(ENTITLED_STATES.includes(state), expiryTime.getTime()),
  };
}

/** The receipt and the purchase id are both the purchase token. */
export function createGoogleVerifier(
  serviceAccountFile: string,
  acceptsTestPurchases: boolean,
  fetchImplementation: typeof fetch,
): PurchaseVerifier {
  const { client_email: email, private_key: key } = readServiceAccount(serviceAccountFile);
  // Unlike GoogleAuth, JWT never searches for default credentials, which calls a metadata server.
  const authClient = new JWT({
    email,
    key,
    scopes: [SCOPE],
    transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS },
  });

  async function fetchPurchase(token: string) {
    const response = await fetchImplementation(`${TOKENS_URL}/${encodeURIComponent(token)}`, {
      headers: await authClient.getRequestHeaders(),
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    const text = await response.text();
    if (INVALID_TOKEN_STATUSES.includes(response.status)) refusePurchase();
    if (!response.ok) {
      throw Object.assign(new Error('Google Play request failed'), { code: response.status });
    }
    const subscription = subscriptionSchema.parse(JSON.parse(text));
    if (subscription.testPurchase && !acceptsTestPurchases) refusePurchase();
    return convertSubscription(token, subscription);
  }

  return { verifyReceipt: fetchPurchase, fetchPurchase };
}
