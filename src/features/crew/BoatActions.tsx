import { router } from 'expo-router';

import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Column } from '@ui/components/Column';

import { RequestButton } from '../account/RequestButton';

export function BoatActions({ boatName }: { boatName: string }) {
  const { anchorDraft, boat, watch } = useServices();
  const { role, isOwner } = useServiceState(boat.store, (state) => state);
  const hasLocalWatch = useServiceState(watch.store, ({ state }) => state !== null);

  /** A crew phone's chart has no Drop anchor, and leaving the crew needs a connection. */
  function startLocalWatch() {
    anchorDraft.dropAnchor();
    router.navigate('/');
  }

  return (
    <Column>
      {role === 'secondary' && !hasLocalWatch && (
        <ActionButton label="Set my own anchor watch" onPress={startLocalWatch} />
      )}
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
