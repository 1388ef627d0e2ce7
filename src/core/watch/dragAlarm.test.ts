import { WatchDriver } from '../../../test/support/watchDriver';

function createDraggingWatch() {
  const watch = new WatchDriver();
  watch.sendFixes(2, 30);
  return watch;
}

describe('the drag rule, with a 25 m limit', () => {
  test('two consecutive fixes outside ring', () => {
    expect(createDraggingWatch().rings).toEqual(['drag@2']);
  });

  test('a fix inside breaks the run', () => {
    const watch = new WatchDriver();
    for (const distanceM of [30, 24, 30]) watch.sendFixes(1, distanceM);
    expect(watch.rings).toEqual([]);
  });

  test.each([
    [34.9, []],
    [35.1, ['drag@1']],
  ])('one fix at %d m with 5 m accuracy gives %j', (distanceM, expectedRings) => {
    const watch = new WatchDriver();
    watch.sendFixes(1, distanceM);
    expect(watch.rings).toEqual(expectedRings);
  });

  test('fixes worse than the accuracy threshold do not ring', () => {
    const watch = new WatchDriver();
    watch.sendFixes(5, 400, { accuracyM: 20.1 });
    expect(watch.rings).toEqual([]);
  });

  test('fixes exactly at the accuracy threshold are accepted', () => {
    const watch = new WatchDriver();
    watch.sendFixes(2, 30, { accuracyM: 20 });
    expect(watch.rings).toEqual(['drag@2']);
  });

  test('a rejected fix does not break the run', () => {
    const watch = new WatchDriver();
    watch.sendFixes(1, 30);
    watch.sendFixes(1, 0, { accuracyM: 50 });
    watch.sendFixes(1, 30);
    expect(watch.rings).toEqual(['drag@3']);
  });

  test('fixes that arrive faster than the interval are all judged', () => {
    const watch = new WatchDriver({ settings: { intervalS: 60 } });
    watch.sendFixes(2, 30);
    expect(watch.rings).toEqual(['drag@2']);
  });

  test.each([
    { lat: -17, lon: 179.9999 },
    { lat: 0, lon: 0 },
    { lat: 78, lon: 15 },
  ])('the limit holds around %j', (anchor) => {
    const watch = new WatchDriver({ setup: { anchor } });
    watch.sendFixes(2, 24.9, { bearingDeg: 90 });
    watch.sendFixes(2, 25.1, { bearingDeg: 90 });
    expect(watch.rings).toEqual(['drag@4']);
  });

  test('the alarm keeps sounding after the boat returns inside', () => {
    const watch = createDraggingWatch();
    watch.sendFixes(100, 10);
    expect(watch.state.alarms.drag).toMatchObject({ phase: 'sounding', isCauseActive: false });
  });

  test('with the drag alert off, the status reports the breach without a ring', () => {
    const watch = new WatchDriver({ settings: { alertDrag: false } });
    watch.sendFixes(2, 30);
    expect(watch.rings).toEqual([]);
    expect(watch.getStatus()).toBe('alarm');
  });
});

describe('after Silence', () => {
  let watch;
  beforeEach(() => {
    watch = createDraggingWatch();
    watch.dispatch({ type: 'silence' });
  });

  test('it resumes after 60 s if the boat is still outside', () => {
    watch.sendFixes(70, 30);
    expect(watch.rings).toEqual(['drag@2', 'drag@62']);
  });

  test('it resumes after 60 s if the position is unknown', () => {
    watch.sendFixes(1, 10);
    watch.advanceTime(59);
    expect(watch.rings).toContain('drag@62');
  });

  test('it is latched if the boat is back inside', () => {
    watch.sendFixes(70, 10);
    expect(watch.state.alarms.drag.phase).toBe('latched');
  });

  test('a latched alarm rings when the boat leaves again', () => {
    watch.sendFixes(70, 10);
    watch.sendFixes(2, 30);
    expect(watch.rings).toEqual(['drag@2', 'drag@74']);
  });

  test('a second Silence does not extend the snooze', () => {
    watch.sendFixes(30, 30);
    watch.dispatch({ type: 'silence' });
    watch.sendFixes(30, 30);
    expect(watch.rings).toEqual(['drag@2', 'drag@62']);
  });
});

describe('after Acknowledge while outside', () => {
  let watch;
  beforeEach(() => {
    watch = createDraggingWatch();
    watch.dispatch({ type: 'acknowledge' });
  });

  test('the status stays alarm', () => {
    watch.sendFixes(10, 30);
    expect(watch.getStatus()).toBe('alarm');
  });

  test('it rings again after 2 minutes', () => {
    watch.sendFixes(130, 30);
    expect(watch.rings).toEqual(['drag@2', 'drag@122']);
  });

  test('it rings again 15 m further out', () => {
    watch.sendFixes(1, 44.9);
    watch.sendFixes(1, 45.1);
    expect(watch.rings).toEqual(['drag@2', 'drag@4']);
  });

  test('leaving after a return inside is a new alarm', () => {
    watch.sendFixes(1, 10);
    watch.sendFixes(2, 30);
    expect(watch.rings).toEqual(['drag@2', 'drag@5']);
    expect(watch.state.alarmCount).toBe(2);
  });
});
