import { useState } from 'react';

import type { Takeover } from '@core/crew/takeover';
import { formatDistance, type UnitSystem } from '@core/units/length';
import { useServices, useSettings } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { Notice } from '@ui/components/Notice';

import { useRequest } from '../account/useRequest';
import { useArmingGate } from '../readiness/useArmingGate';

function describeTakeover({ distanceM }: Takeover, units: UnitSystem): string {
  const situation =
    distanceM === null
      ? 'This phone has no GPS position yet.'
      : `This phone is ${formatDistance(distanceM, units)} from the boat.`;
  return `${situation} The watch will follow this phone’s position, so it only protects the boat while the phone is aboard.`;
}

export function MakePrimaryButton() {
  const { boat } = useServices();
  const { units } = useSettings();
  const { requestArming, gate } = useArmingGate();
  const { isBusy, requestError, runRequest } = useRequest();
  const [distantTakeover, setDistantTakeover] = useState<Takeover | null>(null);

  /** Taking over a running watch arms this phone, so it passes the same checks as Arm. */
  function takeOverWatch() {
    setDistantTakeover(null);
    requestArming(() => void runRequest(() => boat.makePrimary()));
  }

  async function requestPrimaryRole() {
    const takeover = await boat.checkTakeover();
    if (!takeover) await boat.makePrimary();
    else if (takeover.isNearBoat) takeOverWatch();
    else setDistantTakeover(takeover);
  }

  return (
    <>
      {requestError && <Notice message={requestError} />}
      <ActionButton
        label="Make this device primary"
        isBusy={isBusy}
        onPress={() => void runRequest(requestPrimaryRole)}
      />
      {distantTakeover && (
        <ConfirmDialog
          title="Is this phone aboard?"
          message={describeTakeover(distantTakeover, units)}
          confirmLabel="Take over the watch"
          onConfirm={takeOverWatch}
          onCancel={() => setDistantTakeover(null)}
        />
      )}
      {gate}
    </>
  );
}
