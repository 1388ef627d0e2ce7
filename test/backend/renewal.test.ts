import { expectRefusal } from './support/expectRefusal';
import { createCrewedBoat, FUTURE_DATE, PAST_DATE } from './support/scenarios';
import { setUpTestServer } from './support/setUpTestServer';
import { createStatus } from './support/wireFixtures';

const findRenewal = jest.fn();
const server = setUpTestServer({ dependencies: { findRenewal } });
let skipper, crew;

beforeEach(async () => {
  findRenewal.mockReset();
  ({ skipper, crew } = await createCrewedBoat(server));
});

it('does not look for a renewal while the plan runs', async () => {
  await server.backend.putLive(skipper, createStatus());
  expect(findRenewal).not.toHaveBeenCalled();
});

it('applies the write that discovers a renewal', async () => {
  await server.setPremiumUntil(skipper.email, PAST_DATE);
  findRenewal.mockResolvedValue(FUTURE_DATE);
  expect(await server.backend.putLive(skipper, createStatus())).toHaveProperty('isApplied', true);
});

it('stores nothing of a write whose renewal has also expired', async () => {
  await server.setPremiumUntil(skipper.email, PAST_DATE);
  findRenewal.mockResolvedValue(PAST_DATE);
  await expectRefusal(server.backend.putLive(skipper, createStatus()), 402, 'premium_required');
  await server.setPremiumUntil(skipper.email, FUTURE_DATE);
  expect(await server.backend.getLive(crew)).toHaveProperty('state', 'idle');
});
