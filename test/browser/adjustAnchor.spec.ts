import { expect, test } from './support/phoneDriver';
import {
  armWatch,
  dragPinEast,
  getAnchorOffset,
  getField,
  getWatchState,
  getWatchStatus,
  setManualRadius,
} from './support/watchActions';

/** The radius for the default depth, scope, bow height and boat length. */
const DEFAULT_RADIUS_M = 36.27;

function getTrack(phone) {
  return phone.page.evaluate(() => window.ridingLight.services.liveTrack.store.getState().fixes);
}

test.beforeEach(async ({ phone }) => {
  await phone.openApp();
  await armWatch(phone, { radius: null });
  await phone.moveBoat(20, { bearingDeg: 270 });
  await phone.getButton('Adjust').click();
});

test('letting out rode widens the limit', async ({ phone, page }) => {
  await page.getByRole('radio', { name: 'Rode' }).click();
  await getField(phone, 'Rode length').fill('35');

  await phone.getButton('Apply').click();

  await expect(page.getByTestId('watch-header')).toContainText('Limit 51.5 m');
});

test('a new radius keeps the session, its track and an unbroken watch', async ({ phone }) => {
  await phone.advanceTime(30);
  const { sessionId } = await getWatchState(phone);
  const [firstFix] = await getTrack(phone);

  await setManualRadius(phone, 60);
  await phone.getButton('Apply').click();

  await expect(getWatchStatus(phone)).toContainText('Armed');
  expect(await getWatchState(phone)).toMatchObject({
    sessionId,
    latestGap: null,
    setup: { manualRadiusM: 60 },
  });
  expect(await getTrack(phone)).toContainEqual(firstFix);
});

test('a dragged pin moves the anchor only on Apply', async ({ phone }) => {
  await dragPinEast(phone, -0.5);
  expect((await getAnchorOffset(phone)).eastM).toBeCloseTo(0);

  await phone.getButton('Apply').click();

  expect((await getAnchorOffset(phone)).eastM).toBeCloseTo(-DEFAULT_RADIUS_M / 2, 0);
});

test('a pin moved so far that the alarm would ring is refused', async ({ phone, page }) => {
  await dragPinEast(phone, 0.9);

  await phone.getButton('Apply').click();

  await expect(page.getByText('The alarm would ring')).toBeVisible();
  expect((await getAnchorOffset(phone)).eastM).toBeCloseTo(0);
});

test('the old circle still rings while the sheet is open', async ({ phone }) => {
  await setManualRadius(phone, 200);

  await phone.moveBoat(80);

  await expect.poll(async () => (await phone.getOutputs()).siren).not.toBeNull();
});

test('discarding an adjustment leaves the setup unchanged', async ({ phone }) => {
  const { setup } = await getWatchState(phone);
  await getField(phone, 'Depth').fill('9');

  await phone.getButton('Close').click();
  await phone.getButton('Discard').click();

  await expect(getWatchStatus(phone)).toContainText('Armed');
  expect((await getWatchState(phone)).setup).toEqual(setup);
});
