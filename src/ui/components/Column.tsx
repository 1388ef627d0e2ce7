import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../metrics';

interface ColumnProps {
  /** Adds the inset of a row, for use inside a `Section`. */
  isPadded?: boolean;
  children: ReactNode;
}

/** Spaces fields, notices and buttons evenly. */
export function Column({ isPadded = false, children }: ColumnProps) {
  return <View style={[styles.column, isPadded && styles.padded]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  padded: { padding: SPACING.lg },
});
