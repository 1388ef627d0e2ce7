import { ANCHOR } from '../../../test/support/fixtures';
import { getDestination } from '../geo/geodesy';
import {
  appendApproachFix,
  findNearestFix,
  getAdjacentFix,
  MAX_APPROACH_FIX_COUNT,
} from './approachTrack';

const HOUR_MS = 3_600_000;

function createFix(northM, t = 0) {
  return { ...getDestination(ANCHOR, 0, northM), accuracyM: 5, t };
}

const TRACK = [createFix(0), createFix(10), createFix(20)];

test('skips a fix of a stationary boat', () => {
  expect(appendApproachFix(TRACK, createFix(21))).toBe(TRACK);
});

test('drops fixes older than three hours', () => {
  const fix = createFix(30, 4 * HOUR_MS);

  expect(appendApproachFix(TRACK, fix)).toEqual([fix]);
});

test('drops fixes more than 300 m from the boat', () => {
  const fix = createFix(315);

  expect(appendApproachFix(TRACK, fix)).toEqual([TRACK[2], fix]);
});

test('drops the oldest fix at capacity', () => {
  const fixes = Array.from({ length: MAX_APPROACH_FIX_COUNT + 1 }, (_, index) =>
    createFix((index % 2) * 10, index),
  );

  expect(fixes.reduce(appendApproachFix, [])).toEqual(fixes.slice(1));
});

test('finds the fix nearest to a position', () => {
  expect(findNearestFix(TRACK, createFix(13))).toBe(TRACK[1]);
});

test('finds no fix in an empty track', () => {
  expect(findNearestFix([], ANCHOR)).toBeNull();
});

test('steps back from the newest fix when none is selected', () => {
  expect(getAdjacentFix(TRACK, null, -1)).toBe(TRACK[1]);
});

test('does not step past the start of the track', () => {
  expect(getAdjacentFix(TRACK, TRACK[0], -1)).toBe(TRACK[0]);
});
