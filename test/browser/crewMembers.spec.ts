import {
  getFollowStatus,
  getJoinCode,
  getMemberRow,
  getShownText,
  getWatchingBanner,
  openAsCrew,
  openAsSkipper,
  submitJoinForm,
} from './support/crewActions';
import { expect, test } from './support/serverFixtures';

let joinCode: string;

test.beforeEach(async ({ phone, server }) => {
  ({ joinCode } = await openAsSkipper(phone, server));
  await phone.openTab('Crew');
});

test('joins by a code in any case, and is listed for the skipper', async ({
  phone,
  secondPhone,
}) => {
  await openAsCrew(secondPhone, joinCode.toLowerCase().replace(/^.{3}/, '$&-'));

  await expect(getMemberRow(phone, 'Forepeak')).toContainText(
    'Can be woken Seen just now · Battery 86%',
  );
});

test('joins by the shared link, which fills in the code', async ({ phone, secondPhone }) => {
  await phone.getButton('Invite crew').click();
  const { sharedText } = await phone.getOutputs();
  await secondPhone.openApp({ path: sharedText.split(' ').at(-1) });
  await expect(secondPhone.getTextbox('Join code')).toHaveValue(joinCode);

  await secondPhone.getButton('Join').click();

  await expect(getWatchingBanner(secondPhone)).toContainText('Tern');
});

test('refuses a code that has been replaced', async ({ phone, secondPhone }) => {
  await phone.getButton('New code').click();
  await expect(getJoinCode(phone)).not.toHaveText(joinCode);

  await secondPhone.openApp({ path: '/join' });
  await submitJoinForm(secondPhone, joinCode, 'Forepeak');

  await expect(secondPhone.page.getByRole('alert')).toContainText('wrong or has expired');
});

test('requires a name for the phone', async ({ secondPhone }) => {
  await secondPhone.openApp({ path: '/join' });
  await submitJoinForm(secondPhone, joinCode, ' ');

  await expect(secondPhone.page.getByRole('alert')).toHaveText('Enter a name.');
});

test.describe('after joining', () => {
  test.beforeEach(({ secondPhone }) => openAsCrew(secondPhone, joinCode));

  test('a crew phone says that no watch is running', async ({ secondPhone }) => {
    await expect(getFollowStatus(secondPhone)).toContainText('No anchor watch is running');
  });

  test('a name with quotes, angle brackets and emoji stays text', async ({
    phone,
    secondPhone,
  }) => {
    const boatName = `<b>"Sea" O'Tern</b> ⛵🦭`;
    await phone.getButton('Rename boat').click();
    await phone.getTextbox('Boat name').fill(boatName);
    await phone.getButton('Save').click();

    await expect(getWatchingBanner(secondPhone)).toContainText(boatName);
  });

  test('a removed phone is told, and gets its own controls back', async ({
    phone,
    secondPhone,
  }) => {
    await phone.getButton('Remove Forepeak').click();
    await phone.getButton('Remove').click();

    await expect(getShownText(secondPhone, 'This phone was removed from the crew')).toBeVisible();
    await expect(secondPhone.getButton('Drop anchor')).toBeVisible();
    await expect(getMemberRow(phone, 'Forepeak')).toBeHidden();
  });

  test('a phone that leaves is no longer listed', async ({ phone, secondPhone }) => {
    await expect(getMemberRow(phone, 'Forepeak')).toBeVisible();
    await secondPhone.openTab('Crew');
    await secondPhone.getButton('Leave the crew').click();
    await secondPhone.getButton('Leave').click();

    await expect(secondPhone.getButton('Join a boat')).toBeVisible();
    await expect(getMemberRow(phone, 'Forepeak')).toBeHidden();
  });

  test('the crew are told when the boat is deleted', async ({ phone, secondPhone }) => {
    await phone.getButton('Delete boat').click();
    await phone.getButton('Delete').click();

    await expect(phone.getButton('Create a crew')).toBeVisible();
    await expect(getShownText(secondPhone, 'The skipper has deleted the boat')).toBeVisible();
  });
});
