import * as fc from 'fast-check';

import { projectPosition } from './camera';
import { listTiles } from './tileGrid';

const SOURCE = { urlTemplate: '{z}/{x}/{y}', tileSize: 256 };

function createViewport(lat: number, lon: number, metresPerPoint = 0.25) {
  return { center: { lat, lon }, metresPerPoint, width: 400, height: 400 };
}

/** The inverse Web Mercator projection of a tile's north-west corner. */
function getTileCorner(url: string) {
  const [zoom, column, row] = url.split('/').map(Number);
  const latRad = Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom)));
  return { lat: (latRad * 180) / Math.PI, lon: (column / 2 ** zoom) * 360 - 180 };
}

const viewportArbitrary = fc
  .tuple(
    fc.double({ min: -78, max: 78, noNaN: true }),
    fc.double({ min: -180, max: 180, noNaN: true }),
    fc.double({ min: 0.05, max: 3, noNaN: true }),
  )
  .map((values) => createViewport(...values));

test('four tiles meet at latitude 0 and longitude 0', () => {
  expect(listTiles(createViewport(0, 0), SOURCE).map(({ url }) => url)).toEqual([
    '18/131071/131071',
    '18/131072/131071',
    '18/131071/131072',
    '18/131072/131072',
  ]);
});

test('columns wrap at the 180th meridian', () => {
  const columns = listTiles(createViewport(-17, 180), SOURCE).map(({ url }) => url.split('/')[1]);
  expect(new Set(columns)).toEqual(new Set(['262143', '0']));
});

test('each tile lies within a point of where the chart projects its corner', () => {
  const property = fc.property(viewportArbitrary, (viewport) => {
    for (const tile of listTiles(viewport, SOURCE)) {
      const { x, y } = projectPosition(viewport, getTileCorner(tile.url));
      expect(Math.hypot(tile.x - x, tile.y - y)).toBeLessThan(1);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('the tiles cover the viewport', () => {
  const property = fc.property(viewportArbitrary, (viewport) => {
    const tiles = listTiles(viewport, SOURCE);
    const lastTile = tiles.at(-1);
    expect(Math.max(tiles[0].x, tiles[0].y)).toBeLessThanOrEqual(0);
    expect(Math.min(lastTile.x, lastTile.y) + lastTile.length).toBeGreaterThanOrEqual(400);
  });
  fc.assert(property, { seed: 1 });
});
