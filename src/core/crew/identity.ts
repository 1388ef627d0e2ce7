import { z } from 'zod';

import { accountSchema } from '../wire/account';
import { joinResultSchema, type Boat } from '../wire/boat';

/** What this phone last knew of its account and boats. The tokens are stored apart from it. */
export const identitySchema = z.object({
  account: accountSchema.nullable(),
  /** Whether this phone is a member of the account's own boat. */
  isFollowingOwnBoat: z.boolean(),
  /** Whether the server last refused the account's boat for lack of premium. */
  isLapsed: z.boolean(),
  /** The boat that this phone joined with a code. */
  crew: joinResultSchema.omit({ token: true }).nullable(),
});

export type Identity = z.infer<typeof identitySchema>;

export const TOKEN_KINDS = ['account', 'crew'] as const;

export type TokenKind = (typeof TOKEN_KINDS)[number];

export const EMPTY_IDENTITY: Identity = {
  account: null,
  isFollowingOwnBoat: false,
  isLapsed: false,
  crew: null,
};

/** This phone's relation to the one boat whose status it receives. */
export interface Membership {
  boat: Boat;
  deviceId: string;
  role: 'primary' | 'secondary';
  tokenKind: TokenKind;
}

export function isPrimaryDevice({ account }: Identity): boolean {
  return account !== null && account.boat?.primaryDeviceId === account.deviceId;
}

/** A boat joined with a code takes precedence over the account's own. */
export function getMembership(identity: Identity): Membership | null {
  const { account, crew, isFollowingOwnBoat } = identity;
  const isPrimary = isPrimaryDevice(identity);
  const ownBoat = isPrimary || isFollowingOwnBoat ? account?.boat : null;
  if (crew && crew.boat.id !== ownBoat?.id) {
    return { ...crew, role: 'secondary', tokenKind: 'crew' };
  }
  if (!account || !ownBoat) return null;
  const role = isPrimary ? 'primary' : 'secondary';
  return { boat: ownBoat, deviceId: account.deviceId, role, tokenKind: 'account' };
}
