import type { TokenKind } from '@core/crew/identity';
import { RefusalError } from '@core/wire/refusal';
import {
  TransportError,
  type Backend,
  type BoatCall,
  type Call,
  type TokenCall,
} from '@ports/backend';

import type { CoreServices } from '../coreServices';
import type { IdentityService } from './identityService';
import { RequestTimeouts } from './requestTimeouts';

const DEFAULT_TIMEOUT_MS = 20_000;

/** For requests that repeat by themselves, where a stalled one delays the next. */
export const SYNC_TIMEOUT_MS = 10_000;

type Send<CallType, Result> = (backend: Backend, call: CallType) => Promise<Result>;

/** Every request goes through here, which adds its token and timeout and acts on refusals. */
export class ApiClient {
  private readonly timeouts: RequestTimeouts;

  constructor(
    private readonly core: CoreServices,
    private readonly identity: IdentityService,
  ) {
    this.timeouts = new RequestTimeouts(core);
  }

  callAnonymously<Result>(send: Send<Call, Result>, timeoutMs = DEFAULT_TIMEOUT_MS) {
    const { backend } = this.core.ports;
    return this.timeouts.runRequest((signal) => send(backend, { signal }), timeoutMs);
  }

  callAsAccount<Result>(send: Send<TokenCall, Result>, timeoutMs?: number) {
    return this.callWithToken('account', send, timeoutMs);
  }

  /** Addresses the account's own boat. */
  async callAsOwner<Result>(send: Send<BoatCall, Result>, timeoutMs?: number) {
    const boatId = this.identity.store.getState().account?.boat?.id;
    if (!boatId) throw new RefusalError('boat_required');
    return this.callAsAccount((backend, call) => send(backend, { ...call, boatId }), timeoutMs);
  }

  /** Addresses the boat of which this phone is a member. */
  async callAsMember<Result>(send: Send<BoatCall, Result>, timeoutMs?: number) {
    const membership = this.identity.getMembership();
    if (!membership) throw new RefusalError('removed');
    return this.callWithToken(
      membership.tokenKind,
      (backend, call) => send(backend, { ...call, boatId: membership.boat.id }),
      timeoutMs,
    );
  }

  private async callWithToken<Result>(
    kind: TokenKind,
    send: Send<TokenCall, Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    const { identity } = this;
    const sender = identity.store.getState()[kind];
    if (!sender) throw new RefusalError('unauthorized');
    const token = identity.getToken(kind);
    // The keychain is unreadable for now. A request without the token would get a 401.
    if (!token) throw new TransportError('aborted');
    try {
      return await this.callAnonymously(
        (backend, call) => send(backend, { ...call, token }),
        timeoutMs,
      );
    } catch (error) {
      if (error instanceof RefusalError && identity.getToken(kind) === token) {
        // A refusal that a purchase or a claim has overtaken no longer applies.
        const isCurrent = identity.store.getState()[kind] === sender;
        if (isCurrent || error.code === 'unauthorized') identity.handleRefusal(kind, error.code);
      }
      throw error;
    }
  }
}
