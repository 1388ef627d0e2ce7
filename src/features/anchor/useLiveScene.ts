import { useShallow } from 'zustand/react/shallow';

import type { ChartScene } from '@core/chart/scene';
import { getFadeTimeMs } from '@core/chart/trackShapes';
import { createWatchBoat } from '@core/chart/watchBoat';
import { getStaleTimeoutMs } from '@core/settings/settings';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';

import { useDisplayedWatch } from '../watch/useDisplayedWatch';
import { useChartMarkers } from './useChartMarkers';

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
  const markers = useChartMarkers(watch?.fix ?? null);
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
