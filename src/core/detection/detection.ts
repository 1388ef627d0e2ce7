import { z } from 'zod';

import type { AnchorSetup } from '../anchor/anchorSetup';
import { addSurveyMinute, anchorSurveySchema, createAnchorSurvey } from './anchorSurvey';
import { createGpsNoise, gpsNoiseSchema, updateGpsNoise } from './gpsNoise';
import type { TimedPosition } from './minuteMeans';
import { steadyFilterSchema, updateSteadyFilter } from './steadyFilter';
import {
  addSwingFix,
  addSwingMinute,
  createSwingHistory,
  swingHistorySchema,
} from './swingHistory';
import { getWarningLimits, isBeyondLimits, warningLimitsSchema } from './warningLimits';

export const detectionSchema = z.object({
  noise: gpsNoiseSchema,
  /** Runs whether or not Steady GPS is on, so that it is ready when the user switches it on. */
  steadyFilter: steadyFilterSchema.nullable(),
  swing: swingHistorySchema.nullable(),
  /** Null while the boat is settling. */
  warningLimits: warningLimitsSchema.nullable(),
  /** Time of the latest fix at which the boat was beyond `warningLimits`. */
  driftDetectedAt: z.number().nullable(),
  survey: anchorSurveySchema,
});

/** What the watch has learnt from the accepted fixes. Bounded in size. */
export type Detection = z.infer<typeof detectionSchema>;

export function createDetection(): Detection {
  return {
    noise: createGpsNoise(),
    steadyFilter: null,
    swing: null,
    warningLimits: null,
    driftDetectedAt: null,
    survey: createAnchorSurvey(),
  };
}

/** Discards what depends on the pin and the rode, and keeps what is known about the GPS. */
export function resetSwing({ noise, steadyFilter }: Detection): Detection {
  return { ...createDetection(), noise, steadyFilter };
}

export function updateDetection(
  previous: Detection,
  fix: TimedPosition & { distanceM: number },
  setup: AnchorSetup,
): Detection {
  const noise = updateGpsNoise(previous.noise, fix, setup.anchor);
  const steadyFilter = updateSteadyFilter(previous.steadyFilter, fix, setup, noise);
  let swing = addSwingFix(previous.swing ?? createSwingHistory(fix), fix);
  let { warningLimits, driftDetectedAt, survey } = previous;

  const [minuteMean] = noise.minuteMeans.completed;
  const isNewMinute = minuteMean && minuteMean !== previous.noise.minuteMeans.completed[0];
  if (isNewMinute) {
    swing = addSwingMinute(swing, minuteMean, setup.anchor);
    survey = addSurveyMinute(survey, minuteMean, setup);
  }
  if (isNewMinute || swing.steppedAt === fix.t)
    warningLimits = getWarningLimits(swing, setup, noise);
  if (warningLimits && isBeyondLimits(swing, warningLimits)) driftDetectedAt = fix.t;
  return { noise, steadyFilter, swing, warningLimits, driftDetectedAt, survey };
}
