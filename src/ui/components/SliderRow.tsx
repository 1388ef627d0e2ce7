import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { clamp } from '@core/math/clamp';

import { SPACING, TOUCH_TARGET } from '../metrics';
import { usePalette } from '../theme';
import { RoundButton } from './RoundButton';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 28;

interface SliderRowProps {
  title: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  /** Called when a drag ends or a step button is pressed, never during a drag. */
  onChange: (value: number) => void;
}

/** A slider between two step buttons, because a wet finger taps more reliably than it drags. */
export function SliderRow({
  title,
  description,
  value,
  min,
  max,
  step = 1,
  formatValue,
  onChange,
}: SliderRowProps) {
  const palette = usePalette();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function commitValue(nextValue: number) {
    setDraggedValue(null);
    onChange(clamp(Math.round(nextValue / step) * step, min, max));
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="bodyLarge" style={styles.fill}>
          {title}
        </Text>
        <Text variant="titleMedium">{formatValue(draggedValue ?? value)}</Text>
      </View>
      {description !== undefined && (
        <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
          {description}
        </Text>
      )}
      <View style={[styles.line, styles.controls]}>
        <RoundButton
          icon="minus"
          label={`Decrease ${title}`}
          onPress={() => commitValue(value - step)}
        />
        {/* The native slider is announced as a percentage, so this view represents it instead. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={title}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={formatValue(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            commitValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
          }
          style={styles.fill}
        >
          <View aria-hidden>
            <Slider
              value={value}
              minimumValue={min}
              maximumValue={max}
              step={step}
              thumbSize={THUMB_SIZE}
              thumbTintColor={palette.primary}
              minimumTrackTintColor={palette.primary}
              maximumTrackTintColor={palette.outline}
              onSlidingStart={setDraggedValue}
              onValueChange={(next) =>
                setDraggedValue((current) => (current === null ? null : next))
              }
              onSlidingComplete={commitValue}
              style={styles.slider}
            />
          </View>
        </View>
        <RoundButton
          icon="plus"
          label={`Increase ${title}`}
          onPress={() => commitValue(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  controls: { marginTop: SPACING.sm },
  fill: { flex: 1 },
  slider: { height: TOUCH_TARGET.regular },
});
