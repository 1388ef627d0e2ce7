import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

/** Names who has acknowledged the alarm's current ring. Renders nothing until someone has. */
export function AcknowledgementNotice({ alarmId }: { alarmId: string }) {
  const { acknowledgements, snapshot } = useServiceState(
    useServices().crew.store,
    (state) => state,
  );
  const names = acknowledgements
    .filter((acknowledgement) => acknowledgement.alarmId === alarmId)
    .map(({ deviceName }) => deviceName);
  const alarm = snapshot?.alarms.find(({ id }) => id === alarmId);
  if (alarm?.phase === 'acknowledged') names.unshift('the skipper');
  if (names.length === 0) return null;

  return (
    <Notice
      tone="neutral"
      icon="account-check-outline"
      message={`Acknowledged by ${names.join(', ')}`}
    />
  );
}
