import * as fc from 'fast-check';

import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { getBearingDeg, getDistanceM } from '../geo/geodesy';
import { createAdjustmentDraft } from './anchorDraft';
import { createPlacementForm, resolvePlacement } from './placement';

function resolveInput(patch, boat = ANCHOR) {
  const form = createPlacementForm(createAdjustmentDraft(createSetup(), 0));
  return resolvePlacement({ ...form, ...patch }, boat, 'metric');
}

test('40 m at 045° is accurate at any latitude and across the antimeridian', () => {
  const boatArbitrary = fc.record({
    lat: fc.integer({ min: -78, max: 78 }),
    lon: fc.constantFrom(-180, -122.5, -0.0001, 0, 15.6, 179.9999),
  });
  const property = fc.property(boatArbitrary, (boat) => {
    const distance = { text: '40', units: 'metric' };
    const { anchor } = resolveInput({ bearingText: '045', distance }, boat);
    expect(getDistanceM(boat, anchor)).toBeCloseTo(40, 1);
    expect(getBearingDeg(boat, anchor)).toBeCloseTo(45, 1);
  });
  fc.assert(property, { seed: 1 });
});

test('the distance defaults to the reach of the rode', () => {
  expect(getDistanceM(ANCHOR, resolveInput({ bearingText: '0' }).anchor)).toBeCloseTo(24.27);
});

test('a bearing is refused without a boat position', () => {
  expect(resolveInput({ bearingText: '45' }, null)).toEqual({
    anchor: null,
    errors: { method: expect.stringContaining('GPS') },
  });
});

test('coordinates in the wrong hemisphere are refused with their distance', () => {
  expect(resolveInput({ method: 'coordinates', coordinatesText: '50.0001, 4.0001' })).toEqual({
    anchor: null,
    errors: { coordinates: expect.stringContaining('308.6 NM from the boat') },
  });
});

test('coordinates are accepted without a boat position', () => {
  const { anchor } = resolveInput({ method: 'coordinates', coordinatesText: '50.1, -4.2' }, null);

  expect(anchor).toEqual({ lat: 50.1, lon: -4.2 });
});
