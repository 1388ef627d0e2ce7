import type { Settings } from '@core/settings/settings';
import { useServices, useSettings } from '@state/servicesContext';
import type { Choice } from '@ui/components/ChoiceGroup';
import { Section } from '@ui/components/Section';

import { ChoiceRow } from './ChoiceRow';

const THEME_CHOICES: Choice<Settings['theme']>[] = [
  { value: 'system', label: 'Auto' },
  { value: 'day', label: 'Day' },
  { value: 'dark', label: 'Dark' },
  { value: 'night', label: 'Night' },
];

const UNIT_CHOICES: Choice<Settings['units']>[] = [
  { value: 'metric', label: 'Metres' },
  { value: 'imperial', label: 'Feet' },
];

const MAP_VIEW_CHOICES: Choice<Settings['mapView']>[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'satellite', label: 'Satellite' },
];

export function DisplaySection() {
  const { settings } = useServices();
  const values = useSettings();
  return (
    <Section title="Display">
      <ChoiceRow
        label="Theme"
        choices={THEME_CHOICES}
        value={values.theme}
        onChange={(theme) => settings.update({ theme })}
      />
      <ChoiceRow
        label="Units"
        choices={UNIT_CHOICES}
        value={values.units}
        onChange={(units) => settings.update({ units })}
      />
      <ChoiceRow
        label="Chart view"
        choices={MAP_VIEW_CHOICES}
        value={values.mapView}
        onChange={(mapView) => settings.update({ mapView })}
      />
    </Section>
  );
}
