import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { openUrl } from '@ui/openUrl';
import { usePalette } from '@ui/theme';

import { STORE_DETAILS } from './paywallTexts';

export function RenewalTerms() {
  const palette = usePalette();
  const { name, accountName, termsUrl } = STORE_DETAILS[useServices().ports.billing.store];
  return (
    <View>
      <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
        Premium is charged to your {accountName} and renews automatically. To stop it, cancel in{' '}
        {name} at least 24 hours before the paid period ends. If Premium lapses, sync stops and the
        alarm on this phone keeps watch.
      </Text>
      <View style={styles.links}>
        <ActionButton variant="text" label="Terms of use" onPress={() => openUrl(termsUrl)} />
        <ActionButton variant="text" label="Privacy" onPress={() => router.navigate('/about')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
