import { router } from 'expo-router';

import { usePremiumGate } from '@features/paywall/usePremiumGate';
import { useServices, useServiceState } from '@state/servicesContext';
import { RoundButton } from '@ui/components/RoundButton';

function openShareScreen() {
  router.navigate('/share');
}

/** The owner of a boat may have links to revoke, so a lapse does not put the paywall in the way. */
export function ShareButton() {
  const hasBoat = useServiceState(useServices().account.store, ({ boat }) => boat !== null);
  const { requestPremium } = usePremiumGate();
  return (
    <RoundButton
      icon="share-variant"
      label="Share"
      caption="Share"
      onPress={hasBoat ? openShareScreen : () => requestPremium(openShareScreen)}
    />
  );
}
