import { useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { formatDistance } from '@core/units/length';
import { DistanceFigure } from '@features/watch/DistanceFigure';
import { useSettings } from '@state/servicesContext';
import { Icon } from '@ui/components/Icon';
import { RoundButton } from '@ui/components/RoundButton';
import { SPACING } from '@ui/metrics';
import { THEMES } from '@ui/theme';

import { useBunkSummary } from './useBunkSummary';

const { palette } = THEMES.night;
/** Font size as a share of the window's shorter side. Longer readings take the smaller one. */
const FIGURE_SIZE_RATIOS = { short: 0.5, long: 0.29 };
const MAX_SHORT_DISTANCE_LENGTH = '99 m'.length;

/** For the phone that stays lit all night: dim while all is well, brighter when it is not. */
export function BunkScreen() {
  const router = useRouter();
  const settings = useSettings();
  const { width, height } = useWindowDimensions();
  const { headline, word, icon, tone, warning, currentFix } = useBunkSummary();
  const distance = currentFix && formatDistance(currentFix.distanceM, settings.units);
  const isLong = distance !== null && distance.length > MAX_SHORT_DISTANCE_LENGTH;
  const fontSize = Math.min(width, height) * FIGURE_SIZE_RATIOS[isLong ? 'long' : 'short'];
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
              maxFontSizeMultiplier={1.5}
              style={styles.caption}
            >
              {headline}
            </Text>
          )}
          <View accessible role="status" aria-live="polite" style={styles.status}>
            <Icon name={icon} size={40} color={color} />
            <Text variant="displayMedium" maxFontSizeMultiplier={1.2} style={{ color }}>
              {word}
            </Text>
          </View>
          <DistanceFigure
            testID="bunk-distance"
            distance={distance}
            fontSize={fontSize}
            color={color}
          />
          {warning && (
            <Text variant="titleLarge" maxFontSizeMultiplier={1.5} style={styles.caption}>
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
