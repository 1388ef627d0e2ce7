import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { EmptyState } from '@ui/components/EmptyState';
import { navigateBack } from '@ui/components/Screen';
import { usePalette } from '@ui/theme';

function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const palette = usePalette();
  const isWatching = useServiceState(useServices().watch.store, ({ state }) => state !== null);

  function leaveScreen() {
    navigateBack();
    resetErrorBoundary();
  }

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="lifebuoy"
          title="This screen could not be shown"
          message={
            isWatching
              ? 'The anchor watch is still running, and its alarms will still ring.'
              : 'Your settings and history are not affected.'
          }
        >
          <ActionButton variant="main" label="Try again" onPress={() => resetErrorBoundary()} />
          <ActionButton variant="text" label="Go back" onPress={leaveScreen} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenErrorFallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
