import type { Fix } from '../watch/fix';

/**
 * Splits a track into chunks of fixed clock intervals and computes a value once for each. A chunk
 * is identified by its last fix, so appending a fix recomputes one chunk and trimming none.
 */
export class ChunkCache<Value> {
  private readonly values = new WeakMap<Fix, Value>();

  constructor(
    private readonly chunkDurationMs: number,
    private readonly computeValue: (fixes: Fix[], previousValue: Value | undefined) => Value,
  ) {}

  getValues(track: readonly Fix[]): Value[] {
    const values: Value[] = [];
    let startIndex = 0;
    track.forEach((fix, index) => {
      if (this.isSameChunk(fix, track[index + 1])) return;
      let value = this.values.get(fix);
      if (value === undefined) {
        value = this.computeValue(track.slice(startIndex, index + 1), values.at(-1));
        this.values.set(fix, value);
      }
      values.push(value);
      startIndex = index + 1;
    });
    return values;
  }

  private isSameChunk(fix: Fix, nextFix: Fix | undefined): boolean {
    const chunkEndMs = (Math.floor(fix.t / this.chunkDurationMs) + 1) * this.chunkDurationMs;
    return nextFix !== undefined && nextFix.t < chunkEndMs;
  }
}
