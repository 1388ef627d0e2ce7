import { armAndLock, startLockedWatch, startPhone } from './model/phoneModel';
import { dragAnchor, getWatchStatus, WATCHDOG_DELAY_S, WATCHDOG_TITLE } from './scenarios';

test('the watchdog rings after the process is killed', async () => {
  const phone = await startLockedWatch({ alarmVolume: 0 });

  phone.killProcess();
  await phone.advanceTime(WATCHDOG_DELAY_S);

  expect(phone.getNotificationTitles()).toContain(WATCHDOG_TITLE);
  expect(phone.isAudible()).toBe(true);
});

test('the watchdog rings while the process is frozen', async () => {
  const phone = await startLockedWatch();

  phone.freezeProcess();
  await phone.advanceTime(WATCHDOG_DELAY_S);

  expect(phone.getNotificationTitles()).toEqual([WATCHDOG_TITLE]);
  expect(phone.isAudible()).toBe(true);
});

test('the watchdog rings for a killed watch that was never saved', async () => {
  const phone = await startPhone();
  phone.storage.failsWrites = true;
  await armAndLock(phone);

  phone.killProcess({ restartsService: true });
  await phone.advanceTime(WATCHDOG_DELAY_S);

  expect(phone.isAudible()).toBe(true);
});

test('the watchdog rings for a killed watch that cannot be read back', async () => {
  const phone = await startLockedWatch();
  phone.storage.failsReads = true;

  phone.killProcess({ restartsService: true });
  await phone.advanceTime(WATCHDOG_DELAY_S);

  expect(phone.isAudible()).toBe(true);
});

test('a kill during a snooze rings within 15 s of the end of the snooze', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);
  await phone.pressNotificationButton('Silence 60 s');
  await phone.lockScreen();
  await phone.advanceTime(55);

  phone.killProcess();
  await phone.advanceTime(20);

  expect(phone.isAudible()).toBe(true);
});

test('opening the app resumes the watch and dismisses the watchdog', async () => {
  const phone = await startLockedWatch();
  phone.killProcess();
  await phone.advanceTime(WATCHDOG_DELAY_S);

  await phone.openApp();
  await phone.advanceTime(2);

  expect(getWatchStatus(phone)).toBe('armed');
  expect(phone.getNotificationTitles()).not.toContain(WATCHDOG_TITLE);
});

test('an app that recovers on screen dismisses the watchdog', async () => {
  const phone = await startLockedWatch();
  await phone.openApp();
  phone.freezeProcess();
  await phone.advanceTime(WATCHDOG_DELAY_S);
  expect(phone.getNotificationTitles()).toContain(WATCHDOG_TITLE);

  phone.state.process.isFrozen = false;
  await phone.advanceTime(1);

  expect(phone.getNotificationTitles()).not.toContain(WATCHDOG_TITLE);
});

test('Acknowledge works on a notification that a killed process left', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);
  phone.killProcess();

  await phone.pressNotificationButton('Acknowledge');

  expect(phone.services.watch.store.getState().state.alarms.drag.phase).toBe('acknowledged');
  expect(phone.isAudible()).toBe(false);
});

test('a freeze is recorded as a gap of its full length', async () => {
  const phone = await startLockedWatch();
  phone.freezeProcess();
  await phone.advanceTime(600);

  await phone.openApp();

  const { cause, startedAt, endedAt } = phone.services.watch.store.getState().state.latestGap;
  expect({ cause, durationMs: endedAt - startedAt }).toEqual({
    cause: 'app_stopped',
    durationMs: 600_000,
  });
});

test('setting the clock back neither rings nor hides a drag', async () => {
  const phone = await startLockedWatch();
  phone.changeClock(-3600);
  await phone.advanceTime(120);
  expect(phone.getNotificationTitles()).toEqual([]);

  await dragAnchor(phone);

  expect(phone.getSirenSound()).toBe('siren');
});

test('setting the clock back does not delay the watchdog', async () => {
  const phone = await startLockedWatch();
  phone.changeClock(-3600);
  await phone.advanceTime(1);

  phone.killProcess();
  await phone.advanceTime(WATCHDOG_DELAY_S);

  expect(phone.isAudible()).toBe(true);
});
