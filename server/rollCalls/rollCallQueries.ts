import { RefusalError } from '@core/wire/refusal';
import { createRollCallReport, type RollCall } from '@core/wire/rollCall';

import type { BoatAccess } from '../access/accessQueries';
import type { Queryable } from '../database/database';
import { listMembers } from '../members/memberQueries';

export async function insertRollCall(database: Queryable, access: BoatAccess, rollCallId: string) {
  await database.query(
    `INSERT INTO roll_calls (boat_id, id, started_by_device_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [access.boatId, rollCallId, access.deviceId],
  );
}

export async function getRollCallReport(database: Queryable, boatId: string, rollCallId: string) {
  const [row] = await database.query<RollCall & { answeredDeviceIds: string[] }>(
    `SELECT id, started_by_device_id AS "startedByDeviceId", get_age_ms(started_at) AS "ageMs",
       ARRAY(SELECT device_id FROM acknowledgements WHERE boat_id = $1 AND alarm_id = $2)
         AS "answeredDeviceIds"
     FROM roll_calls WHERE boat_id = $1 AND id = $2`,
    [boatId, rollCallId],
  );
  if (!row) throw new RefusalError('not_found');
  const { answeredDeviceIds, ...rollCall } = row;
  return createRollCallReport(rollCall, await listMembers(database, boatId), answeredDeviceIds);
}
