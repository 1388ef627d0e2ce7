import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { getDestination } from '@core/geo/geodesy';
import { watchSettingsSchema, type WatchSettings } from '@core/settings/settings';
import { reduceWatch } from '@core/watch/reduceWatch';
import type { WatchEvent } from '@core/watch/watchEvent';
import { getOpenAlarms, getWatchStatus } from '@core/watch/watchSelectors';
import { createWatchState, watchStateSchema, type WatchState } from '@core/watch/watchState';

import { createSetup, START_TIME_MS } from './fixtures';

const SESSION_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

/** Feeds the watch reducer on a manual clock and records each ring as `kind@second`. */
export class WatchDriver {
  state: WatchState;
  rings: string[] = [];
  wallMs = START_TIME_MS;
  private monotonicMs = 0;
  private readonly ringKeys = new Set();

  constructor({
    setup = {} as Partial<AnchorSetup>,
    settings = {} as Partial<WatchSettings>,
  } = {}) {
    const options = {
      sessionId: SESSION_ID,
      setup: createSetup(setup),
      settings: watchSettingsSchema.parse(settings),
    };
    this.state = createWatchState(options, { wallMs: this.wallMs, monotonicMs: 0 });
  }

  dispatch(event: WatchEvent) {
    const { wallMs, monotonicMs } = this;
    this.state = reduceWatch(this.state, event, { wallMs, monotonicMs });
    for (const { id, kind, phase, ringCount } of getOpenAlarms(this.state)) {
      const ringKey = `${id}/${ringCount}`;
      if (phase !== 'sounding' || this.ringKeys.has(ringKey)) continue;
      this.ringKeys.add(ringKey);
      this.rings.push(`${kind}@${(this.state.clock.nowMs - START_TIME_MS) / 1000}`);
    }
  }

  /** Advances both clocks without any event. */
  skipTime(seconds: number) {
    this.wallMs += seconds * 1000;
    this.monotonicMs += seconds * 1000;
  }

  /** Advances both clocks, with one tick per second. */
  advanceTime(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      this.skipTime(1);
      this.dispatch({ type: 'tick' });
    }
  }

  /** Delivers one fix per second, each `distanceM` from the anchor and dated `skewS` ahead. */
  sendFixes(count: number, distanceM: number, { bearingDeg = 0, skewS = 0, ...overrides } = {}) {
    for (let index = 0; index < count; index++) {
      this.skipTime(1);
      const position = getDestination(this.state.setup.anchor, bearingDeg, distanceM);
      const fix = { ...position, accuracyM: 5, t: this.wallMs + skewS * 1000, ...overrides };
      this.dispatch({ type: 'fix', fix });
    }
  }

  sendBattery(pct: number | null, isCharging = false) {
    this.sendFixes(1, 0);
    this.dispatch({ type: 'battery', reading: { pct, isCharging } });
  }

  /** Passes the state through its stored form into a new process. */
  restartProcess(downtimeS = 0) {
    this.state = watchStateSchema.parse(JSON.parse(JSON.stringify(this.state)));
    this.wallMs += downtimeS * 1000;
    this.monotonicMs = 0;
    this.dispatch({ type: 'restart' });
  }

  getStatus() {
    return getWatchStatus(this.state);
  }
}
