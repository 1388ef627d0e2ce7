import { markStatusEnded, type LiveStatus } from '@core/wire/live';

import type { Queryable } from '../database/database';

export interface SharedWatch {
  boatName: string;
  isEnded: boolean;
  /** Null if the link reached the server before any status of its session. */
  status: LiveStatus | null;
  /** Time since `status` arrived. */
  ageMs: number;
}

/** The status of the link's own session. A session that another one replaced counts as ended. */
export async function findSharedWatch(
  database: Queryable,
  token: string,
): Promise<SharedWatch | undefined> {
  const [watch] = await database.query<SharedWatch>(
    `SELECT boats.name AS "boatName",
       ended_at IS NOT NULL OR (NOT is_live AND final_status IS NOT NULL) AS "isEnded",
       CASE WHEN is_live THEN live_status ELSE final_status END AS status,
       get_age_ms(CASE WHEN is_live THEN live_updated_at ELSE final_status_at END) AS "ageMs"
     FROM share_links
     JOIN boats ON boats.id = share_links.boat_id
     JOIN sessions ON sessions.boat_id = boats.id AND sessions.id = share_links.session_id
     CROSS JOIN LATERAL (SELECT live_session_id IS NOT DISTINCT FROM sessions.id) AS _ (is_live)
     WHERE token = $1`,
    [token],
  );
  if (watch?.isEnded && watch.status) return { ...watch, status: markStatusEnded(watch.status) };
  return watch;
}
