import { OfflineManager } from '@maplibre/maplibre-react-native';

import { DAY_MS } from '@core/units/time';

import { MemoryStorage } from '../../../test/support/memoryStorage';
import { clearExpiredTiles } from './tileCache';

jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: { clearAmbientCache: jest.fn() },
}));

async function countClears(days, fetchTile) {
  const storage = new MemoryStorage();
  OfflineManager.clearAmbientCache.mockClear();
  globalThis.fetch = fetchTile;
  for (const day of days) {
    await clearExpiredTiles({ accessToken: 'pk.test' }, storage, day * DAY_MS);
  }
  return OfflineManager.clearAmbientCache.mock.calls.length;
}

test('the cache is kept for 30 days', async () => {
  expect(await countClears([0, 29], async () => ({ ok: true }))).toBe(0);
});

test('an expired cache is cleared once', async () => {
  expect(await countClears([0, 30, 31], async () => ({ ok: true }))).toBe(1);
});

test('an expired cache is kept while offline', async () => {
  expect(
    await countClears([0, 60], () => Promise.reject(new Error('Network request failed'))),
  ).toBe(0);
});

test('an expired cache is kept while Mapbox refuses the token', async () => {
  expect(await countClears([0, 60], async () => ({ ok: false }))).toBe(0);
});
