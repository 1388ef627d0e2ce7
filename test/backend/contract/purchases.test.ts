import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../support/expectRefusal';
import { createDevPurchase, FUTURE_DATE, PAST_DATE, signIn } from '../support/scenarios';
import { describeContract } from './describeContract';

describeContract((fixture) => {
  let backend, buyer, accountId;

  beforeEach(async () => {
    ({ backend } = fixture);
    buyer = await signIn(fixture);
    accountId = (await backend.getAccount(buyer)).user.id;
  });

  it('opens the premium routes after a verified purchase', async () => {
    await backend.submitPurchase(buyer, createDevPurchase({ accountId }));
    expect(await backend.createBoat(buyer, { name: 'Tern' })).toHaveProperty('name', 'Tern');
  });

  it('returns the same plan for a repeated receipt', async () => {
    const purchase = createDevPurchase({ accountId });
    await backend.submitPurchase(buyer, purchase);
    const { user } = await backend.submitPurchase(buyer, purchase);
    expect(user.premiumUntil).toBe(FUTURE_DATE.toISOString());
  });

  it('ends the plan when its purchase turns out to have ended', async () => {
    const purchaseId = randomUUID();
    await backend.submitPurchase(buyer, createDevPurchase({ purchaseId }));
    await backend.submitPurchase(
      buyer,
      createDevPurchase({ purchaseId, until: PAST_DATE.getTime() }),
    );
    await expectRefusal(backend.createBoat(buyer, { name: 'Tern' }), 402, 'premium_required');
  });

  it('refuses a receipt that the verifier rejects', () =>
    expectRefusal(
      backend.submitPurchase(buyer, { store: 'apple', receipt: 'paid' }),
      422,
      'invalid_purchase',
    ));

  it('refuses an unknown store', () =>
    expectRefusal(
      backend.submitPurchase(buyer, { ...createDevPurchase(), store: 'dev' }),
      400,
      'invalid_request',
    ));

  it('refuses a purchase that was made for another account', async () => {
    const submission = backend.submitPurchase(
      await signIn(fixture),
      createDevPurchase({ accountId }),
    );
    await expectRefusal(submission, 409, 'purchase_in_use');
  });

  it('refuses a purchase that another account holds', async () => {
    const purchase = createDevPurchase();
    await backend.submitPurchase(buyer, purchase);
    await expectRefusal(
      backend.submitPurchase(await signIn(fixture), purchase),
      409,
      'purchase_in_use',
    );
  });

  it('restores the purchase of a deleted account to a new one', async () => {
    const purchase = createDevPurchase({ accountId });
    await backend.submitPurchase(buyer, purchase);
    await backend.deleteAccount(buyer);
    const { user } = await backend.submitPurchase(await signIn(fixture), purchase);
    expect(user.premiumUntil).toBe(FUTURE_DATE.toISOString());
  });
});
