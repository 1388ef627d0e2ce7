import { getEffectiveLimitM, getSwingCircle } from '@core/anchor/swingCircle';
import { createPublicSummary, getExpiryAgeMs } from '@core/share/publicSummary';
import { formatPosition } from '@core/units/angle';
import { formatRadius, type UnitSystem } from '@core/units/length';
import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import type { LiveStatus } from '@core/wire/live';

import { html, type Markup } from './markup';
import type { SharedWatch } from './publicPageQueries';
import { renderChartShapes, renderImagery, renderImageryCredits } from './renderChart';
import { renderMessage } from './renderDocument';
import { renderReading, renderStatusCard } from './renderStatusCard';

const WAITING_MESSAGE =
  'Waiting for the boat’s first position. It will appear here as soon as it arrives.';
const ENDED_MESSAGE = 'This watch ended before the boat sent a position.';
/** The page cannot tell whether the boat has gone quiet while its own requests fail. */
const EXPIRED_EXPLANATION = 'No newer position has reached this page. The boat may have moved.';

interface ViewOptions {
  units: UnitSystem;
  mapboxToken: string | undefined;
}

function renderUnitsLink(units: UnitSystem): Markup {
  return units === 'metric'
    ? html`<a class="button" href="?units=imperial">Show in feet</a>`
    : html`<a class="button" href="?units=metric">Show in metres</a>`;
}

/** The limit is a region of its own, so a changing margin keeps a selection of the position. */
function renderAnchorCard(snapshot: WatchSnapshot, units: UnitSystem): Markup {
  const { setup, steadyMarginM } = snapshot;
  const limitLabel = steadyMarginM ? 'Limit with Steady GPS' : 'Alarm limit';
  return html`
    <section class="card anchor" aria-label="Anchor">
      <dl data-region="position" class="position">
        ${renderReading('Anchor position', formatPosition(setup.anchor))}
      </dl>
      <dl data-region="circle" class="circle">
        ${renderReading('Swing radius', formatRadius(getSwingCircle(setup).radiusM, units))}
        ${renderReading(limitLabel, formatRadius(getEffectiveLimitM(snapshot), units))}
      </dl>
      ${renderUnitsLink(units)}
    </section>
  `;
}

/** The regions that the script shows if no newer page arrives before the position expires. */
function renderExpiredRegions(status: LiveStatus, ageMs: number, units: UnitSystem): Markup {
  const expiryAgeMs = getExpiryAgeMs(status);
  const summary = { ...createPublicSummary(status, expiryAgeMs), explanation: EXPIRED_EXPLANATION };
  return html`
    <template data-delay-ms="${expiryAgeMs - ageMs}">
      ${renderStatusCard(summary, units)} ${renderChartShapes(summary, units)}
    </template>
  `;
}

export function renderWatch(watch: SharedWatch, { units, mapboxToken }: ViewOptions): Markup {
  const { boatName, status, ageMs, isEnded } = watch;
  if (!status) return renderMessage(boatName, isEnded ? ENDED_MESSAGE : WAITING_MESSAGE);
  const summary = createPublicSummary(status, ageMs);
  return html`
    <main class="watch">
      <h1 data-region="name" dir="auto">${boatName}</h1>
      ${renderStatusCard(summary, units)}
      <figure class="card chart">
        <div class="layers">
          ${mapboxToken && renderImagery(summary, mapboxToken)} ${renderChartShapes(summary, units)}
        </div>
        ${mapboxToken && renderImageryCredits()}
      </figure>
      ${renderAnchorCard(summary.snapshot, units)}
      ${summary.isPositionCurrent && renderExpiredRegions(status, ageMs, units)}
    </main>
  `;
}
