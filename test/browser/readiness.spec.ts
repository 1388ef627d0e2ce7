import { expect, test, type PhoneDriver } from './support/phoneDriver';
import { armWatch, getWatchState } from './support/watchActions';

async function requestArming(phone: PhoneDriver) {
  await phone.getButton('Drop anchor').click();
  await phone.getButton('Arm').click();
}

function getGate(phone: PhoneDriver) {
  return phone.page.getByRole('dialog', { name: 'Ready for the night?' });
}

test('arming takes no extra tap when every line passes', async ({ phone }) => {
  await phone.openApp();

  await requestArming(phone);

  await expect(phone.getButton('Stop watch')).toBeVisible();
});

test('arming is blocked without background location', async ({ phone }) => {
  await phone.openApp({ checks: { backgroundLocation: false } });

  await requestArming(phone);

  await expect(getGate(phone)).toContainText('The watch cannot be armed');
  await expect(phone.getButton('Arm anyway')).toBeHidden();
  expect(await getWatchState(phone)).toBeNull();
});

test('granting background location unblocks arming', async ({ phone }) => {
  await phone.openApp({ checks: { backgroundLocation: false } });
  await requestArming(phone);

  await phone.getButton('Allow location always').click();
  await phone.getButton('Arm now').click();

  await expect(phone.getButton('Stop watch')).toBeVisible();
});

test('a phone that is not charging can be armed anyway', async ({ phone }) => {
  await phone.openApp({ conditions: { battery: { pct: 80, isCharging: false } } });
  await requestArming(phone);
  await expect(getGate(phone)).toContainText('Not on charge: 80%');

  await phone.getButton('Arm anyway').click();

  await expect(phone.getButton('Stop watch')).toBeVisible();
});

test('a line that fails during the watch shows on the chart', async ({ phone, page }) => {
  await phone.openApp();
  await armWatch(phone);

  await phone.setChecks({ powerSaving: false });
  await phone.advanceTime(4);

  await expect(page.getByText('Power saving is on')).toBeVisible();
});

test('the button of a failing line resolves it', async ({ phone, page }) => {
  await phone.openApp({ checks: { volume: false } });
  await phone.getButton('Ready for the night?').click();

  await phone.getButton('Turn up the volume').click();

  await expect(page.getByText('The volume is up')).toBeVisible();
});

test('the test alarm rings on a locked phone', async ({ phone }) => {
  await phone.openApp({ path: '/readiness' });
  await phone.getButton('Test the alarm').click();

  await phone.setConditions({ isForeground: false });
  await phone.advanceTime(11);

  expect(await phone.getOutputs()).toMatchObject({
    siren: { sound: 'siren' },
    notification: { title: 'Test alarm' },
  });
});

test('the test alarm is acknowledged on the Alarm screen', async ({ phone }) => {
  await phone.openApp({ path: '/readiness' });
  await phone.getButton('Test the alarm').click();
  await phone.advanceTime(11);

  await phone.getButton('Acknowledge').click();

  await expect(phone.getButton('Test the alarm')).toBeVisible();
  expect((await phone.getOutputs()).siren).toBeNull();
});
