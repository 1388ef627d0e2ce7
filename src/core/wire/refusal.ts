import { z } from 'zod';

/** The HTTP status and default message of every error code of the API. */
const REFUSALS = {
  invalid_request: [400, 'The request could not be read.'],
  wrong_code: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  unauthorized: [401, 'You have been signed out. Sign in again.'],
  premium_required: [402, 'Crew sync and sharing need the skipper to have Premium.'],
  forbidden: [403, 'This phone is not allowed to do that.'],
  not_primary: [403, 'Another phone keeps the watch on this boat.'],
  removed: [403, 'This phone is no longer in the boat’s crew.'],
  boat_deleted: [403, 'The skipper has deleted this boat.'],
  not_found: [404, 'Not found.'],
  unknown_join_code: [404, 'That code is wrong or has expired. Ask the skipper for a new one.'],
  boat_required: [409, 'Name your boat first.'],
  crew_full: [409, 'This boat’s crew is full. Ask the skipper to remove a phone.'],
  primary_changed: [409, 'Another phone has just taken over the watch.'],
  purchase_in_use: [
    409,
    'This subscription belongs to another Riding Light account. Sign in with that one.',
  ],
  store_not_configured: [409, 'This server is not set up to accept purchases from your app store.'],
  session_deleted: [410, 'This watch has been deleted.'],
  share_revoked: [410, 'This link has been revoked.'],
  body_too_large: [413, 'The request is larger than the limit of 32 kB.'],
  invalid_purchase: [422, 'The app store did not confirm this purchase.'],
  too_many_attempts: [429, 'Too many tries. Wait a while and try again.'],
  internal_error: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The server is unavailable. Try again in a moment.'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

/** The body of every error response. `message` is written for the app's users. */
export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  retryAfterS: z.number().optional(),
});

type Refusal = z.infer<typeof refusalSchema>;

/** An error response of our own server. The server throws it, and the client rethrows it. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code][1],
    readonly retryAfterS?: number,
  ) {
    super(message);
    this.status = REFUSALS[code][0];
  }

  toJSON(): Refusal {
    return { code: this.code, message: this.message, retryAfterS: this.retryAfterS };
  }
}
