import { createStore } from 'zustand/vanilla';

import { appendToLiveTrack } from '@core/track/thinning';
import type { Fix } from '@core/watch/fix';

import type { CoreServices } from '../coreServices';
import type { WatchTransition } from '../watch/watchService';

/** The thinned track of the running watch's last 24 hours. Empty while idle. */
export class LiveTrackService {
  /** `fixes` ascend in watch time and include those too inaccurate to be judged. */
  readonly store = createStore<{ fixes: Fix[] }>(() => ({ fixes: [] }));

  constructor({ watch }: CoreServices) {
    watch.subscribeToTransitions((transition) => this.handleTransition(transition));
  }

  private handleTransition({ next }: WatchTransition): void {
    if (next.endedAt !== null) this.setFixes([]);
    else if (next.latestFix) {
      this.setFixes(appendToLiveTrack(this.store.getState().fixes, next.latestFix));
    }
  }

  private setFixes(fixes: Fix[]): void {
    if (fixes !== this.store.getState().fixes) this.store.setState({ fixes });
  }
}
