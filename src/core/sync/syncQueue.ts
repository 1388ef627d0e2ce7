import { z } from 'zod';

import {
  getOperationKey,
  getOperationSessionId,
  syncOperationSchema,
  type SyncOperation,
} from './syncOperation';

export const MAX_OPERATION_COUNT = 500;
const MAX_SESSION_ID_COUNT = 200;

type OperationType = SyncOperation['type'];

/** A full queue drops the oldest operation of the first group that has one. */
const EVICTION_ORDER: OperationType[][] = [
  ['reportAlarm', 'putSession'],
  ['createShare', 'endSession'],
  ['deleteSession', 'revokeShare'],
];

/** The end goes before the row, because the first of them to arrive fixes the final status. */
const PREREQUISITES: Partial<Record<OperationType, OperationType>> = {
  putSession: 'endSession',
  createShare: 'putSession',
};

export const syncQueueSchema = z.object({
  /** The boat that all other fields refer to. */
  boatId: z.string().nullable(),
  /** Oldest first. */
  operations: z.array(syncOperationSchema),
  /** The latest sessions of which the server may hold a copy. */
  syncedSessionIds: z.array(z.string()),
});

export type SyncQueue = z.infer<typeof syncQueueSchema>;

export function createSyncQueue(boatId: string | null): SyncQueue {
  return { boatId, operations: [], syncedSessionIds: [] };
}

function hasOperation(queue: SyncQueue, type: OperationType, sessionId: string | null): boolean {
  return queue.operations.some(
    (operation) => operation.type === type && getOperationSessionId(operation) === sessionId,
  );
}

function evictOverflow(operations: SyncOperation[]): SyncOperation[] {
  if (operations.length <= MAX_OPERATION_COUNT) return operations;
  const [evicted] = EVICTION_ORDER.flatMap(
    (types) => operations.find(({ type }) => types.includes(type)) ?? [],
  );
  return operations.filter((operation) => operation !== evicted);
}

function addSessionIds(queue: SyncQueue, sessionIds: string[]): SyncQueue {
  const uniqueIds = [...new Set([...queue.syncedSessionIds, ...sessionIds])];
  return { ...queue, syncedSessionIds: uniqueIds.slice(-MAX_SESSION_ID_COUNT) };
}

export function enqueueOperation(queue: SyncQueue, operation: SyncOperation): SyncQueue {
  const sessionId = getOperationSessionId(operation);
  if (hasOperation(queue, 'deleteSession', sessionId)) return queue;
  const key = getOperationKey(operation);
  const replaced = queue.operations.find((queued) => getOperationKey(queued) === key);
  if (replaced?.type === 'revokeShare') return queue;

  const isDeletion = operation.type === 'deleteSession';
  const retained = queue.operations.filter(
    (queued) => queued !== replaced && !(isDeletion && getOperationSessionId(queued) === sessionId),
  );
  const operations = evictOverflow([...retained, operation]);
  return addSessionIds({ ...queue, operations }, sessionId && !isDeletion ? [sessionId] : []);
}

/** Compares by reference, so that a newer operation with the same key stays queued. */
export function removeOperation(queue: SyncQueue, operation: SyncOperation): SyncQueue {
  return { ...queue, operations: queue.operations.filter((queued) => queued !== operation) };
}

/** Adds what was queued in `recent` while `stored` was still being read. */
export function mergeQueues(stored: SyncQueue, recent: SyncQueue): SyncQueue {
  if (recent.boatId !== null && recent.boatId !== stored.boatId) return recent;
  return recent.operations.reduce(enqueueOperation, addSessionIds(stored, recent.syncedSessionIds));
}

export function hasQueuedPrerequisite(queue: SyncQueue, operation: SyncOperation): boolean {
  const type = PREREQUISITES[operation.type];
  return type !== undefined && hasOperation(queue, type, getOperationSessionId(operation));
}
