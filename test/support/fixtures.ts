import type { AnchorSetup } from '@core/anchor/anchorSetup';

export const START_TIME_MS = 1_800_000_000_000;

export const ANCHOR = { lat: 50, lon: -4 };

/** A 20 m radius with the automatic 5 m buffer, so the alarm limit is 25 m. */
export function createSetup(overrides: Partial<AnchorSetup> = {}): AnchorSetup {
  return {
    anchor: ANCHOR,
    depthM: 5,
    bowHeightM: 1,
    scopePreset: 5,
    rodeM: 25,
    boatLengthM: 10,
    manualRadiusM: 20,
    manualBufferM: null,
    tideRiseM: null,
    sector: null,
    keepOut: [],
    ...overrides,
  };
}
