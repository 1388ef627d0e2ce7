import { Random } from '../simulation/random';

// SVG paths of a made-up cove, in metres from the simulation origin with x east and y south.

type Vertex = [x: number, y: number];

const SMOOTHING_PASS_COUNT = 2;
const ROUGHENING_PASS_COUNT = 3;
const MAX_ROUGHNESS_M = 40;

/** From west to east. The cove opens to the south-west and has its rocks to leeward. */
// prettier-ignore
const SHORE_VERTICES: Vertex[] = [
  [-6000, -900], [-2400, -700], [-1100, -260], [-600, -200], [-340, -60], [-210, -30], [-150, 18],
  [-104, 6], [-84, -30], [-62, -58], [-28, -72], [10, -74], [44, -66], [72, -58], [96, -34],
  [98, 4], [84, 40], [58, 62], [34, 74], [22, 92], [44, 122], [104, 160], [170, 270], [330, 380],
  [520, 900], [1300, 2200], [1800, 6000],
];

// prettier-ignore
const ROCKS: [x: number, y: number, radiusM: number][] = [
  [54, -38, 3.4], [62, -43, 2.3], [61, -31, 1.7], [47, -46, 1.5], [70, -36, 2.6],
  [6, 72, 3], [-3, 78, 1.8], [13, 64, 1.5], [-10, 69, 1.2], [-70, -16, 2.4], [-78, 2, 1.8],
  [-128, 34, 5], [-70, 150, 14], [-48, 168, 4],
];

const random = new Random(7);

/** Displaces the midpoint of every edge at random. */
function roughenLine(vertices: Vertex[]): Vertex[] {
  return vertices.flatMap(([x, y], index): Vertex[] => {
    const next = vertices[index + 1];
    if (!next) return [[x, y]];
    const rangeM = Math.min(MAX_ROUGHNESS_M, Math.hypot(next[0] - x, next[1] - y) * 0.16);
    const getShiftM = () => random.nextInRange(-rangeM, rangeM);
    return [
      [x, y],
      [(x + next[0]) / 2 + getShiftM(), (y + next[1]) / 2 + getShiftM()],
    ];
  });
}

/** Chaikin's corner cutting. */
function smoothLine(vertices: Vertex[]): Vertex[] {
  return vertices.flatMap(([x, y], index): Vertex[] => {
    const [nextX, nextY] = vertices[index + 1] ?? [x, y];
    return [0.25, 0.75].map((share) => [x + (nextX - x) * share, y + (nextY - y) * share]);
  });
}

function formatLine(vertices: Vertex[]): string {
  return `M${vertices.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function createShorePath(rougheningPassCount: number): string {
  let vertices = SHORE_VERTICES;
  for (let pass = 0; pass < rougheningPassCount; pass++) vertices = roughenLine(vertices);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) vertices = smoothLine(vertices);
  return formatLine(vertices);
}

function createBlobPath(x: number, y: number, radiusM: number): string {
  const vertices = Array.from({ length: 9 }, (_, index): Vertex => {
    const angleRad = (index / 9) * 2 * Math.PI;
    const distanceM = radiusM * random.nextInRange(0.7, 1.25);
    return [x + distanceM * Math.cos(angleRad), y + distanceM * Math.sin(angleRad)];
  });
  return `${formatLine(smoothLine(vertices))}Z`;
}

/** Clusters of blobs, which read as trees on land and as weed under water. */
function createVegetationPath(): string {
  return Array.from({ length: 110 }, () => {
    const x = random.nextGaussian() * 100;
    const y = random.nextGaussian() * 110;
    return Array.from({ length: 7 }, () =>
      createBlobPath(
        x + random.nextGaussian() * 5,
        y + random.nextGaussian() * 4,
        random.nextInRange(1.5, 4),
      ),
    ).join('');
  }).join('');
}

export const SHORE_PATH = createShorePath(ROUGHENING_PASS_COUNT);
/** The shore without its detail. Contours are drawn as wide strokes of it. */
export const CONTOUR_PATH = createShorePath(1);
export const LAND_PATH = `${SHORE_PATH}L9000 6000V-9000H-6000Z`;
export const ROCKS_PATH = ROCKS.map((rock) => createBlobPath(...rock)).join('');
export const VEGETATION_PATH = createVegetationPath();

// prettier-ignore
export const SOUNDINGS: [x: number, y: number, depth: string][] = [
  [-44, -44, '2.4'], [22, -54, '1.8'], [-56, 22, '5.9'], [-34, 56, '7.2'], [38, 44, '3.1'],
  [62, 8, '3.6'], [-92, 70, '9.4'], [-28, 104, '8.1'], [-150, 110, '12'], [10, 170, '9.8'],
];
