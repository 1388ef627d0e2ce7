import { useState } from 'react';
import { Text } from 'react-native-paper';

import { listPermissions, type Permission, type PermissionId } from '@core/readiness/permissions';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Section } from '@ui/components/Section';
import { MAX_TEXT_SCALE } from '@ui/metrics';

import { PermissionRow } from './PermissionRow';
import { PERMISSION_TEXTS } from './permissionTexts';
import { WelcomePage } from './WelcomePage';

export function PermissionsStep({ onFinish }: { onFinish: () => void }) {
  const { readiness } = useServices();
  const results = useServiceState(readiness.store, (state) => state.results);
  const [requestedIds, setRequestedIds] = useState<PermissionId[]>([]);
  const [isRequesting, setIsRequesting] = useState(false);
  const permissions = listPermissions(results ?? {});
  const nextPermission = permissions.find(
    ({ id, isGranted }) => !isGranted && !requestedIds.includes(id),
  );

  async function requestPermission({ id, checks }: Permission) {
    setIsRequesting(true);
    await readiness.resolveChecks(checks);
    setRequestedIds((ids) => [...ids, id]);
    setIsRequesting(false);
  }

  const footer = nextPermission ? (
    <>
      <ActionButton
        variant="main"
        label={PERMISSION_TEXTS[nextPermission.id].requestLabel}
        isBusy={isRequesting}
        onPress={() => void requestPermission(nextPermission)}
      />
      <ActionButton variant="text" label="Not now" onPress={onFinish} />
    </>
  ) : (
    <ActionButton variant="main" label="Get started" onPress={onFinish} />
  );

  return (
    <WelcomePage footer={footer}>
      <Text
        role="heading"
        variant="headlineMedium"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
      >
        Before you anchor
      </Text>
      <Section>
        {permissions.map((permission) => (
          <PermissionRow
            key={permission.id}
            permission={permission}
            wasRequested={requestedIds.includes(permission.id)}
            onRetry={() => void requestPermission(permission)}
          />
        ))}
      </Section>
      <Text variant="bodyMedium">The watch runs on this phone and needs no account.</Text>
    </WelcomePage>
  );
}
