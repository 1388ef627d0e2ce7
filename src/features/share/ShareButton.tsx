import { router } from 'expo-router';

import { RoundButton } from '@ui/components/RoundButton';

export function ShareButton() {
  return (
    <RoundButton icon="share-variant" label="Share" onPress={() => router.navigate('/share')} />
  );
}
