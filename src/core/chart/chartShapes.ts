import type { UnitSystem } from '../units/length';
import { NO_INSETS, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import { createGridShapes, createScaleShapes } from './gridShapes';
import type { ChartScene } from './scene';
import { isLabelShape, type Shape } from './shapes';
import { createSymbolShapes } from './symbolShapes';
import { createTrackCache, createTrackShapes } from './trackShapes';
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
  const segments = createTrackCache(viewport, accuracyThresholdM).getValues(scene.track);
  const shapes = [
    ...createZoneShapes(scene, viewport, palette),
    ...createTrackShapes(segments, scene.nowMs, palette),
    ...createSymbolShapes(scene, viewport, palette),
  ];
  if (Math.min(viewport.width, viewport.height) < MIN_GRID_CHART_LENGTH) {
    return shapes.filter((shape) => !isLabelShape(shape));
  }
  const gridOptions = { palette, units, insets: NO_INSETS };
  return [
    ...createGridShapes(scene, viewport, gridOptions),
    ...shapes,
    ...createScaleShapes(viewport, gridOptions),
  ];
}
