/** Limits an action to once per interval, using times from the caller instead of a timer. */
export class Throttle {
  private lastAcquiredAt = -Infinity;

  constructor(private readonly intervalMs: number) {}

  /** Returns true, and starts a new interval, when the previous interval has elapsed. */
  tryAcquire(nowMs: number): boolean {
    if (nowMs - this.lastAcquiredAt < this.intervalMs) return false;
    this.lastAcquiredAt = nowMs;
    return true;
  }

  reset(): void {
    this.lastAcquiredAt = -Infinity;
  }
}
