import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const shareRequestSchema = z.object({
  sessionId: idSchema,
  /** A client-generated id makes the request idempotent. */
  id: idSchema.optional(),
});

export const shareLinkSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  token: z.string(),
  /** Address of the public page. */
  url: z.string(),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});

export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
