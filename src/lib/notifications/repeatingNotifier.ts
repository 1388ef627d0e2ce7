import type { AlarmNotification, AlarmNotifier } from '@ports/alarmOutput';
import type { Clock } from '@ports/time';

import { LatestOperation } from '../latestOperation';

/** Applies to a post that has failed or has not settled. */
const RETRY_INTERVAL_MS = 3000;

interface RepeatingNotifierOptions extends Pick<AlarmNotifier, 'dismiss' | 'subscribe'> {
  clock: Clock;
  repeatIntervalMs: number;
  post(notification: AlarmNotification, alarmIds: string[]): Promise<unknown>;
}

/** Posts when the alarm changes, then once per `repeatIntervalMs`, since each post restarts the sound. */
export function createRepeatingNotifier(options: RepeatingNotifierOptions): AlarmNotifier {
  const operation = new LatestOperation();
  let lastPost: { key: string; repeatAt: number } | null = null;

  return {
    subscribe: options.subscribe,

    async show(notification, alarmIds) {
      const { monotonicMs } = options.clock.read();
      const key = [notification.title, notification.sound, ...alarmIds].join();
      if (lastPost?.key === key && monotonicMs < lastPost.repeatAt) return;

      const currentPost = { key, repeatAt: monotonicMs + RETRY_INTERVAL_MS };
      lastPost = currentPost;
      await operation.run(() => options.post(notification, alarmIds));
      currentPost.repeatAt = monotonicMs + options.repeatIntervalMs;
    },

    dismiss() {
      lastPost = null;
      return operation.run(options.dismiss);
    },
  };
}
