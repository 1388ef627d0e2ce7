import { getActionTargetIds } from '../alarms/alarmAlerts';
import { advanceClock, type ClockReading } from '../watch/watchClock';
import type { AlarmAction } from '../watch/watchEvent';
import type { LiveView } from '../wire/live';
import { getAlertRing, getCrewAlerts, listOpenAlerts, type CrewSettings } from './crewAlerts';
import type { CrewNotice } from './crewNotice';
import {
  getFollowedView,
  getRunningView,
  getTimeSinceViewMs,
  hasOpenSession,
  isSameRing,
} from './crewSelectors';
import { createCrewState, type CrewState, type RingResponse } from './crewState';
import type { Membership } from './identity';
import { createResponse, updateResponses } from './ringResponses';

const GRACE_PERIOD_MS = 10_000;

export interface ViewEvent {
  type: 'view';
  view: LiveView;
  /** Time since the poll was sent. Null for a pushed view. */
  roundTripMs: number | null;
}

export type CrewEvent =
  | { type: 'tick' | 'lapse' | 'go_off_watch' | 'go_on_watch' | 'dismiss_notice' }
  /** The membership has ended. `notice` is null if the user ended it. */
  | { type: 'departure'; notice: CrewNotice | null }
  | ViewEvent
  | AlarmAction;

interface CrewContext {
  reading: ClockReading;
  membership: Membership | null;
  settings: CrewSettings;
  isForeground: boolean;
  /** The session of this phone's own watch, if one runs. */
  localSessionId: string | null;
}

/** Poll and push can overtake each other. A poll sent after the held view arrived is never older. */
function isOutdated(state: CrewState, { view, roundTripMs }: ViewEvent): boolean {
  if (!state.view) return false;
  if (roundTripMs === null) return view.revision < state.view.revision;
  return roundTripMs >= getTimeSinceViewMs(state) && view.revision <= state.view.revision;
}

function getNoticeAfterView(state: CrewState, view: LiveView): CrewNotice | null {
  if (getRunningView(view) || state.isLapsed) return null;
  if (!getFollowedView(state)) return state.notice;
  return { reason: hasOpenSession(view) ? 'primary_left' : 'watch_ended', boatName: view.boatName };
}

function applyView(state: CrewState, event: ViewEvent): CrewState {
  const { view } = event;
  if (view.boatId !== state.boatId || isOutdated(state, event)) return state;
  const notice = getNoticeAfterView(state, view);
  const viewReceivedAt = state.clock.nowMs;
  const next = { ...state, view, viewReceivedAt, notice, isLapsed: false, graceUntil: 0 };
  return { ...next, responses: updateResponses(state, next) };
}

function applyLapse(state: CrewState, { membership }: CrewContext): CrewState {
  if (state.isLapsed || !membership) return state;
  const notice: CrewNotice = { reason: 'premium_lapsed', boatName: membership.boat.name };
  const isSecondary = membership.role === 'secondary';
  return { ...state, view: null, isLapsed: true, notice: isSecondary ? notice : null };
}

function applyAction(state: CrewState, action: AlarmAction, settings: CrewSettings): CrewState {
  const alerts = getCrewAlerts(state, settings)
    .filter(({ id }) => action.alarmIds?.includes(id) ?? true)
    .filter(({ phase }) => action.type === 'acknowledge' || phase === 'sounding');
  const targetIds = getActionTargetIds(alerts);
  if (targetIds.length === 0) return state;

  const responses: RingResponse[] = [
    ...state.responses.filter(({ alarmId }) => !targetIds.includes(alarmId)),
    ...alerts
      .filter(({ id }) => targetIds.includes(id))
      .map((alert) => createResponse(state, alert, action.type)),
  ];
  return { ...state, responses };
}

function applyEvent(state: CrewState, event: CrewEvent, context: CrewContext): CrewState {
  switch (event.type) {
    case 'tick':
      return state;
    case 'view':
      return applyView(state, event);
    case 'lapse':
      return applyLapse(state, context);
    case 'departure':
      return { ...state, notice: event.notice };
    case 'dismiss_notice':
      return { ...state, notice: null };
    case 'go_off_watch':
    case 'go_on_watch':
      return { ...state, isOffWatch: event.type === 'go_off_watch' };
    case 'silence':
    case 'acknowledge':
      return applyAction(state, event, context.settings);
  }
}

/** Background location can start only on screen, or take over from that of a local watch. */
function evaluateWatch(state: CrewState, context: CrewContext): CrewState {
  const { membership, isForeground, localSessionId } = context;
  const hasLocalWatch = localSessionId !== null;
  const isOwnWatch =
    membership?.role === 'primary' || (hasLocalWatch && state.view?.sessionId === localSessionId);
  const isActive = membership !== null && (isForeground || hasLocalWatch);
  const isNeeded = !state.isOffWatch && getFollowedView({ ...state, isOwnWatch }) !== null;
  const isOnWatch = isNeeded && (state.isOnWatch || isActive);
  const isListening = isActive || isOnWatch;
  const graceUntil =
    isListening && !state.isListening ? state.clock.nowMs + GRACE_PERIOD_MS : state.graceUntil;
  return { ...state, isOwnWatch, isOnWatch, isListening, graceUntil };
}

/** Bounds the state, and lets the next loss of the link sound again. */
function pruneResponses(state: CrewState, settings: CrewSettings): CrewState {
  if (state.responses.length === 0 || !state.view) return state;
  const openRings = listOpenAlerts(state, settings).map(getAlertRing);
  const responses = state.responses.filter((response) =>
    openRings.some((ring) => isSameRing(ring, response)),
  );
  return responses.length === state.responses.length ? state : { ...state, responses };
}

function belongsToMembership(state: CrewState, membership: Membership | null): boolean {
  if (!membership) return state.boatId === null;
  return state.boatId === membership.boat.id && state.deviceId === membership.deviceId;
}

/** How a member's phone follows its boat: returns the state that follows `event`. */
export function reduceCrew(state: CrewState, event: CrewEvent, context: CrewContext): CrewState {
  const { reading, membership, settings } = context;
  const clock = advanceClock(state.clock, reading);
  const current = belongsToMembership(state, membership)
    ? { ...state, clock }
    : createCrewState(clock, membership);
  return pruneResponses(evaluateWatch(applyEvent(current, event, context), context), settings);
}
