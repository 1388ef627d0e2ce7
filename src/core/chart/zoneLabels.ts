import type { AnchorSetup } from '../anchor/anchorSetup';
import { SECTOR_EXEMPT_RADIUS_M } from '../anchor/boundaries';
import { getAreaCenter } from '../anchor/keepOutShape';
import { getSwingCircle } from '../anchor/swingCircle';
import { getDestination } from '../geo/geodesy';
import { getPenetrationM } from '../geo/polygon';
import { projectPosition, type Point, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import { getScopeRings } from './scopeRings';
import { createLabel, getPolarPoint, type Shape } from './shapes';
import { findUnsafeArc } from './unsafeArc';

const FORBIDDEN_TEXT = 'Keep out';
/** A label on a narrower part of the circle would cover the safe sector too. */
const MIN_LABELLED_WIDTH_DEG = 60;
/** A label overlaps a `FORBIDDEN_TEXT` label when their centres are this near on both axes. */
const MIN_LABEL_SPACING = { x: 64, y: 20 };
/** Each label has its own bearing, so labels of close rings do not overlap. */
const SCOPE_LABEL_BEARINGS_DEG = { 3: 325, 5: 345, 7: 5 };

interface ZoneLabel {
  id: string;
  text: string;
  point: Point;
}

function getKeepOutLabels({ keepOut, anchor }: AnchorSetup, viewport: Viewport): ZoneLabel[] {
  return keepOut.map((area, index) => ({
    id: `keep-out-label-${index}`,
    text: FORBIDDEN_TEXT,
    point: projectPosition(viewport, getAreaCenter(area, anchor)),
  }));
}

/** Labels the shaded part of the circle, which could otherwise be read as the safe sector. */
function getSectorLabels(setup: AnchorSetup, viewport: Viewport): ZoneLabel[] {
  const arc = findUnsafeArc(setup);
  if (!arc || arc.widthDeg < MIN_LABELLED_WIDTH_DEG) return [];
  const { limitM } = getSwingCircle(setup);
  const bearingDeg = arc.fromDeg + arc.widthDeg / 2;
  const position = getDestination(setup.anchor, bearingDeg, (SECTOR_EXEMPT_RADIUS_M + limitM) / 2);
  if (setup.keepOut.some((area) => getPenetrationM(area, position) > 0)) return [];
  return [{ id: 'sector-label', text: FORBIDDEN_TEXT, point: projectPosition(viewport, position) }];
}

function getScopeLabels(setup: AnchorSetup, viewport: Viewport): ZoneLabel[] {
  const center = projectPosition(viewport, setup.anchor);
  return getScopeRings(setup, viewport).map(({ scope, radius }) => ({
    id: `scope-label-${scope}`,
    text: `${scope}:1`,
    point: getPolarPoint(center, SCOPE_LABEL_BEARINGS_DEG[scope], radius),
  }));
}

function overlapsForbiddenLabel({ point }: ZoneLabel, labels: ZoneLabel[]): boolean {
  return labels.some(
    (label) =>
      label.text === FORBIDDEN_TEXT &&
      Math.abs(label.point.x - point.x) < MIN_LABEL_SPACING.x &&
      Math.abs(label.point.y - point.y) < MIN_LABEL_SPACING.y,
  );
}

/** Labels of the zones and scope rings. One that would cover a zone's label is omitted. */
export function createZoneLabels(
  setup: AnchorSetup,
  viewport: Viewport,
  palette: ChartPalette,
): Shape[] {
  const candidates = [
    ...getKeepOutLabels(setup, viewport),
    ...getSectorLabels(setup, viewport),
    ...getScopeLabels(setup, viewport),
  ];
  const labels: ZoneLabel[] = [];
  for (const candidate of candidates) {
    if (!overlapsForbiddenLabel(candidate, labels)) labels.push(candidate);
  }
  return labels.flatMap(({ id, text, point }) => createLabel(id, text, point, palette));
}
