import { toRadians } from '../geo/geodesy';
import { BASE_WORLD_LENGTH, getMapZoom, type Point, type Viewport } from './camera';
import { MAX_TILE_ZOOM } from './mapboxTiles';

interface TileSource {
  urlTemplate: string;
  tileSize: number;
}

/** A square tile whose top left corner is at `x` and `y`. */
export interface PositionedTile extends Point {
  url: string;
  length: number;
}

/** The Web Mercator tiles that cover `viewport`, for a renderer that has no map library. */
export function listTiles(viewport: Viewport, source: TileSource): PositionedTile[] {
  const { center, width, height } = viewport;
  const worldLength = BASE_WORLD_LENGTH * 2 ** getMapZoom(viewport);
  const nearestZoom = Math.round(Math.log2(worldLength / source.tileSize));
  const zoom = Math.min(MAX_TILE_ZOOM, nearestZoom);
  const columnCount = 2 ** zoom;
  const length = worldLength / columnCount;
  const mercatorY = Math.asinh(Math.tan(toRadians(center.lat))) / (2 * Math.PI);
  const left = (0.5 + center.lon / 360) * worldLength - width / 2;
  const top = (0.5 - mercatorY) * worldLength - height / 2;

  const tiles: PositionedTile[] = [];
  for (let row = Math.floor(top / length); row * length < top + height; row++) {
    for (let column = Math.floor(left / length); column * length < left + width; column++) {
      const url = source.urlTemplate
        .replace('{z}', String(zoom))
        .replace('{x}', String((column + columnCount) % columnCount))
        .replace('{y}', String(row));
      tiles.push({ url, length, x: column * length - left, y: row * length - top });
    }
  }
  return tiles;
}
