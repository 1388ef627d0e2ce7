import { getSwingCircle } from '../anchor/swingCircle';
import type { Point, Size } from '../chart/camera';
import { createCircle, createPath, formatPolyline, type Shape } from '../chart/shapes';
import type { Palette } from '../theme/palette';
import { downsampleTrack } from '../track/downsampleTrack';
import type { Gap } from '../watch/watchState';
import type { Session } from './session';
import type { ReplayFix, ReplayFrame } from './sessionReplay';
import { getSessionDurationMs } from './sessionSummary';

/** Space beside the plot for the cursor. */
export const PLOT_SIDE_PADDING = 16;
/** Space above the plot for the alarm marks. */
const TOP_PADDING = 14;
const BOTTOM_PADDING = 8;
const HEADROOM_RATIO = 1.15;
/** The axis stops at this multiple of the limit, so a departure does not compress the plot. */
const MAX_LIMIT_MULTIPLE = 3;
const MIN_GAP_WIDTH = 3;
const ALARM_MARK_SIZE = 10;
const CURSOR_RADIUS = 6;
const MAX_PLOTTED_FIX_COUNT = 900;

interface PlotScale {
  getX(timeMs: number): number;
  getY(distanceM: number): number;
  getTimeMs(x: number): number;
}

function getLimitSteps({ summary, timeline }: Session) {
  const setups = [
    { appliedAt: summary.startedAt, setup: timeline.initialSetup },
    ...timeline.adjustments,
  ];
  return setups.map(({ appliedAt, setup }, index) => ({
    startedAt: appliedAt,
    endedAt: setups[index + 1]?.appliedAt ?? summary.recordedUntil,
    limitM: getSwingCircle(setup).limitM,
  }));
}

export function createPlotScale(session: Session, { width, height }: Size): PlotScale {
  const { startedAt, maxDistanceM } = session.summary;
  const durationMs = Math.max(1, getSessionDurationMs(session.summary));
  const limitM = Math.max(...getLimitSteps(session).map((step) => step.limitM));
  const topM = Math.max(
    limitM * HEADROOM_RATIO,
    Math.min(maxDistanceM, limitM * MAX_LIMIT_MULTIPLE),
  );
  const plotWidth = width - 2 * PLOT_SIDE_PADDING;
  const plotHeight = height - TOP_PADDING - BOTTOM_PADDING;
  return {
    getX: (timeMs) =>
      PLOT_SIDE_PADDING + (Math.max(0, timeMs - startedAt) / durationMs) * plotWidth,
    getY: (distanceM) => TOP_PADDING + Math.max(0, 1 - distanceM / topM) * plotHeight,
    getTimeMs: (x) => startedAt + ((x - PLOT_SIDE_PADDING) / plotWidth) * durationMs,
  };
}

/** One polyline for each run of fixes between gaps. */
function formatDistancePath(fixes: ReplayFix[], gaps: Gap[], scale: PlotScale): string {
  const gapMidpoints = gaps.map(({ startedAt, endedAt }) => (startedAt + endedAt) / 2);
  const runs: Point[][] = [];
  let gapIndex = 0;
  for (const fix of downsampleTrack(fixes, ({ distanceM }) => distanceM, MAX_PLOTTED_FIX_COUNT)) {
    const previousGapIndex = gapIndex;
    while ((gapMidpoints[gapIndex] ?? Infinity) < fix.t) gapIndex += 1;
    if (runs.length === 0 || gapIndex > previousGapIndex) runs.push([]);
    runs.at(-1)?.push({ x: scale.getX(fix.t), y: scale.getY(fix.distanceM) });
  }
  return runs.map(formatPolyline).join('');
}

function formatLimitPath(session: Session, { getX, getY }: PlotScale): string {
  return formatPolyline(
    getLimitSteps(session).flatMap(({ startedAt, endedAt, limitM }) => [
      { x: getX(startedAt), y: getY(limitM) },
      { x: getX(endedAt), y: getY(limitM) },
    ]),
  );
}

