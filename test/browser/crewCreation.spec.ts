import { createEmail } from '../backend/support/scenarios';
import { completeSignInForm, createPremiumAccount, signIn } from './support/accountActions';
import { getJoinCode } from './support/crewActions';
import { expect, test } from './support/serverFixtures';

test.beforeEach(({ phone }) => phone.openApp({ path: '/crew' }));

test('a free user pays and then continues to create the crew', async ({ phone, server }) => {
  await phone.getButton('Create a crew').click();
  await phone.getButton('Subscribe').click();
  await completeSignInForm(phone, server, createEmail());

  await phone.getTextbox('Boat name').fill('Tern');
  await phone.getButton('Create').click();

  await expect(getJoinCode(phone)).toHaveText(/^[A-Z\d]{6}$/);
});

test('a blank boat name is reported at its field', async ({ phone, server }) => {
  await signIn(phone, server, await createPremiumAccount(server));
  await phone.getButton('Create a crew').click();
  await phone.getButton('Create').click();

  await expect(phone.page.getByRole('alert')).toHaveText('Enter a name.');
});
