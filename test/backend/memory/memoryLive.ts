import { formatTimestamp } from '@core/units/time';
import { getWriteSequence, liveStatusSchema, type LiveStatus } from '@core/wire/live';
import { parseRequest } from '@core/wire/parseRequest';
import { createRollCallReport, ROLL_CALL_DURATION_MS } from '@core/wire/rollCall';
import type { Backend, BoatCall } from '@ports/backend';

import { listMembers } from './memoryCrew';
import { endSession, ensureSession } from './memorySessions';
import { throwRefusal, type BoatRecord, type MemoryStore } from './memoryStore';

export function createLiveCalls(store: MemoryStore) {
  async function putLive(call: BoatCall, body: LiveStatus) {
    const { device, boat } = store.authorizeBoat(call, 'primary', 'premium');
    const status = parseRequest(liveStatusSchema, body);
    const writtenMs = store.getNowMs();
    const sequence = getWriteSequence(status, writtenMs);
    const session = boat.sessions.get(status.sessionId);
    if (session === null || session?.endedAt || sequence <= (boat.sequence ?? -1)) {
      return { isApplied: false, sequence: boat.sequence };
    }
    const previous = boat.live?.status;
    if (previous && previous.sessionId !== status.sessionId) {
      ensureSession(boat, previous.sessionId).finalStatus = previous;
    }
    Object.assign(boat, { live: { status, writtenMs }, sequence, revision: boat.revision + 1 });
    Object.assign(device, {
      lastSeenMs: writtenMs,
      batteryPct: status.batteryPct,
      wakeState: 'ready',
    });
    if (status.state === 'ended') endSession(store, boat, status.sessionId, {});
    return { isApplied: true, sequence };
  }

  function listRollCalls({ rollCalls }: BoatRecord) {
    return rollCalls.map(({ startedMs, ...fields }) => ({
      ...fields,
      ageMs: store.getNowMs() - startedMs,
    }));
  }

  async function getRollCall(call: BoatCall, rollCallId: string) {
    const { boat } = store.authorizeBoat(call, 'member');
    const rollCall =
      listRollCalls(boat).find(({ id }) => id === rollCallId) ?? throwRefusal('not_found');
    const answers = boat.acknowledgements.filter(({ alarmId }) => alarmId === rollCallId);
    const answeredDeviceIds = answers.map(({ deviceId }) => deviceId);
    return createRollCallReport(rollCall, listMembers(store, boat), answeredDeviceIds);
  }

  return {
    putLive,
    getRollCall,
    async getLive(call) {
      const { boat } = store.authorizeBoat(call, 'member', 'premium');
      const { details, live, revision } = boat;
      const rollCall =
        listRollCalls(boat).findLast(({ ageMs }) => ageMs < ROLL_CALL_DURATION_MS) ?? null;
      const openIds = [rollCall, ...(live?.status.alarms ?? [])].map((ring) => ring?.id);
      const activity = {
        boatId: details.id,
        boatName: details.name,
        primaryDeviceId: details.primaryDeviceId,
        revision,
        rollCall,
        acknowledgements: boat.acknowledgements.filter(({ alarmId }) => openIds.includes(alarmId)),
      };
      if (!live) return { ...activity, sessionId: null, state: 'idle' };
      const ageMs = store.getNowMs() - live.writtenMs;
      return { ...live.status, ...activity, updatedAt: formatTimestamp(live.writtenMs), ageMs };
    },
    async reportAlarm(call, { live, ...event }) {
      const { device, boat } = store.authorizeBoat(call, 'primary', 'premium');
      const { alarms } = ensureSession(boat, event.sessionId);
      const stored = alarms.find(({ id }) => id === event.id) ?? event;
      if (stored === event) alarms.push(event);
      if (event.ackAt) Object.assign(stored, { ackAt: event.ackAt, ackDeviceId: device.id });
      if (live) await putLive(call, live);
    },
    async acknowledgeRing(call, { alarmId, ringCount }) {
      const { device, boat } = store.authorizeBoat(call, 'member', 'premium');
      const { id: deviceId, deviceName } = device;
      const isRepeat = boat.acknowledgements.some(
        (other) =>
          other.alarmId === alarmId && other.ringCount === ringCount && other.deviceId === deviceId,
      );
      if (!isRepeat) boat.acknowledgements.push({ alarmId, ringCount, deviceId, deviceName });
    },
    async startRollCall(call, id) {
      const { device, boat } = store.authorizeBoat(call, 'owner', 'premium');
      if (!boat.rollCalls.some((rollCall) => rollCall.id === id)) {
        boat.rollCalls.push({ id, startedByDeviceId: device.id, startedMs: store.getNowMs() });
      }
      return getRollCall(call, id);
    },
  } satisfies Partial<Backend>;
}
