import { z } from 'zod';

import { anchorSetupSchema } from '../anchor/anchorSetup';
import { DAY_MS } from '../units/time';
import { idSchema, nameSchema, stripSeparators, timestampSchema } from './fields';

/** Omits the confusable characters 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const JOIN_CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';
export const JOIN_CODE_LENGTH = 6;
export const JOIN_CODE_LIFETIME_MS = DAY_MS;

const JOIN_CODE_MESSAGE = 'Enter the six characters shown on the skipper’s phone.';

const joinCodeSchema = z
  .string(JOIN_CODE_MESSAGE)
  .overwrite(stripSeparators)
  .toUpperCase()
  .length(JOIN_CODE_LENGTH, JOIN_CODE_MESSAGE)
  .regex(/^[A-Z\d]+$/, JOIN_CODE_MESSAGE);

export const boatRequestSchema = z.object({
  name: nameSchema,
  lengthM: anchorSetupSchema.shape.boatLengthM.optional(),
});

export const boatSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  lengthM: z.number().nullable(),
  /** Null after the primary has signed out or left. */
  primaryDeviceId: idSchema.nullable(),
  /** Null for crew, and once the code has expired. */
  joinCode: z.string().nullable(),
  joinCodeExpiresAt: timestampSchema.nullable(),
});

export const joinRequestSchema = z.object({
  code: joinCodeSchema,
  deviceName: nameSchema.optional(),
  /** A random, private UUID. A repeat with the same value replaces the token of one member. */
  idempotencyKey: idSchema.optional(),
});

export const joinResultSchema = z.object({
  token: z.string(),
  deviceId: idSchema,
  boat: boatSchema,
});

export const primaryRequestSchema = z.object({
  /** If given, the claim fails with `primary_changed` unless this device is still the primary. */
  expectedPrimaryDeviceId: idSchema.nullable().optional(),
});

export type BoatRequest = z.infer<typeof boatRequestSchema>;
export type Boat = z.infer<typeof boatSchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type JoinResult = z.infer<typeof joinResultSchema>;
export type PrimaryRequest = z.infer<typeof primaryRequestSchema>;

export function hideJoinCode(boat: Boat): Boat {
  return { ...boat, joinCode: null, joinCodeExpiresAt: null };
}
