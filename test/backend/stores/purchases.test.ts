import { randomUUID } from 'node:crypto';

import { createHttpBackend } from '@data/backend/httpBackend';

import { expectRefusal } from '../support/expectRefusal';
import { createDevPurchase, signIn } from '../support/scenarios';
import { startServerProcess } from '../support/serverProcess';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

it('gives a purchase to one of the accounts that submit it at once', async () => {
  const accounts = await Promise.all(Array.from({ length: 5 }, () => signIn(server)));
  const purchase = createDevPurchase();
  await Promise.allSettled(
    accounts.map((account) => server.backend.submitPurchase(account, purchase)),
  );
  const results = await Promise.all(accounts.map((account) => server.backend.getAccount(account)));
  expect(results.filter(({ user }) => user.premiumUntil)).toHaveLength(1);
});

it('moves a subscription that is bought again for another account', async () => {
  const [first, second] = [await signIn(server), await signIn(server)];
  const purchaseId = randomUUID();
  await server.backend.submitPurchase(first, createDevPurchase({ purchaseId }));
  const { user } = await server.backend.getAccount(second);
  await server.backend.submitPurchase(
    second,
    createDevPurchase({ purchaseId, accountId: user.id }),
  );
  expect(await server.backend.getAccount(first)).toHaveProperty('user.premiumUntil', null);
});

it('limits the receipts that one account can submit', async () => {
  const account = await signIn(server);
  const purchase = createDevPurchase();
  for (let count = 0; count < 30; count++) await server.backend.submitPurchase(account, purchase);
  await expectRefusal(server.backend.submitPurchase(account, purchase), 429, 'too_many_attempts');
});

describe('the release entry without store credentials', () => {
  let serverProcess;
  beforeAll(async () => {
    serverProcess = await startServerProcess(server.settings);
  });
  afterAll(() => serverProcess.stop());

  it.each(['apple', 'google'] as const)(
    'grants nothing for a dev receipt sent as %s',
    async (store) => {
      const backend = createHttpBackend(serverProcess.url);
      const account = await signIn(server);
      const submission = backend.submitPurchase(account, { ...createDevPurchase(), store });
      await expectRefusal(submission, 409, 'store_not_configured');
      expect((await backend.getAccount(account)).acceptedStores).toEqual([]);
      await expectRefusal(backend.createBoat(account, { name: 'Tern' }), 402, 'premium_required');
    },
  );
});
