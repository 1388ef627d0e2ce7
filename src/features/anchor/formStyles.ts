import { StyleSheet } from 'react-native';

import { SPACING } from '@ui/metrics';

export const formStyles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowItem: { flexGrow: 1, flexBasis: 120 },
});
