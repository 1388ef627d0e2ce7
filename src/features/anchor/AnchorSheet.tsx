import { useServices, useServiceState } from '@state/servicesContext';

import { PlacementSheet } from './PlacementSheet';
import { SetupSheet } from './SetupSheet';

/** The sheet for the open anchor draft. Renders nothing without one. */
export function AnchorSheet() {
  const { draft, placement } = useServiceState(useServices().anchorDraft.store, (state) => state);
  if (!draft) return null;
  return placement ? <PlacementSheet placement={placement} /> : <SetupSheet draft={draft} />;
}
