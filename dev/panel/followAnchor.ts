import type { AnchorSetup } from '@core/anchor/anchorSetup';
import type { Services } from '@state/services';

import type { Simulator } from '../simulation/simulator';

/** Applies the rode of `setup`. A boat that is already anchored keeps its anchor and position. */
function applyRode(simulator: Simulator, setup: AnchorSetup): void {
  const { boat } = simulator.store.getState();
  simulator.store.setState({ boat: null });
  simulator.anchorToSetup(setup);
  if (boat) simulator.store.setState({ boat });
}

/** Keeps the simulated boat anchored from Drop anchor until the drop is discarded or the watch ends. */
export function followAnchor(simulator: Simulator, { anchorDraft, watch }: Services): void {
  anchorDraft.store.subscribe(({ draft }, previous) => {
    if (watch.store.getState().state) return;
    if (draft?.anchor) applyRode(simulator, { ...draft.values, anchor: draft.anchor });
    else if (!draft && previous.draft) simulator.raiseAnchor();
  });
  watch.subscribeToTransitions(({ next }) => {
    if (next.endedAt === null) simulator.anchorToSetup(next.setup);
    else simulator.raiseAnchor();
  });
}
