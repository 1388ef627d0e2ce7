import { StyleSheet, View } from 'react-native';

import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { HoldButton } from '@ui/components/HoldButton';
import { MAX_CONTENT_WIDTH, SPACING } from '@ui/metrics';

/** Drop anchor while idle. Adjust and Stop watch while this phone runs a watch. */
export function AnchorActions() {
  const { anchorDraft, ports, watch } = useServices();
  const isWatchRunning = useServiceState(watch.store, ({ state }) => state !== null);

  function dropAnchor() {
    anchorDraft.dropAnchor();
    ports.vibrator.pulse();
  }

  function stopWatch() {
    watch.stop();
    ports.vibrator.pulse();
  }

  return (
    <View style={styles.actions}>
      {isWatchRunning ? (
        <>
          <ActionButton
            size="main"
            label="Adjust"
            onPress={() => anchorDraft.startAdjustment()}
            style={styles.button}
          />
          <HoldButton label="Stop watch" onComplete={stopWatch} style={styles.button} />
        </>
      ) : (
        <ActionButton
          variant="main"
          icon="anchor"
          label="Drop anchor"
          onPress={dropAnchor}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
