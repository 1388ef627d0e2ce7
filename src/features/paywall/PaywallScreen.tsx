import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@ui/components/ActionButton';
import { LinkRow } from '@ui/components/Row';
import { Screen } from '@ui/components/Screen';
import { Section } from '@ui/components/Section';
import { SPACING } from '@ui/metrics';

import { SignInForm } from '../account/SignInForm';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PaywallHeadline } from './PaywallHeadline';
import { PlanComparison } from './PlanComparison';
import { RenewalTerms } from './RenewalTerms';
import { SubscribeFooter } from './SubscribeFooter';
import { useCheckout, type Checkout } from './useCheckout';
import { useDeferredAction } from './useDeferredAction';
import { usePremiumGate } from './usePremiumGate';

function SignInStep({ onCancel }: { onCancel: () => void }) {
  return (
    <Screen title="Sign in first">
      <Text variant="bodyLarge">
        Premium belongs to your account, so it follows you to any phone.
      </Text>
      <SignInForm />
      <ActionButton variant="text" label="Not now" onPress={onCancel} />
    </Screen>
  );
}

/** For users who need not pay here: crew, and those who subscribed before. */
function Alternatives({ checkout }: { checkout: Checkout }) {
  return (
    <>
      <Section>
        <LinkRow
          icon="account-plus-outline"
          title="Join a boat"
          description="Crew pay nothing and need no account."
          onPress={() => router.navigate('/join')}
        />
      </Section>
      <View style={styles.buttons}>
        <ActionButton
          icon="restore"
          label="Restore subscription"
          isBusy={checkout.runningOperation === 'restore'}
          isDisabled={checkout.runningOperation === 'purchase'}
          onPress={() => checkout.startOperation('restore')}
        />
        <ManageSubscriptionButton />
      </View>
    </>
  );
}

export function PaywallScreen() {
  const { isPremium } = usePremiumGate();
  const checkout = useCheckout();
  useDeferredAction(isPremium);

  if (checkout.isSigningIn) return <SignInStep onCancel={checkout.cancelSignIn} />;
  return (
    <Screen
      title="Premium"
      footer={isPremium ? <ManageSubscriptionButton /> : <SubscribeFooter checkout={checkout} />}
    >
      <PaywallHeadline isPremium={isPremium} />
      <PlanComparison />
      {!isPremium && <Alternatives checkout={checkout} />}
      <RenewalTerms />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
