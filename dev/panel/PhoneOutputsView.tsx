import { useStore } from 'zustand';

import { formatDuration } from '@core/units/time';
import type { AlarmAction } from '@core/watch/watchEvent';

import { ControlGroup, type PanelProps } from './controls';

/** Shows what a real phone would play, post or schedule. */
export function PhoneOutputsView({ simulator: { phone, clock } }: PanelProps) {
  const { siren, isVibrating, notification, watchdog, reminders, sharedText } = useStore(
    phone.outputs,
  );

  function formatDelay(dueAt: number): string {
    return formatDuration(dueAt - clock.read().wallMs);
  }

  function sendAction(type: AlarmAction['type']) {
    phone.notificationActions.emit({ type, alarmIds: notification?.alarmIds });
  }

  return (
    <ControlGroup title="Outputs">
      <p>
        Speaker: {siren?.sound ?? 'off'}. Motor: {isVibrating ? 'on' : 'off'}. Watchdog:{' '}
        {watchdog ? `due in ${formatDelay(watchdog.dueAt)}` : 'off'}.
      </p>
      {reminders.map(({ id, title, dueAt }) => (
        <p key={id}>
          Notification in {formatDelay(dueAt)}: {title}
        </p>
      ))}
      {sharedText && <p>Share sheet: {sharedText}</p>}
      {notification && (
        <>
          <p>
            Lock screen: {notification.title}. {notification.body}
          </p>
          <button onClick={() => sendAction('silence')}>Lock screen: silence</button>
          <button onClick={() => sendAction('acknowledge')}>Lock screen: acknowledge</button>
        </>
      )}
    </ControlGroup>
  );
}
