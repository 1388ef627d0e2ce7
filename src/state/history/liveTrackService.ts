import { createStore } from 'zustand/vanilla';

import { runGuarded } from '@core/runtime/runGuarded';
import { appendToLiveTrack, LIVE_TRACK_WINDOW_MS, prependToLiveTrack } from '@core/track/thinning';
import type { Fix } from '@core/watch/fix';
import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import type { WatchState } from '@core/watch/watchState';
import type { SessionRepository } from '@data/history/sessionRepository';

import type { CoreServices } from '../coreServices';
import type { CrewService } from '../crew/crewService';
import type { WatchTransition } from '../watch/watchService';

/** The thinned track of the last 24 hours: of this phone's watch, or else of its boat's. */
export class LiveTrackService {
  /** `fixes` ascend in watch time and include those too inaccurate to be judged. */
  readonly store = createStore<{ fixes: Fix[] }>(() => ({ fixes: [] }));
  private sessionId: string | null = null;

  constructor(
    private readonly core: CoreServices,
    private readonly repository: SessionRepository,
    crew: CrewService,
  ) {
    core.watch.subscribeToTransitions((transition) => this.handleTransition(transition));
    crew.store.subscribe(({ snapshot }) => {
      if (!core.watch.store.getState().state) this.followSnapshot(snapshot);
    });
  }

  private followSnapshot(snapshot: WatchSnapshot | null): void {
    this.extendTrack(snapshot?.sessionId ?? null, snapshot?.fix ?? null);
  }

  private handleTransition({ previous, next }: WatchTransition): void {
    if (!previous) void runGuarded('Live track restore', () => this.restoreFixes(next));
    if (next.endedAt === null) this.extendTrack(next.sessionId, next.latestFix);
    else this.extendTrack(null, null);
  }

  /** A change of `sessionId` starts an empty track. */
  private extendTrack(sessionId: string | null, fix: Fix | null): void {
    if (sessionId !== this.sessionId) this.setFixes([]);
    this.sessionId = sessionId;
    if (fix) this.setFixes(appendToLiveTrack(this.store.getState().fixes, fix));
  }

  private async restoreFixes({ sessionId, clock }: WatchState): Promise<void> {
    const sinceMs = clock.nowMs - LIVE_TRACK_WINDOW_MS;
    const storedFixes = await this.repository.readTrackSince(sessionId, sinceMs);
    if (!this.core.watch.isRunning(sessionId) || storedFixes.length === 0) return;
    this.setFixes(prependToLiveTrack(storedFixes, this.store.getState().fixes));
  }

  private setFixes(fixes: Fix[]): void {
    if (fixes !== this.store.getState().fixes) this.store.setState({ fixes });
  }
}
