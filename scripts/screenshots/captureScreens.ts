import { DEFAULT_CONDITIONS, type BoatConditions } from '../../dev/simulation/boatModel';
import {
  getAlarm,
  getMemberRow,
  openAsCrew,
  openAsSkipper,
} from '../../test/browser/support/crewActions';
import { openLatestSession } from '../../test/browser/support/historyActions';
import type { PhoneDriver } from '../../test/browser/support/phoneDriver';
import { expect, test } from '../../test/browser/support/serverFixtures';
import { armWatch, holdButton } from '../../test/browser/support/watchActions';

/** Longer than every animation and the Alarm screen's tap guard. */
const SETTLE_DELAY_MS = 1500;

async function saveScreenshot({ page }: PhoneDriver, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const path = `store/screenshots/${test.info().project.name}/${name}.jpg`;
  await page.screenshot({ path, quality: 85 });
}

async function simulateBoat(phone: PhoneDriver, minutes: number, patch: Partial<BoatConditions>) {
  const conditions = { ...DEFAULT_CONDITIONS, ...patch };
  await phone.setSimulator({ fixedMeasurement: null, conditions });
  await phone.advanceTime(minutes * 60);
}

async function simulateEvening(phone: PhoneDriver, settings = {}): Promise<void> {
  await phone.openApp({ settings, simulator: { speed: 0 } });
  await armWatch(phone, { radius: null });
  for (const downwindDeg of [150, 120, 90, 60]) await simulateBoat(phone, 40, { downwindDeg });
}

test('watch', async ({ phone }) => {
  await simulateEvening(phone);
  await saveScreenshot(phone, '1-watch');
});

test('set anchor', async ({ phone }) => {
  await phone.openApp({ settings: { mapView: 'satellite', theme: 'dark' } });
  await phone.getButton('Drop anchor').click();
  await phone.moveBoat(18, { bearingDeg: 60 });
  await saveScreenshot(phone, '2-set-anchor');
});

test('alarm and session detail', async ({ phone }) => {
  await simulateEvening(phone);
  await simulateBoat(phone, 7, { dragSpeedMPerS: 0.06 });
  await expect(getAlarm(phone, 'Anchor dragging')).toBeVisible();
  await saveScreenshot(phone, '3-alarm');

  await holdButton(phone, /raised the anchor/);
  await openLatestSession(phone);
  await saveScreenshot(phone, '6-history');
});

test('night theme', async ({ phone }) => {
  await simulateEvening(phone, { theme: 'night' });
  await saveScreenshot(phone, '4-night');
});

test('crew', async ({ phone, createPhone, server }) => {
  const { joinCode } = await openAsSkipper(phone, server);
  await armWatch(phone);
  for (const deviceName of ['Forepeak', 'Aft cabin']) {
    await openAsCrew(await createPhone(), joinCode, deviceName);
  }
  await phone.openTab('Crew');
  await expect(getMemberRow(phone, 'Aft cabin')).toContainText('Can be woken');
  await saveScreenshot(phone, '5-crew');
});
