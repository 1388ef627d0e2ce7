import { createStore } from 'zustand/vanilla';

import { EMPTY_SHARE_LIST, isRemovedBy, type ShareList } from '@core/share/shareList';
import { shareListDocument } from '@data/shareListDocument';

import type { NetworkServices } from '../account/networkServices';
import { ignoreRequestError } from '../account/requestErrors';
import { readDocumentWithRetry } from '../readDocumentWithRetry';
import type { SyncOutcome, SyncQueueService } from '../sync/syncQueueService';

/** This phone's stored copy of the account's links, so that they can be revoked offline. */
export class ShareListService {
  readonly store = createStore<ShareList>(() => EMPTY_SHARE_LIST);

  constructor(
    private readonly services: NetworkServices,
    syncQueue: SyncQueueService,
  ) {
    syncQueue.subscribeToOutcomes((outcome) => this.applyOutcome(outcome));
    services.account.store.subscribe(({ user, boat }, previous) => {
      const isUserGone = previous.user !== null && user?.id !== previous.user.id;
      const isBoatGone = previous.boat !== null && boat?.id !== previous.boat.id;
      if (isUserGone || isBoatGone) this.updateList(EMPTY_SHARE_LIST);
      else if (user && !previous.user) void this.loadList();
    });
  }

  updateList(patch: Partial<ShareList>): void {
    this.store.setState({ ...patch });
    void this.services.documents.write(shareListDocument, this.store.getState());
  }

  /** Resolves to whether the server answered. */
  async refreshLinks(): Promise<boolean> {
    const listAtRequest = this.store.getState();
    try {
      const { api } = this.services;
      const links = await api.callAsAccount((backend, call) => backend.listShares(call));
      // A creation, revocation or sign-out has overtaken the response.
      if (this.store.getState() !== listAtRequest) return this.refreshLinks();
      this.updateList({ links });
      return true;
    } catch (error) {
      ignoreRequestError(error);
      return false;
    }
  }

  private async loadList(): Promise<void> {
    const stored = await readDocumentWithRetry(this.services, shareListDocument);
    if (stored && this.store.getState() === EMPTY_SHARE_LIST) this.store.setState(stored);
  }

  private applyOutcome({ operation, refusal, shareLink }: SyncOutcome): void {
    if (refusal || !this.services.account.store.getState().user) return;
    const { links } = this.store.getState();
    if (shareLink) {
      this.updateList({ links: [shareLink, ...links.filter(({ id }) => id !== shareLink.id)] });
    } else if (links.some((link) => isRemovedBy(link, operation))) {
      this.updateList({ links: links.filter((link) => !isRemovedBy(link, operation)) });
    }
  }
}
