import { WatchDriver } from '../../../test/support/watchDriver';
import { isDragAlarmLikelyJump } from './detectionSelectors';

function createExcursion({ outsideM = 45, durationS = 10 } = {}) {
  const watch = new WatchDriver();
  watch.sendFixes(120, 22);
  watch.sendFixes(durationS, outsideM);
  watch.sendFixes(1, 22);
  return watch;
}

it('calls an alarm a jump when the position leaps out and returns', () => {
  expect(isDragAlarmLikelyJump(createExcursion().state)).toBe(true);
});

it('does not call a swing just past the limit a jump', () => {
  expect(isDragAlarmLikelyJump(createExcursion({ outsideM: 26 }).state)).toBe(false);
});

it('does not call five minutes outside a jump', () => {
  expect(isDragAlarmLikelyJump(createExcursion({ durationS: 300 }).state)).toBe(false);
});

it('withdraws the verdict while the boat is outside again', () => {
  const watch = createExcursion();
  watch.sendFixes(1, 30);
  expect(isDragAlarmLikelyJump(watch.state)).toBe(false);
});
