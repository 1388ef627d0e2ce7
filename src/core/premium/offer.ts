/** The subscription as the store sells it to this user. */
export interface Offer {
  /** Formatted by the store, in the user's currency. */
  price: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

/** For example `£19.99 a year` or `£6.99 every 3 months`. */
export function formatOffer({ price, periodUnit, periodCount }: Offer): string {
  return periodCount === 1
    ? `${price} a ${periodUnit}`
    : `${price} every ${periodCount} ${periodUnit}s`;
}
