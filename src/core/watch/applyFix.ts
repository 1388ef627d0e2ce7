import { updateDetection } from '../detection/detection';
import { getDistanceM } from '../geo/geodesy';
import { getStaleTimeoutMs } from '../settings/settings';
import { updateExcursion } from './excursion';
import { isValidFix, type RawFix } from './fix';
import { classifyTimestamp } from './fixTimeline';
import { recordGap } from './gaps';
import { judgeFix } from './judgeFix';
import type { WatchFix, WatchState } from './watchState';

const JUMP_DISTANCE_M = 1000;
const JUMP_SPEED_M_PER_S = 50;

function isImplausibleJump(from: WatchFix, to: WatchFix): boolean {
  const distanceM = getDistanceM(from, to);
  const durationS = (to.t - from.t) / 1000;
  return distanceM > JUMP_DISTANCE_M && distanceM > JUMP_SPEED_M_PER_S * durationS;
}

function acceptFix(state: WatchState, fix: WatchFix): WatchState {
  const { setup, settings } = state;
  const detection = updateDetection(state.detection, fix, setup, settings.steadyGps);
  const breach = judgeFix(fix, { setup, settings, detection });
  return {
    ...state,
    detection,
    excursion: updateExcursion(state, fix.distanceM),
    latestFix: fix,
    acceptedFix: fix,
    unconfirmedFix: null,
    maxDistanceM: Math.max(state.maxDistanceM, fix.distanceM),
    breach,
    consecutiveBreachCount: breach ? state.consecutiveBreachCount + 1 : 0,
  };
}

function filterFix(state: WatchState, fix: WatchFix): WatchState {
  const { acceptedFix, unconfirmedFix, settings } = state;
  if (fix.accuracyM > settings.accuracyThresholdM) return { ...state, latestFix: fix };
  if (!acceptedFix || !isImplausibleJump(acceptedFix, fix)) return acceptFix(state, fix);
  if (unconfirmedFix && !isImplausibleJump(unconfirmedFix, fix)) {
    return acceptFix(acceptFix(state, unconfirmedFix), fix);
  }
  return { ...state, unconfirmedFix: fix };
}

function resetGpsTimeouts(state: WatchState, isAccepted: boolean): WatchState {
  const { gps, clock } = state;
  if (!isAccepted) return { ...state, gps: { ...gps, lastFixAt: clock.nowMs } };
  return {
    ...recordGap(state, 'no_gps', gps.lastAcceptedAt),
    gps: {
      ...gps,
      isConfirmed: gps.isProviderOn,
      lastFixAt: clock.nowMs,
      lastAcceptedAt: clock.nowMs,
    },
  };
}

export function applyFix(state: WatchState, rawFix: RawFix): WatchState {
  if (!isValidFix(rawFix)) return state;

  const { nowMs } = state.clock;
  const { timeline, freshness } = classifyTimestamp(
    state.timeline,
    { timestamp: rawFix.t, arrivedAt: nowMs },
    getStaleTimeoutMs(state.settings),
  );
  if (freshness === 'unusable') return { ...state, timeline };

  const fix: WatchFix = {
    t: Math.min(nowMs, rawFix.t - timeline.offsetMs),
    lat: rawFix.lat,
    lon: rawFix.lon,
    accuracyM: rawFix.accuracyM,
    distanceM: getDistanceM(state.setup.anchor, rawFix),
  };
  const next = filterFix({ ...state, timeline }, fix);
  return freshness === 'fresh' ? resetGpsTimeouts(next, next.acceptedFix === fix) : next;
}
