import { TextField, type TextFieldProps } from './TextField';

const MAX_CHARACTER_COUNT = 10;

export interface NumberFieldProps extends TextFieldProps {
  /** Shown in the label, because inside a narrow field it would clip the number. */
  unit: string;
}

export function NumberField({ label, unit, ...fieldProps }: NumberFieldProps) {
  return (
    <TextField
      label={`${label} (${unit})`}
      selectTextOnFocus
      inputMode="decimal"
      // The iOS decimal pad has no return key. With this hint React Native adds a Done button.
      enterKeyHint="done"
      maxLength={MAX_CHARACTER_COUNT}
      {...fieldProps}
    />
  );
}
