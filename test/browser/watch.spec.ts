import { expect, test } from './support/phoneDriver';
import { armWatch, getWatchState, stopWatch } from './support/watchActions';

test.beforeEach(({ phone }) => phone.openApp());

test('a tap on Stop watch leaves the watch running', async ({ phone }) => {
  await armWatch(phone);

  await phone.getButton('Stop watch').click();

  expect(await getWatchState(phone)).not.toBeNull();
});

test('holding Stop watch ends the watch', async ({ phone }) => {
  await armWatch(phone);

  await stopWatch(phone);

  expect(await getWatchState(phone)).toBeNull();
});
