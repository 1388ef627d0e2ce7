import { randomUUID } from 'node:crypto';

import { findRoleRefusal, type BoatRelation, type BoatRole } from '@core/wire/access';
import type { User } from '@core/wire/account';
import type { Boat } from '@core/wire/boat';
import type { Acknowledgement, LiveStatus } from '@core/wire/live';
import { DEFAULT_DEVICE_NAME, type Presence } from '@core/wire/member';
import { RefusalError, type RefusalCode } from '@core/wire/refusal';
import type { StoredSession } from '@core/wire/session';
import type { ShareLink } from '@core/wire/share';

export interface DeviceRecord extends Presence, Pick<BoatRelation, 'departureReason'> {
  id: string;
  token: string;
  deviceName: string;
  lastSeenMs: number;
  user?: User;
  boatId?: string;
  idempotencyKey?: string;
}

export interface BoatRecord {
  details: Boat;
  owner: User;
  live: { status: LiveStatus; writtenMs: number } | null;
  sequence: number | null;
  revision: number;
  acknowledgements: Acknowledgement[];
  rollCalls: { id: string; startedByDeviceId: string; startedMs: number }[];
  /** In both maps, null is a tombstone. */
  sessions: Map<string, StoredSession | null>;
  shares: Map<string, ShareLink | null>;
}

export function throwRefusal(code: RefusalCode): never {
  throw new RefusalError(code);
}

export class MemoryStore {
  readonly users = new Map<string, User>();
  readonly codes = new Map<string, { code: string; expiresMs: number; attemptCount: number }>();
  readonly boats = new Map<string, BoatRecord>();
  readonly purchaseHolderIds = new Map<string, string>();
  devices: DeviceRecord[] = [];

  constructor(readonly getNowMs: () => number) {}

  addDevice({ deviceName = DEFAULT_DEVICE_NAME, ...fields }: Partial<DeviceRecord>): DeviceRecord {
    const device: DeviceRecord = {
      id: randomUUID(),
      token: randomUUID(),
      deviceName,
      departureReason: null,
      wakeState: 'off_watch',
      batteryPct: null,
      lastSeenMs: this.getNowMs(),
      ...fields,
    };
    this.devices.push(device);
    return device;
  }

  findUser(userId: string | null | undefined): User | undefined {
    return [...this.users.values()].find((user) => user.id === userId);
  }

  requirePremium({ premiumUntil }: User): void {
    if (!premiumUntil || Date.parse(premiumUntil) <= this.getNowMs()) {
      throwRefusal('premium_required');
    }
  }

  authorizeDevice({ token }: { token: string }): DeviceRecord {
    return this.devices.find((device) => device.token === token) ?? throwRefusal('unauthorized');
  }

  authorizeAccount(call: { token: string }, plan?: 'premium') {
    const device = this.authorizeDevice(call);
    const user = device.user ?? throwRefusal('forbidden');
    if (plan) this.requirePremium(user);
    return { device, user, boat: [...this.boats.values()].find((boat) => boat.owner === user) };
  }

  authorizeBoat(call: { token: string; boatId: string }, role: BoatRole, plan?: 'premium') {
    const device = this.authorizeDevice(call);
    const boat = this.boats.get(call.boatId) ?? throwRefusal(device.departureReason ?? 'forbidden');
    const relation = {
      isMember: device.boatId === call.boatId,
      isOwner: device.user === boat.owner,
      isPrimary: device.id === boat.details.primaryDeviceId,
      departureReason: device.departureReason,
    };
    const refusalCode = findRoleRefusal(relation, role);
    if (refusalCode) throwRefusal(refusalCode);
    if (plan) this.requirePremium(boat.owner);
    return { device, boat };
  }
}
