import { getEffectiveLimitM } from '@core/anchor/swingCircle';
import { getBearingDeg } from '@core/geo/geodesy';
import type { PublicState, PublicSummary } from '@core/share/publicSummary';
import { formatBearing } from '@core/units/angle';
import { formatDistance, formatRadius, type UnitSystem } from '@core/units/length';
import { formatDuration } from '@core/units/time';
import type { WatchFix } from '@core/watch/watchState';

import { html, type Markup } from './markup';

const NO_READING = '—';
const RING_PATH = 'M12 3a9 9 0 1 0 .01 0Z';

interface StatePresentation {
  word: string;
  tone: 'neutral' | 'safe' | 'caution' | 'alarm';
  /** Stroked in a 24 by 24 box. */
  iconPath: string;
}

const STATE_PRESENTATIONS: Record<PublicState, StatePresentation> = {
  starting: { word: 'Starting', tone: 'caution', iconPath: `${RING_PATH}M12 7v5l3 2` },
  armed: {
    word: 'Armed',
    tone: 'safe',
    iconPath: 'M12 2.5l8 3V11q0 8-8 10.5Q4 19 4 11V5.5ZM8.5 12l2.5 2.5 4.5-5',
  },
  warning: { word: 'Warning', tone: 'caution', iconPath: 'M12 3l10 17H2ZM12 10v4M12 17v.1' },
  alarm: {
    word: 'Alarm',
    tone: 'alarm',
    iconPath: 'M8.3 3h7.4L21 8.3v7.4L15.7 21H8.3L3 15.7V8.3ZM12 7.5V13M12 16.5v.1',
  },
  stale: {
    word: 'Stale',
    tone: 'caution',
    iconPath: `${RING_PATH}M9.5 9.5a2.5 2.5 0 1 1 4 2Q12 12.5 12 13.5M12 16.7v.1`,
  },
  link_lost: { word: 'Link lost', tone: 'caution', iconPath: `${RING_PATH}M5.7 5.7l12.6 12.6` },
  ended: { word: 'Watch ended', tone: 'neutral', iconPath: `${RING_PATH}M9.5 9.5h5v5h-5Z` },
};

function getCurrentFix({ snapshot, isPositionCurrent }: PublicSummary): WatchFix | null {
  return isPositionCurrent ? snapshot.fix : null;
}

function describeDetail({ snapshot, isPositionCurrent }: PublicSummary, units: UnitSystem): string {
  const { fix } = snapshot;
  if (!fix) return 'No position';
  if (!isPositionCurrent) {
    return `Last seen ${formatDistance(fix.distanceM, units)} from the anchor`;
  }
  return `Limit ${formatRadius(getEffectiveLimitM(snapshot), units)}`;
}

function renderDistance(summary: PublicSummary, units: UnitSystem): Markup | null {
  const fix = getCurrentFix(summary);
  if (!fix) return null;
  const [value, unit] = formatDistance(fix.distanceM, units).split(' ');
  return html`<b>${value}</b> ${unit} <small>from the anchor</small>`;
}

export function renderReading(label: string, value: Markup | string | null): Markup {
  return html`
    <div>
      <dt>${label}</dt>
      <dd>${value ?? NO_READING}</dd>
    </div>
  `;
}

function renderReadings(summary: PublicSummary, units: UnitSystem): Markup[] {
  const { setup, fix, fixAgeMs } = summary.snapshot;
  const currentFix = getCurrentFix(summary);
  const age = html`<span data-age-ms="${fixAgeMs}">${formatDuration(fixAgeMs)}</span> ago`;
  const bearing = currentFix && formatBearing(getBearingDeg(currentFix, setup.anchor));
  return [
    renderReading('Position updated', fix && age),
    renderReading('To anchor', bearing),
    renderReading('Accuracy', currentFix && `±${formatDistance(currentFix.accuracyM, units)}`),
  ];
}

export function renderStatusCard(summary: PublicSummary, units: UnitSystem): Markup {
  const { word, tone, iconPath } = STATE_PRESENTATIONS[summary.state];
  return html`
    <section data-region="status" class="card status ${tone}" aria-label="Watch">
      <div class="headline">
        <div>
          <h2 id="state">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${iconPath}" /></svg>
            ${word}
          </h2>
          <p class="detail">${describeDetail(summary, units)}</p>
        </div>
        <p class="distance">${renderDistance(summary, units)}</p>
      </div>
      <p>${summary.explanation}</p>
      <dl class="readings">${renderReadings(summary, units)}</dl>
    </section>
  `;
}
