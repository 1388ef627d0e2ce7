import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShareEntry } from '@core/share/shareList';
import { formatClockTime, formatDate } from '@core/units/time';
import type { ShareLink } from '@core/wire/share';
import { useDisplayedWatch } from '@features/watch/useDisplayedWatch';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { Row, type RowProps } from '@ui/components/Row';
import { SPACING } from '@ui/metrics';

function EntryLayout({ children, ...rowProps }: RowProps & { children?: ReactNode }) {
  return (
    <View role="group" aria-label={rowProps.title}>
      <Row {...rowProps} />
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

function describeCreation({ createdAt }: ShareLink): string {
  const epochMs = Date.parse(createdAt);
  return `Made ${formatDate(epochMs)}, ${formatClockTime(epochMs)}`;
}

function useLinkTitle({ sessionId }: ShareLink): string {
  const isPrimary = useServiceState(useServices().boat.store, ({ role }) => role === 'primary');
  if (useDisplayedWatch()?.sessionId === sessionId) return 'Link to this watch';
  // Only the primary can be sure that no other watch is running.
  return isPrimary ? 'Link to an earlier watch' : 'Link to another watch';
}

function ActiveLinkRow({ link }: { link: ShareLink }) {
  const { share } = useServices();
  const title = useLinkTitle(link);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <EntryLayout icon="link-variant" title={title} description={describeCreation(link)}>
      <ActionButton
        label="Share again"
        style={styles.action}
        onPress={() => void share.sendLink(link)}
      />
      <ActionButton
        variant="destructive"
        label="Revoke"
        style={styles.action}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Revoke this link?"
          message="It stops working for everyone who has it. This can’t be undone."
          confirmLabel="Revoke link"
          onConfirm={() => share.revokeLink(link.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </EntryLayout>
  );
}

export function ShareEntryRow({ entry }: { entry: ShareEntry }) {
  const { share } = useServices();
  switch (entry.status) {
    case 'active':
      return <ActiveLinkRow link={entry} />;
    case 'queued':
      return (
        <EntryLayout
          icon="cloud-clock-outline"
          title="Link queued"
          description="It can be shared from here once this phone is back online."
        >
          <ActionButton
            label="Cancel link"
            style={styles.action}
            onPress={() => share.revokeLink(entry.id)}
          />
        </EntryLayout>
      );
    case 'revoking':
      return (
        <EntryLayout
          icon="cloud-clock-outline"
          title="Revoke pending"
          description={`${describeCreation(entry)}. It still works until this phone is back online.`}
        />
      );
  }
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  action: { flexGrow: 1 },
});
