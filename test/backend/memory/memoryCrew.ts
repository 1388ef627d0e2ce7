import { randomUUID } from 'node:crypto';

import { formatTimestamp } from '@core/units/time';
import {
  boatRequestSchema,
  hideJoinCode,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  JOIN_CODE_LIFETIME_MS,
  joinRequestSchema,
} from '@core/wire/boat';
import { getWakeState, type Member } from '@core/wire/member';
import { parseRequest } from '@core/wire/parseRequest';
import type { Backend } from '@ports/backend';

import { createCode } from '../../../server/secrets';
import { throwRefusal, type BoatRecord, type DeviceRecord, type MemoryStore } from './memoryStore';

export function listMembers(store: MemoryStore, { details }: BoatRecord): Member[] {
  return store.devices
    .filter((device) => device.boatId === details.id)
    .map(({ id, deviceName, user, lastSeenMs, batteryPct, wakeState }) => ({
      id,
      name: deviceName,
      role: id === details.primaryDeviceId ? 'primary' : 'secondary',
      isOwner: Boolean(user),
      lastSeenAt: formatTimestamp(lastSeenMs),
      lastSeenAgeMs: store.getNowMs() - lastSeenMs,
      batteryPct,
      wakeState: getWakeState(wakeState, store.getNowMs() - lastSeenMs),
    }));
}

export function deleteBoat(store: MemoryStore, { details, owner }: BoatRecord): void {
  store.boats.delete(details.id);
  store.devices
    .filter((device) => device.boatId === details.id || device.user === owner)
    .forEach((device) =>
      Object.assign(device, { boatId: undefined, departureReason: 'boat_deleted' }),
    );
}

function createBoatRecord(owner: BoatRecord['owner']): BoatRecord {
  const unsetFields = {
    lengthM: null,
    primaryDeviceId: null,
    joinCode: null,
    joinCodeExpiresAt: null,
  };
  return {
    details: { id: randomUUID(), ownerId: owner.id, name: '', ...unsetFields },
    owner,
    live: null,
    sequence: null,
    revision: 0,
    acknowledgements: [],
    rollCalls: [],
    sessions: new Map(),
    shares: new Map(),
  };
}

function attachDevice(boat: BoatRecord, device: DeviceRecord): void {
  Object.assign(device, { boatId: boat.details.id, departureReason: null });
}

function detachDevice(boat: BoatRecord, device: DeviceRecord): void {
  Object.assign(device, { boatId: undefined, departureReason: 'removed' });
  if (boat.details.primaryDeviceId === device.id) boat.details.primaryDeviceId = null;
}

function setPrimaryDevice(boat: BoatRecord, device: DeviceRecord): void {
  boat.details.primaryDeviceId = device.id;
  boat.sequence = null;
}

export function createCrewCalls(store: MemoryStore) {
  function replaceJoinCode({ details }: BoatRecord) {
    details.joinCode = createCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);
    details.joinCodeExpiresAt = formatTimestamp(store.getNowMs() + JOIN_CODE_LIFETIME_MS);
    return details;
  }

  return {
    async createBoat(call, request) {
      const {
        device,
        user,
        boat = createBoatRecord(user),
      } = store.authorizeAccount(call, 'premium');
      Object.assign(boat.details, parseRequest(boatRequestSchema, request));
      store.boats.set(boat.details.id, boat);
      attachDevice(boat, device);
      if (!boat.details.primaryDeviceId) setPrimaryDevice(boat, device);
      return boat.details.joinCode ? boat.details : replaceJoinCode(boat);
    },
    async getBoat(call) {
      const { device, boat } = store.authorizeBoat(call, 'member');
      return device.user ? boat.details : hideJoinCode(boat.details);
    },
    async updateBoat(call, request) {
      const { boat } = store.authorizeBoat(call, 'owner');
      return Object.assign(boat.details, parseRequest(boatRequestSchema, request));
    },
    deleteBoat: async (call) => deleteBoat(store, store.authorizeBoat(call, 'owner').boat),
    renewJoinCode: async (call) =>
      replaceJoinCode(store.authorizeBoat(call, 'owner', 'premium').boat),
    async claimPrimary(call, { expectedPrimaryDeviceId }) {
      const { device, boat } = store.authorizeBoat(call, 'owner', 'premium');
      const { primaryDeviceId } = boat.details;
      if (primaryDeviceId === device.id) return boat.details;
      if (expectedPrimaryDeviceId !== undefined && expectedPrimaryDeviceId !== primaryDeviceId) {
        throwRefusal('primary_changed');
      }
      attachDevice(boat, device);
      setPrimaryDevice(boat, device);
      return boat.details;
    },
    async joinBoat(_call, request) {
      const {
        code,
        deviceName,
        idempotencyKey = randomUUID(),
      } = parseRequest(joinRequestSchema, request);
      const { details, owner } =
        [...store.boats.values()].find((boat) => boat.details.joinCode === code) ??
        throwRefusal('unknown_join_code');
      store.requirePremium(owner);
      const boatId = details.id;
      const device =
        store.devices.find(
          (other) => other.boatId === boatId && other.idempotencyKey === idempotencyKey,
        ) ?? store.addDevice({ boatId, deviceName, idempotencyKey });
      device.token = randomUUID();
      return { token: device.token, deviceId: device.id, boat: hideJoinCode(details) };
    },
    async followBoat(call) {
      const { device, boat } = store.authorizeBoat(call, 'owner', 'premium');
      attachDevice(boat, device);
      return boat.details;
    },
    async leaveBoat(call) {
      const { device, boat } = store.authorizeBoat(call, 'member');
      detachDevice(boat, device);
    },
    listMembers: async (call) => listMembers(store, store.authorizeBoat(call, 'member').boat),
    async removeMember(call, deviceId) {
      const { boat } = store.authorizeBoat(call, 'owner');
      const device = store.devices.find(
        ({ id, boatId }) => id === deviceId && boatId === call.boatId,
      );
      if (!device) return;
      detachDevice(boat, device);
      replaceJoinCode(boat);
    },
    async putPresence(call, presence) {
      const { device } = store.authorizeBoat(call, 'member');
      if ((presence.sequence ?? Infinity) < (device.sequence ?? 0)) return;
      Object.assign(device, presence, { lastSeenMs: store.getNowMs() });
    },
  } satisfies Partial<Backend>;
}
