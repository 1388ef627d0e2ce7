import { TextInput } from 'react-native-paper';

import { TextField, type TextFieldProps } from './TextField';

const MAX_CHARACTER_COUNT = 10;

export interface NumberFieldProps extends TextFieldProps {
  /** Shown after the number, for example `m`. */
  unit: string;
}

export function NumberField({ unit, ...fieldProps }: NumberFieldProps) {
  return (
    <TextField
      selectTextOnFocus
      inputMode="decimal"
      // The iOS decimal pad has no return key. With this hint React Native adds a Done button.
      enterKeyHint="done"
      maxLength={MAX_CHARACTER_COUNT}
      accessibilityLabel={`${fieldProps.label} (${unit})`}
      right={<TextInput.Affix text={unit} />}
      {...fieldProps}
    />
  );
}
