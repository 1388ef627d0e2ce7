import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ChoiceGroup } from '@ui/components/ChoiceGroup';
import { SPACING } from '@ui/metrics';

export function ChoiceRow<Value>(props: ComponentProps<typeof ChoiceGroup<Value>>) {
  return (
    <View style={styles.row}>
      <Text variant="bodyLarge">{props.label}</Text>
      <ChoiceGroup {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});
