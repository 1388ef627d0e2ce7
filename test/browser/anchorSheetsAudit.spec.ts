import { createPremiumAccount, signIn } from './support/accountActions';
import { test } from './support/serverFixtures';
import { auditScreen } from './support/screenAudit';
import { getField, openMoreOptions } from './support/watchActions';
import { addKeepOutArea, dropAnchorAndFallBack, openZoneList } from './support/zoneActions';

test.describe('Set anchor', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openApp();
    await dropAnchorAndFallBack(phone);
  });

  test('first drop', ({ phone }) => auditScreen(phone));

  test('more options with a warning and an error', async ({ phone }) => {
    await openMoreOptions(phone);
    await getField(phone, 'Rise still to come').fill('4');
    await getField(phone, 'Depth').fill('');
    await auditScreen(phone);
  });

  for (const method of ['Bearing', 'Track', 'Coordinates']) {
    test(`placement by ${method}`, async ({ phone, page }) => {
      await phone.getButton(/Already anchored/).click();
      await page.getByRole('radio', { name: method }).click();
      await auditScreen(phone);
    });
  }

  test('arming gate', async ({ phone }) => {
    await phone.setChecks({ volume: false });
    await phone.getButton('Arm').click();
    await phone.getButton('Arm anyway').waitFor();
    await auditScreen(phone);
  });
});

test.describe('zones', () => {
  test.beforeEach(async ({ phone, server }) => {
    await phone.openApp();
    await signIn(phone, server, await createPremiumAccount(server));
    await phone.openTab('Watch');
    await dropAnchorAndFallBack(phone);
    await openZoneList(phone);
  });

  test('zone list', async ({ phone }) => {
    await addKeepOutArea(phone);
    await auditScreen(phone);
  });

  test('safe sector editor', async ({ phone }) => {
    await phone.getButton(/^Add a safe sector/).click();
    await auditScreen(phone);
  });

  test('keep-out area editor', async ({ phone }) => {
    await phone.getButton(/^Add a keep-out area/).click();
    await auditScreen(phone);
  });
});
