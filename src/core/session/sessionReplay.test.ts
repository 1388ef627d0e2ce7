import { createSetup } from '../../../test/support/fixtures';
import {
  createGap,
  createSession,
  createTrackFix,
  getTimeAt,
} from '../../../test/support/sessionFixtures';
import { createReplayScene, getReplayFixes, getReplayFrame } from './sessionReplay';

function getFrameAt(session, elapsedS) {
  return getReplayFrame(session, getReplayFixes(session), getTimeAt(elapsedS));
}

test('a poor fix does not move the boat', () => {
  const overview = [createTrackFix(0, 10), createTrackFix(10, 90, { isAccepted: false })];

  expect(getFrameAt(createSession({ overview }), 15).fix.distanceM).toBeCloseTo(10);
});

test('at an alarm the boat is at the fix that raised it, even if thinning dropped that fix', () => {
  const alarms = [{ kind: 'drag', firedAt: getTimeAt(4), fix: createTrackFix(4, 31) }];
  const session = createSession({ overview: [createTrackFix(0, 10)], timeline: { alarms } });

  expect(getFrameAt(session, 4).fix.distanceM).toBeCloseTo(31);
});

test('the boat is judged against the limit of its time', () => {
  const adjustments = [{ appliedAt: getTimeAt(50), setup: createSetup({ manualRadiusM: 40 }) }];
  const session = createSession({ overview: [createTrackFix(0, 30)], timeline: { adjustments } });

  expect([49, 50].map((elapsedS) => getFrameAt(session, elapsedS).isOutside)).toEqual([
    true,
    false,
  ]);
});

test('the boat is stale during a gap only', () => {
  const gaps = [createGap('no_gps', 10, 60)];
  const session = createSession({ overview: [createTrackFix(0, 10)], timeline: { gaps } });

  const boats = [5, 30, 70].map(
    (elapsedS) => createReplayScene(session, getFrameAt(session, elapsedS)).boat,
  );

  expect(boats.map(({ isStale }) => isStale)).toEqual([false, true, false]);
});

test('a session without a fix has no boat', () => {
  const session = createSession();

  expect(createReplayScene(session, getFrameAt(session, 0)).boat).toBeNull();
});
