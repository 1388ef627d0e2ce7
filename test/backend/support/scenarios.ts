import { randomUUID } from 'node:crypto';

import type { Backend } from '@ports/backend';

import { formatDevReceipt, type DevPurchase } from '../../../dev/billing/devReceipt';

/** What both the test server and the in-memory backend offer to a test. */
export interface BackendFixture {
  backend: Backend;
  readCode(email: string): string;
  setPremiumUntil(email: string, until: Date | null): Promise<void>;
}

export const FUTURE_DATE = new Date('2100-01-01T00:00:00Z');
export const PAST_DATE = new Date('2020-01-01T00:00:00Z');

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function requestCode(fixture: BackendFixture, email = createEmail()) {
  await fixture.backend.requestCode({}, { email });
  return { email, code: fixture.readCode(email) };
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export async function signIn(fixture: BackendFixture, email = createEmail()) {
  const { token, deviceId } = await fixture.backend.signIn({}, await requestCode(fixture, email));
  return { email, token, deviceId };
}

/** A request that only the dev verifier accepts. */
export function createDevPurchase(fields: Partial<DevPurchase> = {}) {
  const purchase = { purchaseId: randomUUID(), accountId: null, until: FUTURE_DATE.getTime() };
  return { store: 'google', receipt: formatDevReceipt({ ...purchase, ...fields }) } as const;
}

/** A premium account whose device is the primary of a new boat. */
export async function createSkipper(fixture: BackendFixture, name = 'Tern') {
  const account = await signIn(fixture);
  await fixture.setPremiumUntil(account.email, FUTURE_DATE);
  const boat = await fixture.backend.createBoat(account, { name });
  return { ...account, boatId: boat.id, joinCode: boat.joinCode as string };
}

type Skipper = Awaited<ReturnType<typeof createSkipper>>;

export async function joinCrew(fixture: BackendFixture, skipper: Skipper, deviceName = 'Forepeak') {
  const { token, deviceId } = await fixture.backend.joinBoat(
    {},
    { code: skipper.joinCode, deviceName },
  );
  return { token, deviceId, boatId: skipper.boatId };
}

export async function signInSecondDevice(fixture: BackendFixture, skipper: Skipper) {
  return { ...(await signIn(fixture, skipper.email)), boatId: skipper.boatId };
}

/** `skipper` and `crew` can each be passed to `Backend` methods as the call. */
export async function createCrewedBoat(fixture: BackendFixture) {
  const skipper = await createSkipper(fixture);
  return { skipper, crew: await joinCrew(fixture, skipper) };
}
