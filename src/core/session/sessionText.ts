import { formatClockTime } from '../units/time';
import { getSessionDurationMs, type SessionSummary } from './sessionSummary';

const DAY_MS = 24 * 60 * 60_000;

function formatDayAndMonth(epochMs: number): string {
  return new Date(epochMs).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
}

/** Formats a date in the device's locale, for example `Fri, 15 Jan 2027`. */
export function formatSessionDate(epochMs: number): string {
  return new Date(epochMs).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

/** The time of day, with the date when the session is long enough for a time to repeat. */
export function formatSessionTime(summary: SessionSummary, epochMs: number): string {
  const time = formatClockTime(epochMs);
  return getSessionDurationMs(summary) < DAY_MS ? time : `${formatDayAndMonth(epochMs)}, ${time}`;
}

export function formatAlarmCount(alarmCount: number): string {
  if (alarmCount === 0) return 'No alarms';
  return alarmCount === 1 ? '1 alarm' : `${alarmCount} alarms`;
}
