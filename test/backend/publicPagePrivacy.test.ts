import { setUpTestServer } from './support/setUpTestServer';
import { createSharedWatch } from './support/sharedWatch';
import { SESSION_ID } from './support/wireFixtures';

const server = setUpTestServer();

afterEach(() => server.testDatabase.endOutage());

async function fetchResponse(url: string) {
  const response = await fetch(url);
  const { date, ...headers } = Object.fromEntries(response.headers);
  return { status: response.status, headers, body: await response.text() };
}

function fetchUnknownLink() {
  return fetchResponse(`${server.url}/s/${'A'.repeat(32)}`);
}

it('forbids indexing, caching and referrers, for a missing link too', async () => {
  const { link } = await createSharedWatch(server);
  for (const { headers } of [await fetchResponse(link.url), await fetchUnknownLink()]) {
    expect(headers).toMatchObject({
      'x-robots-tag': expect.stringContaining('noindex'),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  }
});

it('allows only its own script and its own files', async () => {
  const { link } = await createSharedWatch(server);
  const { headers } = await fetchResponse(link.url);
  expect(headers['content-security-policy'].split(';')).toEqual([
    "default-src 'none'",
    expect.stringMatching(/^script-src 'sha256-[\w+/=]+'$/),
    "style-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "img-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});

it('answers an unknown link with a "not found" page', async () => {
  expect(await fetchUnknownLink()).toMatchObject({
    status: 404,
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: expect.stringContaining('Link not found'),
  });
});

it.each([
  ['the link is revoked', (skipper, link) => server.backend.revokeShare(skipper, link.id)],
  ['the session is deleted', (skipper) => server.backend.deleteSession(skipper, SESSION_ID)],
  ['the boat is deleted', (skipper) => server.backend.deleteBoat(skipper)],
  ['the account is deleted', (skipper) => server.backend.deleteAccount(skipper)],
])('answers as for an unknown link once %s', async (_name, removeLink) => {
  const { skipper, link } = await createSharedWatch(server);
  await removeLink(skipper, link);
  expect(await fetchResponse(link.url)).toEqual(await fetchUnknownLink());
});

it.each([
  ['no token', ''],
  ['invalid percent-encoding', '%E0%A4%A'],
  ['a NUL character', 'abc%00'],
  ['a further path segment', 'abc/def'],
  ['a very long token', 'a'.repeat(8000)],
])('answers as for an unknown link given %s', async (_name, token) => {
  expect(await fetchResponse(`${server.url}/s/${token}`)).toEqual(await fetchUnknownLink());
});

it('does not call a link "not found" because the database is down', async () => {
  const { link } = await createSharedWatch(server);
  await server.testDatabase.startOutage();
  expect(await fetchResponse(link.url)).toMatchObject({
    status: 503,
    body: expect.stringContaining('Not available just now'),
  });
});

it('logs no token, whether a request succeeds or fails', async () => {
  const { link } = await createSharedWatch(server);
  await fetchResponse(link.url);
  await fetchResponse(`${link.url}%`);
  await server.testDatabase.startOutage();
  await fetchResponse(link.url);

  const log = server.logLines.join('');
  expect(log).toContain('Public page failed');
  expect(log).not.toContain(link.token);
});
