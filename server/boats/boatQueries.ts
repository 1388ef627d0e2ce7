import {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  JOIN_CODE_LIFETIME_MS,
  type Boat,
  type BoatRequest,
} from '@core/wire/boat';
import { RefusalError } from '@core/wire/refusal';

import { getOnlyRow, type Queryable } from '../database/database';
import { createCode } from '../secrets';

const SELECT_BOAT = `
  SELECT id, owner_id AS "ownerId", name, length_m AS "lengthM",
    primary_device_id AS "primaryDeviceId", code AS "joinCode", expires_at AS "joinCodeExpiresAt"
  FROM boats LEFT JOIN join_codes ON boat_id = id AND expires_at > now()`;

export async function getBoat(database: Queryable, boatId: string): Promise<Boat> {
  const [boat] = await database.query<Boat>(`${SELECT_BOAT} WHERE id = $1`, [boatId]);
  if (!boat) throw new RefusalError('boat_deleted');
  return boat;
}

export async function findOwnedBoat(database: Queryable, userId: string) {
  const [boat] = await database.query<Boat>(`${SELECT_BOAT} WHERE owner_id = $1`, [userId]);
  return boat ?? null;
}

export async function findBoatByJoinCode(database: Queryable, code: string) {
  const [boat] = await database.query<Boat>(`${SELECT_BOAT} WHERE code = $1`, [code]);
  return boat ?? null;
}

/** Creates or updates the one boat of `owner.userId`, and returns its id. */
export async function upsertBoat(
  database: Queryable,
  owner: { userId: string; deviceId: string },
  { name, lengthM }: BoatRequest,
) {
  const rows = await database.query<{ id: string }>(
    `INSERT INTO boats (owner_id, primary_device_id, name, length_m) VALUES ($1, $2, $3, $4)
     ON CONFLICT (owner_id) DO UPDATE SET name = $3, length_m = coalesce($4, boats.length_m),
       primary_device_id = coalesce(boats.primary_device_id, $2),
       live_sequence = CASE WHEN boats.primary_device_id IS NOT NULL THEN boats.live_sequence END
     RETURNING id`,
    [owner.userId, owner.deviceId, name, lengthM],
  );
  return getOnlyRow(rows).id;
}

export async function updateBoat(database: Queryable, boatId: string, request: BoatRequest) {
  await database.query(
    'UPDATE boats SET name = $2, length_m = coalesce($3, length_m) WHERE id = $1',
    [boatId, request.name, request.lengthM],
  );
}

/** Each device has its own sequence, so a new primary starts afresh. */
export async function setPrimaryDevice(database: Queryable, boatId: string, deviceId: string) {
  await database.query(
    'UPDATE boats SET primary_device_id = $2, live_sequence = NULL WHERE id = $1',
    [boatId, deviceId],
  );
}

export async function replaceJoinCode(transaction: Queryable, boatId: string): Promise<void> {
  await transaction.query('DELETE FROM join_codes WHERE boat_id = $1', [boatId]);
  const insertedRows = await transaction.query(
    `INSERT INTO join_codes (boat_id, code, expires_at)
     VALUES ($1, $2, now() + $3 * interval '1 millisecond')
     ON CONFLICT (code) DO NOTHING RETURNING code`,
    [boatId, createCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH), JOIN_CODE_LIFETIME_MS],
  );
  const isCodeTaken = insertedRows.length === 0;
  if (isCodeTaken) await replaceJoinCode(transaction, boatId);
}

/** Crew devices keep only their token and the reason, so that they can be told. */
export async function deleteBoat(transaction: Queryable, boatId: string) {
  await transaction.query(
    `UPDATE devices SET boat_id = NULL, departure_reason = 'boat_deleted', battery_pct = NULL,
       name = CASE WHEN user_id IS NULL THEN '' ELSE name END
     WHERE boat_id = $1 OR user_id = (SELECT owner_id FROM boats WHERE id = $1)`,
    [boatId],
  );
  await transaction.query('DELETE FROM boats WHERE id = $1', [boatId]);
}
