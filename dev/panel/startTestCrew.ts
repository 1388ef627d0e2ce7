import type { Services } from '@state/services';

import { TEST_LOGIN_EMAIL, TEST_LOGIN_PORT } from '../server/testLogin';

const BOAT_NAME = 'Tern';

async function signInTestAccount({ account }: Services): Promise<void> {
  await account.requestCode(TEST_LOGIN_EMAIL);
  const response = await fetch(`http://127.0.0.1:${TEST_LOGIN_PORT}/test-login-code`);
  await account.signIn(TEST_LOGIN_EMAIL, await response.json());
}

async function purchasePremium({ premium }: Services): Promise<void> {
  const outcome = await premium.purchase();
  if (!premium.store.getState().isPremium) throw new Error(`Purchase outcome: ${outcome}`);
}

/** Skips each step that an earlier run has completed. Resolves to a new join code. */
async function setUpSkipper(services: Services): Promise<string> {
  const { account, premium, boat } = services;
  if (!account.store.getState().user) await signInTestAccount(services);
  if (!premium.store.getState().isPremium) await purchasePremium(services);
  if (!account.store.getState().boat) await boat.saveBoat({ name: BOAT_NAME });
  if (boat.store.getState().role !== 'primary') await boat.makePrimary();
  await boat.renewJoinCode();
  return account.store.getState().boat?.joinCode ?? '';
}

/** Makes `skipper` a premium primary and joins `crew` to its boat, by the calls that screens make. */
export async function startTestCrew(skipper: Services, crew: Services): Promise<void> {
  for (const services of [skipper, crew]) {
    await services.loaded;
    services.settings.update({ hasCompletedWelcome: true });
  }
  await crew.boat.joinBoat(await setUpSkipper(skipper));
}
