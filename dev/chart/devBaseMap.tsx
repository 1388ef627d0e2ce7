import { useStore } from 'zustand';

import { readMapboxOptions } from '@lib/map/mapboxOptions';
import type { BaseMap, TilesProps } from '@ports/baseMap';

import type { FakePhone } from '../phone/fakePhone';
import { createBrowserMapboxBaseMap } from './browserMapboxBaseMap';
import { CoveTiles } from './CoveTiles';

const COVE_BASE_MAP: BaseMap = { Tiles: CoveTiles, credits: { standard: [], satellite: [] } };

/** Mapbox when there is a token, otherwise the made-up cove. No tiles while the phone is offline. */
export function createDevBaseMap(phone: FakePhone): BaseMap {
  const mapboxOptions = readMapboxOptions();
  const { Tiles, credits } = mapboxOptions
    ? createBrowserMapboxBaseMap(mapboxOptions)
    : COVE_BASE_MAP;

  function DevTiles(props: TilesProps) {
    const isOnline = useStore(phone.conditions, (conditions) => conditions.isOnline);
    return isOnline ? (
      <Tiles {...props} />
    ) : (
      <div style={{ flex: 1, background: props.backgroundColor }} />
    );
  }

  return { Tiles: DevTiles, credits };
}
