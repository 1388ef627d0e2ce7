import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { RADIUS, SPACING } from '../metrics';
import { usePalette } from '../theme';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A titled card whose child elements are separated by dividers. */
export function Section({ title, children }: SectionProps) {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="titleSmall" style={{ color: palette.textMuted }}>
          {title}
        </Text>
      )}
      <View
        style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.divider }]}
      >
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
});
