import type { AlarmKind } from '@core/alarms/alarm';
import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { getSwingCircle } from '@core/anchor/swingCircle';
import type { Position } from '@core/geo/position';
import { getAnchorEstimate } from '@core/watch/detectionSelectors';
import { reduceWatch } from '@core/watch/reduceWatch';
import type { WatchEvent } from '@core/watch/watchEvent';
import { getOpenAlarms } from '@core/watch/watchSelectors';
import { createWatchState, type WatchState } from '@core/watch/watchState';
import { parseDocument, serializeDocument } from '@data/documentFormat';
import { watchDocument } from '@data/watchDocument';

import type { Night, NightEvent } from './night';

const TICK_INTERVAL_MS = 1000;
const SESSION_ID = '00000000-0000-4000-8000-000000000000';

interface Ring {
  t: number;
  kind: AlarmKind;
}

export interface NightResult {
  name: string;
  radiusM: number;
  bufferM: number;
  maxDistanceM: number;
  rings: Ring[];
  anchorEstimate: Position | null;
}

function createInitialState(night: Night): WatchState {
  const setup: AnchorSetup = {
    anchor: night.anchor,
    depthM: night.depthM,
    bowHeightM: night.bowHeightM,
    scopePreset: null,
    rodeM: night.rodeM,
    boatLengthM: night.boatLengthM,
    manualRadiusM: night.radiusM,
    manualBufferM: night.bufferM,
    tideRiseM: null,
    sector: night.sector,
    keepOut: night.keepOut,
  };
  return createWatchState(
    { sessionId: SESSION_ID, setup, settings: night.settings },
    { wallMs: night.startT, monotonicMs: night.startT },
  );
}

function convertToWatchEvent(event: NightEvent, setup: AnchorSetup): WatchEvent {
  switch (event.type) {
    case 'fix': {
      const { lat, lon, accuracyM, fixT = event.t } = event;
      return { type: 'fix', fix: { t: fixT, lat, lon, accuracyM } };
    }
    case 'battery':
      return { type: 'battery', reading: { pct: event.pct, isCharging: event.charging } };
    case 'provider':
      return { type: 'provider', isOn: event.on };
    case 'adjust': {
      const { anchor = setup.anchor, rodeM = setup.rodeM, radiusM = setup.manualRadiusM } = event;
      return { type: 'adjust', setup: { ...setup, anchor, rodeM, manualRadiusM: radiusM } };
    }
    default:
      return { type: event.type };
  }
}

function findNewRings(previous: WatchState, next: WatchState): Ring[] {
  return getOpenAlarms(next)
    .filter(({ id, kind, ringCount }) => {
      const previousAlarm = previous.alarms[kind];
      return ringCount > (previousAlarm?.id === id ? previousAlarm.ringCount : 0);
    })
    .map(({ kind }) => ({ t: next.clock.nowMs, kind }));
}

/** Runs `night` through the watch reducer on a virtual clock. */
export function replayNight(night: Night): NightResult {
  const rings: Ring[] = [];
  let state = createInitialState(night);
  let nextTickT = night.startT + TICK_INTERVAL_MS;

  function dispatchEvent(event: WatchEvent, t: number): void {
    const previous = state;
    state = reduceWatch(previous, event, { wallMs: t, monotonicMs: t });
    if (state.alarms !== previous.alarms) rings.push(...findNewRings(previous, state));
  }

  function dispatchTicksBefore(t: number): void {
    for (; nextTickT < t; nextTickT += TICK_INTERVAL_MS) dispatchEvent({ type: 'tick' }, nextTickT);
  }

  for (const event of night.events) {
    if (event.t > night.endT) break;
    dispatchTicksBefore(event.t);
    if (event.type === 'restart') {
      state = parseDocument(watchDocument, serializeDocument(watchDocument, state));
    }
    dispatchEvent(convertToWatchEvent(event, state.setup), event.t);
  }
  dispatchTicksBefore(night.endT);
  dispatchEvent({ type: 'tick' }, night.endT);

  const { radiusM, bufferM } = getSwingCircle(state.setup);
  const { maxDistanceM } = state;
  return {
    name: night.name,
    radiusM,
    bufferM,
    maxDistanceM,
    rings,
    anchorEstimate: getAnchorEstimate(state),
  };
}
