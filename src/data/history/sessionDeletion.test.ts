import { setImmediate as flushPromises } from 'node:timers/promises';

import { MemoryStorage } from '../../../test/support/memoryStorage';
import { createRepository, recordSession } from '../../../test/support/recordedSessions';

let storage;
let repository;
let sessionId;
let otherItems;

beforeEach(async () => {
  storage = new MemoryStorage();
  repository = createRepository(storage);
  await recordSession(repository);
  otherItems = new Map(storage.items);
  sessionId = await recordSession(repository, { fixCount: 1000 });
  await repository.writeNotes(sessionId, { name: 'Cove', note: '' });
});

/** Starts a deletion whose process dies after `removedKeyCount` keys. */
async function killDuringDeletion(removedKeyCount) {
  jest.spyOn(storage, 'multiRemove').mockImplementationOnce((keys) => {
    for (const key of keys.slice(0, removedKeyCount)) storage.items.delete(key);
    return new Promise(() => {});
  });
  void repository.deleteSession(sessionId);
  await flushPromises();
  repository = createRepository(storage);
}

test('deleting removes every document of the session and no other', async () => {
  await repository.deleteSession(sessionId);

  expect(storage.items).toEqual(otherItems);
});

test('deleting works on a full store', async () => {
  storage.failsWrites = true;

  expect(await repository.deleteSession(sessionId)).toBe(true);
  expect(storage.items).toEqual(otherItems);
});

test('a deletion that the store rejects leaves the session readable', async () => {
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('multiRemove failed'));

  expect(await repository.deleteSession(sessionId)).toBe(false);
  expect((await repository.readSession(sessionId)).overview).toHaveLength(1000);
  expect(await createRepository(storage).listSessions()).toHaveLength(2);
});

test('notes saved after a deletion do not bring the session back', async () => {
  await repository.deleteSession(sessionId);

  await repository.writeNotes(sessionId, { name: 'Late', note: '' });

  expect(storage.items).toEqual(otherItems);
});

test.each([0, 1, 3, 6])('a deletion killed after %p keys completes on restart', async (count) => {
  await killDuringDeletion(count);

  await repository.resumeDeletions();

  expect(storage.items).toEqual(otherItems);
});

test('a half-deleted session is not listed', async () => {
  await killDuringDeletion(1);

  expect(await repository.listSessions()).toHaveLength(1);
});

test('a deletion that completes on restart is announced', async () => {
  await killDuringDeletion(6);
  const listener = jest.fn();
  repository.subscribeToDeletions(listener);

  await repository.resumeDeletions();

  expect(listener.mock.calls).toEqual([[sessionId]]);
});
