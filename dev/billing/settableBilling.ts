import { createStore } from 'zustand/vanilla';

import type { Offer } from '@core/premium/offer';
import { Emitter } from '@core/runtime/emitter';
import { DAY_MS } from '@core/units/time';
import { BillingError, type Billing, type Plan, type Transaction } from '@ports/billing';
import type { Clock } from '@ports/time';

import type { FakePhone } from '../phone/fakePhone';
import { formatDevReceipt, type DevPurchase } from './devReceipt';

const OFFER: Offer = { price: '£19.99', periodUnit: 'year', periodCount: 1 };
const PERIOD_MS = 365 * DAY_MS;

export type PaymentOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

interface SettableBillingState {
  purchase: DevPurchase | null;
  /** The account of the payment that awaits approval. */
  pendingAccountId: string | null;
  nextOutcome: PaymentOutcome;
  isReachable: boolean;
  finishedTransactionIds: string[];
}

/** A stand-in for an app store. The dev panel and tests set its plan and its behaviour. */
export class SettableBilling implements Billing {
  readonly store = 'google';
  readonly state = createStore<SettableBillingState>(() => ({
    purchase: null,
    pendingAccountId: null,
    nextOutcome: 'purchased',
    isReachable: true,
    finishedTransactionIds: [],
  }));
  private readonly updates = new Emitter<Plan>();
  readonly subscribe = this.updates.subscribe;

  constructor(
    private readonly phone: FakePhone,
    private readonly clock: Clock,
  ) {}

  async getOffer(): Promise<Offer> {
    this.requireConnection();
    return OFFER;
  }

  async getPlan(): Promise<Plan> {
    this.requireConnection();
    return this.readPlan();
  }

  async purchase(accountId: string): Promise<Plan> {
    this.requireConnection();
    const { nextOutcome } = this.state.getState();
    if (nextOutcome === 'pending') this.state.setState({ pendingAccountId: accountId });
    if (nextOutcome !== 'purchased') throw new BillingError(nextOutcome);
    if (!this.readPlan().active) this.startPeriod(accountId);
    return this.readPlan();
  }

  restore(): Promise<Plan> {
    return this.getPlan();
  }

  async finishTransaction({ id }: Transaction): Promise<void> {
    this.requireConnection();
    this.state.setState(({ finishedTransactionIds }) => ({
      finishedTransactionIds: [...new Set([...finishedTransactionIds, id])],
    }));
  }

  async openManagement(): Promise<void> {
    this.requireConnection();
    console.info('On a phone, this opens the subscriptions page of the app store.');
  }

  /** Starts or renews the plan outside the app, which also approves a pending payment. */
  activatePlan(): void {
    const { pendingAccountId, purchase } = this.state.getState();
    this.startPeriod(pendingAccountId ?? purchase?.accountId ?? null);
    this.updates.emit(this.readPlan());
  }

  lapsePlan(): void {
    const { purchase } = this.state.getState();
    if (!purchase) return;
    // The simulated clock can differ from the server's, and the plan must be over on both.
    const until = Math.floor(Math.min(this.clock.read().wallMs, Date.now())) - 1;
    this.state.setState({ purchase: { ...purchase, until } });
    this.updates.emit(this.readPlan());
  }

  readPlan(): Plan {
    const { purchase } = this.state.getState();
    if (!purchase) return { active: false, until: null, transaction: null };
    const { purchaseId, until } = purchase;
    return {
      active: until > this.clock.read().wallMs,
      until,
      transaction: { id: `${purchaseId}/${until}`, receipt: formatDevReceipt(purchase) },
    };
  }

  private startPeriod(accountId: string | null): void {
    const purchaseId = this.state.getState().purchase?.purchaseId ?? crypto.randomUUID();
    const until = Math.floor(Math.max(this.clock.read().wallMs, Date.now())) + PERIOD_MS;
    this.state.setState({ purchase: { purchaseId, accountId, until }, pendingAccountId: null });
  }

  private requireConnection(): void {
    if (!this.state.getState().isReachable || !this.phone.conditions.getState().isOnline) {
      throw new BillingError('unreachable');
    }
  }
}
