import type { PhoneDriver } from './phoneDriver';
import { armWatch } from './watchActions';

/** The phone's distance from the anchor when the default rode is taut. */
const TAUT_DISTANCE_M = 34;

/** Plays `durationS` seconds of `getPolarOffset(second)`, relative to the simulation origin. */
export async function playMotion(phone: PhoneDriver, durationS: number, getPolarOffset) {
  const track = Array.from({ length: durationS }, (_, second) => {
    const { distanceM, bearingDeg } = getPolarOffset(second);
    const bearingRad = (bearingDeg * Math.PI) / 180;
    const eastM = distanceM * Math.sin(bearingRad);
    return { eastM, northM: distanceM * Math.cos(bearingRad), accuracyM: 5 };
  });
  await phone.page.evaluate(
    (items) => window.ridingLight.simulator.playTrack(items.values()),
    track,
  );
  await phone.advanceTime(durationS);
}

/** Arms with a limit of 88 m, and holds the boat on a taut rode until the swing is learnt. */
export async function armAndSettle(phone: PhoneDriver) {
  await armWatch(phone, { radius: 80 });
  await playMotion(phone, 30 * 60, (second) => ({
    distanceM: Math.min(TAUT_DISTANCE_M, second),
    bearingDeg: 90,
  }));
}

/** After `armAndSettle`, drags 30 m at 0.2 m/s, which ends well inside the limit. */
export function dragInsideCircle(phone: PhoneDriver) {
  return playMotion(phone, 150, (second) => ({
    distanceM: TAUT_DISTANCE_M + second * 0.2,
    bearingDeg: 90,
  }));
}

/** Displaces the position by about 26 m every 2 s, within 15 m of the origin. */
export function playJumpyGps(phone: PhoneDriver) {
  return playMotion(phone, 30, (second) => ({
    distanceM: 15,
    bearingDeg: Math.floor(second / 2) * 120,
  }));
}

/** Displaces the position by about 11 m every minute, within 10 m of the origin. */
export function playScatteredGps(phone: PhoneDriver) {
  return playMotion(phone, 20 * 60, (second) => ({
    distanceM: Math.floor(second / 60) % 2 === 0 ? 10 : 2,
    bearingDeg: Math.floor(second / 60) * 140,
  }));
}

/** Arms with the pin 15 m north of the anchor at the origin, and swings through 200°. */
export async function swingAroundMisplacedPin(phone: PhoneDriver) {
  await phone.moveBoat(15);
  await armWatch(phone, { radius: null });
  await playMotion(phone, 60 * 60, (second) => ({ distanceM: 25, bearingDeg: second / 18 - 100 }));
}

/** Leaves the boat 31 m east of the anchor, outside the 25 m limit. */
export async function dragBoat(phone: PhoneDriver) {
  await phone.moveBoat(30, { bearingDeg: 90 });
  await phone.moveBoat(31, { bearingDeg: 90 });
}

export async function setBatteryLevel(phone: PhoneDriver, pct: number) {
  await phone.setConditions({ battery: { pct, isCharging: false } });
  await phone.advanceTime(6);
}
