import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getAdjacentFix } from '@core/anchor/approachTrack';
import { formatClockTime } from '@core/units/time';
import { useServices, useServiceState } from '@state/servicesContext';
import { LiveRegion } from '@ui/components/LiveRegion';
import { RoundButton } from '@ui/components/RoundButton';
import { SPACING } from '@ui/metrics';

import { Hint } from './Hint';
import type { PlacementFieldsProps } from './placementFieldsProps';

export function TrackFields({ placement: { trackFix }, onChange }: PlacementFieldsProps) {
  const track = useServiceState(useServices().anchorDraft.approach.store, (state) => state.track);
  if (track.length < 2) {
    return (
      <Hint>
        There is no approach track: it is drawn only while the app is on screen. Use a bearing or
        coordinates instead.
      </Hint>
    );
  }
  const selectionText = trackFix
    ? `Where the boat was at ${formatClockTime(trackFix.t)}`
    : 'Tap the track where the anchor went down';
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="chevron-left"
        label="Earlier point"
        onPress={() => onChange({ trackFix: getAdjacentFix(track, trackFix, -1) })}
      />
      <LiveRegion announcement={selectionText} style={styles.selection}>
        <Text variant="bodyLarge" style={styles.selectionText}>
          {selectionText}
        </Text>
      </LiveRegion>
      <RoundButton
        icon="chevron-right"
        label="Later point"
        onPress={() => onChange({ trackFix: getAdjacentFix(track, trackFix, 1) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  selection: { flex: 1 },
  selectionText: { textAlign: 'center' },
});
