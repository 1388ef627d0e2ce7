import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

test('an idle app uses location only in the foreground', async () => {
  const app = await startTestApp();
  expect(app.getOutputs().locationRequest.mode).toBe('preview');

  app.phone.conditions.setState({ isForeground: false });

  expect(app.getOutputs().locationRequest).toBeNull();
});

test('a watch holds background location, the background tick and the screen', async () => {
  const app = await startTestApp();

  app.services.watch.arm(createSetup());

  expect(app.getOutputs()).toMatchObject({
    locationRequest: { mode: 'watch' },
    isBackgroundTickEnabled: true,
    isKeptAwake: true,
  });
});

test('the location request is renewed on return to the foreground', async () => {
  const app = await startTestApp();
  app.services.watch.arm(createSetup());
  const setRequest = jest.spyOn(app.services.ports.location, 'setRequest');

  app.phone.conditions.setState({ isForeground: false });
  app.phone.conditions.setState({ isForeground: true });

  expect(setRequest).toHaveBeenCalledTimes(1);
});

test('the location request is renewed when location is switched back on', async () => {
  const app = await startTestApp();
  app.services.watch.arm(createSetup());
  const setRequest = jest.spyOn(app.services.ports.location, 'setRequest');

  app.phone.setChecks({ locationServices: false });
  await app.advanceTime(5);
  app.phone.setChecks({ locationServices: true });
  await app.advanceTime(5);

  expect(setRequest).toHaveBeenCalledTimes(1);
});

test('a location request that never settles is retried', async () => {
  const app = await startTestApp();
  jest.spyOn(app.services.ports.location, 'setRequest').mockReturnValueOnce(new Promise(() => {}));

  app.services.watch.arm(createSetup());
  await app.advanceTime(5);

  expect(app.getOutputs().locationRequest.mode).toBe('watch');
});
