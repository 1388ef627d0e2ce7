import type { AnchorDraft } from '@core/anchor/anchorDraft';
import { getPositionWarning } from '@core/anchor/positionWarning';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

/** Warnings about an open draft, shown above the chart. */
export function DraftNotices({ draft }: { draft: AnchorDraft }) {
  const { reminder } = useServices().anchorDraft;
  const isReminderDue = useServiceState(reminder.store, (state) => state.isDue);
  const positionWarning = getPositionWarning(draft, useSettings());
  return (
    <>
      {isReminderDue && (
        <Notice icon="bell-off-outline" message="Nothing is watching the anchor. Tap Arm." />
      )}
      {positionWarning !== null && <Notice icon="crosshairs-question" message={positionWarning} />}
    </>
  );
}
