import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createSharedWatch } from '../backend/support/sharedWatch';
import { startTestServer, type TestServer } from '../backend/support/testServer';
import { DRAG_ALARM } from '../backend/support/wireFixtures';
import { expect, test } from './support/serverFixtures';

const ALARM_STATUS = { state: 'alarm', distanceM: 31, alarms: [DRAG_ALARM] };

function getStateHeading(page: Page) {
  return page.getByRole('heading', { level: 2 });
}

function getStatusCard(page: Page) {
  return page.getByRole('region', { name: 'Watch' });
}

test('shows an alarm without being reloaded', async ({ page, server }) => {
  const { link, writeStatus } = await createSharedWatch(server);
  await page.goto(link.url);
  await expect(getStateHeading(page)).toHaveText('Armed');

  await writeStatus(ALARM_STATUS);

  await expect(getStatusCard(page)).toContainText(/Alarm.*31 m.*Anchor dragging/);
  await expect(page.getByRole('status')).toHaveText('Alarm');
});

test('shows the chart once the first status arrives', async ({ page, server }) => {
  const { link, writeStatus } = await createSharedWatch(server, { status: null });
  await page.goto(link.url);
  await expect(page.getByText('Waiting for the boat’s first position')).toBeVisible();

  await writeStatus({});

  await expect(page.locator('#chart-boat')).toBeVisible();
});

test('keeps a selection of the position through an update', async ({ page, server }) => {
  const { link, writeStatus } = await createSharedWatch(server);
  await page.goto(link.url);
  await page.getByText("50°07.401'N").selectText();

  await writeStatus({ distanceM: 17 });

  await expect(getStatusCard(page)).toContainText('17 m');
  expect(await page.evaluate(() => String(getSelection()))).toContain("50°07.401'N");
});

test('turns into "not found" in an open tab when the link is revoked', async ({ page, server }) => {
  const { skipper, link } = await createSharedWatch(server);
  await page.goto(link.url);

  await server.backend.revokeShare(skipper, link.id);

  await expect(page.getByRole('heading', { name: 'Link not found' })).toBeVisible();
  expect(await page.content()).not.toMatch(/Tern|50°07/);
});

test('stops saying Armed while the viewer is offline', async ({ page, context, server }) => {
  const { link } = await createSharedWatch(server);
  await page.clock.install();
  await page.goto(link.url);

  await context.setOffline(true);
  await page.clock.fastForward('05:00');

  await expect(getStatusCard(page)).toContainText(/Link lost.*Last seen 12 m.*5 min ago/);
  await expect(page.locator('#chart-stale-boat')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('This page can’t update');
});

test('recovers when the viewer is back online', async ({ page, context, server }) => {
  const { link } = await createSharedWatch(server);
  await page.clock.install();
  await page.goto(link.url);
  await context.setOffline(true);
  await page.clock.fastForward('01:00');
  await expect(page.getByRole('alert')).toBeVisible();

  await context.setOffline(false);

  await expect(getStateHeading(page)).toHaveText('Armed');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('loads its fonts and styles with no policy violation', async ({ page, server }) => {
  const { link } = await createSharedWatch(server);
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));
  await page.goto(link.url);

  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map((font) => font.status)))
    .toEqual(['loaded', 'loaded']);
  expect(consoleMessages).toEqual([]);
});

test('fits a long name on a 320-point screen', async ({ page, server }) => {
  const { link } = await createSharedWatch(server, { boatName: 'W'.repeat(60) });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(link.url);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`passes axe with each layout and tone in the ${colorScheme} scheme`, async ({
    page,
    server,
  }) => {
    const urls = [`${server.url}/s/unknown`];
    for (const status of [null, {}, ALARM_STATUS, { state: 'stale' }, { state: 'ended' }]) {
      urls.push((await createSharedWatch(server, { status })).link.url);
    }
    await page.emulateMedia({ colorScheme });
    for (const url of urls) {
      await page.goto(url);
      const axe = new AxeBuilder({ page }).options({
        rules: { 'color-contrast-enhanced': { enabled: true } },
      });
      expect((await axe.analyze()).violations).toEqual([]);
    }
  });
}

test.describe('opened during a database outage', () => {
  test.beforeEach(async ({ page, server }) => {
    const { link } = await createSharedWatch(server);
    await server.testDatabase.startOutage();
    await page.goto(link.url);
    await expect(page.getByRole('heading', { name: 'Not available just now' })).toBeVisible();
  });
  test.afterEach(({ server }) => server.testDatabase.endOutage());

  test('shows no second notice when a refresh fails', async ({ page }) => {
    // The second request starts only once the first has been handled.
    await page.waitForRequest(page.url());
    await page.waitForRequest(page.url());
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('shows the watch once the outage ends', async ({ page, server }) => {
    await server.testDatabase.endOutage();
    await expect(getStateHeading(page)).toHaveText('Armed');
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('shows the state, the distance and the chart', async ({ page, server }) => {
    const { link } = await createSharedWatch(server);
    await page.goto(link.url);
    await expect(getStatusCard(page)).toContainText(/Armed.*12 m from the anchor/);
    await expect(page.locator('#chart-boat')).toBeVisible();
  });

  test('reloads by itself', async ({ page, server }) => {
    const { link, setStatusAge } = await createSharedWatch(server);
    await page.goto(link.url);
    await setStatusAge(60);
    await expect(getStateHeading(page)).toHaveText('Link lost', { timeout: 60_000 });
  });
});

test.describe('with a Mapbox token', () => {
  let mapboxServer: TestServer;
  let externalRequests;

  test.beforeAll(async () => {
    mapboxServer = await startTestServer({ settings: { MAPBOX_TOKEN: 'pk.test' } });
  });
  test.afterAll(() => mapboxServer.close());

  test.beforeEach(async ({ page, context }) => {
    externalRequests = [];
    await context.route(
      (url) => url.origin !== mapboxServer.url,
      async (route, request) => {
        externalRequests.push({ url: request.url(), referrer: request.headers().referer ?? '' });
        await route.fulfill({ path: 'assets/images/icon.png' });
      },
    );
    await page.goto((await createSharedWatch(mapboxServer)).link.url);
  });

  test('requests only tiles, and sends no referrer', () => {
    expect(externalRequests).not.toEqual([]);
    for (const { url, referrer } of externalRequests) {
      expect(url).toMatch(
        /^https:\/\/api\.mapbox\.com\/v4\/mapbox\.satellite\/18\/\d+\/\d+@2x\.jpg90\?access_token=pk\.test$/,
      );
      expect(referrer).toBe('');
    }
  });

  test('credits the imagery', async ({ page }) => {
    await expect(page.getByRole('figure').getByRole('link')).toHaveText([
      '© Mapbox',
      '© OpenStreetMap',
      '© Maxar',
      'Improve this map',
    ]);
  });
});
