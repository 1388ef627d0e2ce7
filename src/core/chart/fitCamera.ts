import { getSwingCircle } from '../anchor/swingCircle';
import { applyOffset, getOffset } from '../geo/geodesy';
import type { Position } from '../geo/position';
import {
  clampScale,
  getUncoveredCenter,
  NO_INSETS,
  panCamera,
  type Camera,
  type Insets,
  type Size,
} from './camera';
import { getSceneAnchor, type ChartScene } from './scene';

const DEFAULT_RADIUS_M = 70;
const MAX_PADDING = 18;
const PADDING_RATIO = 0.08;
/** A sheet or a keyboard can cover nearly all of the chart. */
const MIN_FIT_LENGTH = 40;
/** The bounds grow in steps of this share of the radius, so GPS noise does not move the camera. */
const GROWTH_STEP_RATIO = 0.25;
const FALLBACK_CENTER: Position = { lat: 0, lon: 0 };

interface FitOptions {
  insets?: Insets;
  /** Further positions to keep in view. */
  positions?: readonly Position[];
}

/** Distances from `origin` to the four sides of a box around the circle and `positions`. */
function getExtents(origin: Position, radiusM: number, positions: readonly Position[]) {
  const stepM = radiusM * GROWTH_STEP_RATIO;
  const roundUp = (lengthM: number) => Math.ceil(lengthM / stepM) * stepM;
  const extents = { northM: radiusM, eastM: radiusM, southM: radiusM, westM: radiusM };
  for (const position of positions) {
    const { eastM, northM } = getOffset(origin, position);
    extents.northM = Math.max(extents.northM, roundUp(northM));
    extents.eastM = Math.max(extents.eastM, roundUp(eastM));
    extents.southM = Math.max(extents.southM, roundUp(-northM));
    extents.westM = Math.max(extents.westM, roundUp(-eastM));
  }
  return extents;
}

/** A crew phone may be miles away, so its marker does not count. */
function getKeyPositions({ boat, markers = [] }: ChartScene): Position[] {
  const positions = markers.filter(({ kind }) => kind !== 'phone').map(({ position }) => position);
  return boat ? [boat.position, ...positions] : positions;
}

/** The camera that shows the alarm limit and the boat in the part that `insets` leave uncovered. */
export function fitCamera(
  scene: ChartScene,
  size: Size,
  { insets = NO_INSETS, positions = [] }: FitOptions = {},
): Camera {
  const { setup, boat, track, marginM = 0 } = scene;
  const origin = getSceneAnchor(scene) ?? boat?.position ?? track.at(-1) ?? FALLBACK_CENTER;
  const radiusM = setup ? getSwingCircle(setup).limitM + marginM : DEFAULT_RADIUS_M;
  const allPositions = getKeyPositions(scene).concat(positions);
  const { northM, eastM, southM, westM } = getExtents(origin, radiusM, allPositions);

  const width = Math.max(MIN_FIT_LENGTH, size.width - insets.left - insets.right);
  const height = Math.max(MIN_FIT_LENGTH, size.height - insets.top - insets.bottom);
  const padding = Math.min(MAX_PADDING, Math.min(width, height) * PADDING_RATIO);
  const metresPerPoint = clampScale(
    Math.max((eastM + westM) / (width - 2 * padding), (northM + southM) / (height - 2 * padding)),
  );
  const center = applyOffset(origin, { eastM: (eastM - westM) / 2, northM: (northM - southM) / 2 });
  const { x, y } = getUncoveredCenter(size, insets);
  return panCamera({ center, metresPerPoint }, { x: x - size.width / 2, y: y - size.height / 2 });
}
