import type { AlertText } from '../alarms/alert';
import { isPrimaryDevice, type Identity } from '../crew/identity';

/** The result of the latest status write. `rejected`: the server has closed the session. */
export type WriteStatus = 'connecting' | 'live' | 'offline' | 'rejected';

/** Whether this phone's watch reaches the crew. `off`: there is no watch, or no boat. */
export type SyncStatus = WriteStatus | 'off' | 'lapsed' | 'replaced' | 'not_primary' | 'signed_out';

const STILL_WATCHING = 'This phone still keeps watch';

const PROBLEM_TEXTS: Partial<Record<SyncStatus, AlertText>> = {
  offline: {
    title: 'Crew can’t be reached',
    body: `${STILL_WATCHING}, but no other phone will ring until it is back online.`,
  },
  lapsed: {
    title: 'Premium has lapsed',
    body: `${STILL_WATCHING}, but crew phones and shared links no longer follow it.`,
  },
  replaced: {
    title: 'Another phone has taken over the watch',
    body: `${STILL_WATCHING} until you stop it, but the crew follow the other one.`,
  },
  not_primary: {
    title: 'Crew don’t follow this watch',
    body: 'Make this device primary, under Crew, so that their phones ring too.',
  },
  signed_out: {
    title: 'This phone has been signed out',
    body: `${STILL_WATCHING}, but crew phones and shared links no longer follow it.`,
  },
  rejected: {
    title: 'This watch has ended for the crew',
    body: `${STILL_WATCHING}. Stop it and arm again so that their phones ring too.`,
  },
};

/** Returns null when `status` needs no attention. */
export function describeSyncProblem(status: SyncStatus): AlertText | null {
  return PROBLEM_TEXTS[status] ?? null;
}

export function canPublish(identity: Identity): boolean {
  return isPrimaryDevice(identity) && !identity.isLapsed;
}

/** The status of a running watch. `wasSynced` is whether it has ever been published. */
export function getSyncStatus(
  identity: Identity,
  wasSynced: boolean,
  writeStatus: WriteStatus,
): SyncStatus {
  if (!identity.account) return wasSynced ? 'signed_out' : 'off';
  if (!identity.account.boat) return 'off';
  if (identity.isLapsed) return 'lapsed';
  if (isPrimaryDevice(identity)) return writeStatus;
  return wasSynced && identity.isFollowingOwnBoat ? 'replaced' : 'not_primary';
}
