import type { Ports } from '@ports/ports';

import { createDevBilling } from './billing/devBilling';
import { createDevBaseMap } from './chart/devBaseMap';
import { createBrowserSharing } from './phone/browserSharing';
import { createBrowserSiren } from './phone/browserSiren';
import { createBrowserStorage } from './phone/browserStorage';
import { createFakeDevicePorts } from './phone/fakeDevicePorts';
import { createFakeOutputPorts } from './phone/fakeOutputPorts';
import { createNetworkPorts } from './push/fakeNetwork';
import type { Simulator } from './simulation/simulator';

/** Browser tests name their own server in localStorage. */
function getApiUrl(): string {
  const storedUrl = JSON.parse(localStorage.getItem('apiUrl') ?? 'null') as string | null;
  return storedUrl ?? (process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000');
}

export function createDevPorts(simulator: Simulator, phoneId: string) {
  const { phone, clock } = simulator;
  return {
    ...createFakeDevicePorts(phone, `Phone ${phoneId}`),
    ...createFakeOutputPorts(phone, clock),
    ...createNetworkPorts(phone, getApiUrl()),
    clock,
    siren: createBrowserSiren(phone),
    storage: createBrowserStorage(`phone-${phoneId}/storage`),
    secrets: createBrowserStorage(`phone-${phoneId}/secrets`),
    sharing: createBrowserSharing(phone),
    billing: createDevBilling(simulator, phoneId),
    baseMap: createDevBaseMap(phone),
  } satisfies Ports;
}
