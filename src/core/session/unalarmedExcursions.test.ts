import { createSession, createTrackFix, getTimeAt } from '../../../test/support/sessionFixtures';
import { getReplayFixes } from './sessionReplay';
import { hasUnalarmedMaximum, listUnalarmedExcursions } from './unalarmedExcursions';

const EXCURSION = { startedAt: getTimeAt(20), endedAt: getTimeAt(40) };

/** One fix per 10 s, against a limit of 25 m. */
function listForTrack(distancesM, alarms = []) {
  const overview = distancesM.map((distanceM, index) => createTrackFix(index * 10, distanceM));
  const session = createSession({ overview, timeline: { alarms } });
  return listUnalarmedExcursions(session, getReplayFixes(session));
}

function createAlarm(kind, firedS, ackS) {
  return { kind, firedAt: getTimeAt(firedS), ackAt: ackS && getTimeAt(ackS), fix: null };
}

test('finds nothing in a track inside the limit', () => {
  expect(listForTrack([10, 24, 10])).toEqual([]);
});

test('leaves an excursion open at the end of the track', () => {
  expect(listForTrack([10, 30])).toEqual([{ startedAt: getTimeAt(10), endedAt: Infinity }]);
});

test.each([
  ['a battery alarm during it', createAlarm('battery_low', 25, 28)],
  ['a drag alarm acknowledged before it', createAlarm('drag', 2, 5)],
  ['a drag alarm after it', createAlarm('drag', 45, 48)],
])('lists an excursion despite %s', (_name, alarm) => {
  expect(listForTrack([10, 10, 30, 30, 10], [alarm])).toEqual([EXCURSION]);
});

test.each([
  ['a drag alarm during it', createAlarm('drag', 22, 25)],
  ['an earlier drag alarm that was never acknowledged', createAlarm('drag', 2, null)],
])('omits an excursion with %s', (_name, alarm) => {
  expect(listForTrack([10, 10, 30, 30, 10], [alarm])).toEqual([]);
});

test.each([
  [24, [], false],
  [26, [], true],
  [26, [createAlarm('drag', 2, 5)], false],
])('judges a maximum of %p m with the alarms %j', (maxDistanceM, alarms, expected) => {
  const session = createSession({ summary: { maxDistanceM }, timeline: { alarms } });
  expect(hasUnalarmedMaximum(session)).toBe(expected);
});
