import { signIn } from './support/accountActions';
import { getShownText, getWatchingBanner, openAsCrew, openAsSkipper } from './support/crewActions';
import { expect, test } from './support/serverFixtures';
import { armWatch, getWatchStatus, holdButton } from './support/watchActions';

test('a crew phone is marked on the chart once it leaves the boat', async ({
  phone,
  secondPhone,
  server,
}) => {
  const { joinCode } = await openAsSkipper(phone, server);
  await armWatch(phone);
  await openAsCrew(secondPhone, joinCode);
  await expect(getWatchStatus(secondPhone)).toContainText('Armed');
  const marker = secondPhone.page.getByTestId('chart-marker-phone');
  await expect(marker).toBeHidden();

  await secondPhone.moveBoat(32, { bearingDeg: 180 });
  await secondPhone.advanceTime(15);

  await expect(marker).toBeVisible();
});

test('the owner has Share on a secondary phone', async ({ phone, secondPhone, server }) => {
  const { email } = await openAsSkipper(phone, server);
  await armWatch(phone);
  await secondPhone.openApp();
  await signIn(secondPhone, server, email);

  await secondPhone.getButton('Make this device primary').click();
  await getShownText(phone, 'Another phone has taken over the watch').waitFor();
  await holdButton(phone, 'Stop watch');

  await expect(getWatchingBanner(phone)).toBeVisible();
  await expect(phone.getButton('Share')).toBeVisible();
});
