import { z } from 'zod';

/** The id of the subscription in both stores. */
export const PREMIUM_PRODUCT_ID = 'app.ridinglight.premium';

export const purchaseRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z.string().min(1),
});

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type Store = PurchaseRequest['store'];
