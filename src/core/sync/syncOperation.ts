import { z } from 'zod';

import { alarmEventSchema } from '../wire/alarmEvent';
import { anchorSessionSchema, sessionEndSchema } from '../wire/session';

const sessionId = z.string();
const shareId = z.string();

/** A write that stops others from seeing the boat. It needs neither premium nor the primary role. */
export const withdrawalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('endSession'), sessionId, end: sessionEndSchema }),
  z.object({ type: z.literal('deleteSession'), sessionId }),
  z.object({ type: z.literal('revokeShare'), shareId }),
]);

/** A write to the account's boat. Each one is idempotent. */
export const syncOperationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('putSession'), sessionId, session: anchorSessionSchema }),
  z.object({ type: z.literal('reportAlarm'), sessionId, alarm: alarmEventSchema }),
  z.object({ type: z.literal('createShare'), sessionId, shareId }),
  ...withdrawalSchema.options,
]);

export type Withdrawal = z.infer<typeof withdrawalSchema>;
export type SyncOperation = z.infer<typeof syncOperationSchema>;

/** A newer operation replaces a queued one with the same key. */
export function getOperationKey(operation: SyncOperation): string {
  if ('shareId' in operation) return `share/${operation.shareId}`;
  if (operation.type === 'reportAlarm') return `alarm/${operation.alarm.id}`;
  return `${operation.type}/${operation.sessionId}`;
}

export function getOperationSessionId(operation: SyncOperation): string | null {
  return 'sessionId' in operation ? operation.sessionId : null;
}

/** Starts or stops the sound on crew phones. */
export function isUrgent({ type }: SyncOperation): boolean {
  return type === 'reportAlarm' || type === 'endSession';
}

export function isWithdrawal(operation: SyncOperation): operation is Withdrawal {
  return withdrawalSchema.safeParse(operation).success;
}

export function requiresPrimaryRole({ type }: SyncOperation): boolean {
  return type === 'putSession' || type === 'reportAlarm';
}
