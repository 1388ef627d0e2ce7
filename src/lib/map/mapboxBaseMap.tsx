import { Camera, Map as MapLibreMap } from '@maplibre/maplibre-react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo } from 'react';

import { getMapZoom } from '@core/chart/camera';
import { MAPBOX_CREDITS, type MapboxOptions } from '@core/chart/mapboxTiles';
import { runGuarded } from '@core/runtime/runGuarded';
import type { BaseMap, TilesProps } from '@ports/baseMap';

import { createMapboxStyle } from './mapboxStyle';
import { clearExpiredTiles } from './tileCache';

/** The chart owns the gestures and draws north, scale and credits itself. */
const PASSIVE_MAP_PROPS = {
  dragPan: false,
  touchZoom: false,
  doubleTapZoom: false,
  doubleTapHoldZoom: false,
  touchRotate: false,
  touchPitch: false,
  attribution: false,
  logo: false,
  compass: false,
  scaleBar: false,
};

export function createMapboxBaseMap(options: MapboxOptions): BaseMap {
  function MapboxTiles({ viewport, view, backgroundColor }: TilesProps) {
    const { lat, lon } = viewport.center;
    const center = useMemo<[number, number]>(() => [lon, lat], [lon, lat]);
    const mapStyle = useMemo(
      () => createMapboxStyle(options, view, backgroundColor),
      [view, backgroundColor],
    );
    useEffect(() => {
      void runGuarded('clearExpiredTiles', () =>
        clearExpiredTiles(options, AsyncStorage, Date.now()),
      );
    }, []);

    // Android composites a surface view outside the view tree, where the chart's tint cannot blend.
    return (
      <MapLibreMap {...PASSIVE_MAP_PROPS} androidView="texture" mapStyle={mapStyle}>
        <Camera center={center} zoom={getMapZoom(viewport)} duration={0} />
      </MapLibreMap>
    );
  }

  return { Tiles: MapboxTiles, credits: MAPBOX_CREDITS };
}
