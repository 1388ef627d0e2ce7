import type { ChartScene } from '@core/chart/scene';
import { createWatchBoat } from '@core/chart/watchBoat';
import { getStaleTimeoutMs } from '@core/settings/settings';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';

import { useDisplayedWatch } from '../watch/useDisplayedWatch';

/** The watch and its track or, before an anchor is armed, the boat and its approach. */
export function useLiveScene(): ChartScene {
  const { anchorDraft, liveTrack, position } = useServices();
  const settings = useSettings();
  const watch = useDisplayedWatch();
  const watchTrack = useServiceState(liveTrack.store, (state) => state.fixes);
  const approachTrack = useServiceState(anchorDraft.approach.store, (state) => state.track);
  const fix = useServiceState(position.store, (state) => state.fix);

  if (watch) {
    const boat = createWatchBoat(watch, getStaleTimeoutMs(settings));
    return { setup: watch.setup, boat, track: watchTrack, nowMs: watch.nowMs };
  }
  const boat = fix && { position: fix, accuracyM: fix.accuracyM };
  return { setup: null, boat, track: approachTrack, nowMs: approachTrack.at(-1)?.t ?? 0 };
}
