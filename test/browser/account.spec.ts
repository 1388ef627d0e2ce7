import { createEmail, getWrongCode } from '../backend/support/scenarios';
import {
  completeSignInForm,
  createPremiumAccount,
  openAccount,
  requestCode,
  submitCode,
  submitEmail,
} from './support/accountActions';
import { expect, test } from './support/serverFixtures';

let email: string;

test.beforeEach(async ({ phone }) => {
  email = createEmail();
  await phone.openApp();
  await openAccount(phone);
});

test('signs in with the mailed code, whatever the case and spaces', async ({ phone, server }) => {
  await requestCode(phone, ` ${email.toUpperCase()} `);
  await submitCode(phone, server.readCode(email).replace(/^\d{3}/, '$& '));

  await expect(phone.page.getByText(email, { exact: true })).toBeVisible();
  await expect(phone.getButton(/Free plan/)).toBeVisible();
});

test('stays signed in after a restart', async ({ phone, server }) => {
  await completeSignInForm(phone, server, email);
  await phone.page.reload();

  await expect(phone.page.getByText(email)).toBeVisible();
});

test('shows the end date of a premium plan', async ({ phone, server }) => {
  await completeSignInForm(phone, server, await createPremiumAccount(server));

  await expect(phone.getButton(/Premium/)).toContainText('1 Jan 2100');
});

test('reports an invalid address at its field', async ({ phone }) => {
  await submitEmail(phone, 'skipper@');

  await expect(phone.page.getByRole('alert')).toContainText('Enter an e-mail address');
});

test('refuses a wrong code and then accepts the right one', async ({ phone, server }) => {
  await requestCode(phone, email);
  await submitCode(phone, getWrongCode(server.readCode(email)));
  await expect(phone.page.getByRole('alert')).toContainText('That code is wrong');

  await submitCode(phone, server.readCode(email));

  await expect(phone.getButton('Sign out')).toBeVisible();
});

test('mails a new code on request', async ({ phone, server }) => {
  await requestCode(phone, email);
  await phone.getButton('Send a new code').click();

  await expect(phone.page.getByText('A new code is on its way')).toBeVisible();
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(2);
});

test('keeps the address for a retry while the server is unreachable', async ({ phone }) => {
  await phone.page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await submitEmail(phone, email);
  await expect(phone.page.getByText('Check your connection and try again')).toBeVisible();

  await phone.getButton('Send code').click();

  await expect(phone.page.getByText(`sent to ${email}`)).toBeVisible();
});

test('stays signed out after a restart', async ({ phone, server }) => {
  await completeSignInForm(phone, server, email);
  await phone.getButton('Sign out').click();
  await expect(phone.getTextbox('E-mail address')).toBeVisible();

  await phone.page.reload();

  await expect(phone.getTextbox('E-mail address')).toBeVisible();
});

test('deletes the account after warning about the subscription', async ({ phone, server }) => {
  await completeSignInForm(phone, server, email);
  await phone.getButton('Delete account').click();
  await expect(phone.page.getByRole('dialog')).toContainText('cancel it separately');

  await phone.getButton('Delete for good').click();

  await expect(phone.getTextbox('E-mail address')).toBeVisible();
  expect(await server.database.query('SELECT 1 FROM users WHERE email = $1', [email])).toEqual([]);
});
