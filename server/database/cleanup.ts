import { MINUTE_MS } from '@core/units/time';

import type { ServerContext } from '../context';
import { describeError } from '../logging';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

// A former crew device is kept for 90 days, so that it can learn why it lost access.
const DELETE_EXPIRED_ROWS = `
  DELETE FROM sign_in_codes WHERE expires_at < now();
  DELETE FROM join_codes WHERE expires_at < now();
  DELETE FROM rate_limits WHERE expires_at < now();
  WITH expired AS (
    DELETE FROM roll_calls WHERE started_at < now() - interval '1 day' RETURNING boat_id, id
  )
  DELETE FROM acknowledgements WHERE (boat_id, alarm_id) IN (SELECT boat_id, id FROM expired);
  DELETE FROM devices
  WHERE user_id IS NULL AND boat_id IS NULL AND last_seen_at < now() - interval '90 days'`;

/** Deletes expired rows periodically. Returns a function that stops it. */
export function startCleanup({ database, logger }: ServerContext): () => void {
  const timer = setInterval(() => {
    database
      .query(DELETE_EXPIRED_ROWS)
      .catch((error) => logger.warn(describeError(error), 'Cleanup failed'));
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
