import type { Services } from '@state/services';

import type { Simulator } from '../simulation/simulator';

/** Keeps the simulated boat anchored from Drop anchor until the drop is discarded or the watch ends. */
export function followAnchor(simulator: Simulator, { anchorDraft, watch }: Services): void {
  anchorDraft.store.subscribe(({ draft }, previous) => {
    if (watch.store.getState().state) return;
    if (draft?.anchor) simulator.anchorToSetup({ ...draft.values, anchor: draft.anchor });
    else if (!draft && previous.draft) simulator.raiseAnchor();
  });
  watch.subscribeToTransitions(({ previous, next }) => {
    if (next.endedAt !== null) simulator.raiseAnchor();
    else if (next.setup.rodeM !== previous?.setup.rodeM) simulator.anchorToSetup(next.setup);
  });
}
