import { createHttpBackend } from '@data/backend/httpBackend';

import { expectRefusal } from './support/expectRefusal';
import { connectPush } from './support/pushClient';
import { createCrewedBoat, createEmail } from './support/scenarios';
import { startServerProcess } from './support/serverProcess';
import { setUpTestServer } from './support/setUpTestServer';
import { createTestDatabase } from './support/testDatabase';
import { createAlarmReport, DRAG_ALARM } from './support/wireFixtures';

const server = setUpTestServer();

it('names every missing setting and exits with code 1', async () => {
  await expect(startServerProcess({ MAIL_FROM: 'sign-in@example.com' })).rejects.toThrow(
    /Exit code 1: DATABASE_URL is not set.*\nSMTP_URL is not set.*\nPUBLIC_URL is not set/,
  );
});

it('closes its sockets and exits with code 0 on SIGTERM', async () => {
  const { crew } = await createCrewedBoat(server);
  const child = await startServerProcess(server.settings);
  const push = await connectPush(child.url, crew);
  expect(await child.stop()).toBe(0);
  expect(await push.closeCode).toBe(1001);
});

it('migrates an empty database from two processes that start together', async () => {
  const emptyDatabase = await createTestDatabase();
  const settings = { ...server.settings, DATABASE_URL: emptyDatabase.url };
  const starts = await Promise.allSettled([
    startServerProcess(settings),
    startServerProcess(settings),
  ]);
  await Promise.all(starts.map((start) => start.value?.stop()));
  await emptyDatabase.drop();
  expect(starts).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

describe('with a second process', () => {
  let child;
  beforeAll(async () => (child = await startServerProcess(server.settings)));
  afterAll(() => child?.stop());

  it('pushes an alarm to a socket on the other process', async () => {
    const { skipper, crew } = await createCrewedBoat(server);
    const push = await connectPush(child.url, crew);
    await server.backend.reportAlarm(skipper, createAlarmReport(1));
    expect(await push.readMessage()).toHaveProperty('alarm.id', DRAG_ALARM.id);
  });

  it('closes the socket of a removed member on the other process', async () => {
    const { skipper, crew } = await createCrewedBoat(server);
    const push = await connectPush(child.url, crew);
    await server.backend.removeMember(skipper, crew.deviceId);
    expect(await push.closeCode).toBe(1008);
  });

  it('shares rate limits', async () => {
    const request = { email: createEmail() };
    for (let index = 0; index < 5; index += 1) await server.backend.requestCode({}, request);
    await expectRefusal(
      createHttpBackend(child.url).requestCode({}, request),
      429,
      'too_many_attempts',
    );
  });
});
