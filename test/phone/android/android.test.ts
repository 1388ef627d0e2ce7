import { startLockedWatch, startPhone } from '../model/phoneModel';
import { dragAnchor, getWatchStatus, WATCHDOG_DELAY_S, WATCHDOG_TITLE } from '../scenarios';

test('the watch runs in a foreground service that outlives the activity', async () => {
  const phone = await startLockedWatch();

  expect(phone.location.task.options.foregroundService).toMatchObject({
    notificationTitle: 'Anchor watch is on',
    killServiceOnDestroy: false,
  });
});

test('a drag sounds on time while the job scheduler holds task fixes back', async () => {
  const phone = await startLockedWatch();
  phone.conditions.taskDelayS = 120;
  await phone.advanceTime(300);
  expect(phone.getNotificationTitles()).toEqual([]);

  await dragAnchor(phone);

  expect(phone.getSirenSound()).toBe('siren');
});

test('Stale sounds on time after the tick player was paused', async () => {
  const phone = await startLockedWatch();
  phone.conditions.hasGpsSignal = false;

  phone.audio.pausePlayers();
  await phone.advanceTime(30);

  expect(phone.getNotificationTitles()).toEqual(['GPS is stale']);
});

test('a start without a screen resumes the watch without waking anyone', async () => {
  const phone = await startLockedWatch();

  phone.killProcess({ restartsService: true });
  await phone.advanceTime(300);

  expect(getWatchStatus(phone)).toBe('armed');
  expect(phone.getNotificationTitles()).toEqual([]);
});

test('a runtime that started without a screen survives the end of fixes', async () => {
  const phone = await startLockedWatch();
  phone.killProcess({ restartsService: true });
  await phone.advanceTime(10);

  phone.conditions.hasGpsSignal = false;
  await phone.advanceTime(30);

  expect(phone.getSirenSound()).toBe('sonar');
});

test('a watch resumes once its stored state becomes readable', async () => {
  const phone = await startLockedWatch();
  phone.storage.failsReads = true;
  phone.killProcess({ restartsService: true });
  await phone.advanceTime(10);

  phone.storage.failsReads = false;
  await phone.advanceTime(6);

  expect(getWatchStatus(phone)).toBe('armed');
});

test('a watch that resumes without its foreground service keeps ringing', async () => {
  const phone = await startLockedWatch();

  phone.killProcess();
  await phone.advanceTime(WATCHDOG_DELAY_S + 600);

  expect(phone.getNotificationTitles()).toContain(WATCHDOG_TITLE);
  expect(phone.isAudible()).toBe(true);
});

test('a crash loop with failing writes and a clock set back cannot postpone every alarm', async () => {
  const phone = await startLockedWatch();
  phone.storage.failsWrites = true;
  phone.conditions.accuracyM = 80;
  phone.changeClock(-3600);

  for (let crashCount = 0; crashCount < 10; crashCount++) {
    await phone.advanceTime(8);
    phone.killProcess({ restartsService: true });
  }

  expect(phone.isAudible()).toBe(true);
});

test('a volume that was lowered during the watch is raised for the alarm', async () => {
  const phone = await startLockedWatch();
  Object.assign(phone.conditions, { mediaVolume: 0, alarmVolume: 0 });

  await dragAnchor(phone);

  expect(phone.conditions).toMatchObject({ mediaVolume: 1, alarmVolume: 1 });
});

test('the notification sounds again after the shade was opened', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);

  phone.notifications.stopSound();
  await phone.advanceTime(10);

  expect(phone.notifications.isAudible()).toBe(true);
});

test('notification text is escaped, because it is rendered as HTML', async () => {
  const phone = await startPhone();
  const alarm = {
    title: 'Salt & <Sea>',
    body: '',
    sound: 'siren',
    volume: 1,
    vibrate: true,
  } as const;

  await phone.services.ports.alarmNotifier.show(alarm, ['1']);

  expect(phone.getNotificationTitles()).toEqual(['Salt &amp; &lt;Sea&gt;']);
});

test.each([
  [
    'exactAlarms',
    { allowsExactAlarms: false },
    'REQUEST_SCHEDULE_EXACT_ALARM package:app.ridinglight',
  ],
  [
    'batteryExemption',
    { isBatteryExempt: false },
    'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS package:app.ridinglight',
  ],
  ['ringer', { isMuted: true }, 'SOUND_SETTINGS'],
  ['doNotDisturb', { isDoNotDisturbOn: true }, 'ZEN_MODE_SETTINGS'],
])(
  'the %s check fails for %j and leads to its settings page',
  async (check, conditions, expectedPage) => {
    const phone = await startPhone(conditions);
    const { deviceChecks } = phone.services.ports;

    await deviceChecks.resolveCheck(check);

    expect(await deviceChecks.readResults()).toMatchObject({ [check]: false });
    expect(phone.state.openedSettingsPages).toEqual([expectedPage]);
  },
);

test('the app’s settings page opens when the phone lacks the specific one', async () => {
  const phone = await startPhone();
  phone.nativeFaults.set('startActivityAsync', 'reject');

  await phone.services.ports.deviceChecks.resolveCheck('doNotDisturb');

  expect(phone.state.openedSettingsPages).toEqual(['app']);
});

test('the alarmChannel check fails once the user has muted the channel', async () => {
  const phone = await startLockedWatch();

  phone.notifications.channels.get('alarm-v1-siren-vibrate').sound = null;

  expect(await phone.services.ports.deviceChecks.readResults()).toMatchObject({
    alarmChannel: false,
  });
});
