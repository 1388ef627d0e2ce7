import { expect, type PhoneDriver } from './phoneDriver';

export function getSessionCards(phone: PhoneDriver) {
  return phone.getButton(/Max \d+/);
}

export function getScrubber(phone: PhoneDriver) {
  return phone.page.getByRole('slider', { name: 'Distance from the anchor over time' });
}

export async function openLatestSession(phone: PhoneDriver) {
  await phone.openTab('History');
  await getSessionCards(phone).first().click();
  await expect(getScrubber(phone)).toBeVisible();
}

/** Deletes the session whose detail screen is open. */
export async function deleteOpenSession(phone: PhoneDriver) {
  await phone.getButton('Delete session').click();
  await phone.getButton('Delete').click();
}
