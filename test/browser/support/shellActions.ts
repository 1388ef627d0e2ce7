import { expect, type PhoneDriver } from './phoneDriver';

/** The `openApp` options of a fresh install. */
export const FIRST_START = {
  settings: { hasCompletedWelcome: false },
  checks: {
    location: false,
    preciseLocation: false,
    backgroundLocation: false,
    notifications: false,
    batteryExemption: false,
  },
};

/** Removes a service that Settings reads while it renders, and opens Settings. */
export async function openThrowingScreen(phone: PhoneDriver) {
  await phone.page.evaluate(() => {
    window.ridingLight.services.testAlarm.preview = undefined;
  });
  await phone.openTab('Settings');
  await expect(phone.page.getByText('This screen could not be shown')).toBeVisible();
}
