import { WatchDriver } from '../../../test/support/watchDriver';

function createAcknowledgedStaleWatch() {
  const watch = new WatchDriver();
  watch.advanceTime(30);
  watch.dispatch({ type: 'acknowledge' });
  return watch;
}

test.each([
  [{ intervalS: 2 }, ['stale@30', 'gps_lost@60']],
  [{ intervalS: 60 }, ['stale@180', 'gps_lost@360']],
  [{ staleTimeoutS: 45 }, ['stale@45', 'gps_lost@90']],
])('without fixes, settings %j give %j', (settings, expectedRings) => {
  const watch = new WatchDriver({ settings });
  watch.advanceTime(400);
  expect(watch.rings).toEqual(expectedRings);
});

test('rejected fixes lead to stale but not to GPS lost', () => {
  const watch = new WatchDriver();
  watch.sendFixes(100, 0, { accuracyM: 50 });
  expect(watch.rings).toEqual(['stale@30']);
});

test('switching the provider off rings GPS lost immediately', () => {
  const watch = new WatchDriver();
  watch.sendFixes(1, 0);
  watch.dispatch({ type: 'provider', isOn: false });
  expect(watch.rings).toEqual(['gps_lost@1']);
});

test('switching the provider on does not count as recovery until a fix arrives', () => {
  const watch = new WatchDriver();
  watch.sendFixes(1, 0);
  watch.dispatch({ type: 'provider', isOn: false });
  watch.dispatch({ type: 'provider', isOn: true });
  expect(watch.state.alarms.gps_lost.isCauseActive).toBe(true);
});

test('one acknowledgement covers stale and GPS lost for 10 minutes', () => {
  const watch = createAcknowledgedStaleWatch();
  watch.advanceTime(700);
  expect(watch.rings).toEqual(['stale@30', 'gps_lost@630']);
});

test('rejected fixes that are clearly outside ring again 2 minutes after the acknowledgement', () => {
  const watch = createAcknowledgedStaleWatch();
  watch.sendFixes(200, 126, { accuracyM: 50 });
  expect(watch.rings).toEqual(['stale@30', 'stale@150']);
});

test('rejected fixes within twice their accuracy of the limit do not ring early', () => {
  const watch = createAcknowledgedStaleWatch();
  watch.sendFixes(200, 124, { accuracyM: 50 });
  expect(watch.rings).toEqual(['stale@30']);
});

test('an unacknowledged alarm keeps sounding after GPS recovers', () => {
  const watch = new WatchDriver();
  watch.advanceTime(30);
  watch.sendFixes(100, 0);
  expect(watch.state.alarms.stale).toMatchObject({ phase: 'sounding', isCauseActive: false });
});

test('an outage after a recovery is a new alarm', () => {
  const watch = createAcknowledgedStaleWatch();
  watch.sendFixes(1, 0);
  watch.advanceTime(30);
  expect(watch.rings).toEqual(['stale@30', 'stale@61']);
});

test.each([
  [50, ['stale@30', 'stale@90']],
  [5, ['stale@30']],
])('after Silence, fixes of %d m accuracy give %j', (accuracyM, expectedRings) => {
  const watch = new WatchDriver();
  watch.advanceTime(30);
  watch.dispatch({ type: 'silence' });
  watch.sendFixes(70, 0, { accuracyM });
  expect(watch.rings).toEqual(expectedRings);
});

test('with the GPS alert off, the status reports stale without a ring', () => {
  const watch = new WatchDriver({ settings: { alertGps: false } });
  watch.advanceTime(100);
  expect(watch.rings).toEqual([]);
  expect(watch.getStatus()).toBe('stale');
});

test('shortening the update interval between two fixes does not ring Stale', () => {
  const watch = new WatchDriver({ settings: { intervalS: 60 } });
  watch.sendFixes(1, 10);
  watch.advanceTime(45);

  watch.dispatch({ type: 'settings', settings: { ...watch.state.settings, intervalS: 2 } });

  expect(watch.rings).toEqual([]);
});
