import { router } from 'expo-router';

import { RoundButton } from '@ui/components/RoundButton';

export function ReadinessButton() {
  return (
    <RoundButton
      icon="clipboard-check-outline"
      label="Ready for the night?"
      caption="Ready?"
      onPress={() => router.navigate('/readiness')}
    />
  );
}
