import { createSetup, START_TIME_MS } from '../../../test/support/fixtures';
import { MemoryStorage } from '../../../test/support/memoryStorage';
import { createRepository, recordSession } from '../../../test/support/recordedSessions';
import { startTestApp } from '../../../test/support/testApp';

const SESSION_COUNT = 30;
const PAGE_SIZE = 12;

let storage;
let sessionIds;

beforeEach(async () => {
  storage = new MemoryStorage();
  sessionIds = [];
  const repository = createRepository(storage);
  for (let dayCount = 1; dayCount <= SESSION_COUNT; dayCount++) {
    const startedAt = START_TIME_MS - dayCount * 86_400_000;
    sessionIds.push(await recordSession(repository, { startedAt }));
  }
});

async function openHistory() {
  const app = await startTestApp({ storage });
  await app.services.sessionList.loadFirstPage();
  return app;
}

const getList = (app) => app.services.sessionList.store.getState();
const getListedIds = (app) => getList(app).entries.map(({ id }) => id);

test('opening History reads the summaries of one page only', async () => {
  const getItem = jest.spyOn(storage, 'getItem');

  await openHistory();

  expect(getItem.mock.calls.filter(([key]) => key.endsWith('/summary'))).toHaveLength(PAGE_SIZE);
});

test('further pages complete the list in order', async () => {
  const app = await openHistory();

  while (getList(app).hasNextPage) await app.services.sessionList.loadNextPage();

  expect(getListedIds(app)).toEqual(sessionIds);
});

test('a newly armed watch appears at the top', async () => {
  const app = await openHistory();

  app.services.watch.arm(createSetup());
  await app.advanceTime(1);

  expect(getListedIds(app)[0]).toBe(app.services.watch.store.getState().state.sessionId);
});

test('a deleted session leaves the list', async () => {
  const app = await openHistory();

  await app.services.history.deleteSession(sessionIds[0]);
  await app.advanceTime(1);

  expect(getListedIds(app)).toEqual(sessionIds.slice(1, PAGE_SIZE + 1));
});

test('a list that failed to load can be loaded again', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  storage.failsReads = true;
  const app = await openHistory();
  expect(getList(app).status).toBe('failed');

  storage.failsReads = false;
  await app.services.sessionList.loadFirstPage();

  expect(getListedIds(app)).toEqual(sessionIds.slice(0, PAGE_SIZE));
});
