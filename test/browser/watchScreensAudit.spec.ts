import { dragBoat, playJumpyGps, setBatteryLevel } from './support/boatScenarios';
import { test, type PhoneDriver } from './support/phoneDriver';
import { auditScreen } from './support/screenAudit';
import { FIRST_START, openThrowingScreen } from './support/shellActions';
import { armWatch } from './support/watchActions';

/** The Alarm screen ignores taps for a moment after it opens. */
async function auditAlarm(phone: PhoneDriver) {
  await phone.getButton('Acknowledge').click({ trial: true });
  await auditScreen(phone);
}

test.describe('before a watch', () => {
  test('Welcome', async ({ phone }) => {
    await phone.openApp(FIRST_START);
    await phone.getButton('Continue').waitFor();
    await auditScreen(phone);
  });

  test('Welcome with a refused permission', async ({ phone }) => {
    await phone.openApp({ ...FIRST_START, conditions: { deniesRequests: true } });
    await phone.getButton('Continue').click();
    await phone.getButton('Allow location').click();
    await auditScreen(phone);
  });

  test('Watch while idle', async ({ phone }) => {
    await phone.openApp();
    await phone.getButton('Drop anchor').waitFor();
    await auditScreen(phone);
  });

  test('readiness with a failing line', async ({ phone }) => {
    await phone.openApp({ checks: { volume: false } });
    await phone.getButton('Ready for the night?').click();
    await auditScreen(phone);
  });

  test('test alarm', async ({ phone }) => {
    await phone.openApp({ path: '/readiness' });
    await phone.getButton('Test the alarm').click();
    await phone.advanceTime(11);
    await auditAlarm(phone);
  });

  test('unknown link', async ({ phone }) => {
    await phone.openApp({ path: '/unknown' });
    await phone.getButton('Open the chart').waitFor();
    await auditScreen(phone);
  });
});

// Readings are longest in feet.
test.describe('during a watch', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openApp({ settings: { units: 'imperial' } });
    await armWatch(phone, { radius: 65 });
    await phone.moveBoat(15, { bearingDeg: 90 });
  });

  test('Watch with the heatmap', async ({ phone, page }) => {
    await page.getByRole('switch', { name: 'Heatmap' }).click();
    await auditScreen(phone);
  });

  test('Watch with several notices', async ({ phone, page }) => {
    await phone.openTab('Settings');
    await page.getByRole('switch', { name: 'Early warning' }).click();
    await phone.openTab('Watch');
    await phone.setChecks({ powerSaving: false });
    await playJumpyGps(phone);
    await page.getByText('GPS is jumpy').waitFor();
    await auditScreen(phone);
  });

  test('Watch after an acknowledged drag', async ({ phone }) => {
    await dragBoat(phone);
    await phone.getButton('Acknowledge').click();
    await auditScreen(phone);
  });

  test('bunk view', async ({ phone }) => {
    await phone.getButton('Bunk view').click();
    await auditScreen(phone);
  });

  test('drag alarm', async ({ phone }) => {
    await dragBoat(phone);
    await auditAlarm(phone);
  });

  test('re-set confirmation', async ({ phone }) => {
    await dragBoat(phone);
    await phone.getButton('Re-set anchor here').click();
    await auditScreen(phone);
  });

  test('silenced GPS and battery alarms', async ({ phone }) => {
    await setBatteryLevel(phone, 9);
    await phone.setSimulator({ sky: 'none' });
    await phone.advanceTime(60);
    await phone.getButton('Silence 60 s').click();
    await auditAlarm(phone);
  });

  test('low battery alarm', async ({ phone }) => {
    await setBatteryLevel(phone, 19);
    await auditAlarm(phone);
  });

  test('screen error', async ({ phone }) => {
    await openThrowingScreen(phone);
    await auditScreen(phone);
  });
});
