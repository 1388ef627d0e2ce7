import { setTimeout as sleep } from 'node:timers/promises';

import type { FleetPhone } from './fleet';

export const getSound = (phone: FleetPhone) => phone.getOutputs().siren?.sound ?? null;
export const getAlerts = ({ services }: FleetPhone) => services.outputs.store.getState().alerts;
export const getCrewSummary = ({ services }: FleetPhone) => services.crew.store.getState();
export const getBoatState = ({ services }: FleetPhone) => services.boat.store.getState();
export const getSyncState = ({ services }: FleetPhone) => services.sync.store.getState();
export const getUser = ({ services }: FleetPhone) => services.account.store.getState().user;
export const getWatchState = ({ services }: FleetPhone) => services.watch.store.getState().state;
export const getQueuedOperations = ({ services }: FleetPhone) =>
  services.syncQueue.store.getState().operations;

export function getReminderTitles(phone: FleetPhone) {
  return phone.getOutputs().reminders.map(({ title }) => title);
}

export function countCalls({ calls }: FleetPhone, name: string) {
  return calls.filter((call) => call === name).length;
}

export function setOnline({ phone }: FleetPhone, isOnline: boolean) {
  phone.conditions.setState({ isOnline });
}

export function setForeground({ phone }: FleetPhone, isForeground: boolean) {
  phone.conditions.setState({ isForeground });
}

export function pressButton({ services }: FleetPhone, type: 'silence' | 'acknowledge') {
  services.inputs.dispatch({ type });
}

/** The returned list gains an entry each time the siren starts. */
export function recordSirenStarts({ phone }: FleetPhone) {
  const sounds: string[] = [];
  phone.outputs.subscribe(({ siren }, previous) => {
    if (siren && !previous.siren) sounds.push(siren.sound);
  });
  return sounds;
}

export function readStoredSession({ services }: FleetPhone, sessionId: string) {
  return services.api.callAsOwner((backend, call) => backend.getSession(call, sessionId));
}

/** Waits in real time, without a tick on any phone. Jest's timeout bounds it. */
export async function waitUntil(condition: () => unknown) {
  while (!condition()) await sleep(5, undefined, { ref: false });
}
