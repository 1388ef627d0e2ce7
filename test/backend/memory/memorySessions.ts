import { randomUUID } from 'node:crypto';

import { formatTimestamp } from '@core/units/time';
import { markStatusEnded } from '@core/wire/live';
import type { SessionEnd, StoredSession } from '@core/wire/session';
import type { Backend } from '@ports/backend';

import { createToken } from '../../../server/secrets';
import { throwRefusal, type BoatRecord, type MemoryStore } from './memoryStore';

export function ensureSession(boat: BoatRecord, id: string): StoredSession {
  if (!boat.sessions.has(id)) {
    boat.sessions.set(id, {
      id,
      boatId: boat.details.id,
      endedAt: null,
      finalStatus: null,
      alarms: [],
    });
  }
  return boat.sessions.get(id) ?? throwRefusal('session_deleted');
}

export function endSession(store: MemoryStore, boat: BoatRecord, id: string, end: SessionEnd) {
  const session = ensureSession(boat, id);
  if (session.endedAt) return;
  const live = boat.live?.status.sessionId === id ? boat.live : null;
  const lastStatus = end.finalStatus ?? live?.status ?? session.finalStatus;
  session.endedAt = end.endedAt ?? formatTimestamp(store.getNowMs());
  session.finalStatus = lastStatus && markStatusEnded(lastStatus);
  if (live && session.finalStatus) live.status = session.finalStatus;
  boat.revision += 1;
}

export function createSessionCalls(store: MemoryStore) {
  return {
    async putSession(call, id, { endedAt, ...details }) {
      const { boat } = store.authorizeBoat(call, 'primary', 'premium');
      const session = ensureSession(boat, id);
      if ((details.sequence ?? 0) >= (session.sequence ?? 0)) Object.assign(session, details);
      if (details.state === 'ended') endSession(store, boat, id, { endedAt });
    },
    async getSession(call, id) {
      const { boat } = store.authorizeBoat(call, 'owner');
      const session = boat.sessions.has(id) ? ensureSession(boat, id) : throwRefusal('not_found');
      return session.endedAt ? { ...session, state: 'ended' } : session;
    },
    endSession: async (call, id, end) =>
      endSession(store, store.authorizeBoat(call, 'owner').boat, id, end),
    async deleteSession(call, id) {
      const { boat } = store.authorizeBoat(call, 'owner');
      boat.sessions.set(id, null);
      boat.shares = new Map([...boat.shares].filter(([, share]) => share?.sessionId !== id));
      if (boat.live?.status.sessionId === id) boat.live = null;
      boat.revision += 1;
    },
    async createShare(call, { sessionId, id = randomUUID() }) {
      const boat = store.authorizeAccount(call, 'premium').boat ?? throwRefusal('boat_required');
      ensureSession(boat, sessionId);
      if (!boat.shares.has(id)) {
        const token = createToken();
        const url = `https://example.com/s/${token}`;
        const createdAt = formatTimestamp(store.getNowMs());
        boat.shares.set(id, { id, sessionId, token, url, createdAt, revokedAt: null });
      }
      return boat.shares.get(id) ?? throwRefusal('share_revoked');
    },
    async listShares(call) {
      const shares = store.authorizeAccount(call).boat?.shares.values() ?? [];
      return [...shares].filter((share) => share !== null).reverse();
    },
    async revokeShare(call, id) {
      const boat = store.authorizeAccount(call).boat ?? throwRefusal('forbidden');
      boat.shares.set(id, null);
    },
  } satisfies Partial<Backend>;
}
