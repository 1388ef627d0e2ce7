import {
  fetchProducts,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from 'expo-iap';

import type { Offer } from '@core/premium/offer';
import { PREMIUM_PRODUCT_ID } from '@core/wire/purchase';
import { BillingError } from '@ports/billing';

const ISO_PERIOD_UNITS: Record<string, Offer['periodUnit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

interface StoreOffer {
  offer: Offer;
  /** Selects the offer in a Google Play purchase. */
  offerToken?: string;
}

function readAppleOffer(product: ProductSubscriptionIOS): StoreOffer | null {
  const { displayPrice, subscriptionPeriodUnitIOS: periodUnit } = product;
  if (!periodUnit || periodUnit === 'empty') return null;
  const periodCount = Number(product.subscriptionPeriodNumberIOS ?? 1);
  return { offer: { price: displayPrice, periodUnit, periodCount } };
}

/** Reads the base plan, which is the offer without an introductory phase. */
function readGoogleOffer(product: ProductSubscriptionAndroid): StoreOffer | null {
  const basePlan = product.subscriptionOffers.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  const [, count, unit = ''] = phase?.billingPeriod.match(/^P(\d+)([DWMY])$/) ?? [];
  const periodUnit = ISO_PERIOD_UNITS[unit];
  if (!basePlan?.offerTokenAndroid || !phase || !periodUnit) return null;
  return {
    offer: { price: phase.formattedPrice, periodUnit, periodCount: Number(count) },
    offerToken: basePlan.offerTokenAndroid,
  };
}

export async function fetchStoreOffer(): Promise<StoreOffer> {
  const [product] = (await fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new BillingError('failed');
  const storeOffer =
    product.platform === 'ios' ? readAppleOffer(product) : readGoogleOffer(product);
  if (!storeOffer) throw new BillingError('failed');
  return storeOffer;
}
