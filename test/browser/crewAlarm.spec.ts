import {
  getAlarm,
  getShownText,
  getWatchingBanner,
  openAsCrew,
  openAsSkipper,
} from './support/crewActions';
import { expect, test } from './support/serverFixtures';
import { armWatch } from './support/watchActions';

const DRAG_DISTANCE_M = 50;

async function startCrewedWatch({ phone, secondPhone, server }) {
  const { joinCode } = await openAsSkipper(phone, server);
  await openAsCrew(secondPhone, joinCode);
  await armWatch(phone);
  await expect(getWatchingBanner(secondPhone)).toContainText('Watching Tern');
}

test('check 9: the primary’s alarm is pushed to a joined secondary', async ({
  phone,
  secondPhone,
  server,
}) => {
  await startCrewedWatch({ phone, secondPhone, server });
  await secondPhone.page.route('**/live', (route) => route.abort());

  await phone.moveBoat(DRAG_DISTANCE_M);

  await expect(getAlarm(secondPhone, 'Anchor dragging')).toContainText('50 m from the anchor');
  expect(await secondPhone.getOutputs()).toMatchObject({
    siren: { sound: 'siren' },
    isVibrating: true,
  });
});

test('check 9: with the WebSocket down, the secondary polls the alarm within 5 s', async ({
  phone,
  secondPhone,
  server,
}) => {
  await secondPhone.page.routeWebSocket(/\/push$/, (socket) => socket.close());
  await startCrewedWatch({ phone, secondPhone, server });
  await secondPhone.setSimulator({ speed: 0 });
  const alarmResponse = phone.page.waitForResponse('**/alarms');
  await phone.moveBoat(DRAG_DISTANCE_M);
  await alarmResponse;

  for (let second = 0; second < 5; second++) await secondPhone.advanceTime(1);

  await expect(getAlarm(secondPhone, 'Anchor dragging')).toBeVisible();
});

test.describe('while both phones ring', () => {
  test.beforeEach(async ({ phone, secondPhone, server }) => {
    await startCrewedWatch({ phone, secondPhone, server });
    await phone.moveBoat(DRAG_DISTANCE_M);
    await expect(getAlarm(secondPhone)).toBeVisible();
  });

  test('the crew’s alarm names the boat and cannot change the watch', async ({ secondPhone }) => {
    await expect(getAlarm(secondPhone)).toContainText('Watching Tern');
    await expect(getAlarm(secondPhone).getByRole('button')).toHaveText([
      'Silence 60 s',
      'Acknowledge',
    ]);
  });

  test('a crew acknowledgement shows on the skipper’s alarm, which rings on', async ({
    phone,
    secondPhone,
  }) => {
    await secondPhone.getButton('Acknowledge').click();

    await expect(getAlarm(phone)).toContainText('Acknowledged by Forepeak');
    expect((await phone.getOutputs()).siren).not.toBeNull();
    expect((await secondPhone.getOutputs()).siren).toBeNull();
  });

  test('the skipper’s acknowledgement quiets the crew', async ({ phone, secondPhone }) => {
    await phone.getButton('Acknowledge').click();

    await expect(getShownText(secondPhone, 'Acknowledged by the skipper')).toBeVisible();
    expect((await secondPhone.getOutputs()).siren).toBeNull();
  });
});
