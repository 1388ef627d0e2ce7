import type { AnchorSetup } from '../anchor/anchorSetup';
import { getReachM, getSwingCircle } from '../anchor/swingCircle';

/**
 * The furthest that the stern can lie from a holding anchor. A rode with no reach says nothing
 * about that, which leaves the circle's radius.
 */
export function getTautRadiusM(setup: AnchorSetup): number {
  const reachM = getReachM(setup);
  return reachM > 0 ? reachM + setup.boatLengthM : getSwingCircle(setup).radiusM;
}
