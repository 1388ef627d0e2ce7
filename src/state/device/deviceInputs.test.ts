import { ANCHOR, createSetup, START_TIME_MS } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

test('a batch of fixes is dispatched oldest first', async () => {
  const app = await startTestApp();
  const timestamps = [];
  app.services.inputs.subscribe((event) => event.type === 'fix' && timestamps.push(event.fix.t));

  app.phone.fixes.emit([3, 1, 2].map((t) => ({ ...ANCHOR, accuracyM: 5, t })));

  expect(timestamps).toEqual([1, 2, 3]);
});

test('a fix that arrives before the stored watch has loaded is judged', async () => {
  const app = await startTestApp();
  app.services.watch.arm(createSetup());
  await app.advanceTime(1);
  const outsideFix = { lat: ANCHOR.lat + 0.001, lon: ANCHOR.lon, accuracyM: 5, t: START_TIME_MS };
  const location = {
    ...app.services.ports.location,
    subscribe: (listener) => listener([outsideFix]),
  };

  const restartedApp = await startTestApp({ storage: app.storage, portOverrides: { location } });

  expect(restartedApp.getOutputs().notification.title).toBe('Anchor dragging');
});

test('the battery is read every 30 s in the background', async () => {
  const app = await startTestApp();
  app.phone.conditions.setState({ isForeground: false });
  const readBattery = jest.spyOn(app.services.ports.device, 'readBattery');

  await app.advanceTime(90);

  expect(readBattery).toHaveBeenCalledTimes(3);
});
