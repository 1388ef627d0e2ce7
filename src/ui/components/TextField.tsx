import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';

import { MAX_TEXT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '../metrics';
import { useAppTheme, usePalette } from '../theme';
import { LiveRegion } from './LiveRegion';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style'> {
  label: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers, because the control below carries the same label. */
export function FieldLabel({ label }: { label: string }) {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      variant="labelLarge"
      maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
      style={{ color: palette.textMuted }}
    >
      {label}
    </Text>
  );
}

export function TextField({ label, errorMessage, style, ...inputProps }: TextFieldProps) {
  const { palette, dark } = useAppTheme();
  return (
    <View style={[styles.field, style]}>
      <FieldLabel label={label} />
      <TextInput
        dense
        mode="outlined"
        accessibilityLabel={label}
        error={errorMessage !== undefined}
        keyboardAppearance={dark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        contentStyle={styles.input}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <LiveRegion role="alert" announcement={errorMessage}>
          <Text
            variant="bodyMedium"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
            style={{ color: palette.alarm }}
          >
            {errorMessage}
          </Text>
        </LiveRegion>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.control },
  input: { minHeight: TOUCH_TARGET.regular },
});
