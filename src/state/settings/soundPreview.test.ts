import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';

let app;
let preview;

beforeEach(async () => {
  app = await startTestApp();
  preview = app.services.testAlarm.preview;
});

test('plays for 3 s', async () => {
  preview.play('bell');

  await app.advanceTime(2);
  expect(app.getOutputs().siren).toEqual({ sound: 'bell', volume: 1 });
  await app.advanceTime(1);
  expect(app.getOutputs().siren).toBeNull();
});

test('ends when the phone is locked', () => {
  preview.play('bell');

  app.phone.conditions.setState({ isForeground: false });

  expect(app.getOutputs().siren).toBeNull();
});

test('does not replace a sounding alarm', async () => {
  app.services.watch.arm(createSetup());
  await app.sendFix(50);

  preview.play('bell');

  expect(app.getOutputs().siren.sound).toBe('siren');
});

test('does not stop an alarm that starts during it', async () => {
  app.services.watch.arm(createSetup());
  const stopSiren = jest.spyOn(app.services.ports.siren, 'stop');
  preview.play('bell');

  await app.sendFix(50);
  await app.advanceTime(5);

  expect(stopSiren).not.toHaveBeenCalled();
  expect(app.getOutputs().siren.sound).toBe('siren');
});
