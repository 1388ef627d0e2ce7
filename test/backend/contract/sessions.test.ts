import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../support/expectRefusal';
import { createCrewedBoat } from '../support/scenarios';
import {
  createAlarmReport,
  createSession,
  createStatus,
  OTHER_SESSION_ID,
  SESSION_ID,
} from '../support/wireFixtures';
import { describeContract } from './describeContract';

describeContract((fixture) => {
  let backend, skipper, crew;

  beforeEach(async () => {
    ({ backend } = fixture);
    ({ skipper, crew } = await createCrewedBoat(fixture));
  });

  it('keeps the newest version of a session', async () => {
    const newest = createSession({ sequence: 2, radiusM: 30 });
    await backend.putSession(skipper, SESSION_ID, newest);
    await backend.putSession(skipper, SESSION_ID, createSession({ sequence: 1 }));
    expect(await backend.getSession(skipper, SESSION_ID)).toMatchObject(newest);
  });

  it('tells crew that the watch ended, and closes its alarms', async () => {
    await backend.reportAlarm(skipper, createAlarmReport(1));
    await backend.endSession(skipper, SESSION_ID, {});
    expect(await backend.getLive(crew)).toMatchObject({ state: 'ended', alarms: [] });
  });

  it.each([
    ['an end request', () => backend.endSession(skipper, SESSION_ID, {})],
    [
      'an ended status',
      () => backend.putLive(skipper, createStatus({ sequence: 2, lat: 51, state: 'ended' })),
    ],
    [
      'an ended session row',
      () => backend.putSession(skipper, SESSION_ID, createSession({ state: 'ended' })),
    ],
  ])('keeps the final position after %s and a later watch', async (_name, endWatch) => {
    await backend.putLive(skipper, createStatus({ sequence: 1, lat: 51 }));
    await endWatch();
    await backend.putLive(
      skipper,
      createStatus({ sequence: 3, lat: 52, sessionId: OTHER_SESSION_ID }),
    );
    expect(await backend.getSession(skipper, SESSION_ID)).toMatchObject({
      endedAt: expect.any(String),
      finalStatus: { lat: 51, state: 'ended' },
    });
  });

  it('keeps the last position of a session that is replaced before it ends', async () => {
    await backend.putLive(skipper, createStatus({ sequence: 1, lat: 51 }));
    await backend.putLive(skipper, createStatus({ sequence: 2, sessionId: OTHER_SESSION_ID }));
    expect(await backend.getSession(skipper, SESSION_ID)).toHaveProperty('finalStatus.lat', 51);
  });

  it('stores the final status that comes with the end', async () => {
    await backend.putLive(skipper, createStatus({ sequence: 1 }));
    await backend.endSession(skipper, SESSION_ID, { finalStatus: createStatus({ lat: 53 }) });
    expect(await backend.getSession(skipper, SESSION_ID)).toHaveProperty('finalStatus.lat', 53);
  });

  it('leaves the current watch running when an earlier one ends late', async () => {
    await backend.putLive(skipper, createStatus({ sessionId: OTHER_SESSION_ID }));
    await backend.endSession(skipper, SESSION_ID, {});
    expect(await backend.getLive(crew)).toHaveProperty('state', 'armed');
  });

  it('does not resume an ended watch for a late status', async () => {
    await backend.putLive(skipper, createStatus({ sequence: 1 }));
    await backend.endSession(skipper, SESSION_ID, {});
    await backend.putLive(skipper, createStatus({ sequence: 2 }));
    expect(await backend.getLive(crew)).toHaveProperty('state', 'ended');
  });

  it('deletes the status and the links of a deleted session', async () => {
    await backend.putLive(skipper, createStatus());
    await backend.createShare(skipper, { sessionId: SESSION_ID });
    await backend.deleteSession(skipper, SESSION_ID);
    expect(await backend.getLive(crew)).toMatchObject({ state: 'idle', sessionId: null });
    expect(await backend.listShares(skipper)).toEqual([]);
  });

  it.each([
    ['session row', () => backend.putSession(skipper, SESSION_ID, createSession())],
    ['alarm', () => backend.reportAlarm(skipper, createAlarmReport(1))],
    ['end', () => backend.endSession(skipper, SESSION_ID, {})],
    ['share', () => backend.createShare(skipper, { sessionId: SESSION_ID })],
  ])('refuses a queued %s of a deleted session', async (_name, write) => {
    await backend.deleteSession(skipper, SESSION_ID);
    await expectRefusal(write(), 410, 'session_deleted');
  });

  it('ignores a queued status of a deleted session', async () => {
    await backend.deleteSession(skipper, SESSION_ID);
    await backend.putLive(skipper, createStatus());
    expect(await backend.getLive(crew)).toHaveProperty('state', 'idle');
  });

  it('keeps a session deleted when its first status races the deletion', async () => {
    for (let sequence = 1; sequence <= 20; sequence += 1) {
      const sessionId = randomUUID();
      await Promise.all([
        backend.deleteSession(skipper, sessionId),
        backend.putLive(skipper, createStatus({ sessionId, sequence })),
      ]);
      expect(await backend.getLive(crew)).toHaveProperty('state', 'idle');
    }
  });

  it('creates one link when a share is repeated with its id', async () => {
    const request = { id: randomUUID(), sessionId: SESSION_ID };
    const link = await backend.createShare(skipper, request);
    await backend.createShare(skipper, request);
    expect(await backend.listShares(skipper)).toEqual([link]);
  });

  it('gives a link a 192-bit token', async () => {
    const { url } = await backend.createShare(skipper, { sessionId: SESSION_ID });
    expect(url).toMatch(/\/s\/[\w-]{32}$/);
  });

  it('revokes a link, and accepts a repeat', async () => {
    const { id } = await backend.createShare(skipper, { sessionId: SESSION_ID });
    await backend.revokeShare(skipper, id);
    await backend.revokeShare(skipper, id);
    expect(await backend.listShares(skipper)).toEqual([]);
  });

  it('refuses a queued share that arrives after its revocation', async () => {
    const id = randomUUID();
    await backend.revokeShare(skipper, id);
    await expectRefusal(
      backend.createShare(skipper, { id, sessionId: SESSION_ID }),
      410,
      'share_revoked',
    );
  });
});
