import { appendToLiveTrack, LIVE_TRACK_WINDOW_MS, prependToLiveTrack, thinTrack } from './thinning';

const createFix = (t) => ({ t, lat: 50, lon: -4, accuracyM: 5 });
const getTimes = (fixes) => fixes.map(({ t }) => t);

test('a feed of one fix a second is thinned to one per 10 s', () => {
  const fixes = Array.from({ length: 35 }, (_, index) => createFix(index * 1000));

  expect(getTimes(thinTrack(fixes))).toEqual([0, 10_000, 20_000, 30_000]);
});

test('a 10 s feed with jitter loses no fix', () => {
  const times = [5000, 14_900, 25_100, 34_950];

  expect(getTimes(thinTrack(times.map(createFix)))).toEqual(times);
});

test('a fix that goes back in time is dropped', () => {
  expect(getTimes(thinTrack([50_000, 20_000, 60_000].map(createFix)))).toEqual([50_000, 60_000]);
});

test('the live track keeps its identity when thinning drops the fix', () => {
  const fixes = [createFix(0)];

  expect(appendToLiveTrack(fixes, createFix(9000))).toBe(fixes);
});

test('the live track drops fixes that are 24 hours old', () => {
  const fixes = appendToLiveTrack([0, 10_000].map(createFix), createFix(LIVE_TRACK_WINDOW_MS));

  expect(getTimes(fixes)).toEqual([10_000, LIVE_TRACK_WINDOW_MS]);
});

test('stored fixes that overlap the live track are not duplicated', () => {
  const fixes = prependToLiveTrack([0, 10_000].map(createFix), [10_400, 20_000].map(createFix));

  expect(getTimes(fixes)).toEqual([0, 10_000, 20_000]);
});
