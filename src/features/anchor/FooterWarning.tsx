import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@ui/components/Icon';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { MAX_FIXED_TEXT_SCALE } from './formStyles';

export function FooterWarning({ message }: { message: string }) {
  const color = usePalette().caution;
  return (
    <View role="alert" style={styles.warning}>
      <Icon name="alert-outline" size={20} color={color} />
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={[styles.message, { color }]}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
