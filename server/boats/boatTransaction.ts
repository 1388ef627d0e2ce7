import { RefusalError } from '@core/wire/refusal';

import type { Database, Queryable } from '../database/database';
import { publishBoatChange } from '../push/boatChanges';

type BoatOperation<Result> = (
  transaction: Queryable,
  primaryDeviceId: string | null,
) => Promise<Result>;

/** Runs `operation` in a transaction that locks the boat first, which serializes its writes. */
export function lockBoat<Result>(
  database: Database,
  boatId: string,
  operation: BoatOperation<Result>,
) {
  return database.runTransaction(async (transaction) => {
    const [boat] = await transaction.query<{ primaryDeviceId: string | null }>(
      'SELECT primary_device_id AS "primaryDeviceId" FROM boats WHERE id = $1 FOR NO KEY UPDATE',
      [boatId],
    );
    if (!boat) throw new RefusalError('boat_deleted');
    return operation(transaction, boat.primaryDeviceId);
  });
}

/** Like `lockBoat`. On commit, each socket of the boat is reauthorized and sent the live view. */
export function changeBoat<Result>(
  database: Database,
  boatId: string,
  operation: BoatOperation<Result>,
) {
  return lockBoat(database, boatId, async (transaction, primaryDeviceId) => {
    await publishBoatChange(transaction, { boatId });
    return operation(transaction, primaryDeviceId);
  });
}
