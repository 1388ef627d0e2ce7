import {
  deepLinkToSubscriptions,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type PurchaseAndroid,
} from 'expo-iap';
import { Platform } from 'react-native';

import { Emitter } from '@core/runtime/emitter';
import { APP_IDENTIFIER, PREMIUM_PRODUCT_ID } from '@core/wire/purchase';
import { BillingError, type Billing, type Plan, type Transaction } from '@ports/billing';

import { convertToBillingError } from './storeError';
import { fetchStoreOffer } from './storeOffer';
import { convertToPlan, isPremiumPurchase } from './storePlan';

/** Settles the promise of the `purchase` call whose payment sheet is open. */
interface OpenRequest {
  resolve(plan: Plan): void;
  reject(error: unknown): void;
}

function requestSubscription(accountId: string, offerToken = '') {
  const sku = PREMIUM_PRODUCT_ID;
  return requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: accountId },
      google: {
        skus: [sku],
        subscriptionOffers: [{ sku, offerToken }],
        obfuscatedAccountId: accountId,
      },
    },
  });
}

class StoreBilling implements Billing {
  readonly store = Platform.OS === 'ios' ? 'apple' : 'google';
  private readonly updates = new Emitter<Plan>();
  readonly subscribe = this.updates.subscribe;
  /** expo-iap needs the whole purchase to finish a transaction. */
  private readonly purchasesById = new Map<string, Purchase>();
  private openRequest: OpenRequest | null = null;
  private hasListeners = false;
  private connection: Promise<unknown> | null = null;

  getOffer() {
    return this.callStore(async () => (await fetchStoreOffer()).offer);
  }

  getPlan() {
    return this.callStore(() => this.fetchPlan());
  }

  purchase(accountId: string) {
    return this.callStore(async () => {
      // The stores report a second purchase of an owned subscription as an error, or not at all.
      const currentPlan = await this.fetchPlan();
      return currentPlan.active ? currentPlan : this.showPaymentSheet(accountId);
    });
  }

  restore() {
    return this.callStore(async () => {
      await restorePurchases();
      return this.fetchPlan();
    });
  }

  finishTransaction({ id }: Transaction) {
    return this.callStore(async () => {
      // After a restart, the purchase has to be listed again. An unlisted one needs no finishing.
      if (!this.purchasesById.has(id)) await this.fetchPlan();
      const purchase = this.purchasesById.get(id);
      if (!purchase || (purchase as PurchaseAndroid).isAcknowledgedAndroid) return;
      await finishTransaction({ purchase, isConsumable: false });
    });
  }

  openManagement() {
    return this.callStore(() =>
      deepLinkToSubscriptions({
        skuAndroid: PREMIUM_PRODUCT_ID,
        packageNameAndroid: APP_IDENTIFIER,
      }),
    );
  }

  /** Connects on first use and again after a failure, so that starting the app calls no store. */
  private async callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      this.addListeners();
      await (this.connection ??= initConnection());
      return await operation();
    } catch (error) {
      this.connection = null;
      throw convertToBillingError(error);
    }
  }

  private addListeners(): void {
    if (this.hasListeners) return;
    purchaseUpdatedListener((purchase) => this.handlePurchase(purchase));
    purchaseErrorListener((error) => this.openRequest?.reject(error));
    this.hasListeners = true;
  }

  private async fetchPlan(): Promise<Plan> {
    const purchases = (await getAvailablePurchases()).filter(isPremiumPurchase);
    const plans = purchases.map((purchase) => this.registerPurchase(purchase));
    return plans.find(({ active }) => active) ?? convertToPlan(purchases[0]);
  }

  private async showPaymentSheet(accountId: string): Promise<Plan> {
    const { offerToken } = await fetchStoreOffer();
    try {
      return await new Promise<Plan>((resolve, reject) => {
        this.openRequest = { resolve, reject };
        // The outcome arrives at the listeners, except for a transaction that iOS has sent before.
        requestSubscription(accountId, offerToken).then((result) => {
          const purchase = [result].flat().find(isPremiumPurchase);
          if (purchase?.purchaseState === 'purchased') resolve(this.registerPurchase(purchase));
        }, reject);
      });
    } finally {
      this.openRequest = null;
    }
  }

  private handlePurchase(purchase: Purchase): void {
    if (!isPremiumPurchase(purchase)) return;
    const plan = this.registerPurchase(purchase);
    if (purchase.purchaseState === 'pending') this.openRequest?.reject(new BillingError('pending'));
    else if (this.openRequest && plan.active) this.openRequest.resolve(plan);
    else this.updates.emit(plan);
  }

  private registerPurchase(purchase: Purchase): Plan {
    this.purchasesById.set(purchase.id, purchase);
    return convertToPlan(purchase);
  }
}

/** The App Store or Google Play, through expo-iap. */
export function createStoreBilling(): Billing {
  return new StoreBilling();
}
