import * as fc from 'fast-check';

import { createSetup, START_TIME_MS } from '../../../test/support/fixtures';
import { WatchDriver } from '../../../test/support/watchDriver';
import { getOpenAlarms, getWatchdogDelayMs } from './watchSelectors';
import { watchStateSchema } from './watchState';

describe('user actions', () => {
  test('Silence does not cover an alarm that opens later', () => {
    const watch = new WatchDriver();
    watch.sendBattery(19);
    watch.dispatch({ type: 'silence' });
    watch.sendFixes(2, 30);
    expect(watch.rings).toEqual(['battery_low@1', 'drag@3']);
  });

  test('an action with alarmIds leaves other alarms sounding', () => {
    const watch = new WatchDriver();
    watch.sendBattery(19);
    watch.sendFixes(2, 30);
    watch.dispatch({ type: 'acknowledge', alarmIds: [watch.state.alarms.battery_low.id] });
    expect(getOpenAlarms(watch.state)).toMatchObject([{ kind: 'drag', phase: 'sounding' }]);
  });

  test('acknowledging a sounding alarm does not extend the snooze of another', () => {
    const watch = new WatchDriver();
    watch.sendFixes(2, 30);
    watch.dispatch({ type: 'silence' });
    watch.dispatch({ type: 'battery', reading: { pct: 19, isCharging: false } });
    watch.dispatch({ type: 'acknowledge' });
    watch.sendFixes(60, 30);
    expect(watch.rings).toContain('drag@62');
  });

  test('an adjustment that encloses the boat closes the drag alarm', () => {
    const watch = new WatchDriver();
    watch.sendFixes(2, 30);
    watch.dispatch({ type: 'adjust', setup: createSetup({ manualRadiusM: 40 }) });
    expect(watch.getStatus()).toBe('armed');
  });

  test('an adjustment that leaves the boat outside keeps the alarm sounding', () => {
    const watch = new WatchDriver();
    watch.sendFixes(2, 30);
    watch.dispatch({ type: 'adjust', setup: createSetup({ manualRadiusM: 21 }) });
    expect(watch.state.alarms.drag.phase).toBe('sounding');
  });

  test('a stopped watch never rings', () => {
    const watch = new WatchDriver();
    watch.dispatch({ type: 'stop' });
    watch.sendFixes(2, 100);
    watch.advanceTime(100);
    expect(watch.rings).toEqual([]);
  });
});

describe('restart', () => {
  test('a snooze keeps its deadline', () => {
    const watch = new WatchDriver();
    watch.sendFixes(2, 30);
    watch.dispatch({ type: 'silence' });
    watch.restartProcess(10);
    watch.sendFixes(60, 30);
    expect(watch.rings).toEqual(['drag@2', 'drag@62']);
  });

  test('a state saved 55 s earlier does not ring stale before the first new fix', () => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 0);
    watch.restartProcess(55);
    watch.advanceTime(5);
    watch.sendFixes(1, 0);
    expect(watch.rings).toEqual([]);
  });

  test('a long downtime rings immediately', () => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 0);
    watch.restartProcess(600);
    expect(watch.rings).toEqual(['gps_lost@601']);
  });

  test('a crash loop does not postpone the stale alarm', () => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 0);
    for (let restartCount = 0; restartCount < 3; restartCount++) watch.restartProcess(10);
    expect(watch.rings).toEqual(['stale@31']);
  });
});

describe('a suspension, which a clock that is set forward resembles', () => {
  function createSuspendedWatch() {
    const watch = new WatchDriver();
    watch.sendFixes(1, 0);
    watch.skipTime(3598);
    watch.advanceTime(1);
    return watch;
  }

  test('does not ring if fixes continue', () => {
    const watch = createSuspendedWatch();
    watch.sendFixes(60, 0);
    expect(watch.rings).toEqual([]);
  });

  test('rings after 15 s if they do not', () => {
    const watch = createSuspendedWatch();
    watch.advanceTime(60);
    expect(watch.rings).toEqual(['gps_lost@3615']);
  });

  test('rings immediately after a second suspension without a fix', () => {
    const watch = createSuspendedWatch();
    watch.skipTime(99);
    watch.advanceTime(1);
    expect(watch.rings).toEqual(['gps_lost@3700']);
  });
});

describe('gaps', () => {
  test.each([
    ['a GPS outage', 'no_gps', (watch) => watch.advanceTime(299)],
    ['a suspended process', 'app_stopped', (watch) => watch.skipTime(299)],
    ['a killed process', 'app_stopped', (watch) => watch.restartProcess(300)],
  ])('%s is recorded as %s', (_name, cause, interruptWatch) => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 0);
    interruptWatch(watch);
    watch.sendFixes(1, 0);
    const startedAt = START_TIME_MS + 1000;
    expect(watch.state.latestGap).toEqual({ cause, startedAt, endedAt: startedAt + 300_000 });
  });
});

describe('watchdog delay', () => {
  test('is the stale timeout plus 15 s', () => {
    expect(getWatchdogDelayMs(new WatchDriver().state)).toBe(45_000);
  });

  test('is at most 15 s past the end of a snooze', () => {
    const watch = new WatchDriver({ settings: { intervalS: 60 } });
    watch.sendFixes(2, 30);
    watch.dispatch({ type: 'silence' });
    expect(getWatchdogDelayMs(watch.state)).toBe(75_000);
  });
});

describe('for any sequence of events', () => {
  const fixStep = fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.nat(80), fc.constantFrom(3, 15, 60, null))
    .map(([count, distanceM, accuracyM]) => ['sendFixes', count, distanceM, { accuracyM }]);
  const step = fc.oneof(
    fixStep,
    fc.nat(150).map((seconds) => ['advanceTime', seconds]),
    fc.nat(100).map((pct) => ['sendBattery', pct]),
    fc.boolean().map((isOn) => ['dispatch', { type: 'provider', isOn }]),
    fc.constantFrom(['dispatch', { type: 'silence' }], ['dispatch', { type: 'acknowledge' }]),
  );

  function assertAfterEachStep(assertInvariant) {
    const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const watch = new WatchDriver();
      for (const [methodName, ...args] of steps) {
        watch[methodName](...args);
        assertInvariant(watch);
      }
    });
    fc.assert(property, { seed: 20, numRuns: 200 });
  }

  function expectRingWithin({ state }, kinds, maxDelayMs) {
    const ringTimes = getOpenAlarms(state)
      .filter(({ kind }) => kinds.includes(kind))
      .map(({ phase, resumeAt }) => (phase === 'sounding' ? 0 : (resumeAt ?? Infinity)));
    expect(Math.min(...ringTimes)).toBeLessThanOrEqual(state.clock.nowMs + maxDelayMs);
  }

  test('a boat outside for two fixes rings within 2 minutes', () => {
    assertAfterEachStep((watch) => {
      if (watch.state.consecutiveBreachCount >= 2) expectRingWithin(watch, ['drag'], 120_000);
    });
  });

  test('a stale position rings within 10 minutes', () => {
    assertAfterEachStep((watch) => {
      const fixAgeMs = watch.state.clock.nowMs - watch.state.gps.lastAcceptedAt;
      if (fixAgeMs >= 30_000) expectRingWithin(watch, ['stale', 'gps_lost'], 600_000);
    });
  });

  test('the state is unchanged by its stored form', () => {
    assertAfterEachStep(({ state }) => {
      const storedState = JSON.parse(JSON.stringify(state));
      expect(watchStateSchema.parse(storedState)).toEqual(storedState);
    });
  });
});
