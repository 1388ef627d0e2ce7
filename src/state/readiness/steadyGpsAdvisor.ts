import { createStore } from 'zustand/vanilla';

import { createGpsNoise, isNoiseJumpy, updateGpsNoise } from '@core/detection/gpsNoise';
import { findSteadyGpsOffer, type SteadyGpsOffer } from '@core/readiness/steadyGpsOffer';
import { isGpsJumpy } from '@core/watch/detectionSelectors';
import type { Fix } from '@core/watch/fix';
import type { WatchState } from '@core/watch/watchState';

import type { CoreServices } from '../coreServices';

interface AdvisorState {
  isGpsJumpy: boolean;
  /** Null unless this phone runs a watch. */
  offer: SteadyGpsOffer | null;
}

const INITIAL_STATE: AdvisorState = { isGpsJumpy: false, offer: null };

/** Detects jumpy GPS, before arming and during a watch, and tracks the offer of Steady GPS. */
export class SteadyGpsAdvisor {
  readonly store = createStore<AdvisorState>(() => INITIAL_STATE);
  private idleNoise = createGpsNoise();
  private declinedOffer: SteadyGpsOffer | null = null;

  constructor(private readonly services: CoreServices) {
    services.position.store.subscribe(({ fix }) => this.measureIdleFix(fix));
    services.watch.subscribeToTransitions(({ next }) => this.handleWatchState(next));
  }

  acceptOffer(): void {
    this.services.settings.update({ steadyGps: true });
  }

  declineOffer(): void {
    this.declinedOffer = this.store.getState().offer ?? this.declinedOffer;
    this.store.setState({ offer: null });
  }

  private measureIdleFix(fix: Fix | null): void {
    const { settings, watch } = this.services;
    if (watch.store.getState().state) return;
    if (fix && fix.accuracyM > settings.store.getState().accuracyThresholdM) return;
    // After an interruption the phone may be somewhere else, so the measurement restarts.
    this.idleNoise = fix ? updateGpsNoise(this.idleNoise, fix) : createGpsNoise();
    this.store.setState({ isGpsJumpy: isNoiseJumpy(this.idleNoise) });
  }

  private handleWatchState(state: WatchState): void {
    if (state.endedAt === null) {
      const offer = findSteadyGpsOffer(state, this.declinedOffer);
      this.store.setState({ isGpsJumpy: isGpsJumpy(state), offer });
      return;
    }
    this.idleNoise = createGpsNoise();
    this.declinedOffer = null;
    this.store.setState(INITIAL_STATE);
  }
}
