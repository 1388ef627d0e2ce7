import type { z } from 'zod';

import { convertToMetres, type UnitSystem } from '../units/length';
import { setupValuesSchema, type ScopePreset, type SetupValues } from './anchorSetup';
import { getRodeM } from './swingCircle';

/** What carries over to the next drop. Overrides, tide and zones belong to one anchorage. */
export const rememberedLengthsSchema = setupValuesSchema.pick({
  depthM: true,
  bowHeightM: true,
  boatLengthM: true,
});

export type RememberedLengths = z.infer<typeof rememberedLengthsSchema>;

/** Used until the first watch is armed. Each is a round figure in its unit system. */
export const DEFAULT_LENGTHS: Record<UnitSystem, RememberedLengths> = {
  metric: { depthM: 5, bowHeightM: 1, boatLengthM: 12 },
  imperial: {
    depthM: convertToMetres(16, 'imperial'),
    bowHeightM: convertToMetres(3, 'imperial'),
    boatLengthM: convertToMetres(40, 'imperial'),
  },
};

export function createInitialValues(
  lengths: RememberedLengths,
  scopePreset: ScopePreset,
): SetupValues {
  return {
    ...lengths,
    scopePreset,
    rodeM: getRodeM(lengths.depthM, scopePreset),
    manualRadiusM: null,
    manualBufferM: null,
    tideRiseM: null,
    sector: null,
    keepOut: [],
  };
}
