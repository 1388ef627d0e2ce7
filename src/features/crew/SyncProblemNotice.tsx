import { router } from 'expo-router';

import { describeSyncProblem } from '@core/sync/syncStatus';
import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

import { usePremiumGate } from '../paywall/usePremiumGate';

/** Tells the boat's owner why the crew do not follow this phone. */
export function SyncProblemNotice() {
  const { isPremium } = usePremiumGate();
  const status = useServiceState(useServices().sync.store, (state) => state.status);
  if (!isPremium) {
    return (
      <Notice
        message="Premium has lapsed, so crew phones won’t ring. This phone can still keep watch by itself."
        action={{ label: 'Renew', onPress: () => router.navigate('/paywall') }}
      />
    );
  }
  const problem = describeSyncProblem(status);
  return problem && <Notice message={`${problem.title}. ${problem.body}`} />;
}
