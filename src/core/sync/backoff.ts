const INITIAL_BACKOFF_MS = 2000;

/** The delay after `failureCount` consecutive failures. It doubles up to `maxDelayMs`. */
export function getBackoffMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), maxDelayMs);
}
