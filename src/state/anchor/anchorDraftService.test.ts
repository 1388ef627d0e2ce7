import { getPositionWarning } from '@core/anchor/positionWarning';
import { getDestination, getDistanceM } from '@core/geo/geodesy';

import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

const getDraft = (app) => app.services.anchorDraft.store.getState().draft;
const getWatch = (app) => app.services.watch.store.getState().state;
const isReminderDue = (app) => app.services.anchorDraft.reminder.store.getState().isDue;
const getWarning = (app) =>
  getPositionWarning(getDraft(app), app.services.settings.store.getState());

function typeLength(app, field, text) {
  app.services.anchorDraft.updateForm({ [field]: { text, units: 'metric' } });
}

async function startWithDrop({ accuracyM = 5 } = {}) {
  const app = await startTestApp();
  await app.sendFix(0, { accuracyM });
  app.services.anchorDraft.dropAnchor();
  return app;
}

async function startWithAdjustment(setupOverrides = {}) {
  const app = await startTestApp();
  app.services.watch.arm(createSetup(setupOverrides));
  await app.sendFix(20);
  app.services.anchorDraft.startAdjustment();
  return app;
}

describe('a drop', () => {
  test('arms at the position of the drop after the boat has fallen back', async () => {
    const app = await startWithDrop();
    await app.sendFix(25);

    app.services.anchorDraft.confirmDraft();

    expect(getWatch(app).setup.anchor).toEqual(ANCHOR);
  });

  test('starts with the default scope from the settings', async () => {
    const app = await startTestApp();
    app.services.settings.update({ defaultScope: 7 });

    app.services.anchorDraft.dropAnchor();

    expect(getDraft(app).values.scopePreset).toBe(7);
  });

  test('survives a restart without becoming a watch', async () => {
    const app = await startWithDrop();
    typeLength(app, 'depthM', '7,');
    await app.advanceTime(1);

    const restartedApp = await app.restartApp();

    expect(getDraft(restartedApp)).toEqual(getDraft(app));
    expect(getWatch(restartedApp)).toBeNull();
  });

  test('does not reappear after arming and a restart', async () => {
    const app = await startWithDrop();
    app.services.anchorDraft.confirmDraft();
    app.services.watch.stop();
    await app.advanceTime(1);

    expect(getDraft(await app.restartApp())).toBeNull();
  });

  test('reuses the last armed lengths, but not the tide', async () => {
    const app = await startWithDrop();
    typeLength(app, 'depthM', '7.25');
    typeLength(app, 'tideRiseM', '2');
    app.services.anchorDraft.confirmDraft();
    app.services.watch.stop();
    await app.advanceTime(1);
    const restartedApp = await app.restartApp();

    restartedApp.services.anchorDraft.dropAnchor();

    expect(getDraft(restartedApp).values).toMatchObject({ depthM: 7.25, tideRiseM: null });
  });

  test('without a fix takes the first fix, with a warning', async () => {
    const app = await startTestApp();
    app.services.anchorDraft.dropAnchor();

    await app.sendFix(10);
    await app.sendFix(20);

    expect(getDistanceM(ANCHOR, getDraft(app).anchor)).toBeCloseTo(10);
    expect(getWarning(app)).toContain('GPS came after the drop');
  });

  test('with a fix older than ten seconds has a warning', async () => {
    const app = await startTestApp();
    await app.sendFix(0);
    await app.advanceTime(11);

    app.services.anchorDraft.dropAnchor();

    expect(getWarning(app)).toContain('GPS stopped before the drop');
  });

  test('with a poor fix loses its warning when the user moves the pin', async () => {
    const app = await startWithDrop({ accuracyM: 50 });
    expect(getWarning(app)).toContain('50 m out');

    app.services.anchorDraft.moveAnchor(getDestination(ANCHOR, 0, 5));

    expect(getWarning(app)).toBeNull();
  });
});

describe('the unarmed reminder', () => {
  test('is scheduled with the system five minutes after the drop', async () => {
    const app = await startWithDrop();

    expect(app.getOutputs().reminders).toMatchObject([{ dueAt: app.time.wallMs + 300_000 }]);
  });

  test('is due on screen at five minutes', async () => {
    const app = await startWithDrop();
    await app.advanceTime(299);
    expect(isReminderDue(app)).toBe(false);

    await app.advanceTime(1);

    expect(isReminderDue(app)).toBe(true);
  });

  test('keeps its deadline across a restart', async () => {
    const app = await startWithDrop();
    await app.advanceTime(1);

    const restartedApp = await app.restartApp(100);

    expect(restartedApp.getOutputs().reminders).toEqual(app.getOutputs().reminders);
  });

  test.each(['confirmDraft', 'discardDraft'])('is cancelled by %s', async (methodName) => {
    const app = await startWithDrop();

    app.services.anchorDraft[methodName]();

    expect(app.getOutputs().reminders).toEqual([]);
  });
});

describe('an adjustment', () => {
  test('does not affect the watch before it is confirmed', async () => {
    const app = await startWithAdjustment();
    typeLength(app, 'manualRadiusM', '100');

    await app.sendFix(50);

    expect(app.getOutputs().siren).not.toBeNull();
  });

  test('keeps the sector and the keep-out areas', async () => {
    const area = [170, 180, 190].map((bearingDeg) => getDestination(ANCHOR, bearingDeg, 20));
    const zones = { sector: { fromDeg: 270, toDeg: 90 }, keepOut: [area] };
    const app = await startWithAdjustment(zones);
    typeLength(app, 'manualRadiusM', '40');

    app.services.anchorDraft.confirmDraft();

    expect(getWatch(app).setup).toEqual(createSetup({ ...zones, manualRadiusM: 40 }));
  });

  test('is refused when it would ring the alarm', async () => {
    const app = await startWithAdjustment();
    app.services.anchorDraft.moveAnchor(getDestination(ANCHOR, 180, 10));

    app.services.anchorDraft.confirmDraft();

    expect(getWatch(app).setup).toEqual(createSetup());
    expect(app.services.anchorDraft.store.getState().validationError).toContain('would ring');
  });

  test('follows an anchor that was re-set while it was open', async () => {
    const app = await startWithAdjustment();
    const anchor = getDestination(ANCHOR, 0, 20);

    app.services.watch.adjust({ anchor });

    expect(getDraft(app).anchor).toEqual(anchor);
  });

  test('closes when the watch ends', async () => {
    const app = await startWithAdjustment();

    app.services.watch.stop();

    expect(getDraft(app)).toBeNull();
  });
});
