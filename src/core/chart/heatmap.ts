import { convertFromMetres, formatDistance, type UnitSystem } from '../units/length';
import { HOUR_MS } from '../units/time';
import type { Fix } from '../watch/fix';
import { projectPosition, type Point, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import { createPath, formatPoint, type Shape } from './shapes';
import { ChunkCache } from './trackChunks';

/** Upper bounds of every accuracy class but the worst. */
const CLASS_LIMITS_M = [5, 10, 20] as const;
const COLUMN_SPACING = 12;
const ROW_SPACING = 10.4;
/** Relative to the cell's centre, and slightly smaller than the cell. */
const HEXAGON_PATH = 'm0 -6.4l5.5 3.2v6.4l-5.5 3.2l-5.5 -3.2v-6.4z';
/** Packs row and column into one number, which is faster as a map key than a string. */
const ROW_KEY_STRIDE = 2 ** 20;
const CHUNK_DURATION_MS = HOUR_MS;

interface HeatCell extends Point {
  fixCount: number;
  accuracySumM: number;
}

type HeatCells = Map<number, HeatCell>;

function addToCells(cells: HeatCells, key: number, cell: HeatCell): void {
  const total = cells.get(key);
  if (total) {
    total.fixCount += cell.fixCount;
    total.accuracySumM += cell.accuracySumM;
  } else {
    cells.set(key, { ...cell });
  }
}

function binFixes(fixes: Fix[], viewport: Viewport): HeatCells {
  const cells: HeatCells = new Map();
  for (const fix of fixes) {
    const point = projectPosition(viewport, fix);
    const row = Math.round(point.y / ROW_SPACING);
    const rowShift = row % 2 === 0 ? 0 : 0.5;
    const column = Math.round(point.x / COLUMN_SPACING - rowShift);
    addToCells(cells, row * ROW_KEY_STRIDE + column, {
      x: (column + rowShift) * COLUMN_SPACING,
      y: row * ROW_SPACING,
      fixCount: 1,
      accuracySumM: fix.accuracyM,
    });
  }
  return cells;
}

/** Bins a track, poor fixes included, into hexagonal cells. */
export function createHeatmapCache(viewport: Viewport) {
  return new ChunkCache<HeatCells>(CHUNK_DURATION_MS, (fixes) => binFixes(fixes, viewport));
}

/** One path for each accuracy class. A cell's class is that of its mean accuracy. */
export function createHeatmapShapes(chunks: HeatCells[], palette: ChartPalette): Shape[] {
  const cells: HeatCells = new Map();
  for (const chunk of chunks) chunk.forEach((cell, key) => addToCells(cells, key, cell));
  const paths = palette.heat.map(() => '');
  for (const cell of cells.values()) {
    const meanAccuracyM = cell.accuracySumM / cell.fixCount;
    const classIndex = CLASS_LIMITS_M.filter((limitM) => meanAccuracyM > limitM).length;
    paths[classIndex] += `M${formatPoint(cell)}${HEXAGON_PATH}`;
  }
  return palette.heat.flatMap((fill, index) => {
    const path = paths[index];
    return path ? [createPath(path, { id: `heatmap-${index}`, fill, fillOpacity: 0.85 })] : [];
  });
}

export function getHeatmapLegend(palette: ChartPalette, units: UnitSystem) {
  return palette.heat.map((color, index) => {
    const limitM = CLASS_LIMITS_M[index];
    const label = limitM
      ? `≤${Math.round(convertFromMetres(limitM, units))}`
      : `>${formatDistance(Math.max(...CLASS_LIMITS_M), units)}`;
    return { color, label };
  });
}
