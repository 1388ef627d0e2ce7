import { createHttpBackend } from '@data/backend/httpBackend';
import { ServerPushGateway } from '@data/push/serverPushGateway';
import { TransportError, type Backend } from '@ports/backend';

import type { FakePhone } from '../phone/fakePhone';

type BackendMethod = (...parameters: unknown[]) => Promise<unknown>;

type Interceptor = (name: keyof Backend, send: () => Promise<unknown>) => Promise<unknown>;

/** Routes every call of `backend` through `interceptor`. */
export function interceptBackend(backend: Backend, interceptor: Interceptor): Backend {
  const names = Object.keys(backend) as (keyof Backend)[];
  const entries = names.map((name) => [
    name,
    (...parameters: unknown[]) =>
      interceptor(name, () => (backend[name] as BackendMethod)(...parameters)),
  ]);
  return Object.fromEntries(entries);
}

function assertOnline(phone: FakePhone): void {
  if (!phone.conditions.getState().isOnline) throw new TransportError('network');
}

/** Loses requests and responses while `phone` is offline. */
export function connectBackend(phone: FakePhone, backend: Backend): Backend {
  return interceptBackend(backend, async (_name, send) => {
    assertOnline(phone);
    return send().finally(() => assertOnline(phone));
  });
}

/** The release build's HTTP client and push gateway, both cut off while `phone` is offline. */
export function createNetworkPorts(
  phone: FakePhone,
  apiUrl: string,
  createSocket = (url: string) => new WebSocket(url),
) {
  let socket: WebSocket | undefined;
  phone.conditions.subscribe(({ isOnline }) => {
    if (!isOnline) socket?.close();
  });
  const backend = connectBackend(phone, createHttpBackend(apiUrl));
  const pushGateway = new ServerPushGateway(apiUrl, backend, (url) => {
    assertOnline(phone);
    socket = createSocket(url);
    return socket;
  });
  return { backend, pushGateway };
}
