import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

/** Renders nothing once the server has every deletion of a session. */
export function PendingDeletionNotice() {
  const { sync, account } = useServices();
  const sessionCount = useServiceState(sync.store, (state) => state.pendingDeletionIds.length);
  const isSignedIn = useServiceState(account.store, ({ user }) => user !== null);
  if (sessionCount === 0) return null;
  const sessions = sessionCount === 1 ? 'deleted session' : `${sessionCount} deleted sessions`;
  const condition = isSignedIn ? 'this phone is back online' : 'you sign in again';
  return (
    <Notice
      icon="cloud-clock-outline"
      message={`Deletion pending. Any link to the ${sessions} still works until ${condition}.`}
    />
  );
}
