import type { RefusalCode } from './refusal';

export type BoatRole = 'member' | 'owner' | 'primary';

/** How one device relates to one boat. */
export interface BoatRelation {
  isMember: boolean;
  isOwner: boolean;
  isPrimary: boolean;
  /** Why the device no longer belongs to a boat. */
  departureReason: 'removed' | 'boat_deleted' | null;
}

/** The reason why a device may not act in `role`, or null if it may. */
export function findRoleRefusal(relation: BoatRelation, role: BoatRole): RefusalCode | null {
  const { isMember, isOwner, isPrimary, departureReason } = relation;
  if (!isMember && !isOwner) return departureReason ?? 'forbidden';
  switch (role) {
    case 'member':
      return departureReason === 'removed' ? 'removed' : null;
    case 'owner':
      return isOwner ? null : 'forbidden';
    case 'primary':
      return isPrimary ? null : 'not_primary';
  }
}
