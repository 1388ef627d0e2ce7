/** Numbers one device's writes. Following the time keeps it increasing across restarts. */
export class SequenceCounter {
  private value = 0;

  getNext(nowMs: number): number {
    this.value = Math.max(this.value + 1, Math.floor(nowMs));
    return this.value;
  }

  /** Continues from the server's value, which is ahead after the clock was set back. */
  advanceTo(value: number): void {
    this.value = Math.max(this.value, value);
  }
}
