import { toRadians } from '../geo/geodesy';
import type { Point } from './camera';
import type { ChartPalette } from './chartPalette';

const LABEL_FONT_SIZE = 11;
const PILL_ID_SUFFIX = '-pill';
const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 6.2;

/** SVG presentation attributes. Renderers default to no fill and to round caps and joins. */
interface ShapeAttributes {
  /** Unique within a chart. */
  id: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: string;
  transform?: string;
}

/** An SVG element as plain data, in screen points. `kind` is the element's name. */
export type Shape = ShapeAttributes &
  (
    | { kind: 'path'; d: string }
    | { kind: 'circle'; cx: number; cy: number; r: number }
    | {
        kind: 'text';
        x: number;
        y: number;
        text: string;
        fontSize: number;
        textAnchor: 'start' | 'middle';
      }
  );

export function createCircle(center: Point, radius: number, attributes: ShapeAttributes): Shape {
  return { kind: 'circle', cx: center.x, cy: center.y, r: radius, ...attributes };
}

export function createPath(d: string, attributes: ShapeAttributes): Shape {
  return { kind: 'path', d, ...attributes };
}

/** Text on a pill, which keeps it legible over lines and imagery. */
export function createLabel(
  id: string,
  text: string,
  { x, y }: Point,
  palette: ChartPalette,
): Shape[] {
  const halfLength = (Math.max(1, text.length - 1) * LABEL_CHARACTER_WIDTH) / 2;
  return [
    createPath(
      formatPolyline([
        { x: x - halfLength, y },
        { x: x + halfLength, y },
      ]),
      {
        id: id + PILL_ID_SUFFIX,
        stroke: palette.casing,
        strokeOpacity: 0.85,
        strokeWidth: LABEL_HEIGHT,
      },
    ),
    {
      kind: 'text',
      id,
      text,
      x,
      y: y + 4,
      fontSize: LABEL_FONT_SIZE,
      textAnchor: 'middle',
      fill: palette.ink,
    },
  ];
}

export function isLabelShape({ kind, id }: Shape): boolean {
  return kind === 'text' || id.endsWith(PILL_ID_SUFFIX);
}

export function getPolarPoint(center: Point, bearingDeg: number, radius: number): Point {
  return {
    x: center.x + radius * Math.sin(toRadians(bearingDeg)),
    y: center.y - radius * Math.cos(toRadians(bearingDeg)),
  };
}

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function formatPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatTranslation(point: Point): string {
  return `translate(${formatPoint(point)})`;
}
