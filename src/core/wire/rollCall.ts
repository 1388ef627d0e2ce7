import { z } from 'zod';

import { idSchema } from './fields';
import { memberSchema, type Member } from './member';

/** How long a roll call rings and stays in the live view. */
export const ROLL_CALL_DURATION_MS = 60_000;

/** A phone answers by acknowledging `{ alarmId: id, ringCount: 1 }`. */
export const rollCallSchema = z.object({
  id: idSchema,
  startedByDeviceId: idSchema,
  ageMs: z.number(),
});

const outcomeSchema = z.enum(['answered', 'waiting', 'no_answer', 'unreachable']);

export const rollCallReportSchema = rollCallSchema.extend({
  /** Every member except the one that started the roll call. */
  members: z.array(memberSchema.extend({ outcome: outcomeSchema })),
});

export type RollCall = z.infer<typeof rollCallSchema>;
export type RollCallOutcome = z.infer<typeof outcomeSchema>;
export type RollCallReport = z.infer<typeof rollCallReportSchema>;

export function createRollCallReport(
  rollCall: RollCall,
  members: Member[],
  answeredDeviceIds: string[],
): RollCallReport {
  function getOutcome(member: Member): RollCallOutcome {
    if (answeredDeviceIds.includes(member.id)) return 'answered';
    if (member.wakeState !== 'ready') return 'unreachable';
    return rollCall.ageMs < ROLL_CALL_DURATION_MS ? 'waiting' : 'no_answer';
  }

  return {
    ...rollCall,
    members: members
      .filter((member) => member.id !== rollCall.startedByDeviceId)
      .map((member) => ({ ...member, outcome: getOutcome(member) })),
  };
}
