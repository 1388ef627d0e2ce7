import { router } from 'expo-router';

import { usePremiumGate } from '@features/paywall/usePremiumGate';
import { useServices, useServiceState } from '@state/servicesContext';
import { Notice, type NoticeProps } from '@ui/components/Notice';

import { useShareEntries } from './useShareEntries';

const NOTICES = {
  notPremium: {
    tone: 'neutral',
    message: 'Sharing needs Premium. You can still revoke your links.',
  },
  noWatch: {
    tone: 'neutral',
    icon: 'anchor',
    message: 'There is no watch to share. Drop anchor and arm first.',
  },
  secondary: { tone: 'neutral', message: 'Links are made on the phone that keeps the watch.' },
  rejected: { message: 'Links can no longer follow this watch. Stop it and arm again to share.' },
  notPrimary: {
    message: 'Links follow the primary phone. Make this device primary to share its watch.',
    action: { label: 'Go to Crew', onPress: () => router.dismissTo('/crew') },
  },
  queued: {
    icon: 'cloud-off-outline',
    message: 'No connection, so the link is queued. You can send the position as text now.',
  },
} satisfies Record<string, NoticeProps>;

/** False if the server takes no status from this watch, so that a link would never show the boat. */
export function useCanLinkFollowWatch(): boolean {
  const status = useServiceState(useServices().sync.store, (state) => state.status);
  return status !== 'not_primary' && status !== 'replaced' && status !== 'rejected';
}

/** Gives the most pressing reason why a link cannot be shared now, and what to do instead. */
export function ShareNotice() {
  const { boat, share, sync, watch } = useServices();
  const { errorMessage, awaitedLink } = useServiceState(share.store, (state) => state);
  const hasWatch = useServiceState(watch.store, ({ state }) => state !== null);
  const isSecondary = useServiceState(boat.store, ({ role }) => role === 'secondary');
  const isRejected = useServiceState(sync.store, ({ status }) => status === 'rejected');
  const hasQueuedLink = useShareEntries().some(({ status }) => status === 'queued');
  const canLinkFollowWatch = useCanLinkFollowWatch();
  const { isPremium } = usePremiumGate();

  if (errorMessage) return <Notice message={errorMessage} />;
  if (isSecondary && !hasWatch) return <Notice {...NOTICES.secondary} />;
  if (!isPremium) return <Notice {...NOTICES.notPremium} />;
  if (!hasWatch) return <Notice {...NOTICES.noWatch} />;
  if (isRejected) return <Notice {...NOTICES.rejected} />;
  if (!canLinkFollowWatch) return <Notice {...NOTICES.notPrimary} />;
  if (hasQueuedLink && !awaitedLink) return <Notice {...NOTICES.queued} />;
  return null;
}
