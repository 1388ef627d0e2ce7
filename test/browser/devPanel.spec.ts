import { startTestLoginServer } from '../../dev/server/testLoginServer';
import { getAlarm } from './support/crewActions';
import type { PhoneDriver } from './support/phoneDriver';
import { expect, test } from './support/serverFixtures';
import { armWatch } from './support/watchActions';

const METRES_PER_DEGREE = 111_195;

function getSimulatedBoat(phone: PhoneDriver) {
  return phone.page.evaluate(() => window.ridingLight.simulator.store.getState().boat);
}

/** A boat that moves 80 m north from 50° N 4° W, one metre every two seconds, and stops. */
function createDragCsv() {
  const rows = Array.from(
    { length: 90 },
    (_, index) => `${index * 2000},${50 + Math.min(index, 80) / METRES_PER_DEGREE},-4,5`,
  );
  return Buffer.from(['t_ms,lat,lon,accuracy_m', ...rows].join('\n'));
}

test.use({ viewport: { width: 1400, height: 900 } });

test.beforeEach(({ phone }) => phone.openApp({ simulator: { fixedMeasurement: null } }));

test('the boat falls back as soon as the anchor is dropped', async ({ phone }) => {
  await phone.getButton('Drop anchor').click();
  await phone.advanceTime(120);

  expect((await getSimulatedBoat(phone)).distanceM).toBeGreaterThan(15);
});

test('the boat stays within a radius that is typed after the drop', async ({ phone }) => {
  await armWatch(phone, { radius: 15 });
  await phone.advanceTime(600);

  expect((await getSimulatedBoat(phone)).distanceM).toBeLessThanOrEqual(15);
});

test('Fast drag raises the drag alarm', async ({ phone }) => {
  await armWatch(phone);
  await phone.getButton('Fast drag').click();
  await phone.advanceTime(120);

  await expect(getAlarm(phone, 'Anchor dragging')).toBeVisible();
});

test('plays a CSV track through the watch', async ({ phone }) => {
  const file = { name: 'drag.csv', mimeType: 'text/csv', buffer: createDragCsv() };
  await phone.page.getByLabel('CSV file').setInputFiles(file);
  await phone.getTextbox('Centre').fill('50.0, -4.0');
  await phone.getButton('Play track').click();

  await expect(getAlarm(phone, 'Anchor dragging')).toContainText('80 m from the anchor');
});

test('one button starts a premium skipper and a joined crew phone', async ({ phone, server }) => {
  const testLoginServer = await startTestLoginServer(server.mails, 0);
  try {
    await phone.page.route('**/test-login-code', (route) =>
      route.continue({ url: `${testLoginServer.url}/test-login-code` }),
    );
    await phone.getButton('Start as skipper and crew').click();
    await armWatch(phone);

    const secondPhone = phone.page.getByTitle('Second phone').contentFrame();
    await expect(secondPhone.getByText('Watching Tern')).toBeVisible();
  } finally {
    await testLoginServer.close();
  }
});
