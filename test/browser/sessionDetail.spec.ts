import { readFile } from 'node:fs/promises';

import { gpx } from '@tmcw/togeojson';
import { DOMParser as NodeDomParser } from '@xmldom/xmldom';

import { getScrubber, getSessionCards, openLatestSession } from './support/historyActions';
import { expect, test } from './support/phoneDriver';
import { armWatch, stopWatch } from './support/watchActions';

/** The Watch tab stays mounted behind the session, with a chart of its own. */
function getShape(page, shapeId) {
  return page.getByTestId(`chart-${shapeId}`).last();
}

async function holdPositions(phone, distancesM) {
  for (const distanceM of distancesM) {
    await phone.moveBoat(distanceM);
    await phone.advanceTime(60);
  }
}

async function stopAndOpenSession(phone) {
  await stopWatch(phone);
  await openLatestSession(phone);
}

async function recordDragAlarm(phone) {
  await holdPositions(phone, [10]);
  await phone.moveBoat(40);
  await phone.getButton('Acknowledge').click();
  await holdPositions(phone, [10]);
  await stopAndOpenSession(phone);
}

async function typeNotes(phone, { name, note }) {
  await phone.getButton('Edit name and note').click();
  await phone.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await phone.page.getByRole('textbox', { name: 'Note' }).fill(note);
}

async function downloadGpx(phone) {
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.getButton('Export GPX').click();
  const download = await downloadEvent;
  const text = await readFile(await download.path(), 'utf8');
  const [track] = gpx(new NodeDomParser().parseFromString(text, 'text/xml')).features;
  return { fileName: download.suggestedFilename(), text, track };
}

test.beforeEach(async ({ phone }) => {
  await phone.openApp();
  await armWatch(phone);
});

test('dragging along the plot moves the boat on the chart', async ({ phone, page }) => {
  await holdPositions(phone, [8, 8, 8, 20]);
  await stopAndOpenSession(phone);
  const scrubber = getScrubber(phone);
  await expect(scrubber).toHaveAttribute('aria-valuetext', /, 20 m, Limit 25 m/);
  const finalTransform = await getShape(page, 'boat').getAttribute('transform');

  await scrubber.hover({ position: { x: 330, y: 60 } });
  await page.mouse.down();
  const { x, y, width } = await scrubber.boundingBox();
  await page.mouse.move(x + width / 2, y + 60, { steps: 5 });
  await page.mouse.up();

  await expect(scrubber).toHaveAttribute('aria-valuetext', /, 8 m, Limit 25 m/);
  await expect(getShape(page, 'boat')).not.toHaveAttribute('transform', finalTransform);
});

test('the step buttons move the scrubber without a drag', async ({ phone }) => {
  await holdPositions(phone, [8]);
  await stopAndOpenSession(phone);
  const finalS = Number(await getScrubber(phone).getAttribute('aria-valuenow'));

  await phone.getButton('Earlier').click();

  await expect(getScrubber(phone)).toHaveAttribute('aria-valuenow', String(finalS - 10));
});

test('an alarm is logged and marked on the plot', async ({ phone, page }) => {
  await recordDragAlarm(phone);

  await expect(phone.getButton(/Anchor dragging 40 m from the anchor Acknowledged/)).toBeVisible();
  await expect(getShape(page, 'plot-alarms')).toBeVisible();
});

test('selecting an alarm in the log replays that moment', async ({ phone }) => {
  await recordDragAlarm(phone);

  await phone.getButton(/Anchor dragging/).click();

  await expect(getScrubber(phone)).toHaveAttribute('aria-valuetext', /40 m, Outside/);
});

test('a GPS outage is logged and marked on the plot', async ({ phone, page }) => {
  await phone.setSimulator({ sky: 'none' });
  await phone.advanceTime(180);
  await phone.setSimulator({ sky: 'clear' });
  await phone.advanceTime(2);
  await phone.getButton('Acknowledge').click();
  await stopAndOpenSession(phone);

  await expect(phone.getButton(/No GPS Not watched for 3 min/)).toBeVisible();
  await expect(getShape(page, 'plot-gaps')).toBeVisible();
});

