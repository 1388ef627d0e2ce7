import * as fc from 'fast-check';

import { createSetup } from '../../../test/support/fixtures';
import { createAdjustmentDraft, updateDraftForm } from './anchorDraft';
import { createAnchorForm, parseAnchorForm } from './anchorForm';
import { SCOPE_PRESETS, SETUP_RANGES, setupValuesSchema } from './anchorSetup';
import { getSwingCircle } from './swingCircle';

const unitsArbitrary = fc.constantFrom('metric', 'imperial');
const scopeArbitrary = fc.constantFrom(...SCOPE_PRESETS, null);

function createLengthArbitrary(field) {
  return fc.double({ ...SETUP_RANGES[field], noNaN: true });
}

const valuesArbitrary = fc
  .record({
    depthM: createLengthArbitrary('depthM'),
    bowHeightM: createLengthArbitrary('bowHeightM'),
    scopePreset: scopeArbitrary,
    rodeM: createLengthArbitrary('rodeM'),
    boatLengthM: createLengthArbitrary('boatLengthM'),
    manualRadiusM: fc.option(createLengthArbitrary('manualRadiusM')),
    manualBufferM: fc.option(createLengthArbitrary('manualBufferM')),
    tideRiseM: fc.option(createLengthArbitrary('tideRiseM')),
    sector: fc.constantFrom(null, { fromDeg: 10, toDeg: 200 }),
    keepOut: fc.constant([]),
  })
  .map((values) => ({
    ...values,
    rodeM: values.scopePreset === null ? values.rodeM : values.depthM * values.scopePreset,
  }));

function createTypedInput(text) {
  return { text, units: 'metric' };
}

/** Applies `patches` in order to a draft with a 5 m depth, 5:1 scope and calculated radius. */
function editDraft(...patches) {
  const draft = createAdjustmentDraft(createSetup({ manualRadiusM: null }), 0);
  return patches.reduce((edited, patch) => updateDraftForm(edited, patch, 'metric'), draft);
}

test('an unedited form returns its exact values in either unit system', () => {
  const property = fc.property(valuesArbitrary, unitsArbitrary, (values, units) => {
    expect(parseAnchorForm(createAnchorForm(values), units).values).toEqual(values);
  });
  fc.assert(property, { seed: 1 });
});

test('editing one field in feet leaves the other values exact', () => {
  const property = fc.property(valuesArbitrary, (values) => {
    const form = { ...createAnchorForm(values), boatLengthM: { text: '100', units: 'imperial' } };
    expect(parseAnchorForm(form, 'imperial').values).toEqual({ ...values, boatLengthM: 30.48 });
  });
  fc.assert(property, { seed: 1 });
});

test('any text gives either storable values or an error at its field', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(SETUP_RANGES));
  const textArbitrary = fc.oneof(fc.string(), fc.stringMatching(/^-?\d{0,4}[.,]?\d{0,3}$/));
  const inputArbitrary = fc.record({ text: textArbitrary, units: unitsArbitrary });
  const property = fc.property(
    valuesArbitrary,
    fieldArbitrary,
    inputArbitrary,
    (initial, field, input) => {
      const { values, errors } = parseAnchorForm(
        { ...createAnchorForm(initial), [field]: input },
        input.units,
      );
      expect(setupValuesSchema.safeParse(values).success).toBe(errors[field] === undefined);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a field error keeps the last valid values for the chart', () => {
  const draft = editDraft({ depthM: createTypedInput('8') }, { depthM: createTypedInput('') });

  expect(draft.values.depthM).toBe(8);
});

test.each([{ isRadiusManual: true }, { isBufferManual: true }, { scopePreset: null }])(
  'enabling the override %j does not change the circle',
  (override) => {
    const depthPatch = { depthM: createTypedInput('12') };

    const { values } = editDraft(depthPatch, override);

    expect(getSwingCircle(values)).toEqual(getSwingCircle(editDraft(depthPatch).values));
  },
);

test('disabling an override clears its error', () => {
  const { form } = editDraft(
    { isRadiusManual: true, manualRadiusM: createTypedInput('999') },
    { isRadiusManual: false },
  );

  expect(parseAnchorForm(form, 'metric').errors).toEqual({});
});

test('a blank rise of tide means no tide', () => {
  const draft = editDraft(
    { tideRiseM: createTypedInput('2') },
    { tideRiseM: createTypedInput(' ') },
  );

  expect(draft.values.tideRiseM).toBeNull();
});
