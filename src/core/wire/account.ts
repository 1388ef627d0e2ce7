import { z } from 'zod';

import { MINUTE_MS } from '../units/time';
import { boatSchema } from './boat';
import { idSchema, nameSchema, stripSeparators, timestampSchema } from './fields';
import { purchaseRequestSchema } from './purchase';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com.';
const CODE_MESSAGE = 'Enter the six digits from the e-mail.';

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite(stripSeparators)
  .length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE)
  .regex(/^\d+$/, CODE_MESSAGE);

export const codeRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  deviceName: nameSchema.optional(),
});

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  premiumUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export const accountSchema = z.object({
  user: userSchema,
  /** The device that the token identifies. */
  deviceId: idSchema,
  /** An account owns at most one boat. */
  boat: boatSchema.nullable(),
  /** The stores whose purchases the server can verify. Absent when the response does not say. */
  acceptedStores: z.array(purchaseRequestSchema.shape.store).optional(),
});

export const signInResultSchema = accountSchema.extend({ token: z.string() });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type User = z.infer<typeof userSchema>;
export type Account = z.infer<typeof accountSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
