import { getTileSource, MAX_TILE_ZOOM, type MapboxOptions } from '@core/chart/mapboxTiles';
import type { MapView } from '@core/settings/settings';

/** A local MapLibre style, which loads without a network and then shows whatever tiles are cached. */
export function createMapboxStyle(options: MapboxOptions, view: MapView, backgroundColor: string) {
  const { urlTemplate, tileSize } = getTileSource(options, view);
  return {
    version: 8 as const,
    sources: {
      [view]: { type: 'raster' as const, tiles: [urlTemplate], tileSize, maxzoom: MAX_TILE_ZOOM },
    },
    layers: [
      {
        id: 'background',
        type: 'background' as const,
        paint: { 'background-color': backgroundColor },
      },
      { id: view, type: 'raster' as const, source: view },
    ],
  };
}
