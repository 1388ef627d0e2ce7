import { SETUP_RANGES, type AnchorSetup } from '../anchor/anchorSetup';
import { getSwingCircle } from '../anchor/swingCircle';
import type { WatchStatus } from '../watch/watchSelectors';
import type { WatchSnapshot } from '../watch/watchSnapshot';
import type { WatchFix } from '../watch/watchState';
import { LINK_LOST_AGE_MS, type LiveStatus } from './live';

export function createLiveStatus(snapshot: WatchSnapshot, sequence: number): LiveStatus {
  const { nowMs, status, fix, accuracyM, ...sharedFields } = snapshot;
  const { radiusM, bufferM } = getSwingCircle(snapshot.setup);
  return {
    ...sharedFields,
    sequence,
    state: status === 'starting' ? 'stale' : status,
    isStarting: status === 'starting',
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    accuracyM: fix?.accuracyM ?? null,
    distanceM: fix?.distanceM ?? null,
    anchorLat: snapshot.setup.anchor.lat,
    anchorLon: snapshot.setup.anchor.lon,
    radiusM,
    bufferM,
    watchTimeMs: nowMs,
    fixTimeMs: fix?.t,
    latestAccuracyM: accuracyM,
  };
}

/**
 * The primary's snapshot as it stands `ageMs` after `live` was written. `ageMs` is the age that the
 * server reported plus the time elapsed on the reader since, so no wall clocks are compared.
 */
export function restoreWatchSnapshot(live: LiveStatus, ageMs: number): WatchSnapshot {
  const writtenAtMs = live.watchTimeMs ?? (live.updatedAt ? Date.parse(live.updatedAt) : 0);
  return {
    sessionId: live.sessionId,
    nowMs: writtenAtMs + ageMs,
    status: restoreStatus(live, ageMs),
    setup: live.setup ?? createCircleOnlySetup(live),
    fix: restoreFix(live, live.fixTimeMs ?? writtenAtMs),
    fixAgeMs: (live.fixAgeMs ?? 0) + ageMs,
    accuracyM: live.latestAccuracyM ?? live.accuracyM,
    batteryPct: live.batteryPct,
    alarms: live.alarms ?? [],
    isDragAlertOff: live.isDragAlertOff,
    motion: live.motion,
    driftSpeedMPerS: live.driftSpeedMPerS,
    steadyMarginM: live.steadyMarginM,
  };
}

function restoreStatus({ state, isStarting }: LiveStatus, ageMs: number): WatchStatus {
  if (state === 'idle' || state === 'ended') return 'ended';
  if (state === 'alarm') return 'alarm';
  if (ageMs >= LINK_LOST_AGE_MS) return 'stale';
  return isStarting ? 'starting' : state;
}

function restoreFix({ lat, lon, accuracyM, distanceM }: LiveStatus, t: number): WatchFix | null {
  if (lat === null || lon === null || accuracyM === null || distanceM === null) return null;
  return { t, lat, lon, accuracyM, distanceM };
}

/** A status without `setup` defines only the circle. The other lengths take their minimum. */
function createCircleOnlySetup(live: LiveStatus): AnchorSetup {
  return {
    anchor: { lat: live.anchorLat, lon: live.anchorLon },
    depthM: SETUP_RANGES.depthM.min,
    bowHeightM: SETUP_RANGES.bowHeightM.min,
    scopePreset: null,
    rodeM: SETUP_RANGES.rodeM.min,
    boatLengthM: SETUP_RANGES.boatLengthM.min,
    manualRadiusM: live.radiusM,
    manualBufferM: live.bufferM,
    tideRiseM: null,
    sector: null,
    keepOut: [],
  };
}
