import type { SetupValues } from './anchorSetup';

const MIN_AUTO_BUFFER_M = 5;
const AUTO_BUFFER_RATIO = 0.1;

type RodeGeometry = Pick<SetupValues, 'depthM' | 'bowHeightM' | 'rodeM'>;

interface SwingCircle {
  radiusM: number;
  bufferM: number;
  /** The alarm boundary: `radiusM + bufferM`. */
  limitM: number;
}

export function getRodeM(depthM: number, scope: number): number {
  return depthM * scope;
}

/** Horizontal extent of a taut rode. Zero when the rode does not reach the bottom. */
export function getReachM({ depthM, bowHeightM, rodeM }: RodeGeometry): number {
  return Math.sqrt(Math.max(0, rodeM ** 2 - (depthM + bowHeightM) ** 2));
}

/** Scope measured from the bow roller, which is lower than the nominal rode-to-depth ratio. */
export function getRollerScope({ depthM, bowHeightM, rodeM }: RodeGeometry): number {
  return rodeM / (depthM + bowHeightM);
}

export function getSwingCircle(setup: SetupValues): SwingCircle {
  const radiusM = setup.manualRadiusM ?? getReachM(setup) + setup.boatLengthM;
  const bufferM = setup.manualBufferM ?? Math.max(MIN_AUTO_BUFFER_M, radiusM * AUTO_BUFFER_RATIO);
  return { radiusM, bufferM, limitM: radiusM + bufferM };
}

/** The distance at which a running watch rings: the circle's limit plus the margin of Steady GPS. */
export function getEffectiveLimitM(watch: {
  setup: SetupValues;
  steadyMarginM?: number | null;
}): number {
  return getSwingCircle(watch.setup).limitM + (watch.steadyMarginM ?? 0);
}
