import { Emitter } from '@core/runtime/emitter';
import type { Ticker } from '@ports/time';

const TICK_INTERVAL_MS = 1000;

export function createIosTicker(): Ticker {
  const ticks = new Emitter();
  setInterval(() => ticks.emit(), TICK_INTERVAL_MS);
  return {
    subscribe: ticks.subscribe,
    // iOS runs timers for as long as background location keeps the process running.
    setBackgroundEnabled: async () => {},
  };
}
