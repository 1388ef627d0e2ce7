import { createBatchedQueries } from '../../server/batchedQueries';
import { lockBoat } from '../../server/boats/boatTransaction';
import { saveLiveStatus } from '../../server/live/saveLiveStatus';
import { hashSecret } from '../../server/secrets';
import { createSkipper, joinCrew } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';
import { createStatus } from './support/wireFixtures';

const server = setUpTestServer();

async function startWatch(boatName?: string) {
  const skipper = await createSkipper(server, boatName);
  await server.backend.putLive(skipper, createStatus({ sequence: 1 }));
  return skipper;
}

function getCredentials({ boatId, token }) {
  return { boatId, tokenHash: hashSecret(token) };
}

function createWrite(call, sequence) {
  return { ...getCredentials(call), status: createStatus({ sequence }), canReplaceSession: false };
}

async function readSequence(skipper) {
  return (await server.backend.getLive(skipper)).sequence;
}

test('concurrent reads share one statement', async () => {
  const skippers = [await startWatch(), await startWatch()];
  const query = jest.fn((statement, values) => server.database.query(statement, values));

  await Promise.all(skippers.map(getCredentials).map(createBatchedQueries({ query }).readLiveRow));

  expect(query).toHaveBeenCalledTimes(1);
});

test('each read in a batch gets the access of its own token', async () => {
  const [tern, skua] = [await startWatch('Tern'), await startWatch('Skua')];
  const calls = [{ ...tern, token: 'unknown' }, skua, { ...tern, token: skua.token }, tern];
  const { readLiveRow } = createBatchedQueries(server.database);

  expect(await Promise.all(calls.map(getCredentials).map(readLiveRow))).toMatchObject([
    undefined,
    { boatName: 'Skua', isMember: true },
    { boatName: 'Tern', isMember: false },
    { boatName: 'Tern', isMember: true },
  ]);
});

test('a batch applies only the writes of each primary', async () => {
  const [tern, skua] = [await startWatch(), await startWatch()];
  const writes = [
    createWrite(await joinCrew(server, tern), 9),
    createWrite({ ...tern, token: skua.token }, 8),
    createWrite(tern, 2),
    createWrite(skua, 3),
  ];

  const rows = await Promise.all(writes.map(createBatchedQueries(server.database).writeLiveStatus));

  expect(rows.map((row) => row.isApplied)).toEqual([false, false, true, true]);
  expect([await readSequence(tern), await readSequence(skua)]).toEqual([2, 3]);
});

test.each([[[2, 3]], [[3, 2]]])('the newest of %j in one batch is stored', async (sequences) => {
  const skipper = await startWatch();
  const { database } = server;
  const context = { database, batchedQueries: createBatchedQueries(database) };

  await Promise.all(
    sequences.map((sequence) =>
      saveLiveStatus(context, getCredentials(skipper), createStatus({ sequence })),
    ),
  );

  expect(await readSequence(skipper)).toBe(3);
});

test('a locked boat does not block the other writes in its batch', async () => {
  const [tern, skua] = [await startWatch(), await startWatch()];
  const { writeLiveStatus } = createBatchedQueries(server.database);

  const rows = await lockBoat(server.database, tern.boatId, () =>
    Promise.all([createWrite(tern, 2), createWrite(skua, 2)].map(writeLiveStatus)),
  );

  expect(rows.map((row) => row.isApplied)).toEqual([false, true]);
});
