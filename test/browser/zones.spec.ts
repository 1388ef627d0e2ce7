import { createEmail } from '../backend/support/scenarios';
import { completeSignInForm, createPremiumAccount, signIn } from './support/accountActions';
import { getAlarm } from './support/crewActions';
import { openLatestSession } from './support/historyActions';
import { expect, test } from './support/serverFixtures';
import { confirmArming, getField, getWatchState } from './support/watchActions';
import {
  addKeepOutArea,
  addSector,
  dragHandle,
  dropAnchorAndFallBack,
  getHandlePoint,
  openZoneList,
  typeSector,
} from './support/zoneActions';

const getSetup = async (phone) => (await getWatchState(phone)).setup;
const getCorners = (phone) => phone.getButton(/^Corner \d+$/);

async function expectRefusal(phone, message) {
  await expect(phone.page.getByText(message)).toBeInViewport();
  await expect(phone.getButton('Done')).toBeDisabled();
}

async function subscribe(phone, server) {
  await phone.getButton('Subscribe').click();
  await completeSignInForm(phone, server, createEmail());
}

test.describe('with premium', () => {
  test.beforeEach(async ({ phone, server }) => {
    await phone.openApp();
    await signIn(phone, server, await createPremiumAccount(server));
    await phone.openTab('Watch');
    await dropAnchorAndFallBack(phone);
    await openZoneList(phone);
  });

  test('leaving a typed sector rings an alarm that names it', async ({ phone }) => {
    await addSector(phone, 135, 225);
    await confirmArming(phone);

    await phone.moveBoat(30, { bearingDeg: 90 });

    await expect(getAlarm(phone, 'Outside the safe sector')).toBeVisible();
  });

  test('entering an area added during the watch rings an alarm that names it', async ({
    phone,
  }) => {
    await confirmArming(phone);
    await phone.getButton('Adjust').click();
    await openZoneList(phone);
    await addKeepOutArea(phone);
    await phone.getButton('Apply').click();

    await phone.moveBoat(33);

    await expect(getAlarm(phone, 'In a keep-out area')).toBeVisible();
  });

  test('History draws the zones', async ({ phone, page }) => {
    await addSector(phone, 90, 270);
    await addKeepOutArea(phone);
    await confirmArming(phone);

    await openLatestSession(phone);

    const chart = page.getByRole('img', { name: 'Chart' });
    await expect(chart.getByTestId('chart-sector')).toBeVisible();
    await expect(chart.getByTestId('chart-keep-out-0')).toBeVisible();
  });

  test.describe('the sector editor', () => {
    test.beforeEach(({ phone }) => phone.getButton(/^Add a safe sector/).click());

    test('a dragged handle sets its bearing', async ({ phone }) => {
      const east = await getHandlePoint(phone, 'Start of the sector');
      const west = await getHandlePoint(phone, 'End of the sector');
      const southEast = { x: east.x, y: east.y + (east.x - west.x) / 2 };

      await dragHandle(phone, 'Start of the sector', southEast);

      await expect(getField(phone, 'From')).toHaveValue('135');
    });

    test('refuses a sector that excludes the boat', async ({ phone }) => {
      await typeSector(phone, 270, 90);

      await expectRefusal(phone, 'The boat is outside this sector');
    });

    test('refuses a bearing above 360°', async ({ phone }) => {
      await typeSector(phone, 90, 400);

      await expectRefusal(phone, 'Enter 0 to 360°.');
    });

    test('asks before discarding typed bearings', async ({ phone }) => {
      await typeSector(phone, 100, 200);

      await phone.getButton('Cancel editing').click();
      await phone.getButton('Discard').click();

      await expect(phone.getButton(/^Add a safe sector/)).toBeVisible();
    });

    test('leaves over half of a small phone to the chart', async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });

      const sheet = page.getByRole('dialog', { name: 'Safe sector' });
      await expect(sheet).toBeInViewport({ ratio: 1 });
      expect((await sheet.boundingBox()).y).toBeGreaterThan(568 / 2);
    });
  });

  test.describe('the keep-out editor', () => {
    test.beforeEach(({ phone }) => phone.getButton(/^Add a keep-out area/).click());

    test('tapping the middle of an edge adds a corner', async ({ phone }) => {
      await phone.getButton('Add a corner after corner 1').click();

      await expect(getCorners(phone)).toHaveCount(5);
    });

    test('dragging the middle of an edge adds one corner', async ({ phone }) => {
      const { x, y } = await getHandlePoint(phone, 'Add a corner after corner 2');

      await dragHandle(phone, 'Add a corner after corner 2', { x: x + 50, y });

      await expect(getCorners(phone)).toHaveCount(5);
    });

    test('a removed corner is absent from the armed area', async ({ phone }) => {
      await phone.getButton('Corner 2').click();
      await phone.getButton('Remove corner').click();

      await phone.getButton('Done').click();
      await confirmArming(phone);

      expect((await getSetup(phone)).keepOut[0]).toHaveLength(3);
    });

    test('refuses an outline that crosses itself', async ({ phone }) => {
      const { x, y } = await getHandlePoint(phone, 'Add a corner after corner 2');

      await dragHandle(phone, 'Corner 1', { x: x + 60, y });

      await expectRefusal(phone, 'The outline crosses itself');
    });

    test('refuses corners that lie on one line', async ({ phone }) => {
      await phone.getButton('Corner 4').click();
      await phone.getButton('Remove corner').click();
      const oppositeEdge = await getHandlePoint(phone, 'Add a corner after corner 1');

      await dragHandle(phone, 'Corner 3', oppositeEdge);

      await expectRefusal(phone, 'This shape has no area');
    });

    test('refuses an area that contains the boat', async ({ phone }) => {
      await phone.moveBoat(30);

      await expectRefusal(phone, 'The boat is inside this area');
    });
  });
});

test('the draft survives the trip to the paywall', async ({ phone, server }) => {
  await phone.openApp();
  await dropAnchorAndFallBack(phone);
  await getField(phone, 'Depth').fill('7,5');

  await openZoneList(phone);
  await subscribe(phone, server);
  await phone.getButton('Close zones').click();

  await expect(getField(phone, 'Depth')).toHaveValue('7,5');
});

test.describe('after premium lapses', () => {
  test.beforeEach(async ({ phone, page, server }) => {
    await phone.openApp();
    await dropAnchorAndFallBack(phone);
    await openZoneList(phone);
    await subscribe(phone, server);
    await addSector(phone, 135, 225);
    await confirmArming(phone);
    await page.evaluate(() => window.ridingLight.services.ports.billing.lapsePlan());
    await page.waitForFunction(
      () => !window.ridingLight.services.premium.store.getState().isPremium,
    );
    await phone.getButton('Adjust').click();
  });

  test('an adjusted watch keeps its zones', async ({ phone }) => {
    await getField(phone, 'Depth').fill('8');
    await phone.getButton('Apply').click();

    await phone.moveBoat(30, { bearingDeg: 90 });

    await expect(getAlarm(phone, 'Outside the safe sector')).toBeVisible();
    expect((await getSetup(phone)).depthM).toBe(8);
  });

  test('a zone can be deleted', async ({ phone }) => {
    await openZoneList(phone);

    await phone.getButton('Delete safe sector').click();
    await phone.getButton('Delete').click();
    await phone.getButton('Apply').click();

    expect((await getSetup(phone)).sector).toBeNull();
  });

  test('adding a zone opens the paywall', async ({ phone }) => {
    await openZoneList(phone);

    await phone.getButton(/^Add a keep-out area/).click();

    await expect(phone.getButton('Subscribe')).toBeVisible();
  });
});
