import { createStore } from 'zustand/vanilla';

import { isPrimaryDevice, type Identity } from '@core/crew/identity';
import { Emitter } from '@core/runtime/emitter';
import { getBackoffMs } from '@core/sync/backoff';
import {
  getOperationKey,
  isUrgent,
  requiresPrimaryRole,
  type SyncOperation,
} from '@core/sync/syncOperation';
import {
  createSyncQueue,
  enqueueOperation,
  hasQueuedPrerequisite,
  mergeQueues,
  removeOperation,
  type SyncQueue,
} from '@core/sync/syncQueue';
import { RefusalError } from '@core/wire/refusal';
import type { ShareLink } from '@core/wire/share';
import { syncQueueDocument } from '@data/sync/syncDocuments';

import type { NetworkServices } from '../account/networkServices';
import { readDocumentWithRetry } from '../readDocumentWithRetry';

const MAX_RETRY_DELAY_MS = 30_000;
const MAX_CONCURRENT_REQUEST_COUNT = 3;

/** The server's final answer to an operation. */
export interface SyncOutcome {
  operation: SyncOperation;
  /** Null if the server accepted the operation. */
  refusal: RefusalError | null;
  /** The result of an accepted `createShare`. */
  shareLink: ShareLink | null;
}

function isFinalRefusal({ code }: RefusalError, operation: SyncOperation): boolean {
  // Rows wait for a renewal. A link must not be created long after it was requested.
  if (code === 'premium_required') return operation.type === 'createShare';
  return code !== 'unauthorized' && code !== 'too_many_attempts';
}

/** The stored queue of writes to the account's boat. */
export class SyncQueueService {
  /** `operations` are those that the server has not answered yet. */
  readonly store = createStore<SyncQueue>(() => createSyncQueue(null));
  private readonly outcomes = new Emitter<SyncOutcome>();
  /** An operation that a later one has replaced has no outcome. */
  readonly subscribeToOutcomes = this.outcomes.subscribe;
  private readonly activeOperations = new Set<SyncOperation>();
  private readonly retries = new WeakMap<SyncOperation, { failureCount: number; dueAt: number }>();
  private isLoaded = false;

  constructor(
    private readonly services: NetworkServices,
    private readonly sendOperation: (operation: SyncOperation) => Promise<ShareLink | void>,
  ) {
    services.inputs.subscribe(() => this.sendDueOperations());
    services.identity.store.subscribe((identity) => this.handleIdentity(identity));
  }

  async load(): Promise<void> {
    const stored = await readDocumentWithRetry(this.services, syncQueueDocument);
    this.isLoaded = true;
    const recent = this.store.getState();
    if (stored || recent.boatId) this.commitQueue(stored ? mergeQueues(stored, recent) : recent);
    this.handleIdentity(this.services.identity.store.getState());
  }

  /** Stores `operation`, and sends it until the server accepts it or refuses it permanently. */
  enqueue(operation: SyncOperation): void {
    this.commitQueue(enqueueOperation(this.store.getState(), operation));
    // The concurrency limit does not apply here, so an alarm never waits for a stalled request.
    if (isUrgent(operation) && this.isSendable(operation)) void this.attemptOperation(operation);
    this.sendDueOperations();
  }

  /** Removes the queued copy of an operation that was delivered by other means. */
  discardOperation(operation: SyncOperation): void {
    const queue = this.store.getState();
    const key = getOperationKey(operation);
    const queued = queue.operations.find((candidate) => getOperationKey(candidate) === key);
    if (queued) this.commitQueue(removeOperation(queue, queued));
  }

  /** Ends every backoff delay. */
  retryNow(): void {
    for (const operation of this.store.getState().operations) this.retries.delete(operation);
    this.sendDueOperations();
  }

  /** A sign-out keeps the queue, so that a later deletion is sent after the next sign-in. */
  private handleIdentity(identity: Identity): void {
    if (!identity.account) return;
    const queue = this.store.getState();
    const boatId = identity.account.boat?.id ?? null;
    if (boatId !== queue.boatId) {
      this.commitQueue(createSyncQueue(boatId));
    } else if (!isPrimaryDevice(identity) && queue.operations.some(requiresPrimaryRole)) {
      const operations = queue.operations.filter((operation) => !requiresPrimaryRole(operation));
      this.commitQueue({ ...queue, operations });
    }
    this.retryNow();
  }

  private commitQueue(queue: SyncQueue): void {
    if (this.isLoaded) void this.services.documents.write(syncQueueDocument, queue);
    this.store.setState(queue);
  }

  private isSendable(operation: SyncOperation): boolean {
    const { identity, ports } = this.services;
    const dueAt = this.retries.get(operation)?.dueAt ?? -Infinity;
    const isDue = ports.clock.read().monotonicMs >= dueAt && !this.activeOperations.has(operation);
    if (!isDue || !identity.getToken('account')) return false;
    // Rows are not sent during a lapse, so no operation may wait for them.
    if (identity.store.getState().isLapsed) return !requiresPrimaryRole(operation);
    return !hasQueuedPrerequisite(this.store.getState(), operation);
  }

  private getFailureCount(operation: SyncOperation): number {
    return this.retries.get(operation)?.failureCount ?? 0;
  }

  private sendDueOperations(): void {
    // Fewest failures first, so that operations that keep timing out cannot starve the others.
    const dueOperations = this.store
      .getState()
      .operations.filter((operation) => this.isSendable(operation))
      .sort((first, second) => this.getFailureCount(first) - this.getFailureCount(second));
    for (const operation of dueOperations) {
      if (this.activeOperations.size >= MAX_CONCURRENT_REQUEST_COUNT) return;
      void this.attemptOperation(operation);
    }
  }

  private async attemptOperation(operation: SyncOperation): Promise<void> {
    this.activeOperations.add(operation);
    const outcome = await this.requestOutcome(operation);
    this.activeOperations.delete(operation);
    if (!outcome) {
      this.scheduleRetry(operation);
      return;
    }
    const queue = this.store.getState();
    if (queue.operations.includes(operation)) {
      this.commitQueue(removeOperation(queue, operation));
      this.outcomes.emit(outcome);
    }
    this.sendDueOperations();
  }

  /** Resolves to null when `operation` has to be sent again. */
  private async requestOutcome(operation: SyncOperation): Promise<SyncOutcome | null> {
    try {
      return { operation, refusal: null, shareLink: (await this.sendOperation(operation)) ?? null };
    } catch (error) {
      const isFinal = error instanceof RefusalError && isFinalRefusal(error, operation);
      return isFinal ? { operation, refusal: error, shareLink: null } : null;
    }
  }

  private scheduleRetry(operation: SyncOperation): void {
    const failureCount = this.getFailureCount(operation) + 1;
    const { monotonicMs } = this.services.ports.clock.read();
    const dueAt = monotonicMs + getBackoffMs(failureCount, MAX_RETRY_DELAY_MS);
    this.retries.set(operation, { failureCount, dueAt });
  }
}
