import { randomUUID } from 'node:crypto';

import { createCrewedBoat, joinCrew } from '../support/scenarios';
import {
  createAlarmReport,
  createStatus,
  DRAG_ALARM,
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

  it('is idle before the first status', async () => {
    expect(await backend.getLive(crew)).toMatchObject({ state: 'idle', sessionId: null });
  });

  it('shows crew the status that the primary wrote', async () => {
    await backend.putLive(skipper, createStatus());
    expect(await backend.getLive(crew)).toMatchObject({ ...createStatus(), boatId: crew.boatId });
  });

  it('dates a status by the server’s clock', async () => {
    await backend.putLive(skipper, createStatus({ updatedAt: '2001-01-01T00:00:00Z' }));
    const { user } = await backend.getAccount(skipper);
    const { updatedAt } = await backend.getLive(crew);
    expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(Date.parse(user.createdAt));
  });

  it('ignores a lower sequence, whatever its date', async () => {
    await backend.putLive(
      skipper,
      createStatus({ sequence: 2, updatedAt: '2001-01-01T00:00:00Z' }),
    );
    const olderStatus = createStatus({ sequence: 1, updatedAt: '2099-01-01T00:00:00Z' });
    expect(await backend.putLive(skipper, olderStatus)).toEqual({ isApplied: false, sequence: 2 });
    expect(await backend.getLive(crew)).toHaveProperty('sequence', 2);
  });

  it('orders writes without a sequence by their date', async () => {
    await backend.putLive(
      skipper,
      createStatus({ distanceM: 2, updatedAt: '2027-01-01T00:00:02Z' }),
    );
    await backend.putLive(
      skipper,
      createStatus({ distanceM: 1, updatedAt: '2027-01-01T00:00:01Z' }),
    );
    expect(await backend.getLive(crew)).toHaveProperty('distanceM', 2);
  });

  it('keeps the highest sequence of concurrent writes', async () => {
    const sequences = [3, 9, 1, 7, 4, 8, 2, 6, 5];
    await Promise.all(
      sequences.map((sequence) => backend.putLive(skipper, createStatus({ sequence }))),
    );
    expect(await backend.getLive(crew)).toHaveProperty('sequence', 9);
  });

  it('does not refresh the date of a repeated status', async () => {
    await backend.putLive(skipper, createStatus({ sequence: 1 }));
    const { updatedAt, revision } = await backend.getLive(crew);
    await backend.putLive(skipper, createStatus({ sequence: 1 }));
    expect(await backend.getLive(crew)).toMatchObject({ updatedAt, revision });
  });

  it('shows a reported alarm in the next poll', async () => {
    await backend.reportAlarm(skipper, createAlarmReport(1));
    expect(await backend.getLive(crew)).toMatchObject({ state: 'alarm', alarms: [DRAG_ALARM] });
  });

  it('does not reopen an alarm whose report arrives after a newer status', async () => {
    await backend.putLive(
      skipper,
      createStatus({ sequence: 5, sessionId: OTHER_SESSION_ID, alarms: [] }),
    );
    await backend.reportAlarm(skipper, createAlarmReport(1));
    expect(await backend.getLive(crew)).toMatchObject({ state: 'armed', alarms: [] });
  });

  it('keeps the acknowledgement of an alarm when its first report is repeated', async () => {
    const ackAt = '2027-01-15T08:00:30.000Z';
    await backend.reportAlarm(skipper, { ...createAlarmReport(2), ackAt });
    await backend.reportAlarm(skipper, createAlarmReport(1));
    const { alarms } = await backend.getSession(skipper, SESSION_ID);
    expect(alarms).toMatchObject([{ id: DRAG_ALARM.id, ackAt, ackDeviceId: skipper.deviceId }]);
  });

  it('shows the primary who acknowledged a ring, once, and leaves the alarm sounding', async () => {
    const ring = { alarmId: DRAG_ALARM.id, ringCount: 1 };
    await backend.reportAlarm(skipper, createAlarmReport(1));
    await backend.acknowledgeRing(crew, ring);
    await backend.acknowledgeRing(crew, ring);
    expect(await backend.getLive(skipper)).toMatchObject({
      alarms: [{ phase: 'sounding' }],
      acknowledgements: [{ ...ring, deviceId: crew.deviceId, deviceName: 'Forepeak' }],
    });
  });

  it('carries the newest roll call in the live view, also after an older one is repeated', async () => {
    const [firstId, secondId] = [randomUUID(), randomUUID()];
    for (const id of [firstId, secondId, firstId]) await backend.startRollCall(skipper, id);
    const { rollCall } = await backend.getLive(crew);
    expect(rollCall).toMatchObject({ id: secondId, startedByDeviceId: skipper.deviceId });
  });

  it('reports who answered a roll call, who has not and who cannot be reached', async () => {
    const rollCallId = randomUUID();
    const sleeper = await joinCrew(fixture, skipper, 'Aft cabin');
    await joinCrew(fixture, skipper, 'Ashore');
    await backend.putPresence(sleeper, { wakeState: 'ready', batteryPct: 90 });
    await backend.startRollCall(skipper, rollCallId);
    await backend.acknowledgeRing(crew, { alarmId: rollCallId, ringCount: 1 });
    expect((await backend.getRollCall(skipper, rollCallId)).members).toMatchObject([
      { name: 'Forepeak', outcome: 'answered' },
      { name: 'Aft cabin', outcome: 'waiting' },
      { name: 'Ashore', outcome: 'unreachable' },
    ]);
  });
});
