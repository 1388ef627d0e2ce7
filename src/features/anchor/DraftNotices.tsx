import { router } from 'expo-router';

import { getPositionWarning } from '@core/anchor/positionWarning';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

const CHECK_GPS_ACTION = { label: 'Check GPS', onPress: () => router.navigate('/readiness') };

/** Warnings about an open draft, shown above the chart. */
export function DraftNotices() {
  const { anchorDraft } = useServices();
  const settings = useSettings();
  const draft = useServiceState(anchorDraft.store, (state) => state.draft);
  const isReminderDue = useServiceState(anchorDraft.reminder.store, (state) => state.isDue);
  const positionWarning = draft && getPositionWarning(draft, settings);
  return (
    <>
      {isReminderDue && (
        <Notice icon="bell-off-outline" message="Nothing is watching the anchor. Tap Arm." />
      )}
      {positionWarning !== null && (
        <Notice
          icon="crosshairs-question"
          message={positionWarning}
          action={draft?.anchor ? undefined : CHECK_GPS_ACTION}
        />
      )}
    </>
  );
}
