import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { getMapZoom } from '@core/chart/camera';
import { MAPBOX_CREDITS, type MapboxOptions } from '@core/chart/mapboxTiles';
import { createMapboxStyle } from '@lib/map/mapboxStyle';
import type { BaseMap, TilesProps } from '@ports/baseMap';

/** The phone's Mapbox style, drawn by MapLibre GL JS because the native library has no web build. */
export function createBrowserMapboxBaseMap(options: MapboxOptions): BaseMap {
  function BrowserMapboxTiles({ viewport, view, backgroundColor }: TilesProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const [map, setMap] = useState<MapLibreMap | null>(null);
    const { lat, lon } = viewport.center;
    const zoom = getMapZoom(viewport);

    useEffect(() => {
      const container = containerRef.current;
      if (!container) return;
      const mapPromise = import('maplibre-gl').then(
        (maplibre) =>
          new maplibre.Map({ container, interactive: false, attributionControl: false }),
      );
      void mapPromise.then(setMap);
      return () => void mapPromise.then((createdMap) => createdMap.remove());
    }, []);
    useLayoutEffect(() => {
      map?.jumpTo({ center: [lon, lat], zoom });
    }, [map, lat, lon, zoom]);
    useEffect(() => {
      map?.setStyle(createMapboxStyle(options, view, backgroundColor));
    }, [map, view, backgroundColor]);

    return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
  }

  return { Tiles: BrowserMapboxTiles, credits: MAPBOX_CREDITS };
}
