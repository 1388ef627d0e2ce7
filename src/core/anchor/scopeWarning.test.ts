import { createSetup } from '../../../test/support/fixtures';
import { formatScope, getHighWaterScope, getScopeWarning } from './scopeWarning';

test('high-water scope includes the rise of tide and the bow height', () => {
  expect(getHighWaterScope(createSetup({ rodeM: 25, tideRiseM: 4 }))).toBe(2.5);
});

test('a high-water scope of exactly 3:1 has no warning', () => {
  expect(getScopeWarning(createSetup({ rodeM: 30, tideRiseM: 4 }))).toBeNull();
});

test('a high-water scope below 3:1 has a warning', () => {
  expect(getScopeWarning(createSetup({ rodeM: 29.9, tideRiseM: 4 }))).toContain('below 3:1');
});

test('a rode shorter than depth plus bow height has a warning', () => {
  expect(getScopeWarning(createSetup({ rodeM: 5.5 }))).toContain('too short to reach the bottom');
});

test.each([
  [25 / 6, '4.2:1'],
  [3, '3.0:1'],
  [2.99, '2.9:1'],
])('formats a scope of %d as %s', (scope, expectedText) => {
  expect(formatScope(scope)).toBe(expectedText);
});
