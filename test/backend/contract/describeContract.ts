import { createMemoryBackend } from '../memory/memoryBackend';
import type { BackendFixture } from '../support/scenarios';
import { setUpTestServer } from '../support/setUpTestServer';

/** Runs the tests of `defineTests` against the in-memory backend and against the real server. */
export function describeContract(defineTests: (fixture: BackendFixture) => void) {
  describe('in-memory backend', () => defineTests(createMemoryBackend()));
  describe('server over HTTP', () => defineTests(setUpTestServer()));
}
