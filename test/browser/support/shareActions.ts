import type { TestServer } from '../../backend/support/testServer';
import { createPremiumAccount, signIn } from './accountActions';
import { expect, type PhoneDriver } from './phoneDriver';
import { armWatch } from './watchActions';

/** Arms as a premium user without a boat, and opens Share. Resolves to the account's address. */
export async function openShareScreen(phone: PhoneDriver, server: TestServer) {
  await phone.openApp();
  const email = await signIn(phone, server, await createPremiumAccount(server));
  await phone.openTab('Watch');
  await armWatch(phone);
  await phone.getButton('Share').click();
  return email;
}

export function getLinkRow(phone: PhoneDriver, name: string) {
  return phone.page.getByRole('group', { name });
}

export async function getSharedText(phone: PhoneDriver) {
  return (await phone.getOutputs()).sharedText;
}

/** Names the boat Tern, makes the first link and resolves to its URL. */
export async function shareFirstLink(phone: PhoneDriver) {
  await phone.getTextbox('Boat name').fill('Tern');
  await phone.getButton('Share a link').click();
  // On a slow machine the link can arrive too late to open the share sheet by itself.
  await phone.getButton('Share again').click();
  return (await getSharedText(phone)).match(/http\S+$/)[0];
}

export async function revokeLink(phone: PhoneDriver) {
  await phone.getButton('Revoke').click();
  await phone.getButton('Revoke link').click();
}

export function expectLinkStatus(url: string, statusCode: number) {
  return expect.poll(async () => (await fetch(url)).status).toBe(statusCode);
}
