import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

test('the approach track omits fixes beyond the accuracy threshold', async () => {
  const app = await startTestApp();

  await app.sendFix(0, { accuracyM: 5 });
  await app.sendFix(30, { accuracyM: 50 });

  expect(app.services.anchorDraft.approach.store.getState().track).toMatchObject([
    { accuracyM: 5 },
  ]);
});

test('a stale watch has no boat fix to measure a bearing from', async () => {
  const app = await startTestApp();
  app.services.watch.arm(createSetup());
  await app.sendFix(10);

  await app.advanceTime(30);

  expect(app.services.anchorDraft.approach.store.getState().boatFix).toBeNull();
});
