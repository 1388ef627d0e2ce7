import assert from 'node:assert';

import { getOffset } from '@core/geo/geodesy';

import { SIMULATION_ORIGIN } from '../../../dev/simulation/origin';
import { expect, type PhoneDriver } from './phoneDriver';

/** Finds a field of the anchor sheet by its label, whatever its unit. */
export function getField(phone: PhoneDriver, label: string) {
  return phone.page.getByRole('textbox', { name: new RegExp(`^${label}`) });
}

export async function openMoreOptions(phone: PhoneDriver) {
  const button = phone.getButton('More options');
  if ((await button.getAttribute('aria-expanded')) !== 'true') await button.click();
}

/** Types `radius`, in the user's units, into the open anchor sheet. */
export async function setManualRadius(phone: PhoneDriver, radius: number) {
  await openMoreOptions(phone);
  await phone.page.getByRole('switch', { name: 'Manual radius' }).check();
  await getField(phone, 'Radius').fill(String(radius));
}

/** Taps Arm on the open sheet, and waits for the first fix of the watch. */
export async function confirmArming(phone: PhoneDriver) {
  await phone.getButton('Arm').click();
  await expect(phone.getButton('Stop watch')).toBeVisible();
  await phone.advanceTime(2);
}

/**
 * Drops the anchor at the boat and arms. The default `radius` of 20 m gives a limit of 25 m.
 * A `radius` of null keeps the calculated one.
 */
export async function armWatch(phone: PhoneDriver, { radius = 20 as number | null } = {}) {
  await phone.getButton('Drop anchor').click();
  if (radius !== null) await setManualRadius(phone, radius);
  await confirmArming(phone);
}

/** Presses the button called `name` until it disappears. */
export async function holdButton(phone: PhoneDriver, name: string | RegExp) {
  const button = phone.getButton(name);
  await button.hover();
  await phone.page.mouse.down();
  await expect(button).toBeHidden();
  await phone.page.mouse.up();
}

export async function stopWatch(phone: PhoneDriver) {
  await holdButton(phone, 'Stop watch');
  await expect(phone.getButton('Drop anchor')).toBeVisible();
}

/** The running watch's state, or null while idle. */
export function getWatchState(phone: PhoneDriver) {
  return phone.page.evaluate(() => window.ridingLight.services.watch.store.getState().state);
}

/** The header's state word: Idle, Starting, Armed, Alarm or Stale. */
export function getWatchStatus(phone: PhoneDriver) {
  return phone.page.getByTestId('watch-header').getByRole('status');
}

/** The armed anchor's offset in metres from the simulation origin. */
export async function getAnchorOffset(phone: PhoneDriver) {
  const state = await getWatchState(phone);
  assert(state, 'No watch is running');
  return getOffset(SIMULATION_ORIGIN, state.setup.anchor);
}

/** Drags the pin of the open anchor sheet east by a multiple of the drawn swing radius. */
export async function dragPinEast(phone: PhoneDriver, radiusRatio: number) {
  const { page } = phone;
  const pin = phone.getButton('Anchor pin');
  await pin.hover();
  const box = await pin.boundingBox();
  assert(box, 'The anchor pin is not visible');
  const { x, y, width, height } = box;
  const radius = Number(await page.getByTestId('chart-swing-circle').getAttribute('r'));
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + radius * radiusRatio, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
