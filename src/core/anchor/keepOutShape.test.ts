import { ANCHOR } from '../../../test/support/fixtures';
import { applyOffset } from '../geo/geodesy';
import { findShapeDefect } from './keepOutShape';

/** `points` lists `eastM,northM` pairs. */
function createArea(origin, points) {
  return points.split(' ').map((point) => {
    const [eastM, northM] = point.split(',').map(Number);
    return applyOffset(origin, { eastM, northM });
  });
}

describe.each([ANCHOR, { lat: -16.8, lon: 179.9999 }, { lat: 78, lon: 0 }])('at %j', (origin) => {
  test.each([
    ['a square', '0,0 20,0 20,20 0,20', null],
    ['a square with a vertex on one edge', '0,0 20,0 20,10 20,20 0,20', null],
    ['a concave polygon', '0,0 20,0 20,20 10,5 0,20', null],
    ['a jetty 2 m wide', '0,0 60,0 60,2 0,2', null],
    ['a symmetric figure of eight', '0,0 20,20 20,0 0,20', 'self_intersection'],
    ['an asymmetric figure of eight', '0,0 40,20 40,0 0,5', 'self_intersection'],
    ['collinear vertices', '0,0 10,10 30,30 20,20', 'no_area'],
    ['identical vertices', '5,5 5,5 5,5', 'no_area'],
    ['a bent sliver', '0,0 20,0 20,20 19.9,0.1', 'no_area'],
  ])('%s (%s) gives %s', (_name, points, expected) => {
    expect(findShapeDefect(createArea(origin, points))).toBe(expected);
  });
});
