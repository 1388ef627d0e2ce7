import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { MAX_TEXT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '../metrics';
import { usePalette } from '../theme';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segmented radio buttons. Unlike Paper's SegmentedButtons they wrap and expose their state. */
export function ChoiceGroup<Value>({ label, choices, value, onChange }: ChoiceGroupProps<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: palette.surfaceRaised }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <TouchableRipple
            key={choice.label}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.choice, isSelected && { backgroundColor: palette.primary }]}
          >
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
              style={{ color: isSelected ? palette.onPrimary : palette.text }}
            >
              {choice.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET.regular,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
