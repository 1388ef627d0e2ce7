import { EventEmitter } from 'node:events';

/** A number delays the call by that many seconds. */
export type NativeFault = 'reject' | 'hang' | number;

/** One run of the app. Everything here is lost when the process ends. */
export class AppProcess {
  /** The process whose code is on the stack, which owns the timers that are created. */
  static current: AppProcess | null = null;

  isAlive = true;
  isFrozen = false;
  isVibrating = false;
  keepsScreenOn = false;
  /** True for a process that expo-task-manager started, until it gets a screen. */
  isOwnedByTaskManager = false;
  /** The value of `performance.now`. */
  awakeMs = 0;
  /** How much longer the system lets the process run without a reason to stay alive. */
  graceS = 0;
  readonly timers = new Set<{ callback; remainingMs: number; intervalMs: number | null }>();
  private readonly events = new EventEmitter().setMaxListeners(0);
  private delayedCalls: { remainingS: number; complete }[] = [];

  /** Each entry of `faults` applies once, to the next native call of that name. */
  constructor(private readonly faults: Map<string, NativeFault>) {}

  runCode(code) {
    const previous = AppProcess.current;
    AppProcess.current = this;
    try {
      return code();
    } finally {
      AppProcess.current = previous;
    }
  }

  addListener(eventName: string, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  emitEvent(eventName: string, payload?) {
    this.runCode(() => this.events.emit(eventName, payload));
  }

  /** Turns each function of `effects` into an asynchronous native call. */
  createNativeCalls(effects: Record<string, (...args) => unknown>) {
    return Object.fromEntries(
      Object.entries(effects).map(([name, effect]) => [
        name,
        (...args) => this.callNative(name, () => effect(...args)),
      ]),
    );
  }

  advanceTimers() {
    for (const timer of [...this.timers]) {
      timer.remainingMs -= 1000;
      if (timer.remainingMs > 0) continue;
      if (timer.intervalMs === null) this.timers.delete(timer);
      else timer.remainingMs = timer.intervalMs;
      this.runCode(timer.callback);
    }
  }

  advanceDelayedCalls() {
    for (const call of this.delayedCalls) {
      call.remainingS -= 1;
      if (call.remainingS === 0) call.complete();
    }
    this.delayedCalls = this.delayedCalls.filter((call) => call.remainingS > 0);
  }

  private async callNative(name: string, effect) {
    const fault = this.faults.get(name);
    this.faults.delete(name);
    if (fault === 'reject') throw new Error(`${name} was rejected`);
    if (typeof fault === 'number') {
      await new Promise((complete) => this.delayedCalls.push({ remainingS: fault, complete }));
    }
    return fault === 'hang' || !this.isAlive ? new Promise(() => {}) : effect();
  }
}
