import { useRouter } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices, useServiceState, useSettings } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';
import { PRESSED_OPACITY, RADIUS } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { DetectionOffer } from '../detection/DetectionOffer';
import { describeDisabledAlerts, describeStorageFault } from './standingNotices';

/** Disabled alerts, storage faults and offers. Each kind takes one notice at most. */
export const WatchNotices = memo(function WatchNotices() {
  const router = useRouter();
  const disabledAlerts = describeDisabledAlerts(useSettings());
  const storageFault = useServiceState(useServices().storageHealth, describeStorageFault);
  const borderStyle = [styles.border, { borderColor: usePalette().outline }];
  return (
    <>
      {disabledAlerts && (
        <Pressable
          role="link"
          accessibilityHint="Opens Settings"
          onPress={() => router.navigate('/settings')}
          style={({ pressed }) => [borderStyle, pressed && { opacity: PRESSED_OPACITY }]}
        >
          <Notice icon="bell-off-outline" message={disabledAlerts} />
        </Pressable>
      )}
      {storageFault && (
        <View style={borderStyle}>
          <Notice icon="content-save-alert-outline" message={storageFault} />
        </View>
      )}
      <DetectionOffer />
    </>
  );
});

const styles = StyleSheet.create({
  border: { borderRadius: RADIUS.control, borderWidth: StyleSheet.hairlineWidth },
});
