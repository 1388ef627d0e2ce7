import { SNOOZE_DURATION_MS } from '../alarms/alarm';
import type { Alert } from '../alarms/alert';
import type { AlarmAction } from '../watch/watchEvent';

/** Long enough to lock the phone and put it down. */
export const TEST_ALARM_DELAY_MS = 10_000;

export interface TestAlarm {
  id: string;
  /** Wall time of the first ring. */
  firedAt: number;
  /** Monotonic time from which the alarm sounds. Silence postpones it. */
  soundsAt: number;
  silenceCount: number;
}

/** Returns null until the first ring. */
export function createTestAlert(alarm: TestAlarm, monotonicMs: number): Alert | null {
  const remainingMs = alarm.soundsAt - monotonicMs;
  const isSounding = remainingMs <= 0;
  if (!isSounding && alarm.silenceCount === 0) return null;
  return {
    id: alarm.id,
    kind: 'test',
    phase: isSounding ? 'sounding' : 'silenced',
    ringCount: alarm.silenceCount + (isSounding ? 1 : 0),
    firedAt: alarm.firedAt,
    isCauseActive: true,
    snoozeRemainingMs: isSounding ? null : remainingMs,
    title: 'Test alarm',
    body: 'This is how a dragging anchor will sound. Would it wake you?',
  };
}

/** Returns null when `action` acknowledges the alarm. */
export function applyTestAlarmAction(
  alarm: TestAlarm,
  { type, alarmIds }: AlarmAction,
  monotonicMs: number,
): TestAlarm | null {
  const alert = createTestAlert(alarm, monotonicMs);
  const isTargeted = alarmIds?.includes(alarm.id) ?? true;
  if (!alert || !isTargeted) return alarm;
  if (type === 'acknowledge') return null;
  if (alert.phase !== 'sounding') return alarm;
  return {
    ...alarm,
    soundsAt: monotonicMs + SNOOZE_DURATION_MS,
    silenceCount: alarm.silenceCount + 1,
  };
}
