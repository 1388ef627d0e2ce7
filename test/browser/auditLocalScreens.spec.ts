import { playMotion } from './support/boatScenarios';
import { getSessionCards, openLatestSession } from './support/historyActions';
import { expect, test, type PhoneDriver } from './support/phoneDriver';
import { auditScreen } from './support/screenAudit';
import { armWatch, stopWatch } from './support/watchActions';

async function recordSessionWithAlarm(phone: PhoneDriver) {
  await phone.openApp();
  await armWatch(phone);
  await playMotion(phone, 600, (second) => ({ distanceM: second / 30, bearingDeg: second / 4 }));
  await phone.moveBoat(60);
  await phone.getButton('Acknowledge').click();
  await stopWatch(phone);
}

test('Empty History', async ({ phone }) => {
  await phone.openApp({ path: '/history' });
  await expect(phone.getButton('Go to the chart')).toBeVisible();
  await auditScreen(phone);
});

test('History', async ({ phone }) => {
  await recordSessionWithAlarm(phone);
  await armWatch(phone);
  await phone.openTab('History');
  await expect(getSessionCards(phone)).toHaveCount(2);
  await auditScreen(phone);
});

test('Session detail and its note', async ({ phone }) => {
  await recordSessionWithAlarm(phone);
  await openLatestSession(phone);
  await auditScreen(phone, 'Session detail');

  await phone.getButton('Edit name and note').click();
  await phone.getTextbox('Name').fill('The pool above the ferry, west bank');
  await auditScreen(phone, 'Session note');
});

test('Settings', async ({ phone }) => {
  await phone.openApp({ path: '/settings', settings: { staleTimeoutS: 60 } });
  await phone.getButton('GPS stale tone: Sonar').click();
  await auditScreen(phone);
});

test('About', async ({ phone, page }) => {
  await phone.openApp({ path: '/about' });
  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
  await auditScreen(phone);
});
