import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { createSetup } from '../support/fixtures';
import { createSkipper, PAST_DATE } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';
import { createAlarmReport, createSession, createStatus, SESSION_ID } from './support/wireFixtures';

const TIMESTAMP = '2027-01-15T08:00:00Z';

/** Method, path, required plan and a valid body with its optional fields. */
const ROUTES = [
  ['POST', '/auth/code', 'free', { email: 'a@example.com' }],
  ['POST', '/auth/session', 'free', { email: 'a@example.com', code: '123456', deviceName: 'A' }],
  ['POST', '/boats', 'premium', { name: 'Tern', lengthM: 10 }],
  [
    'POST',
    '/boats/join',
    'free',
    { code: 'AAAAAA', deviceName: 'A', idempotencyKey: randomUUID() },
  ],
  ['PUT', '/boats/:id', 'free', { name: 'Tern', lengthM: 10 }],
  ['PUT', '/boats/:id/primary', 'premium', { expectedPrimaryDeviceId: null }],
  [
    'PUT',
    '/boats/:id/presence',
    'free',
    { wakeState: 'ready', batteryPct: 5, deviceName: 'A', sequence: 1 },
  ],
  [
    'PUT',
    '/boats/:id/live',
    'premium',
    createStatus({ sequence: 1, updatedAt: TIMESTAMP, alarms: [], setup: createSetup() }),
  ],
  ['POST', '/boats/:id/alarms', 'premium', createAlarmReport(1)],
  ['POST', '/boats/:id/acknowledgements', 'premium', { alarmId: SESSION_ID, ringCount: 1 }],
  [
    'PUT',
    '/boats/:id/sessions/:new',
    'premium',
    createSession({ state: 'ended', sequence: 1, endedAt: TIMESTAMP }),
  ],
  [
    'POST',
    '/boats/:id/sessions/:new/end',
    'free',
    { endedAt: TIMESTAMP, finalStatus: createStatus() },
  ],
  ['POST', '/shares', 'premium', { id: randomUUID(), sessionId: SESSION_ID }],
];

/** JSON texts, since some of these values have no JavaScript form. */
const EXTREME_VALUES = [
  '"a\\u0000b"',
  '"\\ud800"',
  '"not-a-uuid"',
  '"0000-01-01T00:00:00Z"',
  '"9999-12-31T23:59:59-23:59"',
  '1e999',
  '1e308',
  '5e-324',
  '9007199254740991',
  '-1',
  'null',
  `${'['.repeat(10_000)}${']'.repeat(10_000)}`,
];

const server = setUpTestServer();
let skipper;

beforeEach(async () => {
  skipper = await createSkipper(server);
});

async function sendRequest(method, path, body, headers = {}) {
  const url = server.url + path.replace(':id', skipper.boatId).replace(':new', randomUUID());
  const response = await fetch(url, {
    method,
    body,
    headers: { Authorization: `Bearer ${skipper.token}`, ...headers },
  });
  const text = await response.text();
  return { status: response.status, message: text && JSON.parse(text).message };
}

describe.each(ROUTES)('%s %s', (method, path, _plan, validBody) => {
  it('answers 400 to broken JSON', async () => {
    expect(await sendRequest(method, path, '{"name":')).toEqual({
      status: 400,
      message: 'The request is not valid JSON.',
    });
  });

  it('answers 413 to a body over 32 kB', async () => {
    const body = JSON.stringify({ ...validBody, padding: 'x'.repeat(33_000) });
    expect(await sendRequest(method, path, body)).toEqual({
      status: 413,
      message: expect.stringContaining('32 kB'),
    });
  });

  it('answers no 5xx to an extreme value in any field', async () => {
    for (const field of Object.keys(validBody)) {
      const template = JSON.stringify({ ...validBody, [field]: 'VALUE' });
      const responses = await Promise.all(
        EXTREME_VALUES.map((value) =>
          sendRequest(method, path, template.replace('"VALUE"', value)),
        ),
      );
      expect({ field, failures: responses.filter(({ status }) => status >= 500) }).toEqual({
        field,
        failures: [],
      });
    }
    expect(await server.backend.listMembers(skipper)).toHaveLength(1);
  });
});

it.each(ROUTES.filter(([, , plan]) => plan === 'premium').map(([method, path]) => [method, path]))(
  'answers 402 to %s %s before it judges the body',
  async (method, path) => {
    await server.setPremiumUntil(skipper.email, PAST_DATE);
    for (const body of ['{"name":', '{}', 'x'.repeat(33_000)]) {
      expect(await sendRequest(method, path, body)).toHaveProperty('status', 402);
    }
  },
);

it('answers no 5xx to arbitrary JSON', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...ROUTES),
    fc.json(),
    async ([method, path], body) => {
      expect((await sendRequest(method, path, body)).status).toBeLessThan(500);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

it.each([
  '/boats/not-a-uuid/live',
  '/boats/%00/live',
  '/boats/%E0%A4%A/live',
  '/boats/:id/sessions/1',
  '/unknown',
])('answers 404 to GET %s', async (path) => {
  expect(await sendRequest('GET', path)).toEqual({ status: 404, message: 'Not found.' });
});

it.each([{ 'Content-Encoding': 'gzip' }, { 'Content-Type': 'application/json; charset=latin1' }])(
  'answers 400 to the header %j',
  async (headers) => {
    expect(await sendRequest('POST', '/boats', '{"name":"Tern"}', headers)).toHaveProperty(
      'status',
      400,
    );
  },
);

it('names the invalid field', async () => {
  const body = JSON.stringify(createStatus({ lat: 91 }));
  expect(await sendRequest('PUT', '/boats/:id/live', body)).toEqual({
    status: 400,
    message: '“lat” is missing or not valid.',
  });
});
