import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@ui/components/Icon';
import { LiveRegion } from '@ui/components/LiveRegion';
import { MAX_TEXT_SCALE, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

export function FooterWarning({ message }: { message: string }) {
  const color = usePalette().caution;
  return (
    <LiveRegion role="alert" announcement={message} style={styles.warning}>
      <Icon name="alert-outline" size={20} color={color} />
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
        style={[styles.message, { color }]}
      >
        {message}
      </Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
