import { expect, test } from './support/phoneDriver';

test.beforeEach(async ({ phone }) => {
  await phone.openApp({ checks: { location: false } });
  await phone.getButton('Drop anchor').click();
});

test('the anchor sheet names refused location instead of asking to wait', async ({ page }) => {
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await expect(page.getByText('Wait for one')).toBeHidden();
});

test('allowing location from the anchor sheet positions the pin', async ({ phone }) => {
  await phone.getButton('Allow location').click();
  await phone.advanceTime(15);

  await expect(phone.getButton('Anchor pin')).toBeVisible();
});
