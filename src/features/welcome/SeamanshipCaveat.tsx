import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RADIUS, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

export function SeamanshipCaveat() {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().surfaceRaised }]}>
      <Text role="heading" variant="titleMedium">
        An aid, not a lookout
      </Text>
      <Text variant="bodyMedium">
        Phones and GPS can fail. Riding Light does not replace a well-set anchor, enough scope and
        an eye on the weather. The boat remains in your charge.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
});
