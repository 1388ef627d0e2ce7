import type { UnitSystem } from '../units/length';
import { NO_INSETS, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import { createGridShapes, createScaleShapes } from './gridShapes';
import type { ChartScene } from './scene';
import { isLabelShape, type Shape } from './shapes';
import { createSymbolShapes } from './symbolShapes';
import { createTrackShapes } from './trackShapes';
import { createZoneShapes } from './zoneShapes';

/** A chart with a shorter side is a thumbnail, which has no room for grid, scale and labels. */
const MIN_GRID_CHART_LENGTH = 120;

interface ChartOptions {
  palette: ChartPalette;
  units: UnitSystem;
  accuracyThresholdM: number;
}

/** A whole chart in drawing order, for a renderer that draws it in one pass. */
export function createChartShapes(
  scene: ChartScene,
  viewport: Viewport,
  { palette, units, accuracyThresholdM }: ChartOptions,
): Shape[] {
  const shapes = [
    ...createZoneShapes(scene, viewport, palette),
    ...createTrackShapes(scene.track, viewport, palette, {
      nowMs: scene.nowMs,
      accuracyThresholdM,
    }),
    ...createSymbolShapes(scene, viewport, palette),
  ];
  if (Math.min(viewport.width, viewport.height) < MIN_GRID_CHART_LENGTH) {
    return shapes.filter((shape) => !isLabelShape(shape));
  }
  return [
    ...createGridShapes(scene, viewport, palette, units),
    ...shapes,
    ...createScaleShapes(viewport, NO_INSETS, palette, units),
  ];
}
