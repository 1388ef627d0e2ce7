import { createSetup } from '../support/fixtures';
import { armAndLock, startLockedWatch, startPhone } from './model/phoneModel';
import { IS_ANDROID } from './model/phoneState';
import { dragAnchor, getWatchStatus, WATCHDOG_DELAY_S } from './scenarios';

const POST_CALL = IS_ANDROID ? 'displayNotification' : 'scheduleNotificationAsync';
const SCHEDULE_CALL = IS_ANDROID ? 'createTriggerNotification' : 'scheduleNotificationAsync';
const CANCEL_CALL = IS_ANDROID ? 'cancelTriggerNotification' : 'cancelScheduledNotificationAsync';
const ALARM = {
  title: 'Anchor dragging',
  body: '',
  sound: 'siren',
  volume: 1,
  vibrate: true,
} as const;

describe.each(['hang', 'reject'] as const)('a native call with the fault "%s"', (fault) => {
  test.each(['setAudioModeAsync', 'setVolume', POST_CALL])(
    'in %s does not delay the siren',
    async (callName) => {
      const phone = await startPhone();
      const { siren, alarmNotifier } = phone.services.ports;
      phone.nativeFaults.set(callName, fault);

      void Promise.allSettled([alarmNotifier.show(ALARM, ['1']), siren.play(ALARM)]);

      expect(phone.getSirenSound()).toBe('siren');
    },
  );

  test('in posting the alarm is retried', async () => {
    const phone = await startLockedWatch();
    phone.nativeFaults.set(POST_CALL, fault);

    await dragAnchor(phone);
    await phone.advanceTime(3);

    expect(phone.getNotificationTitles()).toEqual(['Anchor dragging']);
  });

  test('in scheduling the watchdog is retried', async () => {
    const phone = await startPhone();
    phone.nativeFaults.set(SCHEDULE_CALL, fault);
    phone.services.watch.arm(createSetup());
    await phone.advanceTime(3);

    phone.freezeProcess();
    await phone.advanceTime(WATCHDOG_DELAY_S);

    expect(phone.isAudible()).toBe(true);
  });

  test('in cancelling the watchdog is retried', async () => {
    const phone = await startLockedWatch();
    await phone.openApp();
    phone.nativeFaults.set(CANCEL_CALL, fault);

    phone.services.watch.stop();
    await phone.advanceTime(3);

    expect(phone.notifications.pending.size).toBe(0);
  });

  test('in starting location is retried', async () => {
    const phone = await startPhone();
    phone.nativeFaults.set('startLocationUpdatesAsync', fault);

    phone.services.watch.arm(createSetup());
    await phone.advanceTime(4);
    expect(getWatchStatus(phone)).toBe('starting');
    await phone.advanceTime(2);

    expect(getWatchStatus(phone)).toBe('armed');
  });
});

test('a slow play does not outlive a stop', async () => {
  const phone = await startPhone();
  const { siren } = phone.services.ports;
  phone.nativeFaults.set('setAudioModeAsync', 2);

  void siren.play(ALARM);
  await siren.stop();
  await phone.advanceTime(3);

  expect(phone.getSirenSound()).toBeNull();
});

test('a slow post does not outlive a dismissal', async () => {
  const phone = await startPhone();
  const { alarmNotifier } = phone.services.ports;
  phone.nativeFaults.set(POST_CALL, 2);

  void alarmNotifier.show(ALARM, ['1']);
  await alarmNotifier.dismiss();
  await phone.advanceTime(4);

  expect(phone.getNotificationTitles()).toEqual([]);
});

test('a slow watchdog schedule does not outlive the watch', async () => {
  const phone = await startPhone();
  phone.nativeFaults.set(SCHEDULE_CALL, 2);

  phone.services.watch.arm(createSetup());
  phone.services.watch.stop();
  await phone.advanceTime(4);

  expect(phone.notifications.pending.size).toBe(0);
});

test('a slow location stop does not end the next watch', async () => {
  const phone = await startLockedWatch();
  await phone.openApp();
  phone.nativeFaults.set('stopLocationUpdatesAsync', 2);
  phone.services.watch.stop();
  await phone.advanceTime(1);

  await armAndLock(phone);
  await dragAnchor(phone);

  expect(phone.getSirenSound()).toBe('siren');
});

test('a slow preview feed is closed when it opens after the screen was locked', async () => {
  const phone = await startPhone();
  await phone.lockScreen();
  phone.nativeFaults.set('watchPositionAsync', 2);
  await phone.openApp();

  await phone.lockScreen();
  await phone.advanceTime(3);

  expect(phone.location.getFeedCount()).toBe(0);
});