function formatGapPath({ startedAt, endedAt }: Gap, { getX, getY }: PlotScale): string {
  const width = Math.max(MIN_GAP_WIDTH, getX(endedAt) - getX(startedAt));
  return `M${getX(startedAt)} ${TOP_PADDING}h${width}V${getY(0)}h${-width}Z`;
}

/** A triangle that points down at `x`. */
function formatAlarmMark(x: number): string {
  const halfSize = ALARM_MARK_SIZE / 2;
  return `M${x - halfSize} 1h${ALARM_MARK_SIZE}l${-halfSize} ${ALARM_MARK_SIZE}Z`;
}

/** Each series differs in form as well as colour, because the night theme has one hue. */
function getSeriesStyles(palette: Palette) {
  return {
    distance: { stroke: palette.safe, strokeWidth: 1.5 },
    limit: { stroke: palette.textMuted, strokeWidth: 1.5, strokeDasharray: '4 5' },
    alarms: { fill: palette.alarm },
    gaps: { fill: palette.outline, fillOpacity: 0.35 },
  };
}

export function createPlotShapes(
  session: Session,
  fixes: ReplayFix[],
  scale: PlotScale,
  palette: Palette,
): Shape[] {
  const { startedAt, recordedUntil } = session.summary;
  const { gaps, alarms } = session.timeline;
  const styles = getSeriesStyles(palette);
  const axisPath = `M${scale.getX(startedAt)} ${scale.getY(0)}H${scale.getX(recordedUntil)}`;
  const gapsPath = gaps.map((gap) => formatGapPath(gap, scale)).join('');
  const alarmsPath = alarms.map(({ firedAt }) => formatAlarmMark(scale.getX(firedAt))).join('');
  const distancePath = formatDistancePath(fixes, gaps, scale);
  return [
    createPath(gapsPath, { id: 'plot-gaps', ...styles.gaps }),
    createPath(axisPath, { id: 'plot-axis', stroke: palette.outline, strokeWidth: 1 }),
    createPath(formatLimitPath(session, scale), { id: 'plot-limit', ...styles.limit }),
    createPath(distancePath, { id: 'plot-distance', ...styles.distance }),
    createPath(alarmsPath, { id: 'plot-alarms', ...styles.alarms }),
  ].filter((shape) => shape.kind === 'path' && shape.d !== '');
}

export function createCursorShapes(
  { timeMs, fix, gap }: ReplayFrame,
  { getX, getY }: PlotScale,
  palette: Palette,
): Shape[] {
  const x = getX(timeMs);
  const y = getY(fix && !gap ? fix.distanceM : 0);
  const stroke = { stroke: palette.text, strokeWidth: 1.5 };
  return [
    createPath(`M${x} ${TOP_PADDING}V${getY(0)}`, { id: 'plot-cursor', ...stroke }),
    createCircle({ x, y }, CURSOR_RADIUS, { id: 'plot-thumb', fill: palette.accent, ...stroke }),
  ];
}

/** A label and a sample of 15 by 12 points for each series that the plot shows. */
export function createLegendEntries({ timeline }: Session, palette: Palette) {
  const styles = getSeriesStyles(palette);
  const createEntry = (label: string, series: keyof typeof styles, path: string) => ({
    label,
    shape: createPath(path, { id: `legend-${series}`, ...styles[series] }),
  });
  const entries = [
    createEntry('Distance', 'distance', 'M1 6h13'),
    createEntry('Limit', 'limit', 'M1 6h13'),
  ];
  if (timeline.alarms.length > 0) entries.push(createEntry('Alarm', 'alarms', formatAlarmMark(8)));
  if (timeline.gaps.length > 0) entries.push(createEntry('Gap', 'gaps', 'M2 0h12v12H2Z'));
  return entries;
}
