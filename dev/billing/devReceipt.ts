import { z } from 'zod';

import { idSchema } from '@core/wire/fields';
import { RefusalError } from '@core/wire/refusal';

const devPurchaseSchema = z.object({
  purchaseId: idSchema,
  accountId: idSchema.nullable(),
  until: z.int().nonnegative(),
});

export type DevPurchase = z.infer<typeof devPurchaseSchema>;

/** The receipt of the settable plan is the purchase itself, unsigned. */
export function formatDevReceipt(purchase: DevPurchase): string {
  return JSON.stringify(purchase);
}

export function parseDevReceipt(receipt: string): DevPurchase {
  try {
    return devPurchaseSchema.parse(JSON.parse(receipt));
  } catch {
    throw new RefusalError('invalid_purchase');
  }
}
