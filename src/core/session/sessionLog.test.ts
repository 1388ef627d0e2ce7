import { ANCHOR, createSetup } from '../../../test/support/fixtures';
import { createGap, createSession, getTimeAt } from '../../../test/support/sessionFixtures';
import { getDestination } from '../geo/geodesy';
import { createSessionLog } from './sessionLog';

const ALARM = {
  kind: 'drag',
  boundary: 'sector',
  firedAt: getTimeAt(70),
  ackAt: null,
  distanceM: 30.48,
};

test('entries are in order of time', () => {
  const timeline = { alarms: [ALARM], gaps: [createGap('app_stopped', 10, 60)] };

  expect(createSessionLog(createSession({ timeline }), 'metric').map(({ title }) => title)).toEqual(
    ['Watch started', 'App not running', 'Outside the safe sector', 'Watch ended'],
  );
});

test.each([
  [null, 'Not acknowledged'],
  [getTimeAt(82), 'Acknowledged after 12 s'],
  [getTimeAt(60), 'Already acknowledged'],
])('an alarm with ackAt %p reads %p', (ackAt, expectedText) => {
  const session = createSession({ timeline: { alarms: [{ ...ALARM, ackAt }] } });

  expect(createSessionLog(session, 'imperial')[1].details).toEqual([
    '100 ft from the anchor',
    expectedText,
  ]);
});

test('an adjustment lists what changed', () => {
  const setup = createSetup({
    anchor: getDestination(ANCHOR, 90, 12),
    rodeM: 35,
    sector: { fromDeg: 0, toDeg: 90 },
  });
  const session = createSession({
    timeline: { adjustments: [{ appliedAt: getTimeAt(5), setup }] },
  });

  expect(createSessionLog(session, 'metric')[1].details).toEqual([
    'Anchor moved 12 m',
    'Rode 35 m',
    'Zones changed',
    'Limit 25 m',
  ]);
});

test('a session that has not ended has no end entry', () => {
  const session = createSession({ summary: { hasEnded: false } });

  expect(createSessionLog(session, 'metric').map(({ kind }) => kind)).toEqual(['start']);
});
