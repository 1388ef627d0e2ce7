import { randomUUID } from 'node:crypto';

import { setUpTestServer } from './support/setUpTestServer';

const LIVE_PATH = `/boats/${randomUUID()}/live`;

const server = setUpTestServer();

it('allows a browser to send a token and a JSON body', async () => {
  const { headers } = await fetch(server.url + LIVE_PATH, {
    method: 'OPTIONS',
    headers: { 'Access-Control-Request-Headers': 'authorization,content-type' },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'authorization,content-type',
  });
});

it.each([
  [200, '/health', {}],
  [204, '/auth/code', { method: 'POST', body: '{"email":"a@example.com"}' }],
  [401, LIVE_PATH, {}],
])('allows a browser to read a %i response', async (expectedStatus, path, options) => {
  const { status, headers } = await fetch(server.url + path, options);
  expect([status, headers.get('Access-Control-Allow-Origin')]).toEqual([expectedStatus, '*']);
});
