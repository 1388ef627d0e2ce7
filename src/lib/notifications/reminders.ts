import * as Notifications from 'expo-notifications';

import type { Reminders } from '@ports/alarmOutput';

import { LatestOperation, type Operation } from '../latestOperation';

function createTrigger(
  delayMs: number,
  channelId?: string,
): Notifications.NotificationTriggerInput {
  if (delayMs <= 0) return channelId ? { channelId } : null;
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.ceil(delayMs / 1000),
    channelId,
  };
}

/** `ensureChannel` resolves to the ID of an Android channel. iOS has no channels. */
export function createReminders(ensureChannel?: () => Promise<string>): Reminders {
  const operationsById = new Map<string, LatestOperation>();

  function runOperation(id: string, operation: Operation): Promise<void> {
    const latestOperation = operationsById.get(id) ?? new LatestOperation();
    operationsById.set(id, latestOperation);
    return latestOperation.run(operation);
  }

  return {
    schedule: (id, { title, body }, delayMs) =>
      runOperation(id, async (isLatest) => {
        const channelId = await ensureChannel?.();
        if (!isLatest()) return;
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true },
          trigger: createTrigger(delayMs, channelId),
        });
      }),

    cancel: (id) =>
      runOperation(id, () =>
        Promise.all([
          Notifications.cancelScheduledNotificationAsync(id),
          Notifications.dismissNotificationAsync(id),
        ]),
      ),
  };
}
