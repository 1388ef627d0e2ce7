import { ANCHOR } from '../../../test/support/fixtures';
import { SimulatedWatch } from '../../../test/support/simulatedWatch';
import { WatchDriver } from '../../../test/support/watchDriver';
import { getDestination } from '../geo/geodesy';
import { createWatchSnapshot } from './watchSnapshot';

const HOLDING_SCENARIOS = [
  { name: 'fast yawing', before: {}, after: { yawAmplitudeDeg: 35, yawPeriodS: 90 } },
  { name: 'a 180° wind shift', before: { downwindDeg: 60 }, after: { downwindDeg: 240 } },
  { name: 'a calm followed by a blow', before: { windStrength: 0 }, after: { windStrength: 1 } },
  {
    name: 'the phone carried from bow to stern',
    before: { phoneAftM: 0 },
    after: { phoneAftM: 10 },
  },
];

/** A dragging boat whose warning is sounding, well inside its 66 m limit. */
function createWarnedWatch() {
  const watch = new SimulatedWatch({ setup: { manualRadiusM: 60 } });
  watch.runMinutes(60);
  watch.runUntilRing('drag_warning', { dragSpeedMPerS: 0.03 });
  return watch;
}

describe.each([1, 10, 60])('with a fix every %i s', (intervalS) => {
  describe.each([1, 2, 3])('and seed %i', (seed) => {
    it.each(HOLDING_SCENARIOS)('$name raises nothing', ({ before, after }) => {
      const watch = new SimulatedWatch({ seed, settings: { intervalS } });
      watch.runMinutes(60, before);
      watch.runMinutes(60, after);
      expect(watch.rings).toEqual([]);
    });
  });

  it.each([0.002, 0.03, 0.15])('a drag at %f m/s warns before a 55 m limit', (dragSpeedMPerS) => {
    const watch = new SimulatedWatch({ setup: { manualRadiusM: 50 }, settings: { intervalS } });
    watch.runMinutes(90);
    watch.runUntilRing('drag', { dragSpeedMPerS });
    expect(watch.getRingKinds()).toEqual(['drag_warning', 'drag']);
  });

  it.each([0.03, 0.15, 0.5])('measures a drift of %f m/s to a factor of two', (dragSpeedMPerS) => {
    const watch = new SimulatedWatch({ settings: { intervalS } });
    watch.runMinutes(30);
    watch.runUntilRing('drag', { dragSpeedMPerS });
    const { driftSpeedMPerS } = createWatchSnapshot(watch.state);
    expect(driftSpeedMPerS).toBeGreaterThan(dragSpeedMPerS / 2);
    expect(driftSpeedMPerS).toBeLessThan(dragSpeedMPerS * 2);
  });
});

describe('the early warning', () => {
  it.each([0.002, 0.03, 0.15])('precedes the automatic circle at %f m/s', (dragSpeedMPerS) => {
    const watch = new SimulatedWatch({ settings: { intervalS: 2 } });
    watch.runMinutes(90);
    watch.runUntilRing('drag', { dragSpeedMPerS });
    expect(watch.getRingKinds()).toEqual(['drag_warning', 'drag']);
  });

  it.each([1, 2, 3, 4, 5])('precedes the automatic circle at one knot, with seed %i', (seed) => {
    const watch = new SimulatedWatch({ seed, settings: { intervalS: 2 } });
    watch.runMinutes(60);
    watch.runUntilRing('drag', { dragSpeedMPerS: 0.5 });
    expect(watch.getRingKinds()).toEqual(['drag_warning', 'drag']);
  });

  it('needs a learnt swing', () => {
    const watch = new WatchDriver({ setup: { manualRadiusM: 60 } });
    watch.sendFixes(300, 20);
    watch.sendFixes(300, 55);
    expect(watch.rings).toEqual([]);
  });

  it('can be switched off without affecting the drag alarm', () => {
    const [enabled, disabled] = [true, false].map((alertDragWarning) => {
      const watch = new SimulatedWatch({ settings: { alertDragWarning } });
      watch.runMinutes(60);
      watch.runUntilRing('drag', { dragSpeedMPerS: 0.03 });
      return watch;
    });
    expect(enabled.getRingKinds()).toEqual(['drag_warning', 'drag']);
    expect(disabled.rings).toEqual([enabled.rings[1]]);
  });

  it('does not repeat once acknowledged, and the drag alarm still rings', () => {
    const watch = createWarnedWatch();
    watch.dispatch({ type: 'acknowledge' });
    watch.runUntilRing('drag');
    expect(watch.getRingKinds()).toEqual(['drag_warning', 'drag']);
  });

  it('does not pass its silence on to the drag alarm', () => {
    const watch = createWarnedWatch();
    watch.dispatch({ type: 'silence' });
    watch.sendFixes(2, 70);
    expect(watch.state.alarms.drag.phase).toBe('sounding');
  });

  it('sounds again after a silence while the boat keeps moving', () => {
    const watch = createWarnedWatch();
    watch.dispatch({ type: 'silence' });
    watch.runMinutes(1);
    expect(watch.getRingKinds()).toEqual(['drag_warning', 'drag_warning']);
  });

  it('closes when the drag alarm opens', () => {
    const watch = createWarnedWatch();
    watch.runUntilRing('drag');
    expect(watch.state.alarms.drag_warning.phase).toBe('closed');
  });

  it('closes when the user lets out rode', () => {
    const watch = createWarnedWatch();
    watch.adjustSetup({ rodeM: 40 });
    expect(watch.state.alarms.drag_warning.phase).toBe('closed');
  });

  it('is not raised for a boat that is already outside', () => {
    const watch = new WatchDriver({ settings: { alertDrag: false } });
    watch.sendFixes(1800, 20);
    watch.sendFixes(300, 60);
    expect(watch.rings).toEqual([]);
  });

  it('is not raised by moving the pin', () => {
    const watch = new SimulatedWatch({ setup: { manualRadiusM: 60 } });
    watch.runMinutes(60);
    watch.adjustSetup({ anchor: getDestination(ANCHOR, 240, 20) });
    watch.runMinutes(60);
    expect(watch.rings).toEqual([]);
  });

  it.each([{ rodeM: 45 }, { manualRadiusM: 55 }])(
    'is not raised by more rode, entered as %j',
    (changes) => {
      const watch = new SimulatedWatch();
      watch.runMinutes(60);
      watch.adjustSetup(changes);
      watch.runMinutes(60, { reachM: 44 });
      expect(watch.rings).toEqual([]);
    },
  );
});

it('reports settling, then holding, then moving', () => {
  const watch = new SimulatedWatch({ setup: { manualRadiusM: 60 } });
  watch.runMinutes(10);
  expect(createWatchSnapshot(watch.state).motion).toBe('settling');
  watch.runMinutes(30);
  expect(createWatchSnapshot(watch.state)).toMatchObject({
    motion: 'holding',
    driftSpeedMPerS: null,
  });
  watch.runMinutes(12, { dragSpeedMPerS: 0.03 });
  expect(createWatchSnapshot(watch.state)).toMatchObject({ motion: 'moving', status: 'armed' });
});
