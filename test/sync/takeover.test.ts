import { TransportError } from '@ports/backend';

import { setUpTestServer } from '../backend/support/setUpTestServer';
import {
  countCalls,
  getReminderTitles,
  getSound,
  getSyncState,
  getWatchState,
  setForeground,
} from './support/phoneAccess';
import { setUpFleet } from './support/setUpFleet';

const server = setUpTestServer();

describe.each([
  ['the in-memory backend', undefined],
  ['the real server', server],
])('over %s', (_name, realServer) => {
  const createFleet = setUpFleet(realServer);

  async function startTwoOwnerPhones() {
    const fleet = createFleet();
    return { fleet, ...(await fleet.startCrewedWatch()), tablet: await fleet.addOwnerPhone() };
  }

  test('an owner’s second phone rings once it follows the boat', async () => {
    const { fleet, skipper, tablet } = await startTwoOwnerPhones();

    await tablet.services.boat.followBoat();
    await fleet.sendFixes(skipper, 60, 3);

    expect(getSound(tablet)).toBe('siren');
  });

  test.each([
    [20, true],
    [400, false],
  ])('a phone %d m from the anchor is near the boat: %s', async (distanceM, isNearBoat) => {
    const { fleet, tablet } = await startTwoOwnerPhones();

    await fleet.sendFixes(tablet, distanceM);

    expect(await tablet.services.boat.checkTakeover()).toMatchObject({ isNearBoat });
  });

  test('the new primary keeps the same circle and rings the crew', async () => {
    const { fleet, skipper, crew, tablet } = await startTwoOwnerPhones();
    const { setup } = getWatchState(skipper);
    setForeground(crew, false);

    await tablet.services.boat.makePrimary();
    await fleet.sendFixes(tablet, 10, 3);
    skipper.services.watch.stop();
    await fleet.sendFixes(tablet, 60, 3);

    expect(getWatchState(tablet).setup).toEqual(setup);
    expect(getSound(crew)).toBe('siren');
  });

  test('the replaced primary stops writing, says so and keeps its local watch', async () => {
    const { fleet, skipper, tablet } = await startTwoOwnerPhones();
    await tablet.services.boat.makePrimary();
    await fleet.sendFixes(skipper, 10, 3);
    skipper.calls.length = 0;

    await fleet.sendFixes(skipper, 60, 5);

    expect(countCalls(skipper, 'putLive') + countCalls(skipper, 'reportAlarm')).toBe(0);
    expect(getSyncState(skipper).status).toBe('replaced');
    expect(getReminderTitles(skipper)).toEqual(['Another phone has taken over the watch']);
    expect(getSound(skipper)).toBe('siren');
  });

  test('a replaced primary can take the watch back', async () => {
    const { fleet, skipper, crew, tablet } = await startTwoOwnerPhones();
    await tablet.services.boat.makePrimary();
    await fleet.sendFixes(skipper, 10, 3);

    await skipper.services.boat.makePrimary();
    await fleet.sendFixes(skipper, 60, 3);

    expect(getSound(crew)).toBe('siren');
  });

  test('a claim whose response is lost leaves the boat watched', async () => {
    const { fleet, crew, tablet } = await startTwoOwnerPhones();
    tablet.faults.claimPrimary = (send) =>
      send().then(() => Promise.reject(new TransportError('network')));

    await expect(tablet.services.boat.makePrimary()).rejects.toThrow(TransportError);
    await fleet.sendFixes(tablet, 60, 3);

    expect(getSound(crew)).toBe('siren');
  });

  test('a phone without background location cannot take over a watch', async () => {
    const { tablet } = await startTwoOwnerPhones();
    tablet.phone.setChecks({ backgroundLocation: false });

    await expect(tablet.services.boat.makePrimary()).rejects.toThrow(/Location stops/);

    expect(countCalls(tablet, 'claimPrimary')).toBe(0);
  });
});
