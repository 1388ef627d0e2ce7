import { getBearingDeg } from '../geo/geodesy';
import type { Position } from '../geo/position';
import { clamp } from '../math/clamp';
import { projectPosition, type Point, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import { getSceneAnchor, type ChartBoat, type ChartMarker, type ChartScene } from './scene';
import {
  createCircle,
  createLabel,
  createPath,
  formatPolyline,
  formatTranslation,
  type Shape,
} from './shapes';

// Symbols are drawn around the origin, with the bow and the anchor's ring upwards.
const ORIGIN: Point = { x: 0, y: 0 };
const HULL_PATH =
  'M0 -18C6 -11 8 -3 7.5 5Q7.2 11 5.5 15Q0 16.5 -5.5 15Q-7.2 11 -7.5 5C-8 -3 -6 -11 0 -18Z';
const CABIN_PATH = 'M-2.2 -5Q0 -7.5 2.2 -5L3.2 4H-3.2ZM-3 7.5H3L2.6 11.5H-2.6Z';
const ANCHOR_PATH =
  'M0 -3.8A1.8 1.8 0 1 1 0.01 -3.8ZV7M-3.2 -1.2H3.2M-6 2.4Q-5 6.4 0 7Q5 6.4 6 2.4';
const WARNING_PATH = 'M0 -9L9 7H-9Z';
const EXCLAMATION_PATH = 'M0 -3V1M0 4.2V4.3';
/** Symbols shrink on a chart whose shorter side is below this length. */
const FULL_SYMBOL_CHART_LENGTH = 220;
const MIN_SYMBOL_SCALE = 0.45;

function formatPlacement(viewport: Viewport, position: Position): string {
  const sizeRatio = Math.min(viewport.width, viewport.height) / FULL_SYMBOL_CHART_LENGTH;
  const scale = clamp(sizeRatio, MIN_SYMBOL_SCALE, 1);
  return `${formatTranslation(projectPosition(viewport, position))} scale(${scale})`;
}

function createAnchorShapes(
  anchor: Position,
  viewport: Viewport,
  { ink, casing }: ChartPalette,
): Shape[] {
  const transform = formatPlacement(viewport, anchor);
  return [
    createCircle(ORIGIN, 12.5, {
      id: 'anchor',
      transform,
      fill: ink,
      stroke: casing,
      strokeWidth: 1.5,
    }),
    createPath(ANCHOR_PATH, { id: 'anchor-glyph', transform, stroke: casing, strokeWidth: 1.6 }),
  ];
}

function createHaloShape(boat: ChartBoat, viewport: Viewport, { track }: ChartPalette): Shape {
  const center = projectPosition(viewport, boat.position);
  return createCircle(center, boat.accuracyM / viewport.metresPerPoint, {
    id: 'accuracy-halo',
    fill: track,
    fillOpacity: boat.isStale ? 0 : 0.14,
    stroke: track,
    strokeOpacity: 0.4,
    strokeWidth: 1,
  });
}

function createRodeShape(
  boat: ChartBoat,
  anchor: Position,
  viewport: Viewport,
  { ink }: ChartPalette,
): Shape {
  const ends = [anchor, boat.position].map((position) => projectPosition(viewport, position));
  return createPath(formatPolyline(ends), {
    id: 'rode',
    stroke: ink,
    strokeOpacity: boat.isStale ? 0.3 : 0.85,
    strokeWidth: 1.5,
  });
}

/** A stale boat is a dashed outline with a label, so it cannot pass for a current position. */
function createBoatShapes(
  boat: ChartBoat,
  anchor: Position | null,
  viewport: Viewport,
  palette: ChartPalette,
): Shape[] {
  const headingDeg = anchor ? Math.round(getBearingDeg(boat.position, anchor)) : 0;
  const transform = `${formatPlacement(viewport, boat.position)} rotate(${headingDeg})`;
  const { ink, casing, boatOutline } = palette;
  if (boat.isStale) {
    const { x, y } = projectPosition(viewport, boat.position);
    return [
      createPath(HULL_PATH, {
        id: 'stale-boat',
        transform,
        fill: casing,
        fillOpacity: 0.6,
        stroke: ink,
        strokeWidth: 1.5,
        strokeDasharray: '3 3.5',
      }),
      ...createLabel('stale-label', 'Last seen', { x, y: y + 30 }, palette),
    ];
  }
  const fill = boat.isInAlarm ? palette.alarm : palette.boat;
  return [
    createPath(HULL_PATH, { id: 'boat-casing', transform, stroke: casing, strokeWidth: 4.5 }),
    createPath(HULL_PATH, { id: 'boat', transform, fill, stroke: boatOutline, strokeWidth: 1.5 }),
    createPath(CABIN_PATH, { id: 'boat-cabin', transform, fill: boatOutline, fillOpacity: 0.8 }),
  ];
}

function createMarkerShapes(
  marker: ChartMarker,
  viewport: Viewport,
  palette: ChartPalette,
): Shape[] {
  const id = `marker-${marker.id}`;
  const transform = formatPlacement(viewport, marker.position);
  const { ink, casing } = palette;
  const { x, y } = projectPosition(viewport, marker.position);
  switch (marker.kind) {
    case 'alarm':
      return [
        createPath(WARNING_PATH, {
          id,
          transform,
          fill: palette.alarm,
          stroke: casing,
          strokeWidth: 1.5,
        }),
        createPath(EXCLAMATION_PATH, {
          id: `${id}-glyph`,
          transform,
          stroke: casing,
          strokeWidth: 1.8,
        }),
      ];
    case 'phone':
      return [
        createCircle(ORIGIN, 6, {
          id,
          transform,
          fill: palette.track,
          stroke: casing,
          strokeWidth: 2,
        }),
        ...createLabel(`${id}-label`, 'You', { x, y: y + 18 }, palette),
      ];
    case 'suggested_anchor':
      return [
        createCircle(ORIGIN, 12.5, {
          id,
          transform,
          fill: casing,
          stroke: ink,
          strokeWidth: 1.5,
          strokeDasharray: '3 3.5',
        }),
        createPath(ANCHOR_PATH, { id: `${id}-glyph`, transform, stroke: ink, strokeWidth: 1.6 }),
      ];
  }
}

/** Accuracy halo, rode, markers, anchor and boat, from the bottom up. */
export function createSymbolShapes(
  scene: ChartScene,
  viewport: Viewport,
  palette: ChartPalette,
): Shape[] {
  const { boat, markers = [] } = scene;
  const anchor = getSceneAnchor(scene);
  const shapes: Shape[] = [];
  if (boat) shapes.push(createHaloShape(boat, viewport, palette));
  if (boat && anchor) shapes.push(createRodeShape(boat, anchor, viewport, palette));
  shapes.push(...markers.flatMap((marker) => createMarkerShapes(marker, viewport, palette)));
  if (anchor) shapes.push(...createAnchorShapes(anchor, viewport, palette));
  if (boat) shapes.push(...createBoatShapes(boat, anchor, viewport, palette));
  return shapes;
}
