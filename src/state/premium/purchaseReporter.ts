import type { PurchaseOutcome } from '@core/premium/outcome';
import { isPlanActive } from '@core/premium/plan';
import { runGuarded } from '@core/runtime/runGuarded';
import { getBackoffMs } from '@core/sync/backoff';
import { MINUTE_MS } from '@core/units/time';
import type { Billing, Plan, Transaction } from '@ports/billing';

import type { NetworkServices } from '../account/networkServices';
import { isRefusal } from '../account/requestErrors';
import { PeriodicRequest } from '../sync/periodicRequest';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Submits the store's transaction until the server accepts it, and only then finishes it. Nothing
 * is saved here: after a restart the store lists the transaction again.
 */
export class PurchaseReporter {
  private plan: Plan | null = null;
  private isSettled = true;
  private attemptCount = 0;
  private readonly retry: PeriodicRequest;

  constructor(
    private readonly services: NetworkServices,
    private readonly billing: Billing,
  ) {
    this.retry = new PeriodicRequest(services.ports.clock);
  }

  /** Whether the store has a running subscription that the server has yet to accept. */
  hasUnsettledPurchase(): boolean {
    return !this.isSettled && this.plan?.active === true;
  }

  /** Queues the transaction of `plan`, unless it is unchanged. Null discards the current one. */
  setPlan(plan: Plan | null): void {
    if (
      plan?.transaction?.id === this.plan?.transaction?.id &&
      plan?.active === this.plan?.active
    ) {
      return;
    }
    this.plan = plan;
    this.isSettled = !plan?.transaction;
    this.attemptCount = 0;
    this.retry.reset();
  }

  submitIfDue(): void {
    if (this.isSettled) return;
    this.retry.runIfDue(getBackoffMs(this.attemptCount, MAX_RETRY_DELAY_MS), () =>
      this.submitPlan(),
    );
  }

  /** Never rejects. */
  async submitPlan(): Promise<PurchaseOutcome> {
    const { plan } = this;
    const transaction = plan?.transaction;
    if (!transaction) return 'not_found';
    this.attemptCount += 1;
    const outcome = await this.sendReceipt(transaction);
    if (outcome === 'unconfirmed') return outcome;
    const isSettled =
      outcome === 'in_use' ||
      (await runGuarded('billing.finishTransaction', () =>
        this.billing.finishTransaction(transaction),
      ));
    if (this.plan === plan) this.isSettled = isSettled;
    return outcome;
  }

  private async sendReceipt({ receipt }: Transaction): Promise<PurchaseOutcome> {
    const { api, account, ports } = this.services;
    const request = { store: this.billing.store, receipt };
    try {
      const result = await api.callAsAccount((backend, call) =>
        backend.submitPurchase(call, request),
      );
      account.applyAccount(result);
      return isPlanActive(result.user, ports.clock.read().wallMs) ? 'confirmed' : 'not_found';
    } catch (error) {
      return isRefusal(error, 'purchase_in_use') ? 'in_use' : 'unconfirmed';
    }
  }
}
