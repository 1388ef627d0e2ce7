import { runGuarded } from '@core/runtime/runGuarded';
import type { PendingSignOut } from '@core/sync/pendingSignOut';
import { isWithdrawal } from '@core/sync/syncOperation';
import type { SignInResult } from '@core/wire/account';
import { RefusalError } from '@core/wire/refusal';
import { signOutsDocument } from '@data/sync/syncDocuments';
import type { Backend, Call } from '@ports/backend';

import type { NetworkServices } from '../account/networkServices';
import { readDocumentWithRetry } from '../readDocumentWithRetry';
import { PeriodicRequest } from './periodicRequest';
import { sendWithdrawal } from './sendOperation';
import type { SyncQueueService } from './syncQueueService';

const RETRY_INTERVAL_MS = 15_000;

function getTokenKey(deviceId: string): string {
  return `signOutToken.${deviceId}`;
}

/** Delivers each sign-out: first the queued writes that stop sharing, then the token's revocation. */
export class SignOutService {
  private signOuts: PendingSignOut[] = [];
  /** Tokens by device id, so that a failed keychain write does not prevent the delivery. */
  private readonly tokens = new Map<string, string>();
  private readonly delivery: PeriodicRequest;

  constructor(
    private readonly services: NetworkServices,
    private readonly queue: SyncQueueService,
  ) {
    this.delivery = new PeriodicRequest(services.ports.clock);
    services.account.subscribeToSignOuts((account) => this.addSignOut(account));
    services.inputs.subscribe(() => this.deliverIfDue());
  }

  async load(): Promise<void> {
    const stored = await readDocumentWithRetry(this.services, signOutsDocument);
    if (stored?.length) this.commitSignOuts([...stored, ...this.signOuts]);
  }

  private addSignOut({ deviceId, boat, token }: SignInResult): void {
    const { secrets } = this.services.ports;
    const withdrawals = this.queue.store.getState().operations.filter(isWithdrawal);
    this.tokens.set(deviceId, token);
    void runGuarded('secrets.setItem', () => secrets.setItem(getTokenKey(deviceId), token));
    this.commitSignOuts([...this.signOuts, { deviceId, boatId: boat?.id ?? null, withdrawals }]);
    this.delivery.reset();
    this.deliverIfDue();
  }

  private commitSignOuts(signOuts: PendingSignOut[]): void {
    this.signOuts = signOuts;
    void this.services.documents.write(signOutsDocument, signOuts);
  }

  private deliverIfDue(): void {
    if (this.signOuts.length === 0) return;
    this.delivery.runIfDue(RETRY_INTERVAL_MS, () =>
      Promise.all(this.signOuts.map((signOut) => this.deliverSignOut(signOut))),
    );
  }

  private async deliverSignOut(signOut: PendingSignOut): Promise<void> {
    const { secrets } = this.services.ports;
    const { deviceId } = signOut;
    const token = this.tokens.get(deviceId) ?? (await secrets.getItem(getTokenKey(deviceId)));
    if (token) {
      await this.sendWithdrawals(signOut, token);
      await this.sendRequest((backend, call) => backend.signOut({ ...call, token }));
    }
    await secrets.removeItem(getTokenKey(deviceId));
    this.tokens.delete(deviceId);
    this.commitSignOuts(this.signOuts.filter((other) => other !== signOut));
  }

  private async sendWithdrawals({ boatId, withdrawals }: PendingSignOut, token: string) {
    if (!boatId) return;
    for (const withdrawal of withdrawals) {
      const isAccepted = await this.sendRequest((backend, call) =>
        sendWithdrawal(backend, { ...call, boatId, token }, withdrawal),
      );
      if (isAccepted) this.queue.discardOperation(withdrawal);
    }
  }

  /** Resolves to false when the server refuses, and rejects when it does not answer. */
  private async sendRequest(send: (backend: Backend, call: Call) => Promise<void>) {
    try {
      await this.services.api.callAnonymously(send);
      return true;
    } catch (error) {
      if (error instanceof RefusalError) return false;
      throw error;
    }
  }
}
