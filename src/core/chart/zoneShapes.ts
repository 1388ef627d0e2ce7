import type { AnchorSetup } from '../anchor/anchorSetup';
import { SECTOR_EXEMPT_RADIUS_M } from '../anchor/boundaries';
import { getSwingCircle } from '../anchor/swingCircle';
import { projectPosition, type Point, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import type { ChartScene } from './scene';
import { getScopeRings } from './scopeRings';
import {
  createCircle,
  createLabel,
  createPath,
  formatPoint,
  formatPolyline,
  getPolarPoint,
  type Shape,
} from './shapes';
import { findUnsafeArc, type Arc } from './unsafeArc';
import { createZoneLabels } from './zoneLabels';

/** Clear of the scope labels in the north and the range labels in the south. */
const MARGIN_LABEL_BEARING_DEG = 145;

function getForbiddenStyle({ alarm }: ChartPalette) {
  return { fill: alarm, fillOpacity: 0.2, stroke: alarm, strokeWidth: 1.5 };
}

function createCircleShapes(
  scene: ChartScene,
  setup: AnchorSetup,
  viewport: Viewport,
  palette: ChartPalette,
): Shape[] {
  const center = projectPosition(viewport, setup.anchor);
  const { radiusM, limitM } = getSwingCircle(setup);
  const radius = radiusM / viewport.metresPerPoint;
  const limit = limitM / viewport.metresPerPoint;
  const limitColor = scene.boat?.isInAlarm ? palette.alarm : palette.buffer;
  const shapes = [
    createCircle(center, (radius + limit) / 2, {
      id: 'buffer-band',
      stroke: limitColor,
      strokeOpacity: 0.16,
      strokeWidth: limit - radius,
    }),
    createCircle(center, limit, {
      id: 'buffer-ring',
      stroke: limitColor,
      strokeWidth: 2,
      strokeDasharray: '7 6',
    }),
    createCircle(center, radius, {
      id: 'swing-circle',
      fill: palette.safe,
      fillOpacity: 0.09,
      stroke: palette.safe,
      strokeWidth: 2.5,
    }),
  ];
  if (!scene.marginM) return shapes;
  const marginRadius = limit + scene.marginM / viewport.metresPerPoint;
  const marginRing = createCircle(center, marginRadius, {
    id: 'margin-ring',
    stroke: limitColor,
    strokeWidth: 2,
    strokeDasharray: '0.1 5',
  });
  const labelPoint = getPolarPoint(center, MARGIN_LABEL_BEARING_DEG, marginRadius);
  return [...shapes, marginRing, ...createLabel('margin-label', 'Steady GPS', labelPoint, palette)];
}

function createScopeShapes(setup: AnchorSetup, viewport: Viewport, palette: ChartPalette): Shape[] {
  const center = projectPosition(viewport, setup.anchor);
  return getScopeRings(setup, viewport).map(({ scope, radius }) =>
    createCircle(center, radius, {
      id: `scope-ring-${scope}`,
      stroke: palette.ink,
      strokeOpacity: 0.5,
      strokeWidth: 1.25,
      strokeDasharray: '0.1 5',
    }),
  );
}

function formatRingSegment(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  { fromDeg, widthDeg }: Arc,
): string {
  const largeArcFlag = widthDeg > 180 ? 1 : 0;
  const formatStart = (radius: number) => formatPoint(getPolarPoint(center, fromDeg, radius));
  const formatEnd = (radius: number) =>
    formatPoint(getPolarPoint(center, fromDeg + widthDeg, radius));
  return [
    `M${formatStart(outerRadius)}`,
    `A${outerRadius} ${outerRadius} 0 ${largeArcFlag} 1 ${formatEnd(outerRadius)}`,
    `L${formatEnd(innerRadius)}`,
    `A${innerRadius} ${innerRadius} 0 ${largeArcFlag} 0 ${formatStart(innerRadius)}Z`,
  ].join('');
}

function createSectorShapes(
  setup: AnchorSetup,
  marginM: number,
  viewport: Viewport,
  palette: ChartPalette,
): Shape[] {
  const arc = findUnsafeArc(setup);
  if (!arc) return [];
  const { limitM } = getSwingCircle(setup);
  const outline = formatRingSegment(
    projectPosition(viewport, setup.anchor),
    SECTOR_EXEMPT_RADIUS_M / viewport.metresPerPoint,
    (limitM + marginM) / viewport.metresPerPoint,
    arc,
  );
  return [createPath(outline, { id: 'sector', ...getForbiddenStyle(palette) })];
}

function createKeepOutShapes(
  setup: AnchorSetup,
  viewport: Viewport,
  palette: ChartPalette,
): Shape[] {
  return setup.keepOut.map((area, index) => {
    const points = area.map((vertex) => projectPosition(viewport, vertex));
    return createPath(`${formatPolyline(points)}Z`, {
      id: `keep-out-${index}`,
      ...getForbiddenStyle(palette),
    });
  });
}

/** Swing circle, buffer ring, safe sector, keep-out areas and scope rings. */
export function createZoneShapes(
  scene: ChartScene,
  viewport: Viewport,
  palette: ChartPalette,
): Shape[] {
  const { setup } = scene;
  if (!setup) return [];
  return [
    ...createCircleShapes(scene, setup, viewport, palette),
    ...createSectorShapes(setup, scene.marginM ?? 0, viewport, palette),
    ...createKeepOutShapes(setup, viewport, palette),
    ...createScopeShapes(setup, viewport, palette),
    ...createZoneLabels(setup, viewport, palette),
  ];
}
