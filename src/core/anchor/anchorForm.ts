import { z } from 'zod';

import type { UnitSystem } from '../units/length';
import {
  createLengthInput,
  isBlankLengthInput,
  lengthInputSchema,
  parseLengthInput,
} from '../units/lengthInput';
import { SETUP_RANGES, setupValuesSchema, type SetupValues } from './anchorSetup';
import { getRodeM, getSwingCircle } from './swingCircle';

export const anchorFormSchema = setupValuesSchema.extend({
  depthM: lengthInputSchema,
  bowHeightM: lengthInputSchema,
  rodeM: lengthInputSchema,
  boatLengthM: lengthInputSchema,
  manualRadiusM: lengthInputSchema,
  manualBufferM: lengthInputSchema,
  tideRiseM: lengthInputSchema,
  isRadiusManual: z.boolean(),
  isBufferManual: z.boolean(),
});

export type AnchorForm = z.infer<typeof anchorFormSchema>;
export type LengthFieldName = keyof typeof SETUP_RANGES;
type AnchorFormErrors = Partial<Record<LengthFieldName, string>>;

interface ParsedAnchorForm {
  /** Null while any field has an error. */
  values: SetupValues | null;
  errors: AnchorFormErrors;
}

/** Hidden override fields hold the calculated lengths, so enabling one does not change the circle. */
export function createAnchorForm(values: SetupValues): AnchorForm {
  const { radiusM, bufferM } = getSwingCircle(values);
  return {
    depthM: createLengthInput(values.depthM),
    bowHeightM: createLengthInput(values.bowHeightM),
    rodeM: createLengthInput(values.rodeM),
    boatLengthM: createLengthInput(values.boatLengthM),
    manualRadiusM: createLengthInput(radiusM),
    manualBufferM: createLengthInput(bufferM),
    tideRiseM: createLengthInput(values.tideRiseM),
    isRadiusManual: values.manualRadiusM !== null,
    isBufferManual: values.manualBufferM !== null,
    scopePreset: values.scopePreset,
    sector: values.sector,
    keepOut: values.keepOut,
  };
}

/** Refills the hidden override fields of `form` with the lengths calculated from `values`. */
export function syncHiddenFields(form: AnchorForm, values: SetupValues): AnchorForm {
  const calculated = createAnchorForm(values);
  return {
    ...form,
    rodeM: form.scopePreset === null ? form.rodeM : calculated.rodeM,
    manualRadiusM: form.isRadiusManual ? form.manualRadiusM : calculated.manualRadiusM,
    manualBufferM: form.isBufferManual ? form.manualBufferM : calculated.manualBufferM,
  };
}

/** Validates the visible fields. `units` is used for the messages. */
export function parseAnchorForm(form: AnchorForm, units: UnitSystem): ParsedAnchorForm {
  const errors: AnchorFormErrors = {};
  function parseField(field: LengthFieldName): number {
    const result = parseLengthInput(form[field], SETUP_RANGES[field], units);
    if (result.error !== undefined) errors[field] = result.error;
    return result.value ?? NaN;
  }

  const { scopePreset, sector, keepOut } = form;
  const depthM = parseField('depthM');
  const values: SetupValues = {
    depthM,
    bowHeightM: parseField('bowHeightM'),
    scopePreset,
    rodeM: scopePreset === null ? parseField('rodeM') : getRodeM(depthM, scopePreset),
    boatLengthM: parseField('boatLengthM'),
    manualRadiusM: form.isRadiusManual ? parseField('manualRadiusM') : null,
    manualBufferM: form.isBufferManual ? parseField('manualBufferM') : null,
    tideRiseM: isBlankLengthInput(form.tideRiseM) ? null : parseField('tideRiseM'),
    sector,
    keepOut,
  };
  return { values: Object.keys(errors).length === 0 ? values : null, errors };
}
