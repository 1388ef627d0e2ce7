import { findNearestFix } from '@core/anchor/approachTrack';
import { resolvePlacement } from '@core/anchor/placement';
import { applyZoneEdit } from '@core/anchor/zoneEdit';
import type { ChartScene } from '@core/chart/scene';
import type { Position } from '@core/geo/position';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';

import type { ChartHandle } from '../chart/Chart';
import { createZoneHandles } from '../zones/zoneHandles';

interface DraftChartProps {
  scene: ChartScene;
  handles?: ChartHandle[];
  fitTrack?: boolean;
  fitPositions?: Position[];
  onPress?: (position: Position) => void;
}

/** Replaces the setup of `liveScene` with the open draft, and adds the gestures that edit it. */
export function useDraftChartProps(liveScene: ChartScene): DraftChartProps {
  const { anchorDraft } = useServices();
  const { units } = useSettings();
  const { draft, placement, zoneEdit, isZoneListOpen } = useServiceState(
    anchorDraft.store,
    (state) => state,
  );
  const { track, boatFix } = useServiceState(anchorDraft.approach.store, (state) => state);
  if (!draft) return { scene: liveScene };

  const placedAnchor = placement && resolvePlacement(placement, boatFix, units).anchor;
  const anchor = placedAnchor ?? draft.anchor;
  const scene = { ...liveScene, setup: anchor && { ...draft.values, anchor } };

  if (placement?.method === 'track') {
    return {
      scene: { ...scene, track, nowMs: track.at(-1)?.t ?? 0 },
      fitTrack: true,
      onPress: (position) =>
        anchorDraft.setPlacement({ ...placement, trackFix: findNearestFix(track, position) }),
    };
  }
  if (zoneEdit && scene.setup) {
    const setup = { ...scene.setup, ...applyZoneEdit(scene.setup, zoneEdit) };
    const handles = createZoneHandles(zoneEdit, setup, (edit) => anchorDraft.setZoneEdit(edit));
    const fitPositions = zoneEdit.kind === 'keep_out' ? zoneEdit.vertices : [];
    return { scene: { ...scene, setup }, handles, fitPositions };
  }
  if (isZoneListOpen) return { scene, fitPositions: draft.values.keepOut.flat() };
  if (placement || !anchor) return { scene };

  const pin: ChartHandle = {
    id: 'anchor',
    kind: 'pin',
    label: 'Anchor pin',
    position: anchor,
    onDrag: (position) => anchorDraft.moveAnchor(position),
  };
  return { scene, handles: [pin] };
}
