import type { Clock } from '@ports/time';

import { ignoreRequestError } from '../account/requestErrors';

/** Repeats a request from input events, with at most one in flight. */
export class PeriodicRequest {
  private latestRun: { startedAt: number; isSettled: boolean } | null = null;

  constructor(private readonly clock: Clock) {}

  /** Makes the next `runIfDue` send, even while a request is in flight. */
  reset(): void {
    this.latestRun = null;
  }

  runIfDue(intervalMs: number, sendRequest: () => Promise<unknown>): void {
    const { latestRun } = this;
    const { monotonicMs } = this.clock.read();
    if (latestRun && (!latestRun.isSettled || monotonicMs - latestRun.startedAt < intervalMs)) {
      return;
    }
    const run = { startedAt: monotonicMs, isSettled: false };
    this.latestRun = run;
    void sendRequest()
      .catch(ignoreRequestError)
      .finally(() => {
        run.isSettled = true;
      });
  }
}
