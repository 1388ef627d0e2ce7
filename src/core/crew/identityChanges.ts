import type { Account } from '../wire/account';
import type { RefusalCode } from '../wire/refusal';
import type { CrewNotice } from './crewNotice';
import { isPrimaryDevice, type Identity, type TokenKind } from './identity';

const DEPARTURE_CODES: RefusalCode[] = ['unauthorized', 'removed', 'boat_deleted'];

/** A primary stays a member after it is replaced. A changed plan is tried again at once. */
export function applyAccount(identity: Identity, account: Account | null): Identity {
  const next = { ...identity, account };
  const isSameBoat =
    account?.deviceId === identity.account?.deviceId &&
    account?.boat?.id === identity.account?.boat?.id;
  const premiumUntil = account?.user.premiumUntil ?? '';
  const isPlanExtended = premiumUntil > (identity.account?.user.premiumUntil ?? '');
  return {
    ...next,
    isFollowingOwnBoat: isPrimaryDevice(next) || (isSameBoat && identity.isFollowingOwnBoat),
    isLapsed: identity.isLapsed && isSameBoat && !isPlanExtended,
  };
}

function dropPrimaryRole(identity: Identity): Identity {
  const { account } = identity;
  if (!account?.boat || !isPrimaryDevice(identity)) return identity;
  return applyAccount(identity, { ...account, boat: { ...account.boat, primaryDeviceId: null } });
}

/** The identity after the server refused the token of `kind` with `code`. */
export function applyRefusal(identity: Identity, kind: TokenKind, code: RefusalCode): Identity {
  if (kind === 'crew') {
    return DEPARTURE_CODES.includes(code) ? { ...identity, crew: null } : identity;
  }
  const { account } = identity;
  if (code === 'unauthorized') return applyAccount(identity, null);
  if (!account?.boat) return identity;
  switch (code) {
    case 'boat_deleted':
      return applyAccount(identity, { ...account, boat: null });
    case 'removed':
      return { ...dropPrimaryRole(identity), isFollowingOwnBoat: false };
    case 'not_primary':
      return dropPrimaryRole(identity);
    case 'premium_required':
      return { ...identity, isLapsed: true };
    default:
      return identity;
  }
}

export function getDepartureReason(kind: TokenKind, code: RefusalCode): CrewNotice['reason'] {
  if (code === 'boat_deleted') return code;
  return kind === 'account' && code === 'unauthorized' ? 'signed_out' : 'removed';
}
