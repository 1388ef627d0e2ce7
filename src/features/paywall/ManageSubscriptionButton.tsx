import { useState } from 'react';

import { runGuarded } from '@core/runtime/runGuarded';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Notice } from '@ui/components/Notice';

import { STORE_DETAILS } from './paywallTexts';

export function ManageSubscriptionButton() {
  const { billing } = useServices().ports;
  const [hasFailed, setHasFailed] = useState(false);

  async function openManagement() {
    const isOpened = await runGuarded('billing.openManagement', () => billing.openManagement());
    setHasFailed(!isOpened);
  }

  return (
    <>
      {hasFailed && (
        <Notice
          message={`That page didn’t open. Look under Subscriptions in ${STORE_DETAILS[billing.store].name}.`}
        />
      )}
      <ActionButton
        icon="open-in-new"
        label="Manage subscription"
        onPress={() => void openManagement()}
      />
    </>
  );
}
