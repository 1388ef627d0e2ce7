import type { MapView } from '@core/settings/settings';
import type { BaseMap } from '@ports/baseMap';

const API_URL = 'https://api.mapbox.com';
const DEFAULT_STANDARD_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
const STYLE_URL_PATTERN =
  /^(?:mapbox:\/\/styles|https:\/\/api\.mapbox\.com\/styles\/v1)\/([\w.-]+\/[\w-]+)/;
/** Beyond this zoom MapLibre magnifies tiles, so zooming in offline needs no new ones. */
const MAX_TILE_ZOOM = 18;

const STANDARD_CREDITS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];
const IMAGERY_CREDIT = { label: '© Maxar', url: 'https://www.maxar.com/' };
const FEEDBACK_CREDIT = { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' };

export const MAPBOX_CREDITS: BaseMap['credits'] = {
  standard: [...STANDARD_CREDITS, FEEDBACK_CREDIT],
  satellite: [...STANDARD_CREDITS, IMAGERY_CREDIT, FEEDBACK_CREDIT],
};

export interface MapboxOptions {
  accessToken: string;
  /** A classic style, as `mapbox://styles/owner/id`. Empty or absent selects the default. */
  standardStyleUrl?: string;
  satelliteStyleUrl?: string;
}

/** MapLibre cannot load `mapbox://` styles, so Mapbox's Static Tiles API renders them as rasters. */
function getStyleTilePath(styleUrl: string): string {
  const stylePath = STYLE_URL_PATTERN.exec(styleUrl.trim())?.[1];
  if (!stylePath)
    throw new Error(`Expected a style URL like mapbox://styles/owner/id, got "${styleUrl}"`);
  return `styles/v1/${stylePath}/tiles/512/{z}/{x}/{y}@2x`;
}

export function getTileSource(options: MapboxOptions, view: MapView) {
  const styleUrl =
    view === 'standard'
      ? options.standardStyleUrl || DEFAULT_STANDARD_STYLE_URL
      : options.satelliteStyleUrl;
  const path = styleUrl ? getStyleTilePath(styleUrl) : 'v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90';
  return {
    urlTemplate: `${API_URL}/${path}?access_token=${encodeURIComponent(options.accessToken)}`,
    tileSize: styleUrl ? 512 : 256,
  };
}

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
