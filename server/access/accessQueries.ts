import type { BoatRelation } from '@core/wire/access';

import type { Queryable } from '../database/database';
import { ACCESS_COLUMNS, getAccessTables, queryAccessBatch } from './accessBatch';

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

interface DeviceAccess {
  deviceId: string;
  userId: string | null;
  memberBoatId: string | null;
  ownedBoatId: string | null;
  isPremium: boolean;
}

const FIND_BOAT_ACCESS = {
  name: 'find_boat_access',
  text: `SELECT ${ACCESS_COLUMNS} FROM ${getAccessTables()}`,
};

export function findBoatAccesses(database: Queryable, requests: readonly BoatCredentials[]) {
  return queryAccessBatch<BoatAccess>(database, FIND_BOAT_ACCESS, requests);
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
