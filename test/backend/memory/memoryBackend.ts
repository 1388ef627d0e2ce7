import type { Backend } from '@ports/backend';

import type { BackendFixture } from '../support/scenarios';
import { createAccountCalls } from './memoryAccounts';
import { createCrewCalls } from './memoryCrew';
import { createLiveCalls } from './memoryLive';
import { createSessionCalls } from './memorySessions';
import { MemoryStore, throwRefusal } from './memoryStore';

/** Returns copies, as a network would, so that a caller never holds a stored object. */
function copyResults(backend: Backend): Backend {
  const entries = Object.entries(backend).map(([name, method]) => [
    name,
    async (...parameters: unknown[]) => {
      const result = await method(...parameters);
      return result && JSON.parse(JSON.stringify(result));
    },
  ]);
  return Object.fromEntries(entries);
}

/** A `Backend` without network or database. `getNowMs` is its server clock. */
export function createMemoryBackend(getNowMs: () => number = Date.now): BackendFixture {
  const store = new MemoryStore(getNowMs);
  return {
    backend: copyResults({
      ...createAccountCalls(store),
      ...createCrewCalls(store),
      ...createLiveCalls(store),
      ...createSessionCalls(store),
    }),
    readCode: (email) => store.codes.get(email)?.code ?? throwRefusal('not_found'),
    async setPremiumUntil(email, until) {
      const user = store.users.get(email) ?? throwRefusal('not_found');
      user.premiumUntil = until?.toISOString() ?? null;
    },
  };
}
