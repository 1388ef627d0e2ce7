import { expect, test } from './support/phoneDriver';
import {
  confirmArming,
  dragPinEast,
  getAnchorOffset,
  getField,
  getWatchState,
  getWatchStatus,
  openMoreOptions,
  setManualRadius,
  stopWatch,
} from './support/watchActions';

async function getLimitToRadiusRatio(page) {
  const limit = await page.getByTestId('chart-buffer-ring').getAttribute('r');
  const radius = await page.getByTestId('chart-swing-circle').getAttribute('r');
  return Number(limit) / Number(radius);
}

test.describe('after a drop with a good fix', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openApp();
    await phone.getButton('Drop anchor').click();
  });

  test('check 2: depth 5 m at 5:1 gives a 34.5 m radius', async ({ phone, page }) => {
    await getField(phone, 'Depth').fill('5');
    await page.getByRole('radio', { name: '5:1' }).click();
    await openMoreOptions(phone);
    await getField(phone, 'Bow height').fill('1');
    await getField(phone, 'Boat length').fill('10');

    await expect(page.getByText('34.5 m radius')).toBeVisible();
    await expect(page.getByText('Buffer 5 m')).toBeVisible();
    await expect(page.getByText('Rode 25 m · 4.2:1 at the roller')).toBeVisible();
  });

  test('check 3: a manual radius of 20 m redraws the circle with a 25 m limit', async ({
    phone,
    page,
  }) => {
    await setManualRadius(phone, 20);

    await expect(page.getByText('20 m radius')).toBeVisible();
    await expect(page.getByText('limit 25 m')).toBeVisible();
    await expect.poll(() => getLimitToRadiusRatio(page)).toBeCloseTo(25 / 20);
  });

  test('the anchor stays at the drop while the boat falls back', async ({ phone, page }) => {
    await phone.moveBoat(28);

    await confirmArming(phone);

    await expect(page.getByTestId('watch-distance')).toHaveText('28 m');
  });

  test('dragging the pin moves the anchor', async ({ phone }) => {
    await setManualRadius(phone, 20);

    await dragPinEast(phone, 0.5);
    await confirmArming(phone);

    expect((await getAnchorOffset(phone)).eastM).toBeCloseTo(10, 0);
  });

  test('the first drop shows the boat length without More options', async ({ phone }) => {
    await expect(getField(phone, 'Boat length')).toBeInViewport();
  });

  test('a later drop keeps the boat length under More options', async ({ phone }) => {
    await confirmArming(phone);
    await stopWatch(phone);

    await phone.getButton('Drop anchor').click();

    await expect(phone.getButton('More options')).toContainText('Boat (12 m)');
    await expect(getField(phone, 'Boat length')).toBeHidden();
  });

  test('the second night takes two taps', async ({ phone, page }) => {
    await getField(phone, 'Depth').fill(' 7,5 ');
    await openMoreOptions(phone);
    await getField(phone, 'Boat length').fill('13');
    await getField(phone, 'Bow height').fill('1.4');
    await confirmArming(phone);
    await stopWatch(phone);
    await page.reload();
    await expect(page.getByTestId('chart-boat')).toBeVisible();

    await phone.getButton('Drop anchor').click();
    await phone.getButton('Arm').click();

    await expect(getWatchStatus(phone)).toContainText('Armed');
    const { setup } = await getWatchState(phone);
    expect(setup).toMatchObject({ depthM: 7.5, boatLengthM: 13, bowHeightM: 1.4 });
  });

  test('a depth out of range has a message at the field and blocks arming', async ({
    phone,
    page,
  }) => {
    await getField(phone, 'Depth').fill('500');

    await phone.getButton('Arm').click();

    await expect(page.getByText('Enter 0.1 to 150 m.')).toBeVisible();
    await expect(page.getByText('Check the depth.')).toBeVisible();
    expect(await getWatchState(phone)).toBeNull();
  });

  test('a rode that does not reach the bottom has a warning', async ({ phone, page }) => {
    await page.getByRole('radio', { name: 'Rode' }).click();

    await getField(phone, 'Rode length').fill('4');

    await expect(page.getByText('The rode is too short to reach the bottom.')).toBeVisible();
  });

  test('a rise of tide shows the scope at high water, with a warning below 3:1', async ({
    phone,
    page,
  }) => {
    await openMoreOptions(phone);

    await getField(phone, 'Rise still to come').fill('4');

    await expect(page.getByText('2.5:1 at high water')).toBeVisible();
    await expect(page.getByText('Scope falls below 3:1')).toBeVisible();
  });

  test('five minutes without arming raises a reminder', async ({ phone, page }) => {
    await phone.advanceTime(300);

    await expect(page.getByText('Nothing is watching the anchor')).toBeVisible();
  });

  test('a reload keeps the drop and shows that it is not armed', async ({ phone, page }) => {
    await getField(phone, 'Depth').fill('8');

    await page.reload();

    await expect(page.getByText('Not armed yet')).toBeVisible();
    await expect(getField(phone, 'Depth')).toHaveValue('8');
  });

  test('closing the sheet asks before discarding the drop', async ({ phone }) => {
    await phone.getButton('Close').click();
    await phone.getButton('Discard').click();

    await expect(getWatchStatus(phone)).toContainText('Idle');
  });

  test('the depth, the radius and Arm fit the space that a keyboard leaves', async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 340 });

    await expect(getField(phone, 'Depth')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('36.5 m radius')).toBeInViewport({ ratio: 1 });
    await expect(phone.getButton('Arm')).toBeInViewport({ ratio: 1 });
  });
});

test('a drop with a poor fix says how far out the pin may be', async ({ phone, page }) => {
  await phone.openApp();
  await phone.moveBoat(0, { accuracyM: 50 });

  await phone.getButton('Drop anchor').click();

  await expect(page.getByText('the pin may be 50 m out')).toBeVisible();
});

test('a drop without a fix gets its pin when GPS arrives', async ({ phone, page }) => {
  await phone.openApp({ simulator: { sky: 'none' } });
  await phone.getButton('Drop anchor').click();
  await expect(page.getByText('No GPS position yet')).toBeVisible();

  await phone.setSimulator({ sky: 'clear' });

  await expect(phone.getButton('Anchor pin')).toBeVisible();
  await expect(page.getByText('GPS came after the drop')).toBeVisible();
});
