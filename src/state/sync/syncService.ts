import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { runGuarded } from '@core/runtime/runGuarded';
import type { SyncQueue } from '@core/sync/syncQueue';
import {
  canPublish,
  describeSyncProblem,
  getSyncStatus,
  type SyncStatus,
} from '@core/sync/syncStatus';
import { createRowOperations, haveRowsChanged } from '@core/sync/watchOperations';
import { formatTimestamp } from '@core/units/time';
import { createWatchSnapshot } from '@core/watch/watchSnapshot';
import type { WatchState } from '@core/watch/watchState';

import type { NetworkServices } from '../account/networkServices';
import type { HistoryService } from '../history/historyService';
import type { LiveStatusWriter } from './liveStatusWriter';
import { PeriodicRequest } from './periodicRequest';
import type { SyncQueueService } from './syncQueueService';

const RENEWAL_CHECK_INTERVAL_MS = 30_000;
const REMINDER_ID = 'sync-stopped';
const PUBLISHING_STATUSES: SyncStatus[] = ['connecting', 'live', 'offline'];

interface SyncState {
  /** `describeSyncProblem` gives its text. */
  status: SyncStatus;
  /** Sessions deleted on this phone whose copy and links the server still holds. */
  pendingDeletionIds: string[];
}

/** Publishes this phone's watch while it is the boat's primary. */
export class SyncService {
  readonly store = createStore<SyncState>(() => ({ status: 'off', pendingDeletionIds: [] }));
  private readonly renewalCheck: PeriodicRequest;
  /** The state whose rows were last queued. Null while nothing is being published. */
  private queuedState: WatchState | null = null;

  constructor(
    private readonly services: NetworkServices,
    private readonly queue: SyncQueueService,
    private readonly liveWriter: LiveStatusWriter,
    history: HistoryService,
  ) {
    this.renewalCheck = new PeriodicRequest(services.ports.clock);
    services.watch.subscribeToTransitions(({ next }) => {
      if (next.endedAt !== null) this.publishEnd(next, next.endedAt);
      this.publishWatch();
    });
    services.identity.store.subscribe(() => this.publishWatch());
    history.subscribeToDeletions((sessionId) => this.publishDeletion(sessionId));
    queue.store.subscribe((state) => this.updatePendingDeletions(state));
    liveWriter.store.subscribe(({ status }) => {
      if (status === 'live') queue.retryNow();
      this.updateStatus();
    });
  }

  private wasSynced(sessionId: string): boolean {
    return this.queue.store.getState().syncedSessionIds.includes(sessionId);
  }

  private publishWatch(): void {
    const { identity, watch } = this.services;
    const { state, snapshot } = watch.store.getState();
    if (state && snapshot && canPublish(identity.store.getState())) {
      if (!this.queuedState) this.liveWriter.reset();
      this.enqueueRows(state);
      // Without the token every write fails, which is how an unreadable keychain gets reported.
      this.liveWriter.writeIfDue(snapshot);
    } else {
      this.queuedState = null;
    }
    if (state && identity.store.getState().isLapsed) {
      this.renewalCheck.runIfDue(RENEWAL_CHECK_INTERVAL_MS, () => this.checkRenewal());
    }
    this.updateStatus();
  }

  private enqueueRows(state: WatchState): void {
    const previous = this.queuedState;
    if (!haveRowsChanged(previous, state)) return;
    this.queuedState = state;
    const operations = createRowOperations(previous, state, this.liveWriter.getNextSequence());
    for (const operation of operations) this.queue.enqueue(operation);
  }

  private publishEnd(state: WatchState, endedAt: number): void {
    const { sessionId } = state;
    const isPublishing = this.queuedState !== null;
    if (!isPublishing && !this.wasSynced(sessionId)) return;
    const finalStatus = isPublishing
      ? this.liveWriter.createStatus(createWatchSnapshot(state))
      : undefined;
    const end = { endedAt: formatTimestamp(endedAt), finalStatus };
    this.queue.enqueue({ type: 'endSession', sessionId, end });
    if (isPublishing) this.enqueueRows(state);
  }

  private publishDeletion(sessionId: string): void {
    if (this.services.account.store.getState().boat || this.wasSynced(sessionId)) {
      this.queue.enqueue({ type: 'deleteSession', sessionId });
    }
  }

  /** Reads a premium route, so the server decides and no position is sent during a lapse. */
  private async checkRenewal(): Promise<void> {
    await this.services.api.callAsOwner((backend, call) => backend.getLive(call));
    this.services.identity.update({ isLapsed: false });
  }

  private updatePendingDeletions({ operations }: SyncQueue): void {
    const pendingDeletionIds = operations.flatMap((operation) =>
      operation.type === 'deleteSession' ? operation.sessionId : [],
    );
    if (!shallow(pendingDeletionIds, this.store.getState().pendingDeletionIds)) {
      this.store.setState({ pendingDeletionIds });
    }
  }

  private updateStatus(): void {
    const { identity, watch } = this.services;
    const sessionId = watch.getSessionId();
    const writeStatus = this.liveWriter.store.getState().status;
    const status = sessionId
      ? getSyncStatus(identity.store.getState(), this.wasSynced(sessionId), writeStatus)
      : 'off';
    const previousStatus = this.store.getState().status;
    if (status === previousStatus) return;
    this.store.setState({ status });
    void runGuarded('Sync reminder', () => this.updateReminder(previousStatus, status));
  }

  /** Tells a skipper whose phone is locked that the crew no longer follow it. */
  private async updateReminder(previousStatus: SyncStatus, status: SyncStatus): Promise<void> {
    const { reminders } = this.services.ports;
    const problem = PUBLISHING_STATUSES.includes(status) ? null : describeSyncProblem(status);
    const wasPublishing = PUBLISHING_STATUSES.includes(previousStatus);
    if (problem && wasPublishing) await reminders.schedule(REMINDER_ID, problem, 0);
    if (!problem && !wasPublishing) await reminders.cancel(REMINDER_ID);
  }
}
