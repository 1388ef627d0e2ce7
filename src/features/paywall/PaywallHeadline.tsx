import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDate } from '@core/units/time';
import { useServices, useServiceState } from '@state/servicesContext';
import { LogoMark } from '@ui/components/LogoMark';
import { MAX_TEXT_SCALE, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

export function PaywallHeadline({ isPremium }: { isPremium: boolean }) {
  const palette = usePalette();
  const premiumUntil = useServiceState(
    useServices().account.store,
    ({ user }) => user?.premiumUntil,
  );
  return (
    <View style={styles.headline}>
      <LogoMark size={64} />
      <View aria-live="polite" style={styles.text}>
        <Text
          role="heading"
          variant="headlineSmall"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
        >
          {isPremium ? 'You have Premium' : 'Wake the whole crew'}
        </Text>
        <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
          {isPremium && premiumUntil
            ? `Paid until ${formatDate(Date.parse(premiumUntil))}.`
            : 'One plan covers the boat.'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});
