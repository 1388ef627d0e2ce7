import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../support/expectRefusal';
import { createCrewedBoat, joinCrew, PAST_DATE, signIn } from '../support/scenarios';
import {
  createAlarmReport,
  createSession,
  createStatus,
  SESSION_ID,
} from '../support/wireFixtures';
import { describeContract } from './describeContract';

describeContract((fixture) => {
  it('refuses a boat to a free account', async () => {
    const account = await signIn(fixture);
    await expectRefusal(
      fixture.backend.createBoat(account, { name: 'Tern' }),
      402,
      'premium_required',
    );
  });

  describe('after a lapse', () => {
    let backend, skipper, crew;

    beforeEach(async () => {
      ({ backend } = fixture);
      ({ skipper, crew } = await createCrewedBoat(fixture));
      await fixture.setPremiumUntil(skipper.email, PAST_DATE);
    });

    it.each([
      ['putLive', () => backend.putLive(skipper, createStatus())],
      ['getLive', () => backend.getLive(crew)],
      ['reportAlarm', () => backend.reportAlarm(skipper, createAlarmReport(1))],
      ['putSession', () => backend.putSession(skipper, SESSION_ID, createSession())],
      ['startRollCall', () => backend.startRollCall(skipper, randomUUID())],
      ['createShare', () => backend.createShare(skipper, { sessionId: SESSION_ID })],
      ['renewJoinCode', () => backend.renewJoinCode(skipper)],
      ['claimPrimary', () => backend.claimPrimary(skipper, {})],
      ['joinBoat', () => joinCrew(fixture, skipper)],
    ])('refuses %s', (_name, call) => expectRefusal(call(), 402, 'premium_required'));

    it.each([
      ['getAccount', () => backend.getAccount(skipper)],
      ['listMembers', () => backend.listMembers(skipper)],
      ['listShares', () => backend.listShares(skipper)],
      ['revokeShare', () => backend.revokeShare(skipper, randomUUID())],
      ['endSession', () => backend.endSession(skipper, SESSION_ID, {})],
      ['deleteSession', () => backend.deleteSession(skipper, SESSION_ID)],
      ['removeMember', () => backend.removeMember(skipper, crew.deviceId)],
      ['leaveBoat', () => backend.leaveBoat(crew)],
      ['deleteBoat', () => backend.deleteBoat(skipper)],
      ['deleteAccount', () => backend.deleteAccount(skipper)],
    ])('allows %s', async (_name, call) => {
      expect(await Promise.allSettled([call()])).toMatchObject([{ status: 'fulfilled' }]);
    });
  });
});
