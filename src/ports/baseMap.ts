import type { ComponentType } from 'react';

import type { Viewport } from '@core/chart/camera';
import type { MapView } from '@core/settings/settings';

export interface TilesProps {
  viewport: Viewport;
  view: MapView;
  /** Shows wherever a tile is missing. */
  backgroundColor: string;
}

export interface MapCredit {
  label: string;
  url: string;
}

export interface BaseMap {
  /** Map tiles under the chart's shapes. It fills its parent and handles no gestures. */
  Tiles: ComponentType<TilesProps>;
  /** The links that the tile supplier requires on the chart. */
  credits: Record<MapView, MapCredit[]>;
}
