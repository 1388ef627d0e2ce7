import { createEmail } from '../backend/support/scenarios';
import { completeSignInForm } from './support/accountActions';
import { expect, test } from './support/serverFixtures';
import { armWatch } from './support/watchActions';

function setStoreState(phone, patch) {
  return phone.page.evaluate(
    (value) => window.ridingLight.services.ports.billing.state.setState(value),
    patch,
  );
}

function getStoreState(phone) {
  return phone.page.evaluate(() => window.ridingLight.services.ports.billing.state.getState());
}

function changePlan(phone, method: 'activatePlan' | 'lapsePlan') {
  return phone.page.evaluate((name) => window.ridingLight.services.ports.billing[name](), method);
}

function getPremiumHeading(phone) {
  return phone.page.getByRole('heading', { name: 'You have Premium' });
}

async function isPremiumOnServer(server, email) {
  const query = 'SELECT 1 FROM users WHERE email = $1 AND premium_until > now()';
  return (await server.database.query(query, [email])).length > 0;
}

/** Presses a button of the paywall and completes the sign-in that follows. Returns the address. */
async function startCheckout(phone, server, buttonName = 'Subscribe') {
  const email = createEmail();
  await phone.getButton(buttonName).click();
  await completeSignInForm(phone, server, email);
  return email;
}

async function buyPremium(phone, server) {
  const email = await startCheckout(phone, server);
  await expect(getPremiumHeading(phone)).toBeVisible();
  return email;
}

test.describe('the paywall', () => {
  test.beforeEach(({ phone }) => phone.openApp({ path: '/paywall' }));

  test('shows the price of the store and the renewal terms', async ({ page }) => {
    await expect(page.getByText('£19.99 a year, until you cancel')).toBeInViewport();
    await expect(page.getByText('renews automatically')).toBeVisible();
  });

  test('leads to Join a boat without a sign-in', async ({ phone, page }) => {
    await expect(phone.getButton('Join a boat')).toBeInViewport();
    await phone.getButton('Join a boat').click();
    await expect(page).toHaveURL('/join');
  });

  test('signs in, buys and records the plan on the server', async ({ phone, server }) => {
    const email = await buyPremium(phone, server);
    expect(await isPremiumOnServer(server, email)).toBe(true);
    await expect(phone.getButton('Manage subscription')).toBeInViewport();
  });

  for (const [name, storeState, message] of [
    ['a cancelled payment', { nextOutcome: 'cancelled' }, 'Cancelled. You have not been charged.'],
    ['a pending payment', { nextOutcome: 'pending' }, 'Your payment is waiting for approval.'],
    ['a failed payment', { nextOutcome: 'failed' }, 'That didn’t go through.'],
    ['an unreachable store', { isReachable: false }, 'Can’t reach Google Play.'],
  ]) {
    test(`reports ${name} and grants nothing`, async ({ phone, page, server }) => {
      await expect(phone.getButton('Subscribe')).toBeEnabled();
      await setStoreState(phone, storeState);
      const email = await startCheckout(phone, server);
      await expect(page.getByText(message)).toBeInViewport();
      expect(await isPremiumOnServer(server, email)).toBe(false);
    });
  }

  test('starts the plan when a pending payment is approved', async ({ phone, page, server }) => {
    await setStoreState(phone, { nextOutcome: 'pending' });
    await startCheckout(phone, server);
    await page.getByText('waiting for approval').waitFor();
    await changePlan(phone, 'activatePlan');
    await expect(getPremiumHeading(phone)).toBeVisible();
  });

  test('submits a purchase that the server missed after a restart', async ({
    phone,
    page,
    server,
  }) => {
    await page.route('**/account/purchases', (route) => route.abort());
    await startCheckout(phone, server);
    await expect(page.getByText('our server hasn’t confirmed it yet')).toBeVisible();
    expect(await getStoreState(phone)).toHaveProperty('finishedTransactionIds', []);
    await page.reload();
    await page.unroute('**/account/purchases');
    await phone.advanceTime(10);
    await expect(getPremiumHeading(phone)).toBeVisible();
  });

  test('restores a subscription that the store holds', async ({ phone, server }) => {
    await changePlan(phone, 'activatePlan');
    const email = await startCheckout(phone, server, 'Restore subscription');
    await expect(getPremiumHeading(phone)).toBeVisible();
    expect(await isPremiumOnServer(server, email)).toBe(true);
  });

  test('reports that there is nothing to restore', async ({ phone, page, server }) => {
    await startCheckout(phone, server, 'Restore subscription');
    await expect(page.getByText('has no running subscription')).toBeInViewport();
  });

  test('refuses to restore the subscription of another account', async ({
    phone,
    secondPhone,
    server,
  }) => {
    await buyPremium(phone, server);
    await secondPhone.openApp({ path: '/paywall' });
    await setStoreState(secondPhone, await getStoreState(phone));
    await startCheckout(secondPhone, server, 'Restore subscription');
    await expect(
      secondPhone.page.getByText('belongs to another Riding Light account'),
    ).toBeVisible();
  });

  test('keeps the plan through an offline restart', async ({ phone, page, server }) => {
    await buyPremium(phone, server);
    await phone.setConditions({ isOnline: false });
    await page.reload();
    await expect(getPremiumHeading(phone)).toBeVisible();
  });

  test('offers the subscription again after a lapse', async ({ phone, server }) => {
    const email = await buyPremium(phone, server);
    await changePlan(phone, 'lapsePlan');
    await expect(phone.getButton('Subscribe')).toBeEnabled();
    expect(await isPremiumOnServer(server, email)).toBe(false);
  });
});

