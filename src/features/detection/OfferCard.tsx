import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@ui/components/ActionButton';
import { LiveRegion } from '@ui/components/LiveRegion';
import { RoundButton } from '@ui/components/RoundButton';
import { RADIUS, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

/** With less room than this for the text, the buttons wrap onto their own row. */
const MIN_TEXT_WIDTH = 140;

interface OfferCardProps {
  title: string;
  detail: string;
  acceptLabel: string;
  onAccept: () => void;
  onDecline: () => void;
}

/** A suggestion that one tap accepts or declines. It is a single row, to leave room for the chart. */
export function OfferCard({ title, detail, acceptLabel, onAccept, onDecline }: OfferCardProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.divider }]}
    >
      <LiveRegion
        accessible
        announcement={title}
        style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        <Text variant="titleSmall">{title}</Text>
        <Text variant="bodySmall" style={{ color: palette.textMuted }}>
          {detail}
        </Text>
      </LiveRegion>
      <View style={styles.buttons}>
        <ActionButton variant="text" label={acceptLabel} onPress={onAccept} style={styles.accept} />
        <RoundButton isPlain icon="close" label="No thanks" onPress={onDecline} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  text: { flexGrow: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  accept: { paddingHorizontal: SPACING.xs },
});
