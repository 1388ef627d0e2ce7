import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

let app;

beforeEach(async () => {
  app = await startTestApp();
  app.services.testAlarm.scheduleAlarm();
});

test('is silent during the countdown', async () => {
  await app.advanceTime(9);

  expect(app.getOutputs().siren).toBeNull();
  expect(app.services.testAlarm.store.getState().countdownMs).toBe(1000);
});

test('keeps the process running when the phone is locked', () => {
  app.phone.conditions.setState({ isForeground: false });

  expect(app.getOutputs()).toMatchObject({
    locationRequest: { mode: 'test' },
    isBackgroundTickEnabled: true,
  });
});

test('drives the siren, the vibration and the notification after 10 s', async () => {
  await app.advanceTime(10);

  expect(app.getOutputs()).toMatchObject({
    siren: { sound: 'siren' },
    isVibrating: true,
    notification: { title: 'Test alarm' },
  });
});

test('Silence stops the siren for 60 s', async () => {
  await app.advanceTime(10);
  app.phone.notificationActions.emit({ type: 'silence' });

  await app.advanceTime(59);
  expect(app.getOutputs().siren).toBeNull();
  await app.advanceTime(1);
  expect(app.getOutputs().siren).not.toBeNull();
});

test('Acknowledge on the lock screen releases every output', async () => {
  app.phone.conditions.setState({ isForeground: false });
  await app.advanceTime(10);

  const { alarmIds } = app.getOutputs().notification;
  app.phone.notificationActions.emit({ type: 'acknowledge', alarmIds });

  expect(app.getOutputs()).toMatchObject({
    siren: null,
    notification: null,
    locationRequest: null,
    isBackgroundTickEnabled: false,
  });
});

test('ignores an action on another alarm', async () => {
  await app.advanceTime(10);

  app.services.inputs.dispatch({ type: 'acknowledge', alarmIds: ['other-id'] });

  expect(app.getOutputs().siren).not.toBeNull();
});

test('does not ring after cancelAlarm', async () => {
  app.services.testAlarm.cancelAlarm();

  await app.advanceTime(10);

  expect(app.getOutputs().siren).toBeNull();
});

test('acknowledging it leaves a drag alarm sounding', async () => {
  app.services.watch.arm(createSetup());
  await app.advanceTime(10);
  const { alarmIds } = app.getOutputs().notification;
  await app.sendFix(50);

  app.services.inputs.dispatch({ type: 'acknowledge', alarmIds });

  expect(app.getOutputs()).toMatchObject({
    siren: { sound: 'siren' },
    notification: { title: 'Anchor dragging' },
  });
});
