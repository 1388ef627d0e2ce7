import type { TrackFix } from '../track/trackFix';
import type { SessionSummary } from './sessionSummary';
import { getAnchorDistanceM, getSetupAt, type SessionTimeline } from './sessionTimeline';

/** Approximates a lost summary from the session's log and track. */
export function recoverSummary(
  startedAt: number,
  timeline: SessionTimeline,
  overview: TrackFix[],
): SessionSummary {
  const { alarms, gaps } = timeline;
  const distancesM = [
    ...overview.filter((fix) => fix.isAccepted).map((fix) => getAnchorDistanceM(timeline, fix)),
    ...alarms.map((alarm) => alarm.distanceM ?? 0),
  ];
  const latestTimes = [overview.at(-1)?.t, alarms.at(-1)?.firedAt, gaps.at(-1)?.endedAt];
  return {
    startedAt,
    recordedUntil: Math.max(startedAt, ...latestTimes.map((timeMs) => timeMs ?? startedAt)),
    hasEnded: true,
    setup: getSetupAt(timeline, Infinity),
    maxDistanceM: Math.max(0, ...distancesM),
    alarmCount: alarms.length,
    openGap: null,
  };
}
