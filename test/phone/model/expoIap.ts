import type * as ExpoIap from 'expo-iap';

import { PREMIUM_PRODUCT_ID } from '@core/wire/purchase';

const PRODUCT_FIELDS = {
  id: PREMIUM_PRODUCT_ID,
  type: 'subs',
  title: 'Premium',
  description: '',
  currency: 'EUR',
  displayPrice: '24,99 €',
} as const;

const APPLE_PRODUCT: ExpoIap.ProductSubscriptionIOS = {
  ...PRODUCT_FIELDS,
  platform: 'ios',
  typeIOS: 'auto-renewable-subscription',
  displayNameIOS: 'Premium',
  introductoryPricePaymentModeIOS: 'empty',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
  subscriptionPeriodNumberIOS: '6',
  subscriptionPeriodUnitIOS: 'month',
};

const RECURRING_PHASE: ExpoIap.PricingPhaseAndroid = {
  billingCycleCount: 0,
  billingPeriod: 'P6M',
  formattedPrice: '24,99 €',
  priceAmountMicros: '24990000',
  priceCurrencyCode: 'EUR',
  recurrenceMode: 1,
};
const TRIAL_PHASE = { ...RECURRING_PHASE, billingPeriod: 'P1W', formattedPrice: 'Free' };

function createGoogleOffer(id: string, pricingPhaseList: ExpoIap.PricingPhaseAndroid[]) {
  return {
    id,
    type: 'promotional',
    displayPrice: '24,99 €',
    price: 24.99,
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
  } satisfies ExpoIap.SubscriptionOffer;
}

const GOOGLE_PRODUCT: ExpoIap.ProductSubscriptionAndroid = {
  ...PRODUCT_FIELDS,
  platform: 'android',
  nameAndroid: 'Premium',
  subscriptionOffers: [
    createGoogleOffer('trial', [TRIAL_PHASE, RECURRING_PHASE]),
    createGoogleOffer('base', [RECURRING_PHASE]),
  ],
};

export function createStorePurchase(fields: Partial<ExpoIap.Purchase> = {}): ExpoIap.Purchase {
  return {
    id: 'transaction-1',
    productId: PREMIUM_PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: 'receipt-1',
    isAutoRenewing: true,
    quantity: 1,
    store: 'unknown',
    transactionDate: 0,
    ...fields,
  };
}

function createStoreError(code: `${ExpoIap.ErrorCode}`) {
  return Object.assign(new Error(code), { code }) as ExpoIap.ExpoPurchaseError;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** A double of expo-iap. As in the library, the outcome of a purchase goes to the listeners. */
export function createExpoIap(platform: 'android' | 'ios') {
  const purchaseListeners = new Set<(purchase: ExpoIap.Purchase) => void>();
  const errorListeners = new Set<(error: ExpoIap.ExpoPurchaseError) => void>();
  const store = {
    isConnected: false,
    products: [platform === 'ios' ? APPLE_PRODUCT : GOOGLE_PRODUCT],
    ownedPurchases: [] as ExpoIap.Purchase[],
    requests: [] as ExpoIap.MutationRequestPurchaseArgs[],
    finishedPurchaseIds: [] as string[],
    emitPurchase: (purchase: ExpoIap.Purchase) =>
      purchaseListeners.forEach((listener) => listener(purchase)),
    emitError: (code: `${ExpoIap.ErrorCode}`) =>
      errorListeners.forEach((listener) => listener(createStoreError(code))),
  };

  function getConnectedStore() {
    if (!store.isConnected) throw createStoreError('not-prepared');
    return store;
  }

  const module = {
    initConnection: async () => (store.isConnected = true),
    fetchProducts: async () => getConnectedStore().products,
    getAvailablePurchases: async () => getConnectedStore().ownedPurchases,
    restorePurchases: async () => void getConnectedStore(),
    deepLinkToSubscriptions: async () => void getConnectedStore(),
    async requestPurchase(request) {
      getConnectedStore().requests.push(request);
      return [];
    },
    async finishTransaction({ purchase }) {
      getConnectedStore().finishedPurchaseIds.push(purchase.id);
    },
    purchaseUpdatedListener: (listener) => addListener(purchaseListeners, listener),
    purchaseErrorListener: (listener) => addListener(errorListeners, listener),
  } satisfies Partial<typeof ExpoIap>;

  return { module, store };
}
