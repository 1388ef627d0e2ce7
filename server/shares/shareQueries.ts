import type { ShareLink, ShareRequest } from '@core/wire/share';

import type { Queryable } from '../database/database';
import { createToken } from '../secrets';

export type ShareRow = Omit<ShareLink, 'url'>;

const SHARE_COLUMNS =
  'id, session_id AS "sessionId", token, created_at AS "createdAt", revoked_at AS "revokedAt"';

/** Returns the stored row for a repeated id, or undefined if the id belongs to another boat. */
export async function upsertShare(database: Queryable, boatId: string, request: ShareRequest) {
  const [share] = await database.query<ShareRow>(
    `INSERT INTO share_links (id, boat_id, session_id, token)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET id = excluded.id WHERE share_links.boat_id = $2
     RETURNING ${SHARE_COLUMNS}`,
    [request.id, boatId, request.sessionId, createToken()],
  );
  return share;
}

export function listActiveShares(database: Queryable, boatId: string) {
  return database.query<ShareRow>(
    `SELECT ${SHARE_COLUMNS} FROM share_links
     WHERE boat_id = $1 AND revoked_at IS NULL ORDER BY created_at DESC`,
    [boatId],
  );
}

/** Leaves a tombstone, also for an unknown id. Returns false if the id belongs to another boat. */
export async function revokeShare(database: Queryable, boatId: string, shareId: string) {
  const revokedRows = await database.query(
    `INSERT INTO share_links (id, boat_id, revoked_at) VALUES ($1, $2, now())
     ON CONFLICT (id) DO UPDATE
       SET token = NULL, session_id = NULL, revoked_at = coalesce(share_links.revoked_at, now())
       WHERE share_links.boat_id = $2
     RETURNING id`,
    [shareId, boatId],
  );
  return revokedRows.length > 0;
}
