import { formatDuration, HOUR_MS } from '@core/units/time';

import type { Night } from './night';
import type { NightResult } from './replayNight';

export function formatSummary(night: Night, result: NightResult): string {
  const { radiusM, bufferM, maxDistanceM, rings, anchorEstimate } = result;
  const hours = (night.endT - night.startT) / HOUR_MS;
  const lines = [
    `Watched: ${hours.toFixed(1)} hours, ${night.events.length} fixes`,
    `Circle: ${radiusM.toFixed(1)} m radius, ${bufferM.toFixed(1)} m buffer`,
    `Greatest distance: ${maxDistanceM.toFixed(1)} m`,
    `Rings: ${rings.length || 'none'}`,
    ...rings.map(
      ({ t, kind }) =>
        `  ${new Date(t).toISOString()}  ${kind}, after ${formatDuration(t - night.startT)}`,
    ),
  ];
  if (anchorEstimate) {
    const { lat, lon } = anchorEstimate;
    lines.push(`The swing puts the anchor at ${lat.toFixed(7)},${lon.toFixed(7)}`);
  }
  return lines.join('\n');
}
