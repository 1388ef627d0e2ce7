import { randomUUID } from 'node:crypto';

import { MAX_KEEP_OUT_AREA_COUNT, MAX_KEEP_OUT_VERTEX_COUNT } from '@core/anchor/anchorSetup';

import { createSetup } from '../support/fixtures';
import { connectPush } from './support/pushClient';
import { createCrewedBoat } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';
import { createAlarmReport, createStatus, DRAG_ALARM, SESSION_ID } from './support/wireFixtures';

const server = setUpTestServer();
let backend, skipper, crew, push;

beforeEach(async () => {
  ({ backend } = server);
  ({ skipper, crew } = await createCrewedBoat(server));
  push = await connectPush(server.url, crew);
});

/** Messages arrive in order, so a final alarm with its own id marks the end of what was pushed. */
async function readPushedTypes() {
  const markerId = randomUUID();
  await backend.reportAlarm(skipper, {
    ...createAlarmReport(0),
    id: markerId,
    sessionId: markerId,
    live: undefined,
  });
  const types = [];
  for (
    let message = await push.readMessage();
    message.alarm?.id !== markerId;
    message = await push.readMessage()
  ) {
    types.push(message.type);
  }
  return types;
}

it('sends the current view on connection', async () => {
  await backend.reportAlarm(skipper, createAlarmReport(1));
  const { firstMessage } = await connectPush(server.url, crew);
  expect(firstMessage).toMatchObject({ type: 'live', live: { alarms: [DRAG_ALARM] } });
});

it('pushes an alarm with a status that is larger than a NOTIFY payload', async () => {
  const area = Array(MAX_KEEP_OUT_VERTEX_COUNT).fill({ lat: -100 / 3, lon: -400 / 3 });
  const report = createAlarmReport(1);
  report.live.setup = createSetup({ keepOut: Array(MAX_KEEP_OUT_AREA_COUNT).fill(area) });
  await backend.reportAlarm(skipper, report);
  expect(await push.readMessage()).toMatchObject({
    type: 'alarm',
    alarm: { id: DRAG_ALARM.id, kind: 'drag' },
    live: report.live,
  });
});

it('pushes each ring once, however often it is reported', async () => {
  for (const ringCount of [1, 1, 2, 1, 2]) {
    await backend.reportAlarm(skipper, createAlarmReport(ringCount, { ...DRAG_ALARM, ringCount }));
  }
  expect((await readPushedTypes()).filter((type) => type === 'alarm')).toHaveLength(2);
});

it('does not push an alarm of a watch that has ended', async () => {
  await backend.endSession(skipper, SESSION_ID, {});
  await backend.reportAlarm(skipper, createAlarmReport(1));
  expect(await readPushedTypes()).toEqual([]);
});

it('does not push a mere change of position', async () => {
  await backend.putLive(skipper, createStatus({ sequence: 1 }));
  await push.readMessage();
  await backend.putLive(skipper, createStatus({ sequence: 2, distanceM: 13 }));
  expect(await readPushedTypes()).toEqual([]);
});

it('pushes the skipper’s acknowledgement from a status write', async () => {
  await backend.putLive(skipper, createAlarmReport(1).live);
  await push.readMessage();
  await backend.putLive(
    skipper,
    createAlarmReport(2, { ...DRAG_ALARM, phase: 'acknowledged' }).live,
  );
  expect(await push.readMessage()).toHaveProperty('live.alarms.0.phase', 'acknowledged');
});

it('pushes a crew acknowledgement to the primary', async () => {
  const skipperPush = await connectPush(server.url, skipper);
  await backend.putLive(skipper, createAlarmReport(1).live);
  await skipperPush.readMessage();
  await backend.acknowledgeRing(crew, { alarmId: DRAG_ALARM.id, ringCount: 1 });
  expect(await skipperPush.readMessage()).toHaveProperty(
    'live.acknowledgements.0.deviceId',
    crew.deviceId,
  );
});

it('pushes a roll call', async () => {
  const { id } = await backend.startRollCall(skipper, randomUUID());
  expect(await push.readMessage()).toHaveProperty('live.rollCall.id', id);
});

it('pushes the end of the watch', async () => {
  await backend.putLive(skipper, createStatus());
  await push.readMessage();
  await backend.endSession(skipper, SESSION_ID, {});
  expect(await push.readMessage()).toHaveProperty('live.state', 'ended');
});

it.each([
  ['removal', 'removed', () => backend.removeMember(skipper, crew.deviceId)],
  ['deletion of the boat', 'boat_deleted', () => backend.deleteBoat(skipper)],
  ['deletion of the account', 'boat_deleted', () => backend.deleteAccount(skipper)],
  ['revocation of the token', 'unauthorized', () => backend.signOut(crew)],
])('closes the socket on %s', async (_name, code, revokeAccess) => {
  await revokeAccess();
  expect(await push.readMessage()).toMatchObject({ type: 'refused', code });
  expect(await push.closeCode).toBe(1008);
});

it('closes a socket that sends more than 1 kB', async () => {
  push.socket.send('x'.repeat(1025));
  expect(await push.closeCode).toBe(1009);
});

it('closes the oldest socket of a device that opens a fourth', async () => {
  for (let index = 0; index < 3; index += 1) await connectPush(server.url, crew);
  expect(await push.closeCode).toBe(1006);
});
