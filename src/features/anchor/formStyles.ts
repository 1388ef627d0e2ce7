import { StyleSheet } from 'react-native';

import { SPACING } from '@ui/metrics';

/** Text outside a sheet's scroll view scales less, so that the fields keep some room. */
export const MAX_FIXED_TEXT_SCALE = 1.3;

export const formStyles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowItem: { flexGrow: 1, flexBasis: 120 },
});
