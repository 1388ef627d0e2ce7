import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';

import { PendingDeletionNotice } from './PendingDeletionNotice';
import { ShareEntryRow } from './ShareEntryRow';
import { useShareEntries } from './useShareEntries';

/** Asks the server for the links on mounting, and again on `retry`. */
function useLinkRefresh() {
  const { share, account } = useServices();
  const hasBoat = useServiceState(account.store, ({ boat }) => boat !== null);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  useEffect(() => {
    if (!hasBoat || status !== 'loading') return;
    void share.list.refreshLinks().then((isFresh) => setStatus(isFresh ? 'ready' : 'failed'));
  }, [share, hasBoat, status]);
  return { status: hasBoat ? status : 'ready', retry: () => setStatus('loading') };
}

export function LinkList() {
  const awaitedLink = useServiceState(useServices().share.store, (state) => state.awaitedLink);
  // The main button shows the progress of the awaited link.
  const entries = useShareEntries().filter(({ id }) => id !== awaitedLink?.shareId);
  const { status, retry } = useLinkRefresh();
  return (
    <>
      <PendingDeletionNotice />
      <Section title="Active links">
        {entries.map((entry) => (
          <ShareEntryRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && (
          <Row
            icon="link-variant"
            title={status === 'ready' ? 'No active links' : 'No links on this phone'}
            description="Anyone with a link sees the boat’s name and position in a browser, with no app. It shows one watch, until you revoke it."
            trailing={status === 'loading' && <ActivityIndicator aria-label="Looking for links" />}
          />
        )}
      </Section>
      {status === 'failed' && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message="This list couldn’t be updated. A link made on another phone may be missing."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </>
  );
}
