import { ANCHOR, START_TIME_MS } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

test('a fresh fix of any accuracy becomes the position', async () => {
  const app = await startTestApp();

  await app.sendFix(0, { accuracyM: 80 });

  expect(app.services.position.store.getState().fix).toMatchObject({ accuracyM: 80 });
});

test('the position expires after the stale timeout', async () => {
  const app = await startTestApp();
  await app.sendFix(0);

  await app.advanceTime(30);

  expect(app.services.position.store.getState().fix).toBeNull();
});

test.each([
  ['cached', { accuracyM: 5, t: START_TIME_MS - 600_000 }],
  ['invalid', { accuracyM: -1, t: START_TIME_MS }],
])('a fix that is %s does not become the position', async (_description, fields) => {
  const app = await startTestApp();

  app.phone.fixes.emit([{ ...ANCHOR, ...fields }]);

  expect(app.services.position.store.getState().fix).toBeNull();
});
