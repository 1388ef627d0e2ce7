import { useStore } from 'zustand';

import type { BaseMap, TilesProps } from '@ports/baseMap';

import type { FakePhone } from '../phone/fakePhone';
import { createBrowserMapboxBaseMap } from './browserMapboxBaseMap';
import { CoveTiles } from './CoveTiles';

function createOnlineBaseMap(): BaseMap {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!accessToken) return { Tiles: CoveTiles, credits: { standard: [], satellite: [] } };
  return createBrowserMapboxBaseMap({
    accessToken,
    standardStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_STANDARD_STYLE_URL,
    satelliteStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_SATELLITE_STYLE_URL,
  });
}

/** Mapbox when there is a token, otherwise the made-up cove. No tiles while the phone is offline. */
export function createDevBaseMap(phone: FakePhone): BaseMap {
  const { Tiles, credits } = createOnlineBaseMap();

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
