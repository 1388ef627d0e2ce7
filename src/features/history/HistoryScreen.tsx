import { router } from 'expo-router';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PendingDeletionNotice } from '@features/share/PendingDeletionNotice';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { EmptyState } from '@ui/components/EmptyState';
import { Notice } from '@ui/components/Notice';
import { Screen } from '@ui/components/Screen';
import { SPACING } from '@ui/metrics';

import { LoadingState } from './LoadingState';
import { SessionCard } from './SessionCard';

function EmptyHistory() {
  const { sessionList } = useServices();
  const status = useServiceState(sessionList.store, (state) => state.status);
  if (status === 'loading') return <LoadingState label="Loading history" />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="database-alert-outline"
        title="History can’t be read"
        message="This phone’s storage didn’t answer. Nothing has been deleted, and alarms still work."
      >
        <ActionButton
          variant="main"
          label="Try again"
          onPress={() => void sessionList.loadFirstPage()}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="history"
      title="No nights at anchor yet"
      message="Each watch that you arm on this phone is saved here, with its track and alarms."
    >
      <ActionButton variant="main" label="Go to the chart" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

export function HistoryScreen() {
  const { sessionList, storageHealth, sync } = useServices();
  const entries = useServiceState(sessionList.store, (state) => state.entries);
  const hasFailedWrites = useServiceState(storageHealth, (health) => health.hasFailedWrites);
  const hasPendingDeletion = useServiceState(
    sync.store,
    (state) => state.pendingDeletionIds.length > 0,
  );
  useEffect(() => {
    void sessionList.loadFirstPage();
  }, [sessionList]);

  const notices = (
    <View style={styles.notices}>
      {hasFailedWrites && (
        <Notice message="The latest records aren’t saved yet. Delete an old session or free up space on this phone." />
      )}
      <PendingDeletionNotice />
    </View>
  );
  return (
    <Screen isTab title="History" isScrollable={false}>
      <FlatList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SessionCard entry={item} />}
        onEndReached={() => void sessionList.loadNextPage()}
        onEndReachedThreshold={0.5}
        ListHeaderComponent={hasFailedWrites || hasPendingDeletion ? notices : null}
        ListEmptyComponent={EmptyHistory}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  notices: { gap: SPACING.md },
});
