import { getBearingDeg, getDestination, getDistanceM } from '@core/geo/geodesy';

import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

const PIN = getDestination(ANCHOR, 0, 15);
const SWING_RADIUS_M = 25;

const getOffer = (app) => app.services.anchorDraft.anchorOffer.store.getState().anchor;
const getPin = (app) => app.services.watch.store.getState().state.setup.anchor;

/** Swings the boat around `ANCHOR`, one degree every 20 s. */
async function swingBoat(app, fromDeg, toDeg) {
  for (let bearingDeg = fromDeg; bearingDeg <= toDeg; bearingDeg++) {
    app.time.wallMs += 19_000;
    app.time.monotonicMs += 19_000;
    await app.sendFix(SWING_RADIUS_M, { bearingDeg });
  }
}

async function startWithMisplacedPin() {
  const app = await startTestApp();
  app.services.watch.arm(createSetup({ anchor: PIN, manualRadiusM: 35 }));
  await swingBoat(app, -100, 100);
  return app;
}

test('offers the centre of the swing and leaves the pin unchanged', async () => {
  const app = await startWithMisplacedPin();

  expect(getDistanceM(getOffer(app), ANCHOR)).toBeLessThan(2);
  expect(getPin(app)).toEqual(PIN);
});

test('accepting moves the pin and ends the offer', async () => {
  const app = await startWithMisplacedPin();

  app.services.anchorDraft.anchorOffer.acceptOffer();

  expect(getDistanceM(getPin(app), ANCHOR)).toBeLessThan(2);
  expect(getOffer(app)).toBeNull();
});

test('a declined offer does not return as the boat swings on', async () => {
  const app = await startWithMisplacedPin();

  app.services.anchorDraft.anchorOffer.declineOffer();
  await swingBoat(app, 100, 120);

  expect(getOffer(app)).toBeNull();
});

test('withholds a move that would leave the boat outside the circle', async () => {
  const app = await startWithMisplacedPin();

  await app.sendFix(42, { bearingDeg: getBearingDeg(ANCHOR, PIN) });

  expect(app.services.watch.store.getState().snapshot.status).toBe('armed');
  expect(getOffer(app)).toBeNull();
});

test('withholds the offer while the position is stale', async () => {
  const app = await startWithMisplacedPin();

  await app.advanceTime(30);

  expect(getOffer(app)).toBeNull();
});

test('the offer ends with the watch', async () => {
  const app = await startWithMisplacedPin();

  app.services.watch.stop();

  expect(getOffer(app)).toBeNull();
});
