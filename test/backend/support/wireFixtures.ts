import type { Alarm } from '@core/alarms/alarm';
import { createAlarmEvent, type AlarmReport } from '@core/wire/alarmEvent';
import type { LiveStatus } from '@core/wire/live';
import type { AnchorSession } from '@core/wire/session';

export const SESSION_ID = '6f1d2c3b-4a59-4e68-9d7c-0b1a2c3d4e5f';
export const OTHER_SESSION_ID = '7a2e3d4c-5b6a-4f79-8e8d-1c2b3d4e5f6a';

export const DRAG_ALARM: Alarm = {
  id: '6f1d2c3b-4a59-4e68-9d7c-0b1a2c000001',
  kind: 'drag',
  phase: 'sounding',
  isCauseActive: true,
  ringCount: 1,
  firedAt: 1_800_000_000_000,
  ackAt: null,
  resumeAt: null,
  distanceM: 31,
  boundary: 'circle',
};

/** A status with the required fields only. */
export function createStatus(overrides: Partial<LiveStatus> = {}): LiveStatus {
  return {
    sessionId: SESSION_ID,
    state: 'armed',
    lat: 50.123456,
    lon: -4.654321,
    accuracyM: 5,
    distanceM: 12,
    anchorLat: 50.12335,
    anchorLon: -4.65432,
    radiusM: 20,
    bufferM: 5,
    batteryPct: 80,
    ...overrides,
  };
}

export function createAlarmReport(sequence: number, alarm = DRAG_ALARM): AlarmReport {
  return {
    ...createAlarmEvent(SESSION_ID, alarm),
    live: createStatus({ sequence, state: 'alarm', distanceM: 31, alarms: [alarm] }),
  };
}

export function createSession(overrides: Partial<AnchorSession> = {}): AnchorSession {
  return {
    lat: 50.12335,
    lon: -4.65432,
    depthM: 5,
    bowHeightM: 1,
    scope: 5,
    rodeM: 25,
    radiusM: 20,
    radiusManual: true,
    bufferM: 5,
    state: 'armed',
    startedAt: '2027-01-15T08:00:00.000Z',
    maxDistanceM: 14,
    alarmCount: 0,
    ...overrides,
  };
}
