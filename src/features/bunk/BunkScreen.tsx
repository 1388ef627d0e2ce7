import { useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { formatDistance } from '@core/units/length';
import { DistanceFigure } from '@features/watch/DistanceFigure';
import { useSettings } from '@state/servicesContext';
import { Icon } from '@ui/components/Icon';
import { LiveRegion } from '@ui/components/LiveRegion';
import { RoundButton } from '@ui/components/RoundButton';
import { MAX_TEXT_SCALE, SPACING } from '@ui/metrics';
import { THEMES } from '@ui/theme';

import { useBunkSummary } from './useBunkSummary';

const { palette } = THEMES.night;

/** The font size, as a share of the available width, at which `distance` fits on one line. */
function getFontSizeRatio(distance: string | null): number {
  const digitCount = Math.max(2, distance?.indexOf(' ') ?? 0);
  return 1.5 / (digitCount + 1);
}

/** For the phone that stays lit all night: dim while all is well, brighter when it is not. */
export function BunkScreen() {
  const router = useRouter();
  const settings = useSettings();
  const { width, height } = useWindowDimensions();
  const { headline, word, icon, tone, warning, currentFix } = useBunkSummary();
  const distance = currentFix && formatDistance(currentFix.distanceM, settings.units);
  const fontSize = Math.min(width, height) * getFontSizeRatio(distance);
  const color = tone === 'safe' ? palette.outline : palette.alarm;

  return (
    <ThemeProvider theme={THEMES.night}>
      <StatusBar hidden />
      <SafeAreaView testID="bunk-view" style={styles.screen}>
        <View style={styles.closeButton}>
          <RoundButton
            isPlain
            icon="close"
            label="Close bunk view"
            onPress={() => router.dismissTo('/')}
          />
        </View>
        <View style={styles.readings}>
          {headline && (
            <Text
              variant="titleLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
              style={styles.caption}
            >
              {headline}
            </Text>
          )}
          <LiveRegion accessible role="status" announcement={word} style={styles.status}>
            <Icon name={icon} size={40} color={color} />
            <Text variant="displayMedium" maxFontSizeMultiplier={1.2} style={{ color }}>
              {word}
            </Text>
          </LiveRegion>
          <DistanceFigure
            testID="bunk-distance"
            distance={distance}
            fontSize={fontSize}
            color={color}
          />
          {warning && (
            <Text
              variant="titleLarge"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
              style={styles.caption}
            >
              {warning}
            </Text>
          )}
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  closeButton: { alignSelf: 'flex-end', margin: SPACING.sm, opacity: 0.7 },
  readings: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2 * SPACING.xxl,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  caption: { color: palette.textMuted, textAlign: 'center', paddingHorizontal: SPACING.lg },
});
