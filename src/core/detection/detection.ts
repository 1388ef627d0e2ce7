import { z } from 'zod';

import type { AnchorSetup } from '../anchor/anchorSetup';
import { getSwingCircle } from '../anchor/swingCircle';
import { getDistanceM } from '../geo/geodesy';
import { addSurveyMinute, anchorSurveySchema, createAnchorSurvey } from './anchorSurvey';
import { createGpsNoise, gpsNoiseSchema, updateGpsNoise } from './gpsNoise';
import type { TimedPosition } from './minuteMeans';
import { getMeasuredAllowance, getSteadyAllowance } from './noiseAllowance';
import { steadyFilterSchema, updateSteadyFilter } from './steadyFilter';
import {
  addSwingFix,
  addSwingMinute,
  createSwingHistory,
  getProjectedDistancesM,
  swingHistorySchema,
} from './swingHistory';
import { exceedsAnyLimit, timescaleDistancesSchema } from './timescales';
import { getWarningLimitsM } from './warningLimits';

export const detectionSchema = z.object({
  noise: gpsNoiseSchema,
  /** Runs whether or not Steady GPS is on, so that it is ready when the user switches it on. */
  steadyFilter: steadyFilterSchema.nullable(),
  swing: swingHistorySchema.nullable(),
  /** Null while the boat is settling. */
  warningLimitsM: timescaleDistancesSchema.nullable(),
  /** Time of the latest fix at which the boat was beyond `warningLimitsM`. */
  driftDetectedAt: z.number().nullable(),
  survey: anchorSurveySchema,
});

/** What the watch has learnt from the accepted fixes. Bounded in size. */
type Detection = z.infer<typeof detectionSchema>;

const UNLEARNT_SWING = { swing: null, warningLimitsM: null, driftDetectedAt: null };

export function createDetection(): Detection {
  return {
    noise: createGpsNoise(),
    steadyFilter: null,
    ...UNLEARNT_SWING,
    survey: createAnchorSurvey(),
  };
}

export function updateDetection(
  previous: Detection,
  fix: TimedPosition & { distanceM: number },
  setup: AnchorSetup,
  isSteadyGpsOn: boolean,
): Detection {
  const noise = updateGpsNoise(previous.noise, fix, setup.anchor);
  const steadyFilter = updateSteadyFilter(previous.steadyFilter, fix, setup, noise);
  let swing = addSwingFix(previous.swing ?? createSwingHistory(fix), fix);
  let { warningLimitsM, driftDetectedAt, survey } = previous;

  const [minuteMean] = noise.minuteMeans.completed;
  const isNewMinute = minuteMean && minuteMean !== previous.noise.minuteMeans.completed[0];
  if (isNewMinute) {
    swing = addSwingMinute(swing, minuteMean, setup.anchor);
    survey = addSurveyMinute(survey, minuteMean, setup);
  }
  const allowance = isSteadyGpsOn ? getSteadyAllowance(noise) : getMeasuredAllowance(noise);
  if (isNewMinute || swing.steppedAt === fix.t) {
    warningLimitsM = getWarningLimitsM(swing, setup, allowance.marginM);
  }
  const distancesM = getProjectedDistancesM(swing, allowance.level);
  if (warningLimitsM && exceedsAnyLimit(distancesM, warningLimitsM)) driftDetectedAt = fix.t;
  return { noise, steadyFilter, swing, warningLimitsM, driftDetectedAt, survey };
}

/** Discards whatever the change from `previousSetup` to `setup` invalidates. */
export function adjustDetection(
  detection: Detection,
  latestFix: TimedPosition,
  previousSetup: AnchorSetup,
  setup: AnchorSetup,
): Detection {
  const hasPinMoved = getDistanceM(previousSetup.anchor, setup.anchor) > 0;
  if (hasPinMoved || setup.rodeM !== previousSetup.rodeM) {
    const { noise } = detection;
    return {
      ...createDetection(),
      noise,
      steadyFilter: updateSteadyFilter(null, latestFix, setup, noise),
    };
  }
  // With a manual radius, widening the circle is how the user records more rode.
  const isWider = getSwingCircle(setup).radiusM > getSwingCircle(previousSetup).radiusM;
  return isWider ? { ...detection, ...UNLEARNT_SWING } : detection;
}
