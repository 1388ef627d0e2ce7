import type { AlertKind } from '../alarms/alarm';
import { createAlarmAlerts } from '../alarms/alarmAlerts';
import type { Alert, AlertText } from '../alarms/alert';
import type { Settings } from '../settings/settings';
import type { Ring } from '../wire/live';
import { ROLL_CALL_DURATION_MS } from '../wire/rollCall';
import {
  getCrewSnapshot,
  getLinkLossCause,
  getStatusAgeMs,
  getTimeSinceViewMs,
  isSameRing,
  type LinkLossCause,
} from './crewSelectors';
import type { CrewState } from './crewState';

const LINK_LOST_ALERT_AGE_MS = 90_000;
const LINK_LOST_ALERT_ID = 'link-lost';

const FIRST_RING = {
  phase: 'sounding',
  ringCount: 1,
  isCauseActive: true,
  snoozeRemainingMs: null,
} as const;

export const LINK_LOSS_TEXTS: Record<LinkLossCause, AlertText> = {
  boat_quiet: {
    title: 'Link lost',
    body: 'The boat has gone quiet. Check the phone that keeps watch.',
  },
  phone_offline: {
    title: 'Link lost',
    body: 'This phone is offline or can’t reach the server. It won’t hear the boat’s alarms.',
  },
};

type AlertSwitch = 'alertDragWarning' | 'alertGps' | 'alertBattery' | 'alertLinkLost';

/** Drag has no switch here: the skipper counts on every phone that is listed as on watch. */
const ALERT_SWITCHES: Partial<Record<AlertKind, AlertSwitch>> = {
  drag_warning: 'alertDragWarning',
  stale: 'alertGps',
  gps_lost: 'alertGps',
  battery_low: 'alertBattery',
  battery_critical: 'alertBattery',
  link_lost: 'alertLinkLost',
};

export type CrewSettings = Pick<Settings, 'units' | AlertSwitch>;

export function getAlertRing({ id, ringCount }: Pick<Alert, 'id' | 'ringCount'>): Ring {
  return { alarmId: id, ringCount };
}

function createLinkLostAlerts(state: CrewState): Alert[] {
  const cause = getLinkLossCause(state);
  const overdueMs = (getStatusAgeMs(state) ?? 0) - LINK_LOST_ALERT_AGE_MS;
  if (!cause || overdueMs < 0) return [];
  const firedAt = state.clock.nowMs - overdueMs;
  const text = LINK_LOSS_TEXTS[cause];
  return [{ ...FIRST_RING, ...text, id: LINK_LOST_ALERT_ID, kind: 'link_lost', firedAt }];
}

function createRollCallAlerts(state: CrewState): Alert[] {
  const rollCall = state.view?.rollCall;
  if (!rollCall || rollCall.startedByDeviceId === state.deviceId) return [];
  const ageMs = rollCall.ageMs + getTimeSinceViewMs(state);
  if (ageMs >= ROLL_CALL_DURATION_MS) return [];
  return [
    {
      ...FIRST_RING,
      id: rollCall.id,
      kind: 'test',
      firedAt: state.clock.nowMs - ageMs,
      title: 'Crew roll call',
      body: 'This is a test. Acknowledge it to show the skipper that this phone can wake you.',
    },
  ];
}

/** The alerts of the boat's status, before this phone's own responses are applied. */
export function listOpenAlerts(state: CrewState, settings: CrewSettings): Alert[] {
  const snapshot = getCrewSnapshot(state);
  return [
    ...(snapshot ? createAlarmAlerts(snapshot, settings.units) : []),
    ...createLinkLostAlerts(state),
    ...createRollCallAlerts(state),
  ].filter(({ kind }) => {
    const alertSwitch = ALERT_SWITCHES[kind];
    return !alertSwitch || settings[alertSwitch];
  });
}

function applyResponse({ responses, clock }: CrewState, alert: Alert): Alert[] {
  const response = responses.find((candidate) => isSameRing(candidate, getAlertRing(alert)));
  if (!response) return [alert];
  if (response.resumeAt === null) return [];
  const snoozeRemainingMs = response.resumeAt - clock.nowMs;
  const isSnoozed = alert.phase === 'sounding' && snoozeRemainingMs > 0;
  return [isSnoozed ? { ...alert, phase: 'silenced', snoozeRemainingMs } : alert];
}

/** The alerts that this phone presents. */
export function getCrewAlerts(state: CrewState, settings: CrewSettings): Alert[] {
  const isAwaitingView = state.clock.nowMs < state.graceUntil && getLinkLossCause(state) !== null;
  if (!state.isListening || state.isOffWatch || isAwaitingView) return [];
  return listOpenAlerts(state, settings).flatMap((alert) => applyResponse(state, alert));
}

/** This phone's acknowledgements that the server does not list yet. */
export function getUnreportedRings({ responses, view, deviceId }: CrewState): Ring[] {
  const reportedRings = view?.acknowledgements.filter((entry) => entry.deviceId === deviceId) ?? [];
  return responses
    .filter(({ alarmId, resumeAt }) => resumeAt === null && alarmId !== LINK_LOST_ALERT_ID)
    .filter((response) => !reportedRings.some((ring) => isSameRing(ring, response)))
    .map(({ alarmId, ringCount }) => ({ alarmId, ringCount }));
}
