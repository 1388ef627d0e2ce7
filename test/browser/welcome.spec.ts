import { expect, test } from './support/phoneDriver';
import { FIRST_START } from './support/shellActions';

test('the first start shows the seamanship caveat', async ({ phone, page }) => {
  await phone.openApp(FIRST_START);

  await expect(page.getByText(/does not replace a well-set anchor/)).toBeVisible();
});

test('granting the three permissions leads to the chart', async ({ phone }) => {
  await phone.openApp(FIRST_START);

  await phone.getButton('Continue').click();
  await phone.getButton('Allow location').click();
  await phone.getButton('Allow notifications').click();
  await phone.getButton('Let it run all night').click();
  await phone.getButton('Get started').click();

  await expect(phone.getButton('Drop anchor')).toBeEnabled();
});

test('a refused permission states its consequence', async ({ phone, page }) => {
  await phone.openApp({ ...FIRST_START, conditions: { deniesRequests: true } });
  await phone.getButton('Continue').click();

  await phone.getButton('Allow location').click();

  await expect(page.getByText('The watch cannot be armed without it')).toBeVisible();
  await expect(phone.getButton('Try again')).toBeVisible();
});

test('Welcome does not return after a restart', async ({ phone, page }) => {
  await phone.openApp(FIRST_START);
  await phone.getButton('Continue').click();
  await phone.getButton('Not now').click();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Watch' })).toBeVisible();
});

test('a deep link that started the app opens after Welcome', async ({ phone, page }) => {
  await phone.openApp({ ...FIRST_START, path: '/readiness' });

  await phone.getButton('Continue').click();
  await phone.getButton('Not now').click();

  await expect(page.getByRole('heading', { name: 'Ready for the night?' })).toBeVisible();
});

test('an unknown link offers the chart', async ({ phone }) => {
  await phone.openApp({ path: '/unknown' });

  await phone.getButton('Open the chart').click();

  await expect(phone.getButton('Drop anchor')).toBeVisible();
});
