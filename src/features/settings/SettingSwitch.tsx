import type { Settings } from '@core/settings/settings';
import { useServices, useSettings } from '@state/servicesContext';
import { SwitchRow } from '@ui/components/SwitchRow';

type BooleanField = {
  [Field in keyof Settings]: Settings[Field] extends boolean ? Field : never;
}[keyof Settings];

interface SettingSwitchProps {
  field: BooleanField;
  title: string;
  description?: string;
}

export function SettingSwitch({ field, ...rowProps }: SettingSwitchProps) {
  const { settings } = useServices();
  return (
    <SwitchRow
      {...rowProps}
      isOn={useSettings()[field]}
      onChange={(isOn) => settings.update({ [field]: isOn })}
    />
  );
}
