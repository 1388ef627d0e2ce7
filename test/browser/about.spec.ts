import { expect, test } from './support/phoneDriver';
import { armWatch } from './support/watchActions';

test('opens from Settings with version, caveat, privacy and licence', async ({ phone, page }) => {
  await phone.openApp({ path: '/settings' });
  await phone.getButton(/^About/).click();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'An aid, not a lookout' })).toBeVisible();
  await expect(page.getByText('Map tiles come straight from Mapbox')).toBeVisible();
  await expect(page.getByText('SIL Open Font License')).toBeVisible();
});

test('a watch without an account sends no request, as the statement says', async ({
  phone,
  page,
  baseURL,
}) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  await phone.openApp();
  await armWatch(phone);
  await phone.advanceTime(120);
  await phone.moveBoat(200);
  await expect(phone.getButton('Acknowledge')).toBeVisible();
  expect(urls.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});
