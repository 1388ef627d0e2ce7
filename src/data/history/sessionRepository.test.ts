import { getAnchorDistanceM } from '@core/session/sessionTimeline';
import { MAX_OVERVIEW_FIX_COUNT } from '@core/track/downsampleTrack';

import { START_TIME_MS } from '../../../test/support/fixtures';
import { MemoryStorage } from '../../../test/support/memoryStorage';
import { createRepository, recordSession } from '../../../test/support/recordedSessions';

const FIXES_PER_HOUR = 360;

let storage;
let repository;

beforeEach(() => {
  storage = new MemoryStorage();
  repository = createRepository(storage);
});

function corruptDocument(keyPart) {
  const key = [...storage.items.keys()].find((storedKey) => storedKey.includes(keyPart));
  storage.items.set(key, storage.items.get(key).slice(0, 30));
}

async function readWholeTrack(sessionId) {
  const fixes = [];
  await repository.streamTrack(sessionId, (batch) => fixes.push(...batch));
  return fixes;
}

test('sessions are listed newest first without reading a document', async () => {
  const newerId = await recordSession(repository, { startedAt: START_TIME_MS + 1e6 });
  const olderId = await recordSession(repository);
  const getItem = jest.spyOn(storage, 'getItem');

  const sessions = await createRepository(storage).listSessions();

  expect(sessions.map(({ id }) => id)).toEqual([newerId, olderId]);
  expect(getItem).not.toHaveBeenCalled();
});

test('a night takes at most 16 bytes a fix, keys included', async () => {
  const fixCount = 8 * FIXES_PER_HOUR;
  await recordSession(repository, { fixCount });

  expect([...storage.items].flat().join('').length / fixCount).toBeLessThanOrEqual(16);
});

describe('a watch of three days', () => {
  const fixCount = 72 * FIXES_PER_HOUR;
  let sessionId;

  beforeEach(async () => {
    const getDistanceM = (fixIndex) => (fixIndex === 1234 ? 24 : fixIndex % 20);
    sessionId = await recordSession(repository, { fixCount, getDistanceM });
  });

  test('has a bounded overview that keeps a peak of one fix', async () => {
    const { overview, timeline } = await repository.readSession(sessionId);

    expect(overview.length).toBeLessThanOrEqual(MAX_OVERVIEW_FIX_COUNT);
    expect(Math.max(...overview.map((fix) => getAnchorDistanceM(timeline, fix)))).toBeCloseTo(
      24,
      0,
    );
  });

  test('gives the same session from its cached overview in at most 20 reads', async () => {
    const expectedSession = await repository.readSession(sessionId);
    const getItem = jest.spyOn(storage, 'getItem');

    expect(await createRepository(storage).readSession(sessionId)).toEqual(expectedSession);
    expect(getItem.mock.calls.length).toBeLessThanOrEqual(20);
  });

  test('rebuilds a corrupt overview', async () => {
    const expectedSession = await repository.readSession(sessionId);
    corruptDocument('/overview');

    expect(await repository.readSession(sessionId)).toEqual(expectedSession);
  });

  test('does not cache an overview that lacks a chunk whose read failed', async () => {
    const firstChunkKey = [...storage.items.keys()].find((key) => key.includes('/track/'));
    const getItem = jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
      if (key === firstChunkKey) throw new Error('getItem failed');
      return storage.items.get(key) ?? null;
    });
    await repository.readSession(sessionId);
    getItem.mockRestore();

    const { overview } = await repository.readSession(sessionId);

    expect(overview[0].t).toBe(START_TIME_MS + 10_000);
  });

  test('streams every fix', async () => {
    expect(await readWholeTrack(sessionId)).toHaveLength(fixCount);
  });
});

describe('corruption', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await recordSession(repository, { fixCount: 3 * FIXES_PER_HOUR });
  });

  test('of a track chunk loses that hour only', async () => {
    corruptDocument('/track/');

    const session = await repository.readSession(sessionId);

    expect(session.overview).toHaveLength(2 * FIXES_PER_HOUR);
    expect(session.isIncomplete).toBe(true);
  });

  test('is still reported after a restart', async () => {
    corruptDocument('/track/');
    await repository.readSession(sessionId);

    expect((await createRepository(storage).readSession(sessionId)).isIncomplete).toBe(true);
  });

  test('of the summary is recovered from the log and the track', async () => {
    const { summary } = await repository.readSession(sessionId);
    corruptDocument('/summary');

    const entry = await repository.readListEntry({ id: sessionId, startedAt: START_TIME_MS });

    expect(entry.summary).toEqual({ ...summary, maxDistanceM: expect.closeTo(19, 0) });
  });

  test('of the log falls back to the setup in the summary', async () => {
    corruptDocument('/events/');

    const { timeline, summary } = await repository.readSession(sessionId);

    expect(timeline.initialSetup).toEqual(summary.setup);
  });

  test('of both summary and log leaves a session that can still be deleted', async () => {
    corruptDocument('/summary');
    corruptDocument('/events/');
    await expect(repository.readSession(sessionId)).rejects.toThrow('no readable summary');

    await repository.deleteSession(sessionId);

    expect(storage.items.size).toBe(0);
  });
});
