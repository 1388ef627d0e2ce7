import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { createAlarmAlerts, getActionTargetIds, getSnoozeRemainingMs } from './alarmAlerts';

const DRAG_ALARM = {
  id: 'drag-id',
  kind: 'drag',
  phase: 'sounding',
  isCauseActive: true,
  resumeAt: null,
  boundary: null,
};

function createAlerts(alarms, snapshotOverrides = {}) {
  const snapshot = {
    nowMs: 1000,
    setup: createSetup(),
    fix: { ...ANCHOR, distanceM: 31 },
    batteryPct: 19,
    alarms: alarms.map((alarm) => ({ ...DRAG_ALARM, ...alarm })),
    ...snapshotOverrides,
  };
  return createAlarmAlerts(snapshot, 'metric');
}

test('a drag alert states the distance and the limit', () => {
  expect(createAlerts([DRAG_ALARM])[0].body).toBe('31 m from the anchor. The limit is 25 m.');
});

test('the stated limit includes the margin of Steady GPS', () => {
  const [alert] = createAlerts([DRAG_ALARM], { steadyMarginM: 4 });

  expect(alert.body).toBe('31 m from the anchor. The limit is 29 m.');
});

test('a drag alert marks the distance as old during a GPS alarm', () => {
  expect(createAlerts([DRAG_ALARM, { kind: 'stale' }])[0].body).toMatch(/^Last seen 31 m/);
});

test('a keep-out alert omits the limit of the circle', () => {
  expect(createAlerts([{ boundary: 'keep_out' }])).toMatchObject([
    { title: 'In a keep-out area', body: '31 m from the anchor.' },
  ]);
});

test('a battery alert omits an unknown level', () => {
  const [alert] = createAlerts([{ kind: 'battery_low' }], { batteryPct: null });

  expect(alert.body).toBe('Plug in the phone that keeps watch.');
});

test('an acknowledged alarm has no alert', () => {
  expect(createAlerts([{ phase: 'acknowledged' }])).toEqual([]);
});

test('an action targets only the sounding alerts', () => {
  const alerts = createAlerts([{ phase: 'silenced' }, { id: 'stale-id', kind: 'stale' }]);

  expect(getActionTargetIds(alerts)).toEqual(['stale-id']);
});

test('an action targets every alert when none sounds', () => {
  expect(getActionTargetIds(createAlerts([{ phase: 'latched' }]))).toEqual(['drag-id']);
});

test('the countdown follows the snooze that ends first', () => {
  const alerts = createAlerts([
    { phase: 'silenced', resumeAt: 41_000 },
    { phase: 'silenced', resumeAt: 11_000, kind: 'stale' },
  ]);

  expect(getSnoozeRemainingMs(alerts)).toBe(10_000);
});
