import { createDefaultSettings } from '../settings/settings';
import { REQUIRED_CHECKS } from './deviceChecks';
import {
  createReadinessLines,
  getChartProblems,
  getFailingLines,
  isArmingBlocked,
} from './readinessLines';

const OPTIONAL_CHECKS = [
  'locationServices',
  'notifications',
  'alarmChannel',
  'exactAlarms',
  'fullScreenAlarm',
  'batteryExemption',
  'powerSaving',
  'ringer',
  'doNotDisturb',
  'volume',
];
const ALL_CHECKS = [...REQUIRED_CHECKS, ...OPTIONAL_CHECKS];

function createLines({ results = {}, settings = {}, ...overrides } = {}) {
  return createReadinessLines({
    results: { ...Object.fromEntries(ALL_CHECKS.map((check) => [check, true])), ...results },
    settings: { ...createDefaultSettings('metric'), ...settings },
    accuracyM: 5,
    battery: { pct: 80, isCharging: true },
    ...overrides,
  });
}

function getSummaries(inputs) {
  return getFailingLines(createLines(inputs)).map((line) => line.problem.summary);
}

test('no line fails on a prepared phone', () => {
  expect(getSummaries({})).toEqual([]);
});

test.each(ALL_CHECKS)('a failing %s check fails one line, whose button resolves it', (check) => {
  const lines = getFailingLines(createLines({ results: { [check]: false } }));

  expect(lines).toMatchObject([{ problem: { action: { target: check } } }]);
});

test.each(REQUIRED_CHECKS)('a failing %s check blocks arming', (check) => {
  expect(isArmingBlocked(createLines({ results: { [check]: false } }))).toBe(true);
});

test.each(OPTIONAL_CHECKS)('a failing %s check does not block arming', (check) => {
  expect(isArmingBlocked(createLines({ results: { [check]: false } }))).toBe(false);
});

test('a check that the platform cannot read has no line', () => {
  const lines = createLines({ results: { doNotDisturb: undefined } });

  expect(lines.map((line) => line.id)).not.toContain('doNotDisturb');
});

test.each([
  [20, []],
  [21, ['GPS is poor here: ±21 m']],
  [null, ['No GPS position here']],
])('an accuracy of %s m against a 20 m threshold gives %j', (accuracyM, expected) => {
  expect(getSummaries({ accuracyM })).toEqual(expected);
});

test('an unknown battery level is not shown as a number', () => {
  expect(getSummaries({ battery: { pct: null, isCharging: false } })).toEqual(['Not on charge']);
});

test('a disabled drag alarm fails a line', () => {
  expect(getSummaries({ settings: { alertDrag: false } })).toEqual([
    'The drag alarm is switched off',
  ]);
});

test('chart problems exclude what the chart already shows', () => {
  const lines = createLines({
    accuracyM: null,
    settings: { alertGps: false },
    results: { volume: false },
  });

  expect(getChartProblems(lines, true)).toMatchObject([{ summary: 'The volume is low' }]);
});

test('an idle chart shows only problems with access to location', () => {
  const lines = createLines({
    results: { location: false, locationServices: false, volume: false },
  });

  expect(getChartProblems(lines, false)).toMatchObject([
    { summary: 'Location is not allowed' },
    { summary: 'Location is switched off' },
  ]);
});

test('jumpy GPS fails a line until Steady GPS is on', () => {
  expect(getSummaries({ isGpsJumpy: true })).toEqual(['GPS is jumpy here']);
  expect(getSummaries({ isGpsJumpy: true, settings: { steadyGps: true } })).toEqual([]);
});

test('jumpy GPS is not repeated as a standing notice on the chart', () => {
  expect(getChartProblems(createLines({ isGpsJumpy: true }), true)).toEqual([]);
});
