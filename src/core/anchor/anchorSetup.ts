import { z } from 'zod';

import { positionSchema } from '../geo/position';

/** Inclusive bounds of each length in a setup, shared by forms, storage and the server. */
export const SETUP_RANGES = {
  depthM: { min: 0.1, max: 150 },
  bowHeightM: { min: 0, max: 15 },
  rodeM: { min: 0.1, max: 1050 },
  boatLengthM: { min: 1, max: 150 },
  manualRadiusM: { min: 1, max: 500 },
  manualBufferM: { min: 0, max: 200 },
  tideRiseM: { min: 0, max: 20 },
} as const;

export const SCOPE_PRESETS = [3, 5, 7] as const;
export const MAX_KEEP_OUT_AREA_COUNT = 8;
export const MIN_KEEP_OUT_VERTEX_COUNT = 3;
export const MAX_KEEP_OUT_VERTEX_COUNT = 24;

function createLengthSchema(field: keyof typeof SETUP_RANGES) {
  return z.number().min(SETUP_RANGES[field].min).max(SETUP_RANGES[field].max);
}

export const scopePresetSchema = z.literal(SCOPE_PRESETS);

/** The safe arc as seen from the anchor: clockwise from `fromDeg` to `toDeg`, in degrees true. */
export const sectorSchema = z.object({
  fromDeg: z.number().min(0).max(360),
  toDeg: z.number().min(0).max(360),
});

/** Polygon vertices. The last vertex connects to the first. */
export const keepOutAreaSchema = z
  .array(positionSchema)
  .min(MIN_KEEP_OUT_VERTEX_COUNT)
  .max(MAX_KEEP_OUT_VERTEX_COUNT);

export const anchorSetupSchema = z.object({
  anchor: positionSchema,
  depthM: createLengthSchema('depthM'),
  bowHeightM: createLengthSchema('bowHeightM'),
  /** The preset that `rodeM` was derived from, or null for a custom rode length. */
  scopePreset: scopePresetSchema.nullable(),
  rodeM: createLengthSchema('rodeM'),
  boatLengthM: createLengthSchema('boatLengthM'),
  manualRadiusM: createLengthSchema('manualRadiusM').nullable(),
  manualBufferM: createLengthSchema('manualBufferM').nullable(),
  tideRiseM: createLengthSchema('tideRiseM').nullable(),
  sector: sectorSchema.nullable(),
  keepOut: z.array(keepOutAreaSchema).max(MAX_KEEP_OUT_AREA_COUNT),
});

export type ScopePreset = z.infer<typeof scopePresetSchema>;
export type Sector = z.infer<typeof sectorSchema>;
export type KeepOutArea = z.infer<typeof keepOutAreaSchema>;

/** Everything the user enters about an anchorage. Radius, buffer and limit are derived from it. */
export type AnchorSetup = z.infer<typeof anchorSetupSchema>;

/** A setup without its position, which is unknown after a drop without a GPS fix. */
export const setupValuesSchema = anchorSetupSchema.omit({ anchor: true });

export type SetupValues = z.infer<typeof setupValuesSchema>;
