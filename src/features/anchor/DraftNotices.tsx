import { router } from 'expo-router';

import type { AnchorDraft } from '@core/anchor/anchorDraft';
import { getPositionWarning } from '@core/anchor/positionWarning';
import { findLocationAccessProblem } from '@core/readiness/checkProblems';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

import { useProblemAction } from '../readiness/useProblemAction';

const CHECK_GPS_ACTION = { label: 'Check GPS', onPress: () => router.navigate('/readiness') };

function PositionNotice({ draft }: { draft: AnchorDraft }) {
  const results = useServiceState(useServices().readiness.store, (state) => state.results);
  const accessProblem = findLocationAccessProblem(results ?? {});
  const accessAction = useProblemAction(accessProblem);
  const warning = getPositionWarning(draft, useSettings());
  if (accessProblem) {
    return <Notice icon="crosshairs-off" message={accessProblem.summary} action={accessAction} />;
  }
  if (warning === null) return null;
  return (
    <Notice
      icon="crosshairs-question"
      message={warning}
      action={draft.anchor ? undefined : CHECK_GPS_ACTION}
    />
  );
}

/** Warnings about an open draft, shown above the chart. */
export function DraftNotices() {
  const { anchorDraft } = useServices();
  const draft = useServiceState(anchorDraft.store, (state) => state.draft);
  const isReminderDue = useServiceState(anchorDraft.reminder.store, (state) => state.isDue);
  return (
    <>
      {isReminderDue && (
        <Notice icon="bell-off-outline" message="Nothing is watching the anchor. Tap Arm." />
      )}
      {draft && <PositionNotice draft={draft} />}
    </>
  );
}
