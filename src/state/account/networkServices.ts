import type { CoreServices } from '../coreServices';
import type { ReadinessService } from '../readiness/readinessService';
import { PushChannel } from '../sync/pushChannel';
import { AccountService } from './accountService';
import { ApiClient } from './apiClient';
import { IdentityService } from './identityService';

/** What every service that talks to the server is built on. */
export function createNetworkServices(core: CoreServices, readiness: ReadinessService) {
  const identity = new IdentityService(core);
  const api = new ApiClient(core, identity);
  const account = new AccountService(core, identity, api);
  const pushChannel = new PushChannel(core.ports, identity);
  return { ...core, readiness, identity, api, account, pushChannel };
}

export type NetworkServices = ReturnType<typeof createNetworkServices>;
