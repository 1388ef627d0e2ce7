import { router } from 'expo-router';

import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';

import { Column } from '../account/Column';
import { RequestButton } from '../account/RequestButton';

export function BoatActions({ boatName }: { boatName: string }) {
  const { boat } = useServices();
  const { role, isOwner } = useServiceState(boat.store, (state) => state);
  return (
    <Column>
      <ActionButton label="Join another boat" onPress={() => router.navigate('/join')} />
      {role === 'secondary' && (
        <RequestButton
          variant="destructive"
          label="Leave the crew"
          confirmation={{
            title: `Leave ${boatName}?`,
            message: 'This phone will no longer ring for the boat.',
            confirmLabel: 'Leave',
          }}
          sendRequest={() => boat.leaveBoat()}
        />
      )}
      {isOwner && (
        <RequestButton
          variant="destructive"
          label="Delete boat"
          confirmation={{
            title: `Delete ${boatName}?`,
            message:
              'Crew phones stop ringing for it and its shared links stop working. This phone keeps its own watch and history.',
            confirmLabel: 'Delete',
          }}
          sendRequest={() => boat.deleteBoat()}
        />
      )}
    </Column>
  );
}
