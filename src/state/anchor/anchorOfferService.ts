import { createStore } from 'zustand/vanilla';

import { getOfferedAnchor } from '@core/anchor/anchorOffer';
import type { Position } from '@core/geo/position';

import type { WatchService, WatchTransition } from '../watch/watchService';

/** Offers to move the pin of this phone's watch to where the swing shows the anchor to be. */
export class AnchorOfferService {
  readonly store = createStore<{ anchor: Position | null }>(() => ({ anchor: null }));
  private isDeclined = false;

  constructor(private readonly watch: WatchService) {
    watch.subscribeToTransitions((transition) => this.handleWatchTransition(transition));
  }

  acceptOffer(): void {
    const { anchor } = this.store.getState();
    if (anchor) this.watch.adjust({ anchor });
  }

  /** Suppresses the offer until the pin is moved or another watch starts. */
  declineOffer(): void {
    this.isDeclined = true;
    this.store.setState({ anchor: null });
  }

  private handleWatchTransition({ previous, next }: WatchTransition): void {
    if (previous?.setup.anchor !== next.setup.anchor) this.isDeclined = false;
    this.store.setState({ anchor: this.isDeclined ? null : getOfferedAnchor(next) });
  }
}
