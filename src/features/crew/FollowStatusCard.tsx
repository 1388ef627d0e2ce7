import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDuration } from '@core/units/time';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Icon } from '@ui/components/Icon';
import { LiveRegion } from '@ui/components/LiveRegion';
import { MAX_CONTENT_WIDTH, MAX_TEXT_SCALE, RADIUS, SPACING } from '@ui/metrics';
import { getToneColors, usePalette } from '@ui/theme';

import { useBoatDistanceText, useFollowStatus } from './followHooks';
import { MakePrimaryButton } from './MakePrimaryButton';

/** Replaces the chart's controls on a crew phone, and says whether that phone will ring. */
export function FollowStatusCard({ boatName }: { boatName: string }) {
  const { boat, crew } = useServices();
  const palette = usePalette();
  const { kind, icon, tone, title, body } = useFollowStatus(boatName);
  const distanceText = useBoatDistanceText();
  const isOwner = useServiceState(boat.store, (state) => state.isOwner);
  const statusAge = useServiceState(crew.store, (state) => formatDuration(state.statusAgeMs ?? 0));
  const isLinkLost = kind === 'link_lost';
  // For `not_permitted`, the chart's readiness notice already names the setting.
  const detail = kind === 'ready' || kind === 'not_permitted' ? distanceText : body;
  const { foreground: color, background: backgroundColor } = isLinkLost
    ? { foreground: palette.background, background: palette.caution }
    : getToneColors(palette, tone);

  return (
    <View style={styles.column}>
      <View
        testID="follow-status"
        style={[styles.card, { backgroundColor, borderColor: palette.divider }]}
      >
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          <LiveRegion announcement={title}>
            <Text
              variant={isLinkLost ? 'titleLarge' : 'titleMedium'}
              maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
              style={{ color }}
            >
              {isLinkLost ? `${title} for ${statusAge}` : title}
            </Text>
          </LiveRegion>
          {detail && (
            <Text
              variant="bodyMedium"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
              style={{ color }}
            >
              {detail}
            </Text>
          )}
        </View>
      </View>
      {kind === 'off_watch' && (
        <ActionButton
          variant="main"
          size="regular"
          label="Go on watch"
          onPress={() => crew.goOnWatch()}
        />
      )}
      {kind === 'no_watch' && isOwner && <MakePrimaryButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
