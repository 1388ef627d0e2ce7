import { getEffectiveLimitM } from '../anchor/swingCircle';
import { formatDistance, formatRadius, type UnitSystem } from '../units/length';
import type { WatchSnapshot } from '../watch/watchSnapshot';
import { isActiveGpsAlarm, isAwaitingAcknowledgement, type Alarm, type AlarmKind } from './alarm';
import type { Alert } from './alert';

const ALARM_TITLES: Record<AlarmKind, string> = {
  drag: 'Anchor dragging',
  drag_warning: 'The anchor may be dragging',
  stale: 'GPS is stale',
  gps_lost: 'GPS lost',
  battery_low: 'Battery low',
  battery_critical: 'Battery critical',
};

export function getAlarmTitle({ kind, boundary }: Pick<Alarm, 'kind' | 'boundary'>): string {
  if (boundary === 'sector') return 'Outside the safe sector';
  if (boundary === 'keep_out') return 'In a keep-out area';
  return ALARM_TITLES[kind];
}

function describeDistance({ boundary }: Alarm, snapshot: WatchSnapshot, units: UnitSystem): string {
  const { fix, alarms } = snapshot;
  if (!fix) return 'Check the boat’s position.';
  const prefix = alarms.some(isActiveGpsAlarm) ? 'Last seen ' : '';
  const distance = `${prefix}${formatDistance(fix.distanceM, units)} from the anchor.`;
  // A sector or keep-out area can be breached well within the circle's limit.
  if (boundary === 'sector' || boundary === 'keep_out') return distance;
  return `${distance} The limit is ${formatRadius(getEffectiveLimitM(snapshot), units)}.`;
}

function describeBatteryLevel({ batteryPct }: WatchSnapshot): string {
  if (batteryPct === null) return 'Plug in the phone that keeps watch.';
  return `${batteryPct}% left on the phone that keeps watch. Plug it in.`;
}

function getAlarmBody(alarm: Alarm, snapshot: WatchSnapshot, units: UnitSystem): string {
  switch (alarm.kind) {
    case 'drag':
      return alarm.isCauseActive
        ? describeDistance(alarm, snapshot, units)
        : 'The boat crossed the limit and is back inside.';
    case 'drag_warning':
      return describeDistance(alarm, snapshot, units);
    case 'stale':
      return alarm.isCauseActive
        ? 'No accurate position. A drag would go unnoticed.'
        : 'GPS is back. The watch was without it for a while.';
    case 'gps_lost':
      return alarm.isCauseActive
        ? 'No position at all. Check that location is on and the phone can see the sky.'
        : 'GPS is back. The watch was without it for a while.';
    case 'battery_low':
    case 'battery_critical':
      return alarm.isCauseActive
        ? describeBatteryLevel(snapshot)
        : 'The phone that keeps watch is charging again.';
  }
}

/** One alert for each alarm in `snapshot` that awaits acknowledgement. */
export function createAlarmAlerts(snapshot: WatchSnapshot, units: UnitSystem): Alert[] {
  return snapshot.alarms.filter(isAwaitingAcknowledgement).map((alarm) => ({
    id: alarm.id,
    kind: alarm.kind,
    phase: alarm.phase,
    ringCount: alarm.ringCount,
    firedAt: alarm.firedAt,
    isCauseActive: alarm.isCauseActive,
    snoozeRemainingMs: alarm.resumeAt === null ? null : alarm.resumeAt - snapshot.nowMs,
    title: getAlarmTitle(alarm),
    body: getAlarmBody(alarm, snapshot, units),
  }));
}

/** Silence and Acknowledge act on the sounding alerts, or on all of `alerts` when none sounds. */
export function getActionTargetIds(alerts: Alert[]): string[] {
  const soundingAlerts = alerts.filter((alert) => alert.phase === 'sounding');
  return (soundingAlerts.length > 0 ? soundingAlerts : alerts).map((alert) => alert.id);
}

/** Time until the first snooze ends, or null when no alert is silenced. */
export function getSnoozeRemainingMs(alerts: Alert[]): number | null {
  const remainingTimesMs = alerts.flatMap((alert) => alert.snoozeRemainingMs ?? []);
  return remainingTimesMs.length > 0 ? Math.max(0, Math.min(...remainingTimesMs)) : null;
}
