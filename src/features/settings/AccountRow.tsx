import { router } from 'expo-router';

import { useServices, useServiceState } from '@state/servicesContext';
import { LinkRow } from '@ui/components/Row';

import { usePremiumGate } from '../paywall/usePremiumGate';

export function AccountRow() {
  const isSignedIn = useServiceState(useServices().account.store, ({ user }) => user !== null);
  const planName = usePremiumGate().isPremium ? 'Premium' : 'Free plan';
  return (
    <LinkRow
      icon="account-circle-outline"
      title="Account"
      description={isSignedIn ? `Signed in · ${planName}` : 'Needed only for Premium.'}
      onPress={() => router.navigate('/account')}
    />
  );
}
