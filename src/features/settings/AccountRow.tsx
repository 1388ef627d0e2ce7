import { router } from 'expo-router';

import { useServices, useServiceState } from '@state/servicesContext';
import { LinkRow } from '@ui/components/Row';

import { usePremiumGate } from '../paywall/usePremiumGate';

export function AccountRow() {
  const email = useServiceState(useServices().account.store, ({ user }) => user?.email);
  const planName = usePremiumGate().isPremium ? 'Premium' : 'Free';
  return (
    <LinkRow
      icon="account-circle-outline"
      title="Account"
      description={email ? `${planName} · ${email}` : 'Needed only for Premium.'}
      onPress={() => router.navigate('/account')}
    />
  );
}
