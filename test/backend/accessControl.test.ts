import { randomUUID } from 'node:crypto';

import { dumpDatabase } from './support/dumpDatabase';
import { expectRefusal } from './support/expectRefusal';
import { connectPush } from './support/pushClient';
import { createCrewedBoat } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';
import {
  createAlarmReport,
  createSession,
  createStatus,
  DRAG_ALARM,
  SESSION_ID,
} from './support/wireFixtures';

const ROLL_CALL_ID = randomUUID();

/** The parameters of each `Backend` method after its call. */
const MEMBER_METHODS = {
  getBoat: [],
  leaveBoat: [],
  listMembers: [],
  putPresence: [{ wakeState: 'ready', batteryPct: 1 }],
  getLive: [],
  acknowledgeRing: [{ alarmId: DRAG_ALARM.id, ringCount: 1 }],
  getRollCall: [ROLL_CALL_ID],
};
const OWNER_METHODS = {
  updateBoat: [{ name: 'Renamed' }],
  deleteBoat: [],
  renewJoinCode: [],
  claimPrimary: [{}],
  followBoat: [],
  removeMember: [randomUUID()],
  putLive: [createStatus({ sequence: 99 })],
  reportAlarm: [createAlarmReport(99)],
  startRollCall: [randomUUID()],
  putSession: [SESSION_ID, createSession()],
  getSession: [SESSION_ID],
  endSession: [SESSION_ID, {}],
  deleteSession: [SESSION_ID],
};
const ACCOUNT_METHODS = {
  getAccount: [],
  deleteAccount: [],
  submitPurchase: [{ store: 'google', receipt: 'token' }],
  createBoat: [{ name: 'Renamed' }],
  createShare: [{ sessionId: SESSION_ID }],
  listShares: [],
  revokeShare: [randomUUID()],
};
const BOAT_METHODS = { ...MEMBER_METHODS, ...OWNER_METHODS };
const TOKEN_METHODS = { ...BOAT_METHODS, ...ACCOUNT_METHODS, signOut: [] };

const server = setUpTestServer();
let target, other, share;

beforeAll(async () => {
  target = await createCrewedBoat(server);
  other = await createCrewedBoat(server);
  await server.backend.reportAlarm(target.skipper, createAlarmReport(1));
  await server.backend.startRollCall(target.skipper, ROLL_CALL_ID);
  share = await server.backend.createShare(target.skipper, { sessionId: SESSION_ID });
});

async function expectAllRefused(methods, token, status) {
  const dumpBefore = await dumpDatabase(server.database);
  for (const [name, parameters] of Object.entries(methods)) {
    const call = server.backend[name]({ token, boatId: target.skipper.boatId }, ...parameters);
    const outcome = await call.catch((error) => error);
    expect({ name, status: outcome?.status }).toEqual({ name, status });
  }
  expect(await dumpDatabase(server.database)).toEqual(dumpBefore);
}

it('covers every method of the backend', () => {
  const coveredNames = [...Object.keys(TOKEN_METHODS), 'requestCode', 'signIn', 'joinBoat'];
  expect(coveredNames.sort()).toEqual(Object.keys(server.backend).sort());
});

it('refuses a missing token on every route', () => expectAllRefused(TOKEN_METHODS, '', 401));

it('refuses an unknown token on every route', () =>
  expectAllRefused(TOKEN_METHODS, 'unknown', 401));

it.each(['skipper', 'crew'])('refuses the %s of another boat on every boat route', (role) =>
  expectAllRefused(BOAT_METHODS, other[role].token, 403),
);

it('refuses crew on every route of the owner', () =>
  expectAllRefused({ ...OWNER_METHODS, ...ACCOUNT_METHODS }, target.crew.token, 403));

it.each(['skipper', 'crew'])('refuses the %s of another boat on the push socket', async (role) => {
  const push = await connectPush(server.url, { ...other[role], boatId: target.skipper.boatId });
  expect(push.firstMessage).toMatchObject({ type: 'refused', code: 'forbidden' });
});

it('does not remove a member of another boat through the caller’s own boat', async () => {
  await server.backend.removeMember(other.skipper, target.crew.deviceId);
  expect(await server.backend.listMembers(target.crew)).toHaveLength(2);
});

it('does not return or revoke the link of another boat', async () => {
  const request = { id: share.id, sessionId: randomUUID() };
  await expectRefusal(server.backend.createShare(other.skipper, request), 403, 'forbidden');
  await expectRefusal(server.backend.revokeShare(other.skipper, share.id), 403, 'forbidden');
  expect(await server.backend.listShares(other.skipper)).toEqual([]);
  expect(await server.backend.listShares(target.skipper)).toEqual([share]);
});

it('scopes session and roll call ids to their boat', async () => {
  await expectRefusal(server.backend.getRollCall(other.skipper, ROLL_CALL_ID), 404, 'not_found');
  await expectRefusal(server.backend.getSession(other.skipper, SESSION_ID), 404, 'not_found');
  await server.backend.deleteSession(other.skipper, SESSION_ID);
  expect((await server.backend.getSession(target.skipper, SESSION_ID)).alarms).toHaveLength(1);
});
