import { TRACK_INTERVAL_MS } from './thinning';
import type { TrackFix } from './trackFix';

/** Twelve hours of fixes, so one night is never downsampled. */
export const MAX_OVERVIEW_FIX_COUNT = 4320;
const FIXES_PER_BUCKET = 3;
const ENDPOINT_COUNT = 2;

function groupByTime<AnyFix extends TrackFix>(fixes: AnyFix[], bucketMs: number): AnyFix[][] {
  const buckets: AnyFix[][] = [];
  let previousIndex: number | undefined;
  for (const fix of fixes) {
    const bucketIndex = Math.floor(fix.t / bucketMs);
    if (bucketIndex === previousIndex) buckets.at(-1)?.push(fix);
    else buckets.push([fix]);
    previousIndex = bucketIndex;
  }
  return buckets;
}

/** The nearest and the furthest accepted fix, and the least accurate fix for the heatmap. */
function selectExtremes<AnyFix extends TrackFix>(
  bucket: AnyFix[],
  getDistanceM: (fix: AnyFix) => number,
) {
  const acceptedFixes = bucket.filter((fix) => fix.isAccepted);
  const distancesM = acceptedFixes.map(getDistanceM);
  return [
    acceptedFixes[distancesM.indexOf(Math.min(...distancesM))],
    acceptedFixes[distancesM.indexOf(Math.max(...distancesM))],
    bucket.reduce((worst, fix) => (fix.accuracyM > worst.accuracyM ? fix : worst)),
  ];
}

/**
 * Reduces `fixes` to at most `maxFixCount`, keeping both ends and the extremes of each time bucket.
 * Bucket lengths double, so buckets nest and downsampling a result again loses no peak.
 */
export function downsampleTrack<AnyFix extends TrackFix>(
  fixes: AnyFix[],
  getDistanceM: (fix: AnyFix) => number,
  maxFixCount = MAX_OVERVIEW_FIX_COUNT,
): AnyFix[] {
  if (fixes.length <= maxFixCount) return fixes;
  let bucketMs = 4 * TRACK_INTERVAL_MS;
  let buckets = groupByTime(fixes, bucketMs);
  while (buckets.length * FIXES_PER_BUCKET + ENDPOINT_COUNT > maxFixCount) {
    bucketMs *= 2;
    buckets = groupByTime(fixes, bucketMs);
  }
  const extremes = buckets.flatMap((bucket) => selectExtremes(bucket, getDistanceM));
  const selectedFixes = new Set([fixes[0], ...extremes, fixes.at(-1)]);
  return fixes.filter((fix) => selectedFixes.has(fix));
}
