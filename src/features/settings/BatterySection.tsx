import { BATTERY_STEP_PCT } from '@core/settings/applySettingsPatch';
import { SETTING_RANGES } from '@core/settings/settings';
import { useServices, useSettings } from '@state/servicesContext';
import { Section } from '@ui/components/Section';
import { SliderRow } from '@ui/components/SliderRow';

export function BatterySection() {
  const { settings } = useServices();
  const values = useSettings();
  return (
    <Section title="Battery alarm">
      <SliderRow
        {...SETTING_RANGES.batteryWarnPct}
        title="Warning level"
        value={values.batteryWarnPct}
        step={BATTERY_STEP_PCT}
        formatValue={(levelPct) => `${levelPct}%`}
        onChange={(batteryWarnPct) => settings.update({ batteryWarnPct })}
      />
      <SliderRow
        {...SETTING_RANGES.batteryCriticalPct}
        title="Critical level"
        value={values.batteryCriticalPct}
        step={BATTERY_STEP_PCT}
        formatValue={(levelPct) => `${levelPct}%`}
        onChange={(batteryCriticalPct) => settings.update({ batteryCriticalPct })}
      />
    </Section>
  );
}
