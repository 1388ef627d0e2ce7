import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@ui/components/ActionButton';
import { LogoMark } from '@ui/components/LogoMark';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { SeamanshipCaveat } from './SeamanshipCaveat';
import { WelcomePage } from './WelcomePage';

const LOGO_HEIGHT_RATIO = 0.18;

export function IntroductionStep({ onContinue }: { onContinue: () => void }) {
  const palette = usePalette();
  const logoSize = Math.round(useWindowDimensions().height * LOGO_HEIGHT_RATIO);
  return (
    <WelcomePage footer={<ActionButton variant="main" label="Continue" onPress={onContinue} />}>
      <View style={styles.introduction}>
        <LogoMark size={logoSize} />
        <Text
          role="heading"
          variant="displaySmall"
          maxFontSizeMultiplier={1.4}
          style={styles.centeredText}
        >
          Riding Light
        </Text>
        <Text variant="bodyLarge" style={[styles.centeredText, { color: palette.textMuted }]}>
          Mark the anchor, set your circle and turn in. If the boat drags, your phone wakes you,
          even locked and offline.
        </Text>
      </View>
      <SeamanshipCaveat />
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
  centeredText: { textAlign: 'center' },
});
