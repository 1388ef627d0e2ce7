import { z } from 'zod';

import { positionSchema, type Position } from '../geo/position';
import type { UnitSystem } from '../units/length';
import type { Fix } from '../watch/fix';
import {
  anchorFormSchema,
  createAnchorForm,
  parseAnchorForm,
  syncHiddenFields,
  type AnchorForm,
} from './anchorForm';
import { setupValuesSchema, type AnchorSetup, type SetupValues } from './anchorSetup';
import type { Zones } from './zoneEdit';

const UNARMED_REMINDER_DELAY_MS = 5 * 60_000;
/** A boat at one knot moves 5 m in this time. */
const MAX_DROP_FIX_AGE_MS = 10_000;

export const anchorDraftSchema = z.object({
  /** `drop` precedes a watch. `adjustment` is an unconfirmed change to the running watch. */
  kind: z.enum(['drop', 'adjustment']),
  /** Epoch milliseconds. */
  createdAt: z.number(),
  /** Null after a drop without a GPS fix. */
  anchor: positionSchema.nullable(),
  /** The fix that positioned the anchor, timed against the drop. Null once the user has moved it. */
  sourceFix: z
    .object({ accuracyM: z.number(), timing: z.enum(['early', 'current', 'late']) })
    .nullable(),
  form: anchorFormSchema,
  /** The last valid content of `form`, which the chart draws while a field has an error. */
  values: setupValuesSchema,
  isEdited: z.boolean(),
});

/** A setup that is being edited. It has no effect on the watch until it is confirmed. */
export type AnchorDraft = z.infer<typeof anchorDraftSchema>;

export function createDropDraft(
  values: SetupValues,
  fix: (Fix & { ageMs: number }) | null,
  nowMs: number,
): AnchorDraft {
  return {
    kind: 'drop',
    createdAt: nowMs,
    anchor: fix && { lat: fix.lat, lon: fix.lon },
    sourceFix: fix && {
      accuracyM: fix.accuracyM,
      timing: fix.ageMs > MAX_DROP_FIX_AGE_MS ? 'early' : 'current',
    },
    form: createAnchorForm(values),
    values,
    isEdited: false,
  };
}

export function createAdjustmentDraft(setup: AnchorSetup, nowMs: number): AnchorDraft {
  const { anchor, ...values } = setup;
  return { ...createDropDraft(values, null, nowMs), kind: 'adjustment', anchor };
}

/** Positions a drop that had no fix at the first fix that arrives. */
export function applyLateFix(draft: AnchorDraft, { lat, lon, accuracyM }: Fix): AnchorDraft {
  return { ...draft, anchor: { lat, lon }, sourceFix: { accuracyM, timing: 'late' } };
}

export function moveDraftAnchor(draft: AnchorDraft, { lat, lon }: Position): AnchorDraft {
  return { ...draft, anchor: { lat, lon }, sourceFix: null, isEdited: true };
}

export function updateDraftForm(
  draft: AnchorDraft,
  patch: Partial<AnchorForm>,
  units: UnitSystem,
): AnchorDraft {
  const form = { ...draft.form, ...patch };
  const values = parseAnchorForm(form, units).values ?? draft.values;
  return { ...draft, form: syncHiddenFields(form, values), values, isEdited: true };
}

/** Unlike `updateDraftForm`, this updates `values` even while a length field has an error. */
export function updateDraftZones(draft: AnchorDraft, zones: Partial<Zones>): AnchorDraft {
  return {
    ...draft,
    form: { ...draft.form, ...zones },
    values: { ...draft.values, ...zones },
    isEdited: true,
  };
}

/** The last valid values at the draft's position. Null while it has no position. */
export function getDraftSetup({ anchor, values }: AnchorDraft): AnchorSetup | null {
  return anchor && { ...values, anchor };
}

/** Time until a drop counts as left unarmed. Zero once it does. */
export function getReminderDelayMs({ createdAt }: AnchorDraft, nowMs: number): number {
  const elapsedMs = Math.max(0, nowMs - createdAt);
  return Math.max(0, UNARMED_REMINDER_DELAY_MS - elapsedMs);
}
