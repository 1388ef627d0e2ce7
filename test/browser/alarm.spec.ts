import { dragBoat, setBatteryLevel } from './support/boatScenarios';
import { getAlarm } from './support/crewActions';
import { expect, test } from './support/phoneDriver';
import { openThrowingScreen } from './support/shellActions';
import { armWatch, getWatchState, holdButton } from './support/watchActions';

test.beforeEach(async ({ phone }) => {
  await phone.openApp();
  await armWatch(phone);
});

test('check 4: fixes at 30 m and 31 m open the Alarm screen with sound and vibration', async ({
  phone,
}) => {
  await dragBoat(phone);

  await expect(getAlarm(phone, 'Anchor dragging')).toBeVisible();
  expect(await phone.getOutputs()).toMatchObject({
    siren: { sound: 'siren', volume: 1 },
    isVibrating: true,
  });
});

test('check 6: the Stale alert fires when fixes stop for the stale timeout', async ({ phone }) => {
  await phone.setSimulator({ sky: 'none' });
  await phone.advanceTime(30);

  await expect(getAlarm(phone, 'GPS is stale')).toContainText('Last known');
  expect((await phone.getOutputs()).siren).not.toBeNull();
});

test('check 8: the battery alert fires once at 19% and not again at 18%', async ({ phone }) => {
  await setBatteryLevel(phone, 19);
  await expect(getAlarm(phone, 'Battery low')).toContainText('19%');
  await phone.getButton('Acknowledge').click();

  await setBatteryLevel(phone, 18);

  await expect
    .poll(() => getWatchState(phone))
    .toMatchObject({ battery: { pct: 18 }, alarmCount: 1 });
  await expect(getAlarm(phone)).toBeHidden();
});

test('a drag alarm shows the distance, the drift and the recent track', async ({ phone }) => {
  await dragBoat(phone);

  await expect(getAlarm(phone).getByText('31 m', { exact: true })).toBeVisible();
  await expect(getAlarm(phone).getByText('E 090°T')).toBeVisible();
  await expect(getAlarm(phone).getByRole('img', { name: /last half hour/ })).toBeVisible();
});

test('an alarm covers an open dialog and hides it from screen readers', async ({ phone, page }) => {
  await phone.openTab('Settings');
  await page.getByRole('switch', { name: 'Drag alarm' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await dragBoat(phone);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getAlarm(phone)
    .getByRole('img', { name: /last half hour/ })
    .click({ trial: true });
});

test('Silence shows a countdown and stops the siren', async ({ phone }) => {
  await dragBoat(phone);

  await phone.getButton('Silence 60 s').click();

  await expect(getAlarm(phone)).toContainText(/Silenced for \d+ s/);
  expect((await phone.getOutputs()).siren).toBeNull();
});

test('a silenced alarm sounds again after 60 s', async ({ phone }) => {
  await dragBoat(phone);
  await phone.getButton('Silence 60 s').click();

  await phone.advanceTime(61);

  await expect(phone.getButton('Silence 60 s')).toBeVisible();
  expect((await phone.getOutputs()).siren).not.toBeNull();
});

test('a silenced alarm stays on screen when the boat is back inside', async ({ phone }) => {
  await dragBoat(phone);
  await phone.getButton('Silence 60 s').click();

  await phone.moveBoat(10);
  await phone.advanceTime(61);

  await expect(getAlarm(phone)).toContainText('Quiet unless the boat leaves again');
});

test('Acknowledge acts on the sounding alarm and leaves a silenced one', async ({ phone }) => {
  await dragBoat(phone);
  await phone.getButton('Silence 60 s').click();
  await setBatteryLevel(phone, 19);
  await expect(getAlarm(phone, 'Anchor dragging')).toContainText('Battery low');

  await phone.getButton('Acknowledge').click();

  await expect(getAlarm(phone, 'Anchor dragging')).not.toContainText('Battery low');
});

test('re-setting the anchor asks once and keeps the same watch running', async ({ phone }) => {
  const { sessionId } = await getWatchState(phone);
  await dragBoat(phone);

  await phone.getButton('Re-set anchor here').click();
  await phone.getButton('Re-set anchor').click();

  await expect(getAlarm(phone)).toBeHidden();
  expect(await getWatchState(phone)).toMatchObject({ sessionId, acceptedFix: { distanceM: 0 } });
});

test('the anchor cannot be re-set without a current position', async ({ phone }) => {
  await dragBoat(phone);

  await phone.setSimulator({ sky: 'none' });
  await phone.advanceTime(30);

  await expect(phone.getButton('Re-set anchor here')).toBeDisabled();
});

test('holding "I’ve raised the anchor" ends the watch', async ({ phone }) => {
  await dragBoat(phone);

  await holdButton(phone, 'I’ve raised the anchor');

  await expect(phone.getButton('Drop anchor')).toBeVisible();
  expect((await phone.getOutputs()).siren).toBeNull();
});

test('Silence and Acknowledge need no scrolling at 320×568', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setBatteryLevel(phone, 19);

  await dragBoat(phone);

  await expect(phone.getButton('Silence 60 s')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Acknowledge')).toBeInViewport({ ratio: 1 });
});

test.describe('after a screen throws', () => {
  test.beforeEach(({ phone }) => openThrowingScreen(phone));

  test('the other tabs still work', async ({ phone }) => {
    await phone.openTab('Watch');

    await expect(phone.getButton('Stop watch')).toBeVisible();
  });

  test('a drag still opens the Alarm screen', async ({ phone }) => {
    await dragBoat(phone);

    await expect(getAlarm(phone, 'Anchor dragging')).toBeVisible();
  });
});
