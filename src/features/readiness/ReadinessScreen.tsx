import { ActivityIndicator } from 'react-native-paper';

import { Screen } from '@ui/components/Screen';

import { LimitationsSection } from './LimitationsSection';
import { ReadinessChecklist } from './ReadinessChecklist';
import { useReadinessLines } from './useReadinessLines';

export function ReadinessScreen() {
  const lines = useReadinessLines();
  return (
    <Screen title="Ready for the night?">
      {lines ? (
        <ReadinessChecklist lines={lines} />
      ) : (
        <ActivityIndicator aria-label="Checking the phone" />
      )}
      <LimitationsSection />
    </Screen>
  );
}
