import type { AnchorSetup } from '../anchor/anchorSetup';
import { getMean, getStandardDeviation } from './statistics';
import type { SwingHistory } from './swingHistory';
import { getTautRadiusM } from './tautRadius';
import { mapTimescales, type Timescale, type TimescaleDistances } from './timescales';

const SETTLING_MINUTES = 20;

/** Standard deviations of the baseline that count as the boat's ordinary movement. */
const SPREAD_RATIO = 1.3;
/** Share of the distance left to the taut radius that an ordinary gust takes up. */
const STRETCH_RATIO = 0.25;
/** On a new bearing, the pin's error and the lie of the chain change the distance. */
const TURN_MARGIN_M = 2;
const FULL_TURN_DEG = 60;

/** The rode is slack when the boat lies this far inside its reach. */
const SLACK_DISTANCE_M = 3.5;
/** The cockpit and the aft berths lie about this far forward of the stern. */
const STERN_CLEARANCE_M = 2.5;
/** Typical error of a well-marked pin. */
const PIN_ERROR_M = 1.5;

function isRodeSlack(setup: AnchorSetup, baselineM: number): boolean {
  const reachM = getTautRadiusM(setup) - setup.boatLengthM;
  return baselineM < reachM - SLACK_DISTANCE_M;
}

/** A baseline has to settle again on the phone's new position on board. */
function isStepUnsettled(
  { t, steppedAt }: SwingHistory,
  [minAge]: Timescale['baselineMinutes'],
): boolean {
  return steppedAt !== null && t - steppedAt < (minAge + SETTLING_MINUTES) * 60_000;
}

/** While the history is too short for the whole range, its older half serves instead. */
function getBaselineDistancesM(
  { minuteDistancesM }: SwingHistory,
  [minAge, maxAge]: Timescale['baselineMinutes'],
): number[] {
  return minuteDistancesM.slice(Math.min(minAge, Math.floor(minuteDistancesM.length / 2)), maxAge);
}

/** Distances from the anchor beyond which the boat may be dragging. Null while it is settling. */
export function getWarningLimitsM(
  history: SwingHistory,
  setup: AnchorSetup,
  noiseMarginM: number,
): TimescaleDistances | null {
  if (history.minuteDistancesM.length < SETTLING_MINUTES) return null;
  const tautRadiusM = getTautRadiusM(setup);
  const maxSwingM = tautRadiusM + PIN_ERROR_M;
  const turnM = TURN_MARGIN_M * Math.min(1, history.turnDeg / FULL_TURN_DEG);

  return mapTimescales(({ baselineMinutes, marginM, noiseMarginRatio }) => {
    const distancesM = getBaselineDistancesM(history, baselineMinutes);
    const baselineM = getMean(distancesM);
    const spreadM = SPREAD_RATIO * getStandardDeviation(distancesM);
    const stretchM = STRETCH_RATIO * Math.max(0, tautRadiusM - baselineM);
    const excursionM = noiseMarginRatio * noiseMarginM;
    const swingM = baselineM + spreadM + stretchM + turnM;
    // A baseline beyond the rode's reach means that the rode or the pin is not as entered.
    const boundedSwingM = baselineM < maxSwingM ? Math.min(swingM, maxSwingM) : swingM;
    // A slack rode or a carried phone explains any movement until the rode is taut.
    const canMoveAft = isRodeSlack(setup, baselineM) || isStepUnsettled(history, baselineMinutes);
    const minSwingM = canMoveAft ? tautRadiusM - STERN_CLEARANCE_M : 0;
    return Math.max(minSwingM, boundedSwingM + excursionM) + marginM;
  });
}
