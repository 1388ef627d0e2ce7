import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { MapCredit } from '@ports/baseMap';
import { ActionButton } from '@ui/components/ActionButton';
import { Icon } from '@ui/components/Icon';
import { MAX_TEXT_SCALE, PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET } from '@ui/metrics';
import { openUrl } from '@ui/openUrl';
import { usePalette } from '@ui/theme';

/** Always shows the first credit. A press lists all of them as links. */
export const MapCredits = memo(function MapCredits({ credits }: { credits: MapCredit[] }) {
  const surfaceStyle = { backgroundColor: usePalette().surface };
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstCredit] = credits;
  if (!firstCredit) return null;
  return (
    <>
      {isExpanded && (
        <View style={[styles.links, surfaceStyle]}>
          {credits.map(({ label, url }) => (
            <ActionButton key={url} variant="text" label={label} onPress={() => openUrl(url)} />
          ))}
        </View>
      )}
      <Pressable
        role="button"
        aria-label={`${firstCredit.label}, map credits`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.target, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <View style={[styles.pill, surfaceStyle]}>
          <Text variant="labelSmall" maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}>
            {firstCredit.label}
          </Text>
          <Icon name="information-outline" size={14} />
        </View>
      </Pressable>
    </>
  );
});

const styles = StyleSheet.create({
  links: { alignItems: 'flex-start', borderRadius: RADIUS.control },
  target: { minHeight: TOUCH_TARGET.regular, justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
