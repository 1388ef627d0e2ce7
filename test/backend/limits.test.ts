import { expectRefusal } from './support/expectRefusal';
import { createEmail, createSkipper, joinCrew, requestCode } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';

async function guessJoinCode(server, forwardedFor) {
  const headers = { 'X-Forwarded-For': forwardedFor };
  return fetch(`${server.url}/boats/join`, { method: 'POST', headers, body: '{"code":"000000"}' });
}

/** Sends 25 concurrent guesses and counts those that the server evaluates. */
async function countEvaluatedGuesses(server, getForwardedFor) {
  const responses = await Promise.all(
    Array.from({ length: 25 }, (_, index) => guessJoinCode(server, getForwardedFor(index))),
  );
  return responses.filter(({ status }) => status === 404).length;
}

describe('without a proxy', () => {
  const server = setUpTestServer();

  function advanceExpiry(table, interval) {
    return server.database.query(`UPDATE ${table} SET expires_at = expires_at - $1::interval`, [
      interval,
    ]);
  }

  it('accepts a sign-in code after 8 minutes', async () => {
    const request = await requestCode(server);
    await advanceExpiry('sign_in_codes', '8 minutes');
    expect(await server.backend.signIn({}, request)).toHaveProperty('token');
  });

  it('refuses a sign-in code after 10 minutes', async () => {
    const request = await requestCode(server);
    await advanceExpiry('sign_in_codes', '10 minutes');
    await expectRefusal(server.backend.signIn({}, request), 401, 'wrong_code');
  });

  it('expires a join code after 24 hours', async () => {
    const skipper = await createSkipper(server);
    await advanceExpiry('join_codes', '23 hours');
    await joinCrew(server, skipper);
    await advanceExpiry('join_codes', '1 hour');
    await expectRefusal(joinCrew(server, skipper), 404, 'unknown_join_code');
  });

  it('limits join guesses whatever X-Forwarded-For claims', async () => {
    expect(await countEvaluatedGuesses(server, (index) => `192.0.2.${index}`)).toBe(20);
  });

  it('says when to try again', async () => {
    await countEvaluatedGuesses(server, () => '192.0.2.1');
    const response = await guessJoinCode(server, '192.0.2.1');
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
    expect((await response.json()).message).toMatch(/^Too many tries\. Try again in \d+ min\.$/);
  });

  it('lifts a limit when its window ends', async () => {
    await countEvaluatedGuesses(server, () => '192.0.2.1');
    await advanceExpiry('rate_limits', '15 minutes');
    expect(await countEvaluatedGuesses(server, () => '192.0.2.1')).toBe(20);
  });

  it('limits the failed sign-ins of one address', async () => {
    const request = { email: createEmail(), code: '000000' };
    await Promise.allSettled(Array.from({ length: 20 }, () => server.backend.signIn({}, request)));
    await expectRefusal(server.backend.signIn({}, request), 429, 'too_many_attempts');
  });

  it('admits 30 phones to a boat, without counting their joins as guesses', async () => {
    const skipper = await createSkipper(server);
    for (let index = 1; index < 30; index += 1) await joinCrew(server, skipper);
    await expectRefusal(joinCrew(server, skipper), 409, 'crew_full');
  });
});

describe('behind one proxy', () => {
  const server = setUpTestServer({ settings: { TRUSTED_PROXY_COUNT: '1' } });

  it('limits each client separately', async () => {
    expect(await countEvaluatedGuesses(server, (index) => `192.0.2.${index}`)).toBe(25);
  });

  it('ignores addresses that the client put before the proxy’s entry', async () => {
    expect(await countEvaluatedGuesses(server, (index) => `192.0.2.${index}, 198.51.100.1`)).toBe(
      20,
    );
  });

  it('treats an IPv6 subnet as one client', async () => {
    expect(await countEvaluatedGuesses(server, (index) => `2001:db8::${index}`)).toBe(20);
  });
});
