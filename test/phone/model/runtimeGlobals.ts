import { AppProcess } from './appProcess';
import type { PhoneState } from './phoneState';

const realTimers = { setTimeout, setInterval, clearTimeout, clearInterval };
const realDateNow = Date.now;
const realPerformanceNow = performance.now;
const realWarn = console.warn;

/** Timers that are created outside the app's code, as by a test's server, stay real. */
function createTimerSetter(realSetter, repeats: boolean) {
  return (callback, delayMs = 0, ...args) => {
    if (!AppProcess.current) return realSetter(callback, delayMs, ...args);
    const timer = { callback, remainingMs: delayMs, intervalMs: repeats ? delayMs : null };
    AppProcess.current.timers.add(timer);
    return timer;
  };
}

/** Points the clocks and timers at the modelled phone, and collects warnings in `warnings`. */
export function installRuntimeGlobals(state: PhoneState, warnings: string[]) {
  function clearTimer(timer) {
    if (!state.process?.timers.delete(timer)) realTimers.clearTimeout(timer);
  }

  Date.now = () => state.wallMs;
  performance.now = () => state.process?.awakeMs ?? 0;
  console.warn = (...parts) => warnings.push(parts.join(' '));
  Object.assign(globalThis, {
    setTimeout: createTimerSetter(realTimers.setTimeout, false),
    setInterval: createTimerSetter(realTimers.setInterval, true),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  });
}

afterEach(() => {
  Date.now = realDateNow;
  performance.now = realPerformanceNow;
  console.warn = realWarn;
  Object.assign(globalThis, realTimers);
});
