import { expectRefusal } from '../support/expectRefusal';
import {
  createCrewedBoat,
  createEmail,
  getWrongCode,
  requestCode,
  signIn,
} from '../support/scenarios';
import { describeContract } from './describeContract';

describeContract((fixture) => {
  async function failSignIn({ email, code }, attemptCount) {
    for (let index = 0; index < attemptCount; index += 1) {
      const attempt = fixture.backend.signIn({}, { email, code: getWrongCode(code) });
      await expectRefusal(attempt, 401, 'wrong_code');
    }
  }

  it('signs a new user in on the free plan', async () => {
    const request = await requestCode(fixture);
    expect(await fixture.backend.signIn({}, request)).toMatchObject({
      token: expect.any(String),
      user: { email: request.email, premiumUntil: null },
      boat: null,
    });
  });

  it('ignores the case and outer spaces of an address', async () => {
    const email = createEmail();
    await fixture.backend.requestCode({}, { email: ` ${email.toUpperCase()} ` });
    const { user } = await fixture.backend.signIn({}, { email, code: fixture.readCode(email) });
    expect(user.email).toBe(email);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const request = await requestCode(fixture);
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => fixture.backend.signIn({}, request)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('accepts a code after four wrong attempts', async () => {
    const request = await requestCode(fixture);
    await failSignIn(request, 4);
    await expect(fixture.backend.signIn({}, request)).resolves.toHaveProperty('token');
  });

  it('invalidates a code after five wrong attempts', async () => {
    const request = await requestCode(fixture);
    await failSignIn(request, 5);
    await expectRefusal(fixture.backend.signIn({}, request), 401, 'wrong_code');
  });

  it('refuses the code of another address', async () => {
    const { code } = await requestCode(fixture);
    await expectRefusal(
      fixture.backend.signIn({}, { email: createEmail(), code }),
      401,
      'wrong_code',
    );
  });

  it('revokes only the token that signs out', async () => {
    const phone = await signIn(fixture);
    const tablet = await signIn(fixture, phone.email);
    await fixture.backend.signOut(phone);
    await expectRefusal(fixture.backend.getAccount(phone), 401, 'unauthorized');
    expect(await fixture.backend.getAccount(tablet)).toHaveProperty('user.email', phone.email);
  });

  it('leaves the boat without a primary when the primary signs out', async () => {
    const { skipper, crew } = await createCrewedBoat(fixture);
    await fixture.backend.signOut(skipper);
    expect(await fixture.backend.getLive(crew)).toHaveProperty('primaryDeviceId', null);
  });

  it('deletes an account with its tokens and its boat', async () => {
    const { skipper, crew } = await createCrewedBoat(fixture);
    await fixture.backend.deleteAccount(skipper);
    await expectRefusal(fixture.backend.getAccount(skipper), 401, 'unauthorized');
    await expectRefusal(fixture.backend.getLive(crew), 403, 'boat_deleted');
  });
});
