import { createStore } from 'zustand/vanilla';

import { appendApproachFix } from '@core/anchor/approachTrack';
import type { Fix } from '@core/watch/fix';
import { isPositionStale } from '@core/watch/watchSelectors';

import type { CoreServices } from '../coreServices';

interface ApproachState {
  /** The boat's track before the watch was armed, oldest fix first. */
  track: Fix[];
  /** The fix that an anchor is positioned from. Null without a current, accurate one. */
  boatFix: Fix | null;
}

/** Records the boat's approach, so that an anchor can be positioned after it went down. */
export class ApproachRecorder {
  readonly store = createStore<ApproachState>(() => ({ track: [], boatFix: null }));

  constructor(private readonly services: CoreServices) {
    services.position.store.subscribe(() => this.recordIdleFix());
    services.watch.subscribeToTransitions(({ next }) => {
      if (next.endedAt !== null) {
        this.store.setState({ track: [] });
        this.recordIdleFix();
      } else if (isPositionStale(next)) {
        this.store.setState({ boatFix: null });
      } else if (next.acceptedFix) {
        this.store.setState({ boatFix: next.acceptedFix });
      }
    });
  }

  private recordIdleFix(): void {
    const { position, settings, watch } = this.services;
    if (watch.store.getState().state) return;
    const { fix } = position.store.getState();
    if (fix && fix.accuracyM <= settings.store.getState().accuracyThresholdM) {
      this.store.setState(({ track }) => ({ track: appendApproachFix(track, fix), boatFix: fix }));
    } else {
      this.store.setState({ boatFix: null });
    }
  }
}
