import type { Session } from '@core/session/session';
import { getSessionStatus } from '@core/session/sessionSummary';
import { formatSessionTime } from '@core/session/sessionText';
import { useIsSessionRunning } from '@features/history/useIsSessionRunning';
import { Notice } from '@ui/components/Notice';

export function SessionNotices({ session }: { session: Session }) {
  const { id, summary, isIncomplete } = session;
  const status = getSessionStatus(summary, useIsSessionRunning(id));
  const endTime = formatSessionTime(summary, summary.recordedUntil);
  return (
    <>
      {status === 'running' && (
        <Notice tone="neutral" icon="anchor" message={`In progress. Shown up to ${endTime}.`} />
      )}
      {status === 'interrupted' && (
        <Notice
          message={`Interrupted at ${endTime}. The app stopped and this watch was not resumed.`}
        />
      )}
      {isIncomplete && (
        <Notice message="Part of this session couldn’t be read. The rest is shown here." />
      )}
    </>
  );
}
