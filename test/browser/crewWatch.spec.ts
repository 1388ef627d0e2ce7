import { PAST_DATE } from '../backend/support/scenarios';
import {
  getAlarm,
  getFollowStatus,
  getMemberRow,
  getShownText,
  getWatchingBanner,
  openAsCrew,
  openAsSkipper,
} from './support/crewActions';
import { expect, test } from './support/serverFixtures';
import {
  armWatch,
  confirmArming,
  getWatchStatus,
  setManualRadius,
  stopWatch,
} from './support/watchActions';

let skipperEmail: string;

test.beforeEach(async ({ phone, secondPhone, server }) => {
  const { email, joinCode } = await openAsSkipper(phone, server);
  skipperEmail = email;
  await armWatch(phone);
  await openAsCrew(secondPhone, joinCode);
  await expect(getFollowStatus(secondPhone)).toContainText('This phone will ring');
});

test('the crew’s chart follows the boat', async ({ phone, secondPhone }) => {
  await secondPhone.moveBoat(300, { bearingDeg: 180 });
  await secondPhone.advanceTime(10);
  await phone.moveBoat(12);

  await expect(secondPhone.page.getByTestId('watch-distance')).toHaveText('12 m');
  await expect(getFollowStatus(secondPhone)).toContainText('You are 312 m from the boat');
});

test('the crew’s chart has no controls for the watch', async ({ secondPhone }) => {
  await expect(secondPhone.getButton(/^(Drop anchor|Adjust|Stop watch|Share)$/)).toHaveCount(0);
});

test('an adjusted radius reaches the crew', async ({ phone, secondPhone }) => {
  await phone.getButton('Adjust').click();
  await setManualRadius(phone, 40);
  await phone.getButton('Apply').click();

  await expect(secondPhone.page.getByTestId('watch-header')).toContainText('Limit 45 m');
});

test('the crew are told when the watch ends', async ({ phone, secondPhone }) => {
  await stopWatch(phone);

  await expect(getFollowStatus(secondPhone)).toContainText('The anchor watch has ended');
  await expect(getWatchingBanner(secondPhone)).not.toContainText('Watching');
});

test('a quiet primary shows as link lost', async ({ phone, secondPhone, server }) => {
  await phone.page.close();

  // The update is repeated because the primary's last write can still be in flight.
  await expect
    .poll(async () => {
      await server.database.query("UPDATE boats SET live_updated_at = now() - interval '61 s'");
      return getFollowStatus(secondPhone).textContent();
    })
    .toMatch(/Link lost.*The boat has gone quiet/);
  await expect(getWatchStatus(secondPhone)).not.toContainText('Armed');
});

test('an offline crew phone rings until the link returns', async ({ secondPhone }) => {
  await secondPhone.setConditions({ isOnline: false });
  await secondPhone.advanceTime(90);
  await expect(getAlarm(secondPhone, 'Link lost')).toContainText('This phone is offline');

  await secondPhone.setConditions({ isOnline: true });

  await expect(getAlarm(secondPhone)).toBeHidden();
});

test('an offline crew phone can arm its own watch', async ({ secondPhone }) => {
  await secondPhone.setConditions({ isOnline: false });
  await secondPhone.openTab('Crew');
  await secondPhone.getButton('Set my own anchor watch').click();
  await confirmArming(secondPhone);

  await secondPhone.moveBoat(100);

  await expect(getAlarm(secondPhone, 'Anchor dragging')).toBeVisible();
});

test('the bunk view shows link lost', async ({ secondPhone }) => {
  const bunkView = secondPhone.page.getByTestId('bunk-view');
  await secondPhone.getButton('Bunk view').click();
  await expect(bunkView).toContainText('Watching Tern');

  await secondPhone.setConditions({ isOnline: false });
  await secondPhone.advanceTime(60);

  await expect(bunkView).toContainText(/No link to Tern.*Link lost/);
});

test('an offline skipper is told that the crew cannot be reached', async ({ phone }) => {
  await phone.setConditions({ isOnline: false });
  await phone.advanceTime(30);

  await expect(getShownText(phone, 'Crew can’t be reached')).toBeVisible();
});

test('a lapse of premium is shown to skipper and crew', async ({ phone, secondPhone, server }) => {
  await server.setPremiumUntil(skipperEmail, PAST_DATE);

  await expect(getShownText(phone, 'Premium has lapsed')).toBeVisible();
  await expect(getFollowStatus(secondPhone)).toContainText('The skipper’s Premium has lapsed');
});

test('the skipper’s chart names a phone that has gone off watch', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.openTab('Crew');
  await secondPhone.page.getByRole('switch', { name: 'On watch' }).uncheck();

  await expect(getShownText(phone, 'Forepeak can’t be woken yet')).toBeVisible();
});

test('a crew phone can grant the permission that it needs to be woken', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.setChecks({ notifications: false });
  await phone.openTab('Crew');
  await expect(getFollowStatus(secondPhone)).toContainText('This phone can’t wake you');
  await expect(getMemberRow(phone, 'Forepeak')).toContainText('Can’t be woken');

  await secondPhone.openTab('Crew');
  await secondPhone.getButton('Allow notifications').click();

  await expect(getMemberRow(phone, 'Forepeak')).toContainText('Can be woken');
});

test('the crew are told when the skipper switches the drag alarm off', async ({
  phone,
  secondPhone,
}) => {
  await phone.openTab('Settings');
  await phone.page.getByRole('switch', { name: 'Drag alarm' }).click();
  await phone.getButton('Switch off').click();

  await expect(getFollowStatus(secondPhone)).toContainText('The boat’s drag alarm is off');
});
