import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { ChartMarker, ChartScene } from '@core/chart/scene';
import { getFadeTimeMs } from '@core/chart/trackShapes';
import { createWatchBoat } from '@core/chart/watchBoat';
import { getStaleTimeoutMs } from '@core/settings/settings';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';

import { useDisplayedWatch } from '../watch/useDisplayedWatch';

/** Returns the same reference for as long as `value` stays shallowly equal. */
function useStableReference<Value>(value: Value): Value {
  const selectStableValue = useShallow((current: Value) => current);
  return selectStableValue(value);
}

/**
 * The watch and its track or, before an anchor is armed, the boat and its approach. A tick that
 * changes nothing on the chart returns the same reference.
 */
export function useLiveScene(): ChartScene {
  const { anchorDraft, liveTrack, position } = useServices();
  const settings = useSettings();
  const watch = useDisplayedWatch();
  const watchTrack = useServiceState(liveTrack.store, (state) => state.fixes);
  const approachTrack = useServiceState(anchorDraft.approach.store, (state) => state.track);
  const fix = useServiceState(position.store, (state) => state.fix);
  const offeredAnchor = useServiceState(anchorDraft.anchorOffer.store, (state) => state.anchor);
  const markers = useMemo<ChartMarker[]>(
    () =>
      offeredAnchor
        ? [{ id: 'offered-anchor', kind: 'suggested_anchor', position: offeredAnchor }]
        : [],
    [offeredAnchor],
  );
  const boat = useStableReference(
    watch
      ? createWatchBoat(watch, getStaleTimeoutMs(settings))
      : fix && { position: fix, accuracyM: fix.accuracyM },
  );

  const watchScene = watch && {
    setup: watch.setup,
    boat,
    track: watchTrack,
    nowMs: getFadeTimeMs(watch.nowMs),
    markers,
    marginM: watch.steadyMarginM ?? 0,
  };
  return useStableReference(
    watchScene ?? { setup: null, boat, track: approachTrack, nowMs: approachTrack.at(-1)?.t ?? 0 },
  );
}
