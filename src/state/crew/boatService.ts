import { createStore } from 'zustand/vanilla';

import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { getRunningView, hasOpenSession } from '@core/crew/crewSelectors';
import { getMembership, type Identity } from '@core/crew/identity';
import { assessTakeover, type Takeover } from '@core/crew/takeover';
import { describeFailedCheck } from '@core/readiness/checkProblems';
import { findBlockingCheck } from '@core/readiness/deviceChecks';
import { boatRequestSchema, joinRequestSchema, type Boat, type BoatRequest } from '@core/wire/boat';
import type { LiveView } from '@core/wire/live';
import { restoreWatchSnapshot } from '@core/wire/liveMapping';
import { parseRequest } from '@core/wire/parseRequest';
import { RefusalError } from '@core/wire/refusal';

import type { NetworkServices } from '../account/networkServices';
import { ignoreRequestError, isRefusal } from '../account/requestErrors';

interface BoatState {
  /** The boat of which this phone is a member, or else the one that its account owns. */
  boat: Boat | null;
  /** `solo` with a `boat` is an owner's phone that can follow it or become its primary. */
  role: 'solo' | 'primary' | 'secondary';
  isOwner: boolean;
  /** This phone's id in the list of members. */
  deviceId: string | null;
}

function getBoatState(identity: Identity): BoatState {
  const membership = getMembership(identity);
  const ownBoat = identity.account?.boat ?? null;
  const boat = !membership || membership.boat.id === ownBoat?.id ? ownBoat : membership.boat;
  return {
    boat,
    role: membership?.role ?? 'solo',
    isOwner: boat !== null && boat === ownBoat,
    deviceId: membership?.deviceId ?? null,
  };
}

/** This phone's boat and its role on it. Show a rejection with `describeRequestError`. */
export class BoatService {
  readonly store;
  /** Kept until a join succeeds, so that a retry after a lost response adds no second member. */
  private joinKey: string | null = null;

  constructor(private readonly services: NetworkServices) {
    const { store } = services.identity;
    this.store = createStore<BoatState>(() => getBoatState(store.getState()));
    store.subscribe((identity) => this.store.setState(getBoatState(identity)));
  }

  /** Creates the account's boat, with this phone as its primary, or renames it. */
  async saveBoat(input: BoatRequest): Promise<void> {
    const { api, account, identity } = this.services;
    const request = parseRequest(boatRequestSchema, input);
    const boat = account.store.getState().boat
      ? await api.callAsOwner((backend, call) => backend.updateBoat(call, request))
      : await api.callAsAccount((backend, call) => backend.createBoat(call, request));
    identity.setOwnBoat(boat);
  }

  async renewJoinCode(): Promise<void> {
    const { api, identity } = this.services;
    identity.setOwnBoat(await api.callAsOwner((backend, call) => backend.renewJoinCode(call)));
  }

  async deleteBoat(): Promise<void> {
    try {
      await this.services.api.callAsOwner((backend, call) => backend.deleteBoat(call));
    } catch (error) {
      if (!isRefusal(error, 'boat_deleted')) throw error;
    }
    this.services.identity.setOwnBoat(null);
  }

  /** Needs no account. It leaves any boat joined before, and a local watch keeps running. */
  async joinBoat(code: string, deviceName = this.services.ports.device.name): Promise<void> {
    const { api, identity, ports } = this.services;
    this.joinKey ??= ports.device.createUuid();
    const input = { code, deviceName, idempotencyKey: this.joinKey };
    const request = parseRequest(joinRequestSchema, input);
    if (request.code === identity.store.getState().account?.boat?.joinCode) {
      return this.followBoat();
    }
    const { token, ...crew } = await api.callAnonymously((backend, call) =>
      backend.joinBoat(call, request),
    );
    this.joinKey = null;
    this.releaseCrewToken();
    identity.setToken('crew', token);
    identity.update({ crew });
  }

  /** Makes a phone that is signed in as the owner a secondary, without a code. */
  async followBoat(): Promise<void> {
    this.adoptOwnBoat(
      await this.services.api.callAsOwner((backend, call) => backend.followBoat(call)),
    );
  }

  async leaveBoat(): Promise<void> {
    const { api, identity } = this.services;
    const membership = identity.getMembership();
    if (!membership) return;
    try {
      await api.callAsMember((backend, call) => backend.leaveBoat(call));
    } catch (error) {
      if (!isRefusal(error, 'removed', 'boat_deleted', 'unauthorized')) throw error;
    }
    identity.endMembership(membership.tokenKind);
  }

  /** Resolves to null if no watch runs. Ask before `makePrimary` unless `isNearBoat` is true. */
  async checkTakeover(): Promise<Takeover | null> {
    return assessTakeover(await this.readOtherWatch(), this.services.position.store.getState().fix);
  }

  /** Also takes over a running watch, with the same anchor and circle. */
  async makePrimary(): Promise<void> {
    const { api, account } = this.services;
    const view = await this.readOtherWatch();
    const runningView = getRunningView(view);
    if (runningView) {
      // Armed before the claim, which can take effect even though its response is lost.
      await this.startLocalWatch(restoreWatchSnapshot(runningView, runningView.ageMs).setup);
    } else if (hasOpenSession(view)) {
      // Its primary has signed out. With a new primary it would look like a running watch.
      await api.callAsOwner((backend, call) => backend.endSession(call, view.sessionId, {}));
    }
    const request = { expectedPrimaryDeviceId: view?.primaryDeviceId };
    try {
      this.adoptOwnBoat(
        await api.callAsOwner((backend, call) => backend.claimPrimary(call, request)),
      );
    } catch (error) {
      account.refreshAccount().catch(ignoreRequestError);
      throw error;
    }
  }

  /** The view of the account's boat, or null if it shows this phone's own watch. */
  private async readOtherWatch(): Promise<LiveView | null> {
    const { api, watch } = this.services;
    const view = await api.callAsOwner((backend, call) => backend.getLive(call));
    return view.sessionId !== null && watch.isRunning(view.sessionId) ? null : view;
  }

  private async startLocalWatch(setup: AnchorSetup): Promise<void> {
    const { readiness, watch } = this.services;
    await readiness.refreshResults();
    const check = findBlockingCheck(readiness.store.getState().results ?? {});
    if (check) {
      const { summary, explanation } = describeFailedCheck(check);
      throw new RefusalError('forbidden', `${summary}. ${explanation}`);
    }
    if (watch.store.getState().state) watch.adjust(setup);
    else watch.arm(setup);
  }

  private adoptOwnBoat(boat: Boat): void {
    const { identity } = this.services;
    this.releaseCrewToken();
    identity.setOwnBoat(boat);
    identity.update({ isFollowingOwnBoat: true, crew: null });
  }

  /** One attempt is enough: if it fails, that boat lists this phone as unreachable. */
  private releaseCrewToken(): void {
    const { api, identity } = this.services;
    const boatId = identity.store.getState().crew?.boat.id;
    const token = identity.getToken('crew');
    if (!boatId || !token) return;
    api
      .callAnonymously((backend, call) => backend.leaveBoat({ ...call, boatId, token }))
      .catch(ignoreRequestError);
  }
}
