import * as fc from 'fast-check';

import { downsampleTrack } from './downsampleTrack';

const MAX_FIX_COUNT = 40;

const getDistanceM = (fix) => fix.distanceM;
const getPeakM = (fixes) => Math.max(...fixes.filter((fix) => fix.isAccepted).map(getDistanceM));

const trackArbitrary = fc
  .array(
    fc.record({
      distanceM: fc.integer({ min: 0, max: 5000 }),
      accuracyM: fc.integer({ min: 1, max: 500 }),
      isAccepted: fc.boolean(),
    }),
    { minLength: 1, maxLength: 600, size: 'max' },
  )
  .map((fixes) => fixes.map((fix, index) => ({ ...fix, t: index * 10_000, lat: 0, lon: 0 })));

/** Calls `assertOverview` with seeded tracks, each downsampled in batches as storage does it. */
function assertForAllTracks(assertOverview) {
  fc.assert(
    fc.property(trackArbitrary, (fixes) => {
      let overview = [];
      for (let offset = 0; offset < fixes.length; offset += 100) {
        const joinedFixes = [...overview, ...fixes.slice(offset, offset + 100)];
        overview = downsampleTrack(joinedFixes, getDistanceM, MAX_FIX_COUNT);
      }
      assertOverview(overview, fixes);
    }),
    { seed: 1, numRuns: 100 },
  );
}

test('the overview stays within the limit', () => {
  assertForAllTracks((overview) => expect(overview.length).toBeLessThanOrEqual(MAX_FIX_COUNT));
});

test('the overview keeps the furthest accepted fix', () => {
  assertForAllTracks((overview, fixes) => expect(getPeakM(overview)).toBe(getPeakM(fixes)));
});

test('the overview keeps the least accurate fix', () => {
  const getWorstAccuracyM = (fixes) => Math.max(...fixes.map((fix) => fix.accuracyM));

  assertForAllTracks((overview, fixes) => {
    expect(getWorstAccuracyM(overview)).toBe(getWorstAccuracyM(fixes));
  });
});

test('the overview keeps both ends of the track', () => {
  assertForAllTracks((overview, fixes) => {
    expect([overview[0], overview.at(-1)]).toEqual([fixes[0], fixes.at(-1)]);
  });
});
