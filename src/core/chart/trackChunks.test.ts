import { ANCHOR } from '../../../test/support/fixtures';
import { ChunkCache } from './trackChunks';

const TRACK = [0, 5, 10, 15, 30, 35].map((t) => ({ ...ANCHOR, t, accuracyM: 5 }));

function createCache() {
  const listTimes = jest.fn((fixes) => fixes.map(({ t }) => t));
  return { cache: new ChunkCache(10, listTimes), listTimes };
}

test('a track is split at multiples of the chunk duration', () => {
  expect(createCache().cache.getValues(TRACK.slice(1))).toEqual([[5], [10, 15], [30, 35]]);
});

test('appending a fix recomputes only the last chunk', () => {
  const { cache, listTimes } = createCache();
  cache.getValues(TRACK.slice(0, -1));
  listTimes.mockClear();
  expect(cache.getValues(TRACK).at(-1)).toEqual([30, 35]);
  expect(listTimes).toHaveBeenCalledTimes(1);
});

test('a chunk is dropped with its last fix', () => {
  const { cache } = createCache();
  cache.getValues(TRACK);
  expect(cache.getValues(TRACK.slice(4))).toEqual([[30, 35]]);
});
