import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { SetupValues } from '@core/anchor/anchorSetup';
import { formatScope, getHighWaterScope } from '@core/anchor/scopeWarning';
import { getRollerScope, getSwingCircle } from '@core/anchor/swingCircle';
import { formatRadius, type UnitSystem } from '@core/units/length';
import { useSettings } from '@state/servicesContext';
import { MAX_TEXT_SCALE } from '@ui/metrics';
import { usePalette } from '@ui/theme';

/** Keeps the radius on one line beside the button. */
const MAX_RADIUS_TEXT_SCALE = 1.2;

function formatDetailLines(values: SetupValues, units: UnitSystem): string[] {
  const { bufferM, limitM } = getSwingCircle(values);
  const highWaterScope = getHighWaterScope(values);
  const lines = [
    `Buffer ${formatRadius(bufferM, units)} · limit ${formatRadius(limitM, units)}`,
    `Rode ${formatRadius(values.rodeM, units)} · ${formatScope(getRollerScope(values))} at the roller`,
  ];
  if (values.manualRadiusM !== null) lines.unshift('Set by hand');
  if (highWaterScope !== null) lines.push(`${formatScope(highWaterScope)} at high water`);
  return lines;
}

/** The radius, and the figures that it follows from. */
export function CircleSummary({ values }: { values: SetupValues }) {
  const palette = usePalette();
  const { units } = useSettings();
  return (
    <View aria-live="polite" style={styles.summary}>
      <Text variant="titleLarge" maxFontSizeMultiplier={MAX_RADIUS_TEXT_SCALE}>
        {formatRadius(getSwingCircle(values).radiusM, units)} radius
      </Text>
      {formatDetailLines(values, units).map((line) => (
        <Text
          key={line}
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
          style={{ color: palette.textMuted }}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
