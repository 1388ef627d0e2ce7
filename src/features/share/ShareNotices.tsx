import { router } from 'expo-router';

import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

import { useShareEntries } from './useShareEntries';

/** False if the server takes no status from this watch, so that a link would never show the boat. */
export function useCanLinkFollowWatch(): boolean {
  const status = useServiceState(useServices().sync.store, (state) => state.status);
  return status !== 'not_primary' && status !== 'replaced' && status !== 'rejected';
}

export function ShareErrorNotice() {
  const errorMessage = useServiceState(useServices().share.store, (state) => state.errorMessage);
  return errorMessage !== null && <Notice message={errorMessage} />;
}

/** Says why a link to the running watch cannot be shared now, and what to do instead. */
export function LinkProblemNotice() {
  const { share, sync } = useServices();
  const isRejected = useServiceState(sync.store, ({ status }) => status === 'rejected');
  const isAwaitingLink = useServiceState(share.store, ({ awaitedLink }) => awaitedLink !== null);
  const hasQueuedLink = useShareEntries().some(({ status }) => status === 'queued');
  const canLinkFollowWatch = useCanLinkFollowWatch();

  if (isRejected) {
    return (
      <Notice message="Links can no longer follow this watch. Stop it and arm again to share." />
    );
  }
  if (!canLinkFollowWatch) {
    return (
      <Notice
        message="Links follow the primary phone. Make this device primary to share its watch."
        action={{ label: 'Go to Crew', onPress: () => router.dismissTo('/crew') }}
      />
    );
  }
  if (!hasQueuedLink || isAwaitingLink) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      message="No connection, so the link is queued. You can send the position as text now."
    />
  );
}
