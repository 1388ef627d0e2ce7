import { z } from 'zod';

import type { AlarmAction } from '@core/watch/watchEvent';

export const ALARM_NOTIFICATION_ID = 'alarm';

export const ALARM_BUTTONS: { type: AlarmAction['type']; title: string }[] = [
  { type: 'silence', title: 'Silence 60 s' },
  { type: 'acknowledge', title: 'Acknowledge' },
];

const alarmDataSchema = z.object({ alarmIds: z.string() });

/** One string, because notify-kit does not accept arrays in notification data. */
export function createAlarmData(alarmIds: string[]): z.infer<typeof alarmDataSchema> {
  return { alarmIds: alarmIds.join(',') };
}

/** Null for anything but a button: opening or dismissing a notification acknowledges nothing. */
export function parseAlarmAction(actionId: string | undefined, data: unknown): AlarmAction | null {
  const button = ALARM_BUTTONS.find(({ type }) => type === actionId);
  const alarmData = alarmDataSchema.safeParse(data).data;
  if (!button || !alarmData) return null;
  return { type: button.type, alarmIds: alarmData.alarmIds.split(',') };
}
