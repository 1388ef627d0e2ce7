import { createStore } from 'zustand/vanilla';

import type { PurchaseOutcome } from '@core/premium/outcome';
import { isPlanActive } from '@core/premium/plan';
import { BillingError, type Billing, type Plan } from '@ports/billing';

import type { NetworkServices } from '../account/networkServices';
import { ignoreRequestError } from '../account/requestErrors';
import { PeriodicRequest } from '../sync/periodicRequest';
import { PurchaseReporter } from './purchaseReporter';

const STORE_POLL_INTERVAL_MS = 60_000;

interface PremiumState {
  /** Follows the plan that the server last reported, so it holds offline until that lapses. */
  isPremium: boolean;
  /** The user has paid, and the app is still trying to have the server accept the purchase. */
  isAwaitingServer: boolean;
}

export class PremiumService {
  readonly store = createStore<PremiumState>(() => ({ isPremium: false, isAwaitingServer: false }));
  private readonly reporter: PurchaseReporter;
  private readonly storePoll: PeriodicRequest;
  private deferredAction: (() => void) | null = null;

  constructor(
    private readonly services: NetworkServices,
    private readonly billing: Billing,
  ) {
    this.reporter = new PurchaseReporter(services, billing);
    this.storePoll = new PeriodicRequest(services.ports.clock);
    billing.subscribe((plan) => this.reportPlan(plan));
    services.inputs.subscribe(() => this.runDueWork());
    services.account.store.subscribe(({ user }, previous) => {
      if (user?.id !== previous.user?.id) {
        this.reporter.setPlan(null);
        this.storePoll.reset();
      }
      this.publishState();
    });
    services.identity.store.subscribe(({ isLapsed }, previous) => {
      if (isLapsed && !previous.isLapsed) this.refreshAccount();
    });
  }

  /** Requires a signed-in user. Never rejects. */
  async purchase(): Promise<PurchaseOutcome> {
    const user = this.getUser();
    if (!user) return 'failed';
    // The account may have a plan that this phone has not heard of, even from the other store.
    try {
      await this.services.account.refreshAccount();
    } catch {
      return 'offline';
    }
    if (this.store.getState().isPremium) return 'confirmed';
    const acceptedStores = this.services.identity.store.getState().account?.acceptedStores;
    if (acceptedStores && !acceptedStores.includes(this.billing.store)) return 'offline';
    return this.completeCheckout(this.billing.purchase(user.id));
  }

  /** Requires a signed-in user. Never rejects. */
  async restore(): Promise<PurchaseOutcome> {
    return this.getUser() ? this.completeCheckout(this.billing.restore()) : 'failed';
  }

  /** Keeps the action that led to the paywall. */
  deferAction(action: () => void): void {
    this.deferredAction = action;
  }

  takeDeferredAction(): (() => void) | null {
    const action = this.deferredAction;
    this.deferredAction = null;
    return action;
  }

  private async completeCheckout(storeResult: Promise<Plan>): Promise<PurchaseOutcome> {
    try {
      const plan = await storeResult;
      this.reporter.setPlan(plan);
      return plan.active ? await this.reporter.submitPlan() : 'not_found';
    } catch (error) {
      return error instanceof BillingError ? error.reason : 'failed';
    } finally {
      this.publishState();
    }
  }

  private runDueWork(): void {
    if (!this.getUser()) return;
    const wasPremium = this.store.getState().isPremium;
    this.publishState();
    // The server may know of a renewal.
    if (wasPremium && !this.store.getState().isPremium) this.refreshAccount();

    this.reporter.submitIfDue();
    if (!this.services.inputs.store.getState().isForeground) this.storePoll.reset();
    else this.storePoll.runIfDue(STORE_POLL_INTERVAL_MS, () => this.pollStore());
  }

  private async pollStore(): Promise<void> {
    const plan = await this.billing.getPlan().catch(() => null);
    if (plan) this.reportPlan(plan);
  }

  /** An empty plan is ignored, because it can be older than a purchase that is still queued. */
  private reportPlan(plan: Plan): void {
    if (!plan.transaction || !this.getUser()) return;
    this.reporter.setPlan(plan);
    this.reporter.submitIfDue();
  }

  private publishState(): void {
    const isPremium = isPlanActive(this.getUser(), this.services.ports.clock.read().wallMs);
    const isAwaitingServer = !isPremium && this.reporter.hasUnsettledPurchase();
    const current = this.store.getState();
    if (isPremium === current.isPremium && isAwaitingServer === current.isAwaitingServer) return;
    this.store.setState({ isPremium, isAwaitingServer });
  }

  private refreshAccount(): void {
    this.services.account.refreshAccount().catch(ignoreRequestError);
  }

  private getUser() {
    return this.services.account.store.getState().user;
  }
}
