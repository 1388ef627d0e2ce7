import { requestCode, submitCode } from './support/accountActions';
import { getFollowStatus, getMemberRow, openAsCrew, openAsSkipper } from './support/crewActions';
import { auditScreen } from './support/screenAudit';
import { expect, test } from './support/serverFixtures';
import { openShareScreen, shareFirstLink } from './support/shareActions';
import { armWatch } from './support/watchActions';

const LONG_EMAIL = 'skipper.of.the.western.approaches@example.com';
const LONG_BOAT_NAME = 'Spirit of the Western Approaches II';
const LONG_DEVICE_NAME = 'Tablet in the starboard quarter berth';

test('Account, through signing in', async ({ phone, server }) => {
  await phone.openApp({ path: '/account' });
  await expect(phone.getButton('Send code')).toBeVisible();
  await auditScreen(phone, 'Account address');

  await requestCode(phone, LONG_EMAIL);
  await auditScreen(phone, 'Account code');

  await submitCode(phone, server.readCode(LONG_EMAIL));
  await expect(phone.getButton('Sign out')).toBeVisible();
  await auditScreen(phone, 'Account details');
});

test('Paywall', async ({ phone }) => {
  await phone.openApp({ path: '/paywall' });
  await expect(phone.getButton('Subscribe')).toBeEnabled();
  await auditScreen(phone);
});

test('Crew without a boat, and Join', async ({ phone, page }) => {
  await phone.openApp({ path: '/crew' });
  await expect(phone.getButton('Create a crew')).toBeVisible();
  await auditScreen(phone, 'Crew introduction');

  await phone.getButton('Join a boat').click();
  await phone.getTextbox('Join code').fill('WWWWWW');
  await phone.getButton('Join').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await auditScreen(phone, 'Join');
});

test('Share, through the first link', async ({ phone, server }) => {
  await openShareScreen(phone, server);
  await expect(phone.getTextbox('Boat name')).toBeVisible();
  await auditScreen(phone, 'Share without a link');

  await shareFirstLink(phone);
  await auditScreen(phone, 'Share with a link');
});

test('Crew on the primary, with long names', async ({ phone, secondPhone, server }) => {
  const { joinCode } = await openAsSkipper(phone, server, LONG_BOAT_NAME);
  await openAsCrew(secondPhone, joinCode, LONG_DEVICE_NAME);
  await phone.openTab('Crew');
  await expect(getMemberRow(phone, LONG_DEVICE_NAME)).toBeVisible();
  await auditScreen(phone);
});

test('Watch and Crew on a crew phone', async ({ phone, secondPhone, server }) => {
  const { joinCode } = await openAsSkipper(phone, server);
  await openAsCrew(secondPhone, joinCode);
  await armWatch(phone);
  await expect(getFollowStatus(secondPhone)).toContainText('This phone will ring');
  await auditScreen(secondPhone, 'Watch on a crew phone');

  await secondPhone.openTab('Crew');
  await expect(getMemberRow(secondPhone, 'Forepeak')).toBeVisible();
  await auditScreen(secondPhone, 'Crew on a crew phone');
});

test('Watch on a crew phone that cannot ring', async ({ phone, secondPhone, server }) => {
  const { joinCode } = await openAsSkipper(phone, server);
  await openAsCrew(secondPhone, joinCode);
  await auditScreen(secondPhone, 'Watch before arming');

  await armWatch(phone);
  await expect(getFollowStatus(secondPhone)).toContainText('This phone will ring');
  await secondPhone.setConditions({ isOnline: false });
  await secondPhone.setSimulator({ speed: 0 });
  await secondPhone.advanceTime(65);
  await expect(getFollowStatus(secondPhone)).toContainText('Link lost');
  await auditScreen(secondPhone, 'Watch with the link lost');
});
