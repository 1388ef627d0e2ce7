import { createSetup, START_TIME_MS } from '../../../test/support/fixtures';
import {
  createGap,
  createSession,
  createTrackFix,
  getTimeAt,
} from '../../../test/support/sessionFixtures';
import { formatPolyline } from '../chart/shapes';
import { PALETTES } from '../theme/palette';
import { createPlotScale, createPlotShapes } from './distancePlot';
import { getReplayFixes } from './sessionReplay';

/** One point per second of a 100 s session, starting at x = 16. */
const SIZE = { width: 132, height: 122 };

function getPath(session, shapeId) {
  const scale = createPlotScale(session, SIZE);
  const shapes = createPlotShapes(session, getReplayFixes(session), scale, PALETTES.day);
  return shapes.find(({ id }) => id === shapeId).d;
}

test('a touch maps back to the time plotted under it', () => {
  const scale = createPlotScale(createSession(), SIZE);

  expect(scale.getTimeMs(scale.getX(getTimeAt(40)))).toBe(getTimeAt(40));
});

test('the distance line is broken at a gap', () => {
  const overview = [0, 10, 70, 80].map((elapsedS) => createTrackFix(elapsedS, 0));
  const session = createSession({ overview, timeline: { gaps: [createGap('no_gps', 10, 70)] } });

  expect(getPath(session, 'plot-distance')).toBe('M16 114L26 114M86 114L96 114');
});

test('the limit steps at an adjustment', () => {
  const adjustments = [{ appliedAt: getTimeAt(50), setup: createSetup({ manualRadiusM: 40 }) }];
  const session = createSession({ timeline: { adjustments } });
  const { getY } = createPlotScale(session, SIZE);

  expect(getPath(session, 'plot-limit')).toBe(
    formatPolyline([
      { x: 16, y: getY(25) },
      { x: 66, y: getY(25) },
      { x: 66, y: getY(45) },
      { x: 116, y: getY(45) },
    ]),
  );
});

test('motoring away leaves the limit a third of the way up the plot', () => {
  const { getY } = createPlotScale(createSession({ summary: { maxDistanceM: 5000 } }), SIZE);

  expect((getY(0) - getY(25)) / (getY(0) - getY(5000))).toBeCloseTo(1 / 3);
});

test('a session of zero duration has finite coordinates', () => {
  const session = createSession({ summary: { recordedUntil: START_TIME_MS } });

  expect(getPath(session, 'plot-limit')).not.toContain('NaN');
});
