import { router } from 'expo-router';

import { useServices, useServiceState } from '@state/servicesContext';
import { RoundButton } from '@ui/components/RoundButton';
import { Screen } from '@ui/components/Screen';

import { usePremiumGate } from '../paywall/usePremiumGate';
import { BoatActions } from './BoatActions';
import { BoatSection } from './BoatSection';
import { CrewIntroduction } from './CrewIntroduction';
import { DepartureNotice } from './DepartureNotice';
import { InviteSection } from './InviteSection';
import { MembersSection } from './MembersSection';
import { RollCallSection } from './RollCallSection';
import { SyncProblemNotice } from './SyncProblemNotice';
import { WakeSection } from './WakeSection';

function AccountButton() {
  return (
    <RoundButton
      isPlain
      icon="account-circle-outline"
      label="Account"
      onPress={() => router.navigate('/account')}
    />
  );
}

export function CrewScreen() {
  const { boat, role, isOwner } = useServiceState(useServices().boat.store, (state) => state);
  const { isPremium } = usePremiumGate();
  return (
    // The key resets the scroll position and any open form when the boat changes.
    <Screen key={boat?.id} isTab title="Crew" headerActions={<AccountButton />}>
      {boat ? (
        <>
          {isOwner && <SyncProblemNotice />}
          <BoatSection boatName={boat.name} />
          {role === 'secondary' && <WakeSection boatName={boat.name} />}
          {isOwner && isPremium && <InviteSection boat={boat} />}
          {role !== 'solo' && <MembersSection />}
          {isOwner && isPremium && <RollCallSection />}
          <BoatActions boatName={boat.name} />
        </>
      ) : (
        <>
          <DepartureNotice />
          <CrewIntroduction />
        </>
      )}
    </Screen>
  );
}
