import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { startArmedApp, startTestApp } from '../../../test/support/testApp';

function getSnapshot(app) {
  return app.services.watch.store.getState().snapshot;
}

test('a watch is starting, not armed, until a fix arrives', async () => {
  const app = await startTestApp();
  await app.sendFix(10);

  app.services.watch.arm(createSetup());

  expect(getSnapshot(app).status).toBe('starting');
});

test.each([-600, 600])('the first fix arms a phone whose clock is %d s off', async (offsetS) => {
  const app = await startTestApp();
  async function sendOffsetFix() {
    await app.advanceTime(1);
    app.phone.fixes.emit([{ ...ANCHOR, accuracyM: 5, t: app.time.wallMs - offsetS * 1000 }]);
  }
  for (let fixIndex = 0; fixIndex < 3; fixIndex++) await sendOffsetFix();

  app.services.watch.arm(createSetup());
  await sendOffsetFix();

  expect(getSnapshot(app).status).toBe('armed');
});

test('a cached fix from before arming without a position raises no alarm', async () => {
  const app = await startTestApp();
  app.services.watch.arm(createSetup());

  const cachedFix = { ...ANCHOR, lat: ANCHOR.lat + 0.005, t: app.time.wallMs - 600_000 };
  app.phone.fixes.emit([{ ...cachedFix, accuracyM: 5 }]);

  expect(app.getOutputs().siren).toBeNull();
});

test('arming again keeps the running watch', async () => {
  const app = await startArmedApp();

  app.services.watch.arm(createSetup({ manualRadiusM: 100 }));

  expect(getSnapshot(app).setup.manualRadiusM).toBe(20);
});

test('a drag sounds while storage rejects writes', async () => {
  const app = await startArmedApp();
  app.storage.failsWrites = true;

  await app.sendFix(60);

  expect(app.getOutputs().siren).toEqual({ sound: 'siren', volume: 1 });
});

test('a changed update interval reaches the location request', async () => {
  const app = await startArmedApp();

  app.services.settings.update({ intervalS: 10 });

  expect(app.getOutputs().locationRequest).toEqual({ mode: 'watch', intervalS: 10 });
});

test('an adjustment survives a restart', async () => {
  const app = await startArmedApp();
  app.services.watch.adjust({ manualRadiusM: 40 });
  await app.advanceTime(1);

  const restartedApp = await app.restartApp();

  expect(getSnapshot(restartedApp).setup.manualRadiusM).toBe(40);
});

test('a sounding alarm survives a restart', async () => {
  const app = await startArmedApp();
  await app.sendFix(60);

  const restartedApp = await app.restartApp(5);

  expect(restartedApp.getOutputs().notification.title).toBe('Anchor dragging');
});

test('a snooze keeps its deadline across a restart', async () => {
  const app = await startArmedApp();
  await app.sendFix(60);
  app.services.inputs.dispatch({ type: 'silence' });
  await app.advanceTime(1);

  const restartedApp = await app.restartApp(9);

  expect(restartedApp.services.outputs.store.getState().alerts).toMatchObject([
    { kind: 'drag', snoozeRemainingMs: 50_000 },
  ]);
});

test('a restart in the first minute of a watch with GPS does not ring Stale', async () => {
  const app = await startArmedApp();
  for (let second = 0; second < 45; second++) await app.sendFix(10);

  const restartedApp = await app.restartApp(1);

  expect(restartedApp.getOutputs().siren).toBeNull();
});

test('a stopped watch does not resume', async () => {
  const app = await startArmedApp();
  app.services.watch.stop();
  await app.advanceTime(1);

  expect(getSnapshot(await app.restartApp())).toBeNull();
});

test('a watch saved before the clock was set back resumes as stale', async () => {
  const app = await startArmedApp();

  const restartedApp = await app.restartApp(-3600);

  expect(getSnapshot(restartedApp).status).toBe('stale');
});

test('a watch that could not be read resumes when the read succeeds', async () => {
  const app = await startArmedApp();
  app.storage.failsReads = true;
  const restartedApp = await app.restartApp();

  app.storage.failsReads = false;
  await restartedApp.advanceTime(1);

  expect(getSnapshot(restartedApp).sessionId).toBe(getSnapshot(app).sessionId);
});
