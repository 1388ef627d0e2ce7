import { runGuarded } from '@core/runtime/runGuarded';
import type { AlarmNotification, Watchdog } from '@ports/alarmOutput';
import type { AppLifecycle } from '@ports/time';

import { LatestOperation } from '../latestOperation';

interface WatchdogSeriesOptions {
  lifecycle: AppLifecycle;
  notificationCount: number;
  spacingMs: number;
  /** Replaces the pending notification with this `id`, and leaves a delivered one alone. */
  schedulePending(id: string, notification: AlarmNotification, delayMs: number): Promise<unknown>;
  cancelPending(id: string): Promise<void>;
  dismissDelivered(id: string): Promise<void>;
}

/**
 * A watchdog made of several notifications with fixed IDs. One that has rung stays until the app
 * is opened, because a watch that resumes in the background may have lost its right to run there.
 */
export function createWatchdogSeries(options: WatchdogSeriesOptions): Watchdog {
  const { lifecycle, schedulePending, cancelPending, dismissDelivered } = options;
  const entries = Array.from({ length: options.notificationCount }, (_, index) => ({
    id: `watchdog-${index}`,
    offsetMs: index * options.spacingMs,
    operation: new LatestOperation(),
  }));

  function dismissInForeground(isForeground: boolean): void {
    if (!isForeground) return;
    for (const { id } of entries) void runGuarded(`Dismissing ${id}`, () => dismissDelivered(id));
  }
  lifecycle.subscribe(dismissInForeground);

  return {
    async schedule(notification, delayMs) {
      dismissInForeground(lifecycle.isForeground());
      await Promise.all(
        entries.map(({ id, offsetMs, operation }) =>
          operation.run(() => schedulePending(id, notification, delayMs + offsetMs)),
        ),
      );
    },

    async cancel() {
      await Promise.all(
        entries.map(({ id, operation }) =>
          operation.run(() => Promise.all([cancelPending(id), dismissDelivered(id)])),
        ),
      );
    },
  };
}
