import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDuration } from '@core/units/time';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Icon } from '@ui/components/Icon';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@ui/metrics';
import { getToneColors, usePalette } from '@ui/theme';

import { useFollowStatus } from './followHooks';

const MAX_FONT_SCALE = 1.3;

/** Replaces the chart's controls on a crew phone, and says whether that phone will ring. */
export function FollowStatusCard({ boatName }: { boatName: string }) {
  const { crew } = useServices();
  const palette = usePalette();
  const { kind, icon, tone, title, body } = useFollowStatus(boatName);
  const statusAge = useServiceState(crew.store, (state) => formatDuration(state.statusAgeMs ?? 0));
  const isLinkLost = kind === 'link_lost';
  const { foreground: color, background: backgroundColor } = isLinkLost
    ? { foreground: palette.background, background: palette.caution }
    : getToneColors(palette, tone);

  return (
    <View style={styles.column}>
      <View
        testID="follow-status"
        style={[styles.card, { backgroundColor, borderColor: palette.divider }]}
      >
        <View style={styles.heading}>
          <Icon name={icon} color={color} />
          <Text
            aria-live="polite"
            variant={isLinkLost ? 'titleLarge' : 'titleMedium'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.title, { color }]}
          >
            {isLinkLost ? `${title} for ${statusAge}` : title}
          </Text>
          {kind === 'off_watch' && (
            <ActionButton
              label="Go on watch"
              style={styles.button}
              onPress={() => crew.goOnWatch()}
            />
          )}
        </View>
        {(isLinkLost || kind === 'no_watch') && (
          <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
            {body}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  card: { gap: SPACING.xs, borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  button: { maxWidth: '55%' },
});
