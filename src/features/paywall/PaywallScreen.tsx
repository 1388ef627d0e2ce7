import { Screen } from '@ui/components/Screen';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { OfferScreen } from './OfferScreen';
import { PaywallHeadline } from './PaywallHeadline';
import { PlanComparison } from './PlanComparison';
import { RenewalTerms } from './RenewalTerms';
import { useDeferredAction } from './useDeferredAction';
import { usePremiumGate } from './usePremiumGate';

export function PaywallScreen() {
  const { isPremium } = usePremiumGate();
  useDeferredAction(isPremium);

  if (!isPremium) return <OfferScreen />;
  return (
    <Screen title="Premium" footer={<ManageSubscriptionButton />}>
      <PaywallHeadline isPremium />
      <PlanComparison />
      <RenewalTerms />
    </Screen>
  );
}
