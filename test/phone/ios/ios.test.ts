import { Accuracy } from '../model/locationReceiver';
import { startLockedWatch } from '../model/phoneModel';
import { WATCHDOG_DELAY_S } from '../scenarios';

test('the location task uses the options that keep the app running', async () => {
  const phone = await startLockedWatch();

  expect(phone.location.task.options).toEqual({
    accuracy: Accuracy.BestForNavigation,
    activityType: 4,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

test('a quiet watch plays no audio', async () => {
  const phone = await startLockedWatch();

  expect(phone.audio.isPlaying()).toBe(false);
});

test('the watchdog rings ten times in five minutes', async () => {
  const phone = await startLockedWatch();

  phone.killProcess();
  await phone.advanceTime(WATCHDOG_DELAY_S + 300);

  expect(phone.getNotificationTitles()).toHaveLength(10);
});

test.each([true, false])(
  'on a muted phone the watchdog is audible only with critical alerts (%s)',
  async (allowsCriticalAlerts) => {
    const phone = await startLockedWatch({ isMuted: true, allowsCriticalAlerts });

    phone.killProcess();
    await phone.advanceTime(WATCHDOG_DELAY_S);

    expect(phone.isAudible()).toBe(allowsCriticalAlerts);
  },
);
