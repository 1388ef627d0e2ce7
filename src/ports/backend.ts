import type { Account, CodeRequest, SignInRequest, SignInResult } from '@core/wire/account';
import type { AlarmReport } from '@core/wire/alarmEvent';
import type { Boat, BoatRequest, JoinRequest, JoinResult, PrimaryRequest } from '@core/wire/boat';
import type { LiveStatus, LiveView, LiveWriteResult, Ring } from '@core/wire/live';
import type { Member, Presence } from '@core/wire/member';
import type { PurchaseRequest } from '@core/wire/purchase';
import type { RollCallReport } from '@core/wire/rollCall';
import type { AnchorSession, SessionEnd, StoredSession } from '@core/wire/session';
import type { ShareLink, ShareRequest } from '@core/wire/share';

export interface Call {
  /** A request has no timeout of its own. The caller aborts it once it is overdue. */
  signal?: AbortSignal;
}

export interface TokenCall extends Call {
  token: string;
}

export interface BoatCall extends TokenCall {
  boatId: string;
}

/**
 * - `aborted`: the caller's signal fired.
 * - `network`: no response arrived.
 * - `server_error`: a 5xx from our server or a proxy.
 * - `foreign_response`: something else answered, such as a captive portal.
 */
type TransportFailure = 'aborted' | 'network' | 'server_error' | 'foreign_response';

/** The call may or may not have taken effect. Repeating it is safe. */
export class TransportError extends Error {
  override readonly name = 'TransportError';

  constructor(readonly reason: TransportFailure) {
    super(`Backend request failed: ${reason}`);
  }
}

/** Each method rejects with a `RefusalError` (a 4xx of our server) or a `TransportError`. */
export interface Backend {
  requestCode(call: Call, request: CodeRequest): Promise<void>;
  signIn(call: Call, request: SignInRequest): Promise<SignInResult>;
  signOut(call: TokenCall): Promise<void>;
  getAccount(call: TokenCall): Promise<Account>;
  deleteAccount(call: TokenCall): Promise<void>;
  /** Has the server verify a purchase with its store. Returns the account with its new plan. */
  submitPurchase(call: TokenCall, request: PurchaseRequest): Promise<Account>;

  /** Updates the account's boat if it has one. The caller becomes primary if no device is. */
  createBoat(call: TokenCall, request: BoatRequest): Promise<Boat>;
  getBoat(call: BoatCall): Promise<Boat>;
  updateBoat(call: BoatCall, request: BoatRequest): Promise<Boat>;
  deleteBoat(call: BoatCall): Promise<void>;
  renewJoinCode(call: BoatCall): Promise<Boat>;
  claimPrimary(call: BoatCall, request: PrimaryRequest): Promise<Boat>;

  /** Returns a token that is valid for that boat alone. */
  joinBoat(call: Call, request: JoinRequest): Promise<JoinResult>;
  /** Makes a device that is signed in as the owner a member, without a code. */
  followBoat(call: BoatCall): Promise<Boat>;
  leaveBoat(call: BoatCall): Promise<void>;
  listMembers(call: BoatCall): Promise<Member[]>;
  /** Also replaces the join code, so that the removed phone cannot reuse it. */
  removeMember(call: BoatCall, deviceId: string): Promise<void>;
  putPresence(call: BoatCall, presence: Presence): Promise<void>;

  putLive(call: BoatCall, status: LiveStatus): Promise<LiveWriteResult>;
  getLive(call: BoatCall): Promise<LiveView>;
  /** Stores the event and pushes it to every member. */
  reportAlarm(call: BoatCall, report: AlarmReport): Promise<void>;
  acknowledgeRing(call: BoatCall, ring: Ring): Promise<void>;
  startRollCall(call: BoatCall, rollCallId: string): Promise<RollCallReport>;
  getRollCall(call: BoatCall, rollCallId: string): Promise<RollCallReport>;

  putSession(call: BoatCall, sessionId: string, session: AnchorSession): Promise<void>;
  getSession(call: BoatCall, sessionId: string): Promise<StoredSession>;
  /** Needs neither premium nor the primary role. */
  endSession(call: BoatCall, sessionId: string, end: SessionEnd): Promise<void>;
  deleteSession(call: BoatCall, sessionId: string): Promise<void>;

  createShare(call: TokenCall, request: ShareRequest): Promise<ShareLink>;
  /** The links that have not been revoked, newest first. */
  listShares(call: TokenCall): Promise<ShareLink[]>;
  revokeShare(call: TokenCall, shareId: string): Promise<void>;
}
