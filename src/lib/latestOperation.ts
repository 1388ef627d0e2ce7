import { runGuarded } from '@core/runtime/runGuarded';

/** An operation of several steps checks `isLatest` after each one. */
export type Operation = (isLatest: () => boolean) => Promise<unknown>;

interface Request {
  operation: Operation;
  activeRunCount: number;
}

/** Keeps repeats from accumulating while native calls are slower than the requests. */
const MAX_ACTIVE_RUN_COUNT = 2;

/**
 * Orders idempotent operations on one native resource without a queue, which a call that never
 * settles would block. Each starts at once, and when a superseded one settles the latest is repeated.
 */
export class LatestOperation {
  private latest: Request | null = null;

  run(operation: Operation): Promise<void> {
    this.latest = { operation, activeRunCount: 0 };
    return this.runRequest(this.latest);
  }

  private async runRequest(request: Request): Promise<void> {
    request.activeRunCount += 1;
    try {
      await request.operation(() => this.latest === request);
    } finally {
      request.activeRunCount -= 1;
      if (this.latest !== request) this.repeatLatest();
    }
  }

  private repeatLatest(): void {
    const { latest } = this;
    if (!latest || latest.activeRunCount >= MAX_ACTIVE_RUN_COUNT) return;
    void runGuarded('Repeated native operation', () => this.runRequest(latest));
  }
}
