import { formatPosition } from '@core/units/angle';

import { SIMULATION_ORIGIN } from '../../dev/simulation/origin';
import { PAST_DATE } from '../backend/support/scenarios';
import { deleteOpenSession, openLatestSession } from './support/historyActions';
import type { PhoneDriver } from './support/phoneDriver';
import { expect, test } from './support/serverFixtures';
import {
  expectLinkStatus,
  getLinkRow,
  getSharedText,
  openShareScreen,
  revokeLink,
  shareFirstLink,
} from './support/shareActions';
import { armWatch, setManualRadius, stopWatch } from './support/watchActions';

const POSITION_MESSAGE = `Tern is anchored at ${formatPosition(SIMULATION_ORIGIN)}.`;
/** Longer than the sync queue's longest retry delay. */
const RETRY_WAIT = { timeout: 45_000 };

async function leaveAndStopWatch(phone: PhoneDriver) {
  await phone.getButton('Back').click();
  await stopWatch(phone);
}

test('check 10: a free user who taps Share sees the paywall', async ({ phone, page }) => {
  await phone.openApp();
  await armWatch(phone);

  await phone.getButton('Share').click();

  await expect(page).toHaveURL(/\/paywall$/);
  await expect(phone.getButton(/^Subscribe/)).toBeVisible();
});

test.describe('before the first share', () => {
  test.beforeEach(({ phone, server }) => openShareScreen(phone, server));

  test('a link needs the boat’s name', async ({ phone, page }) => {
    await phone.getButton('Share a link').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  });

  test('a typed name survives leaving the screen', async ({ phone }) => {
    await phone.getTextbox('Boat name').fill('Tern');
    await phone.getButton('Back').click();
    await phone.getButton('Share').click();
    await expect(phone.getTextbox('Boat name')).toHaveValue('Tern');
  });

  test('offline, the position goes as text at once', async ({ phone }) => {
    await phone.setConditions({ isOnline: false });
    await phone.getTextbox('Boat name').fill('Tern');
    await phone.getButton('Send position as text').click();
    expect(await getSharedText(phone)).toBe(POSITION_MESSAGE);
  });

  test('offline, a link is queued until the phone is back online', async ({ phone }) => {
    await phone.setConditions({ isOnline: false });
    await phone.getTextbox('Boat name').fill('Tern');
    await phone.getButton('Share a link').click();
    await phone.advanceTime(5);
    await expect(getLinkRow(phone, 'Link queued')).toBeVisible();

    await phone.setConditions({ isOnline: true });

    await expect(getLinkRow(phone, 'Link to this watch')).toBeVisible(RETRY_WAIT);
  });
});

test.describe('with a shared link', () => {
  let email: string;
  let url: string;

  test.beforeEach(async ({ phone, server }) => {
    email = await openShareScreen(phone, server);
    url = await shareFirstLink(phone);
  });

  test('the message has the name, the position and a long token', async ({ phone }) => {
    expect(await getSharedText(phone)).toBe(`${POSITION_MESSAGE}\nFollow the anchor watch: ${url}`);
    expect(url).toMatch(/\/s\/[\w-]{32}$/);
  });

  test('the public page follows the boat', async ({ phone, secondPhone: { page } }) => {
    await page.goto(url);
    await phone.moveBoat(17);
    await expect(page.getByText('17 m from the anchor')).toBeVisible();
  });

  test('the public page follows an adjustment', async ({ phone, secondPhone: { page } }) => {
    await page.goto(url);
    await expect(page.getByText('Limit 25 m', { exact: true })).toBeVisible();

    await phone.getButton('Back').click();
    await phone.getButton('Adjust').click();
    await setManualRadius(phone, 40);
    await phone.getButton('Apply').click();

    await expect(page.getByText('Limit 45 m', { exact: true })).toBeVisible();
  });

  test('the public page says that the watch ended', async ({ phone, secondPhone: { page } }) => {
    await page.goto(url);
    await phone.moveBoat(9);
    await leaveAndStopWatch(phone);
    await expect(page.getByRole('main')).toContainText(/Watch ended\s+Last seen 9 m/);
  });

  test('a link can be revoked with no watch and no premium', async ({ phone, page, server }) => {
    await leaveAndStopWatch(phone);
    await server.setPremiumUntil(email, PAST_DATE);
    await page.reload();
    await phone.getButton('Share').click();
    await expect(page.getByText('Sharing needs Premium')).toBeVisible();

    await revokeLink(phone);

    await expect(page.getByText('No active links')).toBeVisible();
    await expectLinkStatus(url, 404);
  });

  test('an offline revoke is pending until the server has it', async ({ phone }) => {
    await phone.setConditions({ isOnline: false });
    await revokeLink(phone);
    await expect(getLinkRow(phone, 'Revoke pending')).toBeVisible();
    await expectLinkStatus(url, 200);

    await phone.setConditions({ isOnline: true });

    await expect(getLinkRow(phone, 'Revoke pending')).toBeHidden(RETRY_WAIT);
    await expectLinkStatus(url, 404);
  });

  test('check 12: a session deleted in History disappears, and its link is not found', async ({
    phone,
    secondPhone: { page },
  }) => {
    await page.goto(url);
    await leaveAndStopWatch(phone);
    await openLatestSession(phone);

    await deleteOpenSession(phone);

    await expect(phone.page.getByText('No nights at anchor yet')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Link not found' })).toBeVisible();
    await expectLinkStatus(url, 404);
  });

  test('an offline deletion is pending in History until the server has it', async ({ phone }) => {
    await leaveAndStopWatch(phone);
    await phone.setConditions({ isOnline: false });
    await openLatestSession(phone);
    await deleteOpenSession(phone);
    await expect(phone.page.getByText('Deletion pending')).toBeVisible();

    await phone.setConditions({ isOnline: true });

    await expect(phone.page.getByText('Deletion pending')).toBeHidden(RETRY_WAIT);
    await expectLinkStatus(url, 404);
  });
});
