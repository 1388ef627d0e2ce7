import { useMemo } from 'react';

import type { ChartMarker } from '@core/chart/scene';
import { isAboard } from '@core/geo/isAboard';
import type { Fix } from '@core/watch/fix';
import { useServices, useServiceState } from '@state/servicesContext';

import { useFollowedBoatName } from '../crew/followHooks';

/** Marks the anchor found from the swing, and a crew phone that is away from `boatFix`. */
export function useChartMarkers(boatFix: Fix | null): ChartMarker[] {
  const { anchorDraft, position } = useServices();
  const isCrewPhone = useFollowedBoatName() !== null;
  const offeredAnchor = useServiceState(anchorDraft.anchorOffer.store, ({ anchor }) => anchor);
  const phoneFix = useServiceState(position.store, ({ fix }) => fix);
  const distantFix =
    isCrewPhone && phoneFix && boatFix && !isAboard(phoneFix, boatFix) ? phoneFix : null;
  return useMemo(() => {
    const markers: ChartMarker[] = [];
    if (offeredAnchor) {
      markers.push({ id: 'offered-anchor', kind: 'suggested_anchor', position: offeredAnchor });
    }
    if (distantFix) markers.push({ id: 'phone', kind: 'phone', position: distantFix });
    return markers;
  }, [offeredAnchor, distantFix]);
}
