import { createEmail, FUTURE_DATE, signIn as createAccount } from '../../backend/support/scenarios';
import type { TestServer } from '../../backend/support/testServer';
import { expect, type PhoneDriver } from './phoneDriver';

/** Creates an account with an active plan on the server, and resolves to its address. */
export async function createPremiumAccount(server: TestServer) {
  const { email } = await createAccount(server);
  await server.setPremiumUntil(email, FUTURE_DATE);
  return email;
}

export async function openAccount(phone: PhoneDriver) {
  await phone.openTab('Crew');
  await phone.getButton('Account').click();
}

export async function submitEmail(phone: PhoneDriver, email: string) {
  await phone.getTextbox('E-mail address').fill(email);
  await phone.getButton('Send code').click();
}

/** Resolves once the mail has been sent. */
export async function requestCode(phone: PhoneDriver, email: string) {
  await submitEmail(phone, email);
  await expect(phone.getTextbox('Sign-in code')).toBeVisible();
}

export async function submitCode(phone: PhoneDriver, code: string) {
  await phone.getTextbox('Sign-in code').fill(code);
  await phone.getButton('Sign in').click();
}

/** Completes the sign-in form that is on screen, with the code from the real mail. */
export async function completeSignInForm(phone: PhoneDriver, server: TestServer, email: string) {
  await requestCode(phone, email);
  await submitCode(phone, server.readCode(email));
  await expect(phone.getTextbox('Sign-in code')).toBeHidden();
}

/** Signs in through the Account screen, and ends on the Crew tab. Resolves to `email`. */
export async function signIn(phone: PhoneDriver, server: TestServer, email = createEmail()) {
  await openAccount(phone);
  await completeSignInForm(phone, server, email);
  await phone.getButton('Back').click();
  return email;
}
