import { armAndLock, startLockedWatch, startPhone } from './model/phoneModel';
import { dragAnchor } from './scenarios';

test('check 7: a drag on a locked phone sounds, vibrates and shows on the lock screen', async () => {
  const phone = await startLockedWatch();

  await dragAnchor(phone);

  expect(phone.getSirenSound()).toBe('siren');
  expect(phone.state.process.isVibrating).toBe(true);
  expect(phone.getNotificationTitles()).toEqual(['Anchor dragging']);
  expect(phone.notifications.isAudible()).toBe(true);
  expect(phone.warnings).toEqual([]);
});

test('check 7: a drag sounds after an hour without movement', async () => {
  const phone = await startLockedWatch();
  await phone.advanceTime(3600);
  expect(phone.getNotificationTitles()).toEqual([]);

  await dragAnchor(phone);

  expect(phone.getSirenSound()).toBe('siren');
});

test('check 7: a drag sounds on a phone that was muted with its volume at zero', async () => {
  const phone = await startLockedWatch({ isMuted: true, mediaVolume: 0, alarmVolume: 0 });

  await dragAnchor(phone);

  expect(phone.getSirenSound()).toBe('siren');
});

test('check 6: Stale sounds on a locked phone when fixes stop for the stale timeout', async () => {
  const phone = await startLockedWatch();
  phone.conditions.hasGpsSignal = false;

  await phone.advanceTime(28);
  expect(phone.isAudible()).toBe(false);
  await phone.advanceTime(2);

  expect(phone.getSirenSound()).toBe('sonar');
  expect(phone.getNotificationTitles()).toEqual(['GPS is stale']);
});

test('check 6: cached fixes do not postpone Stale', async () => {
  const phone = await startLockedWatch();
  phone.conditions.hasGpsSignal = false;

  await phone.advanceTime(20);
  phone.location.deliverCachedFix({ distanceM: 10, ageS: 600 });
  await phone.advanceTime(10);

  expect(phone.getNotificationTitles()).toEqual(['GPS is stale']);
});

test('check 8: a locked phone alerts once at 19% and not again at 18%', async () => {
  const phone = await startLockedWatch();
  phone.conditions.batteryPct = 19;
  await phone.advanceTime(35);
  expect(phone.getNotificationTitles()).toEqual(['Battery low']);
  expect(phone.getSirenSound()).toBe('descent');

  await phone.pressNotificationButton('Acknowledge');
  await phone.lockScreen();
  phone.conditions.batteryPct = 18;
  await phone.advanceTime(120);

  expect(phone.getNotificationTitles()).toEqual([]);
  expect(phone.isAudible()).toBe(false);
});

test('snooze: a silenced drag alarm returns after 60 s on a locked phone', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);

  await phone.pressNotificationButton('Silence 60 s');
  await phone.lockScreen();
  await phone.advanceTime(59);
  expect(phone.isAudible()).toBe(false);
  await phone.advanceTime(1);

  expect(phone.getSirenSound()).toBe('siren');
});

test('a cached fix from another anchorage raises no alarm', async () => {
  const phone = await startLockedWatch();

  phone.location.deliverCachedFix({ distanceM: 800, ageS: 600 });
  await phone.advanceTime(1);

  expect(phone.isAudible()).toBe(false);
});

test('switching location off sounds GPS lost', async () => {
  const phone = await startLockedWatch();

  phone.conditions.isLocationOn = false;
  await phone.advanceTime(6);

  expect(phone.getNotificationTitles()).toEqual(['GPS lost']);
});

test('an unknown battery level raises no alarm', async () => {
  const phone = await startLockedWatch({ batteryPct: null });

  await phone.advanceTime(60);

  expect(phone.isAudible()).toBe(false);
});

test('the siren resumes after earbuds are pulled out', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);

  phone.audio.pausePlayers();
  await phone.advanceTime(1);

  expect(phone.getSirenSound()).toBe('siren');
});

test('the siren resumes after a call', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);
  phone.conditions.isInCall = true;
  phone.audio.pausePlayers();
  await phone.advanceTime(30);

  phone.conditions.isInCall = false;
  await phone.advanceTime(1);

  expect(phone.getSirenSound()).toBe('siren');
});

test('a player that has failed is replaced', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);

  phone.audio.failPlayers();
  await phone.advanceTime(8);

  expect(phone.getSirenSound()).toBe('siren');
});

test('a notification that is swiped away returns', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);

  phone.notifications.dismissNotification('alarm');
  await phone.advanceTime(25);

  expect(phone.getNotificationTitles()).toEqual(['Anchor dragging']);
});

test('vibration continues when the screen is locked during an alarm', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);
  await phone.openApp();

  await phone.lockScreen();
  await phone.advanceTime(3);

  expect(phone.state.process.isVibrating).toBe(true);
});

test('a test alarm sounds on a locked phone without a watch', async () => {
  const phone = await startPhone();

  phone.services.testAlarm.scheduleAlarm();
  await phone.lockScreen();
  await phone.advanceTime(30);

  expect(phone.getSirenSound()).toBe('siren');
});

test('the slowest update interval raises no alarm on a still boat', async () => {
  const phone = await startPhone();
  phone.services.settings.update({ intervalS: 60 });
  await armAndLock(phone);

  await phone.advanceTime(600);

  expect(phone.getNotificationTitles()).toEqual([]);
});

test('stopping the watch releases everything that it held', async () => {
  const phone = await startLockedWatch();
  await dragAnchor(phone);
  await phone.openApp();
  expect(phone.state.process.keepsScreenOn).toBe(true);

  phone.services.watch.stop();
  await phone.lockScreen();

  expect(phone.audio.isPlaying()).toBe(false);
  expect(phone.location.task).toBeNull();
  expect(phone.location.getFeedCount()).toBe(0);
  expect(phone.notifications.pending.size).toBe(0);
  expect(phone.getNotificationTitles()).toEqual([]);
  expect(phone.state.process).toMatchObject({ isVibrating: false, keepsScreenOn: false });
});
