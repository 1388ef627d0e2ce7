import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { createPositionMessage } from '@core/share/shareMessage';
import { MiniChart } from '@features/chart/MiniChart';
import { ActionButton } from '@ui/components/ActionButton';
import { Section } from '@ui/components/Section';
import { MAX_TEXT_SCALE, RADIUS, SPACING } from '@ui/metrics';

const THUMBNAIL_SIZE = 72;

interface MessagePreviewProps {
  boatName: string;
  setup: AnchorSetup;
  onSendPosition: () => void;
}

export function MessagePreview({ boatName, setup, onSendPosition }: MessagePreviewProps) {
  return (
    <Section title="Your message">
      <View style={styles.content}>
        <View style={styles.preview}>
          <MiniChart scene={{ setup, boat: null, track: [], nowMs: 0 }} style={styles.thumbnail} />
          <Text
            variant="bodyLarge"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
            style={styles.message}
          >
            {createPositionMessage(boatName, setup.anchor)}
          </Text>
        </View>
        <ActionButton
          icon="message-text-outline"
          label="Send position as text"
          onPress={onSendPosition}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
  message: { flex: 1 },
});
