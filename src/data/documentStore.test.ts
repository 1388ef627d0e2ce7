import { setImmediate as flushPromises } from 'node:timers/promises';

import { z } from 'zod';

import { MemoryStorage } from '../../test/support/memoryStorage';
import { DocumentStore } from './documentStore';

const DEPTH = { key: 'boat/depth', schema: z.number() };
const OTHER = { key: 'other', schema: z.number() };
const HEALTHY = { hasFailedWrites: false, unreadableKeys: [] };

let storage;
let documents;
let health;

beforeEach(() => {
  storage = new MemoryStorage();
  health = HEALTHY;
  documents = new DocumentStore(
    storage,
    () => 'uuid',
    (nextHealth) => (health = nextHealth),
  );
});

const getStoredValue = (key) => JSON.parse(storage.items.get(key)).data;

test('an absent document reads as null', async () => {
  expect(await documents.read(DEPTH)).toBeNull();
});

test('a slow write does not overwrite a later one', async () => {
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await flushPromises();
    await flushPromises();
    storage.items.set(key, text);
  });

  const slowWrite = documents.write(DEPTH, 1);
  await flushPromises();
  await Promise.all([slowWrite, documents.write(DEPTH, 2)]);

  expect(getStoredValue(DEPTH.key)).toBe(2);
});

test('a document that is rewritten often exceeds the iOS inline length and reads back', async () => {
  await documents.write(DEPTH, 5, { isRewrittenOften: true });

  expect(storage.items.get(DEPTH.key).length).toBeGreaterThan(1024);
  expect(await documents.read(DEPTH)).toBe(5);
});

describe('a full store', () => {
  beforeEach(() => {
    storage.failsWrites = true;
  });

  test('is reported', async () => {
    expect(await documents.write(DEPTH, 5)).toBe(false);
    expect(health.hasFailedWrites).toBe(true);
  });

  test('still reads back the unsaved value', async () => {
    await documents.write(DEPTH, 5);

    expect(await documents.read(DEPTH)).toBe(5);
  });

  test('receives the newest value once it has space', async () => {
    await documents.write(DEPTH, 5);
    await documents.write(DEPTH, 6);
    storage.failsWrites = false;

    await documents.retryWrites();

    expect(getStoredValue(DEPTH.key)).toBe(6);
    expect(health).toEqual(HEALTHY);
  });

  test('keeps a corrupt document that it cannot quarantine', async () => {
    storage.items.set(DEPTH.key, 'corrupt');

    await documents.read(DEPTH);

    expect(storage.items.get(DEPTH.key)).toBe('corrupt');
  });
});

describe('a corrupt document', () => {
  beforeEach(() => {
    storage.items.set(DEPTH.key, 'corrupt');
  });

  test('reads as null and is reported', async () => {
    expect(await documents.read(DEPTH)).toBeNull();
    expect(health.unreadableKeys).toEqual([DEPTH.key]);
  });

  test('is moved to quarantine', async () => {
    await documents.read(DEPTH);

    expect([...storage.items]).toEqual([['quarantine/boat/depth/uuid', 'corrupt']]);
  });
});

test('a document that could not be read is quarantined before it is overwritten', async () => {
  await documents.write(DEPTH, 5);
  storage.failsReads = true;
  await documents.read(DEPTH);
  storage.failsReads = false;

  await documents.write(DEPTH, 6);

  expect(getStoredValue('quarantine/boat/depth/uuid')).toBe(5);
});

test('a successful read clears an earlier read failure', async () => {
  storage.failsReads = true;
  await documents.read(DEPTH);
  storage.failsReads = false;

  await documents.read(DEPTH);

  expect(health).toEqual(HEALTHY);
});

describe('removeByPrefix', () => {
  test('leaves other documents', async () => {
    await documents.write(DEPTH, 5);
    await documents.write(OTHER, 1);

    await documents.removeByPrefix('boat/');

    expect([...storage.items.keys()]).toEqual([OTHER.key]);
  });

  test('removes quarantined copies and their report', async () => {
    storage.items.set(DEPTH.key, 'corrupt');
    await documents.read(DEPTH);

    await documents.removeByPrefix('boat/');

    expect(storage.items.size).toBe(0);
    expect(health).toEqual(HEALTHY);
  });

  test('cancels failed writes, so a retry restores nothing', async () => {
    storage.failsWrites = true;
    await documents.write(DEPTH, 5);

    await documents.removeByPrefix('boat/');
    storage.failsWrites = false;
    await documents.retryWrites();

    expect(storage.items.size).toBe(0);
    expect(health).toEqual(HEALTHY);
  });

  test('resolves to false when the store rejects', async () => {
    storage.failsReads = true;

    expect(await documents.removeByPrefix('boat/')).toBe(false);
  });
});
