import { armAndLock, startLockedWatch, startPhone } from './model/phoneModel';
import { dragAnchor } from './scenarios';

const USER_VOLUMES = { mediaVolume: 2 / 7, alarmVolume: 3 / 7 };

async function stopWatch(phone) {
  await phone.openApp();
  phone.services.watch.stop();
  await phone.advanceTime(2);
}

test('stopping the watch restores the volume', async () => {
  const phone = await startLockedWatch(USER_VOLUMES);
  await dragAnchor(phone);

  await stopWatch(phone);

  expect(phone.conditions).toMatchObject(USER_VOLUMES);
});

test('the volume stays up after an alarm while the watch runs', async () => {
  const phone = await startLockedWatch(USER_VOLUMES);
  await dragAnchor(phone);

  await phone.pressNotificationButton('Acknowledge');
  await phone.advanceTime(5);

  expect(phone.conditions.mediaVolume).toBe(1);
});

test('stopping the watch keeps a volume that the user chose during it', async () => {
  const phone = await startLockedWatch(USER_VOLUMES);
  phone.conditions.mediaVolume = 4 / 7;

  await stopWatch(phone);

  expect(phone.conditions.mediaVolume).toBe(4 / 7);
});

test('a sound preview changes the volume only while it plays', async () => {
  const phone = await startPhone(USER_VOLUMES);

  phone.services.testAlarm.preview.play('bell');
  await phone.advanceTime(2);
  expect(phone.conditions.mediaVolume).toBe(1);
  await phone.advanceTime(3);

  expect(phone.conditions).toMatchObject(USER_VOLUMES);
});

test.each(['getVolume', 'setVolume'])(
  'a slow %s in restoring the volume does not lower that of the next watch',
  async (callName) => {
    const phone = await startLockedWatch(USER_VOLUMES);
    await phone.openApp();
    phone.nativeFaults.set(callName, 5);
    await stopWatch(phone);

    await armAndLock(phone);

    expect(phone.conditions.mediaVolume).toBe(1);
  },
);
