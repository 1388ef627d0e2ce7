import { getAlarm, getMemberRow, openAsCrew, openAsSkipper } from './support/crewActions';
import type { PhoneDriver } from './support/phoneDriver';
import { expect, test } from './support/serverFixtures';
import { armWatch } from './support/watchActions';

function getRollCallRow(phone: PhoneDriver) {
  return phone.page.getByTestId('roll-call-member').filter({ hasText: 'Forepeak' });
}

test.beforeEach(async ({ phone, secondPhone, server }) => {
  const { joinCode } = await openAsSkipper(phone, server);
  await armWatch(phone);
  await openAsCrew(secondPhone, joinCode);
  await phone.openTab('Crew');
  await expect(getMemberRow(phone, 'Forepeak')).toContainText('Can be woken');
});

test('rings a locked crew phone with the siren, marked as a test', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.setConditions({ isForeground: false });
  await phone.getButton('Start roll call').click();

  await expect
    .poll(() => secondPhone.getOutputs())
    .toMatchObject({
      siren: { sound: 'siren' },
      notification: { body: expect.stringContaining('This is a test') },
    });
});

test('shows who answered', async ({ phone, secondPhone }) => {
  await phone.getButton('Start roll call').click();
  await expect(getRollCallRow(phone)).toContainText('Waiting');

  await getAlarm(secondPhone, 'Crew roll call')
    .getByRole('button', { name: 'Acknowledge' })
    .click();

  await expect(getRollCallRow(phone)).toContainText('Answered');
  await expect(phone.page.getByText('1 of 1 answered')).toBeVisible();
});

test('shows who did not answer within a minute', async ({ phone, server }) => {
  await phone.getButton('Start roll call').click();
  await expect(getRollCallRow(phone)).toContainText('Waiting');

  await server.database.query("UPDATE roll_calls SET started_at = now() - interval '61 s'");

  await expect(getRollCallRow(phone)).toContainText('Didn’t answer');
});

test('shows who cannot be reached', async ({ phone, secondPhone }) => {
  await secondPhone.openTab('Crew');
  await secondPhone.page.getByRole('switch', { name: 'On watch' }).uncheck();
  await phone.getButton('Start roll call').click();

  await expect(getRollCallRow(phone)).toContainText('Can’t be reached');
});
