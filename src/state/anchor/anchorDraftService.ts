import { createStore } from 'zustand/vanilla';

import type { Position } from '@core/geo/position';

import type { CoreServices } from '../coreServices';

/** The anchor between Drop Anchor and Arm. */
export class AnchorDraftService {
  readonly store = createStore<{ anchor: Position | null }>(() => ({ anchor: null }));

  constructor(private readonly services: CoreServices) {}

  /** Takes the position now, because the boat falls back while the form is being filled. */
  dropAnchor(): void {
    const { fix } = this.services.position.store.getState();
    if (fix) this.store.setState({ anchor: { lat: fix.lat, lon: fix.lon } });
  }
}
