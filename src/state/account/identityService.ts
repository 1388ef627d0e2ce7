import { createStore } from 'zustand/vanilla';

import type { CrewNotice } from '@core/crew/crewNotice';
import {
  EMPTY_IDENTITY,
  getMembership,
  TOKEN_KINDS,
  type Identity,
  type Membership,
  type TokenKind,
} from '@core/crew/identity';
import { applyAccount, applyRefusal, getDepartureReason } from '@core/crew/identityChanges';
import { Emitter } from '@core/runtime/emitter';
import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import type { Account } from '@core/wire/account';
import type { Boat } from '@core/wire/boat';
import type { RefusalCode } from '@core/wire/refusal';
import { identityDocument } from '@data/account/identityDocument';
import { StoredToken } from '@data/account/storedToken';

import type { CoreServices } from '../coreServices';
import { readDocumentWithRetry } from '../readDocumentWithRetry';

const KEYCHAIN_RETRY_INTERVAL_MS = 5000;

/** Stores this phone's account, membership and tokens. It makes no requests. */
export class IdentityService {
  readonly store = createStore<Identity>(() => EMPTY_IDENTITY);
  private readonly departures = new Emitter<CrewNotice | null>();
  /** Receives the reason for each end of a membership, or null if the user left. */
  readonly subscribeToDepartures = this.departures.subscribe;
  private readonly tokens: Record<TokenKind, StoredToken>;

  constructor(private readonly core: CoreServices) {
    const { secrets, clock } = core.ports;
    this.tokens = {
      account: new StoredToken(secrets, 'accountToken'),
      crew: new StoredToken(secrets, 'crewToken'),
    };
    const retry = new Throttle(KEYCHAIN_RETRY_INTERVAL_MS);
    core.inputs.subscribe(() => {
      if (retry.tryAcquire(clock.read().monotonicMs)) this.synchronizeTokens();
    });
  }

  readStoredIdentity(): Promise<Identity | null> {
    return readDocumentWithRetry(this.core, identityDocument);
  }

  /** Starts to read the tokens, without waiting for the keychain. */
  restoreIdentity(stored: Identity | null): void {
    if (stored && this.store.getState() === EMPTY_IDENTITY) this.store.setState(stored);
    this.synchronizeTokens();
  }

  getMembership(): Membership | null {
    return getMembership(this.store.getState());
  }

  /** Null while the keychain is unreadable. */
  getToken(kind: TokenKind): string | null {
    return this.tokens[kind].getValue() ?? null;
  }

  setToken(kind: TokenKind, token: string | null): void {
    this.tokens[kind].setValue(token);
    this.synchronizeTokens();
  }

  setAccount(account: Account | null): void {
    this.update(applyAccount(this.store.getState(), account));
  }

  setOwnBoat(boat: Boat | null): void {
    const { account } = this.store.getState();
    if (account && (!boat || boat.ownerId === account.user.id)) {
      this.setAccount({ ...account, boat });
    }
  }

  /** Removing `account` or `crew` also removes its token. */
  update(patch: Partial<Identity>): void {
    const previous = this.store.getState();
    const next = { ...previous, ...patch };
    if (JSON.stringify(next) === JSON.stringify(previous)) return;
    void this.core.documents.write(identityDocument, next);
    this.store.setState(next);
    for (const kind of TOKEN_KINDS) if (previous[kind] && !next[kind]) this.setToken(kind, null);
  }

  /** Records what a refusal of the token of `kind` reveals. */
  handleRefusal(kind: TokenKind, code: RefusalCode): void {
    const membership = this.getMembership();
    this.update(applyRefusal(this.store.getState(), kind, code));
    if (membership?.role === 'secondary' && membership.boat.id !== this.getMembership()?.boat.id) {
      const reason = getDepartureReason(kind, code);
      this.departures.emit({ reason, boatName: membership.boat.name });
    }
  }

  /** Also withdraws the notice of removal, if the server's push overtook its response. */
  endMembership(kind: TokenKind): void {
    this.update(applyRefusal(this.store.getState(), kind, 'removed'));
    this.departures.emit(null);
  }

  private synchronizeTokens(): void {
    for (const kind of TOKEN_KINDS) {
      const token = this.tokens[kind];
      const isUnused = !this.store.getState()[kind] && token.getValue() === undefined;
      if (isUnused || !token.needsSynchronization()) continue;
      void runGuarded(`Keychain access for the ${kind} token`, () => this.synchronizeToken(kind));
    }
  }

  private async synchronizeToken(kind: TokenKind): Promise<void> {
    await this.tokens[kind].synchronize();
    if (this.getToken(kind)) {
      // Subscribers that were waiting for the token can now send.
      this.store.setState({});
    } else {
      // A backup restored to another phone has the identity but not its token.
      this.handleRefusal(kind, 'unauthorized');
    }
  }
}
