import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';

import { RADIUS, SPACING, TOUCH_TARGET } from '../metrics';
import { useAppTheme } from '../theme';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style'> {
  label: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, errorMessage, style, ...inputProps }: TextFieldProps) {
  const { palette, dark } = useAppTheme();
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="labelLarge" style={{ color: palette.textMuted }}>
        {label}
      </Text>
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
        <Text role="alert" variant="bodyMedium" style={{ color: palette.alarm }}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.control },
  input: { minHeight: TOUCH_TARGET.regular },
});
