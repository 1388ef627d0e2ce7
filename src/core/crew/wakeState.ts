import {
  findBlockingCheck,
  type DeviceCheck,
  type DeviceCheckResults,
} from '../readiness/deviceChecks';
import type { Member, Presence } from '../wire/member';
import type { CrewState } from './crewState';

const WAKE_CHECKS: DeviceCheck[] = ['locationServices', 'notifications', 'alarmChannel'];

/** The first permission or setting that keeps a locked crew phone from ringing. */
export function findWakeBlockingCheck(results: DeviceCheckResults): DeviceCheck | null {
  return (
    findBlockingCheck(results) ?? WAKE_CHECKS.find((check) => results[check] === false) ?? null
  );
}

export function getOwnWakeState(
  { isListening, isOffWatch }: CrewState,
  results: DeviceCheckResults | null,
): Presence['wakeState'] {
  if (!isListening || isOffWatch) return 'off_watch';
  return results && !findWakeBlockingCheck(results) ? 'ready' : 'not_permitted';
}

/** The crew phones, other than `ownDeviceId`, that an alarm would not wake. */
export function listUnwakeableMembers(members: Member[], ownDeviceId?: string): Member[] {
  return members.filter(
    ({ id, role, wakeState }) => id !== ownDeviceId && role !== 'primary' && wakeState !== 'ready',
  );
}
