import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

const CHOSEN_SETTINGS = { intervalS: 60, steadyGps: true, units: 'imperial' } as const;

async function startWithChosenSettings() {
  const app = await startTestApp();
  app.services.settings.update(CHOSEN_SETTINGS);
  app.services.watch.arm(createSetup());
  await app.sendFix(10);
  return app;
}

function replaceStoredText({ storage }, key: string, text: string, replacement: string) {
  expect(storage.items.get(key)).toContain(text);
  storage.items.set(key, storage.items.get(key).replace(text, replacement));
}

test('settings that could not be read apply once the read succeeds', async () => {
  const app = await startWithChosenSettings();
  app.storage.failsReads = true;
  const restartedApp = await app.restartApp();

  app.storage.failsReads = false;
  await restartedApp.advanceTime(1);

  expect(restartedApp.services.settings.store.getState()).toMatchObject(CHOSEN_SETTINGS);
});

test('a change made while the settings are unreadable keeps the stored ones', async () => {
  const app = await startWithChosenSettings();
  app.storage.failsReads = true;
  const restartedApp = await app.restartApp();

  restartedApp.services.settings.update({ vibrate: false });
  app.storage.failsReads = false;
  await restartedApp.advanceTime(10);

  const { services } = await restartedApp.restartApp();
  expect(services.settings.store.getState()).toMatchObject({ ...CHOSEN_SETTINGS, vibrate: false });
});

test('a stored setting that is out of range takes its default and keeps the others', async () => {
  const app = await startWithChosenSettings();
  replaceStoredText(app, 'settings', '"accuracyThresholdM":20', '"accuracyThresholdM":99');

  const { services } = await app.restartApp();

  expect(services.settings.store.getState()).toMatchObject({
    ...CHOSEN_SETTINGS,
    accuracyThresholdM: 20,
  });
});

test('a stored watch with a setting that is out of range resumes', async () => {
  const app = await startWithChosenSettings();
  replaceStoredText(app, 'watch', '"accuracyThresholdM":20', '"accuracyThresholdM":99');

  const { services } = await app.restartApp();

  expect(services.watch.store.getState().state).not.toBeNull();
});

test('a watch resumes with its own settings when the stored ones are corrupt', async () => {
  const app = await startWithChosenSettings();
  app.storage.items.set('settings', '{');

  const { services } = await app.restartApp();

  expect(services.watch.store.getState().state.settings.intervalS).toBe(60);
});
