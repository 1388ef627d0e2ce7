import { createDefaultSettings } from '@core/settings/settings';

import { describeDisabledAlerts, describeStorageFault } from './standingNotices';

const SETTINGS = createDefaultSettings('metric');
const ALERT_SETTINGS = Object.keys(SETTINGS).filter((name) => name.startsWith('alert'));

test('the default settings need no notice', () => {
  expect(describeDisabledAlerts(SETTINGS)).toBeNull();
});

test.each(ALERT_SETTINGS)('switching %s off gives a notice', (setting) => {
  expect(describeDisabledAlerts({ ...SETTINGS, [setting]: false })).toMatch(/^[A-Z].* is off$/);
});

test('several disabled alerts share one notice', () => {
  const settings = { ...SETTINGS, alertDrag: false, alertGps: false, alertBattery: false };
  expect(describeDisabledAlerts(settings)).toBe('Drag, GPS and battery alerts are off');
});

test('healthy storage needs no notice', () => {
  expect(describeStorageFault({ hasFailedWrites: false, unreadableKeys: [] })).toBeNull();
});

test('a failed write says that alarms still work', () => {
  expect(describeStorageFault({ hasFailedWrites: true, unreadableKeys: [] })).toContain(
    'Alarms still work',
  );
});

test('unreadable data asks for a check of anchor and settings', () => {
  expect(describeStorageFault({ hasFailedWrites: false, unreadableKeys: ['watch'] })).toContain(
    'Check your anchor and settings',
  );
});

test('a damaged session needs no notice on the chart', () => {
  const unreadableKeys = ['history/1800000000000/session-1/summary'];
  expect(describeStorageFault({ hasFailedWrites: false, unreadableKeys })).toBeNull();
});
