import { z } from 'zod';

/** The iOS bundle id and the Android package name, as in app.config.ts. */
export const APP_IDENTIFIER = 'app.ridinglight';

/** The id of the subscription in both stores. */
export const PREMIUM_PRODUCT_ID = 'app.ridinglight.premium';

export const purchaseRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z.string().min(1),
});

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type Store = PurchaseRequest['store'];
