import { useState } from 'react';

import { useServices, useServiceState } from '@state/servicesContext';
import { Column } from '@ui/components/Column';
import { RoundButton } from '@ui/components/RoundButton';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';

import { RequestButton } from '../account/RequestButton';
import { usePremiumGate } from '../paywall/usePremiumGate';
import { BoatNameForm } from './BoatNameForm';
import { MakePrimaryButton } from './MakePrimaryButton';

const ROLE_DESCRIPTIONS = {
  primary: 'This phone is the primary.',
  secondary: 'This phone is in the crew.',
  solo: 'Your boat. This phone is not in its crew.',
};

export function BoatSection({ boatName }: { boatName: string }) {
  const { boat } = useServices();
  const { role, isOwner } = useServiceState(boat.store, (state) => state);
  const { isPremium } = usePremiumGate();
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) {
    return (
      <Section title="Boat">
        <BoatNameForm
          initialName={boatName}
          submitLabel="Save"
          onClose={() => setIsRenaming(false)}
        />
      </Section>
    );
  }
  return (
    <Section title="Boat">
      <Row
        title={boatName}
        description={ROLE_DESCRIPTIONS[role]}
        trailing={
          isOwner && (
            <RoundButton
              isPlain
              icon="pencil-outline"
              label="Rename boat"
              onPress={() => setIsRenaming(true)}
            />
          )
        }
      />
      {isOwner && isPremium && role !== 'primary' && (
        <Column isPadded>
          <MakePrimaryButton />
          {role === 'solo' && (
            <RequestButton label="Follow as crew" sendRequest={() => boat.followBoat()} />
          )}
        </Column>
      )}
    </Section>
  );
}
