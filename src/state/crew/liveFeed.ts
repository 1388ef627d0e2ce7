import { createStore } from 'zustand/vanilla';

import { hasOpenSession } from '@core/crew/crewSelectors';
import type { CrewState } from '@core/crew/crewState';
import type { ViewEvent } from '@core/crew/reduceCrew';
import { Emitter } from '@core/runtime/emitter';
import type { PushMessage } from '@core/wire/push';
import { TransportError } from '@ports/backend';

import { SYNC_TIMEOUT_MS } from '../account/apiClient';
import type { NetworkServices } from '../account/networkServices';
import { ignoreRequestError, isRefusal } from '../account/requestErrors';
import { PeriodicRequest } from '../sync/periodicRequest';

/** Just under 2 s, so that tick jitter does not postpone a poll to the third tick. */
const POLL_INTERVAL_MS = 1900;
/** For a lapsed boat, and for a primary that has no acknowledgements to wait for. */
const SLOW_POLL_INTERVAL_MS = 10_000;

type FeedEvent = ViewEvent | { type: 'lapse' };

function getPollIntervalMs({ isLapsed, isOwnWatch, view }: CrewState, hasLocalAlarm: boolean) {
  const hasAlarm = hasLocalAlarm || (hasOpenSession(view) && Boolean(view.alarms?.length));
  return isLapsed || (isOwnWatch && !hasAlarm) ? SLOW_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** Delivers the boat's live view by poll and by push. */
export class LiveFeed {
  /** `isOffline` is whether the latest poll got no answer from the server. */
  readonly store = createStore(() => ({ isOffline: false }));
  private readonly events = new Emitter<FeedEvent>();
  readonly subscribe = this.events.subscribe;
  private readonly poll: PeriodicRequest;

  constructor(private readonly services: NetworkServices) {
    this.poll = new PeriodicRequest(services.ports.clock);
    services.ports.pushGateway.subscribe((message) => this.handleMessage(message));
    services.identity.store.subscribe(() => this.poll.reset());
  }

  /** Call it on each input event. */
  maintainFeed(state: CrewState): void {
    const { watch, pushChannel } = this.services;
    if (state.isListening) {
      const hasLocalAlarm = Boolean(watch.store.getState().snapshot?.alarms.length);
      this.poll.runIfDue(getPollIntervalMs(state, hasLocalAlarm), () => this.pollView());
    } else {
      this.poll.reset();
    }
    pushChannel.maintainRegistration(state.isListening && !state.isLapsed);
  }

  private handleMessage(message: PushMessage): void {
    if ('live' in message) {
      this.events.emit({ type: 'view', view: message.live, roundTripMs: null });
    }
    // The poll gets the same refusal, and `ApiClient` acts on it.
    if (message.type === 'refused') this.pollView().catch(ignoreRequestError);
  }

  private async pollView(): Promise<void> {
    const { api, ports, identity } = this.services;
    const boatId = identity.getMembership()?.boat.id;
    const sentAt = ports.clock.read().monotonicMs;
    try {
      const view = await api.callAsMember(
        (backend, call) => backend.getLive(call),
        SYNC_TIMEOUT_MS,
      );
      this.setOffline(false);
      this.events.emit({
        type: 'view',
        view,
        roundTripMs: ports.clock.read().monotonicMs - sentAt,
      });
    } catch (error) {
      if (boatId !== identity.getMembership()?.boat.id) return;
      this.setOffline(error instanceof TransportError);
      if (!isRefusal(error, 'premium_required')) throw error;
      this.events.emit({ type: 'lapse' });
    }
  }

  private setOffline(isOffline: boolean): void {
    if (isOffline !== this.store.getState().isOffline) this.store.setState({ isOffline });
  }
}
