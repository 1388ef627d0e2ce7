import { View } from 'react-native';

import { SIREN_IDS, type SirenId } from '@core/alarms/sounds';
import { SETTING_RANGES } from '@core/settings/settings';
import { useServices, useSettings } from '@state/servicesContext';
import { Section } from '@ui/components/Section';
import { SliderRow } from '@ui/components/SliderRow';

import { SettingSwitch } from './SettingSwitch';
import { SoundChoiceRow } from './SoundChoiceRow';

const SIREN_NAMES: Record<SirenId, string> = {
  siren: 'Siren',
  klaxon: 'Klaxon',
  bell: 'Bell',
  beacon: 'Beacon',
};

export function SoundSection() {
  const { settings } = useServices();
  const { sound, volume } = useSettings();
  return (
    <Section title="Alarm sound">
      <View role="radiogroup" aria-label="Alarm sound">
        {SIREN_IDS.map((sirenId) => (
          <SoundChoiceRow
            key={sirenId}
            sound={sirenId}
            name={SIREN_NAMES[sirenId]}
            isSelected={sirenId === sound}
            onSelect={() => settings.update({ sound: sirenId })}
          />
        ))}
      </View>
      <SliderRow
        title="Volume"
        value={Math.round(volume * 100)}
        min={SETTING_RANGES.volume.min * 100}
        max={SETTING_RANGES.volume.max * 100}
        step={10}
        formatValue={(volumePct) => `${volumePct}%`}
        onChange={(volumePct) => settings.update({ volume: volumePct / 100 })}
      />
      <SettingSwitch field="vibrate" title="Vibration" />
    </Section>
  );
}
