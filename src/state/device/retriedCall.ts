import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import type { Clock } from '@ports/time';

/** Repeats a port call until it has succeeded, which also covers a call that never settles. */
export class RetriedCall {
  /** Replaced by `invalidate`, so that the late success of an earlier call does not count. */
  private outcome = { hasSucceeded: false };
  private readonly retry: Throttle;

  constructor(
    private readonly operationName: string,
    private readonly clock: Clock,
    retryIntervalMs: number,
  ) {
    this.retry = new Throttle(retryIntervalMs);
  }

  /** Makes the next `runIfDue` run its operation. */
  invalidate(): void {
    this.outcome = { hasSucceeded: false };
    this.retry.reset();
  }

  runIfDue(operation: () => unknown): void {
    const { outcome } = this;
    if (outcome.hasSucceeded || !this.retry.tryAcquire(this.clock.read().monotonicMs)) return;
    void runGuarded(this.operationName, async () => {
      await operation();
      outcome.hasSucceeded = true;
    });
  }
}
