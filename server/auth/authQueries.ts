import {
  MAX_SIGN_IN_ATTEMPT_COUNT,
  SIGN_IN_CODE_LIFETIME_MS,
  type SignInRequest,
} from '@core/wire/account';
import { DEFAULT_DEVICE_NAME } from '@core/wire/member';

import { getOnlyRow, type Queryable } from '../database/database';
import { hashSecret } from '../secrets';

function hashCode(email: string, code: string): Buffer {
  return hashSecret(`${email}:${code}`);
}

/** Replaces any earlier code of `email`. */
export async function saveSignInCode(database: Queryable, email: string, code: string) {
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + $3 * interval '1 millisecond')
     ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash,
       expires_at = excluded.expires_at, attempt_count = 0, is_used = false`,
    [email, hashCode(email, code), SIGN_IN_CODE_LIFETIME_MS],
  );
}

/** Counts the attempt and marks a matching code as used, atomically. Returns whether it matched. */
export async function redeemSignInCode(database: Queryable, email: string, code: string) {
  const [row] = await database.query<{ isMatch: boolean }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
     WHERE email = $1 AND NOT is_used AND expires_at > now() AND attempt_count < $3
     RETURNING is_used AS "isMatch"`,
    [email, hashCode(email, code), MAX_SIGN_IN_ATTEMPT_COUNT],
  );
  return row?.isMatch ?? false;
}

/** Creates the user too, on the first sign-in. */
export async function insertAccountDevice(
  database: Queryable,
  { email, deviceName = DEFAULT_DEVICE_NAME }: Omit<SignInRequest, 'code'>,
  token: string,
) {
  const rows = await database.query<{ deviceId: string; userId: string }>(
    `WITH account AS (
       INSERT INTO users (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
     )
     INSERT INTO devices (user_id, token_hash, name) SELECT id, $2, $3 FROM account
     RETURNING id AS "deviceId", user_id AS "userId"`,
    [email, hashSecret(token), deviceName],
  );
  return getOnlyRow(rows);
}

export async function deleteDevice(database: Queryable, deviceId: string) {
  await database.query('DELETE FROM devices WHERE id = $1', [deviceId]);
}
