import notifee, { EventType, type Event } from 'react-native-notify-kit';

import { Emitter } from '@core/runtime/emitter';
import type { AlarmAction } from '@core/watch/watchEvent';

import { parseAlarmAction } from '../notifications/alarmActions';

/** Call it while the bundle loads: a button press or a delivery can be what starts the process. */
export function registerNotificationEvents() {
  const actions = new Emitter<AlarmAction>();
  const deliveries = new Emitter();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.DELIVERED) deliveries.emit();
    if (type !== EventType.ACTION_PRESS) return;
    const action = parseAlarmAction(detail.pressAction?.id, detail.notification?.data);
    if (action) actions.emit(action);
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return { subscribeToActions: actions.subscribe, subscribeToDeliveries: deliveries.subscribe };
}
