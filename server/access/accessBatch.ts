import type { Queryable, Statement } from '../database/database';
import type { BoatAccess, BoatCredentials } from './accessQueries';

/** Selects a `BoatAccess` and the index of its request from `getAccessTables`. */
export const ACCESS_COLUMNS = `
  request.index AS "requestIndex",
  devices.id AS "deviceId", devices.departure_reason AS "departureReason",
  boats.id AS "boatId", boats.owner_id AS "ownerId",
  (devices.boat_id = boats.id) IS TRUE AS "isMember",
  (devices.user_id = boats.owner_id) IS TRUE AS "isOwner",
  (devices.id = boats.primary_device_id) IS TRUE AS "isPrimary",
  (users.premium_until > now()) IS TRUE AS "isPremium"`;

/**
 * Yields a row for each request in `$1` whose token is valid, whether or not its boat exists.
 * `requestColumns` declares further fields of a request. Each LIMIT keeps its join an index lookup.
 */
export function getAccessTables(requestColumns: string[] = []): string {
  const columns = ['index integer', '"tokenHash" bytea', '"boatId" uuid', ...requestColumns];
  return `
    json_to_recordset($1) AS request(${columns.join(', ')})
    JOIN LATERAL (SELECT * FROM devices WHERE token_hash = request."tokenHash" LIMIT 1) AS devices
      ON true
    LEFT JOIN LATERAL (SELECT * FROM boats WHERE id = request."boatId" LIMIT 1) AS boats ON true
    LEFT JOIN LATERAL (SELECT * FROM users WHERE id = boats.owner_id LIMIT 1) AS users ON true`;
}

/** Runs `statement` once for all `requests`. A request with an invalid token gets `undefined`. */
export async function queryAccessBatch<Row extends BoatAccess>(
  database: Queryable,
  statement: Statement,
  requests: readonly BoatCredentials[],
): Promise<(Row | undefined)[]> {
  const records = requests.map((request, index) => ({
    ...request,
    index,
    tokenHash: `\\x${request.tokenHash.toString('hex')}`,
  }));
  const rows = await database.query<Row & { requestIndex: number }>(statement, [
    JSON.stringify(records),
  ]);
  const rowsByIndex = new Map(rows.map((row) => [row.requestIndex, row]));
  return requests.map((_request, index) => rowsByIndex.get(index));
}
