import { RefusalError, type RefusalCode } from '@core/wire/refusal';
import { TransportError } from '@ports/backend';

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof RefusalError && codes.includes(error.code);
}

/** The message to show for a rejection of any service method that calls the server. */
export function describeRequestError(error: unknown): string {
  if (error instanceof RefusalError) return error.message;
  return 'The server can’t be reached. Check your connection and try again.';
}

/** For a request that is repeated anyway. Any other error is a defect, and is logged. */
export function ignoreRequestError(error: unknown): void {
  if (error instanceof RefusalError || error instanceof TransportError) return;
  console.warn('Request handler failed', error);
}
