import type { Ports } from '@ports/ports';

import { createDevBaseMap } from './chart/devBaseMap';
import { createBrowserSharing } from './phone/browserSharing';
import { createBrowserSiren } from './phone/browserSiren';
import { createBrowserStorage } from './phone/browserStorage';
import { createFakeDevicePorts } from './phone/fakeDevicePorts';
import { createFakeOutputPorts } from './phone/fakeOutputPorts';
import type { Simulator } from './simulation/simulator';

export function createDevPorts({ phone, clock }: Simulator, phoneId: string): Ports {
  return {
    ...createFakeDevicePorts(phone, `Phone ${phoneId}`),
    ...createFakeOutputPorts(phone, clock),
    clock,
    siren: createBrowserSiren(phone),
    storage: createBrowserStorage(`phone-${phoneId}/storage`),
    secrets: createBrowserStorage(`phone-${phoneId}/secrets`),
    sharing: createBrowserSharing(phone),
    baseMap: createDevBaseMap(phone),
  };
}
