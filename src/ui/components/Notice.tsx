import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_TEXT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '../metrics';
import { getToneColors, usePalette, type Tone } from '../theme';
import { ActionButton } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  safe: 'check-circle-outline',
  caution: 'alert-outline',
  alarm: 'alert-octagon-outline',
};

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'caution', icon, action }: NoticeProps) {
  const palette = usePalette();
  const { foreground, background } = getToneColors(palette, tone);
  return (
    <LiveRegion
      announcement={message}
      style={[styles.notice, { backgroundColor: background, borderColor: palette.outline }]}
    >
      <View style={styles.content}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={foreground} />
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
          style={[styles.message, { color: foreground }]}
        >
          {message}
        </Text>
      </View>
      {action && <ActionButton variant="text" label={action.label} onPress={action.onPress} />}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.control,
  },
  content: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
});
