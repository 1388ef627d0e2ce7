import { createStore } from 'zustand/vanilla';

import { listUnwakeableMembers } from '@core/crew/wakeState';
import type { Member } from '@core/wire/member';
import { ROLL_CALL_DURATION_MS, type RollCallReport } from '@core/wire/rollCall';

import type { NetworkServices } from '../account/networkServices';
import { ignoreRequestError } from '../account/requestErrors';
import { PeriodicRequest } from '../sync/periodicRequest';
import type { BoatService } from './boatService';

const MEMBERS_POLL_INTERVAL_MS = 5000;
const ROLL_CALL_POLL_INTERVAL_MS = 1000;

interface MembersState {
  /** After `failed`, the lists are those of the last successful request. */
  status: 'loading' | 'ready' | 'failed';
  members: Member[];
  /** The other crew phones that an alarm would not wake. */
  unwakeableMembers: Member[];
  /** The roll call that this phone started last. It updates until the roll call is over. */
  rollCall: RollCallReport | null;
}

const INITIAL_STATE: MembersState = {
  status: 'loading',
  members: [],
  unwakeableMembers: [],
  rollCall: null,
};

/** The boat's members, kept up to date while the app is on screen, and roll calls. */
export class MembersService {
  readonly store = createStore(() => INITIAL_STATE);
  private readonly membersPoll: PeriodicRequest;
  private readonly rollCallPoll: PeriodicRequest;
  private latestRequestId = 0;

  constructor(
    private readonly services: NetworkServices,
    boat: BoatService,
  ) {
    this.membersPoll = new PeriodicRequest(services.ports.clock);
    this.rollCallPoll = new PeriodicRequest(services.ports.clock);
    services.inputs.subscribe(() => this.sendDueRequests());
    boat.store.subscribe((current, previous) => {
      const isSameMember =
        current.boat?.id === previous.boat?.id && current.deviceId === previous.deviceId;
      if (isSameMember && current.role === previous.role) return;
      if (!isSameMember) {
        this.latestRequestId += 1;
        this.store.setState(INITIAL_STATE);
      }
      this.membersPoll.reset();
      this.sendDueRequests();
    });
  }

  /** Never rejects. A failure shows in `status`. */
  async refreshMembers(): Promise<void> {
    const requestId = ++this.latestRequestId;
    const update = await this.readMembers().catch(() => ({ status: 'failed' }) as const);
    if (requestId === this.latestRequestId) this.store.setState(update);
  }

  /** The server also replaces the join code. */
  async removeMember(deviceId: string): Promise<void> {
    const { api, account } = this.services;
    await api.callAsOwner((backend, call) => backend.removeMember(call, deviceId));
    await Promise.all([this.refreshMembers(), account.refreshAccount().catch(ignoreRequestError)]);
  }

  async startRollCall(): Promise<void> {
    const { api, ports } = this.services;
    const id = ports.device.createUuid();
    const rollCall = await api.callAsOwner((backend, call) => backend.startRollCall(call, id));
    this.store.setState({ rollCall });
  }

  dismissRollCall(): void {
    this.store.setState({ rollCall: null });
  }

  private sendDueRequests(): void {
    const { identity, inputs } = this.services;
    const membership = inputs.store.getState().isForeground ? identity.getMembership() : null;
    if (!membership || !identity.getToken(membership.tokenKind)) return;
    this.membersPoll.runIfDue(MEMBERS_POLL_INTERVAL_MS, () => this.refreshMembers());
    const { rollCall } = this.store.getState();
    if (rollCall && rollCall.ageMs < ROLL_CALL_DURATION_MS) {
      this.rollCallPoll.runIfDue(ROLL_CALL_POLL_INTERVAL_MS, () =>
        this.refreshRollCall(rollCall.id),
      );
    }
  }

  private async readMembers(): Promise<Partial<MembersState>> {
    const { api, identity } = this.services;
    const members = await api.callAsMember((backend, call) => backend.listMembers(call));
    const unwakeableMembers = listUnwakeableMembers(members, identity.getMembership()?.deviceId);
    return { status: 'ready', members, unwakeableMembers };
  }

  private async refreshRollCall(id: string): Promise<void> {
    const { api } = this.services;
    const rollCall = await api.callAsOwner((backend, call) => backend.getRollCall(call, id));
    if (this.store.getState().rollCall?.id === id) this.store.setState({ rollCall });
  }
}
