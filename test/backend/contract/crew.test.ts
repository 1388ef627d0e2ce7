import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../support/expectRefusal';
import { createCrewedBoat, joinCrew, signInSecondDevice } from '../support/scenarios';
import { createStatus, OTHER_SESSION_ID } from '../support/wireFixtures';
import { describeContract } from './describeContract';

describeContract((fixture) => {
  let backend, skipper, crew;

  beforeEach(async () => {
    ({ backend } = fixture);
    ({ skipper, crew } = await createCrewedBoat(fixture));
  });

  it('lists the creator as primary and a joined phone as a secondary that is off watch', async () => {
    expect(await backend.listMembers(crew)).toMatchObject([
      { id: skipper.deviceId, role: 'primary', isOwner: true },
      { id: crew.deviceId, role: 'secondary', name: 'Forepeak', wakeState: 'off_watch' },
    ]);
  });

  it('returns the same boat and code when creation is repeated', async () => {
    const boat = await backend.createBoat(skipper, { name: 'Tern' });
    expect(boat).toMatchObject({ id: skipper.boatId, joinCode: skipper.joinCode });
  });

  it('keeps a name with quotes, markup, emoji and a line break as text', async () => {
    const name = `O'Day"; DROP TABLE boats; --\n<b>⛵🦭</b>`;
    await backend.updateBoat(skipper, { name });
    expect(await backend.getLive(crew)).toHaveProperty('boatName', name);
  });

  it('reads a join code in any case, with spaces and dashes', async () => {
    const code = ` ${skipper.joinCode.slice(0, 3)} - ${skipper.joinCode.slice(3)}`.toLowerCase();
    expect(await backend.joinBoat({}, { code })).toHaveProperty('boat.id', skipper.boatId);
  });

  it('adds one member when a join is repeated with its idempotency key', async () => {
    const request = { code: skipper.joinCode, idempotencyKey: randomUUID() };
    await backend.joinBoat({}, request);
    const { token } = await backend.joinBoat({}, request);
    expect(await backend.listMembers({ token, boatId: skipper.boatId })).toHaveLength(3);
  });

  it('hides the join code from crew', async () => {
    expect(await backend.getBoat(crew)).toMatchObject({ name: 'Tern', joinCode: null });
  });

  it('invalidates the previous join code on renewal', async () => {
    await backend.renewJoinCode(skipper);
    await expectRefusal(joinCrew(fixture, skipper), 404, 'unknown_join_code');
  });

  it('shows the newest presence of a member', async () => {
    await backend.putPresence(crew, { wakeState: 'not_permitted', batteryPct: 41, sequence: 2 });
    await backend.putPresence(crew, { wakeState: 'ready', batteryPct: 42, sequence: 1 });
    const [, member] = await backend.listMembers(skipper);
    expect(member).toMatchObject({ wakeState: 'not_permitted', batteryPct: 41 });
  });

  it('takes the presence of the primary from its status', async () => {
    await backend.putLive(skipper, createStatus({ batteryPct: 63 }));
    const [primary] = await backend.listMembers(crew);
    expect(primary).toMatchObject({ wakeState: 'ready', batteryPct: 63 });
  });

  it('tells a removed member that it was removed', async () => {
    await backend.removeMember(skipper, crew.deviceId);
    await expectRefusal(backend.getLive(crew), 403, 'removed');
  });

  it('refuses the join code that a removed member used', async () => {
    await backend.removeMember(skipper, crew.deviceId);
    await expectRefusal(joinCrew(fixture, skipper), 404, 'unknown_join_code');
  });

  it('drops a member that leaves', async () => {
    await backend.leaveBoat(crew);
    expect(await backend.listMembers(skipper)).toMatchObject([{ id: skipper.deviceId }]);
  });

  it('tells crew that the boat was deleted', async () => {
    await backend.deleteBoat(skipper);
    await expectRefusal(backend.getLive(crew), 403, 'boat_deleted');
  });

  it('lets a second device of the owner follow the boat without a code', async () => {
    const tablet = await signInSecondDevice(fixture, skipper);
    const { boat } = await backend.getAccount(tablet);
    await backend.followBoat({ token: tablet.token, boatId: boat.id });
    const [, , member] = await backend.listMembers(skipper);
    expect(member).toMatchObject({ id: tablet.deviceId, role: 'secondary', isOwner: true });
  });

  it('refuses the writes of a replaced primary', async () => {
    await backend.claimPrimary(await signInSecondDevice(fixture, skipper), {});
    await expectRefusal(backend.putLive(skipper, createStatus()), 403, 'not_primary');
  });

  it('accepts a new session and a lower sequence from a new primary', async () => {
    const tablet = await signInSecondDevice(fixture, skipper);
    await backend.putLive(skipper, createStatus({ sequence: 900 }));
    await backend.claimPrimary(tablet, {});
    await backend.putLive(tablet, createStatus({ sequence: 1, sessionId: OTHER_SESSION_ID }));
    expect(await backend.getLive(crew)).toHaveProperty('sessionId', OTHER_SESSION_ID);
  });

  it('leaves one writer when two phones race for primary', async () => {
    const phones = [
      await signInSecondDevice(fixture, skipper),
      await signInSecondDevice(fixture, skipper),
    ];
    await Promise.all(phones.map((phone) => backend.claimPrimary(phone, {})));
    const writes = await Promise.allSettled(
      [skipper, ...phones].map((phone) => backend.putLive(phone, createStatus())),
    );
    expect(writes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('tells the loser of a conditional race for primary', async () => {
    const phones = [
      await signInSecondDevice(fixture, skipper),
      await signInSecondDevice(fixture, skipper),
    ];
    const request = { expectedPrimaryDeviceId: skipper.deviceId };
    const claims = await Promise.allSettled(
      phones.map((phone) => backend.claimPrimary(phone, request)),
    );
    expect(claims.flatMap((claim) => claim.reason?.code ?? [])).toEqual(['primary_changed']);
  });
});
