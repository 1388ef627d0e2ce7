import type { LiveStatus } from '@core/wire/live';

import { createSkipper } from './scenarios';
import type { TestServer } from './testServer';
import { createStatus, SESSION_ID } from './wireFixtures';

interface SharedWatchOptions {
  boatName?: string;
  /** Null creates the link before any status. */
  status?: Partial<LiveStatus> | null;
}

/** A boat with a running watch and a link to it, made through the API. */
export async function createSharedWatch(
  server: TestServer,
  { boatName, status = {} }: SharedWatchOptions = {},
) {
  const skipper = await createSkipper(server, boatName);
  let sequence = 0;

  function writeStatus(overrides: Partial<LiveStatus>) {
    return server.backend.putLive(skipper, createStatus({ sequence: ++sequence, ...overrides }));
  }

  function setStatusAge(ageS: number) {
    return server.database.query(
      'UPDATE boats SET live_updated_at = now() - make_interval(secs => $2) WHERE id = $1',
      [skipper.boatId, ageS],
    );
  }

  if (status) await writeStatus(status);
  const link = await server.backend.createShare(skipper, { sessionId: SESSION_ID });
  return { skipper, link, writeStatus, setStatusAge };
}
