import { OfflineManager } from '@maplibre/maplibre-react-native';

import { getTileSource, type MapboxOptions } from '@core/chart/mapboxTiles';
import { DAY_MS } from '@core/units/time';
import type { KeyValueStore } from '@ports/storage';

const CLEARED_AT_KEY = 'map/tileCacheClearedAt';
/** Mapbox limits how long a device may keep tiles. */
const MAX_CACHE_AGE_MS = 30 * DAY_MS;

async function canFetchTiles(options: MapboxOptions): Promise<boolean> {
  const url = getTileSource(options, 'standard').urlTemplate.replace('{z}/{x}/{y}', '0/0/0');
  try {
    return (await fetch(url, { headers: { 'Cache-Control': 'no-cache' } })).ok;
  } catch {
    return false;
  }
}

/** Clears MapLibre's ambient cache once a month, but only when the tiles can be fetched again. */
export async function clearExpiredTiles(
  options: MapboxOptions,
  storage: KeyValueStore,
  nowMs: number,
): Promise<void> {
  const clearedAt = await storage.getItem(CLEARED_AT_KEY);
  if (clearedAt !== null) {
    if (nowMs - Number(clearedAt) < MAX_CACHE_AGE_MS || !(await canFetchTiles(options))) return;
    await OfflineManager.clearAmbientCache();
  }
  await storage.setItem(CLEARED_AT_KEY, String(nowMs));
}
