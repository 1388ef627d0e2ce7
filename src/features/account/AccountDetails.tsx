import { router } from 'expo-router';

import { formatDate } from '@core/units/time';
import type { User } from '@core/wire/account';
import { useServices, useServiceState } from '@state/servicesContext';
import { Column } from '@ui/components/Column';
import { LinkRow, Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';

import { usePremiumGate } from '../paywall/usePremiumGate';
import { RequestButton } from './RequestButton';

const SIGN_OUT_CONFIRMATION = {
  title: 'Sign out?',
  message:
    'This phone will no longer share a watch with the crew. Its own watch keeps running, and its history stays.',
  confirmLabel: 'Sign out now',
};

const DELETION_CONFIRMATION = {
  title: 'Delete your account?',
  message:
    'Your boat, crew, synced watches and shared links are deleted for good. History on this phone stays.\n\n' +
    'A subscription keeps renewing until you cancel it separately in your app store.',
  confirmLabel: 'Delete for good',
};

function describePlan({ premiumUntil }: User, isPremium: boolean): string {
  if (!premiumUntil) return 'See what Premium adds';
  const date = formatDate(Date.parse(premiumUntil));
  return isPremium ? `Paid until ${date}` : `Premium ended on ${date}`;
}

export function AccountDetails({ user }: { user: User }) {
  const { account } = useServices();
  const { isPremium } = usePremiumGate();
  const hasBoat = useServiceState(account.store, ({ boat }) => boat !== null);
  return (
    <>
      <Section>
        <Row icon="account-circle-outline" title={user.email} description="Signed in" />
        <LinkRow
          icon={isPremium ? 'star' : 'star-outline'}
          title={isPremium ? 'Premium' : 'Free plan'}
          description={describePlan(user, isPremium)}
          onPress={() => router.navigate('/paywall')}
        />
      </Section>
      <Column>
        <RequestButton
          icon="logout"
          label="Sign out"
          confirmation={hasBoat ? SIGN_OUT_CONFIRMATION : undefined}
          sendRequest={() => account.signOut()}
        />
        <RequestButton
          variant="destructive"
          icon="delete-outline"
          label="Delete account"
          confirmation={DELETION_CONFIRMATION}
          sendRequest={() => account.deleteAccount()}
        />
      </Column>
    </>
  );
}
