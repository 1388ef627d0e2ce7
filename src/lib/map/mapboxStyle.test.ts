import { createMapboxStyle } from './mapboxStyle';

const OPTIONS = { accessToken: 'pk.test' };

test('the background colour lies under the tiles', () => {
  expect(createMapboxStyle(OPTIONS, 'standard', '#000000').layers).toMatchObject([
    { type: 'background', paint: { 'background-color': '#000000' } },
    { type: 'raster' },
  ]);
});
