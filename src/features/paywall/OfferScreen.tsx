import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@ui/components/ActionButton';
import { Notice } from '@ui/components/Notice';
import { Screen } from '@ui/components/Screen';
import { SPACING } from '@ui/metrics';

import { SignInForm } from '../account/SignInForm';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PaywallHeadline } from './PaywallHeadline';
import { PlanComparison } from './PlanComparison';
import { RenewalTerms } from './RenewalTerms';
import { SubscribeFooter } from './SubscribeFooter';
import { useCheckout } from './useCheckout';

function SignInStep({ onCancel }: { onCancel: () => void }) {
  return (
    <Screen title="Sign in first">
      <SignInForm footnote="Premium belongs to it, and follows you to any phone." />
      <ActionButton variant="text" label="Not now" onPress={onCancel} />
    </Screen>
  );
}

export function OfferScreen() {
  const checkout = useCheckout();
  if (checkout.isSigningIn) return <SignInStep onCancel={checkout.cancelSignIn} />;
  return (
    <Screen title="Premium" footer={<SubscribeFooter checkout={checkout} />}>
      <View style={styles.group}>
        <PaywallHeadline isPremium={false} />
        <Notice
          tone="neutral"
          icon="account-plus-outline"
          message="Crew pay nothing."
          action={{ label: 'Join a boat', onPress: () => router.navigate('/join') }}
        />
      </View>
      <PlanComparison />
      <View style={styles.group}>
        <ActionButton
          icon="restore"
          label="Restore subscription"
          isBusy={checkout.runningOperation === 'restore'}
          isDisabled={checkout.runningOperation === 'purchase'}
          onPress={() => checkout.startOperation('restore')}
        />
        <ManageSubscriptionButton />
      </View>
      <RenewalTerms />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
