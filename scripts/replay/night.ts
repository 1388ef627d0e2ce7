import { z } from 'zod';

import { anchorSetupSchema } from '@core/anchor/anchorSetup';
import { watchSettingsSchema } from '@core/settings/settings';
import { DAY_MS } from '@core/units/time';

import { InputError } from './inputError';

/** The replay ticks once for each second, so a mistyped time must not run for hours. */
const MAX_DURATION_DAYS = 366;

const setupShape = anchorSetupSchema.shape;
const timedSchema = z.object({ t: z.number() });
const readingSchema = z.number().nullable().default(null);

const nightEventSchema = z.discriminatedUnion('type', [
  timedSchema.extend({
    type: z.literal('fix'),
    lat: readingSchema,
    lon: readingSchema,
    accuracyM: readingSchema,
    fixT: z.number().nullish(),
  }),
  timedSchema.extend({
    type: z.literal('battery'),
    pct: readingSchema,
    charging: z.boolean().default(false),
  }),
  timedSchema.extend({ type: z.literal('provider'), on: z.boolean() }),
  timedSchema.extend({ type: z.literal(['silence', 'acknowledge', 'restart']) }),
  timedSchema.extend({
    type: z.literal('adjust'),
    anchor: setupShape.anchor.optional(),
    rodeM: setupShape.rodeM.optional(),
    radiusM: setupShape.manualRadiusM.optional(),
  }),
]);

const nightSchema = z
  .object({
    name: z.string().default(''),
    startT: z.number(),
    endT: z.number(),
    anchor: setupShape.anchor,
    depthM: setupShape.depthM,
    bowHeightM: setupShape.bowHeightM,
    rodeM: setupShape.rodeM,
    boatLengthM: setupShape.boatLengthM,
    radiusM: setupShape.manualRadiusM.default(null),
    bufferM: setupShape.manualBufferM.default(null),
    sector: setupShape.sector.default(null),
    keepOut: setupShape.keepOut.default([]),
    settings: watchSettingsSchema.prefault({}),
    events: z.array(nightEventSchema),
  })
  .refine(({ startT, endT }) => endT >= startT && endT - startT <= MAX_DURATION_DAYS * DAY_MS, {
    error: `must be 0 to ${MAX_DURATION_DAYS} days after the start`,
    path: ['endT'],
  })
  .superRefine(({ startT, events }, context) => {
    const index = events.findIndex(
      ({ t }, eventIndex) => t < (events[eventIndex - 1]?.t ?? startT),
    );
    if (index < 0) return;
    const message = 'must not be before startT or the previous event';
    context.addIssue({ code: 'custom', path: ['events', index, 't'], message });
  });

export type Night = z.infer<typeof nightSchema>;
export type NightEvent = z.infer<typeof nightEventSchema>;

/** Throws an `InputError` that names the first invalid field. */
export function parseNight(value: unknown): Night {
  const result = nightSchema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InputError(`${issue?.path.join('.') || 'night'}: ${issue?.message}`);
}

/** Parses one line of a JSON Lines file. Errors name `lineNumber`. */
export function parseNightLine(line: string, lineNumber: number): Night {
  try {
    return parseNight(JSON.parse(line));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const hint = error instanceof InputError ? '' : 'expected one JSON object in UTF-8. ';
    throw new InputError(`Line ${lineNumber}: ${hint}${error.message}`);
  }
}
