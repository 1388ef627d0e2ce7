import type { TestServer } from '../../backend/support/testServer';
import { createPremiumAccount, signIn } from './accountActions';
import { expect, type PhoneDriver } from './phoneDriver';

export function getJoinCode(phone: PhoneDriver) {
  return phone.page.getByTestId('join-code');
}

export function getMemberRow(phone: PhoneDriver, name: string) {
  return phone.page.getByTestId('crew-member').filter({ hasText: name });
}

/** The chart's banner, which precedes that of an open Alarm screen. */
export function getWatchingBanner(phone: PhoneDriver) {
  return phone.page.getByTestId('watching-banner').first();
}

/** The card that replaces the chart's controls on a crew phone. */
export function getFollowStatus(phone: PhoneDriver) {
  return phone.page.getByTestId('follow-status');
}

export function getAlarm(phone: PhoneDriver, name?: string) {
  return phone.page.getByRole('alertdialog', { name });
}

/** Finds `text` on the screen in front. Other tabs stay mounted behind it. */
export function getShownText(phone: PhoneDriver, text: string) {
  return phone.page.getByText(text).and(phone.page.locator(':not([aria-hidden="true"] *)'));
}

/** Opens the app as the primary of a new boat, and ends on the Watch tab. */
export async function openAsSkipper(phone: PhoneDriver, server: TestServer, boatName = 'Tern') {
  await phone.openApp();
  const email = await signIn(phone, server, await createPremiumAccount(server));
  await phone.getButton('Create a crew').click();
  await phone.getTextbox('Boat name').fill(boatName);
  await phone.getButton('Create').click();
  const joinCode = await getJoinCode(phone).innerText();
  await phone.openTab('Watch');
  return { email, joinCode };
}

export async function submitJoinForm(phone: PhoneDriver, joinCode: string, deviceName: string) {
  await phone.getTextbox('Join code').fill(joinCode);
  await phone.getTextbox('Name for this phone').fill(deviceName);
  await phone.getButton('Join').click();
}

/** Opens the app and joins a boat, which ends on the Watch tab. */
export async function openAsCrew(phone: PhoneDriver, joinCode: string, deviceName = 'Forepeak') {
  await phone.openApp({ path: '/crew' });
  await phone.getButton('Join a boat').click();
  await submitJoinForm(phone, joinCode, deviceName);
  await expect(getWatchingBanner(phone)).toBeVisible();
}
