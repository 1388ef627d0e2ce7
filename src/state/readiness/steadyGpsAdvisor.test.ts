import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

const getAdvice = (app) => app.services.readiness.steadyGps.store.getState();

/** Alternates between two positions 20 m apart, both inside the circle. */
async function sendJumpyFixes(app, accuracyM = 5) {
  for (let index = 0; index < 12; index++) {
    await app.sendFix(10, { bearingDeg: index * 180, accuracyM });
  }
}

async function startArmedApp() {
  const app = await startTestApp();
  app.services.watch.arm(createSetup());
  await app.sendFix(10);
  return app;
}

async function ringAndAcknowledge(app, distancesM) {
  for (const distanceM of distancesM) await app.sendFix(distanceM);
  const { alarmIds } = app.getOutputs().notification;
  app.services.inputs.dispatch({ type: 'acknowledge', alarmIds });
}

describe('before arming', () => {
  test('jumpy GPS fails its readiness line', async () => {
    const app = await startTestApp();

    await sendJumpyFixes(app);

    const lines = await app.services.readiness.readLines();
    expect(lines.find(({ id }) => id === 'steadyGps').problem.summary).toBe('GPS is jumpy here');
  });

  test('fixes that a watch would ignore do not count', async () => {
    const app = await startTestApp();

    await sendJumpyFixes(app, 50);

    expect(getAdvice(app).isGpsJumpy).toBe(false);
  });
});

describe('during a watch', () => {
  test('jumpy GPS raises the offer', async () => {
    const app = await startArmedApp();

    await sendJumpyFixes(app);

    expect(getAdvice(app).offer).toEqual({ alarmId: null });
  });

  test('accepting switches Steady GPS on and ends the offer', async () => {
    const app = await startArmedApp();
    await sendJumpyFixes(app);

    app.services.readiness.steadyGps.acceptOffer();

    expect(app.services.settings.store.getState().steadyGps).toBe(true);
    expect(getAdvice(app).offer).toBeNull();
  });

  test('further jumps do not renew a declined offer', async () => {
    const app = await startArmedApp();
    await sendJumpyFixes(app);

    app.services.readiness.steadyGps.declineOffer();
    await sendJumpyFixes(app);

    expect(getAdvice(app).offer).toBeNull();
  });

  test('an alarm that looked like a jump renews a declined offer', async () => {
    const app = await startArmedApp();
    await sendJumpyFixes(app);
    app.services.readiness.steadyGps.declineOffer();

    await ringAndAcknowledge(app, [60, 10]);

    expect(getAdvice(app).offer).toEqual({ alarmId: expect.any(String) });
  });

  test('nothing is offered while the boat is outside', async () => {
    const app = await startArmedApp();
    await sendJumpyFixes(app);

    await ringAndAcknowledge(app, [60, 60]);

    expect(getAdvice(app).offer).toBeNull();
  });
});
