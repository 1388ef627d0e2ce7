import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import type { Palette } from '@core/theme/palette';

import {
  DISABLED_OPACITY,
  MAX_TEXT_SCALE,
  PRESSED_OPACITY,
  SPACING,
  TOUCH_TARGET,
} from '../metrics';
import { usePalette } from '../theme';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'main' | 'outlined' | 'text' | 'destructive';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** Use `main` once per screen. */
  variant?: ButtonVariant;
  size?: keyof typeof TOUCH_TARGET;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(palette: Palette, variant: ButtonVariant) {
  switch (variant) {
    case 'main':
      return {
        color: palette.onAccent,
        backgroundColor: palette.accent,
        borderColor: palette.accent,
      };
    case 'outlined':
      return {
        color: palette.text,
        backgroundColor: palette.surface,
        borderColor: palette.outline,
      };
    case 'text':
      return { color: palette.primary, backgroundColor: 'transparent', borderColor: 'transparent' };
    case 'destructive':
      return { color: palette.alarm, backgroundColor: palette.surface, borderColor: palette.alarm };
  }
}

/** Used instead of Paper's Button, which truncates its label to one line at large text sizes. */
export function ActionButton({
  label,
  onPress,
  variant = 'outlined',
  size = variant === 'main' ? 'main' : 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps) {
  const { color, ...containerColors } = getButtonColors(usePalette(), variant);
  const minHeight = TOUCH_TARGET[size];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        containerColors,
        { minHeight, borderRadius: minHeight / 2 },
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={20} color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'alarm' ? 'titleLarge' : 'titleMedium'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
