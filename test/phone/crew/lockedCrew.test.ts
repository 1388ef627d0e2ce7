import { FUTURE_DATE } from '../../backend/support/scenarios';
import { setUpTestServer } from '../../backend/support/setUpTestServer';
import { createSetup } from '../../support/fixtures';
import { getSound, pressButton, waitUntil } from '../../sync/support/phoneAccess';
import { setUpFleet } from '../../sync/support/setUpFleet';
import { PhoneModel } from '../model/phoneModel';
import { PhoneNetwork } from '../model/phoneNetwork';
import { IS_ANDROID } from '../model/phoneState';
import { WATCHDOG_TITLE } from '../scenarios';

let network: PhoneNetwork;
afterEach(() => network.close());

const server = setUpTestServer();
const createFleet = setUpFleet(server);

/** The modelled phone runs the release entry against the real server, beside a fleet of others. */
async function connectPhone() {
  const fleet = createFleet();
  const phone = new PhoneModel();
  phone.conditions.isMuted = true;
  network = new PhoneNetwork(phone, server.url, (request) => fleet.trackRequest(request));
  await phone.openApp();

  async function advanceTime(seconds: number, advanceFleet = () => fleet.advanceTime(1)) {
    for (let second = 0; second < seconds; second++) {
      await advanceFleet();
      await phone.advanceTime(1);
      await fleet.waitForRequests();
    }
  }

  return { fleet, phone, advanceTime };
}

async function startLockedCrew({ allowsWebSockets = true } = {}) {
  const { fleet, phone, advanceTime } = await connectPhone();
  network.allowsWebSockets = allowsWebSockets;
  const skipper = await fleet.addSkipper();
  const moveBoat = (distanceM: number, seconds: number) =>
    advanceTime(seconds, () => fleet.sendFixes(skipper, distanceM));
  skipper.services.watch.arm(createSetup());
  await phone.services.boat.joinBoat(skipper.services.boat.store.getState().boat.joinCode);
  await moveBoat(10, 3);
  await phone.lockScreen();
  await moveBoat(10, 20);
  return { fleet, phone, skipper, advanceTime, moveBoat };
}

test('check 9: a push rings a locked, muted crew phone before its next tick', async () => {
  const { phone, skipper } = await startLockedCrew();
  await waitUntil(() => network.pushMessageCount > 0);

  await skipper.sendFix(60);
  await waitUntil(() => phone.getSirenSound());

  expect(phone.getSirenSound()).toBe('siren');
  expect(phone.getNotificationTitles()).toEqual(['Anchor dragging']);
});

test('check 9: a locked crew phone rings within 5 s with the WebSocket down', async () => {
  const { phone, moveBoat } = await startLockedCrew({ allowsWebSockets: false });
  await moveBoat(10, 90);
  expect(phone.isAudible()).toBe(false);

  await moveBoat(60, 3);

  expect(phone.getSirenSound()).toBe('siren');
});

test('check 9: a locked primary rings its crew within 5 s', async () => {
  const { fleet, phone, advanceTime } = await connectPhone();
  await fleet.signIn(phone);
  await server.setPremiumUntil(fleet.email, FUTURE_DATE);
  await phone.services.boat.saveBoat({ name: 'Tern' });
  const crew = await fleet.addCrew(phone);
  phone.services.watch.arm(createSetup());
  await advanceTime(3);
  await phone.lockScreen();
  await advanceTime(100);
  expect(getSound(crew)).toBeNull();

  phone.conditions.distanceM = 60;
  await advanceTime(5);

  expect(getSound(crew)).toBe('siren');
});

test('the skipper’s acknowledgement quiets a locked crew phone', async () => {
  const { phone, skipper, moveBoat } = await startLockedCrew();
  await moveBoat(60, 3);
  expect(phone.isAudible()).toBe(true);

  pressButton(skipper, 'acknowledge');
  await moveBoat(60, 3);

  expect(phone.isAudible()).toBe(false);
});

test('the skipper sees an acknowledgement made on the lock screen', async () => {
  const { phone, skipper, moveBoat } = await startLockedCrew();
  await moveBoat(60, 3);

  await phone.pressNotificationButton('Acknowledge');
  await moveBoat(60, 3);

  expect(skipper.services.crew.store.getState().acknowledgements).toHaveLength(1);
});

test('a dead primary makes a locked crew phone sound', async () => {
  const { fleet, phone, skipper, advanceTime } = await startLockedCrew();

  fleet.killPhone(skipper);
  await advanceTime(90);

  expect(phone.getSirenSound()).toBe('knock');
});

test('the watchdog of a frozen crew phone rings', async () => {
  const { phone } = await startLockedCrew();

  phone.freezeProcess();
  await phone.advanceTime(60);

  expect(phone.getNotificationTitles()).toEqual([WATCHDOG_TITLE]);
});

test('a killed crew phone rings its watchdog audibly', async () => {
  const { phone, moveBoat } = await startLockedCrew();
  phone.conditions.isMuted = false;

  phone.killProcess();
  await moveBoat(10, 60);

  expect(phone.getNotificationTitles()).toContain(WATCHDOG_TITLE);
  expect(phone.isAudible()).toBe(true);
});

test('the end of the watch stops a locked crew phone’s location and watchdog', async () => {
  const { phone, skipper, advanceTime } = await startLockedCrew();

  skipper.services.watch.stop();
  await advanceTime(3);
  await phone.advanceTime(120);

  expect(phone.location.task).toBeNull();
  expect(phone.getNotificationTitles()).toEqual(['The anchor watch has ended']);
});

// iOS does not restart an app in the background.
if (IS_ANDROID) {
  test('a crew phone that the system restarts without a screen still rings', async () => {
    const { phone, moveBoat } = await startLockedCrew();
    phone.killProcess({ restartsService: true });
    await moveBoat(10, 90);
    expect(phone.isAudible()).toBe(false);

    await moveBoat(60, 3);

    expect(phone.getSirenSound()).toBe('siren');
  });

  test('a crew watch resumes once its stored state becomes readable', async () => {
    const { phone, moveBoat } = await startLockedCrew();
    phone.storage.failsReads = true;
    phone.killProcess({ restartsService: true });
    await moveBoat(10, 15);

    phone.storage.failsReads = false;
    await moveBoat(60, 15);

    expect(phone.getSirenSound()).toBe('siren');
  });
}
