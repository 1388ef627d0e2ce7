import { createMapboxBaseMap } from '@lib/map/mapboxBaseMap';
import { createPhonePorts } from '@lib/phonePorts';
import type { BaseMap } from '@ports/baseMap';
import { startServices } from '@state/services';

function createBaseMap(): BaseMap | null {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!accessToken) return null;
  return createMapboxBaseMap({
    accessToken,
    standardStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_STANDARD_STYLE_URL,
    satelliteStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_SATELLITE_STYLE_URL,
  });
}

export const services = startServices({ ...createPhonePorts(), baseMap: createBaseMap() });
