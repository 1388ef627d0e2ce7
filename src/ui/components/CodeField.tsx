import { StyleSheet } from 'react-native';

import { FONT_FAMILIES } from '../fonts';
import { TOUCH_TARGET } from '../metrics';
import { TextField, type TextFieldProps } from './TextField';

/** It has no `maxLength`, which would truncate a code pasted with spaces or dashes. */
export function CodeField(props: TextFieldProps) {
  return (
    <TextField
      autoCorrect={false}
      maxFontSizeMultiplier={1.5}
      contentStyle={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: TOUCH_TARGET.main,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 26,
    letterSpacing: 6,
  },
});