test('the time that the app was not running is logged', async ({ phone, page }) => {
  const { skewMs } = await page.evaluate(() => window.ridingLight.simulator.store.getState());
  await phone.setSimulator({ skewMs: skewMs + 2 * 3_600_000 });
  await page.reload();
  await phone.getButton('Acknowledge').click();

  await openLatestSession(phone);

  await expect(phone.getButton(/App not running Not watched for 2 h/)).toBeVisible();
});

test('the heatmap can be switched on', async ({ phone, page }) => {
  await stopAndOpenSession(phone);
  const heatmapShapes = page.getByTestId(/^chart-heat/);
  await expect(heatmapShapes).toHaveCount(0);

  await page.getByRole('switch', { name: 'Heatmap' }).click();

  await expect(heatmapShapes.first()).toBeVisible();
});

test('the running session does not offer deletion', async ({ phone }) => {
  await openLatestSession(phone);

  await expect(phone.getButton('Export GPX')).toBeVisible();
  await expect(phone.getButton('Delete session')).toHaveCount(0);
});

test('a name and a note survive a restart without pressing Done', async ({ phone, page }) => {
  await stopAndOpenSession(phone);

  await typeNotes(phone, { name: 'Porth Navas', note: 'Good holding in mud' });
  await page.goto('/history');

  await getSessionCards(phone).filter({ hasText: 'Porth Navas' }).click();
  await expect(page.getByText('Good holding in mud')).toBeVisible();
});

test('the exported GPX reads back with the points of the track', async ({ phone, page }) => {
  await holdPositions(phone, [5, 12, 20]);
  await phone.setSimulator({ speed: 0 });
  const { fixes } = await page.evaluate(() =>
    window.ridingLight.services.liveTrack.store.getState(),
  );
  await stopAndOpenSession(phone);

  const { track } = await downloadGpx(phone);

  expect(fixes.length).toBeGreaterThan(18);
  expect(track.geometry.coordinates).toEqual(
    fixes.map(({ lon, lat }) => [expect.closeTo(lon, 5), expect.closeTo(lat, 5)]),
  );
  expect(track.properties.coordinateProperties.times).toEqual(
    fixes.map(({ t }) => new Date(t - (t % 1000)).toISOString()),
  );
});

test('markup and control characters in a name stay text in the GPX', async ({ phone, page }) => {
  await holdPositions(phone, [5]);
  await stopAndOpenSession(phone);
  await typeNotes(phone, { name: '../Cove</name> & "Co"', note: '<b>Mud</b>\u0007]]>' });
  await phone.getButton('Done').click();
  await expect(page.getByRole('heading', { name: '../Cove' })).toBeVisible();

  const { fileName, text, track } = await downloadGpx(phone);

  // Chromium's parser rejects malformed XML that the one for Node accepts.
  const parserErrorCount = await page.evaluate(
    (xml) =>
      new DOMParser().parseFromString(xml, 'text/xml').querySelectorAll('parsererror').length,
    text,
  );
  expect(parserErrorCount).toBe(0);
  expect(track.properties).toMatchObject({ name: '../Cove</name> & "Co"', desc: '<b>Mud</b> ]]>' });
  expect(fileName).toMatch(/^anchor-watch-[\d-]{10}-cove-name-co\.gpx$/);
});

test('the chart shows a sector only from the time it was set', async ({ phone, page }) => {
  await holdPositions(phone, [5]);
  await page.evaluate(() =>
    window.ridingLight.services.watch.adjust({ sector: { fromDeg: 300, toDeg: 60 } }),
  );
  await stopAndOpenSession(phone);
  const sectorShapes = page.getByTestId(/^chart-.*sector/);
  await expect(sectorShapes.first()).toBeVisible();

  await phone.getButton(/Watch started/).click();

  await expect(sectorShapes).toHaveCount(0);
});
