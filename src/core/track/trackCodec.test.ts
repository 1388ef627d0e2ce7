import * as fc from 'fast-check';

import { getDistanceM } from '../geo/geodesy';
import { decodeTrack, encodeTrack } from './trackCodec';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const FIX = { t: 1_800_000_000_000, lat: 50, lon: -4, accuracyM: 5, isAccepted: true };

const trackArbitrary = fc.array(
  fc.record({
    t: fc.integer({ min: 0, max: 5e12 }),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.double({ min: 0.1, max: 10_000, noNaN: true }),
    isAccepted: fc.boolean(),
  }),
);

test('a round trip keeps every fix on the globe to 8 cm, 1 s and 5 cm of accuracy', () => {
  fc.assert(
    fc.property(trackArbitrary, (fixes) => {
      const decodedFixes = decodeTrack(encodeTrack(fixes));

      expect(decodedFixes).toHaveLength(fixes.length);
      decodedFixes.forEach((decodedFix, index) => {
        const fix = fixes[index];
        expect(getDistanceM(decodedFix, fix)).toBeLessThan(0.08);
        expect(decodedFix.t).toBe(fix.t - (fix.t % 1000));
        expect(Math.abs(decodedFix.accuracyM - fix.accuracyM)).toBeLessThan(0.051);
        expect(decodedFix.isAccepted).toBe(fix.isAccepted);
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a track that crosses the 180th meridian is unchanged by a round trip', () => {
  const fixes = [179.999999, -179.999999, 180].map((lon) => ({ ...FIX, lon }));

  expect(decodeTrack(encodeTrack(fixes))).toEqual(fixes);
});

test.each([
  [0.001, 0.1],
  [1e300, 1e6],
])('an accuracy of %p m is clamped to %p m', (accuracyM, expectedM) => {
  expect(decodeTrack(encodeTrack([{ ...FIX, accuracyM }]))[0].accuracyM).toBe(expectedM);
});

test('truncated text is rejected', () => {
  const text = encodeTrack([FIX, FIX, FIX]);

  for (let length = 0; length < text.length; length++) {
    expect(() => decodeTrack(text.slice(0, length))).toThrow();
  }
});

test('text with one altered character is rejected', () => {
  const text = encodeTrack([FIX, FIX, FIX]);

  // The last four characters include padding bits, which carry no data.
  for (let index = 0; index < text.length - 4; index++) {
    const replacement = text[index] === 'B' ? 'C' : 'B';
    expect(() => decodeTrack(text.slice(0, index) + replacement + text.slice(index + 1))).toThrow();
  }
});
