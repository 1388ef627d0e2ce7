import { useState } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MAX_TEXT_SCALE, SPACING, TOUCH_TARGET } from '../metrics';
import { usePalette } from '../theme';
import { Icon, type IconName } from './Icon';

const HOLD_DURATION_MS = 1200;

/** The fill is a progress indicator, so it runs even when the system reduces motion. */
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  onComplete: () => void;
  icon?: IconName;
  size?: 'main' | 'alarm';
  style?: StyleProp<ViewStyle>;
}

/** A button that acts only after a sustained press, for actions that end the watch. */
export function HoldButton({ label, onComplete, icon, size = 'main', style }: HoldButtonProps) {
  const palette = usePalette();
  const [isPressed, setIsPressed] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  const minHeight = TOUCH_TARGET[size];

  function startHold() {
    setIsPressed(true);
    progress.set(withTiming(1, FILL_TIMING));
  }

  function endHold() {
    setIsPressed(false);
    progress.set(0);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint="Press and hold"
      accessibilityActions={[{ name: 'longpress', label }]}
      onAccessibilityAction={onComplete}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={startHold}
      onPressOut={endHold}
      onLongPress={onComplete}
      style={[
        styles.button,
        { minHeight, borderRadius: minHeight / 2 },
        { backgroundColor: palette.surface, borderColor: palette.outline },
        style,
      ]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: palette.accent }, fillStyle]} />
      {icon && <Icon name={icon} />}
      <View style={styles.labels}>
        <Text
          selectable={false}
          variant="titleMedium"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
          style={styles.centeredText}
        >
          {label}
        </Text>
        <Text
          selectable={false}
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
          style={styles.centeredText}
        >
          {isPressed ? 'Keep holding…' : 'Press and hold'}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.4 },
  labels: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  centeredText: { textAlign: 'center' },
});
