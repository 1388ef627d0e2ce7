import type { AnchorSetup } from '../anchor/anchorSetup';
import type { Position } from '../geo/position';
import type { Fix } from '../watch/fix';

export interface ChartBoat {
  position: Position;
  accuracyM: number;
  /** The position is the last known one and may be wrong by now. */
  isStale?: boolean;
  isInAlarm?: boolean;
}

export interface ChartMarker {
  id: string;
  /** `phone` is this phone's own position while it follows another phone's watch. */
  kind: 'alarm' | 'phone' | 'suggested_anchor';
  position: Position;
}

/** Everything that a chart shows, independent of camera, theme and renderer. */
export interface ChartScene {
  setup: AnchorSetup | null;
  /** The anchor to show while `setup` is null. */
  anchor?: Position | null;
  boat: ChartBoat | null;
  /** In ascending time, poor fixes included. */
  track: readonly Fix[];
  /** The track fades with its age at this time. */
  nowMs: number;
  markers?: readonly ChartMarker[];
  /** Width of an extra ring outside the alarm limit. */
  marginM?: number;
}

export function getSceneAnchor({ setup, anchor }: ChartScene): Position | null {
  return setup?.anchor ?? anchor ?? null;
}
