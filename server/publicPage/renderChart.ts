import type { Viewport } from '@core/chart/camera';
import { createChartShapes } from '@core/chart/chartShapes';
import { fitCamera } from '@core/chart/fitCamera';
import { getTileSource, MAPBOX_CREDITS } from '@core/chart/mapboxTiles';
import type { ChartScene } from '@core/chart/scene';
import type { Shape } from '@core/chart/shapes';
import { listTiles, type PositionedTile } from '@core/chart/tileGrid';
import type { PublicSummary } from '@core/share/publicSummary';
import type { UnitSystem } from '@core/units/length';

import { html, type Markup } from './markup';
import { CSS_CHART_PALETTE } from './pageTheme';

/** The chart is drawn at about a phone's width, and the browser scales it. */
const CHART_SIZE = { width: 400, height: 400 };
const VIEW_BOX = `0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}`;
/** Keeps the scale bar off the circle, and a boat at the edge whole. */
const FIT_INSETS = { top: 12, right: 16, bottom: 28, left: 16 };
/** Tiles overlap by this many points, which hides their antialiased edges. */
const TILE_OVERLAP = 1;

function createScene({ snapshot, state, isPositionCurrent }: PublicSummary): ChartScene {
  const { setup, fix, nowMs, steadyMarginM } = snapshot;
  const boat = fix && {
    position: fix,
    accuracyM: fix.accuracyM,
    isStale: !isPositionCurrent,
    isInAlarm: state === 'alarm',
  };
  return { setup, boat, nowMs, track: [], marginM: steadyMarginM ?? 0 };
}

function fitViewport(scene: ChartScene): Viewport {
  return { ...fitCamera(scene, CHART_SIZE, { insets: FIT_INSETS }), ...CHART_SIZE };
}

function renderAttributes(attributes: Record<string, string | number>): Markup[] {
  return Object.entries(attributes).map(([name, value]) => {
    const attributeName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
    return html` ${attributeName}="${value}"`;
  });
}

function renderShape({ id, ...shape }: Shape): Markup {
  if (shape.kind === 'text') {
    const { kind, text, ...attributes } = shape;
    return html`<text id="chart-${id}" ${renderAttributes(attributes)}>${text}</text>`;
  }
  const { kind, ...attributes } = shape;
  return html`<${kind} id="chart-${id}" ${renderAttributes(attributes)} />`;
}

export function renderChartShapes(summary: PublicSummary, units: UnitSystem): Markup {
  const scene = createScene(summary);
  const options = { palette: CSS_CHART_PALETTE, units, accuracyThresholdM: Infinity };
  return html`
    <svg data-region="chart" class="shapes" viewBox="${VIEW_BOX}" role="img" aria-label="Chart">
      ${createChartShapes(scene, fitViewport(scene), options).map(renderShape)}
    </svg>
  `;
}

/** An HTML image with empty `alt` stays blank if it fails to load. An SVG image shows an icon. */
function renderTile({ url, x, y, length }: PositionedTile): Markup {
  const size = length + TILE_OVERLAP;
  return html`
    <foreignObject x="${x}" y="${y}" width="${size}" height="${size}">
      <img src="${url}" alt="" />
    </foreignObject>
  `;
}

export function renderImagery(summary: PublicSummary, accessToken: string): Markup {
  const source = getTileSource({ accessToken }, 'satellite');
  return html`
    <svg data-region="imagery" class="imagery" viewBox="${VIEW_BOX}" aria-hidden="true">
      ${listTiles(fitViewport(createScene(summary)), source).map(renderTile)}
    </svg>
    <div class="imagery-tint"></div>
  `;
}

export function renderImageryCredits(): Markup {
  const links = MAPBOX_CREDITS.satellite.map(
    ({ label, url }) => html`<a href="${url}" rel="noreferrer">${label}</a>`,
  );
  return html`<figcaption class="credits">${links}</figcaption>`;
}
