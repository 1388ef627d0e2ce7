import { z } from 'zod';

import type { AnchorSetup } from '../anchor/anchorSetup';
import { getSwingCircle } from '../anchor/swingCircle';
import { applyOffset, getDistanceM, getOffset } from '../geo/geodesy';
import { positionSchema, type Offset, type Position } from '../geo/position';
import {
  fitCircle,
  fitRadius,
  getSeparationM,
  type CircleFit,
  type WeightedPoint,
} from './circleFit';
import { roundToDecimetre } from './statistics';
import { getTautRadiusM } from './tautRadius';

const MIN_SURVEY_MINUTES = 45;
const FIT_INTERVAL_MINUTES = 5;

const MAX_CLUSTER_COUNT = 48;
const MIN_CLUSTER_SIZE_M = 3;
/** Relative to the taut radius, so that a swing of any size needs a similar number of clusters. */
const CLUSTER_SIZE_RATIO = 0.1;
/** Caps a cluster's weight, so that hours on one bearing do not outweigh the rest of the arc. */
const MAX_CLUSTER_MINUTES = 30;

/** An even arc of 140°. A shorter one leaves the centre uncertain along the rode. */
const MAX_BEARING_CONCENTRATION = 0.78;
/** How much better than a straight line the circle has to fit: to be used, and to be conclusive. */
const MIN_LINE_RESIDUAL_RATIO = 1.15;
const CONCLUSIVE_LINE_RESIDUAL_RATIO = 2.5;
/** How much better than a circle around the pin it has to fit. */
const MIN_PIN_RESIDUAL_RATIO = 1.5;
/** Neither a holding boat nor a pin marked on board lies further outside the swing than this. */
const MAX_OVERSHOOT_M = 10;
/** GPS wander alone can draw a smaller ring. */
const MIN_RADIUS_M = 7;
/** A smaller difference between two anchor positions is within the error of the fit. */
const SIGNIFICANT_DISTANCE_M = 6;

const PIN_OFFSET: Offset = { eastM: 0, northM: 0 };

/** East and north of the pin in metres, and the minutes spent there. A tuple keeps the JSON small. */
const clusterSchema = z.tuple([z.number(), z.number(), z.number()]);

export const anchorSurveySchema = z.object({
  minuteCount: z.number(),
  /** Where the boat has been, the latest first and then by weight. */
  clusters: z.array(clusterSchema),
  /** Centre of the first conclusive fit. A holding anchor stays there. */
  establishedCentre: positionSchema.nullable(),
  /** Where the anchor lies, if the swing shows that it is not at the pin. */
  estimate: positionSchema.nullable(),
});

type AnchorSurvey = z.infer<typeof anchorSurveySchema>;
type Cluster = z.infer<typeof clusterSchema>;

export function createAnchorSurvey(): AnchorSurvey {
  return { minuteCount: 0, clusters: [], establishedCentre: null, estimate: null };
}

function toPoint([eastM, northM, weight]: Cluster): WeightedPoint {
  return { eastM, northM, weight };
}

function mergeIntoCluster([eastM, northM, minutes]: Cluster, offset: Offset): Cluster {
  return [
    roundToDecimetre(eastM + (offset.eastM - eastM) / (minutes + 1)),
    roundToDecimetre(northM + (offset.northM - northM) / (minutes + 1)),
    Math.min(minutes + 1, MAX_CLUSTER_MINUTES),
  ];
}

function addToClusters(clusters: Cluster[], offset: Offset, clusterSizeM: number): Cluster[] {
  const distancesM = clusters.map((cluster) => getSeparationM(toPoint(cluster), offset));
  const nearestM = Math.min(...distancesM);
  const nearest = nearestM <= clusterSizeM ? clusters[distancesM.indexOf(nearestM)] : undefined;
  const others = clusters.filter((cluster) => cluster !== nearest).sort((a, b) => b[2] - a[2]);
  return [mergeIntoCluster(nearest ?? [0, 0, 0], offset), ...others].slice(0, MAX_CLUSTER_COUNT);
}

function isPlausibleSwing(points: WeightedPoint[], fit: CircleFit, setup: AnchorSetup): boolean {
  const { centre, radiusM } = fit;
  return (
    radiusM >= MIN_RADIUS_M &&
    radiusM <= Math.max(getTautRadiusM(setup), getSwingCircle(setup).radiusM) &&
    fit.bearingConcentration <= MAX_BEARING_CONCENTRATION &&
    fit.lineResidualM >= MIN_LINE_RESIDUAL_RATIO * fit.residualM &&
    [PIN_OFFSET, ...points].every(
      (point) => getSeparationM(centre, point) <= radiusM + MAX_OVERSHOOT_M,
    )
  );
}

function isPinMisplaced(points: WeightedPoint[], fit: CircleFit): boolean {
  return (
    getSeparationM(PIN_OFFSET, fit.centre) >= SIGNIFICANT_DISTANCE_M &&
    fitRadius(points, PIN_OFFSET).residualM >= MIN_PIN_RESIDUAL_RATIO * fit.residualM
  );
}

function estimateAnchor(survey: AnchorSurvey, setup: AnchorSetup): AnchorSurvey {
  const points = survey.clusters.map(toPoint);
  const fit = fitCircle(points);
  if (!fit || !isPlausibleSwing(points, fit, setup)) return { ...survey, estimate: null };

  const centre = applyOffset(setup.anchor, fit.centre);
  const isConclusive = fit.lineResidualM >= CONCLUSIVE_LINE_RESIDUAL_RATIO * fit.residualM;
  const establishedCentre = survey.establishedCentre ?? (isConclusive ? centre : null);
  const hasAnchorMoved =
    getDistanceM(establishedCentre ?? centre, centre) >= SIGNIFICANT_DISTANCE_M;
  const estimate = !hasAnchorMoved && isPinMisplaced(points, fit) ? centre : null;
  return { ...survey, establishedCentre, estimate };
}

export function addSurveyMinute(
  survey: AnchorSurvey,
  mean: Position,
  setup: AnchorSetup,
): AnchorSurvey {
  const clusterSizeM = Math.max(MIN_CLUSTER_SIZE_M, CLUSTER_SIZE_RATIO * getTautRadiusM(setup));
  const clusters = addToClusters(survey.clusters, getOffset(setup.anchor, mean), clusterSizeM);
  const next = { ...survey, minuteCount: survey.minuteCount + 1, clusters };
  const isFitDue =
    next.minuteCount >= MIN_SURVEY_MINUTES && next.minuteCount % FIT_INTERVAL_MINUTES === 0;
  return isFitDue ? estimateAnchor(next, setup) : next;
}
