import { getTileSource } from './mapboxTiles';

const OPTIONS = { accessToken: 'pk.test' };

test('the standard view defaults to Mapbox Outdoors', () => {
  expect(getTileSource({ ...OPTIONS, standardStyleUrl: '' }, 'standard')).toEqual({
    urlTemplate:
      'https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test',
    tileSize: 512,
  });
});

test('the satellite view defaults to plain imagery', () => {
  expect(getTileSource(OPTIONS, 'satellite')).toEqual({
    urlTemplate:
      'https://api.mapbox.com/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90?access_token=pk.test',
    tileSize: 256,
  });
});

test.each([
  'mapbox://styles/sailor/ck1-a',
  ' https://api.mapbox.com/styles/v1/sailor/ck1-a?fresh=true',
])('the style URL %s selects its own tiles', (satelliteStyleUrl) => {
  const { urlTemplate } = getTileSource({ ...OPTIONS, satelliteStyleUrl }, 'satellite');
  expect(urlTemplate).toContain('/styles/v1/sailor/ck1-a/tiles/512/');
});

test('an unreadable style URL is reported and falls back to the default', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const source = getTileSource({ ...OPTIONS, standardStyleUrl: 'outdoors' }, 'standard');
  expect(source).toEqual(getTileSource(OPTIONS, 'standard'));
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('"outdoors"'));
  warn.mockRestore();
});
