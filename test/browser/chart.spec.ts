import { expect, test } from './support/phoneDriver';
import { armWatch } from './support/watchActions';

/** Centre and radius of a circle on the chart, in points. */
function readCircle(page, shapeId = 'swing-circle') {
  return page.getByTestId(`chart-${shapeId}`).evaluate(({ cx, cy, r }) => ({
    x: cx.baseVal.value,
    y: cy.baseVal.value,
    radius: r.baseVal.value,
  }));
}

function expectRadius(page) {
  return expect.poll(async () => (await readCircle(page)).radius);
}

async function panChart(page, { x, y }) {
  await page.mouse.move(160, 400);
  await page.mouse.down();
  await page.mouse.move(160 + x, 400 + y, { steps: 20 });
  await page.mouse.up();
}

async function spreadFingers(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, spread) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 160 + offset, y: 420 })),
    });
  await dispatchTouch('touchStart', 30);
  for (let spread = 35; spread <= 120; spread += 5) await dispatchTouch('touchMove', spread);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ phone }) => {
  await phone.openApp();
  await armWatch(phone);
});

test('an armed chart shows the boat, the anchor and every ring', async ({ phone, page }) => {
  await phone.moveBoat(12, { bearingDeg: 60 });
  for (const shapeId of [
    'boat',
    'anchor',
    'rode',
    'accuracy-halo',
    'swing-circle',
    'buffer-ring',
  ]) {
    await expect(page.getByTestId(`chart-${shapeId}`)).toBeInViewport();
  }
  await expect(page.getByTestId(/chart-scope-label-\d$/)).toHaveText(['3:1', '5:1', '7:1']);
});

test('the circle is clear of the header, the rail and the main action', async ({ phone, page }) => {
  const { x, y, radius } = await readCircle(page, 'buffer-ring');
  const header = await page.getByTestId('watch-header').boundingBox();
  expect(y - radius).toBeGreaterThan(header.y + header.height);
  expect(x + radius).toBeLessThan((await phone.getButton('Zoom in').boundingBox()).x);
  expect(y + radius).toBeLessThan((await phone.getButton('Stop watch').boundingBox()).y);
});

test('dragging pans the chart', async ({ page }) => {
  const { x } = await readCircle(page);
  await panChart(page, { x: 100, y: 0 });
  await expect.poll(async () => (await readCircle(page)).x - x).toBeGreaterThan(70);
});

test('Zoom in doubles the scale', async ({ phone, page }) => {
  const { radius } = await readCircle(page);
  await phone.getButton('Zoom in').click();
  await expectRadius(page).toBeCloseTo(radius * 2);
});

test('Zoom out halves the scale', async ({ phone, page }) => {
  const { radius } = await readCircle(page);
  await phone.getButton('Zoom out').click();
  await expectRadius(page).toBeCloseTo(radius / 2);
});

test('spreading two fingers zooms in', async ({ page }) => {
  const { radius } = await readCircle(page);
  await spreadFingers(page);
  await expectRadius(page).toBeGreaterThan(radius * 1.5);
});

test('Recentre undoes a pan and a zoom', async ({ phone, page }) => {
  const fittedCircle = await readCircle(page);
  await panChart(page, { x: 100, y: 150 });
  await phone.getButton('Zoom in').click();
  await phone.getButton('Recentre').click();
  await expect.poll(() => readCircle(page)).toEqual(fittedCircle);
});

test('a dragging boat comes into view, even after a pan', async ({ phone, page }) => {
  await panChart(page, { x: 150, y: 0 });
  await phone.moveBoat(300, { bearingDeg: 90 });
  await expect(page.getByTestId('chart').getByTestId('chart-boat')).toBeInViewport({ ratio: 1 });
});

test('the satellite view is kept after a restart', async ({ page }) => {
  await expect(page.getByTestId('cove-standard')).toBeVisible();
  await page.getByRole('switch', { name: 'Satellite view' }).check();
  await page.reload();
  await expect(page.getByTestId('cove-satellite')).toBeVisible();
});

test('offline, the grid, the scale and the circle remain', async ({ phone, page }) => {
  await phone.setConditions({ isOnline: false });
  await expect(page.getByTestId('cove-standard')).toBeHidden();
  for (const shapeId of ['grid', 'north-arrow', 'scale-bar', 'swing-circle']) {
    await expect(page.getByTestId(`chart-${shapeId}`)).toBeInViewport();
  }
});

test('the heatmap shows a poor fix, with a legend', async ({ phone, page }) => {
  await phone.moveBoat(15, { accuracyM: 50 });
  await phone.advanceTime(12);
  await phone.moveBoat(0);
  await expect(page.getByTestId('chart-heatmap-3')).toBeHidden();
  await page.getByRole('switch', { name: 'Heatmap' }).check();
  await expect(page.getByTestId('chart-heatmap-3')).toBeInViewport();
  await expect(page.getByText('GPS accuracy')).toBeVisible();
});

test('the track fades as it ages', async ({ phone, page }) => {
  await phone.moveBoat(15, { bearingDeg: 45 });
  await phone.advanceTime(12);
  const track = page.getByTestId(/chart-track-/);
  await expect(track).toHaveAttribute('stroke-opacity', '0.95');
  await phone.advanceTime(20 * 60);
  await expect(track).toHaveAttribute('stroke-opacity', '0.42');
});

test('nothing is drawn while the app is in the background', async ({ phone, page }) => {
  await phone.setConditions({ isForeground: false });
  const halo = await readCircle(page, 'accuracy-halo');
  await phone.moveBoat(15);
  expect(await readCircle(page, 'accuracy-halo')).toEqual(halo);
  await phone.setConditions({ isForeground: true });
  await expect.poll(() => readCircle(page, 'accuracy-halo')).not.toEqual(halo);
});

test('on a small screen the chart buttons unfold within the screen', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(phone.getButton('Zoom in')).toBeHidden();
  await page.getByRole('switch', { name: 'Chart tools' }).check();
  await expect(page.getByRole('switch', { name: 'Satellite view' })).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Recentre')).toBeInViewport({ ratio: 1 });
});
