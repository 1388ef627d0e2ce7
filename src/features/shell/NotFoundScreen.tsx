import { router } from 'expo-router';

import { ActionButton } from '@ui/components/ActionButton';
import { EmptyState } from '@ui/components/EmptyState';
import { Screen } from '@ui/components/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-off-outline"
        title="Off the chart"
        message="This link leads nowhere in Riding Light. It may be incomplete or out of date."
      >
        <ActionButton variant="main" label="Open the chart" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
