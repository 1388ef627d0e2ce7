import { createRollCallReport } from './rollCall';

it.each([
  ['ready', 59_999, [], 'waiting'],
  ['ready', 60_000, [], 'no_answer'],
  ['not_permitted', 0, [], 'unreachable'],
  ['off_watch', 60_000, ['crew'], 'answered'],
])('judges a %s phone at %i ms with answers %j as %s', (wakeState, ageMs, answers, outcome) => {
  const rollCall = { id: 'call', startedByDeviceId: 'skipper', ageMs };
  const members = [{ id: 'skipper' }, { id: 'crew', wakeState }];
  expect(createRollCallReport(rollCall, members, answers).members).toMatchObject([{ outcome }]);
});
