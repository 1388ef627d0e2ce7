import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@ui/components/ActionButton';
import { Column } from '@ui/components/Column';
import { EmptyState } from '@ui/components/EmptyState';
import { Section } from '@ui/components/Section';
import { usePalette } from '@ui/theme';

import { usePremiumGate } from '../paywall/usePremiumGate';
import { BoatNameForm } from './BoatNameForm';

export function CrewIntroduction() {
  const palette = usePalette();
  const { requestPremium } = usePremiumGate();
  const [isNaming, setIsNaming] = useState(false);

  if (isNaming) {
    return (
      <Section title="Your boat">
        <BoatNameForm initialName="" submitLabel="Create" onClose={() => setIsNaming(false)} />
      </Section>
    );
  }
  return (
    <>
      <EmptyState
        icon="cellphone-sound"
        title="Wake the whole crew"
        message="One phone keeps watch. The others show the same circle and ring with it, aboard or ashore."
      />
      <Column>
        <ActionButton
          variant="main"
          label="Create a crew"
          onPress={() => requestPremium(() => setIsNaming(true))}
        />
        <ActionButton label="Join a boat" onPress={() => router.navigate('/join')} />
        <Text variant="bodyMedium" style={[styles.note, { color: palette.textMuted }]}>
          Only the skipper needs Premium.
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
