import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { getDestination } from '../geo/geodesy';
import { createAdjustmentDraft, updateDraftForm } from './anchorDraft';
import { validateDraft } from './validateDraft';

const BOAT = getDestination(ANCHOR, 0, 20);

function createDraft(overrides = {}) {
  return createAdjustmentDraft(createSetup(overrides), 0);
}

test('returns the setup when the boat is inside it', () => {
  expect(validateDraft(createDraft(), BOAT, 'metric')).toEqual({ value: createSetup() });
});

test('refuses a circle that excludes the boat, stating both distances', () => {
  const { error } = validateDraft(createDraft({ manualRadiusM: 10 }), BOAT, 'metric');

  expect(error).toContain('the boat is 20 m from the pin and the limit is 15 m');
});

test('refuses a sector that excludes the boat', () => {
  const draft = createDraft({ sector: { fromDeg: 90, toDeg: 270 } });

  expect(validateDraft(draft, BOAT, 'metric').error).toContain('outside the safe sector');
});

test('refuses a keep-out area that contains the boat', () => {
  const area = [0, 120, 240].map((bearingDeg) => getDestination(BOAT, bearingDeg, 8));

  const { error } = validateDraft(createDraft({ keepOut: [area] }), BOAT, 'metric');

  expect(error).toContain('inside a keep-out area');
});

test('refuses a draft without an anchor position', () => {
  const { error } = validateDraft({ ...createDraft(), anchor: null }, null, 'metric');

  expect(error).toContain('no position');
});

test('names each invalid field', () => {
  const blankInput = { text: '', units: 'metric' };
  const draft = updateDraftForm(
    createDraft(),
    { depthM: blankInput, boatLengthM: blankInput },
    'metric',
  );

  expect(validateDraft(draft, BOAT, 'metric').error).toBe('Check the depth and the boat length.');
});
