import { screen } from '@testing-library/react-native';

import { PALETTES } from '@core/theme/palette';

import { createSetup } from '../../../test/support/fixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { startTestApp } from '../../../test/support/testApp';
import { WatchHeader } from './WatchHeader';

async function startArmedApp(setup = createSetup()) {
  const app = await startTestApp();
  app.services.watch.arm(setup);
  return app;
}

async function renderHeader({ services }) {
  renderScreen(<WatchHeader />, services);
  await screen.findByRole('status');
}

test('an idle header says that nothing is watching', async () => {
  await renderHeader(await startTestApp());
  expect(screen.getByText('Idle')).toBeVisible();
  expect(screen.getByText('Not watching')).toBeVisible();
});

test('a watch without a fix is starting, not armed', async () => {
  await renderHeader(await startArmedApp());
  expect(screen.getByText('Starting')).toBeVisible();
});

test('an armed header shows every reading', async () => {
  const app = await startArmedApp();
  await app.sendFix(12, { bearingDeg: 45, accuracyM: 4 });
  await app.advanceTime(3);
  await renderHeader(app);
  expect(screen.getByText('Armed')).toBeVisible();
  expect(screen.getByText('Settling · Limit 25 m')).toBeVisible();
  for (const label of [
    'Distance from anchor: 12 m',
    'To anchor: 225°T',
    'Accuracy: ±4 m',
    'Battery: 86%',
    'Fix age: 3 s',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('a stale distance is shown only as last seen', async () => {
  const app = await startArmedApp();
  await app.sendFix(12);
  await app.advanceTime(30);
  await renderHeader(app);
  expect(screen.getByLabelText('Distance from anchor: unknown')).toBeVisible();
  expect(screen.getByText('Last seen at 12 m')).toBeVisible();
});

test('the distance goes stale during a drag alarm too, even with the GPS alert off', async () => {
  const app = await startArmedApp();
  app.services.settings.update({ alertGps: false });
  await app.sendFix(40);
  await app.advanceTime(30);
  await renderHeader(app);
  expect(screen.getByText('Alarm')).toBeVisible();
  expect(screen.getByLabelText('Distance from anchor: unknown')).toBeVisible();
});

test('the header stays red while an acknowledged drag is still outside', async () => {
  const app = await startArmedApp();
  await app.sendFix(40);
  const { alarmIds } = app.getOutputs().notification;
  app.services.inputs.dispatch({ type: 'acknowledge', alarmIds });
  await app.sendFix(40);
  await renderHeader(app);
  expect(app.getOutputs().siren).toBeNull();
  expect(screen.getByTestId('watch-header')).toHaveStyle({
    backgroundColor: PALETTES.day.alarmFill,
  });
});

test('an alarm inside the circle names the boundary that was crossed', async () => {
  const app = await startArmedApp(createSetup({ sector: { fromDeg: 0, toDeg: 90 } }));
  await app.sendFix(22, { bearingDeg: 225 });
  await renderHeader(app);
  expect(screen.getByText('Out of sector')).toBeVisible();
});

test('an open alarm shows no motion word, even with the boat back inside', async () => {
  const app = await startArmedApp();
  await app.sendFix(40);
  await app.sendFix(10);
  await renderHeader(app);
  expect(screen.getByText('Alarm')).toBeVisible();
  expect(screen.getByText('Limit 25 m')).toBeVisible();
});

test('an unconfirmed fix past the limit shows no motion word', async () => {
  const app = await startArmedApp();
  await app.sendFix(28);
  await renderHeader(app);
  expect(screen.getByText('Armed')).toBeVisible();
  expect(screen.getByText('Limit 25 m')).toBeVisible();
});

test('an armed header is a caution while the drag alert is off', async () => {
  const app = await startArmedApp();
  app.services.settings.update({ alertDrag: false });
  await app.sendFix(12);
  await renderHeader(app);
  expect(screen.getByTestId('watch-header')).toHaveStyle({
    backgroundColor: PALETTES.day.cautionContainer,
  });
});
