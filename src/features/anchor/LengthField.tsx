import { parseAnchorForm, type AnchorForm, type LengthFieldName } from '@core/anchor/anchorForm';
import { FIELD_LABELS } from '@core/anchor/validateDraft';
import { getLengthUnit } from '@core/units/length';
import { formatLengthInput, type LengthInput } from '@core/units/lengthInput';
import { useServices, useSettings } from '@state/servicesContext';
import { NumberField, type NumberFieldProps } from '@ui/components/NumberField';

interface LengthFieldProps extends Omit<NumberFieldProps, 'unit'> {
  input: LengthInput;
  onChangeInput: (input: LengthInput) => void;
}

/** Edits a length in the user's units. */
export function LengthField({ input, onChangeInput, ...fieldProps }: LengthFieldProps) {
  const { units } = useSettings();
  return (
    <NumberField
      unit={getLengthUnit(units)}
      value={formatLengthInput(input, units)}
      onChangeText={(text) => onChangeInput({ text, units })}
      {...fieldProps}
    />
  );
}

interface DraftLengthFieldProps extends Pick<NumberFieldProps, 'style' | 'placeholder'> {
  form: AnchorForm;
  name: LengthFieldName;
}

/** Edits one length of the anchor draft. */
export function DraftLengthField({ form, name, ...fieldProps }: DraftLengthFieldProps) {
  const { anchorDraft } = useServices();
  const { errors } = parseAnchorForm(form, useSettings().units);
  return (
    <LengthField
      label={FIELD_LABELS[name]}
      input={form[name]}
      errorMessage={errors[name]}
      onChangeInput={(input) => anchorDraft.updateForm({ [name]: input })}
      {...fieldProps}
    />
  );
}
