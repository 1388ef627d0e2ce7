import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Alert } from '@core/alarms/alert';
import { keepUnitsWithValues } from '@core/units/length';
import { Icon } from '@ui/components/Icon';
import { MAX_CONTENT_WIDTH, MAX_TEXT_SCALE, SPACING } from '@ui/metrics';
import { getToneColors, usePalette } from '@ui/theme';

import { ALERT_APPEARANCES } from './alertAppearance';

function useBannerColors({ kind }: Alert) {
  const palette = usePalette();
  return ALERT_APPEARANCES[kind].isUrgent
    ? { foreground: palette.onAlarmFill, background: palette.alarmFill }
    : getToneColors(palette, 'caution');
}

/** Extends the banner's colour under the status bar, outside the scrolling content. */
export function AlarmStatusBar({ alert }: { alert: Alert }) {
  return (
    <SafeAreaView edges={['top']} style={{ backgroundColor: useBannerColors(alert).background }}>
      {ALERT_APPEARANCES[alert.kind].isUrgent && <StatusBar style="light" />}
    </SafeAreaView>
  );
}

export function AlarmBanner({ alert }: { alert: Alert }) {
  const { foreground: color, background: backgroundColor } = useBannerColors(alert);
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Icon name={ALERT_APPEARANCES[alert.kind].icon} size={32} color={color} />
          <Text
            role="heading"
            variant="headlineMedium"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
            style={[styles.title, { color }]}
          >
            {alert.title}
          </Text>
        </View>
        <Text variant="bodyLarge" style={{ color }}>
          {keepUnitsWithValues(alert.body)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center' },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.xs, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
