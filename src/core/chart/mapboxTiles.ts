import type { MapView } from '../settings/settings';

export const MAPBOX_API_URL = 'https://api.mapbox.com';
/** Satellite imagery is a tileset and needs no style. */
const DEFAULT_STYLE_IDS = { standard: 'mapbox/outdoors-v12', satellite: null };
const STYLE_URL_PATTERN =
  /^(?:mapbox:\/\/styles|https:\/\/api\.mapbox\.com\/styles\/v1)\/([\w.-]+\/[\w-]+)/;
/** Beyond this zoom tiles are magnified, so zooming in offline needs no new ones. */
export const MAX_TILE_ZOOM = 18;

const STANDARD_CREDITS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];
const IMAGERY_CREDIT = { label: '© Maxar', url: 'https://www.maxar.com/' };
const FEEDBACK_CREDIT = { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' };

export const MAPBOX_CREDITS = {
  standard: [...STANDARD_CREDITS, FEEDBACK_CREDIT],
  satellite: [...STANDARD_CREDITS, IMAGERY_CREDIT, FEEDBACK_CREDIT],
};

export interface MapboxOptions {
  accessToken: string;
  /** A classic style, as `mapbox://styles/owner/id`. Empty or absent selects the default. */
  standardStyleUrl?: string;
  satelliteStyleUrl?: string;
}

/** Returns `owner/id`. A mistyped build setting must not crash the chart, so it only warns. */
function parseStyleId(styleUrl: string | undefined): string | undefined {
  if (!styleUrl) return undefined;
  const styleId = STYLE_URL_PATTERN.exec(styleUrl.trim())?.[1];
  if (!styleId) console.warn(`Expected a URL like mapbox://styles/owner/id, got "${styleUrl}"`);
  return styleId;
}

/** MapLibre cannot load `mapbox://` styles, so Mapbox's Static Tiles API renders them as rasters. */
export function getTileSource(options: MapboxOptions, view: MapView) {
  const styleId = parseStyleId(options[`${view}StyleUrl`]) ?? DEFAULT_STYLE_IDS[view];
  const path = styleId
    ? `styles/v1/${styleId}/tiles/512/{z}/{x}/{y}@2x`
    : 'v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90';
  return {
    urlTemplate: `${MAPBOX_API_URL}/${path}?access_token=${encodeURIComponent(options.accessToken)}`,
    tileSize: styleId ? 512 : 256,
  };
}
