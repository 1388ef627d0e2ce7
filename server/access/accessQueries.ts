import type { BoatRelation } from '@core/wire/access';

import type { Queryable } from '../database/database';

export interface BoatCredentials {
  tokenHash: Buffer;
  boatId: string;
}

export interface BoatAccess extends BoatRelation {
  deviceId: string;
  boatId: string;
  ownerId: string;
  /** Whether the boat's owner has premium. */
  isPremium: boolean;
}

export interface DeviceAccess {
  deviceId: string;
  userId: string | null;
  memberBoatId: string | null;
  ownedBoatId: string | null;
  isPremium: boolean;
}

/** Selects a `BoatAccess` from `BOAT_ACCESS_TABLES`. */
export const BOAT_ACCESS_COLUMNS = `
  devices.id AS "deviceId", devices.departure_reason AS "departureReason",
  boats.id AS "boatId", boats.owner_id AS "ownerId",
  (devices.boat_id = boats.id) IS TRUE AS "isMember",
  (devices.user_id = boats.owner_id) IS TRUE AS "isOwner",
  (devices.id = boats.primary_device_id) IS TRUE AS "isPrimary",
  (users.premium_until > now()) IS TRUE AS "isPremium"`;

/** Yields one row if the token hash `$1` is valid, whether or not the boat `$2` exists. */
export const BOAT_ACCESS_TABLES = `
  (SELECT * FROM devices WHERE token_hash = $1) AS devices
  LEFT JOIN boats ON boats.id = $2
  LEFT JOIN users ON users.id = boats.owner_id`;

export async function findBoatAccess(database: Queryable, { tokenHash, boatId }: BoatCredentials) {
  const [access] = await database.query<BoatAccess>(
    { name: 'find_boat_access', text: `SELECT ${BOAT_ACCESS_COLUMNS} FROM ${BOAT_ACCESS_TABLES}` },
    [tokenHash, boatId],
  );
  return access;
}

export async function findDeviceAccess(database: Queryable, tokenHash: Buffer) {
  const [access] = await database.query<DeviceAccess>(
    `SELECT devices.id AS "deviceId", users.id AS "userId", devices.boat_id AS "memberBoatId",
       boats.id AS "ownedBoatId", (users.premium_until > now()) IS TRUE AS "isPremium"
     FROM devices
     LEFT JOIN users ON users.id = devices.user_id
     LEFT JOIN boats ON boats.owner_id = users.id
     WHERE devices.token_hash = $1`,
    [tokenHash],
  );
  return access;
}
