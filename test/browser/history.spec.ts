import { MemoryStorage } from '../support/memoryStorage';
import { createRepository, recordSession } from '../support/recordedSessions';
import { deleteOpenSession, getSessionCards, openLatestSession } from './support/historyActions';
import { expect, test } from './support/phoneDriver';
import { armWatch, stopWatch } from './support/watchActions';

const STORAGE_PREFIX = 'phone-1/storage/';

function getHistoryKeys(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('history/')));
}

/** Stores sessions named "Night 1" (the newest) to "Night `sessionCount`", and reloads the app. */
async function storeSessions(page, sessionCount) {
  const storage = new MemoryStorage();
  const repository = createRepository(storage);
  for (let dayCount = 1; dayCount <= sessionCount; dayCount++) {
    const sessionId = await recordSession(repository, {
      startedAt: Date.now() - dayCount * 86_400_000,
    });
    await repository.writeNotes(sessionId, { name: `Night ${dayCount}`, note: '' });
  }
  await page.evaluate(
    (items) => items.forEach(([key, text]) => localStorage.setItem(key, text)),
    [...storage.items].map(([key, text]) => [STORAGE_PREFIX + key, text]),
  );
  await page.reload();
}

test('an empty History leads to the chart', async ({ phone }) => {
  await phone.openApp({ path: '/history' });

  await phone.getButton('Go to the chart').click();

  await expect(phone.getButton('Drop anchor')).toBeVisible();
});

test('check 11: offline, the alarm fires and the session is saved', async ({ phone, page }) => {
  await phone.openApp({ conditions: { isOnline: false } });
  await armWatch(phone);

  await phone.moveBoat(30);
  await phone.moveBoat(31);
  await expect.poll(async () => (await phone.getOutputs()).siren).toBeTruthy();
  await phone.getButton('Acknowledge').click();
  await stopWatch(phone);
  await page.reload();
  await phone.openTab('History');

  await expect(getSessionCards(phone)).toHaveText([/°.*Max 31 m.*1 alarm/]);
});

test('check 12: a deleted session disappears from History and storage', async ({ phone, page }) => {
  await phone.openApp();
  await armWatch(phone);
  await stopWatch(phone);
  await openLatestSession(phone);

  await deleteOpenSession(phone);

  await expect(page.getByText('No nights at anchor yet')).toBeVisible();
  expect(await getHistoryKeys(page)).toEqual([]);
});

test('the running session is marked', async ({ phone }) => {
  await phone.openApp();
  await armWatch(phone);

  await phone.openTab('History');

  await expect(getSessionCards(phone)).toContainText('In progress');
});

test('a watch that was never resumed shows as interrupted', async ({ phone, page }) => {
  await phone.openApp();
  await armWatch(phone);
  await page.addInitScript((key) => localStorage.removeItem(key), `${STORAGE_PREFIX}watch`);

  await page.goto('/history');

  await expect(getSessionCards(phone)).toContainText('Interrupted');
});

test('scrolling loads older sessions', async ({ phone, page }) => {
  await phone.openApp({ path: '/history' });
  await storeSessions(page, 40);
  await expect(getSessionCards(phone).first()).toContainText('Night 1');
  await expect(page.getByText('Night 40')).toHaveCount(0);

  await getSessionCards(phone).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Night 40')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a session with a corrupt track says so and shows the rest', async ({ phone, page }) => {
  await phone.openApp();
  await storeSessions(page, 1);
  const trackKey = (await getHistoryKeys(page)).find((key) => key.includes('/track/'));
  await page.evaluate((key) => localStorage.setItem(key, 'corrupt'), trackKey);

  await openLatestSession(phone);

  await expect(page.getByText('Part of this session couldn’t be read')).toBeVisible();
  await expect(phone.getButton(/Watch ended/)).toBeVisible();
});

test('a full store is reported and the unsaved session is still listed', async ({
  phone,
  page,
}) => {
  await phone.openApp();
  await page.evaluate(() => {
    window.ridingLight.services.ports.storage.setItem = () => Promise.reject(new Error('Full'));
  });
  await armWatch(phone);

  await phone.openTab('History');

  await expect(page.getByText('The latest records aren’t saved yet')).toBeVisible();
  await expect(getSessionCards(phone)).toHaveCount(1);
});

test('a link to an unknown session leads to History', async ({ phone, page }) => {
  await phone.openApp({ path: '/session/unknown' });

  await phone.getButton('Go to History').click();

  await expect(page.getByText('No nights at anchor yet')).toBeVisible();
});
