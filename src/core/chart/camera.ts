import { applyOffset, EARTH_RADIUS_M, getOffset, toRadians } from '../geo/geodesy';
import type { Position } from '../geo/position';
import { clamp } from '../math/clamp';

const SCALE_RANGE = { min: 0.03, max: 200 };
/** The limit of Web Mercator tiles. */
const MAX_LATITUDE_DEG = 85;
/** The width of the world, in points, at a map zoom of 0. */
export const BASE_WORLD_LENGTH = 512;

/** A north-up view. `center` is at the centre of the viewport. */
export interface Camera {
  center: Position;
  metresPerPoint: number;
}

/** Screen coordinates in points, from the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The widths of the chart's edges that other content covers. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport extends Camera, Size {}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

export function clampScale(metresPerPoint: number): number {
  return clamp(metresPerPoint, SCALE_RANGE.min, SCALE_RANGE.max);
}

export function projectPosition(viewport: Viewport, position: Position): Point {
  const { eastM, northM } = getOffset(viewport.center, position);
  return {
    x: viewport.width / 2 + eastM / viewport.metresPerPoint,
    y: viewport.height / 2 - northM / viewport.metresPerPoint,
  };
}

export function unprojectPoint(viewport: Viewport, { x, y }: Point): Position {
  return applyOffset(viewport.center, {
    eastM: (x - viewport.width / 2) * viewport.metresPerPoint,
    northM: (viewport.height / 2 - y) * viewport.metresPerPoint,
  });
}

/** Moves the chart's content by `translation`. */
export function panCamera({ center, metresPerPoint }: Camera, translation: Point): Camera {
  const { lat, lon } = applyOffset(center, {
    eastM: -translation.x * metresPerPoint,
    northM: translation.y * metresPerPoint,
  });
  return { center: { lat: clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG), lon }, metresPerPoint };
}

/** Magnifies by `factor` and keeps the position under `focus` where it is. */
export function zoomCamera(viewport: Viewport, factor: number, focus: Point): Camera {
  const focusedCamera = {
    center: unprojectPoint(viewport, focus),
    metresPerPoint: clampScale(viewport.metresPerPoint / factor),
  };
  return panCamera(focusedCamera, {
    x: focus.x - viewport.width / 2,
    y: focus.y - viewport.height / 2,
  });
}

export function getUncoveredCenter({ width, height }: Size, insets: Insets): Point {
  return {
    x: (width + insets.left - insets.right) / 2,
    y: (height + insets.top - insets.bottom) / 2,
  };
}

/** The MapLibre zoom level that has the camera's scale at its centre. */
export function getMapZoom({ center, metresPerPoint }: Camera): number {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(center.lat));
  return Math.log2(parallelLengthM / (BASE_WORLD_LENGTH * metresPerPoint));
}
