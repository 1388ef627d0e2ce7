import { randomUUID } from 'node:crypto';

import { formatTimestamp } from '@core/units/time';
import {
  codeRequestSchema,
  MAX_SIGN_IN_ATTEMPT_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  signInRequestSchema,
} from '@core/wire/account';
import { parseRequest } from '@core/wire/parseRequest';
import { purchaseRequestSchema } from '@core/wire/purchase';
import type { Backend, TokenCall } from '@ports/backend';

import { parseDevReceipt } from '../../../dev/billing/devReceipt';
import { createCode } from '../../../server/secrets';
import { deleteBoat } from './memoryCrew';
import { MemoryStore, throwRefusal } from './memoryStore';

export function createAccountCalls(store: MemoryStore) {
  async function getAccount(call: TokenCall) {
    const { user, device, boat } = store.authorizeAccount(call);
    return { user, deviceId: device.id, boat: boat?.details ?? null };
  }

  return {
    getAccount,
    async requestCode(_call, request) {
      store.codes.set(parseRequest(codeRequestSchema, request).email, {
        code: createCode('0123456789', SIGN_IN_CODE_LENGTH),
        expiresMs: store.getNowMs() + SIGN_IN_CODE_LIFETIME_MS,
        attemptCount: 0,
      });
    },
    async signIn(_call, request) {
      const { email, code, deviceName } = parseRequest(signInRequestSchema, request);
      const stored = store.codes.get(email) ?? throwRefusal('wrong_code');
      stored.attemptCount += 1;
      const isSpent =
        stored.attemptCount > MAX_SIGN_IN_ATTEMPT_COUNT || stored.expiresMs <= store.getNowMs();
      if (isSpent || stored.code !== code) throwRefusal('wrong_code');
      store.codes.delete(email);
      const createdAt = formatTimestamp(store.getNowMs());
      const user = store.users.get(email) ?? {
        id: randomUUID(),
        email,
        premiumUntil: null,
        createdAt,
      };
      store.users.set(email, user);
      const { token } = store.addDevice({ user, deviceName });
      return { token, ...(await getAccount({ token })) };
    },
    async signOut(call) {
      const device = store.authorizeDevice(call);
      store.devices = store.devices.filter((other) => other !== device);
      const boat = store.boats.get(device.boatId ?? '');
      if (boat?.details.primaryDeviceId === device.id) boat.details.primaryDeviceId = null;
    },
    async deleteAccount(call) {
      const { user, boat } = store.authorizeAccount(call);
      if (boat) deleteBoat(store, boat);
      store.devices = store.devices.filter((device) => device.user !== user);
      store.users.delete(user.email);
    },
    async submitPurchase(call, request) {
      const { user } = store.authorizeAccount(call);
      const { receipt } = parseRequest(purchaseRequestSchema, request);
      const { purchaseId, accountId, until } = parseDevReceipt(receipt);
      const holder =
        store.findUser(accountId) ??
        store.findUser(store.purchaseHolderIds.get(purchaseId)) ??
        user;
      if (holder !== user) throwRefusal('purchase_in_use');
      store.purchaseHolderIds.set(purchaseId, user.id);
      user.premiumUntil = formatTimestamp(until);
      return getAccount(call);
    },
  } satisfies Partial<Backend>;
}
