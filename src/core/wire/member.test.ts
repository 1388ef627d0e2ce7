import { getWakeState } from './member';

it.each([
  ['ready', 90_000, 'ready'],
  ['ready', 90_001, 'unreachable'],
  ['off_watch', 90_001, 'off_watch'],
])('treats a %s report that is %i ms old as %s', (reportedState, ageMs, expectedState) => {
  expect(getWakeState(reportedState, ageMs)).toBe(expectedState);
});
