import type { Settings } from '@core/settings/settings';
import type { Ports } from '@ports/ports';

import { RetriedCall } from '../device/retriedCall';

const RETRY_INTERVAL_MS = 2000;
/** The notification is rescheduled once its deadline has moved this much later. */
const RESCHEDULE_INTERVAL_MS = 10_000;
/** A deadline that moves earlier by less than this is clock jitter, not a new deadline. */
const DEADLINE_TOLERANCE_MS = 1000;

const WATCHDOG_TEXT = {
  title: 'The anchor watch has stopped',
  body: 'This phone is no longer watching the boat. Open Riding Light to resume.',
};

/** Keeps postponing the system-scheduled alarm for as long as the app runs. */
export class WatchdogScheduler {
  /** Wall time, because Android triggers on the wall clock and follows a change to it. */
  private scheduledWallMs = -Infinity;
  private readonly scheduleCall: RetriedCall;
  /** Initially due, to cancel a notification left by an earlier process. */
  private readonly cancelCall: RetriedCall;

  constructor(private readonly ports: Ports) {
    this.scheduleCall = new RetriedCall('watchdog.schedule', ports.clock, RETRY_INTERVAL_MS);
    this.cancelCall = new RetriedCall('watchdog.cancel', ports.clock, RETRY_INTERVAL_MS);
  }

  /** `deadlineMs` is in monotonic time. One that has passed leaves the notification to ring. */
  setDeadline(deadlineMs: number, { sound, volume, vibrate }: Settings): void {
    const { wallMs, monotonicMs } = this.ports.clock.read();
    const delayMs = deadlineMs - monotonicMs;
    if (delayMs <= 0) return;

    const shiftMs = wallMs + delayMs - this.scheduledWallMs;
    if (shiftMs < -DEADLINE_TOLERANCE_MS || shiftMs >= RESCHEDULE_INTERVAL_MS) {
      this.scheduleCall.invalidate();
    }
    this.cancelCall.invalidate();
    this.scheduleCall.runIfDue(() => {
      this.scheduledWallMs = wallMs + delayMs;
      return this.ports.watchdog.schedule({ ...WATCHDOG_TEXT, sound, volume, vibrate }, delayMs);
    });
  }

  cancel(): void {
    this.scheduledWallMs = -Infinity;
    this.cancelCall.runIfDue(() => this.ports.watchdog.cancel());
  }
}
