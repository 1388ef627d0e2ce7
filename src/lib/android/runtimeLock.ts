/**
 * expo-task-manager destroys a runtime that it started without a screen, and the siren with it,
 * 2 s after the last task call has ended. One call that stays open prevents that.
 */
export class RuntimeLock {
  private isAvailable = true;
  private endOpenCall: (() => void) | null = null;

  /** The first call resolves on `release`. Later calls, and any after `release`, resolve at once. */
  async acquire(): Promise<void> {
    if (!this.isAvailable) return;
    this.isAvailable = false;
    await new Promise<void>((resolve) => {
      this.endOpenCall = resolve;
    });
  }

  release(): void {
    this.isAvailable = false;
    this.endOpenCall?.();
  }
}
