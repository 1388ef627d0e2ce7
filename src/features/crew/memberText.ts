import { formatDuration } from '@core/units/time';
import type { Member, WakeState } from '@core/wire/member';
import type { RollCallOutcome } from '@core/wire/rollCall';
import type { IconName } from '@ui/components/Icon';
import type { Tone } from '@ui/theme';

interface MemberStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

const WAKE_STATUSES: Record<WakeState, MemberStatus> = {
  ready: { label: 'Can be woken', icon: 'bell-check-outline', tone: 'safe' },
  off_watch: { label: 'Can’t be woken: off watch', icon: 'bell-sleep-outline', tone: 'caution' },
  not_permitted: {
    label: 'Can’t be woken: blocked by its settings',
    icon: 'bell-cancel-outline',
    tone: 'caution',
  },
  unreachable: {
    label: 'Can’t be woken: app closed or offline',
    icon: 'cellphone-off',
    tone: 'caution',
  },
};

const PRIMARY_STATUS: MemberStatus = {
  label: 'Primary: the crew follow its watch',
  icon: 'anchor',
  tone: 'neutral',
};

const OWN_STATUS: MemberStatus = { label: 'Crew', icon: 'cellphone', tone: 'neutral' };

const UNKNOWN_STATUS: MemberStatus = {
  label: 'Can’t tell if it can be woken',
  icon: 'help-circle-outline',
  tone: 'caution',
};

export const ROLL_CALL_STATUSES: Record<RollCallOutcome, MemberStatus> = {
  answered: { label: 'Answered', icon: 'check-circle', tone: 'safe' },
  waiting: { label: 'Waiting for an answer', icon: 'bell-ring-outline', tone: 'neutral' },
  no_answer: { label: 'Didn’t answer', icon: 'close-circle-outline', tone: 'caution' },
  unreachable: { label: 'Can’t be reached', icon: 'cellphone-off', tone: 'caution' },
};

const JUST_NOW_AGE_MS = 60_000;

function describeLastSeen({ lastSeenAgeMs, batteryPct }: Member): string {
  const age = lastSeenAgeMs < JUST_NOW_AGE_MS ? 'just now' : `${formatDuration(lastSeenAgeMs)} ago`;
  return batteryPct === null ? `Seen ${age}` : `Seen ${age} · Battery ${Math.round(batteryPct)}%`;
}

/**
 * The own wake state is left to `WakeSection`, which does not lag behind the server.
 * `isStale` means that the latest request for the members failed.
 */
export function describeMember(
  member: Member,
  { isThisPhone, isStale }: { isThisPhone: boolean; isStale: boolean },
): MemberStatus {
  const isPrimary = member.role === 'primary';
  if (isThisPhone) return isPrimary ? PRIMARY_STATUS : OWN_STATUS;
  if (isStale) return isPrimary ? PRIMARY_STATUS : UNKNOWN_STATUS;
  const status = isPrimary ? PRIMARY_STATUS : WAKE_STATUSES[member.wakeState];
  return { ...status, label: `${status.label}\n${describeLastSeen(member)}` };
}

export function describeUnwakeableMembers(members: Member[]): string | null {
  const [firstMember] = members;
  if (!firstMember) return null;
  const subject = members.length === 1 ? firstMember.name : `${members.length} crew phones`;
  return `${subject} can’t be woken yet`;
}
