import * as fc from 'fast-check';

import { applySettingsPatch } from './applySettingsPatch';
import {
  createDefaultSettings,
  getStaleTimeoutMs,
  SETTING_RANGES,
  settingsSchema,
} from './settings';

const patchArbitrary = fc.record(
  {
    intervalS: fc.integer(SETTING_RANGES.intervalS),
    staleTimeoutS: fc.option(fc.integer(SETTING_RANGES.staleTimeoutS)),
    batteryWarnPct: fc.integer(SETTING_RANGES.batteryWarnPct),
    batteryCriticalPct: fc.integer(SETTING_RANGES.batteryCriticalPct),
  },
  { requiredKeys: [] },
);

function applyPatches(...patches) {
  return patches.reduce(applySettingsPatch, createDefaultSettings('metric'));
}

function assertAfterAnyPatches(predicate) {
  const property = fc.property(fc.array(patchArbitrary), (patches) =>
    predicate(applyPatches(...patches)),
  );
  fc.assert(property, { seed: 1 });
}

test('lowering the warning level to the critical level lowers the critical level', () => {
  expect(applyPatches({ batteryWarnPct: 10 })).toMatchObject({
    batteryWarnPct: 10,
    batteryCriticalPct: 5,
  });
});

test('raising the critical level past the warning level raises the warning level', () => {
  expect(applyPatches({ batteryCriticalPct: 30 })).toMatchObject({
    batteryWarnPct: 35,
    batteryCriticalPct: 30,
  });
});

test.each([
  [14, 30],
  [15, null],
])('an interval of %i s turns a manual timeout of 30 s into %s', (intervalS, expected) => {
  expect(applyPatches({ staleTimeoutS: 30 }, { intervalS }).staleTimeoutS).toBe(expected);
});

test('the critical level is always below the warning level', () => {
  assertAfterAnyPatches((settings) => settings.batteryCriticalPct < settings.batteryWarnPct);
});

test('the stale timeout always outlasts one missed fix', () => {
  assertAfterAnyPatches((settings) => getStaleTimeoutMs(settings) > 2000 * settings.intervalS);
});

test('adjusted settings always stay within their ranges', () => {
  assertAfterAnyPatches((settings) => settingsSchema.safeParse(settings).success);
});
