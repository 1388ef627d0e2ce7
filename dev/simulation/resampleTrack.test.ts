import { getDestination } from '@core/geo/geodesy';

import { resampleTrack } from './resampleTrack';

test('a sparse track is interpolated to one offset per second', () => {
  const anchor = { lat: 37.5, lon: -122.5 };
  const fixes = [
    { t: 0, ...getDestination(anchor, 0, 10), accuracyM: 5 },
    { t: 4000, ...getDestination(anchor, 0, 18), accuracyM: 5 },
  ];
  const northingsM = [...resampleTrack(fixes, anchor)].map(({ northM }) => Math.round(northM));
  expect(northingsM).toEqual([10, 12, 14, 16, 18]);
});
