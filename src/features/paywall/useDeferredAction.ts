import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useServices } from '@state/servicesContext';
import { navigateBack } from '@ui/components/Screen';

/** Once `isPremium`, leaves the paywall and runs the action that led to it, if there is one. */
export function useDeferredAction(isPremium: boolean): void {
  const { premium } = useServices();

  useFocusEffect(
    useCallback(() => {
      const action = isPremium ? premium.takeDeferredAction() : null;
      if (!action) return;
      navigateBack();
      action();
    }, [premium, isPremium]),
  );

  // Leaving without paying discards the action.
  useEffect(() => () => void premium.takeDeferredAction(), [premium]);
}
