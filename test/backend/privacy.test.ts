import { randomUUID } from 'node:crypto';

import { dumpDatabase } from './support/dumpDatabase';
import { connectPush } from './support/pushClient';
import { createCrewedBoat, requestCode } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';
import {
  createAlarmReport,
  createSession,
  createStatus,
  DRAG_ALARM,
  SESSION_ID,
} from './support/wireFixtures';

const POSITION_PATTERN = /50\.123\d|4\.6543/;

const server = setUpTestServer();
let backend, skipper, crew, share, signInCodePattern;

beforeEach(async () => {
  ({ backend } = server);
  await server.database.query('DELETE FROM users; DELETE FROM devices; DELETE FROM sign_in_codes');
  ({ skipper, crew } = await createCrewedBoat(server));
  await connectPush(server.url, crew);
  await backend.putSession(skipper, SESSION_ID, createSession());
  await backend.reportAlarm(skipper, createAlarmReport(1));
  await backend.acknowledgeRing(crew, { alarmId: DRAG_ALARM.id, ringCount: 1 });
  await backend.startRollCall(skipper, randomUUID());
  share = await backend.createShare(skipper, { sessionId: SESSION_ID });
  const { code } = await requestCode(server, skipper.email);
  signInCodePattern = new RegExp(`(?<!"pid":)\\b${code}\\b`);
});

/** Every stored value as text, with binary columns decoded. */
async function readStoredText() {
  const rows = Object.values(await dumpDatabase(server.database)).flat();
  const values = rows.flatMap((row) => Object.values(row));
  return values
    .map((value) => (Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value)))
    .join('\n');
}

it('stores no sign-in code or device token in the clear', async () => {
  const storedText = await readStoredText();
  for (const secret of [skipper.token, crew.token, signInCodePattern]) {
    expect(storedText).not.toMatch(secret);
  }
});

it('keeps no position or alarm of a deleted session', async () => {
  await backend.endSession(skipper, SESSION_ID, {});
  await backend.deleteSession(skipper, SESSION_ID);
  const storedText = await readStoredText();
  expect(storedText).not.toMatch(POSITION_PATTERN);
  expect(storedText).not.toMatch(DRAG_ALARM.id);
});

it('keeps only anonymous crew tokens and rate counters of a deleted account', async () => {
  await backend.deleteAccount(skipper);
  const dump = await dumpDatabase(server.database);
  const usedTables = Object.keys(dump).filter((table) => dump[table].length > 0);
  expect(usedTables.sort()).toEqual(['devices', 'rate_limits']);
  expect(dump.devices).toMatchObject([{ id: crew.deviceId, name: '', boat_id: null }]);
});

it('logs no code, token, address or position, also when a statement fails', async () => {
  // PostgreSQL quotes the whole row in the details of a constraint violation.
  await server.database.query('ALTER TABLE boats ADD CHECK (live_sequence <> 77)');
  await backend.putLive(skipper, createStatus({ sequence: 77 })).catch(() => {});
  await backend.putLive(crew, createStatus()).catch(() => {});
  await fetch(`${share.url}/unknown`);

  const log = server.logLines.join('');
  expect(log).toContain('"errorCode":"23514"');
  const secrets = [skipper.token, crew.token, share.token, skipper.joinCode, skipper.email];
  for (const secret of [...secrets, signInCodePattern, POSITION_PATTERN]) {
    expect(log).not.toMatch(secret);
  }
});
