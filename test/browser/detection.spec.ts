import {
  armAndSettle,
  dragInsideCircle,
  playJumpyGps,
  playScatteredGps,
  swingAroundMisplacedPin,
} from './support/boatScenarios';
import { getAlarm } from './support/crewActions';
import { openLatestSession } from './support/historyActions';
import { expect, test } from './support/phoneDriver';
import { armWatch, getAnchorOffset, getWatchStatus } from './support/watchActions';

const WARNING_TITLE = 'The anchor may be dragging';

const getHeader = (page) => page.getByTestId('watch-header');
const getOffer = (page, name) => page.getByRole('group', { name });

test.beforeEach(({ phone }) => phone.openApp());

test.describe('the anchor found from the swing', () => {
  test.beforeEach(({ phone }) => swingAroundMisplacedPin(phone));

  test('is marked on the chart, and one tap moves the pin there', async ({ phone, page }) => {
    await expect(page.getByTestId('chart-marker-offered-anchor')).toBeVisible();
    expect((await getAnchorOffset(phone)).northM).toBeCloseTo(15);

    await phone.getButton('Move pin').click();

    const { eastM, northM } = await getAnchorOffset(phone);
    expect(Math.hypot(eastM, northM)).toBeLessThan(2);
    await expect(getWatchStatus(phone)).toContainText('Armed');
  });

  test('is not offered again once declined', async ({ phone, page }) => {
    await phone.getButton('No thanks').click();
    await phone.advanceTime(5 * 60);

    await expect(getOffer(page, 'Anchor found')).toBeHidden();
    expect((await getAnchorOffset(phone)).northM).toBeCloseTo(15);
  });
});

test.describe('the header', () => {
  test('says Settling after arming', async ({ phone, page }) => {
    await armWatch(phone);

    await expect(getHeader(page)).toContainText('Settling');
  });

  test('says Holding only while the position is current', async ({ phone, page }) => {
    await armAndSettle(phone);
    await expect(getHeader(page)).toContainText('Holding');

    await phone.setSimulator({ sky: 'none' });
    await phone.advanceTime(30);
    await phone.getButton('Acknowledge').click();

    await expect(getWatchStatus(phone)).toContainText('Stale');
    await expect(getHeader(page)).not.toContainText('Holding');
  });
});

test.describe('the early warning', () => {
  test.beforeEach(async ({ phone }) => {
    await armAndSettle(phone);
    await dragInsideCircle(phone);
  });

  test('rings inside the circle with its own sound and the drift speed', async ({ phone }) => {
    await expect(getAlarm(phone, WARNING_TITLE)).toContainText('0.4 kn');
    expect((await phone.getOutputs()).siren.sound).not.toBe('siren');
  });

  test('leaves the header saying Moving', async ({ phone, page }) => {
    await phone.getButton('Acknowledge').click();

    await expect(getHeader(page)).toContainText('Moving');
  });

  test('once acknowledged, does not quiet the drag alarm', async ({ phone }) => {
    await phone.getButton('Acknowledge').click();

    await phone.moveBoat(105, { bearingDeg: 90 });

    await expect(getAlarm(phone, 'Anchor dragging')).toBeVisible();
    expect((await phone.getOutputs()).siren.sound).toBe('siren');
  });

  test('is logged in History', async ({ phone, page }) => {
    await phone.getButton('Acknowledge').click();

    await openLatestSession(phone);

    await expect(page.getByRole('button', { name: WARNING_TITLE })).toBeVisible();
  });
});

test.describe('Steady GPS', () => {
  test('is offered before arming when GPS is jumpy', async ({ phone, page }) => {
    await playJumpyGps(phone);
    await phone.getButton('Drop anchor').click();
    await phone.getButton('Arm').click();
    await expect(page.getByText('a real drag rings later')).toBeVisible();

    await phone.getButton('Switch on Steady GPS').click();

    await expect(page.getByText('Steady GPS is on')).toBeVisible();
  });

  test('is offered during the watch, and then a jump does not ring', async ({ phone, page }) => {
    await armWatch(phone);
    await playJumpyGps(phone);
    await phone.setSimulator({ speed: 0 });

    await getOffer(page, 'GPS is jumpy').getByRole('button', { name: 'Switch on' }).click();
    await phone.moveBoat(60);

    await expect(getHeader(page)).toContainText('60 m');
    expect((await phone.getOutputs()).siren).toBeNull();
  });

  test('is offered after an alarm that looked like a jump', async ({ phone, page }) => {
    await armWatch(phone);
    await phone.moveBoat(60);
    await phone.moveBoat(0);

    await phone.getButton('Acknowledge').click();

    await expect(getOffer(page, 'GPS jump')).toContainText('a real drag rings later');
  });

  test('draws its margin and includes it in the limit', async ({ phone, page }) => {
    await armWatch(phone);
    await playScatteredGps(phone);
    await expect(getHeader(page)).toContainText('Limit 25 m');

    await phone.getButton('Switch on').click();

    await expect(page.getByTestId('chart-margin-ring')).toBeVisible();
    await expect(getHeader(page)).toContainText(/Limit [3-5]\d(\.5)?\sm/);
  });
});
