import { createSetup, START_TIME_MS } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

async function startWatch(durationS) {
  const app = await startTestApp();
  app.services.watch.arm(createSetup());
  for (let second = 0; second < durationS; second++) await app.sendFix(10);
  return app;
}

function getElapsedSeconds(app) {
  return app.services.liveTrack.store.getState().fixes.map(({ t }) => (t - START_TIME_MS) / 1000);
}

test('the store changes once per 10 s', async () => {
  const app = await startWatch(1);
  const listener = jest.fn();
  app.services.liveTrack.store.subscribe(listener);

  for (let second = 0; second < 30; second++) await app.sendFix(10);

  expect(listener).toHaveBeenCalledTimes(3);
});

test('a restart restores the saved track and continues it', async () => {
  const app = await (await startWatch(65)).restartApp(10);

  await app.sendFix(10);

  expect(getElapsedSeconds(app)).toEqual([1, 10, 20, 30, 40, 50, 76]);
});

test('stopping the watch clears the track', async () => {
  const app = await startWatch(15);

  app.services.watch.stop();

  expect(getElapsedSeconds(app)).toEqual([]);
});
