import { startArmedApp, startTestApp } from '../../../test/support/testApp';

const BACKGROUND_LIFECYCLE = { isForeground: () => false, subscribe: () => () => {} };

function createWatchdogSpy() {
  return { schedule: jest.fn(async () => {}), cancel: jest.fn(async () => {}) };
}

afterEach(() => jest.restoreAllMocks());

test('drag takes the siren over from a battery alert', async () => {
  const app = await startArmedApp();
  app.services.inputs.dispatch({ type: 'battery', reading: { pct: 15, isCharging: false } });
  expect(app.getOutputs().siren.sound).toBe('descent');

  await app.sendFix(60);

  expect(app.getOutputs().siren.sound).toBe('siren');
});

test('an alarm does not vibrate when vibration is off', async () => {
  const app = await startArmedApp();
  app.services.settings.update({ vibrate: false });

  await app.sendFix(60);

  expect(app.getOutputs()).toMatchObject({ isVibrating: false, notification: { vibrate: false } });
});

test('a failing siren does not stop the other outputs', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const play = jest.fn().mockRejectedValue(new Error('Session activation failed'));
  const app = await startArmedApp({
    portOverrides: { siren: { play, prepare: jest.fn(), stop: jest.fn() } },
  });

  await app.sendFix(60);

  expect(app.getOutputs()).toMatchObject({
    isVibrating: true,
    notification: { title: 'Anchor dragging' },
  });
});

test('a dismissal that never settles is retried', async () => {
  const app = await startArmedApp();
  await app.sendFix(60);
  jest
    .spyOn(app.services.ports.alarmNotifier, 'dismiss')
    .mockReturnValueOnce(new Promise(() => {}));

  app.services.inputs.dispatch({ type: 'acknowledge' });
  await app.advanceTime(1);

  expect(app.getOutputs().notification).toBeNull();
});

test('the watchdog is rescheduled once in 10 s', async () => {
  const watchdog = createWatchdogSpy();
  const app = await startArmedApp({ portOverrides: { watchdog } });

  await app.advanceTime(20);

  expect(watchdog.schedule.mock.calls.map(([, delayMs]) => delayMs)).toEqual([
    45_000, 45_000, 45_000,
  ]);
});

test('a running source does not postpone the watchdog of one that has stalled', async () => {
  const app = await startArmedApp();
  const expectedDueAt = app.time.wallMs + 20_000;
  app.services.outputs.setRequest('test', { alerts: [], location: null, watchdogDelayMs: 20_000 });

  await app.advanceTime(25);

  expect(app.getOutputs().watchdog.dueAt).toBe(expectedDueAt);
});

test('an idle start in the foreground cancels the watchdog of an earlier process', async () => {
  const watchdog = createWatchdogSpy();

  await startTestApp({ portOverrides: { watchdog } });

  expect(watchdog.cancel).toHaveBeenCalledTimes(1);
});

test('an idle start in the background leaves the watchdog of an earlier process', async () => {
  const watchdog = createWatchdogSpy();

  await startTestApp({ portOverrides: { watchdog, lifecycle: BACKGROUND_LIFECYCLE } });

  expect(watchdog.cancel).not.toHaveBeenCalled();
});
