import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import type { Settings } from '@core/settings/settings';
import type { Ports } from '@ports/ports';

const RESCHEDULE_INTERVAL_MS = 10_000;
/** A deadline that moves earlier by less than this is clock jitter, not a new deadline. */
const DEADLINE_TOLERANCE_MS = 1000;

const WATCHDOG_TEXT = {
  title: 'The anchor watch has stopped',
  body: 'This phone is no longer watching the boat. Open Riding Light to resume.',
};

/** Keeps postponing the system-scheduled alarm for as long as the app runs. */
export class WatchdogScheduler {
  /** `unknown` covers a notification left by an earlier process and a failed cancellation. */
  private status: 'unknown' | 'scheduled' | 'cancelled' = 'unknown';
  /** Wall time, because Android triggers on the wall clock and follows a change to it. */
  private deadlineWallMs = 0;
  private readonly throttle = new Throttle(RESCHEDULE_INTERVAL_MS);

  constructor(private readonly ports: Ports) {}

  async postpone(delayMs: number, { sound, volume, vibrate }: Settings): Promise<void> {
    const { wallMs, monotonicMs } = this.ports.clock.read();
    const shiftMs = wallMs + delayMs - this.deadlineWallMs;
    const hasDeadlineJumped = shiftMs < -DEADLINE_TOLERANCE_MS || shiftMs > RESCHEDULE_INTERVAL_MS;
    if (this.status !== 'scheduled' || hasDeadlineJumped) this.throttle.reset();
    if (!this.throttle.tryAcquire(monotonicMs)) return;

    this.status = 'scheduled';
    this.deadlineWallMs = wallMs + delayMs;
    const isScheduled = await runGuarded('watchdog.schedule', () =>
      this.ports.watchdog.schedule({ ...WATCHDOG_TEXT, sound, volume, vibrate }, delayMs),
    );
    if (!isScheduled) this.throttle.reset();
  }

  async cancel(): Promise<void> {
    if (this.status === 'cancelled') return;
    this.status = 'cancelled';
    const isCancelled = await runGuarded('watchdog.cancel', () => this.ports.watchdog.cancel());
    if (!isCancelled) this.status = 'unknown';
  }
}
