import { getSwingCircle } from '../anchor/swingCircle';
import {
  convertFromMetres,
  convertToMetres,
  formatDistance,
  type UnitSystem,
} from '../units/length';
import { projectPosition, type Insets, type Point, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import { getSceneAnchor, type ChartScene } from './scene';
import {
  createCircle,
  createLabel,
  createPath,
  formatPolyline,
  formatTranslation,
  type Shape,
} from './shapes';

const MAX_GRID_SPACING = 100;
const RANGE_RING_COUNT = 6;
/** Range rings keep this far from the alarm limit, so they are not mistaken for it. */
const RANGE_RING_CLEARANCE = 16;
const NORTH_ARROW_PATH = 'M0 -6L4.5 6L0 3.5L-4.5 6Z';
const SCALE_BAR_MARGIN = 24;
/** Closer rings are labelled alternately. */
const MIN_RANGE_LABEL_SPACING = 60;

/** The height that the scale bar takes above the bottom inset. */
export const SCALE_BAR_CLEARANCE = 40;

interface GridOptions {
  palette: ChartPalette;
  units: UnitSystem;
  insets: Insets;
}

/** The longest length of 1, 2 or 5 times a power of ten, in `units`, that fits a grid cell. */
function getGridStepM(metresPerPoint: number, units: UnitSystem): number {
  const maxLength = convertFromMetres(MAX_GRID_SPACING * metresPerPoint, units);
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxLength) ?? 1;
  return convertToMetres(multiplier * magnitude, units);
}

function formatGridLines(origin: Point, spacing: number, { width, height }: Viewport): string {
  let lines = '';
  for (let x = origin.x % spacing; x <= width; x += spacing) {
    lines += `M${x.toFixed(1)} 0V${height}`;
  }
  for (let y = origin.y % spacing; y <= height; y += spacing) {
    lines += `M0 ${y.toFixed(1)}H${width}`;
  }
  return lines;
}

function createRangeRingShapes(
  center: Point,
  limitM: number,
  viewport: Viewport,
  { palette, units, insets }: GridOptions,
): Shape[] {
  const stepM = getGridStepM(viewport.metresPerPoint, units);
  const spacing = stepM / viewport.metresPerPoint;
  const firstIndex = Math.ceil((limitM / viewport.metresPerPoint + RANGE_RING_CLEARANCE) / spacing);
  const labelInterval = Math.ceil(MIN_RANGE_LABEL_SPACING / spacing);
  const maxLabelY = viewport.height - insets.bottom - 2 * SCALE_BAR_MARGIN;
  const ringStyle = { stroke: palette.ink, strokeOpacity: 0.16, strokeWidth: 1 };
  const shapes: Shape[] = [];
  for (let index = firstIndex; index < firstIndex + RANGE_RING_COUNT; index++) {
    shapes.push(createCircle(center, index * spacing, { id: `range-ring-${index}`, ...ringStyle }));
    const labelPoint = { x: center.x, y: center.y + index * spacing };
    if ((index - firstIndex) % labelInterval !== 0 || labelPoint.y > maxLabelY) continue;
    const text = formatDistance(index * stepM, units);
    shapes.push(...createLabel(`range-label-${index}`, text, labelPoint, palette));
  }
  return shapes;
}

/** A square grid and labelled range rings around the anchor, or around the boat before the drop. */
export function createGridShapes(
  scene: ChartScene,
  viewport: Viewport,
  options: GridOptions,
): Shape[] {
  const origin = getSceneAnchor(scene) ?? scene.boat?.position;
  const center = projectPosition(viewport, origin ?? viewport.center);
  const spacing = getGridStepM(viewport.metresPerPoint, options.units) / viewport.metresPerPoint;
  const grid = createPath(formatGridLines(center, spacing, viewport), {
    id: 'grid',
    stroke: options.palette.ink,
    strokeOpacity: 0.08,
    strokeWidth: 1,
  });
  const limitM = scene.setup ? getSwingCircle(scene.setup).limitM : 0;
  return origin ? [grid, ...createRangeRingShapes(center, limitM, viewport, options)] : [grid];
}

/** North and a scale bar one grid cell long, in the bottom left corner of the uncovered part. */
export function createScaleShapes(
  viewport: Viewport,
  { palette, units, insets }: GridOptions,
): Shape[] {
  const stepM = getGridStepM(viewport.metresPerPoint, units);
  const text = formatDistance(stepM, units);
  const barStart = 28;
  const barEnd = barStart + stepM / viewport.metresPerPoint;
  const pillEnd = barEnd + text.length * 6.5 + 4;
  const transform = formatTranslation({
    x: insets.left + SCALE_BAR_MARGIN,
    y: viewport.height - insets.bottom - SCALE_BAR_MARGIN,
  });
  const textStyle = {
    kind: 'text',
    transform,
    y: 4,
    fontSize: 11,
    textAnchor: 'start',
    fill: palette.ink,
  } as const;
  return [
    createPath(
      formatPolyline([
        { x: 0, y: 0 },
        { x: pillEnd, y: 0 },
      ]),
      { id: 'scale-pill', transform, stroke: palette.casing, strokeWidth: 24 },
    ),
    createPath(NORTH_ARROW_PATH, { id: 'north-arrow', transform, fill: palette.ink }),
    { ...textStyle, id: 'north-label', text: 'N', x: 8 },
    createPath(`M${barStart} -3V3H${barEnd}V-3`, {
      id: 'scale-bar',
      transform,
      stroke: palette.ink,
      strokeWidth: 1.5,
    }),
    { ...textStyle, id: 'scale-label', text, x: barEnd + 6 },
  ];
}
