/** The subscription as the store sells it to this user. */
export interface Offer {
  /** Formatted by the store, in the user's currency. */
  price: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}
