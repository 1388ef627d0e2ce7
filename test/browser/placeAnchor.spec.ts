import { applyOffset } from '@core/geo/geodesy';

import { SIMULATION_ORIGIN } from '../../dev/simulation/origin';
import { expect, test } from './support/phoneDriver';
import { confirmArming, getAnchorOffset, getField } from './support/watchActions';

/** The reach of the default 25 m rode in 5 m of water with a 1 m bow. */
const DEFAULT_REACH_M = 24.27;

async function openPlacement(phone, methodName) {
  await phone.getButton('Drop anchor').click();
  await phone.getButton(/Already anchored/).click();
  await phone.page.getByRole('radio', { name: methodName }).click();
}

async function expectArmedAnchorAt(phone, eastM, northM) {
  await confirmArming(phone);
  const offset = await getAnchorOffset(phone);
  expect(Math.hypot(offset.eastM - eastM, offset.northM - northM)).toBeLessThan(1);
}

test.beforeEach(({ phone }) => phone.openApp());

test('40 m at 045° lands within 1 m', async ({ phone }) => {
  await openPlacement(phone, 'Bearing');

  await getField(phone, 'Bearing').fill('045');
  await getField(phone, 'Distance').fill('40');
  await phone.getButton('Place pin').click();

  await expectArmedAnchorAt(phone, 40 * Math.SQRT1_2, 40 * Math.SQRT1_2);
});

test('the compass places the anchor at the reach of the rode', async ({ phone }) => {
  await openPlacement(phone, 'Bearing');

  await phone.setConditions({ headingDeg: 90 });
  await phone.getButton('Use compass: 090°T').click();
  await phone.getButton('Place pin').click();

  await expectArmedAnchorAt(phone, DEFAULT_REACH_M, 0);
});

test('a phone without a compass asks for a typed bearing', async ({ phone, page }) => {
  await phone.setConditions({ headingDeg: null });

  await openPlacement(phone, 'Bearing');

  await expect(page.getByText('No compass reading')).toBeVisible();
});

test('a tap on the chart picks the nearest point of the approach track', async ({
  phone,
  page,
}) => {
  await phone.moveBoat(15, { bearingDeg: 90 });
  await phone.moveBoat(30, { bearingDeg: 90 });
  await openPlacement(phone, 'Track');

  await page.getByRole('img', { name: 'Chart' }).click({ position: { x: 20, y: 200 } });
  await expect(page.getByText('Where the boat was at')).toBeVisible();
  await phone.getButton('Place pin').click();

  await expectArmedAnchorAt(phone, 0, 0);
});

test('Earlier point steps back along the approach track', async ({ phone }) => {
  await phone.moveBoat(15);
  await phone.moveBoat(30);
  await openPlacement(phone, 'Track');

  await phone.getButton('Earlier point').click();
  await phone.getButton('Place pin').click();

  await expectArmedAnchorAt(phone, 0, 15);
});

test('coordinates with decimal commas place the anchor', async ({ phone }) => {
  const { lat, lon } = applyOffset(SIMULATION_ORIGIN, { eastM: -12, northM: 20 });
  await openPlacement(phone, 'Coordinates');

  await getField(phone, 'Latitude').fill(
    `${lat.toFixed(6)} ${lon.toFixed(6)}`.replaceAll('.', ','),
  );
  await phone.getButton('Place pin').click();

  await expectArmedAnchorAt(phone, -12, 20);
});

test('unreadable coordinates get a message', async ({ phone, page }) => {
  await openPlacement(phone, 'Coordinates');

  await getField(phone, 'Latitude').fill('off the beach');
  await phone.getButton('Place pin').click();

  await expect(page.getByText('These can’t be read')).toBeVisible();
});

test('coordinates miles away get a message', async ({ phone, page }) => {
  const { lat, lon } = applyOffset(SIMULATION_ORIGIN, { eastM: 0, northM: 5 * 1852 });
  await openPlacement(phone, 'Coordinates');

  await getField(phone, 'Latitude').fill(`${lat.toFixed(5)}, ${lon.toFixed(5)}`);
  await phone.getButton('Place pin').click();

  await expect(page.getByText('That is 5.0 NM from the boat')).toBeVisible();
});

test('cancelling asks before discarding typed coordinates', async ({ phone }) => {
  await openPlacement(phone, 'Coordinates');
  await getField(phone, 'Latitude').fill('50 09.120 N');

  await phone.getButton('Cancel placing').click();
  await phone.getButton('Keep editing').click();

  await expect(getField(phone, 'Latitude')).toHaveValue('50 09.120 N');
});
