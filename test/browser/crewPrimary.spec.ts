import { signIn } from './support/accountActions';
import { getShownText, openAsSkipper } from './support/crewActions';
import { expect, test } from './support/serverFixtures';
import { armWatch, getWatchState, holdButton, stopWatch } from './support/watchActions';

test.beforeEach(async ({ phone, secondPhone, server }) => {
  const { email } = await openAsSkipper(phone, server);
  await armWatch(phone);
  await secondPhone.openApp();
  await signIn(secondPhone, server, email);
});

test('a new primary takes over the same anchor and circle', async ({ phone, secondPhone }) => {
  await secondPhone.getButton('Make this device primary').click();

  await expect(getShownText(secondPhone, 'This phone is the primary')).toBeVisible();
  expect((await getWatchState(secondPhone)).setup).toEqual((await getWatchState(phone)).setup);
});

test('the replaced primary says so and keeps its watch', async ({ phone, secondPhone }) => {
  await secondPhone.getButton('Make this device primary').click();

  await expect(getShownText(phone, 'Another phone has taken over the watch')).toBeVisible();
  await expect(phone.getButton('Stop watch')).toBeVisible();
});

test('the replaced primary can reclaim its role from the idle chart', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.getButton('Make this device primary').click();
  await expect(getShownText(phone, 'Another phone has taken over the watch')).toBeVisible();
  await holdButton(phone, 'Stop watch');
  await secondPhone.openTab('Watch');
  await stopWatch(secondPhone);

  await phone.getButton('Make this device primary').click();

  await expect(phone.getButton('Drop anchor')).toBeVisible();
});

test('a phone far from the boat is asked first', async ({ secondPhone }) => {
  await secondPhone.moveBoat(400);
  await secondPhone.getButton('Make this device primary').click();

  await expect(secondPhone.page.getByRole('dialog')).toContainText('400 m from the boat');
  expect(await getWatchState(secondPhone)).toBeNull();
});

test('the arming gate blocks a takeover without background location', async ({ secondPhone }) => {
  await secondPhone.setChecks({ backgroundLocation: false });
  await secondPhone.getButton('Make this device primary').click();

  await expect(secondPhone.getButton('Allow location always')).toBeVisible();
  expect(await getWatchState(secondPhone)).toBeNull();
});

test('the owner’s second phone follows the watch without a code', async ({ secondPhone }) => {
  await secondPhone.getButton('Follow as crew').click();

  await expect(getShownText(secondPhone, 'This phone will ring')).toBeVisible();
});
