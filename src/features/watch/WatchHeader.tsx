import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getEffectiveLimitM } from '@core/anchor/swingCircle';
import type { Palette } from '@core/theme/palette';
import { formatDistance, keepUnitsWithValues } from '@core/units/length';
import { Icon } from '@ui/components/Icon';
import { LiveRegion } from '@ui/components/LiveRegion';
import { MAX_TEXT_SCALE, RADIUS, SPACING } from '@ui/metrics';
import { getToneColors, usePalette, type Tone } from '@ui/theme';

import { DistanceFigure } from './DistanceFigure';
import { useDisplayedWatch } from './useDisplayedWatch';
import { useEffectiveSettings } from './useEffectiveSettings';
import { WatchReadings } from './WatchReadings';
import { summarizeWatch } from './watchSummary';

const COMPACT_WINDOW_HEIGHT = 700;

function getCardColors(palette: Palette, tone: Tone) {
  if (tone === 'alarm') {
    const { alarmFill, onAlarmFill } = palette;
    return { background: alarmFill, status: onAlarmFill, text: onAlarmFill, muted: onAlarmFill };
  }
  return {
    background: tone === 'caution' ? palette.cautionContainer : palette.surface,
    status: getToneColors(palette, tone).foreground,
    text: palette.text,
    muted: palette.textMuted,
  };
}

/** How much of the way to the alarm limit the boat has gone. */
function LimitGauge({ fraction, color }: { fraction: number; color: string }) {
  return (
    <View style={styles.gauge}>
      <View style={[styles.gaugeTrack, { backgroundColor: color }]} />
      <View style={{ width: `${Math.min(100, fraction * 100)}%`, backgroundColor: color }} />
    </View>
  );
}

/** The card at the top of the chart. */
export function WatchHeader() {
  const watch = useDisplayedWatch();
  const settings = useEffectiveSettings();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { word, icon, tone, detail, currentFix } = summarizeWatch(watch, settings);
  const palette = usePalette();
  const colors = getCardColors(palette, tone);
  const limitFraction = watch && currentFix ? currentFix.distanceM / getEffectiveLimitM(watch) : 0;

  return (
    <View
      testID="watch-header"
      style={[styles.card, { backgroundColor: colors.background, borderColor: palette.outline }]}
    >
      <View style={styles.mainRow}>
        <View style={styles.state}>
          <LiveRegion accessible role="status" announcement={word} style={styles.status}>
            <Icon name={icon} size={22} color={colors.status} />
            <Text
              variant="titleLarge"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
              style={{ color: colors.status }}
            >
              {word}
            </Text>
          </LiveRegion>
          <Text
            variant="bodyMedium"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
            style={{ color: colors.muted }}
          >
            {keepUnitsWithValues(detail)}
          </Text>
        </View>
        {watch && (
          <DistanceFigure
            testID="watch-distance"
            distance={currentFix && formatDistance(currentFix.distanceM, settings.units)}
            fontSize={isCompact ? 46 : 60}
            color={colors.text}
          />
        )}
      </View>
      <LimitGauge fraction={limitFraction} color={colors.status} />
      <WatchReadings
        watch={watch}
        currentFix={currentFix}
        labelColor={colors.muted}
        valueColor={colors.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  state: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  gauge: { flexDirection: 'row', height: 4, borderRadius: RADIUS.pill, overflow: 'hidden' },
  gaugeTrack: { position: 'absolute', inset: 0, opacity: 0.14 },
});
