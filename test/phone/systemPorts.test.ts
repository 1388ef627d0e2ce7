import { armAndLock, startPhone } from './model/phoneModel';

const REMINDER = { title: 'The watch is not armed', body: '' };

async function listFailingChecks(phone) {
  const results = await phone.services.ports.deviceChecks.readResults();
  return Object.keys(results).filter((check) => !results[check]);
}

test.each([
  [{}, []],
  [{ locationPermission: 'denied' }, ['location', 'preciseLocation', 'backgroundLocation']],
  [{ locationPermission: 'whileUsing' }, ['backgroundLocation']],
  [{ isLocationPrecise: false }, ['preciseLocation']],
  [{ isLocationOn: false }, ['locationServices']],
  [{ notificationPermission: 'denied' }, ['notifications']],
  [{ isPowerSavingOn: true }, ['powerSaving']],
  [{ mediaVolume: 0 }, ['volume']],
])('a phone with %j fails the checks %j', async (conditions, expectedChecks) => {
  const phone = await startPhone(conditions);

  expect(await listFailingChecks(phone)).toEqual(expectedChecks);
});

test.each([
  ['backgroundLocation', { locationPermission: 'undetermined' }],
  ['notifications', { notificationPermission: 'undetermined' }],
  ['volume', { mediaVolume: 0 }],
])('resolving %s makes it pass without leaving the app', async (check, conditions) => {
  const phone = await startPhone(conditions);

  await phone.services.ports.deviceChecks.resolveCheck(check);

  expect(await listFailingChecks(phone)).toEqual([]);
  expect(phone.state.openedSettingsPages).toEqual([]);
});

test.each([
  ['location', { locationPermission: 'denied' }],
  ['backgroundLocation', { locationPermission: 'denied' }],
  ['preciseLocation', { isLocationPrecise: false }],
  ['notifications', { notificationPermission: 'denied' }],
])('resolving %s opens the settings page when no prompt is possible', async (check, conditions) => {
  const phone = await startPhone(conditions);

  await phone.services.ports.deviceChecks.resolveCheck(check);

  expect(phone.state.openedSettingsPages).toEqual(['app']);
});

test('a check that cannot be read leaves the others readable', async () => {
  const phone = await startPhone({ isLocationOn: false });
  phone.nativeFaults.set('getVolume', 'reject');

  expect(await listFailingChecks(phone)).toEqual(['locationServices']);
});

test('the lowest alarm volume passes the volume check', async () => {
  const phone = await startPhone();
  phone.services.settings.update({ volume: 0.3 });

  await armAndLock(phone);

  expect(await listFailingChecks(phone)).toEqual([]);
});

test('the position appears once location is permitted', async () => {
  const phone = await startPhone({ locationPermission: 'undetermined' });

  await phone.services.ports.deviceChecks.resolveCheck('location');
  await phone.advanceTime(6);

  expect(phone.services.position.store.getState().fix).toMatchObject({ accuracyM: 5 });
});

test('a position from before the phone slept does not place the anchor', async () => {
  const phone = await startPhone();
  await phone.advanceTime(3);
  await phone.lockScreen();
  await phone.advanceTime(300);

  await phone.openApp();
  phone.services.anchorDraft.dropAnchor();

  expect(phone.services.anchorDraft.store.getState().draft.anchor).toBeNull();
});

test('a secret is readable on a locked phone', async () => {
  const phone = await startPhone();
  await phone.services.ports.secrets.setItem('token', 'value');

  await phone.lockScreen();

  expect(await phone.services.ports.secrets.getItem('token')).toBe('value');
});

test.each([0, 300])(
  'a reminder with a delay of %i s is shown without the process',
  async (delayS) => {
    const phone = await startPhone();
    await phone.services.ports.reminders.schedule('reminder', REMINDER, delayS * 1000);

    phone.killProcess();
    await phone.advanceTime(delayS);

    expect(phone.getNotificationTitles()).toEqual([REMINDER.title]);
  },
);

test('a reminder that is cancelled at once is never shown', async () => {
  const phone = await startPhone();
  const { reminders } = phone.services.ports;

  await Promise.all([reminders.schedule('reminder', REMINDER, 1000), reminders.cancel('reminder')]);
  await phone.advanceTime(2);

  expect(phone.getNotificationTitles()).toEqual([]);
});
