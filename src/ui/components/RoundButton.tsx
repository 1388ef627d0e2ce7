import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { PRESSED_OPACITY, RADIUS, TOUCH_TARGET } from '../metrics';
import { usePalette } from '../theme';
import { Icon, type IconName } from './Icon';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** One short word under an icon that is not self-explanatory. */
  caption?: string;
  /** When defined, the button is a toggle. */
  isOn?: boolean;
  /** Omits the fill and border, for headers and rows. */
  isPlain?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  caption,
  isOn,
  isPlain = false,
}: RoundButtonProps) {
  const palette = usePalette();
  const color = isOn ? palette.onPrimary : palette.text;
  const filledStyle = {
    backgroundColor: isOn ? palette.primary : palette.surface,
    borderColor: palette.outline,
    borderWidth: StyleSheet.hairlineWidth,
  };
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        caption !== undefined && styles.captionedButton,
        !isPlain && filledStyle,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <Icon name={icon} size={caption ? 20 : 24} color={color} />
      {caption !== undefined && (
        <Text allowFontScaling={false} style={[styles.caption, { color }]}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET.regular,
    height: TOUCH_TARGET.regular,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  captionedButton: { borderRadius: RADIUS.card },
  caption: { fontSize: 10, lineHeight: 14, letterSpacing: -0.3 },
});
