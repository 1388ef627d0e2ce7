import * as fc from 'fast-check';

import { createStatus, DRAG_ALARM } from '../../../test/backend/support/wireFixtures';
import { createPublicSummary, getExpiryAgeMs } from './publicSummary';

const NO_FIX = { lat: null, lon: null, accuracyM: null, distanceM: null };

test.each([
  ['a fresh status', {}, 59_999, 'armed', true],
  ['a status 60 s old', {}, 60_000, 'link_lost', false],
  ['a fix at the longest GPS interval', { fixAgeMs: 60_000 }, 15_000, 'armed', true],
  ['a fix 90 s old that the boat accepts', { fixAgeMs: 85_000 }, 5000, 'stale', false],
  ['an armed status without a fix', NO_FIX, 0, 'stale', false],
  ['a stale watch', { state: 'stale' }, 0, 'stale', false],
  ['a starting watch', { state: 'stale', isStarting: true }, 0, 'starting', false],
  ['an early warning', { alarms: [{ ...DRAG_ALARM, kind: 'drag_warning' }] }, 0, 'warning', true],
  ['a drag alarm', { state: 'alarm' }, 0, 'alarm', true],
  ['a drag alarm 60 s old', { state: 'alarm' }, 60_000, 'alarm', false],
  ['an ended watch', { state: 'ended' }, 0, 'ended', false],
  ['a watch that ended a day ago', { state: 'ended' }, 86_400_000, 'ended', false],
])('summarizes %s', (_name, overrides, ageMs, state, isPositionCurrent) => {
  const summary = createPublicSummary(createStatus(overrides), ageMs);
  expect(summary).toMatchObject({ state, isPositionCurrent });
});

test.each([
  [{}, 'Anchor dragging'],
  [{ boundary: 'sector' }, 'Outside the safe sector'],
  [{ boundary: 'keep_out' }, 'In a keep-out area'],
  [{ isCauseActive: false }, 'back inside'],
])('explains the drag alarm %j', (overrides, expectedText) => {
  const status = createStatus({ state: 'alarm', alarms: [{ ...DRAG_ALARM, ...overrides }] });
  expect(createPublicSummary(status, 0).explanation).toContain(expectedText);
});

test('says when the drag alert is switched off', () => {
  const summary = createPublicSummary(createStatus({ isDragAlertOff: true }), 0);
  expect(summary.explanation).toContain('switched the drag alarm off');
});

test('no status is armed or current from its expiry age on', () => {
  const statusArbitrary = fc.record({
    state: fc.constantFrom('idle', 'armed', 'alarm', 'stale', 'ended'),
    fixAgeMs: fc.integer({ min: 0, max: 900_000 }).map((tenthsOfMs) => tenthsOfMs / 10),
  });
  const property = fc.property(statusArbitrary, fc.nat(100_000), (overrides, excessMs) => {
    const status = createStatus(overrides);
    const summary = createPublicSummary(status, getExpiryAgeMs(status) + excessMs);
    expect(summary.state).not.toBe('armed');
    expect(summary.isPositionCurrent).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