test('loads the price again after a failure', async ({ phone, page }) => {
  await phone.openApp({ path: '/paywall', conditions: { isOnline: false } });
  await expect(page.getByText('Can’t get the price from Google Play.')).toBeVisible();
  await phone.setConditions({ isOnline: true });
  await phone.getButton('Try again').click();
  await expect(phone.getButton('Subscribe')).toBeEnabled();
});

test('opens the screen that was asked for, with no paywall behind it', async ({
  phone,
  page,
  server,
}) => {
  await phone.openApp();
  await armWatch(phone);
  await phone.getButton(/^Share/).click();
  await startCheckout(phone, server);
  await expect(page).toHaveURL('/share');
  await phone.getButton('Back').click();
  await expect(page).toHaveURL('/');
});

test.describe('alert tones', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openApp({ path: '/settings' });
    await phone.getButton('GPS stale tone: Sonar').click();
  });

  test('a free user can preview a tone', async ({ phone }) => {
    await phone.setSimulator({ speed: 0 });
    await phone.getButton('Play Knock').click();
    await expect.poll(() => phone.getOutputs()).toHaveProperty('siren.sound', 'knock');
  });

  test('the choice of a free user applies after paying', async ({ phone, page, server }) => {
    await page.getByRole('radio', { name: 'Knock' }).click();
    await startCheckout(phone, server);
    await expect(phone.getButton('GPS stale tone: Knock')).toBeVisible();
  });

  test('the choice of a premium user applies at once', async ({ phone, page, server }) => {
    await page.getByRole('radio', { name: 'Knock' }).click();
    await startCheckout(phone, server);
    await page.getByRole('radio', { name: 'Chime' }).click();
    await expect(phone.getButton('GPS stale tone: Chime')).toBeVisible();
  });

  test('the alert rings with the chosen tone', async ({ phone, page, server }) => {
    await page.getByRole('radio', { name: 'Knock' }).click();
    await startCheckout(phone, server);
    await phone.openTab('Watch');
    await armWatch(phone);
    await phone.moveBoat(0, { accuracyM: 50 });
    await phone.advanceTime(35);
    await expect.poll(() => phone.getOutputs()).toHaveProperty('siren.sound', 'knock');
  });

  test('leaving the paywall discards the choice', async ({ phone, page, server }) => {
    await setStoreState(phone, { nextOutcome: 'pending' });
    await page.getByRole('radio', { name: 'Knock' }).click();
    await startCheckout(phone, server);
    await page.getByText('waiting for approval').waitFor();
    await phone.getButton('Back').click();
    await changePlan(phone, 'activatePlan');
    await phone.getButton('Account Signed in · Premium').click();
    await phone.getButton(/^Premium/).click();
    await expect(getPremiumHeading(phone)).toBeVisible();
    await page.goto('/settings');
    await expect(phone.getButton('GPS stale tone: Sonar')).toBeVisible();
  });
});
