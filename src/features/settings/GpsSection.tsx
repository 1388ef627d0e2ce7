import { getMinStaleTimeoutS, STALE_TIMEOUT_STEP_S } from '@core/settings/applySettingsPatch';
import { getStaleTimeoutMs, SETTING_RANGES } from '@core/settings/settings';
import { formatDistance } from '@core/units/length';
import { useServices, useSettings } from '@state/servicesContext';
import { Section } from '@ui/components/Section';
import { SliderRow } from '@ui/components/SliderRow';
import { SwitchRow } from '@ui/components/SwitchRow';

import { SettingSwitch } from './SettingSwitch';

function formatSeconds(seconds: number): string {
  return `${seconds} s`;
}

export function GpsSection() {
  const { settings } = useServices();
  const values = useSettings();
  const timeoutS = getStaleTimeoutMs(values) / 1000;
  return (
    <Section title="GPS">
      <SliderRow
        {...SETTING_RANGES.intervalS}
        title="Update frequency"
        description="More often catches a drag sooner, and uses more battery."
        value={values.intervalS}
        formatValue={formatSeconds}
        onChange={(intervalS) => settings.update({ intervalS })}
      />
      <SliderRow
        {...SETTING_RANGES.accuracyThresholdM}
        title="Accuracy threshold"
        description="A position less accurate than this can’t set off the drag alarm."
        value={values.accuracyThresholdM}
        formatValue={(thresholdM) => formatDistance(thresholdM, values.units)}
        onChange={(accuracyThresholdM) => settings.update({ accuracyThresholdM })}
      />
      <SwitchRow
        title="Automatic stale timeout"
        description={`GPS is stale after ${formatSeconds(timeoutS)} without a good position.`}
        isOn={values.staleTimeoutS === null}
        onChange={(isOn) => settings.update({ staleTimeoutS: isOn ? null : timeoutS })}
      />
      {values.staleTimeoutS !== null && (
        <SliderRow
          title="Stale timeout"
          value={timeoutS}
          min={getMinStaleTimeoutS(values.intervalS)}
          max={SETTING_RANGES.staleTimeoutS.max}
          step={STALE_TIMEOUT_STEP_S}
          formatValue={formatSeconds}
          onChange={(staleTimeoutS) => settings.update({ staleTimeoutS })}
        />
      )}
      <SettingSwitch
        field="steadyGps"
        title="Steady GPS"
        description="Fewer false alarms when the position jumps about. A real drag rings a little later."
      />
    </Section>
  );
}
