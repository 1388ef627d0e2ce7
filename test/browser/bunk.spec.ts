import { expect, test } from './support/phoneDriver';
import { armWatch } from './support/watchActions';

async function openBunkView(phone) {
  await phone.openApp({ settings: { theme: 'day' } });
  await armWatch(phone);
  await phone.getButton('Bunk view').click();
  return phone.page.getByTestId('bunk-view');
}

test('the bunk view is black in the day theme', async ({ phone }) => {
  await expect(await openBunkView(phone)).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('the bunk view follows the state and the distance', async ({ phone, page }) => {
  const bunkView = await openBunkView(phone);
  await phone.moveBoat(17);
  await expect(bunkView.getByRole('status')).toContainText('Armed');
  await expect(page.getByTestId('bunk-distance')).toHaveText('17 m');
});

test('the bunk view shows no figure for a stale position', async ({ phone, page }) => {
  const bunkView = await openBunkView(phone);
  await phone.moveBoat(17);
  await phone.setSimulator({ sky: 'none' });
  await phone.advanceTime(31);
  await phone.getButton('Acknowledge').click();
  await expect(bunkView.getByRole('status')).toContainText('Stale');
  await expect(page.getByTestId('bunk-distance')).toHaveText('—');
});

test('the bunk view says when an alert is off', async ({ phone, page }) => {
  const bunkView = await openBunkView(phone);
  await page.evaluate(() => window.ridingLight.services.settings.update({ alertDrag: false }));
  await expect(bunkView).toContainText('Drag alert is off');
});

test('the bunk view says when nothing is watching', async ({ phone, page }) => {
  await phone.openApp({ path: '/bunk' });
  await expect(page.getByTestId('bunk-view')).toContainText('Not watching');
});

test('an alarm can be acknowledged over the bunk view', async ({ phone }) => {
  const bunkView = await openBunkView(phone);
  await phone.moveBoat(60);
  await phone.getButton('Acknowledge').click();
  await expect(bunkView).toContainText('Past 25 m limit');
});

test('closing the bunk view returns to the chart', async ({ phone }) => {
  const bunkView = await openBunkView(phone);
  await phone.getButton('Close bunk view').click();
  await expect(bunkView).toBeHidden();
  await expect(phone.getButton('Stop watch')).toBeVisible();
});
