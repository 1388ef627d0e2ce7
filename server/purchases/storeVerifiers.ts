import type { AppStoreServerAPIClient } from '@apple/app-store-server-library';

import type { StoreConfig } from '../config';
import { createAppleVerifier } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';
import type { PurchaseVerifiers } from './purchaseVerifier';

/** Everything through which the verifiers reach the network. */
interface StoreTransports {
  AppleApiClient: typeof AppStoreServerAPIClient;
  fetchFromGoogle: typeof fetch;
}

/** A verifier for each store that has credentials. Throws if a credential file is unreadable. */
export function createStoreVerifiers(
  { apple, googleServiceAccountFile, acceptsTestPurchases }: StoreConfig,
  { AppleApiClient, fetchFromGoogle }: StoreTransports,
): PurchaseVerifiers {
  return {
    apple: apple && createAppleVerifier(apple, acceptsTestPurchases, AppleApiClient),
    google: googleServiceAccountFile
      ? createGoogleVerifier(googleServiceAccountFile, acceptsTestPurchases, fetchFromGoogle)
      : undefined,
  };
}
