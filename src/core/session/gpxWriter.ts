import XmlBuilder from 'fast-xml-builder';

import { normalizeLongitude } from '../geo/geodesy';
import type { Position } from '../geo/position';
import { formatTimestamp, MINUTE_MS } from '../units/time';
import type { Fix } from '../watch/fix';
import { getSessionTitle, type Session } from './session';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const GPX_HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Riding Light" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:rl="urn:riding-light:gpx:1">';

/** A longer time without a fix starts a new segment, so that plotters draw no line across it. */
const SEGMENT_TIMEOUT_MS = 5 * MINUTE_MS;
const COORDINATE_DIGIT_COUNT = 6;
const MAX_FILE_NAME_WORD_COUNT = 6;

/** XML 1.0 cannot hold most control characters or a lone surrogate, even when escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const xmlBuilder = new XmlBuilder({
  tagValueProcessor: (_, text) => String(text).replace(NON_XML_CHARACTERS, ' '),
});

/** GPX forbids exponents and a longitude of exactly 180. */
function formatCoordinates({ lat, lon }: Position): string {
  const roundedLon = normalizeLongitude(Number(lon.toFixed(COORDINATE_DIGIT_COUNT)));
  return `lat="${lat.toFixed(COORDINATE_DIGIT_COUNT)}" lon="${roundedLon.toFixed(COORDINATE_DIGIT_COUNT)}"`;
}

function formatTrackPoint(fix: Fix): string {
  const extensions = `<extensions><rl:accuracy>${fix.accuracyM}</rl:accuracy></extensions>`;
  return `<trkpt ${formatCoordinates(fix)}><time>${formatTimestamp(fix.t)}</time>${extensions}</trkpt>\n`;
}

/** Builds GPX 1.1 in batches, so that exporting a long track never blocks a running watch. */
export class GpxWriter {
  private readonly batches: string[] = [];
  private previousFix: Fix | undefined;

  constructor(private readonly session: Pick<Session, 'summary' | 'notes'>) {}

  appendFixes(fixes: Fix[]): void {
    const lines: string[] = [];
    for (const fix of fixes) {
      const elapsedMs = fix.t - (this.previousFix ?? fix).t;
      if (elapsedMs > SEGMENT_TIMEOUT_MS) lines.push('</trkseg><trkseg>\n');
      lines.push(formatTrackPoint(fix));
      this.previousFix = fix;
    }
    this.batches.push(lines.join(''));
  }

  buildDocument(): string {
    const { summary, notes } = this.session;
    const labels = { name: getSessionTitle(notes, summary), desc: notes.note || undefined };
    return [
      GPX_HEADER,
      xmlBuilder.build({ metadata: { ...labels, time: formatTimestamp(summary.startedAt) } }),
      `<wpt ${formatCoordinates(summary.setup.anchor)}><name>Anchor</name><sym>Anchor</sym></wpt>`,
      `<trk>${xmlBuilder.build(labels)}<trkseg>`,
      `${this.batches.join('')}</trkseg></trk>`,
      '</gpx>\n',
    ].join('\n');
  }
}

/** Holds only lower-case ASCII letters, digits and hyphens. The date is local. */
export function getGpxFileName({ summary, notes }: Pick<Session, 'summary' | 'notes'>): string {
  const date = new Date(summary.startedAt);
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map((part) =>
    String(part).padStart(2, '0'),
  );
  const unaccentedName = notes.name.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  const words = unaccentedName.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${['anchor-watch', ...dateParts, ...words.slice(0, MAX_FILE_NAME_WORD_COUNT)].join('-')}.gpx`;
}
