import { router } from 'expo-router';
import { useCallback } from 'react';

import { useServices, useServiceState } from '@state/servicesContext';

/**
 * `requestPremium` runs `action` at once for a premium user. Anyone else sees the paywall, which
 * goes back and runs `action` once the plan is active. A premium user is always signed in.
 */
export function usePremiumGate() {
  const { premium } = useServices();
  const isPremium = useServiceState(premium.store, (state) => state.isPremium);
  const requestPremium = useCallback(
    (action: () => void) => {
      if (premium.store.getState().isPremium) {
        action();
        return;
      }
      premium.deferAction(action);
      router.navigate('/paywall');
    },
    [premium],
  );
  return { isPremium, requestPremium };
}
