import { createStore } from 'zustand/vanilla';

import { listShareEntries } from '@core/share/shareList';
import { createLinkMessage, createPositionMessage } from '@core/share/shareMessage';
import { RefusalError } from '@core/wire/refusal';
import type { ShareLink } from '@core/wire/share';

import type { NetworkServices } from '../account/networkServices';
import type { BoatService } from '../crew/boatService';
import { PeriodicRequest } from '../sync/periodicRequest';
import type { SyncOutcome, SyncQueueService } from '../sync/syncQueueService';
import { ShareListService } from './shareListService';

/** A link that takes longer only joins the list, as a share sheet must not open unexpectedly. */
const SHARE_SHEET_TIMEOUT_MS = 5000;
const BOAT_RETRY_INTERVAL_MS = 10_000;

interface ShareState {
  /** The link that opens the share sheet if it arrives by `deadlineMs`, on the monotonic clock. */
  awaitedLink: { shareId: string; deadlineMs: number } | null;
  /** Why the latest attempt to share failed. */
  errorMessage: string | null;
  /** What has been typed as the name of a first boat. It outlives the Share screen. */
  draftBoatName: string;
}

/** Makes, sends and revokes links to the public page. No method rejects. */
export class ShareService {
  readonly store = createStore<ShareState>(() => ({
    awaitedLink: null,
    errorMessage: null,
    draftBoatName: '',
  }));
  readonly list: ShareListService;
  private readonly boatCreation: PeriodicRequest;

  constructor(
    private readonly services: NetworkServices,
    private readonly crewServices: { boat: BoatService; syncQueue: SyncQueueService },
  ) {
    this.list = new ShareListService(services, crewServices.syncQueue);
    this.boatCreation = new PeriodicRequest(services.ports.clock);
    crewServices.syncQueue.subscribeToOutcomes((outcome) => this.handleOutcome(outcome));
    services.inputs.subscribe(() => {
      this.expireAwaitedLink();
      this.advanceFirstShare();
    });
  }

  setDraftBoatName(draftBoatName: string): void {
    this.store.setState({ draftBoatName });
  }

  clearError(): void {
    this.store.setState({ errorMessage: null });
  }

  /** Queues a link to the running watch. An account without a boat gets one named `boatName`. */
  createLink(boatName: string): void {
    const { watch, ports } = this.services;
    const sessionId = watch.getSessionId();
    if (!sessionId) return;
    const shareId = this.findQueuedShareId(sessionId) ?? ports.device.createUuid();
    const deadlineMs = ports.clock.read().monotonicMs + SHARE_SHEET_TIMEOUT_MS;
    this.store.setState({ awaitedLink: { shareId, deadlineMs }, errorMessage: null });
    if (this.services.account.store.getState().boat) {
      this.crewServices.syncQueue.enqueue({ type: 'createShare', sessionId, shareId });
    } else {
      this.list.updateList({ firstShare: { shareId, sessionId, boatName } });
      this.boatCreation.reset();
      this.advanceFirstShare();
    }
  }

  /** Also cancels a link that is still queued. */
  revokeLink(shareId: string): void {
    this.stopAwaitingLink(shareId);
    if (this.list.store.getState().firstShare?.shareId === shareId) {
      this.list.updateList({ firstShare: null });
    } else {
      this.crewServices.syncQueue.enqueue({ type: 'revokeShare', shareId });
    }
  }

  async sendLink({ sessionId, url }: ShareLink): Promise<void> {
    const { boat } = this.services.account.store.getState();
    const { state } = this.services.watch.store.getState();
    const anchor = state?.sessionId === sessionId ? state.setup.anchor : null;
    if (boat) await this.openShareSheet(createLinkMessage(boat.name, anchor, url));
  }

  /** Needs no connection to the server. */
  async sendPosition(boatName: string): Promise<void> {
    const { state } = this.services.watch.store.getState();
    if (state) await this.openShareSheet(createPositionMessage(boatName, state.setup.anchor));
  }

  private async openShareSheet(message: string): Promise<void> {
    this.clearError();
    try {
      await this.services.ports.sharing.shareText(message);
    } catch {
      this.store.setState({ errorMessage: 'The message couldn’t be shared. Try again.' });
    }
  }

  private findQueuedShareId(sessionId: string): string | undefined {
    const { operations } = this.crewServices.syncQueue.store.getState();
    return listShareEntries(this.list.store.getState(), operations).find(
      (entry) => entry.status === 'queued' && entry.sessionId === sessionId,
    )?.id;
  }

  private handleOutcome({ operation, refusal, shareLink }: SyncOutcome): void {
    if (operation.type !== 'createShare') return;
    const isAwaited = this.store.getState().awaitedLink?.shareId === operation.shareId;
    this.stopAwaitingLink(operation.shareId);
    if (shareLink && isAwaited) void this.sendLink(shareLink);
    if (refusal && refusal.code !== 'share_revoked') this.reportRefusal(refusal);
  }

  private reportRefusal({ message }: RefusalError): void {
    this.store.setState({ errorMessage: `The link wasn’t made. ${message}` });
  }

  private stopAwaitingLink(shareId: string): void {
    if (this.store.getState().awaitedLink?.shareId === shareId) {
      this.store.setState({ awaitedLink: null });
    }
  }

  private expireAwaitedLink(): void {
    const { awaitedLink } = this.store.getState();
    if (awaitedLink && this.services.ports.clock.read().monotonicMs >= awaitedLink.deadlineMs) {
      this.store.setState({ awaitedLink: null });
    }
  }

  /** A watch that ends before the boat exists is never published, so its link is discarded. */
  private advanceFirstShare(): void {
    const { firstShare } = this.list.store.getState();
    if (!firstShare) return;
    const { shareId, sessionId, boatName } = firstShare;
    const { watch, account } = this.services;
    if (!watch.isRunning(sessionId)) {
      this.revokeLink(shareId);
    } else if (account.store.getState().boat) {
      this.list.updateList({ firstShare: null });
      this.crewServices.syncQueue.enqueue({ type: 'createShare', sessionId, shareId });
    } else {
      this.boatCreation.runIfDue(BOAT_RETRY_INTERVAL_MS, () => this.createBoat(boatName, shareId));
    }
  }

  private async createBoat(name: string, shareId: string): Promise<void> {
    try {
      await this.crewServices.boat.saveBoat({ name });
      this.advanceFirstShare();
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      this.revokeLink(shareId);
      this.reportRefusal(error);
    }
  }
}
