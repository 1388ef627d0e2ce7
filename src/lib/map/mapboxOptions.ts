import type { MapboxOptions } from '@core/chart/mapboxTiles';

/** Returns null when the build has no Mapbox token. */
export function readMapboxOptions(): MapboxOptions | null {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!accessToken) return null;
  return {
    accessToken,
    standardStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_STANDARD_STYLE_URL,
    satelliteStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_SATELLITE_STYLE_URL,
  };
}
