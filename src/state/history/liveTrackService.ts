import { createStore } from 'zustand/vanilla';

import { runGuarded } from '@core/runtime/runGuarded';
import { appendToLiveTrack, LIVE_TRACK_WINDOW_MS, prependToLiveTrack } from '@core/track/thinning';
import type { Fix } from '@core/watch/fix';
import type { WatchState } from '@core/watch/watchState';
import type { SessionRepository } from '@data/history/sessionRepository';

import type { CoreServices } from '../coreServices';
import type { WatchTransition } from '../watch/watchService';

/** The thinned track of the running watch's last 24 hours. Empty while idle. */
export class LiveTrackService {
  /** `fixes` ascend in watch time and include those too inaccurate to be judged. */
  readonly store = createStore<{ fixes: Fix[] }>(() => ({ fixes: [] }));

  constructor(
    private readonly core: CoreServices,
    private readonly repository: SessionRepository,
  ) {
    core.watch.subscribeToTransitions((transition) => this.handleTransition(transition));
  }

  private handleTransition({ previous, next }: WatchTransition): void {
    if (!previous) void runGuarded('Live track restore', () => this.restoreFixes(next));
    if (next.endedAt !== null) {
      this.setFixes([]);
    } else if (next.latestFix) {
      this.setFixes(appendToLiveTrack(this.store.getState().fixes, next.latestFix));
    }
  }

  private async restoreFixes({ sessionId, clock }: WatchState): Promise<void> {
    const sinceMs = clock.nowMs - LIVE_TRACK_WINDOW_MS;
    const storedFixes = await this.repository.readTrackSince(sessionId, sinceMs);
    const isStillRunning = this.core.watch.store.getState().state?.sessionId === sessionId;
    if (!isStillRunning || storedFixes.length === 0) return;
    this.setFixes(prependToLiveTrack(storedFixes, this.store.getState().fixes));
  }

  private setFixes(fixes: Fix[]): void {
    if (fixes !== this.store.getState().fixes) this.store.setState({ fixes });
  }
}
