import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Pressable } from 'react-native';

import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';
import { PRESSED_OPACITY } from '@ui/metrics';

import { DetectionOffer } from '../detection/DetectionOffer';
import { describeDisabledAlerts, describeStorageFault } from './standingNotices';
import { useEffectiveSettings } from './useEffectiveSettings';

/** Disabled alerts, storage faults and offers. Each kind takes one notice at most. */
export const WatchNotices = memo(function WatchNotices() {
  const router = useRouter();
  const disabledAlerts = describeDisabledAlerts(useEffectiveSettings());
  const storageFault = useServiceState(useServices().storageHealth, describeStorageFault);
  return (
    <>
      {disabledAlerts && (
        <Pressable
          role="link"
          accessibilityHint="Opens Settings"
          onPress={() => router.navigate('/settings')}
          style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
        >
          <Notice icon="bell-off-outline" message={disabledAlerts} />
        </Pressable>
      )}
      {storageFault && <Notice icon="content-save-alert-outline" message={storageFault} />}
      <DetectionOffer />
    </>
  );
});
