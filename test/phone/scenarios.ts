import type { PhoneModel } from './model/phoneModel';

export const WATCHDOG_TITLE = 'The anchor watch has stopped';

/** The default stale timeout plus the watchdog's margin. */
export const WATCHDOG_DELAY_S = 45;

/** Moves the boat 6 m past the limit for two update intervals. */
export async function dragAnchor(phone: PhoneModel) {
  phone.conditions.distanceM = 31;
  await phone.advanceTime(4);
}

export function getWatchStatus(phone: PhoneModel) {
  return phone.services.watch.store.getState().snapshot?.status;
}
