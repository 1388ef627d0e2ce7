import { z } from 'zod';

import { withdrawalSchema } from './syncOperation';

/** A sign-out that has not reached the server. Its token is stored apart from it. */
export const pendingSignOutSchema = z.object({
  deviceId: z.string(),
  boatId: z.string().nullable(),
  /** Sent before the token is revoked. */
  withdrawals: z.array(withdrawalSchema),
});

export type PendingSignOut = z.infer<typeof pendingSignOutSchema>;
