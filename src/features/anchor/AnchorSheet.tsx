import { useServices, useServiceState } from '@state/servicesContext';

import { ZoneEditSheet } from '../zones/ZoneEditSheet';
import { ZoneListSheet } from '../zones/ZoneListSheet';
import { PlacementSheet } from './PlacementSheet';
import { SetupSheet } from './SetupSheet';

/** The sheet for the open anchor draft. Renders nothing without one. */
export function AnchorSheet() {
  const { draft, placement, isZoneListOpen, zoneEdit } = useServiceState(
    useServices().anchorDraft.store,
    (state) => state,
  );
  if (!draft) return null;

  const { anchor } = draft;
  if (placement) return <PlacementSheet placement={placement} />;
  if (anchor && zoneEdit) return <ZoneEditSheet edit={zoneEdit} anchor={anchor} />;
  if (anchor && isZoneListOpen) return <ZoneListSheet draft={draft} anchor={anchor} />;
  return <SetupSheet draft={draft} />;
}
