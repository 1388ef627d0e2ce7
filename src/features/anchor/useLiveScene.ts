import type { ChartMarker, ChartScene } from '@core/chart/scene';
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
  const offeredAnchor = useServiceState(anchorDraft.anchorOffer.store, (state) => state.anchor);

  if (watch) {
    const boat = createWatchBoat(watch, getStaleTimeoutMs(settings));
    const markers: ChartMarker[] = offeredAnchor
      ? [{ id: 'offered-anchor', kind: 'suggested_anchor', position: offeredAnchor }]
      : [];
    const marginM = watch.steadyMarginM ?? 0;
    return { setup: watch.setup, boat, track: watchTrack, nowMs: watch.nowMs, markers, marginM };
  }
  const boat = fix && { position: fix, accuracyM: fix.accuracyM };
  return { setup: null, boat, track: approachTrack, nowMs: approachTrack.at(-1)?.t ?? 0 };
}
