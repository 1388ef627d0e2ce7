import { getAlarmTitle } from '../alarms/alarmAlerts';
import type { AnchorSetup } from '../anchor/anchorSetup';
import { getSwingCircle } from '../anchor/swingCircle';
import { getDistanceM } from '../geo/geodesy';
import { formatDistance, formatRadius, type UnitSystem } from '../units/length';
import { formatDuration } from '../units/time';
import type { Gap } from '../watch/watchState';
import type { Session } from './session';
import type { LoggedAlarm, SetupEvent } from './sessionEvents';

export interface LogEntry {
  kind: 'start' | 'adjustment' | 'alarm' | 'gap' | 'end';
  timeMs: number;
  title: string;
  details: string[];
}

const GAP_TITLES: Record<Gap['cause'], string> = {
  no_gps: 'No GPS',
  app_stopped: 'App not running',
};

export function getGapTitle({ cause }: Gap): string {
  return GAP_TITLES[cause];
}

export function describeLimit(setup: AnchorSetup, units: UnitSystem): string {
  return `Limit ${formatRadius(getSwingCircle(setup).limitM, units)}`;
}

function describeAcknowledgement({ firedAt, ackAt }: LoggedAlarm): string {
  if (ackAt === null) return 'Not acknowledged';
  // GPS lost inherits the acknowledgement of the stale alarm before it.
  if (ackAt < firedAt) return 'Already acknowledged';
  return `Acknowledged after ${formatDuration(ackAt - firedAt)}`;
}

function createAlarmEntry(alarm: LoggedAlarm, units: UnitSystem): LogEntry {
  const details = [describeAcknowledgement(alarm)];
  if (alarm.distanceM !== null) {
    details.unshift(`${formatDistance(alarm.distanceM, units)} from the anchor`);
  }
  return { kind: 'alarm', timeMs: alarm.firedAt, title: getAlarmTitle(alarm), details };
}

function createGapEntry(gap: Gap): LogEntry {
  const details = [`Not watched for ${formatDuration(gap.endedAt - gap.startedAt)}`];
  return { kind: 'gap', timeMs: gap.startedAt, title: getGapTitle(gap), details };
}

function serializeZones({ sector, keepOut }: AnchorSetup): string {
  return JSON.stringify([sector, keepOut]);
}

function createAdjustmentEntry(
  previousSetup: AnchorSetup,
  { setup, appliedAt }: SetupEvent,
  units: UnitSystem,
): LogEntry {
  const movedM = getDistanceM(previousSetup.anchor, setup.anchor);
  const details: string[] = [];
  if (movedM > 0) details.push(`Anchor moved ${formatDistance(movedM, units)}`);
  if (setup.rodeM !== previousSetup.rodeM) details.push(`Rode ${formatRadius(setup.rodeM, units)}`);
  if (serializeZones(setup) !== serializeZones(previousSetup)) details.push('Zones changed');
  details.push(describeLimit(setup, units));
  return { kind: 'adjustment', timeMs: appliedAt, title: 'Watch adjusted', details };
}

/** Everything that happened in `session`, oldest first, in the user's words. */
export function createSessionLog({ summary, timeline }: Session, units: UnitSystem): LogEntry[] {
  const { initialSetup, adjustments, alarms, gaps } = timeline;
  const startDetails = [describeLimit(initialSetup, units)];
  const entries: LogEntry[] = [
    { kind: 'start', timeMs: summary.startedAt, title: 'Watch started', details: startDetails },
    ...adjustments.map((adjustment, index) =>
      createAdjustmentEntry(adjustments[index - 1]?.setup ?? initialSetup, adjustment, units),
    ),
    ...alarms.map((alarm) => createAlarmEntry(alarm, units)),
    ...gaps.map(createGapEntry),
  ];
  if (summary.hasEnded) {
    entries.push({ kind: 'end', timeMs: summary.recordedUntil, title: 'Watch ended', details: [] });
  }
  return entries.sort((first, second) => first.timeMs - second.timeMs);
}
