import { useEffect, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@ui/components/RoundButton';

import type { ChartController } from '../chart/Chart';

/** Replaces the full rail, which does not fit above a sheet. */
export function DraftRail({ chartRef }: { chartRef: RefObject<ChartController | null> }) {
  // An earlier pan could leave the pin underneath the sheet.
  useEffect(() => chartRef.current?.recenter(), [chartRef]);
  return (
    <View style={styles.rail}>
      <RoundButton
        icon="crosshairs-gps"
        label="Recentre"
        onPress={() => chartRef.current?.recenter()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignSelf: 'flex-end' },
});
