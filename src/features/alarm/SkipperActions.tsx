import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Position } from '@core/geo/position';
import { isPositionKnown } from '@core/watch/watchSelectors';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { HoldButton } from '@ui/components/HoldButton';
import { SPACING, TOUCH_TARGET } from '@ui/metrics';

/** The responses to a drag that change the watch running on this phone. */
export function SkipperActions() {
  const { watch } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const currentFix = useServiceState(watch.store, ({ state }) =>
    state && isPositionKnown(state) ? state.acceptedFix : null,
  );
  if (isConfirming && !currentFix) setIsConfirming(false);

  function resetAnchor({ lat, lon }: Position) {
    setIsConfirming(false);
    watch.adjust({ anchor: { lat, lon } });
  }

  return (
    <>
      <View style={styles.actions}>
        <ActionButton
          label="Re-set anchor here"
          isDisabled={!currentFix}
          style={styles.resetButton}
          onPress={() => setIsConfirming(true)}
        />
        <HoldButton
          size="alarm"
          label="I’ve raised the anchor"
          style={styles.raiseButton}
          onComplete={() => watch.stop()}
        />
      </View>
      {!currentFix && <Text variant="bodyMedium">Re-setting the anchor needs a GPS position.</Text>}
      {isConfirming && currentFix && (
        <ConfirmDialog
          title="Re-set the anchor here?"
          message="The circle moves to where the boat is now, and the watch carries on. Do this only if you are sure that the anchor is holding."
          confirmLabel="Re-set anchor"
          buttonSize="alarm"
          onConfirm={() => resetAnchor(currentFix)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  resetButton: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET.alarm,
    borderRadius: TOUCH_TARGET.alarm / 2,
    paddingHorizontal: SPACING.sm,
  },
  raiseButton: { flexGrow: 1, flexShrink: 1 },
});
