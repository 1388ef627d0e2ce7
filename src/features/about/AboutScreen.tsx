import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { LogoMark } from '@ui/components/LogoMark';
import { Row } from '@ui/components/Row';
import { Screen } from '@ui/components/Screen';
import { Section } from '@ui/components/Section';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { SeamanshipCaveat } from '../welcome/SeamanshipCaveat';
import { LicencesSection, MapCreditsSection } from './CreditSections';
import { PRIVACY_STATEMENT } from './privacyStatement';

export function AboutScreen() {
  const palette = usePalette();
  return (
    <Screen title="About">
      <View style={styles.header}>
        <LogoMark size={88} />
        <Text role="heading" variant="headlineSmall" style={styles.name}>
          Riding Light
        </Text>
        <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <SeamanshipCaveat />
      <Section title="Privacy">
        {PRIVACY_STATEMENT.map((paragraph) => (
          <Row key={paragraph.title} {...paragraph} />
        ))}
      </Section>
      <MapCreditsSection />
      <LicencesSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  name: { marginTop: SPACING.md },
});
