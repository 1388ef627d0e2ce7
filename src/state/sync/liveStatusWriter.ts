import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getBackoffMs } from '@core/sync/backoff';
import { SequenceCounter } from '@core/sync/sequenceCounter';
import type { WriteStatus } from '@core/sync/syncStatus';
import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import type { LiveStatus } from '@core/wire/live';
import { createLiveStatus } from '@core/wire/liveMapping';

import { SYNC_TIMEOUT_MS } from '../account/apiClient';
import type { NetworkServices } from '../account/networkServices';
import { PeriodicRequest } from './periodicRequest';

const WRITE_INTERVAL_MS = 2000;
/** One tick short of 15 s, the longest permitted time between two writes. */
const HEARTBEAT_INTERVAL_MS = 14_000;
/** A single lost request is routine on a mobile network. */
const OFFLINE_FAILURE_COUNT = 2;

/** The values whose change is written without waiting for the heartbeat. */
function listTrackedValues(snapshot: WatchSnapshot): unknown[] {
  const { status, setup, fix, accuracyM, isDragAlertOff, alarms } = snapshot;
  return [status, setup, fix, accuracyM, isDragAlertOff, ...alarms];
}

/** Writes the primary's status. Each attempt sends the current one, so none is ever queued. */
export class LiveStatusWriter {
  readonly store = createStore<{ status: WriteStatus }>(() => ({ status: 'connecting' }));
  private readonly sequence = new SequenceCounter();
  private readonly request: PeriodicRequest;
  private writtenValues: unknown[] = [];
  private failureCount = 0;

  constructor(private readonly services: NetworkServices) {
    this.request = new PeriodicRequest(services.ports.clock);
  }

  getNextSequence(): number {
    return this.sequence.getNext(this.services.ports.clock.read().wallMs);
  }

  createStatus(snapshot: WatchSnapshot): LiveStatus {
    return createLiveStatus(snapshot, this.getNextSequence());
  }

  /** Discards the results of earlier writes. */
  reset(): void {
    this.writtenValues = [];
    this.failureCount = 0;
    this.store.setState({ status: 'connecting' });
  }

  writeIfDue(snapshot: WatchSnapshot): void {
    this.request.runIfDue(this.getIntervalMs(snapshot), () => this.writeStatus(snapshot));
  }

  private getIntervalMs(snapshot: WatchSnapshot): number {
    if (this.failureCount === 0) {
      const isWritten = shallow(this.writtenValues, listTrackedValues(snapshot));
      return isWritten ? HEARTBEAT_INTERVAL_MS : WRITE_INTERVAL_MS;
    }
    const isSounding = snapshot.alarms.some(({ phase }) => phase === 'sounding');
    return isSounding ? WRITE_INTERVAL_MS : getBackoffMs(this.failureCount, HEARTBEAT_INTERVAL_MS);
  }

  private async writeStatus(snapshot: WatchSnapshot): Promise<void> {
    const sequence = this.getNextSequence();
    try {
      const result = await this.services.api.callAsOwner(
        (backend, call) => backend.putLive(call, createLiveStatus(snapshot, sequence)),
        SYNC_TIMEOUT_MS,
      );
      const storedSequence = result.sequence ?? 0;
      const isOvertaken = !result.isApplied && storedSequence >= sequence;
      this.sequence.advanceTo(storedSequence);
      this.failureCount = 0;
      this.writtenValues = isOvertaken ? [] : listTrackedValues(snapshot);
      if (!isOvertaken) this.setStatus(snapshot, result.isApplied ? 'live' : 'rejected');
    } catch (error) {
      this.failureCount += 1;
      if (this.failureCount >= OFFLINE_FAILURE_COUNT) this.setStatus(snapshot, 'offline');
      throw error;
    }
  }

  private setStatus({ sessionId }: WatchSnapshot, status: WriteStatus): void {
    const isStillRunning = this.services.watch.isRunning(sessionId);
    if (isStillRunning && status !== this.store.getState().status) this.store.setState({ status });
  }
}
