import { createStore } from 'zustand/vanilla';

import { Emitter } from '@core/runtime/emitter';
import {
  codeRequestSchema,
  signInRequestSchema,
  type Account,
  type SignInResult,
  type User,
} from '@core/wire/account';
import type { Boat } from '@core/wire/boat';
import { parseRequest } from '@core/wire/parseRequest';

import type { CoreServices } from '../coreServices';
import { PeriodicRequest } from '../sync/periodicRequest';
import type { ApiClient } from './apiClient';
import type { IdentityService } from './identityService';

const REFRESH_INTERVAL_MS = 60_000;

interface AccountState {
  /** The last known user. Null while signed out. */
  user: User | null;
  /** The boat that the account owns, whether or not this phone is a member of it. */
  boat: Boat | null;
}

/** Signing in and out. Show a rejection of any method with `describeRequestError`. */
export class AccountService {
  readonly store = createStore<AccountState>(() => ({ user: null, boat: null }));
  private readonly signOuts = new Emitter<SignInResult>();
  /** Receives the account and the token that the user has signed out of. */
  readonly subscribeToSignOuts = this.signOuts.subscribe;
  private readonly periodicRefresh: PeriodicRequest;

  constructor(
    private readonly core: CoreServices,
    private readonly identity: IdentityService,
    private readonly api: ApiClient,
  ) {
    this.periodicRefresh = new PeriodicRequest(core.ports.clock);
    identity.store.subscribe(({ account }, previous) => {
      if (account === previous.account) return;
      this.store.setState({ user: account?.user ?? null, boat: account?.boat ?? null });
    });
    core.inputs.subscribe(() => this.sendDueRequests());
  }

  async requestCode(email: string): Promise<void> {
    const request = parseRequest(codeRequestSchema, { email });
    await this.api.callAnonymously((backend, call) => backend.requestCode(call, request));
  }

  async signIn(email: string, code: string): Promise<void> {
    const deviceName = this.core.ports.device.name;
    const request = parseRequest(signInRequestSchema, { email, code, deviceName });
    const { token, ...account } = await this.api.callAnonymously((backend, call) =>
      backend.signIn(call, request),
    );
    this.identity.setToken('account', token);
    this.identity.setAccount(account);
  }

  /** Takes effect at once and never rejects. The local watch and History stay. */
  async signOut(): Promise<void> {
    const token = this.identity.getToken('account');
    const { account } = this.identity.store.getState();
    if (account && token) this.signOuts.emit({ ...account, token });
    this.identity.setAccount(null);
  }

  async deleteAccount(): Promise<void> {
    await this.api.callAsAccount((backend, call) => backend.deleteAccount(call));
    // Removing the boat first discards its queued writes, which a sign-out keeps.
    this.identity.setOwnBoat(null);
    this.identity.setAccount(null);
  }

  async refreshAccount(): Promise<void> {
    const previous = this.identity.store.getState().account;
    const account = await this.api.callAsAccount((backend, call) => backend.getAccount(call));
    if (this.identity.store.getState().account === previous) this.applyAccount(account);
  }

  /** Adopts an account that the server returned, unless this phone has signed out since. */
  applyAccount(account: Account): void {
    const current = this.identity.store.getState().account;
    if (current?.deviceId === account.deviceId) this.identity.setAccount(account);
  }

  private sendDueRequests(): void {
    if (this.core.inputs.store.getState().isForeground && this.identity.getToken('account')) {
      this.periodicRefresh.runIfDue(REFRESH_INTERVAL_MS, () => this.refreshAccount());
    } else {
      this.periodicRefresh.reset();
    }
  }
}
