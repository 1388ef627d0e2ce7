import type { AnchorSetup } from '../anchor/anchorSetup';
import { findBreach } from '../anchor/boundaries';
import type { ChartMarker, ChartScene } from '../chart/scene';
import { clamp } from '../math/clamp';
import { TRACK_INTERVAL_MS } from '../track/thinning';
import type { TrackFix } from '../track/trackFix';
import type { Gap } from '../watch/watchState';
import type { Session } from './session';
import { getSessionDurationMs, type SessionSummary } from './sessionSummary';
import { getAnchorDistanceM, getSetupAt } from './sessionTimeline';

const STEPS_PER_SESSION = 60;
const MAX_MARKER_COUNT = 50;

export interface ReplayFix extends TrackFix {
  distanceM: number;
}

/** The state of a session at one time. */
export interface ReplayFrame {
  timeMs: number;
  setup: AnchorSetup;
  /** The newest accepted fix at `timeMs`, or the first one before there is any. */
  fix: ReplayFix | null;
  gap: Gap | null;
  isOutside: boolean;
}

/** The accepted fixes of the overview and of the alarms, in ascending time. */
export function getReplayFixes({ overview, timeline }: Session): ReplayFix[] {
  const alarmFixes = timeline.alarms.flatMap(({ fix }) => fix ?? []);
  return [...overview.filter((fix) => fix.isAccepted), ...alarmFixes]
    .sort((first, second) => first.t - second.t)
    .map((fix) => ({ ...fix, isAccepted: true, distanceM: getAnchorDistanceM(timeline, fix) }));
}

export function getReplayFrame(
  { timeline }: Session,
  fixes: ReplayFix[],
  timeMs: number,
): ReplayFrame {
  const setup = getSetupAt(timeline, timeMs);
  const fix = fixes.findLast(({ t }) => t <= timeMs) ?? fixes[0];
  return {
    timeMs,
    setup,
    // The anchor may have been moved since the fix.
    fix: fix ? { ...fix, distanceM: getAnchorDistanceM(timeline, { ...fix, t: timeMs }) } : null,
    gap: timeline.gaps.find((gap) => gap.startedAt < timeMs && timeMs <= gap.endedAt) ?? null,
    isOutside: fix !== undefined && findBreach(setup, fix) !== null,
  };
}

export function clampReplayTime(
  { startedAt, recordedUntil }: SessionSummary,
  timeMs: number,
): number {
  return clamp(timeMs, startedAt, recordedUntil);
}

export function getReplayStepMs(summary: SessionSummary): number {
  return Math.max(TRACK_INTERVAL_MS, getSessionDurationMs(summary) / STEPS_PER_SESSION);
}

function getDragMarkers({ timeline }: Session): ChartMarker[] {
  return timeline.alarms
    .flatMap(({ id, kind, fix }): ChartMarker[] =>
      kind === 'drag' && fix ? [{ id, kind: 'alarm', position: fix }] : [],
    )
    .slice(-MAX_MARKER_COUNT);
}

export function createReplayScene(session: Session, frame: ReplayFrame): ChartScene {
  const { setup, fix, gap, isOutside, timeMs } = frame;
  return {
    setup,
    boat: fix && {
      position: fix,
      accuracyM: fix.accuracyM,
      isStale: gap !== null,
      isInAlarm: isOutside,
    },
    track: session.overview,
    nowMs: timeMs,
    markers: getDragMarkers(session),
  };
}
