import { ANCHOR } from '../../../test/support/fixtures';
import { WatchDriver } from '../../../test/support/watchDriver';

describe('validation', () => {
  test.each([
    { lat: NaN },
    { lat: null },
    { lat: 90.1 },
    { lon: Infinity },
    { lon: -180.1 },
    { accuracyM: null },
    { accuracyM: 0 },
    { accuracyM: -1 },
    { t: null },
    { skewS: 61 },
  ])('a fix with %p is unusable', (overrides) => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 100, overrides);
    expect(watch.state.latestFix).toBeNull();
  });

  test.each([-1, -2])(
    'a fix dated %d s off repeats or precedes the last and is not counted',
    (skewS) => {
      const watch = new WatchDriver();
      watch.sendFixes(1, 30);
      watch.sendFixes(1, 30, { skewS });
      expect(watch.rings).toEqual([]);
    },
  );

  test('a rejected fix does not set the maximum distance', () => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 12);
    watch.sendFixes(1, 40, { accuracyM: 50 });
    expect(watch.state.maxDistanceM).toBeCloseTo(12);
  });

  test('the status is starting until a fresh fix is accepted', () => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 0, { skewS: -600 });
    expect(watch.getStatus()).toBe('starting');
    watch.sendFixes(1, 0);
    expect(watch.getStatus()).toBe('armed');
  });

  test('a batch of old fixes does not reset the stale timeout', () => {
    const watch = new WatchDriver();
    watch.advanceTime(20);
    for (const ageS of [44, 43, 42, 41]) {
      const fix = { ...ANCHOR, accuracyM: 5, t: watch.wallMs - ageS * 1000 };
      watch.dispatch({ type: 'fix', fix });
    }
    watch.advanceTime(10);
    expect(watch.rings).toEqual(['stale@30']);
  });
});

describe('clock errors', () => {
  test.each([600, -600])('fixes consistently dated %d s off set a new time base', (skewS) => {
    const watch = new WatchDriver();
    watch.sendFixes(100, 10, { skewS });
    watch.sendFixes(2, 30, { skewS });
    expect(watch.rings).toEqual(['drag@102']);
  });

  test.each([3600, -3600])(
    'a wall clock change of %d s does not interrupt monitoring',
    (changeS) => {
      const watch = new WatchDriver();
      watch.sendFixes(10, 10);
      watch.wallMs += changeS * 1000;
      watch.sendFixes(90, 10);
      watch.sendFixes(2, 30);
      expect(watch.rings).toEqual(['drag@102']);
    },
  );

  test.each([3600, -3600])('a wall clock change of %d s does not move a deadline', (changeS) => {
    const watch = new WatchDriver();
    watch.wallMs += changeS * 1000;
    watch.advanceTime(40);
    expect(watch.rings).toEqual(['stale@30']);
  });

  test('one future-dated fix does not block the fixes after it', () => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 0, { skewS: 86_400 });
    watch.sendFixes(2, 30);
    expect(watch.rings).toEqual(['drag@3']);
  });
});

describe('implausible jumps', () => {
  test('an unconfirmed jump over 1 km is discarded', () => {
    const watch = new WatchDriver();
    for (const distanceM of [10, 5000, 10]) watch.sendFixes(1, distanceM);
    expect(watch.rings).toEqual([]);
    expect(watch.state.maxDistanceM).toBeCloseTo(10);
  });

  test('a jump that the next fix confirms rings', () => {
    const watch = new WatchDriver();
    for (const distanceM of [10, 5000, 5002]) watch.sendFixes(1, distanceM);
    expect(watch.rings).toEqual(['drag@3']);
  });

  test('a jump under 1 km rings immediately', () => {
    const watch = new WatchDriver();
    for (const distanceM of [10, 900]) watch.sendFixes(1, distanceM);
    expect(watch.rings).toEqual(['drag@2']);
  });
});
