import { router } from 'expo-router';

import type { Boat } from '@core/wire/boat';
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

function BoatCrew({ boat }: { boat: Boat }) {
  const services = useServices();
  const { role, isOwner } = useServiceState(services.boat.store, (state) => state);
  const hasLocalWatch = useServiceState(services.watch.store, ({ state }) => state !== null);
  const hasCrew = useServiceState(services.members.store, ({ members }) => members.length > 1);
  const canManageCrew = usePremiumGate().isPremium && isOwner;
  // During a watch, who can be woken matters more than the invitation.
  const isInvitationLast = hasLocalWatch && hasCrew;
  const invitation = canManageCrew && <InviteSection boat={boat} />;
  return (
    <>
      {isOwner && <SyncProblemNotice />}
      <BoatSection boatName={boat.name} />
      {role === 'secondary' && <WakeSection boatName={boat.name} />}
      {!isInvitationLast && invitation}
      {role !== 'solo' && <MembersSection />}
      {canManageCrew && <RollCallSection />}
      {isInvitationLast && invitation}
      <BoatActions boatName={boat.name} />
    </>
  );
}

export function CrewScreen() {
  const boat = useServiceState(useServices().boat.store, (state) => state.boat);
  return (
    // The key resets the scroll position and any open form when the boat changes.
    <Screen key={boat?.id} isTab title="Crew" headerActions={<AccountButton />}>
      {boat ? (
        <BoatCrew boat={boat} />
      ) : (
        <>
          <DepartureNotice />
          <CrewIntroduction />
        </>
      )}
    </Screen>
  );
}
