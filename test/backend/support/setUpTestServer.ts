import { startTestServer, type TestServer } from './testServer';

/** Registers the Jest hooks for one server. The returned object is filled before the first test. */
export function setUpTestServer(options?: Parameters<typeof startTestServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.resetRateLimits?.());
  afterAll(() => server.close?.());
  return server;
}
