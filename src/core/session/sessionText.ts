import { DAY_MS, formatClockTime, formatDayAndMonth } from '../units/time';
import { getSessionDurationMs, type SessionSummary } from './sessionSummary';

/** The time of day, with the date when the session is long enough for a time to repeat. */
export function formatSessionTime(summary: SessionSummary, epochMs: number): string {
  const time = formatClockTime(epochMs);
  return getSessionDurationMs(summary) < DAY_MS ? time : `${formatDayAndMonth(epochMs)}, ${time}`;
}

export function formatAlarmCount(alarmCount: number): string {
  if (alarmCount === 0) return 'No alarms';
  return alarmCount === 1 ? '1 alarm' : `${alarmCount} alarms`;
}
