import { SCOPE_PRESETS, type AnchorSetup } from '../anchor/anchorSetup';
import { getReachM, getRodeM } from '../anchor/swingCircle';
import type { Viewport } from './camera';

/** A smaller scope ring would put its label on the anchor symbol. */
const MIN_SCOPE_RING_RADIUS = 34;

/** The swing radius that each preset scope would give at this depth. */
export function getScopeRings(setup: AnchorSetup, { metresPerPoint }: Viewport) {
  return SCOPE_PRESETS.map((scope) => {
    const reachM = getReachM({ ...setup, rodeM: getRodeM(setup.depthM, scope) });
    return { scope, reachM, radius: (reachM + setup.boatLengthM) / metresPerPoint };
  }).filter(({ reachM, radius }) => reachM > 0 && radius >= MIN_SCOPE_RING_RADIUS);
}
