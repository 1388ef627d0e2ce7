import { armAndSettle, dragInsideCircle, playJumpyGps } from './support/boatScenarios';
import { getAlarm, openAsCrew, openAsSkipper } from './support/crewActions';
import { expect, test } from './support/serverFixtures';
import { openShareScreen, shareFirstLink } from './support/shareActions';
import { armWatch, getWatchStatus } from './support/watchActions';
import { addKeepOutArea, addSector, openZoneList } from './support/zoneActions';

async function addZonesToWatch(phone) {
  await phone.moveBoat(15, { bearingDeg: 180 });
  await phone.getButton('Adjust').click();
  await openZoneList(phone);
  await addSector(phone, 135, 225);
  await addKeepOutArea(phone);
  await phone.getButton('Apply').click();
}

test.describe('a crew phone', () => {
  test.beforeEach(async ({ phone, secondPhone, server }) => {
    const { joinCode } = await openAsSkipper(phone, server);
    await openAsCrew(secondPhone, joinCode);
  });

  test('draws the zones', async ({ phone, secondPhone }) => {
    await armWatch(phone);

    await addZonesToWatch(phone);

    await expect(secondPhone.page.getByTestId('chart-sector')).toBeVisible();
    await expect(secondPhone.page.getByTestId('chart-keep-out-0')).toBeVisible();
  });

  test('names the boundary that was crossed', async ({ phone, secondPhone }) => {
    await armWatch(phone);
    await addZonesToWatch(phone);

    await phone.moveBoat(22, { bearingDeg: 90 });

    await expect(getAlarm(secondPhone, 'Outside the safe sector')).toBeVisible();
  });

  test('receives the early warning with the drift speed', async ({ phone, secondPhone }) => {
    await armAndSettle(phone);

    await dragInsideCircle(phone);

    await expect(getAlarm(secondPhone, 'The anchor may be dragging')).toContainText('Drift speed');
  });

  test('is not offered Steady GPS', async ({ phone, secondPhone }) => {
    await armWatch(phone);
    await playJumpyGps(secondPhone);
    await expect(getWatchStatus(secondPhone)).toContainText('Armed');

    await secondPhone.getButton('Ready for the night?').click();

    await expect(secondPhone.page.getByText('Precise location, always')).toBeVisible();
    await expect(secondPhone.page.getByText('Steady GPS')).toHaveCount(0);
  });
});

test('the public page draws the zones', async ({ phone, secondPhone, server }) => {
  await openShareScreen(phone, server);
  const url = await shareFirstLink(phone);
  await phone.getButton('Back').click();
  await addZonesToWatch(phone);

  await secondPhone.page.goto(url);

  await expect(secondPhone.page.locator('#chart-sector')).toBeVisible();
  await expect(secondPhone.page.locator('#chart-keep-out-0')).toBeVisible();
});
