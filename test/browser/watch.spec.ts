import { expect, test } from './support/phoneDriver';
import { armWatch, getWatchState, getWatchStatus, stopWatch } from './support/watchActions';

test.beforeEach(({ phone }) => phone.openApp());

test('check 1: a fresh install is idle, has no history and can drop anchor', async ({
  phone,
  page,
}) => {
  await expect(getWatchStatus(phone)).toContainText('Idle');
  await expect(phone.getButton('Drop anchor')).toBeEnabled();

  await phone.openTab('History');

  await expect(page.getByRole('heading', { name: 'No nights at anchor yet' })).toBeVisible();
});

test('check 5: a fix 40 m out with 50 m accuracy is on the heatmap and does not ring', async ({
  phone,
  page,
}) => {
  const worstAccuracyCells = page.getByTestId('chart-heatmap-3');
  await armWatch(phone);
  await page.getByRole('switch', { name: 'Heatmap' }).click();
  await expect(worstAccuracyCells).toBeHidden();

  await phone.moveBoat(40, { accuracyM: 50 });
  await phone.advanceTime(10);

  await expect(worstAccuracyCells).toBeVisible();
  await expect(getWatchStatus(phone)).toContainText('Armed');
  expect((await phone.getOutputs()).siren).toBeNull();
});

test('a reload resumes the same watch', async ({ phone, page }) => {
  await armWatch(phone);
  const { sessionId, setup } = await getWatchState(phone);

  await page.reload();

  await expect(getWatchStatus(phone)).toContainText('Armed');
  expect(await getWatchState(phone)).toMatchObject({ sessionId, setup });
});

test('a watch rings for a drag after a reload', async ({ phone, page }) => {
  await armWatch(phone);
  await page.reload();
  await expect(getWatchStatus(phone)).toContainText('Armed');

  await phone.moveBoat(60);

  await expect.poll(async () => (await phone.getOutputs()).siren).not.toBeNull();
});

test('a tap on Stop watch leaves the watch running', async ({ phone }) => {
  await armWatch(phone);

  await phone.getButton('Stop watch').click();

  expect(await getWatchState(phone)).not.toBeNull();
});

test('holding Stop watch ends the watch', async ({ phone }) => {
  await armWatch(phone);

  await stopWatch(phone);

  await expect(getWatchStatus(phone)).toContainText('Idle');
});
