import { findBreach, type Boundary } from '@core/anchor/boundaries';
import { getEffectiveLimitM } from '@core/anchor/swingCircle';
import { isFixCurrent } from '@core/chart/watchBoat';
import { getStaleTimeoutMs, type Settings } from '@core/settings/settings';
import { formatDistance, formatRadius, type UnitSystem } from '@core/units/length';
import type { Motion } from '@core/watch/detectionSelectors';
import type { WatchStatus } from '@core/watch/watchSelectors';
import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import type { WatchFix } from '@core/watch/watchState';
import type { IconName } from '@ui/components/Icon';
import type { Tone } from '@ui/theme';

export const NO_READING = '—';

interface StatusPresentation {
  word: string;
  icon: IconName;
  tone: Tone;
}

const IDLE: StatusPresentation = { word: 'Idle', icon: 'shield-off-outline', tone: 'neutral' };

const STATUS_PRESENTATIONS: Record<WatchStatus, StatusPresentation> = {
  starting: { word: 'Starting', icon: 'timer-sand', tone: 'caution' },
  armed: { word: 'Armed', icon: 'shield-check', tone: 'safe' },
  alarm: { word: 'Alarm', icon: 'alert-octagon', tone: 'alarm' },
  stale: { word: 'Stale', icon: 'crosshairs-question', tone: 'caution' },
  ended: IDLE,
};

const MOTION_WORDS: Record<Motion, string> = {
  settling: 'Settling',
  holding: 'Holding',
  moving: 'Moving',
};

const ARMED_WITH_CAUTION: StatusPresentation = {
  word: 'Armed',
  icon: 'shield-alert',
  tone: 'caution',
};

const ZONE_BREACH_DETAILS: Partial<Record<Boundary, string>> = {
  sector: 'Out of sector',
  keep_out: 'In keep-out area',
};

interface WatchSummary extends StatusPresentation {
  detail: string;
  /** Null unless the position is current, so no screen can show an old distance as a live one. */
  currentFix: WatchFix | null;
}

function describeLimit(watch: WatchSnapshot, fix: WatchFix, units: UnitSystem): string {
  const { setup, status, motion } = watch;
  const limitM = getEffectiveLimitM(watch);
  const limit = formatRadius(limitM, units);
  const isPastLimit = fix.distanceM > limitM;
  if (status === 'alarm') {
    const breach = findBreach(setup, fix);
    const zoneDetail = breach && ZONE_BREACH_DETAILS[breach.boundary];
    return zoneDetail ?? (isPastLimit ? `Past ${limit} limit` : `Limit ${limit}`);
  }
  // A fix can be past the limit before the breach is confirmed, and must not read as holding.
  if (!motion || (isPastLimit && motion !== 'moving')) return `Limit ${limit}`;
  return `${MOTION_WORDS[motion]} · Limit ${limit}`;
}

function describeLastFix({ fix }: WatchSnapshot, units: UnitSystem): string {
  return fix ? `Last seen at ${formatDistance(fix.distanceM, units)}` : 'Waiting for a good fix';
}

/** The words that the Watch header and the bunk view share. */
export function summarizeWatch(watch: WatchSnapshot | null, settings: Settings): WatchSummary {
  if (!watch) return { ...IDLE, detail: 'Not watching', currentFix: null };
  const currentFix = isFixCurrent(watch, getStaleTimeoutMs(settings)) ? watch.fix : null;
  const detail = currentFix
    ? describeLimit(watch, currentFix, settings.units)
    : describeLastFix(watch, settings.units);
  const needsCaution =
    watch.status === 'armed' && (watch.motion === 'moving' || watch.isDragAlertOff);
  const presentation = needsCaution ? ARMED_WITH_CAUTION : STATUS_PRESENTATIONS[watch.status];
  return { ...presentation, detail, currentFix };
}
