import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@ui/components/Icon';
import { MAX_TEXT_SCALE, RADIUS, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { useBoatDistanceText, useFollowStatus } from './followHooks';
import { getFollowHeadline } from './followStatus';

interface WatchingBannerProps {
  boatName: string;
  showDistance?: boolean;
}

/** Marks a screen as showing another phone's watch. */
export function WatchingBanner({ boatName, showDistance = false }: WatchingBannerProps) {
  const palette = usePalette();
  const status = useFollowStatus(boatName);
  const distanceText = useBoatDistanceText();
  const isLinkLost = status.kind === 'link_lost';
  const color = isLinkLost ? palette.background : palette.text;
  const backgroundColor = isLinkLost ? palette.caution : palette.surfaceRaised;
  return (
    <View
      accessible
      testID="watching-banner"
      style={[styles.banner, { backgroundColor, borderColor: palette.divider }]}
    >
      <Icon name={isLinkLost ? status.icon : 'sail-boat'} size={18} color={color} />
      <View style={styles.text}>
        <Text
          variant="titleSmall"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
          style={{ color }}
        >
          {getFollowHeadline(status, boatName)}
        </Text>
        {showDistance && distanceText && !isLinkLost && (
          <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}>
            {distanceText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
