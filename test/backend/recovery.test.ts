import { connectPush } from './support/pushClient';
import { createCrewedBoat, requestCode } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';
import { createAlarmReport, DRAG_ALARM, SESSION_ID } from './support/wireFixtures';

const server = setUpTestServer();
let backend, skipper, crew;

beforeEach(async () => {
  ({ backend } = server);
  ({ skipper, crew } = await createCrewedBoat(server));
});

afterEach(() => server.testDatabase.endOutage());

async function interruptDatabase() {
  await server.testDatabase.startOutage();
  await fetch(`${server.url}/health`);
  await server.testDatabase.endOutage();
}

it.each([
  ['a restart', () => server.restart()],
  ['the loss of every database connection', interruptDatabase],
])('keeps tokens, codes, alarms and links across %s', async (_name, interrupt) => {
  const signInRequest = await requestCode(server);
  await backend.reportAlarm(skipper, createAlarmReport(1));
  const share = await backend.createShare(skipper, { sessionId: SESSION_ID });

  await interrupt();

  expect(await backend.getLive(crew)).toHaveProperty('alarms', [DRAG_ALARM]);
  expect(await backend.listShares(skipper)).toEqual([share]);
  expect(await backend.signIn({}, signInRequest)).toHaveProperty('token');
});

it('reports the state of the database in /health', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  await server.testDatabase.startOutage();
  expect((await fetch(`${server.url}/health`)).status).toBe(503);
});

it('does not reject a token because the database is down', async () => {
  await server.testDatabase.startOutage();
  await expect(backend.getLive(crew)).rejects.toMatchObject({ reason: 'server_error' });
});

it('pushes an alarm that was raised while the LISTEN connection was down', async () => {
  const push = await connectPush(server.url, crew);
  await interruptDatabase();
  await backend.reportAlarm(skipper, createAlarmReport(1));

  let message = await push.readMessage();
  while (message.live.state === 'idle') message = await push.readMessage();
  expect(message.live.alarms).toEqual([DRAG_ALARM]);
});
